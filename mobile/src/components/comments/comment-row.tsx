import { useRecyclingState } from "@shopify/flash-list";
import type { Comment } from "@tenvotes/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { editCard, editItem } from "@/api/cache-edits";
import { queryKeys } from "@/api/query-keys";
import { ReportButton } from "@/components/moderation/report-button";
import { Byline } from "@/components/people/byline";
import { Button, IconButton } from "@/components/ui/button";
import { Column, Row } from "@/components/ui/layout";
import { FailureNotice } from "@/components/ui/states";
import { Words } from "@/components/ui/words";
import { useSession } from "@/hooks/use-session";
import { voteCommentUp } from "@/hooks/use-votes";
import { i18n } from "@/i18n";
import { commentCalls } from "@/services/comments";
import { colors, radii } from "@/theme/tokens";
import { askToConfirm } from "@/utils/confirmation";
import { articleRoute } from "@/utils/routes";
import { whenSignedIn } from "@/utils/sign-in-route";
import { ageText } from "@/utils/time";

import { CommentText } from "./comment-text";

async function deleteIfConfirmed({ id, articleId }: Comment): Promise<void> {
  const question = { title: i18n.t("comments.deleteTitle"), text: i18n.t("comments.deleteText") };
  if (!(await askToConfirm({ ...question, confirmLabel: i18n.t("common.delete"), destructive: true }))) return;
  await commentCalls.delete(id);
  editItem<Comment>(queryKeys.threadsOf(articleId), id, () => ({
    status: "deleted_by_author",
    text: "",
    mentions: [],
  }));
  editCard(articleId, ({ commentCount }) => ({ commentCount: commentCount - 1 }));
}

interface CommentRowProps {
  comment: Comment;
  highlighted: boolean;
  articleAuthorId: string | undefined;
  onReply: (username: string) => void;
}

export function CommentRow({ comment, highlighted, articleAuthorId, onReply }: CommentRowProps): ReactElement {
  const { t } = useTranslation();
  const userId = useSession()?.userId;
  const { id, author, score, status } = comment;
  const [refusal, setRefusal] = useRecyclingState<unknown>(null, [id]);
  const here = articleRoute(comment.articleId, id);
  const own = userId !== undefined && author?.id === userId;
  const mayDelete = own || (userId !== undefined && articleAuthorId === userId);

  function attempt(action: (comment: Comment) => Promise<void>): void {
    setRefusal(null);
    whenSignedIn(here, () => void action(comment).catch(setRefusal));
  }

  return (
    <Column paddingHorizontal="$gutter" paddingBottom={10}>
      <View role="article" aria-current={highlighted} style={[styles.card, highlighted && styles.highlighted]}>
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
                style={styles.vote}
                onPress={() => attempt(voteCommentUp)}
              />
            </Row>
            <CommentText comment={comment} />
            <Row marginHorizontal={-10} justifyContent="flex-end">
              {author && !own && (
                <Button
                  pill
                  look="quiet"
                  label={t("comments.reply")}
                  style={styles.reply}
                  onPress={() => whenSignedIn(here, () => onReply(author.username))}
                />
              )}
              {!own && <ReportButton iconOnly targetType="comment" targetId={id} here={here} />}
              {mayDelete && (
                <IconButton
                  icon="trash-outline"
                  size={20}
                  color="hint"
                  label={t("comments.delete")}
                  onPress={() => attempt(deleteIfConfirmed)}
                />
              )}
            </Row>
          </>
        ) : (
          <Words kind="note" paddingBottom={8}>
            {t(`comments.${status}`)}
          </Words>
        )}
        {refusal !== null && (
          <View style={styles.refusal}>
            <FailureNotice error={refusal} />
          </View>
        )}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: 14,
    paddingTop: 10,
    paddingBottom: 2,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.row,
    backgroundColor: colors.row,
  },
  highlighted: { borderColor: colors.violet, backgroundColor: colors.violetGround },
  vote: { gap: 4, paddingHorizontal: 12 },
  reply: { marginRight: "auto", paddingHorizontal: 10 },
  refusal: { paddingBottom: 12 },
});
