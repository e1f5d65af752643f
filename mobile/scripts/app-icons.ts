import path from "node:path";

import sharp from "sharp";

import { monsterShapes } from "../src/monster/draw-monster";
import type { Traits } from "../src/monster/traits";
import { colors } from "../src/theme/tokens";

/** A yellow, horned, one-eyed monster with both arms up, as if voting. */
// prettier-ignore
const MASCOT: Traits = {
  hue: 6, shade: 0, accent: 3, ground: 0, body: 0, width: 1, height: 0, crown: 0, eyes: 0,
  gaze: 4, brows: 0, mouth: 3, mouthWidth: 1, coat: 0, arms: 2, cheeks: 0, tilt: 2,
};

async function writePicture(file: string, viewBox: string, shapes: string): Promise<void> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="${viewBox}">${shapes}</svg>`;
  await sharp(Buffer.from(svg)).png().toFile(file);
}

export async function drawAppIcons(folder: string): Promise<void> {
  const scene = `<rect x="-60" y="-10" width="120" height="120" fill="${colors.brand}"/>${monsterShapes(MASCOT)}`;
  await writePicture(path.join(folder, "icon.png"), "-54 -6 108 108", scene);
  // Android crops the outer third of an adaptive icon and of the splash picture.
  const inCircle = `<clipPath id="round"><circle cy="50" r="54"/></clipPath><g clip-path="url(#round)">${scene}</g>`;
  await writePicture(path.join(folder, "mark.png"), "-81 -31 162 162", inCircle);
}
