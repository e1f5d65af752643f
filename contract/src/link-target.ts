/** Where a link in users' text leads. */
export type LinkTarget =
  /** A heading or footnote of the same article. */
  | { kind: "heading"; id: string }
  /** A screen of this community. The path keeps its query and fragment. */
  | { kind: "page"; path: string }
  | { kind: "outside"; url: string }
  | { kind: "none" };

const NONE: LinkTarget = { kind: "none" };

/** The screens that a text may lead to. Those of mailed links and of forms are left out. */
const PAGE = /^\/(?:(?:article|u|tag)\/[^/\\?#]+\/?|sections|favorites|search|rules)?(?:[?#]|$)/;
const WEB_ADDRESS = /^https?:\/\/([^/\\?#]+)(.*)$/i;
const MAIL_ADDRESS = /^mailto:./i;
const HOST_FIRST = /^(?:[\w%-]+\.)+([a-z]{2,}|xn--[a-z\d-]+|(?:%[\da-f]{2})+)(?::\d+)?(?:(\/)|[?#]|$)/i;
/** `README.md` and `setup.py` are a blog's files far more often than hosts in Moldova or Paraguay. */
const FILE_ENDING =
  /^(?:mdx?|markdown|rst|txt|html?|php|pdf|docx?|csv|json|xml|ya?ml|toml|[jt]sx?|css|py|rb|go|java|cpp|png|jpe?g|gif|svg|webp|mp[34]|zip|gz)$/i;

/** The id that a fragment, without its `#`, stands for. Ids are in lower case. */
export function idInFragment(fragment: string): string {
  try {
    return decodeURIComponent(fragment).toLowerCase();
  } catch {
    return fragment.toLowerCase();
  }
}

function withScheme(href: string): string {
  if (href.startsWith("//")) return `https:${href}`;
  const [host, ending = "", slash] = HOST_FIRST.exec(href) ?? [];
  return host && (slash || !FILE_ENDING.test(ending)) ? `https://${href}` : href;
}

function hostOf(url: string): string | undefined {
  return WEB_ADDRESS.exec(url)?.[1]?.toLowerCase();
}

/** `communityUrl` is this community's own address, such as `https://blog.example.org`. */
export function classifyLink(href: string, communityUrl: string): LinkTarget {
  if (href.startsWith("#")) return href === "#" ? NONE : { kind: "heading", id: idInFragment(href.slice(1)) };
  if (PAGE.test(href)) return { kind: "page", path: href };
  const url = withScheme(href);
  const [, host, rest = ""] = WEB_ADDRESS.exec(url) ?? [];
  if (!host) return MAIL_ADDRESS.test(url) ? { kind: "outside", url } : NONE;
  const path = rest.startsWith("/") ? rest : `/${rest}`;
  return host.toLowerCase() === hostOf(communityUrl) && PAGE.test(path)
    ? { kind: "page", path }
    : { kind: "outside", url };
}
