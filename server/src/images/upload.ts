import type { Picture } from "@tenvotes/contract";

import { findExistingUser } from "../accounts/users";
import type { Context } from "../context";
import { preparedInsert } from "../db/prepared";
import { flag, type ImageRow } from "../db/tables";
import { rateLimited, RequestError } from "../request-error";
import { DAY, startOfUtcDay } from "../time";
import type { Viewer } from "../viewer";
import { uploadBudget } from "../writes/daily-budgets";
import { queueForEachKey } from "../writes/queues";
import { refuseIfBanned, writeAs } from "../writes/write-as";
import { convertPicture, type ConvertedPicture } from "./convert";
import { deletePictureFiles, savePictureFiles } from "./files";
import { inspectUpload, type ReadUpload, type Upload } from "./inspect";
import { newImageId, pictureOf } from "./names";

export const insertImage = preparedInsert("images");

/** A person has one picture in line for conversion, so nobody waits for more than one of theirs. */
const inTurn = queueForEachKey(1);

export interface PreparedPicture {
  image: ImageRow;
  picture: ConvertedPicture;
}

/** Converts an upload and makes its row, storing neither. */
export async function preparePicture({ clock }: Context, ownerId: string, upload: Upload): Promise<PreparedPicture> {
  const picture = await convertPicture(upload);
  const image: ImageRow = {
    id: newImageId(),
    owner_id: ownerId,
    format: picture.format,
    width: upload.header.width,
    height: upload.header.height,
    bytes: upload.bytes,
    is_large: flag(upload.isLarge),
    digest: upload.digest,
    created_at: clock.now(),
  };
  return { image, picture };
}

/** Spares the conversion of a picture that the transaction would refuse. */
async function refuseUnlessAllowed({ db, clock }: Context, viewer: Viewer): Promise<void> {
  const user = await findExistingUser(db, viewer.id);
  if (!user) throw new RequestError("unauthenticated");
  const now = clock.now();
  refuseIfBanned(user, now);
  if (uploadBudget.left(user, now) <= 0) throw rateLimited(startOfUtcDay(now) + DAY, now);
}

export async function storePicture(context: Context, viewer: Viewer, read: ReadUpload): Promise<Picture> {
  const upload = await inspectUpload(context.db, read);
  return inTurn(viewer.id, async () => {
    await refuseUnlessAllowed(context, viewer);
    const { image, picture } = await preparePicture(context, viewer.id, upload);
    // Files first: a crash may leave a file with no row, but never a row with no file.
    await savePictureFiles(context.settings, image, picture);
    try {
      await writeAs(context, viewer, async (write) => {
        refuseIfBanned(write.user, write.now);
        await uploadBudget.spend(write);
        await insertImage.run(write.db, image);
      });
    } catch (error) {
      // After any other failure the row may have been committed.
      if (error instanceof RequestError) await deletePictureFiles(context.settings, image);
      throw error;
    }
    return pictureOf(image);
  });
}
