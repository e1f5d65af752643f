import { tzOffset } from "@date-fns/tz";

import { MINUTE } from "../../time";

export function isTimeZone(name: string): boolean {
  return name !== "" && !Number.isNaN(tzOffset(name, new Date(0)));
}

/** The time at which a zone's clocks show what those of UTC show at `shown`. */
export function timeInZone(shown: number, timeZone: string): number {
  const shifted = (near: number): number => shown - Math.round(tzOffset(timeZone, new Date(near)) * MINUTE);
  // Twice, since summer time may begin between the two.
  return shifted(shifted(shown));
}
