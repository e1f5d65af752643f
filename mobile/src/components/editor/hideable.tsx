import type { ComponentProps, ReactElement } from "react";
import { Platform } from "react-native";

import { NativeView } from "@/components/ui/native";

// On iOS, `display: "none"` unmounts a native view, and an input's caret and undo history go with it.
const UNSEEN = { position: "absolute", width: "100%", height: "100%", opacity: 0, pointerEvents: "none" } as const;
const HIDDEN = Platform.OS === "web" ? ({ display: "none" } as const) : ({ ...UNSEEN, "aria-hidden": true } as const);

/** Takes inputs out of sight, touch and the layout, and keeps them mounted. */
export function Hideable({ hidden, ...props }: ComponentProps<typeof NativeView> & { hidden: boolean }): ReactElement {
  // Never flattened away, so that hiding it moves no child to another parent.
  return <NativeView collapsable={false} {...props} {...(hidden && HIDDEN)} />;
}
