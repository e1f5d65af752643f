import { randomInt } from "node:crypto";

const RADIX = 36;

/** Sorts after every id and every username key. */
export const PAST_EVERY_KEY = "~";

let latestTime = 0;
let madeAtLatestTime = 0;

function digits(value: number, length: number): string {
  return value.toString(RADIX).padStart(length, "0");
}

/** Sorts before every id made at this time or later, and after every earlier one. */
export function firstIdAt(time: number): string {
  // An imported article may be older than 1970, and "-" sorts before every digit.
  return time < 0 ? `-${digits(Math.floor(time) + RADIX ** 9, 9)}` : digits(Math.floor(time), 9);
}

/** Ids sort by the time of their making, then by its order, so one column orders and pages a list. */
export function newId(now: number): string {
  madeAtLatestTime = now === latestTime ? madeAtLatestTime + 1 : 0;
  latestTime = now;
  return firstIdAt(now) + digits(madeAtLatestTime, 4) + digits(randomInt(RADIX ** 7), 7);
}

/** How many ids the same process had made in that millisecond before this one. */
export function orderInMillisecond(id: string): number {
  return parseInt(id.slice(-11, -7), RADIX);
}
