import type { TextInput } from "react-native";

import type { Span, Splice } from "@/editing/splices";

import type { StyleProps } from "./style-props";

/** What differs between a phone's text input and a browser's. */
export interface TextControl {
  readSelection(input: TextInput, lastReported: Span): Span;
  placeSelection(input: TextInput, selection: Span): void;
  /** Puts a change into the input ahead of its `value`. `asTyped` makes it a step that Undo takes back. */
  writeAhead(input: TextInput, splice: Splice, asTyped: boolean): void;
  /** Props for a bar whose buttons must leave the focus, and so the keyboard, where they are. */
  keepsFocus: object;
  /** The caret shows the focus of a writing field. */
  unframed: StyleProps;
  growsWithText: StyleProps;
}

export const textControl: TextControl = {
  readSelection: (_input, lastReported) => lastReported,
  placeSelection: (input, { start, end }) => input.setSelection(start, end),
  // A phone's input takes text only through `value`.
  writeAhead: () => undefined,
  keepsFocus: {},
  unframed: {},
  growsWithText: {},
};
