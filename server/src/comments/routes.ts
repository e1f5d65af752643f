import {
  commentedArticleSchema,
  commentSchema,
  lastSeenCommentSchema,
  newCommentSchema,
  pageQuerySchema,
  pageSchema,
  threadPageSchema,
  threadQuerySchema,
} from "@tenvotes/contract";

import type { Context } from "../context";
import { callerOf, viewerOf } from "../http/access";
import { idParams, NO_CONTENT, noContent, retryHeaders, type Api } from "../http/api";
import { listCommented } from "./home";
import { postComment } from "./post";
import { listComments } from "./thread";
import { markCommentsSeen } from "./unseen";
import { withVotesOf } from "./voted";
import { deleteComment } from "./withdraw";

export function commentRoutes(api: Api, context: Context): void {
  api.get(
    "/articles/:id/comments",
    {
      config: { access: "guest" },
      schema: {
        summary: "An article's comments, oldest first",
        params: idParams,
        querystring: threadQuerySchema,
        response: { 200: threadPageSchema },
      },
    },
    async (request) => {
      const { viewer, params, query } = request;
      const page = await api.cached(request, async () => ({
        answer: await listComments(context.db, params.id, query),
      }));
      return viewer ? withVotesOf(context.db, viewer.id, page) : page;
    },
  );

  api.post(
    "/comments",
    { schema: { summary: "Comment", headers: retryHeaders, body: newCommentSchema, response: { 201: commentSchema } } },
    async (request, reply) => reply.code(201).send(await postComment(context, callerOf(request), request.body)),
  );

  api.delete(
    "/comments/:id",
    { schema: { summary: "Delete one's comment, or one under one's article", params: idParams, response: NO_CONTENT } },
    (request, reply) => noContent(reply, deleteComment(context, viewerOf(request), request.params.id)),
  );

  api.get(
    "/home/comments",
    {
      schema: {
        summary: "One's own articles with unseen comments by others",
        querystring: pageQuerySchema,
        response: { 200: pageSchema(commentedArticleSchema) },
      },
    },
    (request) => listCommented(context.db, viewerOf(request).id, request.query.cursor),
  );

  api.post(
    "/articles/:id/comments/seen",
    {
      schema: {
        summary: "Mark the comments under one's article as seen, up to this one",
        params: idParams,
        body: lastSeenCommentSchema,
        response: NO_CONTENT,
      },
    },
    (request, reply) =>
      noContent(reply, markCommentsSeen(context, viewerOf(request), request.params.id, request.body.commentId)),
  );
}
