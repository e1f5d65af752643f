import { useState } from "react";
import { useTranslation } from "react-i18next";

import { deleteDraft, eraseDeletedDraft, restoreDraft, type DeletedDraft } from "@/drafts/deleted-drafts";
import { askToConfirm } from "@/utils/confirmation";
import { showToast } from "@/utils/toasts";

export interface DraftDeletion {
  remove: (draftId: string) => void;
  restore: (deleted: DeletedDraft) => void;
  erase: (deleted: DeletedDraft) => void;
  /** Grows whenever rows are about to move, for `TapGuard`. */
  shifts: number;
}

export function useDraftDeletion(ownerId: string, refresh: () => Promise<void>): DraftDeletion {
  const { t } = useTranslation();
  const [shifts, setShifts] = useState(0);

  async function change(work: () => Promise<void>, failure: string): Promise<void> {
    setShifts((count) => count + 1);
    await work().catch(() => showToast({ tone: "error", text: failure }));
    await refresh();
  }

  function restore(deleted: DeletedDraft): Promise<void> {
    return change(() => restoreDraft(deleted), t("drafts.undoFailed"));
  }

  function remove(draftId: string): Promise<void> {
    return change(async () => {
      const deleted = await deleteDraft(ownerId, draftId);
      showToast({
        tone: "info",
        text: t("drafts.deleted"),
        action: { label: t("common.undo"), onPress: () => restore(deleted) },
      });
    }, t("drafts.deleteFailed"));
  }

  async function erase(deleted: DeletedDraft): Promise<void> {
    const question = { title: t("drafts.eraseTitle"), text: t("drafts.eraseText"), confirmLabel: t("drafts.erase") };
    if (await askToConfirm({ ...question, destructive: true }))
      await change(() => eraseDeletedDraft(deleted), t("drafts.deleteFailed"));
  }

  return { remove, restore, erase, shifts };
}
