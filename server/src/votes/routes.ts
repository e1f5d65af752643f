import { articleTallySchema, commentTallySchema, voteSchema } from "@tenvotes/contract";

import type { Context } from "../context";
import { callerOf } from "../http/access";
import { idParams, retryHeaders, type Api } from "../http/api";
import { voteOnArticle, voteOnComment } from "./vote";

export function voteRoutes(api: Api, context: Context): void {
  const input = { params: idParams, headers: retryHeaders, body: voteSchema };

  api.post(
    "/articles/:id/vote",
    { schema: { ...input, summary: "Give an article a plus or a minus", response: { 200: articleTallySchema } } },
    (request) => voteOnArticle(context, callerOf(request), request.params.id, request.body.value),
  );

  api.post(
    "/comments/:id/vote",
    { schema: { ...input, summary: "Vote on a comment, once", response: { 200: commentTallySchema } } },
    (request) => voteOnComment(context, callerOf(request), request.params.id, request.body.value),
  );
}
