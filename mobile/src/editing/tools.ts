import { toggleCode } from "./code";
import { toggleInlineMark } from "./inline-marks";
import { HEADING, LIST, QUOTE, toggleLineMark } from "./line-marks";
import { toggleLink } from "./link";
import type { SelectedText } from "./splices";

/** The toolbar's formatting buttons, in their order. */
export const TOOLS = {
  bold: (selected) => toggleInlineMark(selected, "**"),
  italic: (selected) => toggleInlineMark(selected, "*"),
  heading: (selected) => toggleLineMark(selected, HEADING),
  link: toggleLink,
  quote: (selected) => toggleLineMark(selected, QUOTE),
  code: toggleCode,
  list: (selected) => toggleLineMark(selected, LIST),
} satisfies Record<string, (selected: SelectedText) => SelectedText>;

export type Tool = keyof typeof TOOLS;
