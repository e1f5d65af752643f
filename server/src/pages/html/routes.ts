import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from "fastify";

import { readArticleAsGuest } from "../../articles/read";
import type { Context } from "../../context";
import type { Cacheable } from "../../http/cache";
import { answerError, answerNotFound } from "../../http/errors";
import { RequestError } from "../../request-error";
import type { SendDocument } from "../documents";
import { EARLIER_ROUTE, readKey, readListAt } from "../lists";
import type { Step } from "../steps";
import { drawText } from "../text/draw-text";
import { articlePage } from "./article-page";
import { pageBytes, type PageParts } from "./layout";
import { listPage } from "./list-page";
import { notFoundPage } from "./not-found-page";
import type { WebBuild } from "./web-build";

const HTML = "text/html; charset=utf-8";
/** Under these, programs ask and not people. */
const NEVER_A_PAGE = /^\/(?:api|media|assets|_expo|\.well-known)(?:[/?]|$)/;

export function htmlRoutes(app: FastifyInstance, context: Context, send: SendDocument, web: WebBuild): void {
  function addPage<Data extends object>(
    path: string,
    read: (request: FastifyRequest) => Promise<Cacheable<Data>>,
    draw: (data: Data, step: Step) => PageParts | Promise<PageParts>,
  ): void {
    for (const url of path === "/" ? [path] : [path, `${path}/`]) {
      app.get(url, (request, reply) =>
        send(reply, {
          type: HTML,
          read: () => read(request),
          async draw(data, step) {
            const parts = await draw(data, step);
            return step(() => pageBytes(parts, web, context.settings.publicUrl));
          },
        }),
      );
    }
  }

  function answerMissing(request: FastifyRequest, reply: FastifyReply): FastifyReply {
    if (!["GET", "HEAD"].includes(request.method) || NEVER_A_PAGE.test(request.url))
      return answerNotFound(request, reply);
    const page = pageBytes(notFoundPage(), web, context.settings.publicUrl);
    return reply.code(404).headers({ "content-type": HTML, "cache-control": "no-cache" }).send(page);
  }

  addPage(
    "/article/:id",
    async ({ params }) => {
      const id = readKey((params as { id: string }).id);
      return { answer: await readArticleAsGuest(context.db, id) };
    },
    async (article, step) => articlePage(article, await drawText(article, context.settings.publicUrl, "page", step)),
  );
  for (const path of ["/", "/sections", EARLIER_ROUTE, "/u/:username", "/tag/:tag"]) {
    addPage(
      path,
      (request) => readListAt(context, request),
      (list) => listPage(list, path === "/"),
    );
  }

  app.setNotFoundHandler(answerMissing);
  app.setErrorHandler((error: FastifyError, request, reply) => {
    const isMissing = error instanceof RequestError && ["not_found", "invalid"].includes(error.code);
    return isMissing ? answerMissing(request, reply) : answerError(error, request, reply);
  });
}
