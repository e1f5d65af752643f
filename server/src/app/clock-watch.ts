import { MINUTE, type Clock } from "../time";

export interface WatchedClock extends Clock {
  /** Looks at the clock, and gives the correction that is under way, if one is. */
  correction(): Promise<void> | undefined;
  startCorrection(): Promise<void>;
}

/** Runs `correct` whenever the clock is seen to have stepped back. One that fails is tried again after a minute. */
export function watchClock(
  source: Clock,
  correct: () => Promise<void>,
  onFault: (error: unknown) => void,
): WatchedClock {
  let latest = -Infinity;
  let running: Promise<void> | undefined;

  function startCorrection(): Promise<void> {
    const correction = Promise.resolve(running)
      .then(correct)
      .catch((error: unknown) => {
        onFault(error);
        setTimeout(startCorrection, MINUTE).unref();
      })
      .finally(() => running === correction && (running = undefined));
    return (running = correction);
  }

  function now(): number {
    const time = source.now();
    if (time < latest) void startCorrection();
    return (latest = time);
  }

  return { now, startCorrection, correction: () => (now(), running) };
}
