import { readdirSync } from "node:fs";
import path from "node:path";

/**
 * Zones for `import/no-restricted-paths` in which each part of `folder` imports only from the parts after it.
 * A part is a folder or a loose file, named without its extension.
 *
 * @param {string} folder
 * @param {string[]} order From the top layer down. A part that is missing from it stops the lint.
 */
export function layers(folder, order) {
  const parts = readdirSync(path.join(import.meta.dirname, "..", folder))
    .filter((name) => !/^\.|\.test\./.test(name))
    .map((name) => ({ place: `${folder}/${name}`, rank: order.indexOf(name.replace(/\..*/, "")) }));
  const unplaced = parts.find(({ rank }) => rank < 0);
  if (unplaced) throw new Error(`Give ${unplaced.place} its place among the layers in eslint.config.js.`);

  return parts.flatMap((part) => {
    const above = parts.filter(({ rank }) => rank < part.rank).map(({ place }) => place);
    return above.length > 0 ? { target: part.place, from: above, message: "Imports go down the layers only." } : [];
  });
}
