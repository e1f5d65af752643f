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

const DATA_FOLDERS = ["api", "media"];

const NOT_SCREENS = [
  new RegExp(`^/(${DATA_FOLDERS.join("|")})([/?]|$)`),
  // The community's feed, robots.txt, .well-known and the like. Further down, `/tag/node.js` is a screen.
  /^\/[^/?]*\./,
  /^\/sitemap/,
  /^\/(u|tag)\/[^/?]+\/feed\.xml/,
];

// Where the browser can, calls and pictures do not even wake the worker.
self.addEventListener("install", (event: InstallEvent) => {
  void event.addRoutes?.(DATA_FOLDERS.map((name) => ({ condition: { urlPattern: `/${name}/*` }, source: "network" })));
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
