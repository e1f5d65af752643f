import type { Article, Language, Picture } from "@tenvotes/contract";
import { findPicture, picturePathsIn, plainText, type Block } from "@tenvotes/contract/markdown";

import { languageOfText } from "../texts";

const SAMPLE = { blocks: 30, characters: 3000 };

/** What a preview says of an article. */
export interface Summary {
  language: Language;
  description: string;
  picture: Picture | undefined;
}

function isProse(block: Block): boolean {
  return "tokens" in block && block.tokens[0]?.tag !== "code";
}

export function summaryOf({ title, excerpt, images }: Article, blocks: Block[]): Summary {
  const sample = plainText(blocks.slice(0, SAMPLE.blocks).filter(isProse)).slice(0, SAMPLE.characters);
  return {
    language: languageOfText(`${title} ${sample.replace(/https?:\S+/g, "")}`),
    description: excerpt || title,
    picture: picturePathsIn(blocks)
      .map((path) => findPicture(images, path))
      .find(Boolean),
  };
}
