import "./plural-rules";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { isolateDirection, LANGUAGES, PRODUCT_NAME, type Language } from "@tenvotes/contract";
import { getLocales } from "expo-localization";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import { writeMakingRoom } from "@/storage/device-store";

import { en } from "./en";
import { ru } from "./ru";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const CHOSEN_KEY = "tenvotes.language";
const ACCOUNT_KEY = "tenvotes.account-language";

function firstKnown(codes: (string | null)[]): Language {
  return codes.find((code): code is Language => LANGUAGES.some((known) => known === code)) ?? "en";
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: "en",
  resources: { en: { translation: en }, ru: { translation: ru } },
  // A title or reason inside a sentence cannot turn the words around it.
  interpolation: { escapeValue: true, escape: isolateDirection, defaultVariables: { product: PRODUCT_NAME } },
});

export function currentLanguage(): Language {
  return firstKnown([i18n.language]);
}

/** The language chosen on this device, or else that of its last account, or else the device's own. */
export async function restoreLanguage(): Promise<void> {
  const deviceCodes = getLocales().map((locale) => locale.languageCode);
  const stored = await Promise.all([CHOSEN_KEY, ACCOUNT_KEY].map((key) => AsyncStorage.getItem(key)));
  await i18n.changeLanguage(firstKnown([...stored, ...deviceCodes]));
}

export async function chooseLanguage(language: Language): Promise<void> {
  await i18n.changeLanguage(language);
  await writeMakingRoom(CHOSEN_KEY, language);
}

/** At sign-in. A language that was chosen on this device wins. */
export async function adoptAccountLanguage(language: Language): Promise<void> {
  if (await AsyncStorage.getItem(CHOSEN_KEY)) return;
  await i18n.changeLanguage(language);
  await writeMakingRoom(ACCOUNT_KEY, language);
}
