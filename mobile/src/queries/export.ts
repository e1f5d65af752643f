import { exportFileName } from "@tenvotes/contract";
import { useEffect, useRef, useState } from "react";

import { exportCalls } from "@/services/export";
import { createZipFile } from "@/utils/zip-file";

import { useWrite } from "./actions";

export interface Export {
  start(): void;
  cancel(): void;
  /** Received so far, in steps of a tenth. Null unless an export is running. */
  megabytes: number | null;
  isDone: boolean;
  error: Error | null;
}

const MEGABYTE = 1024 * 1024;

async function saveExport(
  username: string,
  signal: AbortSignal,
  onProgress: (megabytes: number) => void,
): Promise<void> {
  const file = createZipFile(exportFileName(username, Date.now()));
  let bytes = 0;
  try {
    await exportCalls.download(signal, (chunk) => {
      file.write(chunk);
      bytes += chunk.length;
      onProgress(Math.floor((10 * bytes) / MEGABYTE) / 10);
    });
  } catch (error) {
    file.discard();
    throw error;
  }
  await file.handOver();
}

/** Leaving the screen, or the account, cancels it. */
export function useExport(username: string): Export {
  const running = useRef<AbortController>(null);
  const [megabytes, setMegabytes] = useState(0);
  const write = useWrite((_client, signal: AbortSignal) => saveExport(username, signal, setMegabytes));
  useEffect(() => () => running.current?.abort(), []);

  return {
    start() {
      if (running.current) return;
      const controller = (running.current = new AbortController());
      setMegabytes(0);
      write.mutate(controller.signal, { onSettled: () => void (running.current = null) });
    },
    cancel: () => running.current?.abort(),
    megabytes: write.isPending ? megabytes : null,
    isDone: write.isSuccess,
    error: write.variables?.aborted ? null : write.error,
  };
}
