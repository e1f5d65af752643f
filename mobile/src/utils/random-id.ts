/** Unique on one device and for one account. Nothing secret rests on it. */
export function randomId(length = 16): string {
  return Array.from({ length }, () => Math.floor(Math.random() * 36).toString(36)).join("");
}
