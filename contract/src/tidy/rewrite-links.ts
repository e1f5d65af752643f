import { articleParser } from "../markdown";
import { applyEdits, type Edit } from "./edits";
import { findLinks } from "./find-links";

/** `destination` has its backslash escapes and entities resolved, and its percent signs as they were written. */
export type Link = { kind: "link" | "picture"; destination: string; text: string };

/** A new destination, `null` to leave only the text (a picture's alt text), or `undefined` to change nothing. */
export type LinkRewrite = (link: Link) => string | null | undefined;

/** Percent-encodes only what would end a destination or be read as an escape. */
export function writeDestination(destination: string): string {
  return destination.replace(
    /[ \t\n()<>\\`|]/g,
    (mark) => `%${mark.charCodeAt(0).toString(16).padStart(2, "0").toUpperCase()}`,
  );
}

/**
 * Rewrites the links and pictures outside code, inline or by reference, and changes no other byte.
 * Where a picture and a link share a definition, the picture's answer counts.
 */
export function rewriteLinks(body: string, rewrite: LinkRewrite): string {
  const edits: Edit[] = [];
  const targets = new Map<number, Edit>();
  for (const { start, end, picture, label, target } of findLinks(body)) {
    const bracket = body[target.start] === "<" ? 1 : 0;
    const place = { start: target.start + bracket, end: target.end - bracket };
    const destination = articleParser.utils.unescapeAll(body.slice(place.start, place.end));
    const answer = rewrite({
      kind: picture ? "picture" : "link",
      destination,
      text: body.slice(label.start, label.end),
    });
    if (answer === null) {
      edits.push({ start, end: label.start, text: "" }, { start: label.end, end, text: "" });
    } else if (answer !== undefined && answer !== destination && (picture || !targets.has(place.start))) {
      targets.set(place.start, { ...place, text: writeDestination(answer) });
    }
  }
  return applyEdits(body, [...edits, ...targets.values()]);
}

/** Every link and picture outside code, for a caller that has to wait for something before it can rewrite them. */
export function listLinks(body: string): Link[] {
  const links: Link[] = [];
  rewriteLinks(body, (link) => void links.push(link));
  return links;
}
