import AsyncStorage from "@react-native-async-storage/async-storage";

import { keysStartingWith, moveValue, removeKeys, saveProblemOf } from "@/storage/device-store";
import {
  deletedDraftKey,
  deletedDraftKeysOf,
  deletedDraftLabelOf,
  draftKey,
  versionKeysOf,
  type DeletedDraftLabel,
} from "@/storage/device-store-keys";

import type { Draft } from "./draft";
import { OpenDraft } from "./open-draft";
import { liveDraft, reopenDraft } from "./saved-drafts";

export const RESTORABLE_DAYS = 7;
const RESTORABLE_MS = RESTORABLE_DAYS * 24 * 60 * 60_000;

/** A draft's record under another key. Its versions stay where they were. */
export interface DeletedDraft extends DeletedDraftLabel {
  /** Null if nothing was stored, or it could not be read. */
  record: string | null;
  /** What was on the screen, when the store had not taken it. */
  unsaved?: Draft;
}

function readRecord(key: string): Promise<string | null> {
  return AsyncStorage.getItem(key).catch(() => null);
}

export async function deleteDraft(ownerId: string, draftId: string): Promise<DeletedDraft> {
  const open = liveDraft(ownerId, draftId);
  const unsaved = open && !(await open.save()) ? open.draft : undefined;
  const key = draftKey(ownerId, draftId);
  const deleted: DeletedDraft = {
    ...deletedDraftLabelOf(deletedDraftKey(ownerId, draftId, Date.now())),
    record: null,
    unsaved,
  };

  async function moveAside(): Promise<void> {
    deleted.record = await readRecord(key);
    if (deleted.record === null) return AsyncStorage.removeItem(key);
    await moveValue(key, deleted.key, deleted.record).catch((error: unknown) => {
      // Deleting is the way to make room, so it has to work without any. Undo still has the record.
      if (saveProblemOf(error) === "unavailable") throw error;
      return AsyncStorage.removeItem(key);
    });
  }

  await (open ? open.end(moveAside) : moveAside());
  return deleted;
}

export async function restoreDraft({ key, ownerId, draftId, record, unsaved }: DeletedDraft): Promise<void> {
  // Restored already, and perhaps written in since.
  if ((await readRecord(draftKey(ownerId, draftId))) !== null) return AsyncStorage.removeItem(key);
  if (record !== null) await moveValue(key, draftKey(ownerId, draftId), record);
  if (!unsaved) return;
  const restored = (await reopenDraft(ownerId, draftId)) ?? new OpenDraft(ownerId);
  restored.update({ ...unsaved, id: restored.draft.id });
}

export async function eraseDeletedDraft({ key, ownerId, draftId }: DeletedDraftLabel): Promise<void> {
  await removeKeys([key, ...(await keysStartingWith(versionKeysOf(ownerId, draftId)))]);
}

/** The last deleted first. Erases those whose time is up. */
export async function readDeletedDrafts(ownerId: string): Promise<DeletedDraft[]> {
  const keys = await keysStartingWith(deletedDraftKeysOf(ownerId), draftKey(ownerId));
  const deleted: DeletedDraft[] = [];
  for (const label of keys.filter((key) => key.startsWith(deletedDraftKeysOf(ownerId))).map(deletedDraftLabelOf)) {
    // A move that was cut short leaves both keys, and then the draft stands.
    if (keys.includes(draftKey(ownerId, label.draftId))) continue;
    if (Date.now() - label.deletedAt > RESTORABLE_MS) await eraseDeletedDraft(label).catch(() => undefined);
    else deleted.push({ ...label, record: await readRecord(label.key) });
  }
  return deleted.sort((one, other) => other.deletedAt - one.deletedAt);
}
