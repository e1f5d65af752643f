import { mkdir, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import { brotliCompressSync } from "node:zlib";

import { DomUtils, parseDocument } from "htmlparser2";
import { SaxesParser } from "saxes";

import type { Client } from "./client";
import { scratchFolder } from "./storage";

export const PUBLIC_URL = "https://blog.example.org";
export const APP_SCRIPT = "/_expo/static/js/web/[id]-1a2b.js";
export const APP_PAGE = `<!doctype html><link rel="manifest" href="/app.webmanifest"><script src="${APP_SCRIPT}" defer></script>`;

/** Markup, entities and what ends an attribute, a comment, a CDATA section or a script. */
export const HOSTILE = `</title></script><!--<script>"'><img src=x onerror=a()>]]>&amp;&#0;$& \\u003c`;

export async function fakeWebBuild() {
  const webRoot = await scratchFolder();
  const files = { "index.html": APP_PAGE, [APP_SCRIPT]: "start()", "assets/fonts/Inter-Bold.1a2b.woff2": "" };
  for (const [path, text] of Object.entries(files)) {
    await mkdir(dirname(join(webRoot, path)), { recursive: true });
    await writeFile(join(webRoot, path), text);
    await writeFile(join(webRoot, `${path}.br`), brotliCompressSync(text));
  }
  return webRoot;
}

/** A page or an XML file, parsed. */
export async function openPage(client: Client, path: string, headers?: Record<string, string>) {
  const answer = await client.send("GET", path, undefined, headers);
  const xmlMode = String(answer.headers["content-type"]).includes("xml");
  // It throws on whatever is not well-formed.
  if (xmlMode) new SaxesParser({ xmlns: true }).write(answer.body).close();
  const document = parseDocument(answer.body, { xmlMode });
  const all = (tag: string) => DomUtils.getElementsByTagName(tag, document);
  const json = all("script").find(({ attribs }) => attribs.type === "application/json");
  return {
    ...answer,
    all,
    texts: (tag: string) => all(tag).map((element) => DomUtils.textContent(element)),
    values: (tag: string, name: string) => all(tag).flatMap(({ attribs }) => attribs[name] ?? []),
    linkTo: (rel: string) => [...all("link"), ...all("a")].find(({ attribs }) => attribs.rel === rel)?.attribs.href,
    meta: Object.fromEntries(all("meta").map(({ attribs }) => [attribs.name ?? attribs.property, attribs.content])),
    data: json && JSON.parse(DomUtils.textContent(json)),
  };
}
