import { router, useNavigation } from "expo-router";
import { usePreventRemove, type NavigationAction } from "expo-router/react-navigation";
import { useCallback, useEffect } from "react";

import { i18n } from "@/i18n";
import { currentSession } from "@/storage/session-store";
import { askToConfirm } from "@/utils/confirmation";
import { showToast } from "@/utils/toasts";

import type { OpenDraft } from "./open-draft";
import { useDraftValue } from "./use-draft-value";

function askToLeaveUnsaved(): Promise<boolean> {
  return askToConfirm({
    title: i18n.t("editor.leaveTitle"),
    text: i18n.t("editor.leaveText"),
    confirmLabel: i18n.t("editor.leave"),
    cancelLabel: i18n.t("editor.stay"),
    destructive: true,
  });
}

function warnOfUnsaved(open: OpenDraft): void {
  if (open.finished || open.ownerId !== currentSession.get()?.userId) return;
  const onPress = (): void => router.push({ pathname: "/editor", params: { draft: open.draft.id } });
  showToast({ tone: "warning", text: i18n.t("editor.leftUnsaved"), action: { label: i18n.t("editor.open"), onPress } });
}

/** Holds the draft while its screen is there, saves it on the way out, and asks first when that fails. */
export function useLeaveGuard(open: OpenDraft): void {
  const navigation = useNavigation();
  const failed = useDraftValue(open, ({ status, finished }) => status.phase === "failed" && !finished);

  const saveAndLeave = useCallback(
    async (action: NavigationAction) => {
      if (open.finished || (await open.save()) || (await askToLeaveUnsaved())) navigation.dispatch(action);
    },
    [open, navigation],
  );

  // Only this hook holds back iOS's swipe, but switching it redraws the navigator: too much for every save.
  usePreventRemove(failed, ({ data }) => void saveAndLeave(data.action));

  useEffect(() => {
    const release = open.hold();
    const unlistenRemove = navigation.addListener("beforeRemove", (event) => {
      if (open.status.phase !== "saving" || open.finished) return;
      event.preventDefault();
      void saveAndLeave(event.data.action);
    });
    const unlistenBlur = navigation.addListener("blur", () => void open.save());
    return () => {
      unlistenRemove();
      unlistenBlur();
      void release().then((saved) => saved || warnOfUnsaved(open));
    };
  }, [open, navigation, saveAndLeave]);
}
