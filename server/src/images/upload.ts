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

const insertImage = preparedInsert("images");

export async function storePicture(context: Context, viewer: Viewer, upload: Buffer): Promise<Picture> {
  refuseIfBanned(viewer, context.clock.now());
  const uploadDigest = digest(upload);
  await refuseIfBarred(context.db, uploadDigest);
  const picture = await convertPicture(upload);
  const image: ImageRow = {
    id: newImageId(),
    owner_id: viewer.id,
    format: picture.format,
    width: picture.width,
    height: picture.height,
    bytes: upload.length,
    is_large: flag(picture.isLarge),
    digest: uploadDigest,
    created_at: context.clock.now(),
  };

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
}
