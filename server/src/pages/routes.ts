import type { Context } from "../context";
import type { Api } from "../http/api";
import { cacheAnswers } from "../http/cache";
import { appLinkRoutes } from "./app-links";
import { createDocumentSender } from "./documents";
import { htmlRoutes } from "./html/routes";
import { readWebBuild } from "./html/web-build";
import { monsterRoutes } from "./monsters";
import { robotsRoutes } from "./robots";
import { serveWeb } from "./web";
import { atomRoutes } from "./xml/atom";
import { sitemapRoutes } from "./xml/sitemap";

/** Everything outside `/api` and `/media`. `webRoot` is the folder of the app's web build, if there is one. */
export async function pageRoutes(app: Api, context: Context, webRoot: string | undefined): Promise<void> {
  const send = createDocumentSender();
  cacheAnswers(app, context);
  htmlRoutes(app, context, send, await readWebBuild(webRoot));
  atomRoutes(app, context, send);
  sitemapRoutes(app, context, send);
  monsterRoutes(app, context, send);
  robotsRoutes(app, context.settings);
  appLinkRoutes(app, context.settings);
  if (webRoot) await serveWeb(app, webRoot);
}
