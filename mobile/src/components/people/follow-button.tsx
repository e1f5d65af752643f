import type { Article, Author, Profile } from "@tenvotes/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { refetchUnder } from "@/api/cache-edits";
import { queryClient } from "@/api/query-client";
import { queryKeys } from "@/api/query-keys";
import { Button } from "@/components/ui/button";
import { useWrite } from "@/hooks/use-write";
import { peopleCalls } from "@/services/people";
import { whenSignedIn } from "@/utils/sign-in-route";

async function setFollow(author: Author, following: boolean): Promise<void> {
  await peopleCalls.setFollow(author.id, following);
  queryClient.setQueriesData<Article>({ queryKey: queryKeys.articles }, (article) =>
    article?.author?.id === author.id ? { ...article, following, nextUnreadId: null } : undefined,
  );
  queryClient.setQueryData<Profile>(
    queryKeys.profile(author.username),
    (profile) => profile && { ...profile, following },
  );
  refetchUnder(queryKeys.home, queryKeys.profile(author.username));
}

interface FollowButtonProps {
  author: Author;
  following: boolean;
  /** The address that a guest comes back to. */
  here: string;
  /** The screen's main action, rather than a pill beside a name. */
  prominent?: boolean;
}

export function FollowButton({ author, following, here, prominent }: FollowButtonProps): ReactElement {
  const { t } = useTranslation();
  const toggle = useWrite(() => setFollow(author, !following));
  const inviting = prominent ? "main" : "brand";
  return (
    <Button
      pill={!prominent}
      look={following ? "plain" : inviting}
      label={t(following ? "profile.unfollow" : "profile.follow")}
      busy={toggle.isPending}
      onPress={() => whenSignedIn(here, toggle.mutate)}
    />
  );
}
