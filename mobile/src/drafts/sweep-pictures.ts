import { uploadIdsIn } from "@/editing/picture-marks";
import { dropWaitingPictures, listWaitingPictures } from "@/pictures/waiting";

import { readDeletedDrafts } from "./deleted-drafts";
import { readSavedDrafts } from "./saved-drafts";

/** Drops the kept pictures that no draft, deleted ones included, waits for any more. */
export async function sweepWaitingPictures(ownerId: string): Promise<void> {
  // Listed first: a picture is kept only after its draft has been given its mark.
  const waiting = await listWaitingPictures(ownerId);
  if (waiting.length === 0) return;
  const { drafts, unreadable } = await readSavedDrafts(ownerId);
  const texts = [
    ...drafts.map(({ body }) => body),
    ...unreadable.map(({ rawText }) => rawText),
    ...(await readDeletedDrafts(ownerId)).map(({ record }) => record ?? ""),
  ];
  const needed = new Set(texts.flatMap(uploadIdsIn));
  await dropWaitingPictures(
    ownerId,
    waiting.filter((uploadId) => !needed.has(uploadId)),
  );
}
