import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import { Box, Column, Row } from "@/components/ui/layout";
import { textControl } from "@/components/ui/text-control";
import { useBottomInset } from "@/components/ui/use-bottom-inset";
import type { OpenDraft } from "@/drafts/open-draft";
import { TOOLS, type Tool } from "@/editing/tools";
import { sizes } from "@/theme/tokens";

import type { BodyHandle } from "./body-handle";
import { StatusLine } from "./save-status";
import { ToolButton } from "./tool-button";

const TOOL_NAMES = Object.keys(TOOLS) as Tool[];

interface ToolbarProps {
  open: OpenDraft;
  body: BodyHandle;
  /** The preview keeps only the status line. */
  hasButtons: boolean;
  disabled: boolean;
  onPicture: () => void;
}

/** The editor's foot. Where eight thumb-sized buttons do not fit, the picture's moves up beside the status. */
export function Toolbar({ open, body, hasButtons, disabled, onPicture }: ToolbarProps): ReactElement {
  const { t } = useTranslation();
  const bottom = useBottomInset();
  const allFit = useWindowDimensions().width >= (TOOL_NAMES.length + 1) * sizes.touch;
  const picture = <ToolButton name="picture" disabled={disabled} onPress={onPicture} />;
  return (
    <Box
      paddingBottom={bottom}
      backgroundColor="$row"
      borderTopWidth={1}
      borderColor="$border"
      {...textControl.keepsFocus}
    >
      <Column>
        <Row>
          <StatusLine open={open} />
          {hasButtons && !allFit && <Box marginLeft={-8}>{picture}</Box>}
        </Row>
        {hasButtons && (
          <Row role="toolbar" aria-label={t("editor.formatting")}>
            {TOOL_NAMES.map((name) => (
              <ToolButton key={name} name={name} disabled={disabled} onPress={() => body.edit(TOOLS[name])} />
            ))}
            {allFit && picture}
          </Row>
        )}
      </Column>
    </Box>
  );
}
