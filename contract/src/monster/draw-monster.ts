import { face } from "./face";
import { figure } from "./figure";
import { disc, moved, pick } from "./shapes";
import { traitsOf, type Traits } from "./traits";

function hsl(hue: number, saturation: number, lightness: number): string {
  return `hsl(${hue % 360},${saturation}%,${lightness}%)`;
}

/** The monster alone, as SVG shapes. */
export function monsterShapes(traits: Traits): string {
  const hue = traits.hue * 10;
  const lightness = 56 + traits.shade * 7;
  const palette = {
    skin: hsl(hue, 72, lightness),
    shadow: hsl(hue, 58, lightness - 14),
    light: hsl(hue, 85, 88),
    accent: hsl(hue + 60 + traits.accent * 60, 88, 64),
  };
  const pose = `rotate(${(traits.tilt - 2) * 4} 0 80) translate(0 ${traits.height * 2 - 3})`;
  return moved(pose, figure(traits, palette) + face(traits, palette.shadow));
}

/** A square SVG picture, meant to be cut to a circle. Only numbers come from the seed. */
export function drawMonster(seed: string): string {
  const traits = traitsOf(seed);
  const [turn, lightness] = pick<[number, number]>(
    [
      [180, 24],
      [120, 28],
      [240, 28],
      [150, 90],
      [210, 90],
    ],
    traits.ground,
  );
  const ground = disc(0, 50, 71, hsl(traits.hue * 10 + turn, 50, lightness));
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 0 100 100">${ground}${monsterShapes(traits)}</svg>`;
}
