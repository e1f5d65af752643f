import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/** A zip that is written as it arrives, and then given to the user. */
export interface ZipFile {
  write(chunk: Uint8Array): void;
  handOver(): Promise<void>;
  discard(): void;
}

export function createZipFile(name: string): ZipFile {
  // The app that it is shared with may read it later, so a file stays in the cache until the next one is made.
  const folder = new Directory(Paths.cache, "exports");
  if (folder.exists) folder.delete();
  const file = new File(folder, name);
  file.create({ intermediates: true });
  const handle = file.open();
  return {
    write: (chunk) => handle.writeBytes(chunk),
    handOver() {
      handle.close();
      return shareAsync(file.uri, { mimeType: "application/zip", UTI: "public.zip-archive" });
    },
    discard() {
      handle.close();
      file.delete();
    },
  };
}
