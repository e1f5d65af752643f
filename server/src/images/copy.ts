import type { Context } from "../context";
import { mediaDir, syncFolder } from "../data-dir";
import { codeOf } from "../operator-error";
import { copyPictureFiles, deletePictureFiles } from "./files";

type Storage = Pick<Context, "db" | "settings">;

export interface PictureCopy {
  copied: number;
  /** Pictures that have a row but no files, which only damage from outside can cause. */
  lost: number;
}

/** Gives a snapshot of the database the files of its pictures, while the live storage goes on changing. */
export async function copyPictures(live: Storage, snapshot: Storage): Promise<PictureCopy> {
  const result = { copied: 0, lost: 0 };
  for (const image of await snapshot.db.selectFrom("images").select(["id", "format"]).execute()) {
    try {
      await copyPictureFiles(live.settings, snapshot.settings, image);
      result.copied++;
    } catch (error) {
      if (codeOf(error) !== "ENOENT") throw error;
      if (await live.db.selectFrom("images").select("id").where("id", "=", image.id).executeTakeFirst()) {
        result.lost++;
        continue;
      }
      // Its owner deleted their account after the snapshot.
      await snapshot.db.deleteFrom("images").where("id", "=", image.id).execute();
      await deletePictureFiles(snapshot.settings, image);
    }
  }
  await syncFolder(mediaDir(snapshot.settings));
  return result;
}
