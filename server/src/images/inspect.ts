import { LARGE_PICTURE } from "@tenvotes/contract";
import pLimit from "p-limit";

import type { Db } from "../db/tables";
import { digest } from "../secrets";
import { refuseIfBarred } from "./barred";
import { encodingsFor, type Encoding } from "./encodings";
import { readHeader, type Header } from "./header";

/** Gives the uploaded bytes anew each time, so that they are not in memory while they wait for their turn. */
export type ReadUpload = () => Promise<Buffer>;

/** For the original of a picture that a community once stored: the file that was first uploaded. */
export interface FirstUpload {
  bytes: number;
  digest: string | null;
}

export interface Upload {
  read: ReadUpload;
  bytes: number;
  digest: string;
  isLarge: boolean;
  header: Header;
  encodings: Encoding[];
}

const inspecting = pLimit(1);

/** Makes every refusal that needs no pixel decoded, without waiting for any conversion. */
export function inspectUpload(db: Db, read: ReadUpload, first?: FirstUpload): Promise<Upload> {
  return inspecting(async () => {
    const file = await read();
    const fileDigest = digest(file);
    await refuseIfBarred(db, fileDigest);
    if (first?.digest) await refuseIfBarred(db, first.digest);
    const header = await readHeader(file);
    const bytes = first?.bytes ?? file.length;
    return {
      read,
      bytes,
      digest: first?.digest ?? fileDigest,
      isLarge: header.width > LARGE_PICTURE.width || bytes > LARGE_PICTURE.bytes,
      header,
      encodings: encodingsFor(header, first !== undefined),
    };
  });
}
