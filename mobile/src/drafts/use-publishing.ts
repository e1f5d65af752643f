import { useMutation } from "@tanstack/react-query";
import { router, useNavigation } from "expo-router";
import { useRef } from "react";
import { useTranslation } from "react-i18next";

import { storeArticle } from "@/api/cache-edits";
import { failedWith } from "@/api/call-failure";
import { afterSeconds, editMe, useMe } from "@/hooks/use-me";
import { currentSession } from "@/storage/session-store";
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

export function usePublishing(open: OpenDraft, onFailure: (error: unknown) => void): Publishing {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const me = useMe();
  // A try that went unanswered may be what started the cooldown, so its retry is never held back.
  const limited = useDraftValue(open, ({ draft }) => draft.articleId === null && draft.unanswered.length === 0);
  const busy = useRef(false);

  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: (_edits: boolean) => publishDraft(open),
    gcTime: 0,
    onSuccess(article, edits) {
      if (open.ownerId !== currentSession.get()?.userId) return;
      storeArticle(article);
      if (!navigation.isFocused())
        showToast({ tone: "success", text: t(edits ? "editor.updated" : "editor.published") });
    },
    onError(failure) {
      if (failedWith(failure, "rate_limited"))
        editMe({ mayPublishAt: afterSeconds(failure.details.retryAfterSeconds ?? 0) });
    },
    onSettled: () => void (busy.current = false),
  });

  function showArticle(id: string): void {
    if (!navigation.isFocused()) return;
    const below = navigation.getState()?.routes.at(-2)?.params;
    if (below && "id" in below && below.id === id) router.back();
    else router.replace(`/article/${id}`);
  }

  function publish(): void {
    if (busy.current) return;
    busy.current = true;
    mutate(open.draft.articleId !== null, { onSuccess: ({ id }) => showArticle(id), onError: onFailure });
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
