/**
 * How many values each trait has. A monster must never change, so these numbers, their names and the hash stay as
 * they are.
 */
export const TRAIT_CHOICES = {
  hue: 36,
  shade: 3,
  accent: 5,
  ground: 5,
  body: 7,
  width: 4,
  height: 4,
  crown: 10,
  eyes: 7,
  gaze: 9,
  brows: 4,
  mouth: 9,
  mouthWidth: 3,
  coat: 6,
  arms: 4,
  cheeks: 2,
  tilt: 5,
} as const;

export type Traits = Record<keyof typeof TRAIT_CHOICES, number>;

/** FNV-1a, with a final mix because its low bits alone are weak. */
function hash(text: string): number {
  let state = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) state = Math.imul(state ^ text.charCodeAt(index), 0x01000193);
  state = Math.imul(state ^ (state >>> 16), 0x85ebca6b);
  return (state ^ (state >>> 13)) >>> 0;
}

/** Each trait hashes the seed afresh, so that together they tell apart more seeds than one 32-bit hash could. */
export function traitsOf(seed: string): Traits {
  const picks = Object.entries(TRAIT_CHOICES).map(([trait, choices]) => [trait, hash(`${trait}:${seed}`) % choices]);
  return Object.fromEntries(picks) as Traits;
}
