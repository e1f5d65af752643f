import multipart from "@fastify/multipart";
import { LIMITS, pictureSchema } from "@tenvotes/contract";
import * as z from "zod";

import type { Context } from "../context";
import { viewerOf } from "../http/access";
import type { Api } from "../http/api";
import { queueForEachKey } from "../writes/queues";
import { refuseIfBanned } from "../writes/write-as";
import { discardUnread, fileChunksOf, FORM_LIMITS, refuseIfDeclaredTooLarge } from "./form";
import { Spool } from "./spool";
import { storePicture } from "./upload";

const SPOOL_BYTES = 1000 * 1024 * 1024;

export function uploadRoutes(api: Api, context: Context): void {
  const spool = new Spool(context.settings.dataDir, SPOOL_BYTES);
  // So that one person cannot fill the spool. Their further uploads wait unread on their sockets.
  const receiving = queueForEachKey(LIMITS.picturesPerArticle);
  api.register(multipart, { limits: FORM_LIMITS });

  api.post(
    "/images",
    {
      schema: {
        summary: "Upload a JPEG, PNG or WebP picture",
        consumes: ["multipart/form-data"],
        body: z.object({ file: z.file() }),
        response: { 201: pictureSchema },
      },
      // The schema only describes the form, which arrives as a stream.
      validatorCompiler: () => () => true,
      onSend: discardUnread,
    },
    async (request, reply) => {
      const viewer = viewerOf(request);
      refuseIfDeclaredTooLarge(request);
      refuseIfBanned(viewer, context.clock.now());
      // A connection is also silent while its upload waits for the server, and is then not to be dropped as idle.
      reply.raw.on("timeout", () => request.raw.readableFlowing && !request.raw.complete && reply.raw.destroy());
      const sender = { chunks: fileChunksOf(request), drop: () => reply.raw.destroy() };
      const picture = await receiving(viewer.id, () =>
        spool.hold(sender, (read) => storePicture(context, viewer, read)),
      );
      return reply.code(201).send(picture);
    },
  );
}
