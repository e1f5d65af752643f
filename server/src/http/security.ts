import cors from "@fastify/cors";
import type { FastifyInstance } from "fastify";
import helmet from "helmet";

import type { Settings } from "../settings";

const SELF = "'self'";

/** `scriptSources` are the digests of the inline scripts that may run. */
export function secure(app: FastifyInstance, { publicUrl }: Settings, scriptSources: string[]): void {
  // Not through Fastify's plugin, which reads these options anew for every request.
  const setHeaders = helmet({
    contentSecurityPolicy: {
      // The defaults would upgrade requests to https, which breaks a server on a home network.
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        scriptSrc: [SELF, ...scriptSources],
        // react-native-web writes its styles inline.
        styleSrc: [SELF, "'unsafe-inline'"],
        // A picked picture is read from memory before it is uploaded.
        imgSrc: [SELF, "blob:", "data:"],
        connectSrc: [SELF, "blob:", "data:"],
        objectSrc: ["'none'"],
        baseUri: [SELF],
        formAction: [SELF],
        frameAncestors: ["'none'"],
      },
    },
    strictTransportSecurity: publicUrl.startsWith("https:") && { includeSubDomains: false },
    crossOriginResourcePolicy: { policy: "cross-origin" },
    xFrameOptions: { action: "deny" },
  });
  app.addHook("onRequest", (request, reply, done) => setHeaders(request.raw, reply.raw, () => done()));

  // Any origin may call: there are no cookies, so a page acts only with a token that it was given.
  app.register(cors, {
    origin: "*",
    methods: ["GET", "HEAD", "POST", "PUT", "PATCH", "DELETE"],
    exposedHeaders: ["Retry-After"],
    maxAge: 7200,
    strictPreflight: false,
  });
}
