import AsyncStorage from "@react-native-async-storage/async-storage";

const KEY = "tenvotes.after-link";

/** A mailed link opens in a new tab or after a restart, so where its asker was going waits in storage. */
export function rememberLinkDestination(next: string | undefined): void {
  AsyncStorage.setItem(KEY, next ?? "/").catch(() => undefined);
}

export async function takeLinkDestination(): Promise<string | undefined> {
  const next = await AsyncStorage.getItem(KEY);
  await AsyncStorage.removeItem(KEY);
  return next ?? undefined;
}
