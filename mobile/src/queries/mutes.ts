import type { Author, Notification } from "@tenvotes/contract";

import { peopleCalls } from "@/services/people";

import { invalidate, useAction, type Action } from "./actions";
import { notificationsKey } from "./notifications";
import { dropItem, editItems } from "./page-edits";
import { idOf, usePages, type Pages } from "./pages";

const mutesKey = ["mutes"];

export function useMutes(): Pages<Author> {
  return usePages(mutesKey, peopleCalls.muted, idOf);
}

export function useSetMute(): Action<{ userId: string; muted: boolean }> {
  return useAction(async (client, { userId, muted }) => {
    await peopleCalls.setMute(userId, muted);
    editItems<Notification>(client, notificationsKey, (items) =>
      items.map((item) => (item.from?.id === userId ? { ...item, fromMuted: muted } : item)),
    );
    if (muted) invalidate(client, mutesKey);
    else dropItem(client, mutesKey, userId);
  });
}
