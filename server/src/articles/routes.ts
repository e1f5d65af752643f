import {
  articleEditSchema,
  articleSchema,
  cardSchema,
  feedQuerySchema,
  LIMITS,
  newArticleSchema,
  pageSchema,
} from "@tenvotes/contract";
import * as z from "zod";

import type { Context } from "../context";
import { callerOf, viewerOf } from "../http/access";
import { idParams, NO_CONTENT, noContent, retryHeaders, type Api } from "../http/api";
import { editArticle } from "./edit";
import { listArticles } from "./feed";
import { publishArticle } from "./publish";
import { readArticleAsGuest, withViewerState } from "./read";
import { readArticleByKey } from "./read-by-key";
import { deleteArticle } from "./withdraw";

export function articleRoutes(api: Api, context: Context): void {
  api.get(
    "/articles",
    {
      config: { access: "guest" },
      schema: { summary: "List articles", querystring: feedQuerySchema, response: { 200: pageSchema(cardSchema) } },
    },
    (request) => api.cached(request, () => listArticles(context, request.query)),
  );

  api.get(
    "/articles/:id",
    {
      config: { access: "guest" },
      schema: { summary: "An article", params: idParams, response: { 200: articleSchema } },
    },
    async (request) => {
      const { viewer, params } = request;
      const article = await api.cached(request, async () => ({
        answer: await readArticleAsGuest(context.db, params.id),
      }));
      return viewer ? withViewerState(context.db, viewer.id, article) : article;
    },
  );

  api.post(
    "/articles",
    { schema: { summary: "Publish", headers: retryHeaders, body: newArticleSchema, response: { 201: articleSchema } } },
    async (request, reply) => reply.code(201).send(await publishArticle(context, callerOf(request), request.body)),
  );

  api.get(
    "/me/published",
    {
      schema: {
        summary: "The article that the caller published with an Idempotency-Key",
        querystring: z.object({ key: z.string().max(LIMITS.idempotencyKey) }),
        response: { 200: articleSchema },
      },
    },
    (request) => readArticleByKey(context.db, viewerOf(request).id, request.query.key),
  );

  api.patch(
    "/articles/:id",
    {
      schema: {
        summary: "Edit an article",
        params: idParams,
        body: articleEditSchema,
        response: { 200: articleSchema },
      },
    },
    (request) => editArticle(context, viewerOf(request), request.params.id, request.body),
  );

  api.delete(
    "/articles/:id",
    { schema: { summary: "Delete an article", params: idParams, response: NO_CONTENT } },
    (request, reply) => noContent(reply, deleteArticle(context, viewerOf(request), request.params.id)),
  );
}
