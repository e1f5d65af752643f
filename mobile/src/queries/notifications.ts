import { useMutation } from "@tanstack/react-query";
import type { Notification } from "@tenvotes/contract";
import { useEffect } from "react";

import { CallFailure } from "@/api/call-failure";
import { seenComments } from "@/mentions/seen-comments";
import { notificationCalls } from "@/services/notifications";

import { toastError, useAction, useWrite, type Action, type Write } from "./actions";
import { editItem, editItems } from "./page-edits";
import { idOf, usePages, type Pages } from "./pages";

export const notificationsKey = ["notifications"];

export function useNotifications(): Pages<Notification> {
  return usePages(notificationsKey, notificationCalls.list, idOf);
}

export function useMarkNotificationRead(): Action<string> {
  return useAction(async (client, id) => {
    await notificationCalls.markRead(id);
    editItem<Notification>(client, notificationsKey, id, () => ({ read: true }));
  });
}

/** Reads the mentions in the comments that are seen. The live call then brings the new count. */
export function useReadSeenMentions(userId: string | undefined): void {
  const { mutate } = useMutation({
    mutationFn: useAction((_client, commentIds: string[]) => notificationCalls.markSeen(commentIds)),
    // What was seen offline is reported when the server answers again.
    retry: (_failures, error) => error instanceof CallFailure && error.outcomeUnknown,
  });
  useEffect(
    () =>
      seenComments.subscribe(() => {
        const naming = seenComments.get().filter(({ mentions }) => mentions.some(({ id }) => id === userId));
        if (naming.length > 0) mutate(naming.map(idOf));
      }),
    [mutate, userId],
  );
}

export function useMarkAllNotificationsRead(): Write {
  return useWrite(async (client) => {
    await notificationCalls.markAllRead();
    editItems<Notification>(client, notificationsKey, (items) => items.map((item) => ({ ...item, read: true })));
  }, toastError);
}
