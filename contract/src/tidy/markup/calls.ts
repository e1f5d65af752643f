import { fieldValues } from "../fields";
import type { Arguments } from "./call-arguments";
import { type Context, reportMarkup } from "./context";
import { embedAddress } from "./embeds";
import { REMOVED } from "./mask";

/** A Liquid tag, a shortcode or a component. `wraps` is whether a closing tag follows. */
export type Call = Arguments & { name: string; source: string; wraps: boolean; startsLine: boolean };

/** The HTML that stands for a call, and for its closing tag. */
export type Replacement = { opening: string; closing: string };

const PICTURE_FILE = /\.(?:png|jpe?g|gif|webp|avif|svg)(?:[?#]|$)/i;
const ADDRESS = /^(?:https?:)?\/\/\S+$/;
const QUOTING = /quote|note$|notice|admonition|alert|callout|warning|info|tip$|hint|aside|caution|danger/;
const SOURCES = ["src", "url", "href", "to", "link", "path", "image", "img", "file", "filename"];
const IDS = ["user", "id", "videoid", "youtubeid", "tweetid", "slug"];
const TEXTS = ["title", "summary", "label", "header", "heading", "caption", "text", "body", "content", "description"];

export function escapeAttribute(value: string): string {
  return value.replace(/"/g, "&quot;");
}

/** Sites define their own, so a call is known by what it is given as much as by its name. */
export function convertCall(call: Call, context: Context): Replacement {
  const { named, positional, wraps } = call;
  const name = call.name.toLowerCase();
  const given = (names: string[]): string[] => names.map((key) => named.get(key) ?? "").filter(Boolean);
  const values = [...given(SOURCES), ...positional];
  const phrases = positional.filter((value) => /\p{L} \p{L}/u.test(value) && !PICTURE_FILE.test(value));
  const words = [...given(TEXTS), ...phrases].join(" ");
  const [opening, closing] = wraps ? wrapper(name, call.startsLine) : ["", ""];

  const isPicture = /^(?:.*im(?:g|age)|figure|picture|photo)$/.test(name);
  const picture = [...values, ...named.values()].find((value) => PICTURE_FILE.test(value) && !/link|video/.test(name));
  const source = picture ?? (isPicture ? given(SOURCES)[0] : undefined);
  if (source) {
    const alt = named.get("alt") ?? phrases[0] ?? "";
    const caption = [...given([...TEXTS, "attr"]), ...phrases.filter((phrase) => phrase !== alt)].join(" ");
    const image = `<img src="${escapeAttribute(source)}" alt="${escapeAttribute(alt)}">`;
    return { opening: `${image}${caption && `<figcaption>${caption}</figcaption>`}${opening}`, closing };
  }

  const address =
    values.find((value) => ADDRESS.test(value)) ??
    embedAddress(name, [...given(IDS), ...positional]) ??
    given(SOURCES)[0];
  if (address && wraps && (!call.startsLine || /^(?:a|.*link|cta|button)$/.test(name))) {
    return { opening: `<a href="${escapeAttribute(address)}">`, closing: "</a>" };
  }
  if (address) {
    return {
      opening: `<embed src="${escapeAttribute(address)}" title="${escapeAttribute(words)}">${opening}`,
      closing,
    };
  }

  if (wraps) {
    const label = words || (name === "details" ? positional.join(" ") : "");
    const unnamed = name.includes("quote") && !words ? positional.join(" ") : "";
    const credit = given(["author", "cite", "source"]).join(", ") || unnamed;
    if (!call.startsLine) return { opening, closing: `${closing}${label && ` (${label})`}` };
    return {
      opening: opening + (label && `<summary>${label}</summary>`),
      closing: (credit && `<p>— ${credit}</p>`) + closing,
    };
  }
  // Within a sentence, what it is given is what it shows: `{{< kbd Ctrl >}}`.
  const shown =
    name === "param" ? fieldValues(context.frontMatter, positional[0] ?? "") : call.startsLine ? [] : positional;
  const text = words || shown.join(" ");
  if (text === "") reportMarkup(context, "dropped_markup", call.source);
  return { opening: text || REMOVED, closing };
}

function wrapper(name: string, startsLine: boolean): [string, string] {
  if (!startsLine) return [REMOVED, REMOVED];
  return QUOTING.test(name) ? ["<blockquote>", "</blockquote>"] : ["<div>", "</div>"];
}
