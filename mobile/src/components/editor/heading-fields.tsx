import { countCodePoints, LIMITS, splitTagsField } from "@tenvotes/contract";
import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Counter } from "@/components/ui/counter";
import { FieldError } from "@/components/ui/field";
import { Box, Row } from "@/components/ui/layout";
import { Scroll } from "@/components/ui/native";
import { textControl } from "@/components/ui/text-control";
import { fonts } from "@/theme/fonts";

import { Hideable } from "./hideable";
import { TagSuggestions } from "./tag-suggestions";
import { useFieldProblem, type FieldProps } from "./use-field-problem";
import { WritingInput } from "./writing-input";

const TITLE_LINE = 30;

interface HeadingFieldsProps extends FieldProps {
  hidden: boolean;
  onDone: () => void;
}

/** Title and tags, which scroll when the screen is crowded. Return leads to the next field. */
export function HeadingFields({ hidden, onDone, ...field }: HeadingFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { open, readOnly, refusal } = field;
  const title = useFieldProblem(field, "title");
  const tags = useFieldProblem(field, "tags");
  const tagsInput = useRef<TextInput>(null);
  const [typingTags, setTypingTags] = useState(false);
  // Every tag is too short at its first letter.
  const tagsProblem = typingTags && !refusal && tags.problem === "tag_length" ? undefined : tags.problem;

  return (
    <Hideable hidden={hidden} flexShrink={1}>
      <Scroll
        flexGrow={0}
        flexShrink={1}
        marginHorizontal="$gutter"
        borderBottomWidth={1}
        borderColor={tagsProblem ? "$errorToast" : "$border"}
      >
        <Box paddingBottom={6} borderBottomWidth={1} borderColor={title.problem ? "$errorToast" : "$border"}>
          <WritingInput
            multiline
            blurOnSubmit
            submitBehavior="submit"
            enterKeyHint="next"
            label={t("editor.title")}
            placeholder={t("editor.title")}
            value={title.value}
            invalid={Boolean(title.problem)}
            readOnly={readOnly}
            onChangeText={(typed) => open.type({ title: typed })}
            onSubmitEditing={() => tagsInput.current?.focus()}
            minHeight="$touch"
            maxHeight={TITLE_LINE * 3 + 14}
            paddingTop={12}
            paddingBottom={2}
            color="$heading"
            fontFamily={fonts.heavy}
            fontSize={24}
            lineHeight={TITLE_LINE}
            {...textControl.growsWithText}
          />
          <Row gap={12} alignItems="flex-start">
            <Box flex={1}>
              <FieldError error={title.problem} />
            </Box>
            <Counter used={countCodePoints(title.value.trim())} limit={LIMITS.title} />
          </Row>
        </Box>
        <Row gap={12}>
          <AppText aria-hidden kind="label" color="$secondary" flexShrink={0}>
            {t("editor.tags")}
          </AppText>
          <WritingInput
            ref={tagsInput}
            autoCapitalize="none"
            autoCorrect={false}
            submitBehavior="submit"
            enterKeyHint="next"
            label={t("editor.tags")}
            placeholder={t("editor.tagsHint")}
            value={tags.value}
            invalid={Boolean(tagsProblem)}
            readOnly={readOnly}
            onChangeText={(typed) => open.type({ tags: typed })}
            onFocus={() => setTypingTags(true)}
            onBlur={() => setTypingTags(false)}
            onSubmitEditing={onDone}
            flex={1}
            minWidth={0}
            minHeight="$touch"
            color="$violet"
            fontSize={16}
          />
          <Counter used={splitTagsField(tags.value).length} limit={LIMITS.tags} />
        </Row>
        {typingTags && !readOnly && (
          <TagSuggestions field={tags.value} onChange={(typed) => open.type({ tags: typed })} />
        )}
        {tagsProblem && (
          <Box paddingBottom={6}>
            <FieldError error={tagsProblem} />
          </Box>
        )}
      </Scroll>
    </Hideable>
  );
}
