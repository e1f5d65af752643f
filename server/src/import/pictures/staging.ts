import { readdir, rename, rm } from "node:fs/promises";
import { join } from "node:path";

import { makeFolder, mediaDir, syncFolder } from "../../data-dir";
import type { ConvertedPicture } from "../../images/convert";
import { savePictureFiles } from "../../images/files";
import { fileNamesOf, type NamedImage } from "../../images/names";
import { codeOf } from "../../operator-error";
import type { Settings } from "../../settings";

// Pictures wait in a folder of this process until their article is written, so a run that fails leaves none behind.
const PREFIX = ".import-";

function stagingOf(settings: Settings, pid = process.pid): Settings {
  return { ...settings, dataDir: join(mediaDir(settings), `${PREFIX}${pid}`) };
}

function isRunning(pid: number): boolean {
  try {
    return process.kill(pid, 0);
  } catch (error) {
    return codeOf(error) === "EPERM";
  }
}

export async function stagePicture(settings: Settings, image: NamedImage, picture: ConvertedPicture): Promise<void> {
  await makeFolder(mediaDir(stagingOf(settings)));
  await savePictureFiles(stagingOf(settings), image, picture);
}

export async function moveStaged(settings: Settings, images: NamedImage[]): Promise<void> {
  for (const name of images.flatMap(fileNamesOf)) {
    await rename(join(mediaDir(stagingOf(settings)), name), join(mediaDir(settings), name));
  }
  if (images.length > 0) await syncFolder(mediaDir(settings));
}

/** Removes what this process staged, and what killed ones did. */
export async function clearStaging(settings: Settings): Promise<void> {
  const folders = (await readdir(mediaDir(settings))).filter((name) => name.startsWith(PREFIX));
  for (const pid of folders.map((name) => Number(name.slice(PREFIX.length)))) {
    if (pid !== process.pid && isRunning(pid)) continue;
    await rm(stagingOf(settings, pid).dataDir, { recursive: true, force: true });
  }
}
