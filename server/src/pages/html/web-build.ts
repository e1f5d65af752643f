import { readdir, readFile } from "node:fs/promises";
import { join, sep } from "node:path";

/** What pages borrow from the app's web build. */
export interface WebBuild {
  /** The `link` tags of the app's own page, such as its icon and manifest. */
  links: string;
  /** Their addresses, in order. */
  scripts: string[];
  /** Addresses by the family names that the app uses, such as `InterBold`. */
  fonts: Record<string, string>;
}

export async function readWebBuild(root: string | undefined): Promise<WebBuild> {
  if (!root) return { links: "", scripts: [], fonts: {} };
  const page = await readFile(join(root, "index.html"), "utf8");
  const fonts = (await readdir(root, { recursive: true })).flatMap((file) => {
    const face = /Inter-(\w+)\.\w+\.woff2$/.exec(file)?.[1];
    return face ? [[`Inter${face}`, `/${file.replaceAll(sep, "/")}`]] : [];
  });
  return {
    links: page.match(/<link\b[^>]*>/g)?.join("") ?? "",
    scripts: Array.from(page.matchAll(/<script\b[^>]*\bsrc="([^"]+)"/g), ([, source = ""]) => source),
    fonts: Object.fromEntries(fonts),
  };
}
