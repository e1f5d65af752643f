import { followedAuthorSchema, idSchema, pageQuerySchema, pageSchema } from "@tenvotes/contract";
import * as z from "zod";

import type { Context } from "../context";
import { viewerOf } from "../http/access";
import { idParams, NO_CONTENT, noContent, type Api } from "../http/api";
import { follow, markArticleRead, unfollow } from "./follow";
import { listFollowed } from "./home";

export function followRoutes(api: Api, context: Context): void {
  const params = z.object({ authorId: idSchema });

  api.put("/follows/:authorId", { schema: { summary: "Follow", params, response: NO_CONTENT } }, (request, reply) =>
    noContent(reply, follow(context, viewerOf(request), request.params.authorId)),
  );

  api.delete(
    "/follows/:authorId",
    { schema: { summary: "Unfollow", params, response: NO_CONTENT } },
    (request, reply) => noContent(reply, unfollow(context, viewerOf(request), request.params.authorId)),
  );

  api.get(
    "/home/follows",
    {
      schema: {
        summary: "Followed authors with their unread counts",
        querystring: pageQuerySchema,
        response: { 200: pageSchema(followedAuthorSchema) },
      },
    },
    (request) => listFollowed(context.db, viewerOf(request).id, request.query.cursor),
  );

  api.post(
    "/articles/:id/read",
    {
      schema: {
        summary: "Mark an article and its author's earlier ones as read",
        params: idParams,
        response: NO_CONTENT,
      },
    },
    (request, reply) =>
      noContent(
        reply,
        context.atomically((db) => markArticleRead(db, viewerOf(request).id, request.params.id)),
      ),
  );
}
