import { articleRoute, PRODUCT_NAME, profileRoute, type Article } from "@tenvotes/contract";
import type { FastifyInstance, FastifyRequest } from "fastify";

import { readArticleAsGuest } from "../../articles/read";
import type { Context } from "../../context";
import { RequestError } from "../../request-error";
import { isoTime } from "../../time";
import type { SendDocument } from "../documents";
import { findSubject, namesOf, readList, type Subject } from "../lists";
import { markup, XML_START, xmlBytes, type Markup } from "../markup";
import { monsterRoute } from "../monsters";
import type { Step } from "../steps";
import { drawText, type DrawnText } from "../text/draw-text";
import { TEXTS } from "../texts";

interface Feed extends Subject {
  articles: Article[];
}

function updateTime({ createdAt, editedAt }: Article): string {
  return editedAt ?? createdAt;
}

/** One that was deleted since it was listed is left out. */
function skipMissing(error: unknown): undefined {
  if (!(error instanceof RequestError && error.code === "not_found")) throw error;
}

async function readFeed(context: Context, request: FastifyRequest, step: Step): Promise<Feed> {
  const subject = await findSubject(context, request);
  const articles: Article[] = [];
  for (const { id } of (await readList(context, subject)).answer.page.items) {
    const article = await step(() => readArticleAsGuest(context.db, id)).catch(skipMissing);
    // A feed shows no counts, so a vote or a comment must not have it drawn again.
    if (article) articles.push({ ...article, plus: 0, minus: 0, commentCount: 0 });
  }
  return { ...subject, articles };
}

function entryXml(article: Article, { language, description, html }: DrawnText, publicUrl: string): Markup {
  const { author } = article;
  const url = publicUrl + articleRoute(article.id);
  return markup`<entry xml:lang="${language}">
<id>${url}</id>
<title>${article.title}</title>
<link rel="alternate" type="text/html" href="${url}"/>
<author><name>${author?.username ?? TEXTS[language].deletedUser}</name>${author && markup`<uri>${publicUrl + profileRoute(author.username)}</uri>`}</author>
<published>${article.createdAt}</published>
<updated>${updateTime(article)}</updated>
${article.tags.map((tag) => markup`<category term="${tag}"/>`)}
<summary>${description}</summary>
<content type="html">${html.toString()}</content>
</entry>
`;
}

async function drawFeed(feed: Feed, publicUrl: string, step: Step): Promise<Buffer> {
  const { profile, articles } = feed;
  const { language, title, description, route, feedRoute } = namesOf(feed, articles);
  const start = markup`${XML_START}<feed xmlns="http://www.w3.org/2005/Atom" xml:lang="${language}">
<id>${publicUrl + feedRoute}</id>
<title>${title}${title !== PRODUCT_NAME && ` · ${PRODUCT_NAME}`}</title>
<subtitle>${description}</subtitle>
<link rel="self" type="application/atom+xml" href="${publicUrl + feedRoute}"/>
<link rel="alternate" type="text/html" href="${publicUrl + route}"/>
<icon>${publicUrl + monsterRoute(profile, "png")}</icon>
<updated>${articles.map(updateTime).sort().at(-1) ?? profile?.createdAt ?? isoTime(0)}</updated>
`;
  const parts = [xmlBytes(start)];
  for (const article of articles) {
    const text = await drawText(article, publicUrl, "feed", step);
    parts.push(await step(() => xmlBytes(entryXml(article, text, publicUrl))));
  }
  return Buffer.concat([...parts, Buffer.from("</feed>\n")]);
}

export function atomRoutes(app: FastifyInstance, context: Context, send: SendDocument): void {
  for (const owner of ["", "/u/:username", "/tag/:tag"]) {
    // One at a time, since a feed can take megabytes. The same one asked for again then finds it drawn.
    app.get(`${owner}/feed.xml`, { config: { atOnce: 1 } }, (request, reply) =>
      send(reply, {
        type: "application/atom+xml; charset=utf-8",
        read: async (step) => ({ answer: await readFeed(context, request, step) }),
        draw: (feed, step) => drawFeed(feed, context.settings.publicUrl, step),
      }),
    );
  }
}
