import { LIMITS } from "@tenvotes/contract";
import type { Metadata, Sharp } from "sharp";

import type { ImageRow } from "../db/tables";
import { RequestError } from "../request-error";
import { trimForDecoding } from "./chunks";

type Format = ImageRow["format"];

/** What is known of a picture before any pixel is decoded. Its sides are those of the upright picture. */
export interface Header extends Pick<Metadata, "width" | "height" | "hasAlpha" | "hasProfile" | "isProgressive"> {
  format: Format;
  hasMetadata: boolean;
  isUpright: boolean;
  isAnimated: boolean;
  isSubsampled: boolean;
  channels: number;
  bytesPerSample: number;
}

/** Each scan of a progressive JPEG is a pass over the whole picture. Encoders write about ten. */
const MOST_SCANS = 300;
const SCAN_MARKER = Buffer.from([0xff, 0xda]);

/** sharp is loaded by the first upload, which spares every start its time and memory. */
export async function openPicture(file: Buffer): Promise<Sharp> {
  const { default: sharp } = await import("sharp");
  sharp.concurrency(1);
  sharp.cache(false);
  return sharp(file, { autoOrient: true, limitInputPixels: false }).timeout({ seconds: 60 });
}

export function refuseAsDamaged(): never {
  throw new RequestError("unsupported_image");
}

/** Judged here because sharp would also open SVG, GIF and TIFF. */
export function formatOf(file: Buffer): Format {
  const head = file.toString("latin1", 0, 12);
  if (head.startsWith("\xFF\xD8\xFF")) return "jpeg";
  if (head.startsWith("\x89PNG\r\n\x1A\n")) return "png";
  if (/^RIFF.{4}WEBP$/s.test(head)) return "webp";
  throw new RequestError("unsupported_image");
}

function hasTooManyScans(jpeg: Buffer): boolean {
  let at = 0;
  for (let scans = 0; scans <= MOST_SCANS && at >= 0; scans++) at = jpeg.indexOf(SCAN_MARKER, at + 1);
  return at >= 0;
}

export async function readHeader(file: Buffer): Promise<Header> {
  const format = formatOf(file);
  const picture = await openPicture(await trimForDecoding(file, format));
  const metadata = await picture.metadata().catch(refuseAsDamaged);
  const { autoOrient, hasAlpha, hasProfile, isProgressive, channels, orientation = 1 } = metadata;
  const { width, height } = autoOrient;
  if (Math.max(width, height) > LIMITS.pictureSide || width * height > LIMITS.picturePixels) {
    throw new RequestError("too_large");
  }
  if (format === "jpeg" && isProgressive && hasTooManyScans(file)) refuseAsDamaged();
  return {
    format,
    width,
    height,
    hasAlpha,
    hasProfile,
    isProgressive,
    channels,
    hasMetadata: Boolean(metadata.exif ?? metadata.xmp ?? metadata.iptc),
    isUpright: orientation === 1,
    isAnimated: metadata.delay !== undefined,
    isSubsampled: metadata.chromaSubsampling === "4:2:0",
    bytesPerSample: metadata.depth === "ushort" ? 2 : 1,
  };
}
