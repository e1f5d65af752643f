import { fieldValues } from "../fields";
import { writeDestination } from "../rewrite-links";
import { type Context, reportMarkup } from "./context";
import { REMOVED } from "./mask";

const OUTPUT = /\{\{(?![<%])([^{}]{1,500})\}\}/g;
const JEKYLL_LINK = /\{%-?\s*(post_url|link)\s+["']?([^\s"'{}%]+)["']?\s*-?%\}/g;
const HUGO_LINK = /\{\{[<%]\s*(?:rel)?ref\s+(?:path=)?(?:"([^"]*)"|([^\s"{}]+))[^{}]{0,100}?[>%]\}\}/g;
const HUGO_ROOT = /\{\{[<%]\s*(?:base_?url|siteurl)\s*[>%]\}\}/gi;
const ZOLA_LINK = /(\]\(|\]: |href=")@\//g;
const SITE_ROOT = /^(?:(?:site|config)\.(?:github\.)?(?:base_?url|url)|base_path|root_url|\.Site\.BaseURL)$/i;

/** Fills in the template tags that stand for a value, such as a path. They go first, as they also lie inside other tags. */
export function fillInValues(text: string, context: Context): string {
  function filled(value: string): string {
    context.report.change("template_tags");
    return value;
  }
  return text
    .replace(JEKYLL_LINK, (source, name: string, path: string) => {
      if (name === "post_url") return filled(`/_posts/${path.replace(/^\//, "")}.md`);
      // On dev.to, `link` embeds a post, which is no file.
      return /^(?!https?:).*\.\w+$/.test(path) ? filled(fromRoot(path)) : source;
    })
    .replace(HUGO_LINK, (_, quoted?: string, bare?: string) => filled(writeDestination(quoted ?? bare ?? "")))
    .replace(HUGO_ROOT, () => filled(""))
    .replace(ZOLA_LINK, (_, before: string) => filled(`${before}/`))
    .replace(OUTPUT, (source, expression: string) => {
      const value = evaluate(expression.replace(/^-|-$/g, "").trim(), source, context);
      return value === undefined ? source : filled(value);
    });
}

function evaluate(expression: string, source: string, context: Context): string | undefined {
  const [head = "", ...filters] = expression.split("|").map((part) => part.trim());
  const path = /^get_url\(path=["']@?([^"']*)["'].*\)$/.exec(head)?.[1];
  if (path !== undefined) return fromRoot(path);
  if (SITE_ROOT.test(head)) return "";

  const literal = /^(["'])(.*)\1$/.exec(head)?.[2];
  const written = head.startsWith("page.") ? fieldValues(context.frontMatter, head.slice("page.".length)) : [];
  const value = literal ?? (written.length > 0 ? written.join(", ") : undefined);
  if (value !== undefined && filters.some((filter) => /_url|url$/i.test(filter))) return fromRoot(value);
  // A field that is filled in many times must not make the text grow past all measure.
  if (value !== undefined && context.generated && value.length <= source.length * 20) return value;

  if (context.generated && (filters.length > 0 || /^(?:site|page|config)\.\w/.test(head))) {
    reportMarkup(context, "dropped_markup", source);
    return REMOVED;
  }
  if (context.generated ? !/^[\w.:]+\(/.test(head) : /^(?:site|page)\./.test(head))
    reportMarkup(context, "kept_markup", source);
  return undefined;
}

function fromRoot(path: string): string {
  return writeDestination(/^(?:\/|https?:)/.test(path) ? path : `/${path}`);
}
