import staticFiles from "@fastify/static";
import { MEDIA_PATH } from "@tenvotes/contract";
import type { FastifyInstance } from "fastify";

import type { Context } from "../context";
import { mediaDir } from "../data-dir";
import { RequestError } from "../request-error";
import { DAY } from "../time";
import { isServed } from "./access";

export function mediaRoutes(app: FastifyInstance, { db, settings }: Context): void {
  // A day, not for good, so that a removed picture leaves caches too.
  app.register(staticFiles, { root: mediaDir(settings), serve: false, maxAge: DAY });

  app.get<{ Params: { fileName: string } }>(`${MEDIA_PATH}:fileName`, async (request, reply) => {
    if (!(await isServed(db, request.params.fileName))) throw new RequestError("not_found");
    return reply.sendFile(request.params.fileName);
  });
}
