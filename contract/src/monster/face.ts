import { disc, INK, line, mirrored, moved, oval, pick, solid, WHITE } from "./shapes";
import type { Traits } from "./traits";

const BLUSH = "#FF6F9C";

type Eye = readonly [x: number, y: number, radius: number];

// prettier-ignore
const EYE_SETS: Eye[][] = [
  [[0, 50, 14]],
  [[-11, 51, 10], [11, 51, 10]],
  [[-15, 53, 7.5], [15, 53, 7.5]],
  [[-10, 50, 12], [13, 53, 7.5]],
  [[-13, 53, 7.5], [10, 50, 12]],
  [[-17, 54, 7], [0, 48, 9], [17, 54, 7]],
  [[-12, 55, 8], [12, 55, 8], [0, 41, 6]],
];

const MOUTHS = [
  line("M-10 70Q0 80 10 70", INK, 3.5),
  solid("M-12 69H12Q11 82 0 82Q-11 82 -12 69Z", INK) + oval(0, 79, 5.5, 3, BLUSH),
  mirrored(solid("M4 74L7 80L9 72Z", WHITE)) + line("M-13 70Q0 77 13 70", INK, 3),
  solid("M-14 69H14Q13 81 0 81Q-13 81 -14 69Z", INK) + mirrored(solid("M2 70H7V74H2Z", WHITE)),
  oval(0, 75, 5, 6, INK),
  line("M-11 71Q-6 78 0 72Q6 78 11 71", INK, 3),
  solid("M0 74H8V79Q4 85 0 79Z", BLUSH) + line("M-11 71Q0 77 11 71", INK, 3),
  mirrored(solid("M6 76L10 68L12 75Z", WHITE)) + line("M-13 75Q0 80 13 75", INK, 3),
  solid("M-15 69Q0 72 15 69Q12 82 0 82Q-12 82 -15 69Z", INK) +
    solid("M-11 71L-7 76L-4 72L0 77L4 72L7 76L11 71Z", WHITE),
];

function eye([x, y, radius]: Eye, { gaze, brows }: Traits, lidColor: string): string {
  // Drawn with a radius of 10, then scaled.
  const lookX = ((gaze % 3) - 1) * 2.4;
  const lookY = (Math.floor(gaze / 3) - 1) * 1.8;
  const ball = disc(0, 0, 10, WHITE) + disc(lookX, lookY, 5.6, INK) + disc(lookX + 2, lookY - 2, 1.9, WHITE);
  const above = pick(
    [
      "",
      solid("M-9.6 -3A10 10 0 0 1 9.6 -3Z", lidColor),
      line("M-6 -13Q0 -16 6 -13", INK, 2.4),
      line("M-6 -9L-8 -12M0 -10.5V-14M6 -9L8 -12", INK, 1.8),
    ],
    brows,
  );
  return moved(`translate(${x} ${y}) scale(${radius / 10})`, ball + above);
}

export function face(traits: Traits, lidColor: string): string {
  const cheeks = traits.cheeks ? mirrored(oval(21, 67, 4.5, 3, BLUSH)) : "";
  const eyes = pick(EYE_SETS, traits.eyes).map((place) => eye(place, traits, lidColor));
  return cheeks + eyes.join("") + moved(`scale(${0.85 + traits.mouthWidth * 0.15} 1)`, pick(MOUTHS, traits.mouth));
}
