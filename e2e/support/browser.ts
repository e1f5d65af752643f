import { existsSync } from "node:fs";
import path from "node:path";

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: "en-GB",
  // Installing the worker takes time, and hides requests from `page.route`. Only offline.spec.ts allows it.
  serviceWorkers: "block",
} as const;

/** `CHROMIUM`, or else the first Chromium or Chrome on the PATH. */
export function chromiumPath(): string {
  const folders = (process.env.PATH ?? "").split(path.delimiter);
  const places = ["chromium", "chromium-browser", "google-chrome"].flatMap((name) =>
    folders.map((folder) => path.join(folder, name)),
  );
  const found = process.env.CHROMIUM ?? places.find((place) => existsSync(place));
  if (!found) throw new Error("Chromium was not found. Install it, or set CHROMIUM to its path.");
  return found;
}
