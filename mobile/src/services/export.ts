import { download } from "@/api/download";

export const exportCalls = {
  download(signal: AbortSignal, onChunk: (chunk: Uint8Array) => void): Promise<void> {
    return download("/me/export", signal, onChunk);
  },
};
