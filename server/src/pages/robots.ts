import { PRIVATE_SCREENS } from "@tenvotes/contract";
import type { FastifyInstance } from "fastify";

import { API_PATH } from "../http/api";
import type { Settings } from "../settings";

export function robotsRoutes(app: FastifyInstance, settings: Settings): void {
  const rules = [`${API_PATH}/`, ...PRIVATE_SCREENS].map((path) => `Disallow: ${path}\n`).join("");
  app.get("/robots.txt", async () => `User-agent: *\n${rules}\nSitemap: ${settings.publicUrl}/sitemap.xml\n`);
}
