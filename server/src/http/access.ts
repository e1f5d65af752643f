import type { FastifyRequest } from "fastify";

import { RequestError } from "../request-error";
import type { Viewer } from "../viewer";
import type { Caller } from "../writes/idempotency";
import type { Api } from "./api";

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

export function bearerToken(request: FastifyRequest): string | undefined {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
}

export function viewerOf(request: FastifyRequest): Viewer {
  if (!request.viewer) throw new RequestError("unauthenticated");
  return request.viewer;
}

export type ViewerFinder = (token: string, request: FastifyRequest) => Promise<Viewer | null>;

export function guardAccess(api: Api, findViewer: ViewerFinder): void {
  api.decorateRequest("viewer", null);

  api.addHook("onRequest", async (request) => {
    const { access } = request.routeOptions.config;
    if (access === "anyone" || (access === "guest" && !request.headers.authorization)) return;
    const token = bearerToken(request);
    request.viewer = token ? await findViewer(token, request) : null;
    viewerOf(request);
  });

  // Permission is checked after the shape of the input.
  api.addHook("preHandler", (request, _reply, done) => {
    const isRefused = request.routeOptions.config.access === "moderator" && request.viewer?.role !== "moderator";
    done(isRefused ? new RequestError("forbidden") : undefined);
  });
}

export function callerOf(request: FastifyRequest): Caller {
  return { viewer: viewerOf(request), idempotencyKey: request.headers["idempotency-key"] as string | undefined };
}
