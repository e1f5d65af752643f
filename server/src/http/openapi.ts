import swagger from "@fastify/swagger";
import { errorAnswerSchema, PRODUCT_NAME } from "@tenvotes/contract";
import type { FastifyContextConfig } from "fastify";
import { jsonSchemaTransform } from "fastify-type-provider-zod";

import manifest from "../../../package.json" with { type: "json" };
import { API_PATH, type Api } from "./api";

function securityOf({ access }: FastifyContextConfig = {}): Record<string, string[]>[] {
  if (access === "anyone") return [];
  return access === "guest" ? [{}, { session: [] }] : [{ session: [] }];
}

/** Describes every route that is added after it. */
export async function describeApi(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: PRODUCT_NAME, version: manifest.version },
      servers: [{ url: API_PATH }],
      components: { securitySchemes: { session: { type: "http", scheme: "bearer" } } },
    },
    transform(document) {
      const { schema, route } = document;
      const response = { ...(schema.response as object), default: errorAnswerSchema };
      return jsonSchemaTransform({ ...document, schema: { ...schema, response, security: securityOf(route.config) } });
    },
  });

  api.get("/openapi.json", { config: { access: "anyone" }, schema: { summary: "This description" } }, async () =>
    api.swagger(),
  );
}
