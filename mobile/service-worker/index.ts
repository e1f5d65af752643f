// The web app's service worker. It stores the files of one release, and nothing else.
import { clientsClaim } from "workbox-core";
import { enable as enableNavigationPreload } from "workbox-navigation-preload";
import { addRoute, precache, type PrecacheEntry } from "workbox-precaching";
import { NavigationRoute, registerRoute } from "workbox-routing";

import { openScreen } from "./open-screen";

/** Filled in by the build. */
declare const RELEASE_FILES: PrecacheEntry[];
declare const self: ServiceWorkerGlobalScope;

interface InstallEvent extends ExtendableEvent {
  addRoutes?(rules: { condition: { urlPattern: string }; source: "network" }[]): Promise<void>;
}

const NOT_SCREENS = [
  /^\/(api|media)([/?]|$)/,
  // A file of the community, a person or a tag, such as a feed or a sitemap. `/tag/node.js` is a screen.
  /^(\/(u|tag)\/[^/?]+)?\/[^/?]*\./,
];

/** Where the browser can, these do not even wake the worker. */
const BYPASSING = ["/api/*", "/media/*", "/feed.xml", "/*/*/feed.xml", "/sitemap*"];

self.addEventListener("install", (event: InstallEvent) => {
  void event.addRoutes?.(BYPASSING.map((urlPattern) => ({ condition: { urlPattern }, source: "network" })));
});

precache(RELEASE_FILES);
// The browser asks for a page while the worker is still starting.
enableNavigationPreload();
// Before the files' route, which would answer `/` with the stored index.html.
registerRoute(new NavigationRoute(openScreen, { denylist: NOT_SCREENS }));
addRoute();

// A new release does not wait for old tabs to close. They run on as they are: nothing reloads them.
void self.skipWaiting();
clientsClaim();
