import type { ReactElement } from "react";

import { AppText } from "./app-text";
import { Box } from "./layout";

const TONES = {
  violet: { foreground: "$violet", background: "$violetTint" },
  blue: { foreground: "$blue", background: "$blueTint" },
  amber: { foreground: "$amber", background: "$amberTint" },
  brand: { foreground: "$heading", background: "$brand" },
} as const;

export function Badge({ text, tone = "violet" }: { text: string; tone?: keyof typeof TONES }): ReactElement {
  const { foreground, background } = TONES[tone];
  return (
    <Box
      maxWidth="100%"
      paddingHorizontal={10}
      paddingVertical={4}
      borderRadius="$pillCorner"
      backgroundColor={background}
    >
      <AppText kind="label" fontSize={12} lineHeight={18} color={foreground} numberOfLines={1}>
        {text}
      </AppText>
    </Box>
  );
}
