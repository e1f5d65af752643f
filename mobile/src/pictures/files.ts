import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import type { ImagePickerAsset } from "expo-image-picker";

import type { PictureFile } from "./waiting";

export interface MeasuredFile {
  file: PictureFile;
  bytes: number;
}

export interface Redrawing {
  scale: number;
  type: "image/jpeg" | "image/png";
  quality: number;
}

function measured(uri: string, type: string): MeasuredFile {
  return { file: { uri, name: "picture", type }, bytes: new File(uri).size };
}

export function fileAsPicked({ uri, mimeType }: ImagePickerAsset): MeasuredFile {
  return measured(uri, mimeType ?? "application/octet-stream");
}

export async function redrawPicture(
  picked: ImagePickerAsset,
  { scale, type, quality }: Redrawing,
): Promise<MeasuredFile> {
  const context = ImageManipulator.manipulate(picked.uri);
  if (scale < 1) context.resize({ width: Math.floor(picked.width * scale) });
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({
    format: type === "image/png" ? SaveFormat.PNG : SaveFormat.JPEG,
    compress: quality,
  });
  context.release();
  image.release();
  return measured(uri, type);
}
