import { articleRoute } from "@tenvotes/contract";
import type { FastifyInstance } from "fastify";

import { findStepEnd, listChanges, RANGE_STEP, type ArticleChange, type IdRange } from "../../articles/ranges";
import type { Context } from "../../context";
import { PAST_EVERY_KEY } from "../../db/ids";
import type { Db } from "../../db/tables";
import { orNotFound } from "../../request-error";
import { isoTime } from "../../time";
import type { SendDocument } from "../documents";
import { markup, XML_START, xmlBytes, type Markup } from "../markup";
import type { Step } from "../steps";

const XML = "application/xml; charset=utf-8";
const NAMESPACE = "http://www.sitemaps.org/schemas/sitemap/0.9";
/** A file is named for 10,000 articles. It holds up to 25,000, since an import can add to it before it is fetched. */
const STEPS_A_FILE = { named: 4, most: 10 };
/** A file's name is its range of ids, so a deletion elsewhere moves no article out of it. An open end is left empty. */
const FILE_NAME = /^([\da-z-]*)_([\da-z-]*)$/;

/** The last id of each file but the last. */
async function findFileEnds(db: Db, step: Step): Promise<string[]> {
  const ends: string[] = [];
  for (let end; (end = await step(() => findStepEnd(db, ends.at(-1) ?? "")));) ends.push(end);
  // One in the last place might have no article after it.
  return ends.slice(0, -1).filter((_, index) => (index + 1) % STEPS_A_FILE.named === 0);
}

async function readFile(db: Db, { after, last }: IdRange, step: Step): Promise<ArticleChange[][]> {
  const parts: ArticleChange[][] = [];
  do
    parts.push(
      await step(() => listChanges(db, { after: parts.at(-1)?.at(-1)?.id ?? after, last: last || PAST_EVERY_KEY })),
    );
  while (parts.at(-1)?.length === RANGE_STEP && parts.length < STEPS_A_FILE.most);
  return parts;
}

function indexBytes(ends: string[], publicUrl: string): Buffer {
  const files = [...ends, ""].map(
    (last, index) => markup`<sitemap><loc>${publicUrl}/sitemap-${ends[index - 1]}_${last}.xml</loc></sitemap>\n`,
  );
  return xmlBytes(markup`${XML_START}<sitemapindex xmlns="${NAMESPACE}">\n${files}</sitemapindex>\n`);
}

async function fileBytes(parts: ArticleChange[][], isLast: boolean, publicUrl: string, step: Step): Promise<Buffer> {
  function urlXml({ id, changed_at }: ArticleChange): Markup {
    return markup`<url><loc>${publicUrl + articleRoute(id)}</loc><lastmod>${isoTime(changed_at)}</lastmod></url>\n`;
  }
  const sections = isLast && markup`<url><loc>${publicUrl}/sections</loc></url>\n`;
  const bytes = [xmlBytes(markup`${XML_START}<urlset xmlns="${NAMESPACE}">\n${sections}`)];
  for (const part of parts) bytes.push(await step(() => xmlBytes(markup`${part.map(urlXml)}`)));
  return Buffer.concat([...bytes, Buffer.from("</urlset>\n")]);
}

export function sitemapRoutes(app: FastifyInstance, { db, settings }: Context, send: SendDocument): void {
  // A small community has one file. A larger one has an index of files at this address.
  app.get("/sitemap.xml", { config: { atOnce: 1 } }, (_request, reply) =>
    send(reply, {
      type: XML,
      async read(step) {
        const ends = await findFileEnds(db, step);
        return { answer: { ends, parts: ends.length > 0 ? [] : await readFile(db, { after: "", last: "" }, step) } };
      },
      draw: ({ ends, parts }, step) =>
        ends.length > 0 ? indexBytes(ends, settings.publicUrl) : fileBytes(parts, true, settings.publicUrl, step),
    }),
  );

  app.get<{ Params: { range: string } }>("/sitemap-:range.xml", { config: { atOnce: 1 } }, ({ params }, reply) => {
    const [, after = "", last = ""] = orNotFound(FILE_NAME.exec(params.range) ?? undefined);
    return send(reply, {
      type: XML,
      read: async (step) => ({ answer: { last, parts: await readFile(db, { after, last }, step) } }),
      draw: ({ parts }, step) => fileBytes(parts, last === "", settings.publicUrl, step),
    });
  });
}
