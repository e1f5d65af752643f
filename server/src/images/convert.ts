import { LARGE_PICTURE, LIMITS } from "@tenvotes/contract";
import pLimit from "p-limit";
import sharp, { type Sharp } from "sharp";

import type { ImageRow } from "../db/tables";
import { Refusal } from "../http/refusal";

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
sharp.concurrency(1);
sharp.cache(false);

/** Judged here because sharp would also open SVG, GIF and TIFF. */
function formatOf(upload: Buffer): Format {
  const head = upload.toString("latin1", 0, 12);
  if (head.startsWith("\xFF\xD8\xFF")) return "jpeg";
  if (head.startsWith("\x89PNG\r\n\x1A\n")) return "png";
  if (head.startsWith("RIFF") && head.endsWith("WEBP")) return "webp";
  throw new Refusal("unsupported_image");
}

function encode(picture: Sharp, format: Format, quality: number): Promise<Buffer> {
  // For PNG a quality would mean a palette, and lost colours.
  return picture.toFormat(format, format === "png" ? { adaptiveFiltering: true } : { quality }).toBuffer();
}

async function convert(upload: Buffer, format: Format): Promise<ConvertedPicture> {
  const picture = sharp(upload, { autoOrient: true, limitInputPixels: false }).timeout({ seconds: 60 });
  const { width, height } = (await picture.metadata()).autoOrient;
  if (width * height > LIMITS.picturePixels) throw new Refusal("too_large");
  const isLarge = width > LARGE_PICTURE.width || upload.length > LARGE_PICTURE.bytes;

  // On white, so that dark lines on transparency show on a dark page.
  const display = picture.clone().flatten({ background: "white" });
  if (isLarge)
    display.resize({ width: LARGE_PICTURE.width, withoutEnlargement: true }).greyscale().toColourspace("b-w");
  return {
    format,
    width,
    height,
    isLarge,
    original: await encode(picture, format, 92),
    display: await encode(display, format, isLarge ? 80 : 88),
  };
}

/** Both copies are encoded anew, which turns them upright and leaves all metadata behind. */
export async function convertPicture(upload: Buffer): Promise<ConvertedPicture> {
  const format = formatOf(upload);
  try {
    return await converting(convert, upload, format);
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal("unsupported_image");
  }
}
