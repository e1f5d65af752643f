import multipart from "@fastify/multipart";
import { LIMITS, pictureSchema } from "@tenvotes/contract";
import type { FastifyRequest } from "fastify";
import { LRUCache } from "lru-cache";
import pLimit, { type LimitFunction } from "p-limit";
import * as z from "zod";

import type { Context } from "../context";
import { viewerOf } from "../http/access";
import type { Api } from "../http/api";
import { invalidField, RequestError } from "../request-error";
import { storePicture } from "./upload";

/** Each upload is held in memory until its turn to be converted. Further ones wait unread on their sockets. */
const UPLOADS_IN_MEMORY = 6;
/** So that one person's slow connections cannot take every place. */
const UPLOADS_OF_ONE_USER = 2;

async function readUpload(request: FastifyRequest): Promise<Buffer> {
  try {
    const part = await request.file();
    const upload = await part?.toBuffer();
    if (upload && part?.fieldname === "file") return upload;
  } catch (error) {
    // Any other failure means that the form is missing or cut short.
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) throw new RequestError("too_large");
  }
  throw invalidField("file", "required");
}

export function uploadRoutes(api: Api, context: Context): void {
  const receiving = pLimit(UPLOADS_IN_MEMORY);
  const turns = new LRUCache<string, LimitFunction>({ max: 1000, memoMethod: () => pLimit(UPLOADS_OF_ONE_USER) });
  api.register(multipart, { limits: { fileSize: LIMITS.pictureBytes, parts: 10, fieldSize: 1024 } });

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
    },
    async (request, reply) => {
      const viewer = viewerOf(request);
      // A connection is also silent while its upload waits for the server, and is then not to be dropped as idle.
      let isReading = false;
      reply.raw.on("timeout", () => isReading && reply.raw.destroy());
      const picture = await turns.memo(viewer.id)(receiving, async () => {
        // The form of a client that left while waiting would never end.
        if (request.raw.destroyed) throw invalidField("file", "required");
        isReading = true;
        const upload = await readUpload(request);
        isReading = false;
        return storePicture(context, viewer, upload);
      });
      return reply.code(201).send(picture);
    },
  );
}
