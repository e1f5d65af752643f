import type { PictureFile } from "./waiting";

// IndexedDB, because one photo is larger than all of localStorage.
const PICTURES = "waiting-pictures";

function answerOf<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

async function ask<Result>(question: (pictures: IDBObjectStore) => IDBRequest<Result>): Promise<Result> {
  const opening = indexedDB.open(PICTURES);
  opening.onupgradeneeded = () => opening.result.createObjectStore(PICTURES);
  const database = await answerOf(opening);
  const request = question(database.transaction(PICTURES, "readwrite").objectStore(PICTURES));
  // Closing waits for the transaction.
  database.close();
  return answerOf(request);
}

export async function keepWaitingPicture(ownerId: string, uploadId: string, picture: PictureFile): Promise<void> {
  await ask((pictures) => pictures.put(picture, [ownerId, uploadId]));
}

export function readWaitingPicture(ownerId: string, uploadId: string): Promise<PictureFile | undefined> {
  return ask((pictures) => pictures.get([ownerId, uploadId]));
}

export async function listWaitingPictures(ownerId: string): Promise<string[]> {
  const keys = (await ask((pictures) => pictures.getAllKeys())) as [string, string][];
  return keys.filter(([owner]) => owner === ownerId).map(([, uploadId]) => uploadId);
}

export async function dropWaitingPictures(ownerId: string, uploadIds?: string[]): Promise<void> {
  for (const uploadId of uploadIds ?? (await listWaitingPictures(ownerId))) {
    await ask((pictures) => pictures.delete([ownerId, uploadId]));
  }
}
