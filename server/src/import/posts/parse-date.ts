import * as english from "chrono-node/en";
import * as russian from "chrono-node/ru";

import { HOUR, MINUTE, SECOND } from "../../time";
import { timeInZone } from "./time-zone";

const YEAR_LAST = /^\d\d?([./-])\d\d?\1\d{2,4}\b/;

/** Respells what is unambiguous, but unknown to the library. */
function respelled(written: string): string {
  return written
    .replace(/\s+/g, " ")
    .trim()
    .replace(/^(\d{4})(\d\d)(\d\d)$/, "$1-$2-$3")
    .replace(/ \([^()]*\)$| г\.?(?=,| |$)/g, "")
    .replace(/(:\d\d\.\d{3})\d+/, "$1")
    .replace(/^(\d{4}-\d\d-\d\d)[ T](\d\d:[\d:.]+) ?(Z|[+-]\d\d(?::?\d\d)?)$/i, "$1T$2$3");
}

function parsersFor(text: string): english.Chrono[] {
  const separator = YEAR_LAST.exec(text)?.[1];
  if (!separator) return [/[а-я]/i.test(text) ? russian.strict : english.strict];
  // Nobody puts the month first between dots.
  return separator === "." ? [english.GB] : [english.strict, english.GB];
}

function readWith(parser: english.Chrono, text: string, timeZone: string): number[] {
  const [found] = parser.parse(text, { timezone: 0 });
  if (found?.text !== text || found.end) return [];
  const { start } = found;
  if (!start.isCertain("year") || !start.isCertain("month") || !start.isCertain("day")) return [];
  // From the parts, since the library's own `date()` goes through this machine's time zone.
  const part = (name: english.Component): number => (start.isCertain(name) ? (start.get(name) ?? 0) : 0);
  const day = new Date(0).setUTCFullYear(part("year"), part("month") - 1, part("day"));
  const minutes = part("minute") - part("timezoneOffset");
  const time = day + part("hour") * HOUR + minutes * MINUTE + part("second") * SECOND + part("millisecond");
  return [start.isCertain("timezoneOffset") ? time : timeInZone(time, timeZone)];
}

/** Every time that a written date can mean: none, one, or two for `01/02/2024`. `timeZone` is for one that names none. */
export function parseDate(written: string, timeZone = "UTC"): number[] {
  if (written.length > 100) return [];
  const text = respelled(written);
  return [...new Set(parsersFor(text).flatMap((parser) => readWith(parser, text, timeZone)))];
}

const DAY_IN_PATH = /(?<!\d)((?:19|20)\d\d)(?:[-_./](\d\d?)[-_./](\d\d?)|(\d\d)(\d\d))(?!\d)/g;

/** The last whole date in a path or an address. */
export function dateInPath(path: string, timeZone = "UTC"): number | undefined {
  return [...path.matchAll(DAY_IN_PATH)]
    .flatMap(([, year, ...rest]) => parseDate([year, ...rest.filter(Boolean)].join("-"), timeZone))
    .at(-1);
}
