import { randomBytes } from "node:crypto";

import { MEDIA_PATH, type Picture } from "@tenvotes/contract";
import { picturePathsIn, type Block } from "@tenvotes/contract/markdown";

import type { ImageRow } from "../db/tables";

export type NamedImage = Pick<ImageRow, "id" | "format">;

const ID_LENGTH = 32;
const EXTENSIONS = { jpeg: "jpg", png: "png", webp: "webp" } as const;

/** Random, since only its address keeps a draft's picture private. */
export function newImageId(): string {
  return randomBytes(ID_LENGTH / 2).toString("hex");
}

export function fileNamesOf({ id, format }: NamedImage): [original: string, display: string] {
  return [`${id}-original.${EXTENSIONS[format]}`, `${id}.${EXTENSIONS[format]}`];
}

export function imageIdIn(fileName: string): string {
  return fileName.slice(0, ID_LENGTH);
}

/** The files that a body shows. */
export function pictureNamesIn(blocks: readonly Block[]): string[] {
  return picturePathsIn(blocks).map((path) => path.slice(MEDIA_PATH.length));
}

export function pictureOf(image: ImageRow): Picture {
  const [original, display] = fileNamesOf(image);
  return {
    id: image.id,
    width: image.width,
    height: image.height,
    bytes: image.bytes,
    originalUrl: MEDIA_PATH + original,
    displayUrl: MEDIA_PATH + display,
    isLarge: Boolean(image.is_large),
  };
}
