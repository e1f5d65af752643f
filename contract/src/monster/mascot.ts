import { colors } from "../tokens";
import { monsterShapes } from "./draw-monster";
import type { Traits } from "./traits";

/** A yellow, horned, one-eyed monster with both arms up, as if voting. */
// prettier-ignore
const MASCOT: Traits = {
  hue: 6, shade: 0, accent: 3, ground: 0, body: 0, width: 1, height: 0, crown: 0, eyes: 0,
  gaze: 4, brows: 0, mouth: 3, mouthWidth: 1, coat: 0, arms: 2, cheeks: 0, tilt: 2,
};

/** The mascot on its ground, as SVG shapes. */
export function mascotScene(): string {
  return `<rect x="-60" y="-10" width="120" height="120" fill="${colors.brand}"/>${monsterShapes(MASCOT)}`;
}

/** The product's icon: a square SVG picture. */
export function drawMascot(): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-54 -6 108 108">${mascotScene()}</svg>`;
}
