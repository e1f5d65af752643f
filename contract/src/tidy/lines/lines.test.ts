import { expect, test } from "vitest";

import { tidyBody, tidyPost } from "../testing/tidy-body";

const PROSE =
  "The ferry left at seven, and by then the fog had lifted from the river, so that we could see the mill on the far " +
  "bank and the road behind it. Nobody spoke much. The man who took our coins had been doing it for thirty years, " +
  "and he said that the water had never stood so low in the spring as it did that morning.";
const RUSSIAN =
  "Паром отошёл в семь, и к тому времени туман уже поднялся над рекой, так что мы видели мельницу на том берегу и " +
  "дорогу за ней. Говорили мало. Перевозчик сказал, что вода ещё никогда не стояла весной так низко.";
const CHINESE =
  "渡船七点离岸，那时河上的雾已经散了，我们看得见对岸的磨坊和它后面的路，大家都不怎么说话，".repeat(3) + "水很低。";

function wrap(text, width, prefix = "") {
  return text.replace(new RegExp(`(.{1,${width}})(?: |$)`, "g"), `$1\n${prefix}`).slice(0, -prefix.length - 1);
}

test.each([50, 60, 72, 80, 100, 120])("prose wrapped at %i is joined", (width) => {
  expect(tidyBody(`${wrap(PROSE, width)}\n\n${wrap(RUSSIAN, width)}`)).toBe(`${PROSE}\n\n${RUSSIAN}`);
});

test("in lists, quotes and footnotes too", () => {
  const body = `- ${wrap(PROSE, 70, "  ")}\n- short\n\n> ${wrap(PROSE, 70, "> ")}\n\n[^1]: ${wrap(PROSE, 70, "    ")}`;
  expect(tidyBody(body)).toBe(`- ${PROSE}\n- short\n\n> ${PROSE}\n\n[^1]: ${PROSE}`);
});

test("Chinese is joined without a space", () => {
  expect(tidyBody(CHINESE.replace(/.{36}/g, "$&\n"))).toBe(CHINESE);
});

test("a sentence a line is joined in a generator's file, and not when typed", () => {
  const lines = PROSE.replace(/\. /g, ".\n");
  expect(tidyPost(lines)).toBe(PROSE);
  expect(tidyBody(lines)).toBe(lines);
});

test.each([
  "The kettle hums, the window sweats,\nthe cat has claimed the chair,\nand all the things the day forgets\nare drying on the stair.",
  "Чайник поёт на плите,\nКот занимает кресло.\nВсё, что забыл в суете,\nК вечеру вдруг воскресло.",
  "Over the roofs of the town and the masts of the ships in the harbour\nSlowly the evening came down with a lantern of tin in its fingers,\nLighting the panes one by one as it passed on its way to the water.",
  "Ann Lee\n12 Mill Road, flat 4\nLeeds LS1 4AB\nUnited Kingdom",
  "**When:** Friday the fifth of June, from seven until the last ferry\n**Where:** the mill on the far bank, by the road behind the river",
  "A line that is long enough to be wrapped, but ends in two spaces to keep  \nthe break, and another that ends in a backslash for the very same reason\\\nas the first.",
])("lines that are meant stay, also among wrapped prose: %j", (lines) => {
  expect(tidyBody(lines)).toBe(lines);
  expect(tidyBody(`${wrap(PROSE, 80)}\n\n${lines}`)).toBe(`${PROSE}\n\n${lines}`);
  expect(tidyPost(lines)).toBe(lines);
});

test.each(["    ", "\t", "  ", "\u2003", "\u00A0\u00A0\u00A0"])("paragraphs indented by %j become plain", (indent) => {
  const plain = `${PROSE}\n\n— Далеко ещё?\n\n${RUSSIAN}`;
  expect(tidyBody(plain.replace(/^(?=.)/gm, indent))).toBe(plain);
  expect(tidyBody(plain.replace(/^(?=.)/gm, indent).replaceAll("\n\n", "\n"))).toBe(plain);
  expect(tidyBody(`${indent}${wrap(PROSE, 72)}\n${indent}${wrap(RUSSIAN, 72)}`)).toBe(`${PROSE}\n\n${RUSSIAN}`);
});

test.each(["\n", "\n\n"])("short indented paragraphs, parted by %j, become plain", (gap) => {
  const paragraphs = ["Утром шёл мелкий дождь.", "Мы остались дома и пили чай.", "— Ещё?"];
  const indented = paragraphs.map((text) => `\t${text}`).join(gap);
  expect(tidyBody(indented)).toBe(paragraphs.join("\n\n"));
  expect(tidyBody(`Глава первая\n\n${indented}`)).toBe(`Глава первая\n\n${paragraphs.join("\n\n")}`);
});

test.each([
  "    const total = sum(prices);\n    return total;",
  "    SELECT name FROM people WHERE age IS NOT NULL ORDER BY name DESC.",
  "It prints:\n\n    The file could not be opened because another program is using it.",
  "    The kettle hums, the window sweats,\n    The cat has claimed the chair.",
])("indented code and verse stay: %j", (body) => {
  expect(tidyBody(body)).toBe(body);
});

test("indented code stays among indented paragraphs", () => {
  expect(tidyBody(`    ${PROSE}\n\n    total = sum(prices)\n\n    ${RUSSIAN}`)).toBe(
    `${PROSE}\n\n    total = sum(prices)\n\n${RUSSIAN}`,
  );
});
