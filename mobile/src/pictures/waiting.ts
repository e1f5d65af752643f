import { Directory, File, Paths } from "expo-file-system";

/** What a multipart form takes as a file: an address on a phone, and the bytes on the web. */
export type PictureFile = Blob | { uri: string; name: string; type: string };

// The picker's own copy is in the cache folder, which the system may empty between two starts.
function folderOf(ownerId: string): Directory {
  return new Directory(Paths.document, "waiting-pictures", ownerId);
}

/** Keeps a picture on the device until it is uploaded, so that Retry works after a restart. */
export async function keepWaitingPicture(ownerId: string, uploadId: string, picture: PictureFile): Promise<void> {
  if (!("uri" in picture)) return;
  const folder = folderOf(ownerId);
  folder.create({ intermediates: true, idempotent: true });
  await new File(picture.uri).copy(new File(folder, uploadId), { overwrite: true });
}

export async function readWaitingPicture(ownerId: string, uploadId: string): Promise<PictureFile | undefined> {
  const file = new File(folderOf(ownerId), uploadId);
  // The server judges a picture by its content.
  return file.exists ? { uri: file.uri, name: uploadId, type: "application/octet-stream" } : undefined;
}

export async function listWaitingPictures(ownerId: string): Promise<string[]> {
  const folder = folderOf(ownerId);
  return folder.exists ? folder.list().map((file) => file.name) : [];
}

/** Without ids, drops all of the account's. */
export async function dropWaitingPictures(ownerId: string, uploadIds?: string[]): Promise<void> {
  for (const uploadId of uploadIds ?? (await listWaitingPictures(ownerId))) {
    const file = new File(folderOf(ownerId), uploadId);
    if (file.exists) file.delete();
  }
}
