export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** The server's only source of time, in milliseconds since 1970. */
export interface Clock {
  now(): number;
}

export interface FixedClock extends Clock {
  advance(milliseconds: number): void;
}

export const systemClock: Clock = { now: () => Date.now() };

export function createFixedClock(start: number): FixedClock {
  let time = start;
  return {
    now: () => time,
    advance(milliseconds) {
      time += milliseconds;
    },
  };
}

export function isoTime(time: number): string {
  return new Date(time).toISOString();
}

export function startOfUtcDay(time: number): number {
  return time - (time % DAY);
}

export function secondsUntil(time: number, now: number): number {
  return Math.max(0, Math.ceil((time - now) / SECOND));
}
