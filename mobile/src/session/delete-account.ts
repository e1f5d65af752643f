import { useMutation } from "@tanstack/react-query";

import { CallFailure, failedWith } from "@/api/call-failure";
import { eraseDraftsOf } from "@/drafts";
import { i18n } from "@/i18n";
import type { Write } from "@/queries/actions";
import { accountCalls } from "@/services/accounts";
import { forgetDeletion, readAskedDeletions, rememberDeletion } from "@/storage/asked-deletions";
import { ReadingLog } from "@/storage/reading-log";
import { currentSession, type Session } from "@/storage/session-store";
import { showToast } from "@/utils/toasts";

import { endSession } from "./switch-session";

type Outcome = "deleted" | "kept" | "unknown";

/** Only for an account that the server has confirmed to be gone. */
async function eraseAccount(userId: string): Promise<Outcome> {
  const session = currentSession.get();
  if (session?.userId === userId) await endSession(session);
  await eraseDraftsOf(userId);
  await new ReadingLog(userId).erase();
  await forgetDeletion(userId);
  showToast({ tone: "success", text: i18n.t("settings.deleted") });
  return "deleted";
}

/** Asks the server, because neither a lost answer nor a 401 says whether the account is gone. */
async function eraseIfDeleted(userId: string): Promise<Outcome> {
  try {
    return (await accountCalls.status(userId)).deleted ? await eraseAccount(userId) : "kept";
  } catch (error) {
    return failedWith(error, "not_found") ? "kept" : "unknown";
  }
}

async function deleteAccount({ userId }: Session): Promise<Outcome> {
  await rememberDeletion(userId);
  try {
    await accountCalls.delete();
  } catch (error) {
    const outcome = error instanceof CallFailure && error.outcomeUnknown ? await eraseIfDeleted(userId) : "kept";
    if (outcome === "kept") throw error;
    return outcome;
  }
  return eraseAccount(userId);
}

/** `onDeleted` runs even though the end of the session has mounted the screen anew. */
export function useDeleteAccount(onDeleted: () => void): Write<Session, Outcome> {
  return useMutation({ mutationFn: deleteAccount, onSuccess: (outcome) => outcome === "deleted" && onDeleted() });
}

/** At the app's start, and when the connection returns. */
export async function checkAskedDeletions(): Promise<void> {
  for (const userId of await readAskedDeletions()) {
    if ((await eraseIfDeleted(userId)) === "kept") await forgetDeletion(userId);
  }
}

/** After a 401, says what has become of the account. */
export async function explainEndedSession({ userId }: Session): Promise<void> {
  const wasAsked = (await readAskedDeletions()).includes(userId);
  const outcome = await eraseIfDeleted(userId);
  if (outcome === "deleted") return;
  if (outcome === "kept") await forgetDeletion(userId);
  const ofDeletion = outcome === "kept" ? "settings.notDeleted" : "settings.deletionUnknown";
  showToast({ tone: "warning", text: i18n.t(wasAsked ? ofDeletion : "account.sessionEnded") });
}
