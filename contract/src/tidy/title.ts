import { LIMITS } from "../limits";
import { articleParser } from "../markdown";
import { cleanSingleLine, countCodePoints } from "../text";
import { type Block, parseBlocks } from "./blocks";
import { applyEdits, type Edit } from "./edits";
import type { Report } from "./report";
import { mayBeginWithHeading } from "./signs";

type Titled = { title: string; body: string };

const ONLY_PICTURES = /^(?:\[?!\[[^[\]]*\]\([^()]*\)(?:\]\([^()]*\))?\s*)+$/;
/** Room for a title's link and emphasis marks. */
const LONGEST_HEADING = LIMITS.title * 4;

function comparable(title: string): string {
  return title.toLowerCase().replace(/[^\p{L}\p{N}+#]/gu, "") || title.trim();
}

function plainText(markdown: string): string {
  const tokens = articleParser.parseInline(markdown, {})[0]?.children ?? [];
  const words = tokens.map((token) => (token.type.endsWith("break") ? " " : token.content));
  return cleanSingleLine(words.join(""));
}

/** The front matter's title fills an empty field. One that differs from the typed title stays, as a heading. */
export function takeWrittenTitle({ title, body }: Titled, written: string, report: Report): Titled {
  // Generators put a title into the page as HTML.
  const bare = written.replace(/<(em|i|b|strong|code|span)>([^<]*)<\/\1>/gi, "$2");
  const clean = cleanSingleLine(bare.replace(/&#?\w+;/g, articleParser.utils.unescapeAll));
  if (clean === "" || comparable(clean) === comparable(title)) return { title, body };
  if (title.trim() === "") {
    report.change("title");
    return { title: clean, body };
  }
  const rest = takeTitleHeading({ title: clean, body }, report).body;
  return { title, body: `# ${clean.replace(/[\\`*_[\]<{]/g, "\\$&")}\n\n${rest}` };
}

/** Takes out a first heading that repeats the title, or stands for a missing one. Only pictures may come before it. */
export function takeTitleHeading({ title, body }: Titled, report: Report): Titled {
  if (!mayBeginWithHeading(body)) return { title, body };
  const { blocks } = parseBlocks(body);
  const edits: Edit[] = [];
  for (const block of blocks) {
    if (block.type === "paragraph" && ONLY_PICTURES.test(block.content)) continue;
    if (block.type !== "heading" || block.nested || block.content.length > LONGEST_HEADING) break;
    const text = plainText(block.content);
    if (title.trim() === "" && standsForTitle(block, text, blocks)) {
      title = text;
      report.change("title");
    }
    if (text === "" || comparable(text) !== comparable(title)) break;
    const gap = /^(?:[ \t]*\n)*/.exec(body.slice(block.end))?.[0] ?? "";
    edits.push({ start: block.start, end: block.end + gap.length, text: "" });
  }
  report.change("title_heading", edits.length);
  return { title, body: applyEdits(body, edits) };
}

/** A lower heading with others of its rank only opens the first section. */
function standsForTitle(heading: Block, text: string, blocks: readonly Block[]): boolean {
  if (text === "" || countCodePoints(text) > LIMITS.title || blocks.length === 1) return false;
  const rivals = blocks.filter((block) => block.type === "heading" && block.tag <= heading.tag);
  return heading.tag === "h1" || rivals.length === 1;
}
