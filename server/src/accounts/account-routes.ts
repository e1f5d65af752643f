import {
  accountStatusSchema,
  mailedTokenSchema,
  meSchema,
  passwordChangeSchema,
  settingsChangeSchema,
} from "@tenvotes/contract";
import * as z from "zod";

import type { Context } from "../context";
import { bearerToken, viewerOf } from "../http/access";
import { idParams, NO_CONTENT, noContent, type Api } from "../http/api";
import { networkOf } from "../http/network";
import { orNotFound } from "../request-error";
import { changePassword } from "./change-password";
import { meOf } from "./me";
import { changeSettings, unsubscribe, verifyAddress } from "./notification-address";
import { findViewer } from "./sessions";
import { selectUser } from "./users";

const tokenQuery = z.object(mailedTokenSchema.shape);

export function accountRoutes(api: Api, context: Context): void {
  api.get("/me", { schema: { summary: "The caller's account", response: { 200: meSchema } } }, async (request) => {
    const viewer = viewerOf(request);
    return meOf(await selectUser.first(context.db, { id: viewer.id }), viewer, context.clock.now());
  });

  // It needs no session, because a deleted account has none.
  api.get(
    "/accounts/:id/status",
    {
      config: { access: "anyone" },
      schema: { summary: "Whether an account was deleted", params: idParams, response: { 200: accountStatusSchema } },
    },
    async (request) => ({ deleted: orNotFound(await selectUser.first(context.db, request.params)).username === null }),
  );

  api.patch(
    "/me",
    { schema: { summary: "Change settings", body: settingsChangeSchema, response: { 200: meSchema } } },
    (request) => changeSettings(context, viewerOf(request), request.body),
  );

  api.put(
    "/me/password",
    {
      // It has a queue of its own, and must read the current password on arrival.
      config: { atOnce: Infinity },
      schema: { summary: "Set the password and end other sessions", body: passwordChangeSchema, response: NO_CONTENT },
    },
    (request, reply) => noContent(reply, changePassword(context, viewerOf(request), request.body, networkOf(request))),
  );

  api.post(
    "/me/email/verify",
    {
      config: { access: "anyone" },
      schema: { summary: "Verify the notification address", body: mailedTokenSchema, response: NO_CONTENT },
    },
    async (request, reply) =>
      noContent(reply, verifyAddress(context, request.body.token, await findViewer(context, bearerToken(request)))),
  );

  api.post(
    "/unsubscribe",
    {
      config: { access: "anyone" },
      schema: { summary: "Turn mention mail off (RFC 8058)", querystring: tokenQuery, response: { 200: z.object({}) } },
    },
    async (request) => {
      await unsubscribe(context, request.query.token);
      return {};
    },
  );

  // Mail scanners open links, so a GET only leads to the page with the button.
  api.get(
    "/unsubscribe",
    {
      config: { access: "anyone" },
      schema: { summary: "Go to the unsubscribe page", querystring: tokenQuery, response: { 302: z.null() } },
    },
    async (request, reply) =>
      reply.redirect(`${context.settings.publicUrl}/unsubscribe?${new URLSearchParams(request.query)}`),
  );
}
