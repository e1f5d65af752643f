import { LIMITS } from "../../limits";
import { articleParser } from "../../markdown";
import type { Context } from "./context";

const HEADING = /^#{1,6} .*|<h[1-6] [^<>]*>.*/gm;
const OWN_ID = /\{:? ?#([^\s{}]+)|<(?:h\d|a|span) (?:id|name)=["']([^"'<>]+)/;
const LINK_TO_ID = /(\]\(#|\]: #|href=["']#)([^\s"')]+)/g;

/** A heading loses the id that its writer gave it, so links to that id get the one that the article will give it. */
export function redirectHeadingLinks(text: string, { mask }: Context): string {
  const linked = new Set(Array.from(text.matchAll(LINK_TO_ID), (match) => match[2]));
  const slugs = new Map<string, string>();
  for (const [line] of linked.size > 0 ? text.matchAll(HEADING) : []) {
    const id = OWN_ID.exec(line)?.slice(1).join("") ?? "";
    if (!linked.delete(id) || line.length > LIMITS.title * 2) continue;
    const words = mask.restore(line.replace(/^#+ |<[^<>]*>|\{[^{}]*\}/g, ""));
    slugs.set(id, articleParser.parse(`# ${words}`, {})[0]?.attrGet("id") ?? id);
  }
  return text.replace(LINK_TO_ID, (_, before: string, id: string) => before + (slugs.get(id) ?? id));
}
