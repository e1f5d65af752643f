import { useDeferredValue, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { blockedText } from "@/api/call-failure";
import { Button } from "@/components/ui/button";
import { useBottomInset } from "@/components/ui/use-bottom-inset";
import { Box, Column, Row } from "@/components/ui/layout";
import { Notice } from "@/components/ui/notice";
import { Words } from "@/components/ui/words";
import { useMe } from "@/hooks/use-me";
import { useSession } from "@/hooks/use-session";
import { articleRoute } from "@/utils/routes";
import { openSignIn } from "@/utils/sign-in-route";

import { CommentBox, type CommentBoxProps } from "./comment-box";

function BoxOrNotice(props: CommentBoxProps): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const bannedUntil = useMe()?.bannedUntil;
  if (bannedUntil) return <Notice text={blockedText(bannedUntil)} />;
  if (session) return <CommentBox key={session.userId} userId={session.userId} {...props} />;
  return (
    <Row justifyContent="space-between" gap={12}>
      <Words kind="meta">{t("comments.guest")}</Words>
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
