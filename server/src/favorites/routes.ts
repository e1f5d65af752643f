import { favoriteQuerySchema, favoriteSchema, idSchema, pageQuerySchema, pageSchema } from "@tenvotes/contract";
import * as z from "zod";

import type { Context } from "../context";
import { viewerOf } from "../http/access";
import { NO_CONTENT, noContent, type Api } from "../http/api";
import { addFavorite, listFavorites, removeFavorite } from "./favorites";

export function favoriteRoutes(api: Api, context: Context): void {
  const params = z.object({ articleId: idSchema });

  api.get(
    "/favorites",
    {
      schema: {
        summary: "Favorites, the last added first",
        querystring: pageQuerySchema,
        response: { 200: pageSchema(favoriteSchema) },
      },
    },
    (request) => listFavorites(context.db, viewerOf(request).id, request.query.cursor),
  );

  api.put(
    "/favorites/:articleId",
    { schema: { summary: "Add a favorite", params, querystring: favoriteQuerySchema, response: NO_CONTENT } },
    (request, reply) =>
      noContent(reply, addFavorite(context, viewerOf(request), request.params.articleId, request.query.place)),
  );

  api.delete(
    "/favorites/:articleId",
    { schema: { summary: "Remove a favorite", params, response: NO_CONTENT } },
    (request, reply) =>
      noContent(
        reply,
        context.atomically((db) => removeFavorite(db, viewerOf(request).id, request.params.articleId)),
      ),
  );
}
