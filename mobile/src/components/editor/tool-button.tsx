import { line } from "@tenvotes/contract/monster";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Box } from "@/components/ui/layout";
import { SvgPicture } from "@/components/ui/svg-picture";
import { Touchable } from "@/components/ui/touchable";
import type { Tool } from "@/editing/tools";
import { colors } from "@/theme/tokens";

/** Strokes on a grid of 24. Ionicons has no bold, italic, heading or quote, and a set should match. */
const GLYPHS: Record<Tool | "picture", string> = {
  bold: "M7 5h6a3.5 3.5 0 0 1 0 7H7zM7 12h7a3.5 3.5 0 0 1 0 7H7z",
  italic: "M10 5h8M6 19h8M14 5l-4 14",
  heading: "M6.5 5v14M17.5 5v14M6.5 12h11",
  link: "M9.5 7.5H7.5a4.5 4.5 0 0 0 0 9h2M14.5 7.5h2a4.5 4.5 0 0 1 0 9h-2M8.5 12h7",
  quote: "M10 12H5V7h5v6c0 2.5-1.5 4-4 4.5M19 12h-5V7h5v6c0 2.5-1.5 4-4 4.5",
  code: "M8.5 7l-5 5 5 5M15.5 7l5 5-5 5",
  list: "M9.5 6.5H20M9.5 12H20M9.5 17.5H20M4.5 6.5H5M4.5 12H5M4.5 17.5H5",
  picture:
    "M6 4.5h12a2.5 2.5 0 0 1 2.5 2.5v10a2.5 2.5 0 0 1-2.5 2.5H6A2.5 2.5 0 0 1 3.5 17V7A2.5 2.5 0 0 1 6 4.5zM4 16l5-5 7 8M13.5 15.5l2.5-2.5 4 4M15.3 9h.4",
};

function drawGlyph(name: keyof typeof GLYPHS): string {
  const stroke = line(GLYPHS[name], name === "picture" ? colors.violet : colors.text, name === "bold" ? 2.6 : 1.9);
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24">${stroke}</svg>`;
}

interface ToolButtonProps {
  name: keyof typeof GLYPHS;
  disabled: boolean;
  onPress: () => void;
}

export function ToolButton({ name, ...touchable }: ToolButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t(`editor.tools.${name}`)}
      flexGrow={1}
      alignItems="center"
      borderRadius="$cardCorner"
      {...touchable}
    >
      <Box aria-hidden width={24} height={24}>
        <SvgPicture svg={drawGlyph(name)} />
      </Box>
    </Touchable>
  );
}
