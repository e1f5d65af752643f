import { router, useNavigation } from "expo-router";
import { usePreventRemove, type NavigationAction } from "expo-router/react-navigation";
import { useCallback, useEffect, useRef } from "react";

import { i18n } from "@/i18n";
import { currentSession } from "@/storage/session-store";
import { askToConfirm } from "@/utils/confirmation";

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

/** A browser's Back button cannot be held back. The text is still in memory, so the question follows instead. */
async function askAfterLeaving(open: OpenDraft): Promise<void> {
  if (open.finished || open.ownerId !== currentSession.get()?.userId || (await askToLeaveUnsaved())) return;
  router.push({ pathname: "/editor", params: { draft: open.draft.id } });
}

/** Holds the draft while its screen is there, saves it on the way out, and asks first when that fails. */
export function useLeaveGuard(open: OpenDraft): void {
  const navigation = useNavigation();
  const failed = useDraftValue(open, ({ status, finished }) => status.phase === "failed" && !finished);
  const mayLeave = useRef(false);

  const saveAndLeave = useCallback(
    async (action: NavigationAction) => {
      mayLeave.current = open.finished || (await open.save()) || (await askToLeaveUnsaved());
      if (mayLeave.current) navigation.dispatch(action);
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
      void release().then((saved) => (saved || mayLeave.current ? undefined : askAfterLeaving(open)));
    };
  }, [open, navigation, saveAndLeave]);
}
