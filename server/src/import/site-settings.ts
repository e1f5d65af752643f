import { posix } from "node:path";

import { skipReason } from "../skip";
import { findFile } from "../source/find-file";
import { settingsAmong } from "../source/site-root";
import { readText, type Source } from "../source/source";

// Read by pattern, since Gatsby's settings are a program. An indented `url` is someone's page, not the site.
const IN_SETTINGS =
  /(?:^(?:url|base_?url)|\b(?:siteUrl|site|homepage)|"baseURL)["']?[ \t]*[:=][ \t]*["'`]?(https?:\/\/[^\s"'`,]+)/im;
const IN_CNAME = /^\s*([\w.-]+\.\w+)\s*$/;
const OTHER_FILES = [
  "config/_default/hugo.toml",
  "config/_default/config.toml",
  "CNAME",
  "static/CNAME",
  "public/CNAME",
  "package.json",
];

/** Where the blog was published, if its repository says. */
export async function findSiteAddress(source: Source, siteRoots: string[]): Promise<URL | undefined> {
  for (const root of siteRoots) {
    const settings = settingsAmong((await source.list(root)).map(({ name }) => name));
    for (const name of [...settings, ...OTHER_FILES]) {
      const file = await findFile(source, posix.join(root, name));
      const text = file ? await readText(source, file).catch((error: unknown) => void skipReason(error)) : undefined;
      const host = IN_CNAME.exec(text ?? "")?.[1];
      const address = URL.parse(host ? `https://${host}` : (IN_SETTINGS.exec(text ?? "")?.[1] ?? ""));
      // A starter's settings often still name the starter's own repository.
      if (address && !/^(?:github\.com|localhost)$/.test(address.hostname)) return address;
    }
  }
  return undefined;
}
