import { useQueryClient } from "@tanstack/react-query";
import type { Article, Author, FollowedAuthor, Profile } from "@tenvotes/contract";
import { useEffect } from "react";

import { articleCalls } from "@/services/articles";
import { peopleCalls } from "@/services/people";

import { invalidate, toastError, useWrite, type Write } from "./actions";
import { articleKeys } from "./articles";
import { usePages, type Pages } from "./pages";
import { profileKeys } from "./profiles";

export const followsKey = ["follows"];

function authorIdOf({ author }: FollowedAuthor): string {
  return author.id;
}

export function useFollowedAuthors(): Pages<FollowedAuthor> {
  return usePages(followsKey, peopleCalls.followed, authorIdOf);
}

export function useSetFollow(author: Author): Write<boolean> {
  return useWrite(async (client, following) => {
    await peopleCalls.setFollow(author.id, following);
    client.setQueriesData<Article>({ queryKey: articleKeys.all }, (article) =>
      article?.author?.id === author.id ? { ...article, following, nextUnreadId: null } : undefined,
    );
    const profileKey = profileKeys.one(author.username);
    client.setQueryData<Profile>(profileKey, (profile) => profile && { ...profile, following });
    invalidate(client, followsKey, profileKey);
  }, toastError);
}

/** Moves the reader's marker for a followed author. Offline it stays, and the article is still unread later. */
export function useMarkRead(article: Article | undefined): void {
  const client = useQueryClient();
  const id = article?.following ? article.id : undefined;
  useEffect(() => {
    if (!id) return;
    articleCalls.markRead(id).then(
      () => invalidate(client, followsKey),
      () => undefined,
    );
  }, [client, id]);
}
