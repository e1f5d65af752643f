import type { ReactElement } from "react";

import { Box } from "./layout";
import { Words } from "./words";

const TONES = {
  violet: { ink: "$violet", ground: "$violetGround" },
  blue: { ink: "$blue", ground: "$blueGround" },
  amber: { ink: "$amber", ground: "$amberGround" },
  brand: { ink: "$heading", ground: "$brand" },
} as const;

export function Badge({ text, tone = "violet" }: { text: string; tone?: keyof typeof TONES }): ReactElement {
  const { ink, ground } = TONES[tone];
  return (
    <Box maxWidth="100%" paddingHorizontal={10} paddingVertical={4} borderRadius="$pillCorner" backgroundColor={ground}>
      <Words kind="label" fontSize={12} lineHeight={18} color={ink} numberOfLines={1}>
        {text}
      </Words>
    </Box>
  );
}
