import type { ZipFile } from "./zip-file";

/** Safari reads the address some time after the click. */
const ADDRESS_LIFE_MS = 60_000;

export function createZipFile(name: string): ZipFile {
  // A browser may keep blobs on its disk, as it cannot arrays.
  const parts: Blob[] = [];
  return {
    write: (chunk) => parts.push(new Blob([chunk as BlobPart])),
    async handOver() {
      const href = URL.createObjectURL(new Blob(parts, { type: "application/zip" }));
      Object.assign(document.createElement("a"), { href, download: name }).click();
      setTimeout(() => URL.revokeObjectURL(href), ADDRESS_LIFE_MS);
    },
    discard() {},
  };
}
