import type { Comment } from "@tenvotes/contract";
import { useState, type ReactElement, type RefObject } from "react";
import { useTranslation } from "react-i18next";
import type { View } from "react-native";

import { failedWith } from "@/api/call-failure";
import { ReportButton } from "@/components/moderation/report-button";
import { whenSignedIn } from "@/components/navigation/sign-in-route";
import { Byline } from "@/components/people/byline";
import { AppText } from "@/components/ui/app-text";
import { Button, IconButton } from "@/components/ui/button";
import { Column, Row } from "@/components/ui/layout";
import { NativeView } from "@/components/ui/native";
import { FailureNotice } from "@/components/ui/states";
import { ageText } from "@/i18n/time";
import { useDeleteComment, useShowCommentGone } from "@/queries/comments";
import { useCommentVote } from "@/queries/votes";
import { useSession } from "@/storage/session-store";
import { askToConfirm } from "@/utils/confirmation";
import { articleRoute } from "@/utils/routes";

import { CommentText } from "./comment-text";

interface CommentRowProps {
  comment: Comment;
  highlighted: boolean;
  /** Is given the place of the reader's name in the text. */
  nameRef?: RefObject<View | null>;
  articleAuthorId: string | undefined;
  onReply: (username: string) => void;
}

export function CommentRow({ comment, highlighted, nameRef, articleAuthorId, onReply }: CommentRowProps): ReactElement {
  const { t } = useTranslation();
  const userId = useSession()?.userId;
  const voteUp = useCommentVote();
  const deleteComment = useDeleteComment();
  const showGone = useShowCommentGone();
  const { id, author, score, status } = comment;
  const [refusal, setRefusal] = useState<unknown>(null);
  const here = articleRoute(comment.articleId, id);
  const own = userId !== undefined && author?.id === userId;
  const mayDelete = own || (userId !== undefined && articleAuthorId === userId);

  async function deleteIfConfirmed(): Promise<void> {
    const question = { title: t("comments.deleteTitle"), text: t("comments.deleteText") };
    if (await askToConfirm({ ...question, confirmLabel: t("common.delete"), destructive: true }))
      await deleteComment(comment);
  }

  function showRefusal(error: unknown): void {
    if (failedWith(error, "not_found")) showGone(comment);
    else setRefusal(error);
  }

  function attempt(action: (comment: Comment) => Promise<void>): void {
    setRefusal(null);
    whenSignedIn(here, () => void action(comment).catch(showRefusal));
  }

  return (
    <Column paddingHorizontal="$gutter" paddingBottom={10}>
      <NativeView
        role="article"
        aria-current={highlighted}
        paddingHorizontal={14}
        paddingTop={10}
        paddingBottom={2}
        borderWidth={1}
        borderRadius="$rowCorner"
        borderColor={highlighted ? "$violet" : "$border"}
        backgroundColor={highlighted ? "$violetTint" : "$row"}
      >
        {status === "visible" ? (
          <>
            <Row justifyContent="space-between" gap={8}>
              <Byline author={author} detail={ageText(comment.createdAt)} />
              <Button
                pill
                look={comment.voted ? "brand" : "quiet"}
                icon="arrow-up"
                label={String(score)}
                aria-label={t("comments.voteUp", { score })}
                gap={4}
                paddingHorizontal={12}
                onPress={() => attempt(voteUp)}
              />
            </Row>
            <CommentText comment={comment} nameRef={nameRef} />
            <Row marginHorizontal={-10} justifyContent="flex-end">
              {author && !own && (
                <Button
                  pill
                  look="quiet"
                  label={t("comments.reply")}
                  marginRight="auto"
                  paddingHorizontal={10}
                  onPress={() => whenSignedIn(here, () => onReply(author.username))}
                />
              )}
              {!own && <ReportButton iconOnly targetType="comment" targetId={id} here={here} />}
              {mayDelete && (
                <IconButton
                  icon="trash-outline"
                  size={20}
                  iconColor="hint"
                  label={t("comments.delete")}
                  onPress={() => attempt(deleteIfConfirmed)}
                />
              )}
            </Row>
          </>
        ) : (
          <AppText kind="note" paddingBottom={8}>
            {t(`comments.${status}`)}
          </AppText>
        )}
        {refusal !== null && status === "visible" && (
          <NativeView paddingBottom={12}>
            <FailureNotice error={refusal} />
          </NativeView>
        )}
      </NativeView>
    </Column>
  );
}
