import { expect, test } from "vitest";

import { isoTime } from "../../time";
import { dateInPath, parseDate } from "./parse-date";

const readings = (written: string) => parseDate(written).map(isoTime);

test.each([
  "2020-01-02",
  "2020/1/2",
  "2020.01.02",
  "20200102",
  " 2020-1-2 ",
  "Jan 02 2020",
  "January 2nd, 2020",
  "2 JANUARY 2020",
  "02-Jan-2020",
  "Thu, 2 Jan 2020",
  "02.01.2020",
  "2 января 2020 г.",
])("%j is the start of that day in UTC", (written) => expect(readings(written)).toEqual(["2020-01-02T00:00:00.000Z"]));

test.each([
  "2020-01-02T10:30",
  "2020-01-02 10:30:00Z",
  "2020-01-02T13:30:00.000+03:00",
  "2020-1-2 13:30 +0300",
  "2020-01-02 02:30:00 PST",
  "2020-01-02 05:30:00.000000000 -05:00",
  "2020-01-02 10:30:00 +0000 UTC",
  "January 2, 2020 at 10:30 am",
  "Thu, 02 Jan 2020 10:30:00 GMT",
  "Thu Jan 02 2020 13:30:00 GMT+0300 (Moscow Standard Time)",
])("%j keeps its time and zone", (written) => expect(readings(written)).toEqual(["2020-01-02T10:30:00.000Z"]));

test("day and month are told apart only where one order is impossible", () => {
  expect(readings("31/12/2020")).toEqual(["2020-12-31T00:00:00.000Z"]);
  expect(readings("12/31/2020")).toEqual(["2020-12-31T00:00:00.000Z"]);
  expect(readings("01/02/2024")).toHaveLength(2);
});

test.each(["2020-02-30", "2020-13-01", "2020-01", "2020-01-02T25:00", "yesterday", "Jan 2", "2020-01-02 or so", ""])(
  "%j is no date",
  (written) => expect(readings(written)).toEqual([]),
);

test("a path gives only a whole and possible date", () => {
  expect(dateInPath("2020/01/02/tea")).toBe(Date.UTC(2020, 0, 2));
  expect(["2020/01/tea", "rust-1.80.0", "2020-19-02-tea", "2020-01-100-days"].map(dateInPath)).toEqual(
    Array(4).fill(undefined),
  );
});
