import {
  credentialsSchema,
  linkPreviewSchema,
  linkRedemptionSchema,
  linkRequestSchema,
  mailedTokenSchema,
  redeemedLinkSchema,
  signedInSchema,
  signUpSchema,
} from "@tenvotes/contract";
import * as z from "zod";

import type { Context } from "../context";
import { bearerToken, viewerOf } from "../http/access";
import { NO_CONTENT, noContent, type Api } from "../http/api";
import { languageOf } from "../http/language";
import { networkOf } from "../http/network";
import { limitClients } from "./client-limit";
import { previewLink, redeemLink, requestLink } from "./link-sign-in";
import { signIn } from "./password-sign-in";
import { endSession, findViewer } from "./sessions";
import { signUp } from "./sign-up";

export function signInRoutes(api: Api, context: Context): void {
  const limited = { config: { access: "anyone" as const }, onRequest: limitClients(context) };

  api.post(
    "/auth/signup",
    { ...limited, schema: { summary: "Sign up", body: signUpSchema, response: { 201: signedInSchema } } },
    async (request, reply) =>
      reply
        .code(201)
        .send(await signUp(context, { language: languageOf(request), ...request.body }, networkOf(request))),
  );

  api.post(
    "/auth/login",
    {
      ...limited,
      // It waits in its account's queue. Waiting in its network's too would hold up other people there.
      config: { ...limited.config, atOnce: Infinity },
      schema: { summary: "Sign in", body: credentialsSchema, response: { 200: signedInSchema } },
    },
    (request) => signIn(context, request.body, networkOf(request)),
  );

  api.post(
    "/auth/link",
    {
      ...limited,
      schema: { summary: "Mail a sign-in link", body: linkRequestSchema, response: { 202: z.object({}) } },
    },
    async (request, reply) => {
      await requestLink(context, request.body.email, languageOf(request));
      return reply.code(202).send({});
    },
  );

  api.post(
    "/auth/link/preview",
    {
      ...limited,
      schema: {
        summary: "What a link would do, without using it",
        body: mailedTokenSchema,
        response: { 200: linkPreviewSchema },
      },
    },
    async (request) => previewLink(context, request.body.token, await findViewer(context, bearerToken(request))),
  );

  api.post(
    "/auth/link/redeem",
    {
      ...limited,
      schema: { summary: "Sign in or up by a link", body: linkRedemptionSchema, response: { 200: redeemedLinkSchema } },
    },
    async (request) =>
      redeemLink(context, request.body, {
        viewer: await findViewer(context, bearerToken(request)),
        language: languageOf(request),
      }),
  );

  api.post("/auth/logout", { schema: { summary: "End this session", response: NO_CONTENT } }, (request, reply) =>
    noContent(reply, endSession(context.db, viewerOf(request))),
  );
}
