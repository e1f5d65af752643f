import type MarkdownIt from "markdown-it";

import { COST, spend } from "./budget";
import type { Token } from "./tokens";

const NEEDS_ENCODING = /[^!-~]|%/;

type PushArguments = [type: string, tag: string, nesting: Token["nesting"]];

function meterBlocks({ block }: MarkdownIt): void {
  block.State = class extends block.State {
    override push(...token: PushArguments): Token {
      spend(COST.token);
      return super.push(...token);
    }
  };
  // As the first rule of every chain, this sees each line each time that it is looked at.
  block.ruler.before(
    "table",
    "meter",
    ({ bMarks, eMarks }, line) => {
      const length = (eMarks[line] ?? 0) - (bMarks[line] ?? 0);
      spend(COST.step + (length * COST.scannedCharacter) / 2);
      return false;
    },
    { alt: ["paragraph", "reference", "blockquote", "list"] },
  );
  const tokenize = block.tokenize.bind(block);
  block.tokenize = (state, startLine, endLine) => {
    // A quote has walked over all these lines, however few of them it turns out to hold.
    if (state.parentType === "blockquote") spend((endLine - startLine) * COST.step);
    tokenize(state, startLine, endLine);
  };
}

function meterInlines({ inline }: MarkdownIt): void {
  inline.State = class extends inline.State {
    override push(...token: PushArguments): Token {
      spend(COST.token);
      return super.push(...token);
    }
  };
  inline.ruler.before("text", "meter", () => {
    spend(COST.step);
    return false;
  });
  const skipToken = inline.skipToken.bind(inline);
  inline.skipToken = (state) => {
    spend(COST.step);
    skipToken(state);
  };
}

function meterLinks(parser: MarkdownIt): void {
  const { parseLinkLabel, parseLinkDestination, parseLinkTitle } = parser.helpers;
  Object.assign<object, MarkdownIt["helpers"]>(parser.helpers, {
    parseLinkLabel(state, start, disableNested) {
      const end = parseLinkLabel(state, start, disableNested);
      // The label may then have its case folded, to be looked up as a reference.
      spend(COST.token + Math.max(end - start, 0) * COST.convertedCharacter);
      return end;
    },
    parseLinkDestination(text, start, end) {
      const found = parseLinkDestination(text, start, end);
      // A failure does not say how far it read, but it never reads past a line or, outside <>, a space.
      const space = found.ok ? found.pos : text.indexOf(text[start] === "<" ? "\n" : " ", start);
      spend(((space < 0 ? end : Math.min(space, end)) - start) * COST.scannedCharacter);
      return found;
    },
    parseLinkTitle(...given) {
      const found = parseLinkTitle(...given);
      spend(COST.step + found.str.length * COST.scannedCharacter);
      return found;
    },
  });
  for (const name of ["normalizeLink", "normalizeLinkText"] as const) {
    const normalize = parser[name];
    parser[name] = (url) => {
      spend(COST.address + url.length * COST.convertedCharacter * (NEEDS_ENCODING.test(url) ? 5 : 1));
      return normalize(url);
    };
  }
}

/** Makes every loop of markdown-it that an input can multiply spend from the budget. */
export function metering(parser: MarkdownIt): void {
  meterBlocks(parser);
  meterInlines(parser);
  meterLinks(parser);
}
