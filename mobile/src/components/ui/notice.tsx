import type { ReactElement, ReactNode } from "react";

import { Box, Row } from "./layout";
import { Words } from "./words";

const TONES = {
  danger: { ink: "$danger", ground: "$dangerGround", edge: "$dangerBorder" },
  warning: { ink: "$amber", ground: "$amberGround", edge: "$amberGround" },
  info: { ink: "$violet", ground: "$violetGround", edge: "$violetBorder" },
} as const;

interface NoticeProps {
  text: string;
  tone?: keyof typeof TONES;
  /** Pill buttons, beside the text where they fit and under it otherwise. */
  children?: ReactNode;
}

export function Notice({ text, tone = "danger", children }: NoticeProps): ReactElement {
  const { ink, ground, edge } = TONES[tone];
  return (
    <Row
      flexWrap="wrap"
      gap={8}
      paddingHorizontal={16}
      paddingVertical={10}
      borderWidth={1}
      borderRadius="$rowCorner"
      borderColor={edge}
      backgroundColor={ground}
    >
      <Box flexGrow={1} flexShrink={1} flexBasis={140}>
        <Words role={tone === "danger" ? "alert" : "status"} color={ink} fontSize={14} lineHeight={20}>
          {text}
        </Words>
      </Box>
      {children}
    </Row>
  );
}
