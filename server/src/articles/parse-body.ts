import { plainText, splitIntoBlocks } from "@tenvotes/contract/markdown";

import type { ArticleRow } from "../db/tables";
import { giveWay } from "../give-way";
import { pictureNamesIn } from "../images/names";
import { analyseText, type SearchText } from "../search-index/text";
import { excerptOf, minutesOf } from "./excerpt";

/** From this length on, parsing takes long enough to let other calls in after it. */
const LONG_BODY = 10_000;

export interface ParsedBody {
  pictureNames: string[];
  card: Pick<ArticleRow, "excerpt" | "minutes">;
  searchText: SearchText;
}

/** All that is stored about a body beside itself. Call it before a transaction, never inside one. */
export async function parseBody(body: string): Promise<ParsedBody> {
  const blocks = splitIntoBlocks(body);
  if (body.length > LONG_BODY) await giveWay();
  const { wordCount, ...searchText } = await analyseText(plainText(blocks));
  return {
    pictureNames: pictureNamesIn(blocks),
    card: { excerpt: excerptOf(searchText.text), minutes: minutesOf(wordCount) },
    searchText,
  };
}
