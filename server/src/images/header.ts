import { LIMITS } from "@tenvotes/contract";
import type { Metadata, Sharp } from "sharp";

import type { ImageRow } from "../db/tables";
import { RequestError } from "../request-error";
import { trimForDecoding } from "./chunks";
import { hasTooManyScans, progressiveSamplesPerPixel } from "./jpeg";

type Format = ImageRow["format"];

/** What is known of a picture before any pixel is decoded. Its sides are those of the upright picture. */
export interface Header extends Pick<Metadata, "width" | "height" | "hasAlpha" | "hasProfile" | "isProgressive"> {
  format: Format;
  metadataBytes: number;
  isUpright: boolean;
  isAnimated: boolean;
  channels: number;
  samplesPerPixel: number;
  bytesPerSample: number;
}

/** sharp is loaded by the first upload, which spares every start its time and memory. */
export async function openPicture(file: Buffer): Promise<Sharp> {
  const { default: sharp } = await import("sharp");
  sharp.concurrency(1);
  sharp.cache(false);
  return sharp(file, { autoOrient: true, limitInputPixels: false }).timeout({ seconds: 60 });
}

/** Judged here because sharp would also open SVG, GIF and TIFF. */
function formatOf(file: Buffer): Format {
  const head = file.toString("latin1", 0, 12);
  if (head.startsWith("\xFF\xD8\xFF")) return "jpeg";
  if (head.startsWith("\x89PNG\r\n\x1A\n")) return "png";
  if (/^RIFF.{4}WEBP$/s.test(head)) return "webp";
  throw new RequestError("unsupported_image");
}

function refuseIfPastLimits(width: number, height: number): void {
  if (Math.max(width, height) > LIMITS.pictureSide || width * height > LIMITS.picturePixels) {
    throw new RequestError("too_large");
  }
}

/** The decoders have limits of their own, past which they give an error in place of the size. */
async function readMetadata(file: Buffer, format: Format): Promise<Metadata> {
  if (format === "png" && file.length >= 24 && file.toString("latin1", 12, 16) === "IHDR") {
    refuseIfPastLimits(file.readUInt32BE(16), file.readUInt32BE(20));
  }
  const picture = await openPicture(await trimForDecoding(file, format));
  return picture.metadata().catch((error: Error) => {
    throw new RequestError(
      error.message.includes("Maximum supported image dimension") ? "too_large" : "unsupported_image",
    );
  });
}

export async function readHeader(file: Buffer): Promise<Header> {
  const format = formatOf(file);
  const metadata = await readMetadata(file, format);
  const { autoOrient, hasAlpha, hasProfile, isProgressive, channels, orientation = 1 } = metadata;
  const { width, height } = autoOrient;
  refuseIfPastLimits(width, height);
  if (format === "jpeg" && isProgressive && hasTooManyScans(file)) throw new RequestError("unsupported_image");
  return {
    format,
    width,
    height,
    hasAlpha,
    hasProfile,
    isProgressive,
    channels,
    metadataBytes: [metadata.exif, metadata.xmp, metadata.iptc, metadata.icc].reduce(
      (sum, part) => sum + (part?.length ?? 0),
      0,
    ),
    isUpright: orientation === 1,
    isAnimated: metadata.delay !== undefined,
    samplesPerPixel: format === "jpeg" ? progressiveSamplesPerPixel(file, channels) : channels,
    bytesPerSample: metadata.depth === "ushort" ? 2 : 1,
  };
}
