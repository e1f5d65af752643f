import debounce from "lodash.debounce";

const QUIET_MS = 2000;
const LONGEST_WAIT_MS = 15_000;

/** Installs the service worker once the page has stopped loading things, since it fetches the rest of the app. */
export function prepareOfflineStart(): void {
  // Browsers have no workers on plain http, except at localhost.
  if (__DEV__ || !("serviceWorker" in navigator)) return;
  const registerWhenQuiet = debounce(register, QUIET_MS, { maxWait: LONGEST_WAIT_MS });
  const loads = new PerformanceObserver(registerWhenQuiet);
  loads.observe({ type: "resource", buffered: true });

  function register(): void {
    loads.disconnect();
    // The app works without it, and the next visit tries again.
    navigator.serviceWorker.register("/service-worker.js").catch(() => {});
  }
}
