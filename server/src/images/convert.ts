import { LARGE_PICTURE } from "@tenvotes/contract";
import pLimit from "p-limit";
import type { Sharp } from "sharp";

import type { ImageRow } from "../db/tables";
import { RequestError } from "../request-error";
import { stripMetadata, trimForDecoding } from "./chunks";
import { CONVERSION_MEMORY, memoryFor, type Encoding } from "./encodings";
import { openPicture } from "./header";
import type { Upload } from "./inspect";

export interface ConvertedPicture {
  format: ImageRow["format"];
  original: Buffer;
  display: Buffer;
}

/** Both copies together, with room for the disk's own rounding. */
export const MOST_STORED_BYTES = 19_900_000;

// Each lane converts one picture at a time on one thread, since readers need the other cores.
const [smallLane, largeLane] = [pLimit(1), pLimit(1)];
const SMALL = { memory: 100_000_000, pixels: 25_000_000 };

function encode(picture: Sharp, format: Encoding["format"], quality: number): Promise<Buffer> {
  // Optimised coding holds a whole JPEG in memory. For PNG a quality would mean a palette, and lost colours.
  // WebP's usual effort takes 90 MB more for a photo, and half as long again, for a file of the same size.
  const options = {
    jpeg: { quality, optimiseCoding: false },
    png: { adaptiveFiltering: true },
    webp: { quality, effort: 2 },
  };
  return picture
    .toFormat(format, options[format])
    .toBuffer()
    .catch(() => {
      throw new RequestError("unsupported_image");
    });
}

function greyCopyOf(picture: Sharp): Sharp {
  return picture.resize({ width: LARGE_PICTURE.width, withoutEnlargement: true }).greyscale().toColourspace("b-w");
}

/** Gives nothing if the copies would take too much of the disk. */
async function makeCopies(
  file: Buffer,
  isLarge: boolean,
  { format, quality }: Encoding,
): Promise<ConvertedPicture | null> {
  const original =
    quality === undefined ? stripMetadata(file, format) : await encode(await openPicture(file), format, quality);
  if (original.length > MOST_STORED_BYTES) return null;
  // A new original is upright and not progressive, so it shrinks without being held in memory whole.
  const shown = isLarge ? greyCopyOf(await openPicture(original)) : await openPicture(file);
  // On white, so that dark lines on transparency show on a dark page.
  const display = await encode(shown.flatten({ background: "white" }), format, isLarge ? 80 : 88);
  return original.length + display.length > MOST_STORED_BYTES ? null : { format, original, display };
}

async function convert({ read, header, isLarge, encodings }: Upload): Promise<ConvertedPicture> {
  const file = await trimForDecoding(await read(), header.format);
  for (const encoding of encodings) {
    const picture = await makeCopies(file, isLarge, encoding);
    if (picture) return picture;
  }
  throw new RequestError("too_large");
}

/** Both copies come out upright and without metadata. A phone's photo passes a huge picture, if memory has room for both. */
export function convertPicture(upload: Upload): Promise<ConvertedPicture> {
  const { header, encodings } = upload;
  const memory = Math.max(...encodings.map((encoding) => memoryFor(header, encoding)));
  if (memory <= SMALL.memory && header.width * header.height <= SMALL.pixels) return smallLane(convert, upload);
  return largeLane(() => (memory + SMALL.memory <= CONVERSION_MEMORY ? convert(upload) : smallLane(convert, upload)));
}
