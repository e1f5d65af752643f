import { APP_LINK_PATHS, atomRoute } from "@tenvotes/contract";
import type { FastifyInstance } from "fastify";

import type { Settings } from "../settings";

/** The files by which iOS and Android check that this domain's links may open the app. */
export function appLinkRoutes(app: FastifyInstance, { appleAppId, androidApp }: Settings): void {
  if (appleAppId) {
    // The first component that matches decides.
    const components = [{ "/": atomRoute("*"), exclude: true }, ...APP_LINK_PATHS.map((path) => ({ "/": path }))];
    app.get("/.well-known/apple-app-site-association", async () => ({
      applinks: { details: [{ appIDs: [appleAppId], components }] },
    }));
  }
  if (androidApp) {
    app.get("/.well-known/assetlinks.json", async () => [
      {
        relation: ["delegate_permission/common.handle_all_urls"],
        target: {
          namespace: "android_app",
          package_name: androidApp.id,
          sha256_cert_fingerprints: androidApp.fingerprints,
        },
      },
    ]);
  }
}
