import type { Language, Me, PasswordChange, SettingsChange } from "@tenvotes/contract";

import { failedWith } from "@/api/call-failure";
import { chooseLanguage } from "@/i18n";
import { accountCalls } from "@/services/accounts";
import { currentSession } from "@/storage/session-store";

import { invalidate, useAction, useWrite, type Action, type Write } from "./actions";
import { editMe, meKey, storeMe } from "./me";

const MAILED_ACTIONS = { verify: accountCalls.verifyAddress, unsubscribe: accountCalls.unsubscribe };

export type MailedAction = keyof typeof MAILED_ACTIONS;

export function useChangeSettings(): Write<SettingsChange, Me> {
  return useWrite(async (client, change) => {
    const me = await accountCalls.changeSettings(change);
    storeMe(client, me);
    return me;
  });
}

/** The device changes at once. The account learns of it too, since mail is written in its language. */
export function useChangeLanguage(): Write<Language> {
  return useWrite(async (client, language) => {
    await chooseLanguage(language);
    if (currentSession.get()) storeMe(client, await accountCalls.changeSettings({ language }));
  });
}

export function useChangePassword(): Action<PasswordChange> {
  return useAction(async (client, change) => {
    try {
      await accountCalls.changePassword(change);
      editMe(client, { hasPassword: true });
    } catch (error) {
      // The server's clock decides, and the field that it names must be on the screen.
      if (failedWith(error, "forbidden")) {
        editMe(client, { mayResetPasswordUntil: 0, hasPassword: !error.details.fields?.password });
      }
      throw error;
    }
  });
}

/** Takes the token of a mailed link, and needs no sign-in. */
export function useMailedAction(action: MailedAction): Write<string> {
  return useWrite(async (client, token) => {
    await MAILED_ACTIONS[action](token);
    invalidate(client, meKey);
  });
}
