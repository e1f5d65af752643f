import { SESSION_KEY } from "@tenvotes/contract";

import { observable, useObservable } from "@/utils/observable";

import { secretStore } from "./secret-store";

/** The user's id is kept beside the token, so that their drafts open offline. */
export interface Session {
  token: string;
  userId: string;
}

export const currentSession = observable<Session | null>(null);

/** Null for a guest. Known offline too. */
export function useSession(): Session | null {
  return useObservable(currentSession);
}

export async function readStoredSession(): Promise<Session | null> {
  const stored = await secretStore.read(SESSION_KEY);
  return stored === null ? null : (JSON.parse(stored) as Session);
}

export function storeSession(session: Session | null): Promise<void> {
  return session ? secretStore.write(SESSION_KEY, JSON.stringify(session)) : secretStore.erase(SESSION_KEY);
}

export function watchStoredSession(onChange: () => void): () => void {
  return secretStore.watch(SESSION_KEY, onChange);
}
