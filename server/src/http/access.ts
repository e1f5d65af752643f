import type { FastifyRequest } from "fastify";

import { findViewer, type Viewer } from "../accounts/sessions";
import type { Context } from "../context";
import type { Poster } from "../writes/post-once";
import type { Api } from "./api";
import { Refusal } from "./refusal";

/**
 * Who may make a call. A route that does not say needs a user.
 * `anyone` never reads the token; `guest` needs none, but refuses a bad one.
 */
export type Access = "anyone" | "guest" | "user" | "moderator";

declare module "fastify" {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    viewer: Viewer | null;
  }
}

export async function identify(context: Context, request: FastifyRequest): Promise<Viewer | null> {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
  return token ? findViewer(context, token) : null;
}

export function viewerOf(request: FastifyRequest): Viewer {
  if (!request.viewer) throw new Refusal("unauthenticated");
  return request.viewer;
}

export function guardAccess(api: Api, context: Context): void {
  api.decorateRequest("viewer", null);

  api.addHook("onRequest", async (request) => {
    const { access } = request.routeOptions.config;
    if (access === "anyone" || (access === "guest" && !request.headers.authorization)) return;
    request.viewer = await identify(context, request);
    viewerOf(request);
  });

  // Permission is checked after the shape of the input.
  api.addHook("preHandler", (request, _reply, done) => {
    const isRefused = request.routeOptions.config.access === "moderator" && request.viewer?.role !== "moderator";
    done(isRefused ? new Refusal("forbidden") : undefined);
  });
}

export function posterOf(request: FastifyRequest): Poster {
  return { viewer: viewerOf(request), key: request.headers["idempotency-key"] as string | undefined };
}
