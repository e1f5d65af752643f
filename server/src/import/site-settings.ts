import { posix } from "node:path";

import { isTimeZone } from "./posts/time-zone";
import { skipReason } from "./skip";
import { findFile } from "./source/find-file";
import { settingsAmong } from "./source/site-root";
import { readText, type Source } from "./source/source";

// Read by pattern, since Gatsby's settings are a program. An indented `url` is someone's page, not the site.
const ADDRESS =
  /(?:^(?:url|base_?url)|\b(?:siteUrl|site|homepage)|"baseURL)["']?[ \t]*[:=][ \t]*["'`]?(https?:\/\/[^\s"'`,]+)/im;
const BASE_PATH = /(?:^baseurl|\bpathPrefix)[ \t]*:[ \t]*["'`]?(\/[\w./~-]+)/m;
const IN_CNAME = /^\s*([\w.-]+\.\w+)\s*$/;
const TIME_ZONE = /(?:^|")timezone"?[ \t]*[:=][ \t]*["']?([\w/+-]+)/im;
const OTHER_FILES = [
  "config/_default/hugo.toml",
  "config/_default/config.toml",
  "CNAME",
  "static/CNAME",
  "public/CNAME",
  "package.json",
];

export interface SiteSettings {
  /** Where the blog was published. */
  address: URL | undefined;
  /** That of the dates that name none. */
  timeZone: string;
}

function addressIn(text: string): URL | undefined {
  const host = IN_CNAME.exec(text)?.[1];
  const address = URL.parse(host ? `https://${host}` : (ADDRESS.exec(text)?.[1] ?? ""));
  // A starter's settings often still name the starter's own repository.
  if (!address || /^(?:github\.com|localhost)$/.test(address.hostname)) return undefined;
  address.pathname = BASE_PATH.exec(text)?.[1] ?? address.pathname;
  return address;
}

export async function readSiteSettings(source: Source, siteRoots: string[]): Promise<SiteSettings> {
  const texts: string[] = [];
  for (const root of siteRoots) {
    const settings = settingsAmong((await source.list(root)).map(({ name }) => name));
    for (const name of [...settings, ...OTHER_FILES]) {
      const file = await findFile(source, posix.join(root, name));
      if (file) texts.push(await readText(source, file).catch((error: unknown) => (skipReason(error), "")));
    }
  }
  return {
    address: texts.map(addressIn).find(Boolean),
    timeZone: texts.map((text) => TIME_ZONE.exec(text)?.[1] ?? "").find(isTimeZone) ?? "UTC",
  };
}
