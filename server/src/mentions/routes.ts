import {
  authorSchema,
  idSchema,
  liveMentionsSchema,
  liveQuerySchema,
  notificationPageSchema,
  pageQuerySchema,
  pageSchema,
  seenCommentsSchema,
} from "@tenvotes/contract";
import * as z from "zod";

import type { Context } from "../context";
import { viewerOf } from "../http/access";
import { idParams, NO_CONTENT, noContent, type Api } from "../http/api";
import { listNotifications } from "./inbox";
import { watchInbox, type LiveCall } from "./live";
import { markAllNotificationsRead, markCommentsSeen, markNotificationRead } from "./mark-read";
import { listMuted, mute, unmute } from "./mutes";

function liveRoute(api: Api, context: Context): void {
  const waiting = new Set<LiveCall>();
  let isClosing = false;

  api.addHook("preClose", async () => {
    isClosing = true;
    waiting.forEach((call) => call.release());
    await Promise.allSettled([...waiting].map((call) => call.answer));
  });

  api.get(
    "/notifications/live",
    {
      // One for each open app. A change wakes them all at once, so further ones wait for a place.
      config: { atOnce: 64 },
      schema: {
        summary: "Wait up to 25 s for the notifications to differ from a version",
        querystring: liveQuerySchema,
        response: { 200: liveMentionsSchema },
      },
    },
    (request, reply) => {
      const call = watchInbox(context, viewerOf(request), isClosing ? undefined : request.query.version);
      waiting.add(call);
      reply.raw.once("close", call.release);
      return call.answer.finally(() => waiting.delete(call));
    },
  );
}

function inboxRoutes(api: Api, context: Context): void {
  api.get(
    "/notifications",
    {
      schema: {
        summary: "Mentions, newest first",
        querystring: pageQuerySchema,
        response: { 200: notificationPageSchema },
      },
    },
    (request) => listNotifications(context.db, viewerOf(request).id, request.query.cursor),
  );

  api.post("/notifications/read", { schema: { summary: "Mark all as read", response: NO_CONTENT } }, (request, reply) =>
    noContent(reply, markAllNotificationsRead(context, viewerOf(request).id)),
  );

  api.post(
    "/notifications/seen",
    {
      schema: { summary: "Mark the mentions in some comments as read", body: seenCommentsSchema, response: NO_CONTENT },
    },
    (request, reply) => noContent(reply, markCommentsSeen(context, viewerOf(request).id, request.body.commentIds)),
  );

  api.post(
    "/notifications/:id/read",
    { schema: { summary: "Mark one as read", params: idParams, response: NO_CONTENT } },
    (request, reply) => noContent(reply, markNotificationRead(context, viewerOf(request).id, request.params.id)),
  );
}

function muteRoutes(api: Api, context: Context): void {
  const params = z.object({ userId: idSchema });

  api.get(
    "/mutes",
    { schema: { summary: "Muted people", querystring: pageQuerySchema, response: { 200: pageSchema(authorSchema) } } },
    (request) => listMuted(context.db, viewerOf(request).id, request.query.cursor),
  );

  api.put(
    "/mutes/:userId",
    { schema: { summary: "Mute someone's mentions", params, response: NO_CONTENT } },
    (request, reply) => noContent(reply, mute(context, viewerOf(request), request.params.userId)),
  );

  api.delete("/mutes/:userId", { schema: { summary: "Unmute", params, response: NO_CONTENT } }, (request, reply) =>
    noContent(
      reply,
      context.atomically((db) => unmute(db, viewerOf(request).id, request.params.userId)),
    ),
  );
}

export function mentionRoutes(api: Api, context: Context): void {
  liveRoute(api, context);
  inboxRoutes(api, context);
  muteRoutes(api, context);
}
