import { MEDIA_PATH, type Picture } from "../schemas/images";
import { splitIntoBlocks, type Block } from "./blocks";

function picturePathsOf(block: Block): string[] {
  if ("source" in block) return block.picturePaths;
  return block.tokens
    .flatMap((token) => token.children?.filter(({ type }) => type === "image") ?? [])
    .map((image) => image.attrGet("src") ?? "")
    .filter((source) => source.startsWith(MEDIA_PATH));
}

/** The different `/media/` addresses that a body shows as pictures, in order. Code does not count. */
export function picturePathsIn(body: string | readonly Block[]): string[] {
  if (typeof body !== "string") return [...new Set(body.flatMap(picturePathsOf))];
  return body.includes("![") ? picturePathsIn(splitIntoBlocks(body)) : [];
}

/** The upload that an image shows. Any other image is not loaded, since it could be a tracker: it is a link. */
export function findPicture(pictures: readonly Picture[], source: string): Picture | undefined {
  return pictures.find(({ displayUrl }) => displayUrl === source);
}
