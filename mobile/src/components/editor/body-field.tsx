import { useLayoutEffect, useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { TextInputKeyPressEvent } from "react-native";

import { FieldError } from "@/components/ui/field";
import { Box } from "@/components/ui/layout";
import { TOOLS, type Tool } from "@/editing/tools";

import type { BodyHandle } from "./body-handle";
import { Hideable } from "./hideable";
import { useFieldProblem, type FieldProps } from "./use-field-problem";
import { WritingInput } from "./writing-input";

/** By the key's place rather than its letter, so that they work in a Russian layout too. */
const SHORTCUTS: Record<string, Tool | undefined> = { KeyB: "bold", KeyI: "italic", KeyK: "link" };

interface BodyFieldProps extends FieldProps {
  body: BodyHandle;
  /** It stays mounted, to keep its caret and its undo history. */
  hidden: boolean;
  onFocusChange: (focused: boolean) => void;
  onEscape: () => void;
}

/** Takes all the room that is left and scrolls itself, which is what keeps the caret above the keyboard. */
export function BodyField({ body, hidden, onFocusChange, onEscape, ...field }: BodyFieldProps): ReactElement {
  const { t } = useTranslation();
  const { open, readOnly } = field;
  const { value, problem } = useFieldProblem(field, "body");
  const { attach } = body;
  const byHistory = useRef(false);
  useLayoutEffect(() => body.afterRender(), [body, value]);

  function onKeyPress(event: TextInputKeyPressEvent): void {
    const { key, code = "", ctrlKey, metaKey, altKey, shiftKey } = event.nativeEvent as Partial<KeyboardEvent>;
    if (key === "Escape") onEscape();
    const tool = (ctrlKey || metaKey) && !altKey && !shiftKey && !readOnly && SHORTCUTS[code];
    if (!tool) return;
    event.preventDefault();
    body.edit(TOOLS[tool]);
  }

  return (
    <Hideable hidden={hidden} flex={1} minHeight={56}>
      {problem && (
        <Box paddingHorizontal="$gutter" paddingTop={8}>
          <FieldError error={problem} />
        </Box>
      )}
      <WritingInput
        ref={attach}
        multiline
        textAlignVertical="top"
        label={t("editor.body")}
        placeholder={t("editor.bodyHint")}
        value={value}
        invalid={Boolean(problem)}
        readOnly={readOnly}
        onChange={({ nativeEvent }) =>
          (byHistory.current = /^history/.test((nativeEvent as { inputType?: string }).inputType ?? ""))
        }
        onChangeText={(typed) => body.typed(typed, byHistory.current)}
        onSelectionChange={({ nativeEvent }) => open.moveCaret(nativeEvent.selection)}
        onKeyPress={onKeyPress}
        onFocus={() => onFocusChange(true)}
        onBlur={() => onFocusChange(false)}
        flex={1}
        paddingHorizontal="$gutter"
        paddingTop={14}
        paddingBottom={14}
        fontSize={17}
        lineHeight={28}
      />
    </Hideable>
  );
}
