import { findPicture, picturePathsIn, plainText, type Block } from "@tenvotes/contract/markdown";
import type { Article, Language, Picture } from "@tenvotes/contract";

import { languageOfText } from "../texts";

const DESCRIPTION_LENGTH = 200;
const SAMPLE = { blocks: 30, characters: 3000 };

/** What a preview says of an article. */
export interface Summary {
  language: Language;
  description: string;
  picture: Picture | undefined;
}

function isProse(block: Block): boolean {
  return "tokens" in block && !["fence", "code_block", "heading_open"].includes(block.tokens[0]?.type ?? "");
}

function shortened(text: string): string {
  const letters = [...text];
  if (letters.length <= DESCRIPTION_LENGTH) return text;
  const cut = letters.slice(0, DESCRIPTION_LENGTH - 1).join("");
  return `${cut.replace(/ \S{0,30}$/, "")}…`;
}

export function summaryOf({ title, images }: Article, blocks: Block[]): Summary {
  const opening = blocks.slice(0, SAMPLE.blocks);
  const text = plainText(opening.filter(isProse)) || plainText(opening) || title;
  const sample = text.slice(0, SAMPLE.characters).replace(/\s+/g, " ");
  return {
    language: languageOfText(`${title} ${sample.replace(/https?:\S+/g, "")}`),
    description: shortened(sample),
    picture: picturePathsIn(blocks)
      .map((path) => findPicture(images, path))
      .find(Boolean),
  };
}
