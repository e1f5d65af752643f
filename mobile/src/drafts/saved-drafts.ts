import AsyncStorage from "@react-native-async-storage/async-storage";

import { uploadIdsIn } from "@/editing/picture-marks";
import { dropWaitingPictures, listWaitingPictures } from "@/pictures/waiting";
import { keysStartingWith, removeKeys, writeMakingRoom } from "@/storage/device-store";
import { draftKey } from "@/storage/device-store-keys";

import { hasText, type Draft } from "./draft";
import { decodeDraft } from "./draft-format";
import { keysOfDraft } from "./draft-record";
import { liveDraftsOf, OpenDraft } from "./open-draft";

export interface UnreadableDraft {
  id: string;
  /** Whatever the record holds, which may still have the writer's words in it. */
  rawText: string;
}

export interface SavedDrafts {
  /** Newest first. */
  drafts: Draft[];
  unreadable: UnreadableDraft[];
}

function liveDraft(ownerId: string, draftId: string): OpenDraft | undefined {
  return liveDraftsOf(ownerId).find((open) => open.draft.id === draftId);
}

/** An account's drafts. Text that is open and not yet stored counts too. */
export async function readSavedDrafts(ownerId: string): Promise<SavedDrafts> {
  const prefix = draftKey(ownerId);
  const keys = await keysStartingWith(prefix);
  // One at a time, because on Android a single bad row fails a whole `multiGet`.
  const records = await Promise.all(keys.map((key) => AsyncStorage.getItem(key).catch(() => "")));
  const drafts = new Map<string, Draft>();
  const unreadable: UnreadableDraft[] = [];
  records.forEach((record, index) => {
    if (record === null) return;
    const id = keys[index]!.slice(prefix.length);
    const draft = decodeDraft(record)?.draft;
    if (draft?.id === id) drafts.set(id, draft);
    else unreadable.push({ id, rawText: record });
  });
  for (const open of liveDraftsOf(ownerId)) {
    if (open.finished) drafts.delete(open.draft.id);
    else if (open.unsaved && hasText(open.draft)) drafts.set(open.draft.id, open.draft);
  }
  return { drafts: [...drafts.values()].sort((one, other) => other.updatedAt - one.updatedAt), unreadable };
}

/** Undefined when there is no such draft, or it cannot be read. Two screens on one draft share it. */
export async function reopenDraft(ownerId: string, draftId: string): Promise<OpenDraft | undefined> {
  const stored = decodeDraft(await AsyncStorage.getItem(draftKey(ownerId, draftId)));
  const open = liveDraft(ownerId, draftId) ?? (stored && new OpenDraft(ownerId, stored));
  return open?.finished ? undefined : open;
}

export async function reopenEditOf(ownerId: string, articleId: string): Promise<OpenDraft | undefined> {
  const edit = (await readSavedDrafts(ownerId)).drafts.find((draft) => draft.articleId === articleId);
  return edit && reopenDraft(ownerId, edit.id);
}

/** Deletes a draft with its versions at once, and returns the function that puts them back. */
export async function deleteDraft(ownerId: string, draftId: string): Promise<() => Promise<void>> {
  const open = liveDraft(ownerId, draftId);
  const unsaved = open && !(await open.save()) ? open.draft : undefined;
  let removed: [string, string | null][] = [];
  async function remove(): Promise<void> {
    const keys = await keysOfDraft(ownerId, draftId);
    removed = await Promise.all(keys.map(async (key) => [key, await AsyncStorage.getItem(key).catch(() => null)]));
    await removeKeys(keys);
  }
  await (open ? open.end(remove) : remove());
  return async () => {
    for (const [key, value] of removed) if (value !== null) await writeMakingRoom(key, value);
    if (!unsaved) return;
    const restored = (await reopenDraft(ownerId, draftId)) ?? new OpenDraft(ownerId);
    restored.update({ ...unsaved, id: restored.draft.id });
  };
}

/** Drops the kept pictures that no draft waits for any more. */
export async function sweepWaitingPictures(ownerId: string): Promise<void> {
  // Listed first: a picture is kept only after its draft has been given its mark.
  const waiting = await listWaitingPictures(ownerId);
  if (waiting.length === 0) return;
  const { drafts, unreadable } = await readSavedDrafts(ownerId);
  const texts = [...drafts.map(({ body }) => body), ...unreadable.map(({ rawText }) => rawText)];
  const needed = new Set(texts.flatMap(uploadIdsIn));
  await dropWaitingPictures(
    ownerId,
    waiting.filter((uploadId) => !needed.has(uploadId)),
  );
}
