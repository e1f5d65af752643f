import { fieldProblemText, LIMITS } from "@tenvotes/contract";
import { picturePathsIn } from "@tenvotes/contract/markdown";
import debounce from "lodash.debounce";
import { useEffect } from "react";

import { articleOf, withPictureAddresses, type DraftUpload } from "@/drafts/draft";
import { unfinishedUploads } from "@/drafts/draft-checks";
import type { OpenDraft } from "@/drafts/open-draft";
import { abandonUpload, retryUpload, startUpload } from "@/drafts/uploads";
import { insertPicture, removePicture, UPLOAD_ID_LENGTH, uploadIdsIn } from "@/editing/picture-marks";
import { currentLanguage, i18n } from "@/i18n";
import { pickPicture, type PickedPicture } from "@/pictures/picking";
import { randomId } from "@/utils/random-id";
import { showToast } from "@/utils/toasts";

import type { BodyHandle } from "./body-handle";

/** A phone drops a change of the text that crosses a key press, so an address waits for a pause. */
const TYPING_PAUSE_MS = 600;

export interface Pictures {
  add: () => void;
  retry: (upload: DraftUpload) => void;
  replace: (upload: DraftUpload) => void;
  remove: (upload: DraftUpload) => void;
}

async function pick(open: OpenDraft): Promise<PickedPicture | undefined> {
  // Android may end the app while the picker is in front. Not awaited: a browser opens a picker only within the press.
  void open.save();
  return pickPicture().catch(() => void showToast({ tone: "error", text: i18n.t("editor.pictureUnreadable") }));
}

function isFull({ draft }: OpenDraft): boolean {
  return picturePathsIn(articleOf(draft).body).length + unfinishedUploads(draft).length >= LIMITS.picturesPerArticle;
}

export function usePictures(open: OpenDraft, body: BodyHandle, paused: boolean): Pictures {
  useEffect(() => {
    if (paused) return;
    const fillInAddresses = debounce(() => {
      const { uploads, body: text } = open.draft;
      if (uploadIdsIn(text).length === unfinishedUploads(open.draft).length) return;
      body.editQuietly((selected) => withPictureAddresses(selected, uploads));
    }, TYPING_PAUSE_MS);
    let seen = open.draft;
    fillInAddresses();
    const unsubscribe = open.subscribe(() => {
      if (open.draft !== seen) fillInAddresses();
      seen = open.draft;
    });
    return () => {
      unsubscribe();
      fillInAddresses.cancel();
    };
  }, [open, body, paused]);

  async function add(): Promise<void> {
    if (isFull(open)) return showToast({ tone: "warning", text: fieldProblemText("pictures_many", currentLanguage()) });
    const picked = await pick(open);
    if (!picked) return;
    const uploadId = randomId(UPLOAD_ID_LENGTH);
    body.edit((selected) => insertPicture(selected, uploadId));
    await startUpload(open, uploadId, picked);
  }

  async function replace({ id }: DraftUpload): Promise<void> {
    const picked = await pick(open);
    if (picked) await startUpload(open, id, picked);
  }

  async function retry(upload: DraftUpload): Promise<void> {
    if (!(await retryUpload(open, upload))) await replace(upload);
  }

  function remove({ id }: DraftUpload): void {
    abandonUpload(open, id);
    body.editQuietly((selected) => removePicture(selected, id));
  }

  return { add, retry, replace, remove };
}
