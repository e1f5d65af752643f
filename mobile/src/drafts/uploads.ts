import { fitPicture, type PickedPicture } from "@/pictures/picking";
import { dropWaitingPictures, keepWaitingPicture, readWaitingPicture, type PictureFile } from "@/pictures/waiting";
import { pictureCalls } from "@/services/pictures";
import { observable } from "@/utils/observable";

import type { DraftUpload } from "./draft";
import type { OpenDraft } from "./open-draft";

export type Transfer =
  | { phase: "sending"; cancel: AbortController }
  /** Without a file, the picture could not be read on the device. */
  | { phase: "failed"; error: unknown; file?: PictureFile };

/** By upload id. An unfinished upload that is not here was interrupted by the app's end. */
export const transfers = observable<Record<string, Transfer | undefined>>({});

function setTransfer(uploadId: string, transfer: Transfer | undefined): void {
  transfers.set({ ...transfers.get(), [uploadId]: transfer });
}

function recordUpload(open: OpenDraft, upload: DraftUpload): void {
  open.update({ uploads: [...open.draft.uploads.filter(({ id }) => id !== upload.id), upload] });
}

/** The draft is held meanwhile, so that it gets the picture's address even after the editor has closed. */
async function transfer(open: OpenDraft, upload: DraftUpload, prepare: () => Promise<PictureFile>): Promise<void> {
  const release = open.hold();
  const cancel = new AbortController();
  let file: PictureFile | undefined;
  setTransfer(upload.id, { phase: "sending", cancel });
  try {
    file = await prepare();
    const picture = await pictureCalls.upload(file, cancel.signal);
    recordUpload(open, { ...upload, picture });
    setTransfer(upload.id, undefined);
  } catch (error) {
    setTransfer(upload.id, cancel.signal.aborted ? undefined : { phase: "failed", error, file });
  }
  const saved = await release();
  if (saved && !transfers.get()[upload.id]) await forgetFile(open, upload.id);
}

/** A file that stays behind is found by the next sweep. */
function forgetFile(open: OpenDraft, uploadId: string): Promise<void> {
  return dropWaitingPictures(open.ownerId, [uploadId]).catch(() => undefined);
}

export function startUpload(open: OpenDraft, uploadId: string, picked: PickedPicture): Promise<void> {
  const upload = { id: uploadId, name: picked.fileName ?? "", picture: null };
  recordUpload(open, upload);
  return transfer(open, upload, async () => {
    await open.save();
    const file = await fitPicture(picked);
    // Without a kept copy the upload still goes on; only a retry after a restart has to ask for the picture.
    await keepWaitingPicture(open.ownerId, uploadId, file).catch(() => undefined);
    return file;
  });
}

/** False when the device no longer has the picture. */
export async function retryUpload(open: OpenDraft, upload: DraftUpload): Promise<boolean> {
  const failed = transfers.get()[upload.id];
  if (failed?.phase === "sending") return true;
  const file = failed?.file ?? (await readWaitingPicture(open.ownerId, upload.id).catch(() => undefined));
  if (file) await transfer(open, upload, async () => file);
  return file !== undefined;
}

export function abandonUpload(open: OpenDraft, uploadId: string): void {
  const current = transfers.get()[uploadId];
  if (current?.phase === "sending") current.cancel.abort();
  setTransfer(uploadId, undefined);
  void forgetFile(open, uploadId);
}
