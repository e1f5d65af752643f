import { isUtf8 } from "node:buffer";
import { posix } from "node:path";
import { crc32 } from "node:zlib";

import yauzl, { type Entry, type ZipFile } from "yauzl";

import { reasonOf } from "../../operator-error";

const UTF8_FLAG = 0x800;
const MOST_ENTRIES = 200_000;
/** Text packs to a quarter and pictures not at all, so a zip that unpacks to more than this holds no blog. */
const MOST_GROWTH = { times: 50, plusBytes: 64 * 1024 * 1024 };

function pathOf({ generalPurposeBitFlag, fileNameRaw, extraFields }: Entry): string {
  // macOS writes UTF-8 without saying so.
  const flags = generalPurposeBitFlag | (isUtf8(fileNameRaw) ? UTF8_FLAG : 0);
  const name = yauzl.getFileNameLowLevel(flags, fileNameRaw, extraFields, false);
  if (yauzl.validateFileName(name)) throw new Error(`the path ${JSON.stringify(name)} escapes from the zip`);
  return posix.normalize(name);
}

async function checkContent(zip: ZipFile, path: string, entry: Entry): Promise<void> {
  const name = JSON.stringify(path);
  if (entry.isEncrypted()) throw new Error(`${name} is encrypted`);
  let sum = 0;
  try {
    // yauzl stops at the first byte past the stated size.
    for await (const chunk of await zip.openReadStreamPromise(entry)) sum = crc32(chunk as Buffer, sum);
  } catch (error) {
    throw new Error(`${name} states a false size or is damaged (${reasonOf(error)})`);
  }
  if (sum !== entry.crc32) throw new Error(`${name} is damaged`);
}

/** The files of a zip by their paths, once every name, size and checksum has proved true. */
export async function checkedFiles(zip: ZipFile): Promise<Map<string, Entry>> {
  if (zip.entryCount > MOST_ENTRIES) throw new Error(`it has more than ${MOST_ENTRIES.toLocaleString("en")} entries`);
  const files = new Map<string, Entry>();
  let room = zip.fileSize * MOST_GROWTH.times + MOST_GROWTH.plusBytes;
  for await (const entry of zip.eachEntry()) {
    const path = pathOf(entry);
    room -= entry.uncompressedSize;
    if (room < 0) throw new Error(`it states a size of more than ${MOST_GROWTH.times} times its own when unpacked`);
    if (files.has(path)) throw new Error(`it has ${JSON.stringify(path)} twice`);
    if (!path.endsWith("/")) files.set(path, entry);
  }
  for (const [path, entry] of files) await checkContent(zip, path, entry);
  return files;
}
