import { promisify } from "node:util";
import { inflate } from "node:zlib";

import type { ImageRow } from "../db/tables";
import { RequestError } from "../request-error";

type Format = ImageRow["format"];
type Chunk = [name: string, bytes: Buffer];

/** More than a chunk for each row of the tallest picture, and few enough to walk at once. */
const MOST_CHUNKS = 25_000;
const MOST_PROFILE_BYTES = 4 * 1024 * 1024;

const STILL_PICTURE = ["IHDR", "PLTE", "tRNS", "pHYs", "IDAT", "IEND", "VP8X", "ALPH", "VP8 ", "VP8L"];
const ALSO_DECODED = ["iCCP", "eXIf", "ICCP", "EXIF", "ANIM", "ANMF"];
const WEBP_ALPHA_FLAG = 0x10;

const LAYOUTS = {
  png: { start: 8, nameAt: 4, sizeOf: (chunk: Buffer) => 12 + chunk.readUInt32BE(0) },
  webp: { start: 12, nameAt: 0, sizeOf: (chunk: Buffer) => 8 + 2 * Math.ceil(chunk.readUInt32LE(4) / 2) },
};

/** The first chunk of each of these names, and all the pixel data. */
function chunksNamed(file: Buffer, format: "png" | "webp", names: string[]): Chunk[] {
  const { start, nameAt, sizeOf } = LAYOUTS[format];
  const wanted = new Set(names);
  const chunks: Chunk[] = [];
  let rest = file.subarray(start, format === "webp" ? 8 + file.readUInt32LE(4) : undefined);
  for (let count = 0; rest.length >= 8 && wanted.has("IEND"); count++) {
    if (count === MOST_CHUNKS) throw new RequestError("unsupported_image");
    const name = rest.toString("latin1", nameAt, nameAt + 4);
    if (name === "IDAT" || wanted.delete(name)) chunks.push([name, rest.subarray(0, sizeOf(rest))]);
    rest = rest.subarray(sizeOf(rest));
  }
  return chunks;
}

function rebuild(file: Buffer, format: "png" | "webp", chunks: Chunk[]): Buffer {
  const rebuilt = Buffer.concat([file.subarray(0, LAYOUTS[format].start), ...chunks.map(([, bytes]) => bytes)]);
  if (format === "webp") rebuilt.writeUInt32LE(rebuilt.length - 8, 4);
  return rebuilt;
}

function isSoundProfile([, bytes]: Chunk): Promise<boolean> {
  const packed = bytes.subarray(bytes.indexOf(0, 8) + 2, -4);
  return promisify(inflate)(packed, { maxOutputLength: MOST_PROFILE_BYTES }).then(Boolean, () => false);
}

/**
 * The file without what a decoder would pay for and then drop. Merely to read the header, it unpacks all of a PNG's
 * text, which can be gigabytes, and walks a WebP's list of frames once for each frame.
 */
export async function trimForDecoding(file: Buffer, format: Format): Promise<Buffer> {
  if (format === "jpeg") return file;
  const chunks = chunksNamed(file, format, [...STILL_PICTURE, ...ALSO_DECODED]);
  const profile = chunks.find(([name]) => name === "iCCP");
  if (profile && !(await isSoundProfile(profile))) chunks.splice(chunks.indexOf(profile), 1);
  return rebuild(file, format, chunks);
}

/** The very pixel data of a still picture, with no metadata. A JPEG must have come without any. */
export function stripMetadata(file: Buffer, format: Format): Buffer {
  if (format === "jpeg") return file;
  const stripped = rebuild(file, format, chunksNamed(file, format, STILL_PICTURE));
  if (stripped.toString("latin1", 12, 16) === "VP8X") stripped.writeUInt8(stripped.readUInt8(20) & WEBP_ALPHA_FLAG, 20);
  return stripped;
}
