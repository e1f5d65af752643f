import { router, useFocusEffect, useNavigation } from "expo-router";
import { useEffect } from "react";

import { currentSession, watchStoredSession } from "@/storage/session-store";
import { forgetSignInIntent, signInIntent, type SignInIntent } from "@/storage/sign-in-intent";

/** Opens Sign-in, which afterwards leads to `next`. */
export function openSignIn(next?: string, intent?: SignInIntent): void {
  forgetSignInIntent();
  signInIntent.set(intent);
  router.navigate({ pathname: "/sign-in", params: next ? { next } : {} });
}

/** Runs a write action, or takes a guest to Sign-in and then back to `here`, with `intent` done for them. */
export function whenSignedIn(here: string, action: () => void, intent?: SignInIntent): void {
  if (currentSession.get()) action();
  else openSignIn(here, intent);
}

/** Closes what lies above `next`. It may come from the address bar, so only a path of ours counts. */
export function continueTo(next: string | null | undefined): void {
  router.dismissTo(next && /^\/(?![/\\])/.test(next) ? next : "/");
}

function isSignInForm(route: { name: string } | undefined): boolean {
  return route?.name === "sign-in" || route?.name === "sign-up";
}

/**
 * Gives the way out of the sign-in screens. An inner screen that opened them is uncovered exactly as it was, since
 * going to its address would drop its other parameters. From the tabs, and after a reload, the way leads to `next`.
 */
export function useLeaveSignIn(next: string | undefined): () => void {
  const navigation = useNavigation();
  return () => {
    if (!navigation.isFocused()) return;
    const routes = navigation.getState()?.routes ?? [];
    let first = routes.length - 1;
    while (isSignInForm(routes[first - 1])) first--;
    const opener = routes[first]?.name === "link" ? undefined : routes[first - 1];
    if (opener && opener.name !== "(tabs)") router.dismiss(routes.length - first);
    else continueTo(next);
  };
}

/** For Sign-in and Sign-up: backing out forgets the intent, and a link used in another tab leads on in this one too. */
export function useSignInForm(next: string | undefined): () => void {
  const navigation = useNavigation();
  const leave = useLeaveSignIn(next);
  useFocusEffect(() => watchStoredSession(leave));
  useEffect(
    () => () => {
      if (navigation.getState()?.routes.some(isSignInForm) === false) forgetSignInIntent();
    },
    [navigation],
  );
  return leave;
}
