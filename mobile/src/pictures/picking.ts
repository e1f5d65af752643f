import { LIMITS } from "@tenvotes/contract";
import { launchImageLibraryAsync, type ImagePickerAsset } from "expo-image-picker";

import { fileAsPicked, redrawPicture } from "./files";
import type { PictureFile } from "./waiting";

const SHRINK_STEP = 0.75;

export type PickedPicture = ImagePickerAsset;

/** The system's picker runs outside the app, so it needs no permission. */
export async function pickPicture(): Promise<PickedPicture | undefined> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: ["images"], quality: 1 });
  return assets?.[0];
}

/** HEIC becomes JPEG, and a photo past the limits shrinks until it fits. Anything else goes as it is. */
export async function fitPicture(picked: PickedPicture): Promise<PictureFile> {
  const pixels = picked.width * picked.height;
  const isHeic = /^image\/hei[cf]/.test(picked.mimeType ?? "");
  let fitted = fileAsPicked(picked);
  // No pixels means that the device cannot decode the file. The server then says what is wrong with it.
  if (pixels === 0) return fitted.file;
  const longestSide = Math.max(picked.width, picked.height);
  let scale = Math.min(1, Math.sqrt(LIMITS.picturePixels / pixels), LIMITS.pictureSide / longestSide);
  if (!isHeic && scale === 1 && fitted.bytes <= LIMITS.pictureBytes) return fitted.file;
  const type = picked.mimeType === "image/png" ? "image/png" : "image/jpeg";
  do {
    fitted = await redrawPicture(picked, { scale, type, quality: 0.9 });
    scale *= SHRINK_STEP;
  } while (fitted.bytes > LIMITS.pictureBytes);
  return fitted.file;
}
