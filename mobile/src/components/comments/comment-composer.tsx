import { useDeferredValue, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { blockedText } from "@/api/call-failure";
import { openSignIn } from "@/components/navigation/sign-in-route";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Box, Column, Row } from "@/components/ui/layout";
import { Notice } from "@/components/ui/notice";
import { useBottomInset } from "@/components/ui/use-bottom-inset";
import { useMe } from "@/queries/me";
import { useSession } from "@/storage/session-store";
import { articleRoute } from "@/utils/routes";

import { CommentBox, type CommentBoxProps } from "./comment-box";
import { UnsentComment } from "./unsent-comment";

function BoxOrNotice(props: CommentBoxProps): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const bannedUntil = useMe()?.bannedUntil;
  if (session && bannedUntil) {
    return (
      <>
        <UnsentComment userId={session.userId} articleId={props.articleId} maxTextHeight={60} />
        <Notice text={blockedText(bannedUntil)} />
      </>
    );
  }
  if (session) return <CommentBox key={session.userId} userId={session.userId} {...props} />;
  return (
    <Row justifyContent="space-between" gap={12}>
      <AppText kind="meta">{t("comments.guest")}</AppText>
      <Button pill look="main" label={t("account.signIn")} onPress={() => openSignIn(articleRoute(props.articleId))} />
    </Row>
  );
}

/** Pinned under the article. Guests and banned users get a notice in place of the box. */
export function CommentComposer(props: CommentBoxProps): ReactElement {
  // The article's first screen is painted before the box is built.
  const articleShown = useDeferredValue(true, false);
  return (
    <Box paddingBottom={useBottomInset()} borderTopWidth={1} borderColor="$card" backgroundColor="$panel">
      <Column paddingHorizontal="$gutter" paddingVertical={8} gap={6}>
        {articleShown ? <BoxOrNotice {...props} /> : <Box height="$touch" />}
      </Column>
    </Box>
  );
}
