import { LARGE_PICTURE } from "@tenvotes/contract";

import type { ImageRow } from "../db/tables";
import { RequestError } from "../request-error";
import type { Header } from "./header";

/** A way to store an original. One with no quality keeps the uploaded pixel data. */
export interface Encoding {
  format: ImageRow["format"];
  quality?: number;
}

/** What all conversions together may take, so that the process stays under 700 MB. */
export const CONVERSION_MEMORY = 400_000_000;

const USUAL_QUALITY = 92;
const LOWER_QUALITIES = [80, 50, 20];
const LONGEST_WEBP_SIDE = 16_383;
/** A picture that streams still has this many of its rows in memory. */
const ROWS_IN_MEMORY = 700;
/** The decoder, libvips and sharp each copy it, whenever the file is opened. */
const COPIES_OF_METADATA = 10;

// The figures below are bytes for each pixel, as scripts/check-upload-memory.ts confirms them.

function decodedSize({ channels, bytesPerSample }: Header): number {
  return Math.max(3, channels) * bytesPerSample;
}

function decodingCost(header: Header): number {
  if (header.format === "webp") return header.isAnimated ? 12 : 8;
  if (!header.isProgressive) return 0;
  return header.format === "png" ? decodedSize(header) : 2 * header.samplesPerPixel;
}

/**
 * JPEG and PNG are written as a stream, but what comes out of a PNG can be as large as the pixels. WebP packs
 * transparency without loss, which is very costly when that is noise.
 */
function encodingCost({ hasAlpha, channels }: Header, format: Encoding["format"]): number {
  return { jpeg: 0.5, png: Math.max(3, channels), webp: hasAlpha ? 150 : 9 }[format];
}

/** The most memory that converting a picture in this way takes, in bytes. */
export function memoryFor(header: Header, { format, quality }: Encoding): number {
  const { width, height } = header;
  const pixels = width * height;
  const rows = ROWS_IN_MEMORY * (header.isUpright ? width : Math.max(width, height)) * decodedSize(header);
  const fixed = rows + COPIES_OF_METADATA * header.metadataBytes;
  if (quality) {
    const turningCost = header.isUpright ? 0 : decodedSize(header);
    return fixed + pixels * (decodingCost(header) + turningCost + encodingCost(header, format));
  }
  // Only the display copy is made, and a WebP shrinks while it is decoded.
  const displayPixels = pixels * Math.min(1, LARGE_PICTURE.width / width) ** 2;
  return fixed + (format === "webp" ? 5 * pixels + 17 * displayPixels : pixels * decodingCost(header) + displayPixels);
}

/** The ways to store a picture that fit in memory, from the best. Each keeps its colour, size and transparency. */
export function encodingsFor(header: Header, isStoredOriginal: boolean): Encoding[] {
  const { format, width, height, hasAlpha } = header;
  const encodings: Encoding[] = [{ format, quality: USUAL_QUALITY }];
  const canStay = header.isUpright && !header.hasProfile && !header.isAnimated;
  if (canStay && isStoredOriginal && header.metadataBytes === 0) encodings.unshift({ format });
  else if (canStay && format !== "jpeg") encodings.push({ format });
  const streamed = hasAlpha ? "png" : "jpeg";
  if (streamed !== format) encodings.push({ format: streamed, quality: USUAL_QUALITY });
  if (!hasAlpha || Math.max(width, height) <= LONGEST_WEBP_SIDE) {
    for (const quality of LOWER_QUALITIES) encodings.push({ format: hasAlpha ? "webp" : "jpeg", quality });
  }

  const fitting = encodings.filter((encoding) => memoryFor(header, encoding) <= CONVERSION_MEMORY);
  if (fitting.length === 0) throw new RequestError("too_large");
  return fitting;
}
