import { readFile, rm, statfs, writeFile } from "node:fs/promises";
import { join } from "node:path";

import { mediaDir, syncFolder } from "../data-dir";
import type { Settings } from "../settings";
import type { ConvertedPicture } from "./convert";
import { fileNamesOf, type NamedImage } from "./names";

/** Pictures never take the last of the disk, which the database needs more. */
const RESERVED_BYTES = 200 * 1024 * 1024;

export async function checkRoom(folder: string, bytes: number): Promise<void> {
  const { bavail, bsize } = await statfs(folder);
  if (bavail * bsize - bytes < RESERVED_BYTES) {
    throw Object.assign(new Error("DATA_DIR has too little free space for more pictures"), { code: "ENOSPC" });
  }
}

/** Resolves once both files would outlive a power cut. */
export async function savePictureFiles(
  settings: Settings,
  image: NamedImage,
  picture: ConvertedPicture,
): Promise<void> {
  const folder = mediaDir(settings);
  const [original, display] = fileNamesOf(image);
  await checkRoom(folder, picture.original.length + picture.display.length);
  try {
    await writeFile(join(folder, original), picture.original, { flush: true });
    await writeFile(join(folder, display), picture.display, { flush: true });
    await syncFolder(folder);
  } catch (error) {
    await deletePictureFiles(settings, image);
    throw error;
  }
}

export async function copyPictureFiles(from: Settings, to: Settings, image: NamedImage): Promise<void> {
  for (const name of fileNamesOf(image)) {
    await writeFile(join(mediaDir(to), name), await readFile(join(mediaDir(from), name)), { flush: true });
  }
}

export async function deletePictureFiles(settings: Settings, image: NamedImage): Promise<void> {
  for (const name of fileNamesOf(image)) await rm(join(mediaDir(settings), name), { force: true });
}
