import { stat } from "node:fs/promises";

import { explained, OperatorError } from "../../operator-error";
import { openFolder } from "./folder";
import type { Source } from "./source";
import { openZip } from "./zip";

export async function openSource(given: string): Promise<Source> {
  const stats = await explained(`${given} cannot be read`, () => stat(given));
  if (stats.isDirectory()) return openFolder(given);
  if (!stats.isFile() || /\.(?:mdx?|markdown)$/i.test(given))
    throw new OperatorError(`${given} is not a folder or a zip.`);
  return explained(`The zip ${given} is refused, and nothing was imported`, () => openZip(given));
}
