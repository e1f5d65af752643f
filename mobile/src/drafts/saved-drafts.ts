import AsyncStorage from "@react-native-async-storage/async-storage";

import { keysStartingWith } from "@/storage/device-store";
import { draftKey } from "@/storage/device-store-keys";

import { hasText, type Draft } from "./draft";
import { decodeDraft } from "./draft-format";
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

export function liveDraft(ownerId: string, draftId: string): OpenDraft | undefined {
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
