import type { TextInput } from "react-native";

import type { StyleProps } from "./style-props";
import type { TextControl } from "./text-control";

function areaOf(input: TextInput): HTMLTextAreaElement {
  return input as unknown as HTMLTextAreaElement;
}

export const textControl: TextControl = {
  readSelection: (input) => ({ start: areaOf(input).selectionStart, end: areaOf(input).selectionEnd }),
  placeSelection: (input, { start, end }) => areaOf(input).setSelectionRange(start, end),
  writeAhead(input, { start, end, insert }, asTyped) {
    const area = areaOf(input);
    if (!asTyped || document.activeElement !== area) return area.setRangeText(insert, start, end, "preserve");
    area.setSelectionRange(start, end);
    // Deprecated, but still the only way into a text area's undo history.
    document.execCommand(insert === "" ? "delete" : "insertText", false, insert);
  },
  keepsFocus: { onMouseDown: (event: MouseEvent) => event.preventDefault() },
  unframed: { outlineStyle: "solid", outlineWidth: 0 },
  growsWithText: { fieldSizing: "content" } as StyleProps,
};
