import type { Notification } from "@tenvotes/contract";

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

export function useMarkAllNotificationsRead(): Write {
  return useWrite(async (client) => {
    await notificationCalls.markAllRead();
    editItems<Notification>(client, notificationsKey, (items) => items.map((item) => ({ ...item, read: true })));
  }, toastError);
}
