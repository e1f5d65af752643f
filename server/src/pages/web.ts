import { relative, sep } from "node:path";

import staticFiles from "@fastify/static";
import { APP_ONLY_SCREENS } from "@tenvotes/contract";
import type { FastifyInstance } from "fastify";

/** Files in these folders have a hash of their content in their name. */
const HASHED_FOLDERS = ["_expo", "assets"];

/** Serves the app's web build. A screen that has no page of the server's gets the app's empty one. */
export async function serveWeb(app: FastifyInstance, root: string): Promise<void> {
  await app.register(staticFiles, {
    root,
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply, path) {
      const [folder = ""] = relative(root, path).split(sep);
      const isHashed = HASHED_FOLDERS.includes(folder);
      reply.header("cache-control", isHashed ? "public, max-age=31536000, immutable" : "no-cache");
      if (folder.startsWith("index.html")) reply.header("x-robots-tag", "noindex");
    },
  });

  for (const path of APP_ONLY_SCREENS.flatMap((screen) => [screen, `${screen}/`])) {
    app.get(path, (_request, reply) => reply.sendFile("index.html"));
  }
}
