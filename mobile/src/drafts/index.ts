import { dropWaitingPictures } from "@/pictures/waiting";
import { keysStartingWith, removeKeys } from "@/storage/device-store";
import { deletedDraftKeysOf, draftKey, unsentTextKey, versionKeysOf } from "@/storage/device-store-keys";

import { liveTexts } from "./autosaved";

/** Stores every open draft and unsent comment now. One that fails stays in memory and is tried again. */
export async function saveOpenDrafts(): Promise<void> {
  await Promise.all(liveTexts().map((text) => text.save()));
}

/** Removes an account's drafts, deleted ones too, their versions and waiting pictures, and its unsent comments. */
export async function eraseDraftsOf(userId: string): Promise<void> {
  const open = liveTexts().filter((text) => text.ownerId === userId);
  await Promise.all(open.map((text) => text.end()));
  await removeKeys(
    await keysStartingWith(draftKey(userId), deletedDraftKeysOf(userId), versionKeysOf(userId), unsentTextKey(userId)),
  );
  await dropWaitingPictures(userId);
}
