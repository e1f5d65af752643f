import type MarkdownIt from "markdown-it";

import { COST, spend } from "./budget";

const LINK_START = /:\/\/|www\.|mailto:/i;
/** The rest of an address, which never goes past a space. */
const WORD = /\S*/y;

/** A bare link needs a scheme or `www.`, because `setup.py` and `README.md` are file names. */
export function bareLinks({ linkify }: MarkdownIt): void {
  const addressLength = linkify.testSchemaAt.bind(linkify);
  linkify.set({ fuzzyLink: false, fuzzyEmail: false }).add("www.", {
    validate: (tail: string) => Math.max(addressLength(`//www.${tail}`, "http:", 0) - "//www.".length, 0),
    normalize: (match: { url: string }) => void (match.url = `https://${match.url}`),
  });
  // Its own tests are large patterns, which take milliseconds to compile.
  linkify.pretest = linkify.test = (text: string) => LINK_START.test(text);
  const match = linkify.match.bind(linkify);
  linkify.match = (text: string) => match(text) ?? [];
  linkify.testSchemaAt = (text: string, scheme: string, position: number) => {
    spend(COST.step);
    if (scheme === "//") return 0;
    WORD.lastIndex = position;
    const tail = WORD.exec(text)?.[0] ?? "";
    spend(COST.address + tail.length * COST.convertedCharacter);
    return addressLength(tail, scheme, 0);
  };
}
