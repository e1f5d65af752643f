import type { Picture } from "@tenvotes/contract";

import type { Context } from "../context";
import { preparedInsert } from "../db/prepared";
import { flag, type ImageRow } from "../db/tables";
import { RequestError } from "../request-error";
import { digest } from "../secrets";
import type { Viewer } from "../viewer";
import { uploadBudget } from "../writes/daily-budgets";
import { refuseIfBanned, writeAs } from "../writes/write-as";
import { refuseIfBarred } from "./barred";
import { convertPicture } from "./convert";
import { deletePictureFiles, savePictureFiles } from "./files";
import { newImageId, pictureOf } from "./names";

export const insertImage = preparedInsert("images");

/**
 * Converts a picture and writes its files, then gives the row for the caller's transaction to insert.
 * So a crash may leave a file with no row, but never a row with no file.
 */
export async function savePicture(context: Context, ownerId: string, upload: Buffer): Promise<ImageRow> {
  const uploadDigest = digest(upload);
  await refuseIfBarred(context.db, uploadDigest);
  const picture = await convertPicture(upload);
  const image: ImageRow = {
    id: newImageId(),
    owner_id: ownerId,
    format: picture.format,
    width: picture.width,
    height: picture.height,
    bytes: upload.length,
    is_large: flag(picture.isLarge),
    digest: uploadDigest,
    created_at: context.clock.now(),
  };
  await savePictureFiles(context.settings, image, picture);
  return image;
}

export async function storePicture(context: Context, viewer: Viewer, upload: Buffer): Promise<Picture> {
  refuseIfBanned(viewer, context.clock.now());
  const image = await savePicture(context, viewer.id, upload);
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
}
