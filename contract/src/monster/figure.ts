import { disc, line, mirrored, moved, oval, pick, solid } from "./shapes";
import type { Traits } from "./traits";

export interface Palette {
  skin: string;
  shadow: string;
  light: string;
  accent: string;
}

/** Every outline has its top near y = 26 and runs off the bottom of the canvas. */
const OUTLINES = [
  "M-31 112V57A31 31 0 0 1 31 57V112Z",
  "M-31 112V42Q-31 27 -16 27H16Q31 27 31 42V112Z",
  "M-36 112Q-42 76 -28 46Q-19 25 0 25Q19 25 28 46Q42 76 36 112Z",
  "M-20 112V89A35 33 0 1 1 20 89V112Z",
  "M-22 112Q-24 86 -32 62Q-41 26 0 26Q41 26 32 62Q24 86 22 112Z",
  "M-30 112L-35 92L-29 85L-37 75L-30 68L-37 57L-29 52L-33 40L-23 38L-21 28L-10 30L0 24L10 30L21 28L23 38L33 40L29 52L37 57L30 68L37 75L29 85L35 92L30 112Z",
  "M-28 112V94A11 11 0 0 1 -30 74A11 11 0 0 1 -28 52A12 12 0 0 1 -14 33A17 17 0 0 1 14 33A12 12 0 0 1 28 52A11 11 0 0 1 30 74A11 11 0 0 1 28 94V112Z",
];

function crown(choice: number, { skin, shadow, light, accent }: Palette): string {
  return pick(
    [
      mirrored(solid("M10 34Q22 26 22 11Q34 24 23 42Z", accent)),
      mirrored(line("M9 34Q10 20 18 15", shadow, 3.5) + disc(19, 14, 5.5, accent)),
      mirrored(disc(23, 29, 11, shadow) + disc(23, 29, 6, accent)),
      mirrored(solid("M7 32L27 13L28 46Z", skin) + solid("M15 31L24 22V38Z", accent)),
      solid("M-8 34L0 7L8 34Z", accent),
      mirrored(moved("rotate(14 12 34)", oval(12, 21, 7, 16, skin) + oval(12, 21, 3, 10, light))),
      solid("M-20 38L-18 18L-9 27L0 12L9 27L18 18L20 38Z", accent),
      line("M0 32V19", shadow, 3.5) + mirrored(solid("M0 20Q3 7 16 10Q13 22 0 20Z", accent)),
      mirrored(line("M13 36L21 13M18 24L29 20M19 20L12 13", accent, 4.5)),
      mirrored(solid("M22 44Q30 26 43 28Q38 36 43 42Q36 45 38 54L24 58Z", accent)),
    ],
    choice,
  );
}

function coat(choice: number, { shadow, light, accent }: Palette): string {
  return pick(
    [
      "",
      oval(0, 103, 19, 18, light),
      disc(-15, 90, 4, shadow) + disc(11, 94, 5, shadow) + disc(-3, 97, 2.5, shadow) + disc(17, 85, 2.5, shadow),
      line("M-17 88Q0 93 17 88M-17 96Q0 101 17 96", shadow, 3.5),
      mirrored(solid("M0 91L12 85V97Z", accent)) + disc(0, 91, 3, shadow),
      line("M-18 91L-12 87L-6 93L0 87L6 93L12 87L18 91", light, 3.5),
    ],
    choice,
  );
}

function arms(choice: number, { shadow }: Palette): string {
  const raised = line("M20 84Q38 82 41 64", shadow, 8);
  return pick(["", raised, mirrored(raised), mirrored(line("M20 76Q36 76 38 90", shadow, 8))], choice);
}

/** The monster without its face. */
export function figure(traits: Traits, palette: Palette): string {
  const build = `scale(${0.94 + traits.width / 20} 1)`;
  const back = crown(traits.crown, palette) + arms(traits.arms, palette);
  return moved(build, back + solid(pick(OUTLINES, traits.body), palette.skin)) + coat(traits.coat, palette);
}
