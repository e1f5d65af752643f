import { Platform, StyleSheet, type ViewStyle } from "react-native";

import { fonts } from "@/theme/fonts";
import { colors, radii } from "@/theme/tokens";

/** The sizes that layouts are worked out from. */
export const METRICS = { line: 28, cellFont: 15, cellPadding: 12, taskBox: 20 };

/** Scripts that Inter lacks are bold only if a browser is asked, and Inter Bold must not be thickened again. */
const BOLD = {
  fontFamily: fonts.bold,
  color: colors.heading,
  ...Platform.select({ web: { fontWeight: "700", fontSynthesisWeight: "none" } as const }),
};

export const articleStyles = StyleSheet.create({
  block: { gap: 16 },
  blocks: { gap: 16, ...Platform.select({ web: { containIntrinsicHeight: "auto 0px" } }) },
  // A browser otherwise lays out the whole text again for each comment that scrolls into view under it.
  skippedOffScreen: Platform.select({ web: { contentVisibility: "auto" } as ViewStyle, default: {} }),
  text: { fontFamily: fonts.regular, fontSize: 17, lineHeight: METRICS.line, color: colors.text },
  heading: { ...BOLD, marginTop: 12 },
  heading1: { fontSize: 25, lineHeight: 32 },
  heading2: { fontSize: 22, lineHeight: 29 },
  heading3: { fontSize: 19, lineHeight: 26 },
  bold: BOLD,
  italic: { fontFamily: fonts.italic },
  boldItalic: { ...BOLD, fontFamily: fonts.boldItalic },
  struck: { textDecorationLine: "line-through" },
  link: { color: colors.violet, textDecorationLine: "underline" },
  // A browser lets the padding take taps without moving the lines.
  footnoteLink: {
    fontSize: 14,
    color: colors.violet,
    ...Platform.select({ web: { paddingVertical: 13, paddingHorizontal: 3, lineHeight: 14 } }),
  },
  inlineCode: { fontFamily: fonts.code, fontSize: 15, color: colors.amber, backgroundColor: colors.card },
  quote: { gap: 12, paddingStart: 14, borderStartWidth: 3, borderColor: colors.brand },
  list: { gap: 8 },
  item: { flexDirection: "row", gap: 6 },
  marker: { minWidth: 16, color: colors.violet },
  taskBox: {
    width: METRICS.taskBox,
    height: METRICS.taskBox,
    marginEnd: 2,
    borderWidth: 2,
    borderRadius: 6,
    borderColor: colors.fieldBorder,
  },
  doneBox: { borderColor: colors.brand, backgroundColor: colors.brand },
  itemContent: { flex: 1, gap: 8 },
  rule: { height: 1, marginVertical: 8, backgroundColor: colors.cardRule },
  sideways: {
    flexGrow: 0,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.row,
  },
  code: {
    padding: 14,
    fontFamily: fonts.code,
    fontSize: 14,
    lineHeight: 22,
    color: colors.text,
    ...Platform.select({ web: { whiteSpace: "pre", tabSize: "4" } }),
  },
  table: { flexGrow: 1 },
  tableRow: { flexDirection: "row", borderTopWidth: 1, borderColor: colors.border },
  headRow: { flexDirection: "row", backgroundColor: colors.violetTint },
  cell: { flexGrow: 1, paddingHorizontal: METRICS.cellPadding, paddingVertical: 8 },
  cellText: { fontSize: METRICS.cellFont, lineHeight: 22 },
});
