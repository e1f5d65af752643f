import { notificationCalls } from "@/services/notifications";

import type { NotificationSender } from "./notification-sender";

const FIRST_PAUSE_MS = 1000;
const LONGEST_PAUSE_MS = 30_000;

/** Doubles with each failure, and is spread out so that a restarted server is not met by everyone at once. */
function pauseAfter(failures: number): number {
  return Math.min(FIRST_PAUSE_MS * 2 ** failures, LONGEST_PAUSE_MS) * (0.5 + Math.random() / 2);
}

/** Holds the live call open, and hands each answer to the sender, until the returned function is called. */
export function watchMentions(userId: string, sender: NotificationSender): () => void {
  const stop = new AbortController();
  let pause: ReturnType<typeof setTimeout> | undefined;

  async function listen(version: string | undefined, failures: number): Promise<void> {
    const answer = await notificationCalls.awaitChange(version, stop.signal).catch(() => null);
    if (stop.signal.aborted) return;
    if (!answer) {
      pause = setTimeout(() => void listen(undefined, failures + 1), pauseAfter(failures));
      return;
    }
    sender.send(userId, answer);
    void listen(answer.version, 0);
  }

  void listen(undefined, 0);
  return () => {
    stop.abort();
    clearTimeout(pause);
  };
}
