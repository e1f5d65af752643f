import type { Author } from "@tenvotes/contract";

import { peopleCalls } from "@/services/people";

import { invalidate, useAction, type Action } from "./actions";
import { dropItem } from "./page-edits";
import { idOf, usePages, type Pages } from "./pages";

const mutesKey = ["mutes"];

export function useMutes(): Pages<Author> {
  return usePages(mutesKey, peopleCalls.muted, idOf);
}

export function useSetMute(): Action<{ userId: string; muted: boolean }> {
  return useAction(async (client, { userId, muted }) => {
    await peopleCalls.setMute(userId, muted);
    if (muted) invalidate(client, mutesKey);
    else dropItem(client, mutesKey, userId);
  });
}
