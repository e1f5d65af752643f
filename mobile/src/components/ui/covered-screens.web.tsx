// The web's stack takes a covered screen out of the layout, where a list measures nothing and loses its place, and its
// tabs leave covered controls within the keyboard's reach. So covered screens stay laid out, and are hidden.
import { useIsFocused } from "expo-router";
import type { PropsWithChildren, ReactElement } from "react";

const FILL = { display: "flex", flexDirection: "column", flex: 1, minHeight: 0 } as const;

export const STACK_PRESENTATION = "transparentModal";

export function CoveredScreen({ children }: PropsWithChildren): ReactElement {
  return <div style={{ ...FILL, visibility: useIsFocused() ? undefined : "hidden" }}>{children}</div>;
}
