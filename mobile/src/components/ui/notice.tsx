import type { ReactElement, ReactNode } from "react";

import { AppText } from "./app-text";
import { Box, Row } from "./layout";
import { useAnnouncement } from "./use-announcement";

const TONES = {
  danger: { foreground: "$danger", background: "$dangerTint", border: "$dangerBorder" },
  warning: { foreground: "$amber", background: "$amberTint", border: "$amberTint" },
  info: { foreground: "$violet", background: "$violetTint", border: "$violetBorder" },
} as const;

interface NoticeProps {
  text: string;
  tone?: keyof typeof TONES;
  /** Pill buttons, beside the text where they fit and under it otherwise. */
  children?: ReactNode;
}

export function Notice({ text, tone = "danger", children }: NoticeProps): ReactElement {
  const { foreground, background, border } = TONES[tone];
  useAnnouncement(text);
  return (
    <Row
      flexWrap="wrap"
      gap={8}
      paddingHorizontal={16}
      paddingVertical={10}
      borderWidth={1}
      borderRadius="$rowCorner"
      borderColor={border}
      backgroundColor={background}
    >
      <Box flexGrow={1} flexShrink={1} flexBasis={140}>
        <AppText role={tone === "danger" ? "alert" : "status"} color={foreground} fontSize={14} lineHeight={20}>
          {text}
        </AppText>
      </Box>
      {children}
    </Row>
  );
}
