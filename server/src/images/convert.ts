import { LARGE_PICTURE, LIMITS } from "@tenvotes/contract";
import pLimit from "p-limit";
import type { Sharp } from "sharp";

import type { ImageRow } from "../db/tables";
import { RequestError } from "../request-error";

type Format = ImageRow["format"];

export interface ConvertedPicture {
  format: Format;
  width: number;
  height: number;
  isLarge: boolean;
  original: Buffer;
  display: Buffer;
}

// One picture at a time on one thread: a single photo can take 300 MB, and readers need the other cores.
const converting = pLimit(1);

/** Judged here because sharp would also open SVG, GIF and TIFF. */
function formatOf(upload: Buffer): Format {
  const head = upload.toString("latin1", 0, 12);
  if (head.startsWith("\xFF\xD8\xFF")) return "jpeg";
  if (head.startsWith("\x89PNG\r\n\x1A\n")) return "png";
  if (head.startsWith("RIFF") && head.endsWith("WEBP")) return "webp";
  throw new RequestError("unsupported_image");
}

function encode(picture: Sharp, format: Format, quality: number): Promise<Buffer> {
  // Optimised coding holds a whole JPEG in memory. For PNG a quality would mean a palette, and lost colours.
  // WebP's usual effort takes 90 MB more for a photo, and half as long again, for a file of the same size.
  const options = {
    jpeg: { quality, optimiseCoding: false },
    png: { adaptiveFiltering: true },
    webp: { quality, effort: 2 },
  };
  return picture.toFormat(format, options[format]).toBuffer();
}

type Open = (file: Buffer) => Sharp;

/** sharp is loaded by the first upload, which spares every start its time and memory. */
async function loadOpener(): Promise<Open> {
  const { default: sharp } = await import("sharp");
  sharp.concurrency(1);
  sharp.cache(false);
  return (file) => sharp(file, { autoOrient: true, limitInputPixels: false }).timeout({ seconds: 60 });
}

function greyCopyOf(picture: Sharp): Sharp {
  return picture.resize({ width: LARGE_PICTURE.width, withoutEnlargement: true }).greyscale().toColourspace("b-w");
}

async function convert(open: Open, upload: Buffer, format: Format): Promise<ConvertedPicture> {
  const { width, height } = (await open(upload).metadata()).autoOrient;
  if (width * height > LIMITS.picturePixels) throw new RequestError("too_large");
  const isLarge = width > LARGE_PICTURE.width || upload.length > LARGE_PICTURE.bytes;

  const original = await encode(open(upload), format, 92);
  // The new original is upright and not progressive, so it shrinks without being held in memory whole.
  const shown = isLarge ? greyCopyOf(open(original)) : open(upload);
  // On white, so that dark lines on transparency show on a dark page.
  const display = await encode(shown.flatten({ background: "white" }), format, isLarge ? 80 : 88);
  return { format, width, height, isLarge, original, display };
}

/** Both copies are encoded anew, which turns them upright and leaves all metadata behind. */
export async function convertPicture(upload: Buffer): Promise<ConvertedPicture> {
  const format = formatOf(upload);
  const open = await loadOpener();
  try {
    return await converting(convert, open, upload, format);
  } catch (error) {
    throw error instanceof RequestError ? error : new RequestError("unsupported_image");
  }
}
