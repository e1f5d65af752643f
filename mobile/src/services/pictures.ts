import type { Picture } from "@tenvotes/contract";

import { call } from "@/api/http";
import type { PictureFile } from "@/pictures/waiting";

/** Enough for 10 MB at half a megabit. */
const UPLOAD_TIMEOUT_MS = 180_000;

export const pictureCalls = {
  upload(file: PictureFile, signal: AbortSignal): Promise<Picture> {
    const data = new FormData();
    // React Native's form takes a file's address where the web's takes its bytes.
    data.append("file", file as Blob);
    const headers = { "Content-Type": "multipart/form-data" };
    return call("POST", "/images", { data, headers, signal, timeout: UPLOAD_TIMEOUT_MS });
  },
};
