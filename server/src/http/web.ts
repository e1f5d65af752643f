import { relative, sep } from "node:path";

import staticFiles from "@fastify/static";
import type { FastifyInstance } from "fastify";

import { answerNotFound } from "./errors";

/** Files in these folders have a hash of their content in their name. */
const HASHED_FOLDERS = ["_expo", "assets"];
const NEVER_A_SCREEN = new Set([...HASHED_FOLDERS, "api", "media"]);

/** Serves the app's web build. An address with no file, like `/tag/node.js`, is a screen and gets the app's page. */
export async function serveWeb(app: FastifyInstance, { root }: { root: string }): Promise<void> {
  await app.register(staticFiles, {
    root,
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply, path) {
      const [folder = ""] = relative(root, path).split(sep);
      const isHashed = HASHED_FOLDERS.includes(folder);
      reply.header("cache-control", isHashed ? "public, max-age=31536000, immutable" : "no-cache");
    },
  });

  app.setNotFoundHandler((request, reply) => {
    const [, folder = ""] = request.url.split(/[/?]/);
    const isScreen = ["GET", "HEAD"].includes(request.method) && !NEVER_A_SCREEN.has(folder);
    return isScreen ? reply.sendFile("index.html") : answerNotFound(request, reply);
  });
}
