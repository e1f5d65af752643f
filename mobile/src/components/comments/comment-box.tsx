import { countCodePoints, LIMITS, type Comment } from "@tenvotes/contract";
import { useEffect, useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";

import { failedWith } from "@/api/call-failure";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Counter } from "@/components/ui/counter";
import { Field } from "@/components/ui/field";
import { Box, Row } from "@/components/ui/layout";
import { Notice } from "@/components/ui/notice";
import { FailureNotice } from "@/components/ui/states";
import { textControl } from "@/components/ui/text-control";
import { countdownText } from "@/i18n/time";
import { useSendComment } from "@/queries/comments";
import { useMe } from "@/queries/me";
import type { Observable } from "@/utils/observable";
import { useCountdown } from "@/utils/use-countdown";

import { PeopleSuggestions } from "./people-suggestions";
import { useUnsentComment } from "./unsent-comment";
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
  const unsent = useUnsentComment(userId, articleId);
  const sending = useSendComment(articleId, unsent);
  const { caret, people, activeIndex, complete, address, onCaret, onKeyPress } = useMentionInput(
    input,
    articleId,
    unsent.text,
    unsent.setText,
  );
  const wait = useCountdown(useMe()?.mayCommentAt);

  useEffect(() => replyTo.subscribe(() => address(replyTo.get())));

  function type(text: string): void {
    if (sending.isError) sending.reset();
    unsent.setText(text);
    // A browser reports no change of selection for text that arrives without a key, as from dictation.
    if (input.current) onCaret(textControl.readSelection(input.current, { start: caret, end: caret }).end);
  }

  return (
    <>
      {people.length > 0 && (
        <PeopleSuggestions people={people} activeIndex={activeIndex} onChoose={({ username }) => complete(username)} />
      )}
      <Refusal error={sending.error} />
      {unsent.saveFailed && <Notice tone="warning" text={t("comments.notKept")} />}
      <Row gap={8} alignItems="flex-end">
        <Box flex={1}>
          <Field
            ref={input}
            label={t("comments.field")}
            hideLabel
            multiline
            placeholder={t("comments.placeholder")}
            readOnly={!unsent.ready || sending.isPending}
            value={unsent.text}
            minHeight="$touch"
            maxHeight={132}
            paddingHorizontal={14}
            paddingVertical={10}
            lineHeight={22}
            {...textControl.growsWithText}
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
          onPress={() => sending.mutate(undefined, { onSuccess: onSent })}
        />
      </Row>
      {(wait > 0 || unsent.text !== "") && (
        <Row flexWrap="wrap" justifyContent="space-between" columnGap={12}>
          <Counter used={countCodePoints(unsent.text.trim())} limit={LIMITS.comment} />
          {wait > 0 && (
            <AppText
              role="timer"
              kind="meta"
              color={failedWith(sending.error, "rate_limited") ? "$errorToast" : "$amber"}
            >
              {t("comments.wait", { time: countdownText(wait) })}
            </AppText>
          )}
        </Row>
      )}
    </>
  );
}
