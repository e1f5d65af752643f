import { readArguments } from "./call-arguments";
import { convertCall } from "./calls";
import { type Context, reportMarkup } from "./context";
import { prefixBefore } from "./line-start";
import { REMOVED } from "./mask";

const BODY = `(?:[^{}]|\\{[^{}]*\\})*?`;
const HUGO = `\\{\\{[<%]\\s*(/?\\s?[\\w./-]*\\w)(?!\\w)(${BODY})[>%]\\}\\}`;
const LIQUID = `\\{%-?\\s*([a-z][\\w-]*)(?![\\w-])(${BODY})-?%\\}`;
const ZOLA = `\\{\\{\\s*([a-z_]\\w*)(\\(${BODY}\\))\\s*\\}\\}`;
const TAG = new RegExp(`${HUGO}|${LIQUID}|${ZOLA}`, "gi");

/** Their text stays, but no condition or loop is worked out. */
const CONTROL = /^(?:end)?(?:if|unless|else|elsif|elif|case|when|for|assign|set|capture)$/;

type TemplateTag = { name: string; rest: string; closes: string | undefined };

function readTag(groups: (string | undefined)[]): TemplateTag {
  const [name = "", rest = ""] = groups.filter((group) => group !== undefined);
  const closes = /^(?:\/\s?|end_?)(.*)/.exec(name.toLowerCase())?.[1];
  return { name: name.toLowerCase(), rest: rest.trim(), closes };
}

/** Turns Liquid tags and the shortcodes of Hugo and Zola into the HTML that they stand for. */
export function convertTemplateTags(text: string, context: Context): string {
  const closed = new Set([...text.matchAll(TAG)].map((match) => readTag(match.slice(1)).closes));
  const closings: string[] = [];

  return text.replace(TAG, (source: string, ...match: (string | undefined)[]) => {
    const { name, rest, closes } = readTag(match.slice(0, 6));
    const zola = /^\(.*\)$/s.test(rest);
    // `{{ format(date) }}` may be prose about templates; a shortcode names its arguments.
    if (zola && source.startsWith("{{") && !context.generated && !rest.includes("=")) return source;
    context.report.change("template_tags");
    if (CONTROL.test(name)) {
      if (closes === undefined) reportMarkup(context, "dropped_markup", source);
      return REMOVED;
    }
    if (closes !== undefined) return closings.pop() ?? REMOVED;

    const wraps = zola ? source.startsWith("{%") : closed.has(name) && !rest.endsWith("/");
    const given = readArguments(zola ? rest.slice(1, -1) : rest.replace(/\s\/$/, ""), context.imports);
    // An include is known by its file: `{% include youtube.html id="…" %}`.
    const file = /^include/.test(name) ? given.positional.shift()?.replace(/^.*\/|\.\w+$/g, "") : undefined;
    const startsLine = prefixBefore(text, Number(match[6])) !== undefined;
    const { opening, closing } = convertCall({ ...given, name: file ?? name, source, wraps, startsLine }, context);
    if (wraps) closings.push(closing);
    return opening;
  });
}
