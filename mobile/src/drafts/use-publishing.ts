import type { QueryClient } from "@tanstack/react-query";
import type { Article } from "@tenvotes/contract";
import { router, useNavigation } from "expo-router";
import { useRef } from "react";
import { useTranslation } from "react-i18next";

import { failedWith } from "@/api/call-failure";
import { useWrite } from "@/queries/actions";
import { storeArticle } from "@/queries/articles";
import { afterSeconds, editMe, useMe } from "@/queries/me";
import { showToast } from "@/utils/toasts";

import type { OpenDraft } from "./open-draft";
import { publishDraft } from "./publish-draft";
import { useDraftValue } from "./use-draft-value";

export interface Publishing {
  publish: () => void;
  sending: boolean;
  /** Why the last try failed. */
  error: unknown;
  dismissError: () => void;
  /** When the cooldown ends; 0 if it does not apply to this draft. */
  allowedAt: number;
  bannedUntil: string | null;
}

async function publishAndStore(client: QueryClient, open: OpenDraft): Promise<Article> {
  try {
    const article = await publishDraft(open);
    storeArticle(client, article);
    return article;
  } catch (error) {
    if (failedWith(error, "rate_limited"))
      editMe(client, { mayPublishAt: afterSeconds(error.details.retryAfterSeconds ?? 0) });
    throw error;
  }
}

export function usePublishing(open: OpenDraft, onFailure: (error: unknown) => void): Publishing {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const me = useMe();
  // A try that went unanswered may be what started the cooldown, so its retry is never held back.
  const limited = useDraftValue(open, ({ draft }) => draft.articleId === null && draft.unanswered.length === 0);
  const busy = useRef(false);

  const { mutateAsync, isPending, error, reset } = useWrite(publishAndStore);

  function showArticle({ id }: Article, edited: boolean): void {
    if (!navigation.isFocused())
      return showToast({ tone: "success", text: t(edited ? "editor.updated" : "editor.published") });
    const below = navigation.getState()?.routes.at(-2)?.params;
    if (below && "id" in below && below.id === id) router.back();
    else router.replace(`/article/${id}`);
  }

  function publish(): void {
    if (busy.current) return;
    busy.current = true;
    const edits = open.draft.articleId !== null;
    void mutateAsync(open)
      .then((article) => showArticle(article, edits), onFailure)
      .finally(() => (busy.current = false));
  }

  return {
    publish,
    sending: isPending,
    error,
    dismissError: reset,
    allowedAt: limited ? (me?.mayPublishAt ?? 0) : 0,
    bannedUntil: me?.bannedUntil ?? null,
  };
}
