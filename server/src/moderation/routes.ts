import {
  banEndSchema,
  banSchema,
  idSchema,
  newReportSchema,
  pageQuerySchema,
  pageSchema,
  removalSchema,
  reportSchema,
} from "@tenvotes/contract";
import * as z from "zod";

import type { Context } from "../context";
import { callerOf } from "../http/access";
import { idParams, NO_CONTENT, noContent, retryHeaders, type Api } from "../http/api";
import { banUser, dismissReport, removeContent } from "./actions";
import { listOpenReports } from "./queue";
import { fileReport } from "./report";

export function moderationRoutes(api: Api, context: Context): void {
  const config = { access: "moderator" as const };

  api.post(
    "/reports",
    {
      schema: {
        summary: "Report an article, a comment or a user",
        headers: retryHeaders,
        body: newReportSchema,
        response: { 201: z.object({ id: idSchema }) },
      },
    },
    async (request, reply) => reply.code(201).send(await fileReport(context, callerOf(request), request.body)),
  );

  api.get(
    "/moderation/reports",
    {
      config,
      schema: {
        summary: "Open reports, oldest first",
        querystring: pageQuerySchema,
        response: { 200: pageSchema(reportSchema) },
      },
    },
    (request) => listOpenReports(context.db, request.query.cursor),
  );

  api.post(
    "/moderation/reports/:id/dismiss",
    { config, schema: { summary: "Dismiss a report", params: idParams, response: NO_CONTENT } },
    (request, reply) => noContent(reply, dismissReport(context.db, request.params.id)),
  );

  api.post(
    "/moderation/remove",
    { config, schema: { summary: "Remove an article or a comment", body: removalSchema, response: NO_CONTENT } },
    (request, reply) => noContent(reply, removeContent(context, request.body)),
  );

  api.post(
    "/moderation/ban",
    { config, schema: { summary: "Ban a user for 24 hours", body: banSchema, response: { 200: banEndSchema } } },
    (request) => banUser(context, request.body),
  );
}
