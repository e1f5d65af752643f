import { styled, Text, type GetProps } from "@tamagui/core";
import type { ReactElement } from "react";

/** All interface text. `kind` picks the type style, and `color` takes a token. */
export const AppText = styled(Text, {
  fontFamily: "$body",
  fontSize: 15,
  lineHeight: 24,
  color: "$text",
  flexShrink: 1,
  // A web button would centre it.
  textAlign: "left",
  variants: {
    kind: {
      title: { fontFamily: "$heavy", fontSize: 30, lineHeight: 36, color: "$heading" },
      section: { fontFamily: "$heavy", fontSize: 20, lineHeight: 26, color: "$heading" },
      name: { fontFamily: "$bold", fontSize: 17, lineHeight: 24, color: "$heading" },
      label: { fontFamily: "$bold", fontSize: 14, lineHeight: 20 },
      note: { color: "$secondary" },
      meta: { fontSize: 13, lineHeight: 18, color: "$secondary" },
    },
  } as const,
});

export function Heading(props: GetProps<typeof AppText> & { "aria-level"?: number }): ReactElement {
  return <AppText role="heading" aria-level={2} kind="section" {...props} />;
}
