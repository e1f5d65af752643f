import { countCodePoints, LIMITS, type Comment } from "@tenvotes/contract";
import { useEffect, useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type TextInput } from "react-native";

import { failedWith } from "@/api/call-failure";
import { textControl } from "@/components/ui/text-control";
import { Button } from "@/components/ui/button";
import { Counter } from "@/components/ui/counter";
import { Field } from "@/components/ui/field";
import { Box, Row } from "@/components/ui/layout";
import { Notice } from "@/components/ui/notice";
import { FailureNotice } from "@/components/ui/states";
import { Words } from "@/components/ui/words";
import { useKeptText } from "@/drafts/use-kept-text";
import { useCountdown } from "@/hooks/use-countdown";
import { useMe } from "@/hooks/use-me";
import { useSendComment } from "@/hooks/use-send-comment";
import { sizes } from "@/theme/tokens";
import type { Observable } from "@/utils/observable";
import { countdownText } from "@/utils/time";

import { PeopleSuggestions } from "./people-suggestions";
import { useMentionInput } from "./use-mention-input";

export interface CommentBoxProps {
  articleId: string;
  /** Set to a name when the reader presses Reply. */
  replyTo: Observable<string>;
  onSent: (comment: Comment) => void;
}

function Refusal({ error }: { error: unknown }): ReactElement | null {
  const { t } = useTranslation();
  if (failedWith(error, "idempotency_mismatch")) return <Notice tone="warning" text={t("comments.earlierTextSent")} />;
  // The countdown already says so.
  return failedWith(error, "rate_limited") ? null : <FailureNotice error={error} />;
}

export function CommentBox({ userId, articleId, replyTo, onSent }: CommentBoxProps & { userId: string }): ReactElement {
  const { t } = useTranslation();
  const input = useRef<TextInput>(null);
  const kept = useKeptText(userId, `comment:${articleId}`);
  const sending = useSendComment(articleId, kept, onSent);
  const { caret, people, activeIndex, mention, onCaret, onKeyPress } = useMentionInput(
    input,
    articleId,
    kept.text,
    kept.setText,
  );
  const wait = useCountdown(useMe()?.mayCommentAt);

  useEffect(() => replyTo.subscribe(() => mention(replyTo.get())));

  function type(text: string): void {
    if (sending.isError) sending.reset();
    kept.setText(text);
    // A browser reports no change of selection for text that arrives without a key, as from dictation.
    if (input.current) onCaret(textControl.readSelection(input.current, { start: caret, end: caret }).end);
  }

  return (
    <>
      {people.length > 0 && (
        <PeopleSuggestions people={people} activeIndex={activeIndex} onChoose={({ username }) => mention(username)} />
      )}
      <Refusal error={sending.error} />
      {kept.saveFailed && <Notice tone="warning" text={t("comments.notKept")} />}
      <Row gap={8} alignItems="flex-end">
        <Box flex={1}>
          <Field
            ref={input}
            label={t("comments.field")}
            hideLabel
            multiline
            placeholder={t("comments.placeholder")}
            readOnly={!kept.ready || sending.isPending}
            value={kept.text}
            style={[styles.input, textControl.growsWithText]}
            onChangeText={type}
            onSelectionChange={({ nativeEvent }) => onCaret(nativeEvent.selection.end)}
            onKeyPress={onKeyPress}
          />
        </Box>
        {/* Stays enabled in the cooldown: the press may be the retry of a comment whose answer was lost. */}
        <Button
          pill
          look={wait > 0 ? "plain" : "main"}
          label={t("comments.send")}
          busy={sending.isPending}
          onPress={() => sending.mutate()}
        />
      </Row>
      {(wait > 0 || kept.text !== "") && (
        <Row flexWrap="wrap" justifyContent="space-between" columnGap={12}>
          <Counter used={countCodePoints(kept.text.trim())} limit={LIMITS.comment} />
          {wait > 0 && (
            <Words
              role="timer"
              kind="meta"
              color={failedWith(sending.error, "rate_limited") ? "$errorToast" : "$amber"}
            >
              {t("comments.wait", { time: countdownText(wait) })}
            </Words>
          )}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: sizes.touch, maxHeight: 132, paddingHorizontal: 14, paddingVertical: 10, lineHeight: 22 },
});
