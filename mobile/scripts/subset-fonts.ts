import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";

import subsetFont from "subset-font";

import { ICON_NAMES } from "../src/theme/icon-names";

const INTER_FACES = ["Regular", "Bold", "ExtraBold", "Italic", "BoldItalic"];

/** Latin with its European accents, Cyrillic, punctuation and a few signs: a ninth of the whole font. */
const TEXT_RANGES: [first: number, last: number][] = [
  [0x20, 0x17f],
  [0x301, 0x301],
  [0x400, 0x45f],
  [0x490, 0x491],
  [0x2010, 0x2026],
  [0x20ac, 0x20bd],
  [0x2116, 0x2122],
  [0x2190, 0x2193],
  [0x2212, 0x2212],
];

function packageFile(name: string, file: string): string {
  return path.join(path.dirname(require.resolve(`${name}/package.json`)), file);
}

/** Writes the font in its own format for phones, and as WOFF2 for the web. */
async function writeSubset(source: string, codePoints: number[], folder: string): Promise<void> {
  const font = await readFile(source);
  const characters = String.fromCodePoint(...codePoints);
  const { name, base } = path.parse(source);
  for (const [file, targetFormat] of [
    [base, "sfnt"],
    [`${name}.woff2`, "woff2"],
  ] as const) {
    await writeFile(
      path.join(folder, file),
      await subsetFont(font, characters, { targetFormat, noLayoutClosure: true }),
    );
  }
}

export async function subsetFonts(folder: string): Promise<void> {
  const letters = TEXT_RANGES.flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, step) => first + step),
  );
  for (const face of INTER_FACES) {
    await writeSubset(packageFile("@tamagui/font-inter", `otf/Inter-${face}.otf`), letters, folder);
  }

  const icons = packageFile("@expo/vector-icons", "build/vendor/react-native-vector-icons");
  const allGlyphs: Record<string, number> = JSON.parse(await readFile(`${icons}/glyphmaps/Ionicons.json`, "utf8"));
  const glyphs = Object.entries(allGlyphs).filter(([name]) => ICON_NAMES.some((used) => used === name));
  await writeSubset(
    `${icons}/Fonts/Ionicons.ttf`,
    glyphs.map(([, codePoint]) => codePoint),
    folder,
  );
  await writeFile(path.join(folder, "glyphs.json"), JSON.stringify(Object.fromEntries(glyphs)));
}
