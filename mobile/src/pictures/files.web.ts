import type { ImagePickerAsset } from "expo-image-picker";

import type { MeasuredFile, Redrawing } from "./files";

export function fileAsPicked({ file }: ImagePickerAsset): MeasuredFile {
  return { file: file!, bytes: file!.size };
}

export async function redrawPicture(
  picked: ImagePickerAsset,
  { scale, type, quality }: Redrawing,
): Promise<MeasuredFile> {
  const bitmap = await createImageBitmap(picked.file!);
  const canvas = new OffscreenCanvas(Math.floor(bitmap.width * scale), Math.floor(bitmap.height * scale));
  canvas.getContext("2d")?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();
  const file = await canvas.convertToBlob({ type, quality });
  return { file, bytes: file.size };
}
