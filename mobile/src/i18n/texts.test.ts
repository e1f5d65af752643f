import { en } from "./en";
import { ru } from "./ru";

const PLURAL_FORM = /_(one|few|many|other)$/;

function flatten(texts, prefix = "") {
  return Object.entries(texts).flatMap(([key, text]) =>
    typeof text === "string" ? [[prefix + key, text]] : flatten(text, `${prefix}${key}.`),
  );
}

function outline(texts) {
  const lines = flatten(texts).map(([key, text]) => {
    const values = (text.match(/{{\w+/g) ?? []).filter((value) => value !== "{{product").sort();
    return `${key.replace(PLURAL_FORM, " (plural)")} ${values}`;
  });
  return [...new Set(lines)].sort();
}

test("every text is in both languages, with the same values", () => {
  expect(outline(ru)).toEqual(outline(en));
});

test("every Russian plural has all its forms", () => {
  const keys = flatten(ru).map(([key]) => key);
  const wanted = keys
    .filter((key) => PLURAL_FORM.test(key))
    .flatMap((key) => ["_one", "_few", "_many"].map((form) => key.replace(PLURAL_FORM, form)));
  expect(keys).toEqual(expect.arrayContaining(wanted));
});

test("Russian plurals are right on an engine without Intl.PluralRules", () => {
  delete Intl.PluralRules;
  const t = jest.requireActual("./index").i18n.getFixedT("ru");
  expect([1, 2, 5, 11, 21, 22].map((count) => t("mentions.count", { count }))).toEqual([
    "1 упоминание",
    "2 упоминания",
    "5 упоминаний",
    "11 упоминаний",
    "21 упоминание",
    "22 упоминания",
  ]);
});
