import { router } from "expo-router";

import { currentSession } from "@/storage/session-store";

/** Opens Sign-in, which afterwards leads to `next`. */
export function openSignIn(next?: string): void {
  router.push({ pathname: "/sign-in", params: next ? { next } : {} });
}

/** Runs a write action, or takes a guest to Sign-in and then back to `here`. */
export function whenSignedIn(here: string, action: () => void): void {
  if (currentSession.get()) action();
  else openSignIn(here);
}

/** Leaves the sign-in screens. `next` comes from the address bar, so only a path of ours counts. */
export function continueTo(next: string | null | undefined): void {
  router.dismissTo(next && /^\/(?![/\\])/.test(next) ? next : "/");
}
