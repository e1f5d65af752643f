import { fieldValues, type FrontMatter } from "@tenvotes/contract/tidy";

import { DAY } from "../../time";
import { Skip } from "../skip";
import { parentOf } from "../source/source";
import { dateInPath, parseDate } from "./parse-date";
import { postNameOf } from "./post-name";

const DATE_FIELDS = ["date", "datetime", "publishDate", "pubDate", "pub_date", "pubDatetime", "published_at"].concat(
  "publishedAt",
  "date_published",
  "datePublished",
  "published",
  "created",
  "created_at",
  "extra.date",
);
const OTHER_DATES = {
  edit: ["updated", "lastmod", "last_modified_at", "modified", "updated_at", "updatedDate", "date_updated"],
  // Hugo shows a post only between these two, whatever its own date.
  release: ["publishDate"],
  expiry: ["expiryDate", "unpublishDate"],
};
export const ADDRESS_FIELDS = ["path", "permalink", "url", "slug", "aliases", "redirect_from"];

/** `published` may be a flag, and Hugo writes the year 1 for no date. */
const NO_DATE = /^(?:true|false|yes|no|on|off|null|~|0001-01-01.*)$/i;

function firstDate(frontMatter: FrontMatter, keys: string[]): string | undefined {
  return keys.flatMap((key) => fieldValues(frontMatter, key)).find((value) => !NO_DATE.test(value));
}

/** A date further up, as in `backup-2024-01-05/`, is not the post's. */
function dateOfFile(path: string, timeZone: string): number | undefined {
  const { name, isBundle } = postNameOf(path);
  const folder = parentOf(isBundle ? parentOf(path) : path);
  const datedFolders = /(?:^|\/)\d{4}(?:(?:[-/]\d\d?){1,2}(?:-[^/]*)?)?$/.exec(folder)?.[0] ?? "";
  return dateInPath(name, timeZone) ?? dateInPath(`${datedFolders}/${name}`, timeZone);
}

/** The date that the front matter or else the path gives. One that is unreadable or ambiguous is never guessed. */
export function dateOfPost(
  path: string,
  frontMatter: FrontMatter,
  timeZone: string,
  notes: string[],
): number | undefined {
  const addresses = ADDRESS_FIELDS.flatMap((key) => fieldValues(frontMatter, key));
  const ofPath = dateOfFile(path, timeZone) ?? addresses.flatMap((address) => dateInPath(address, timeZone) ?? [])[0];
  const written = firstDate(frontMatter, DATE_FIELDS);
  if (written === undefined) return ofPath;

  const readings = parseDate(written, timeZone);
  const fitsPath = (time: number): boolean => ofPath !== undefined && time >= ofPath && time < ofPath + DAY;
  const meant = readings.length === 1 ? readings[0] : readings.find(fitsPath);
  if (meant !== undefined) return meant;
  const fault = `its date "${written.slice(0, 60)}" ${readings.length > 1 ? "is ambiguous" : "cannot be read"}`;
  if (ofPath === undefined) throw new Skip(`${fault}; write it as year-month-day`);
  notes.push(`${fault}, so that of its path is used`);
  return ofPath;
}

/** One of a post's other dates, if it is given and unambiguous. */
export function otherDate(
  kind: keyof typeof OTHER_DATES,
  frontMatter: FrontMatter,
  timeZone: string,
): number | undefined {
  const readings = parseDate(firstDate(frontMatter, OTHER_DATES[kind]) ?? "", timeZone);
  return readings.length === 1 ? readings[0] : undefined;
}
