import { currentSession, type Session } from "@/storage/session-store";
import { useObservable } from "@/utils/observable";

/** Null for a guest. Known offline too. */
export function useSession(): Session | null {
  return useObservable(currentSession);
}
