import AsyncStorage from "@react-native-async-storage/async-storage";
import { waitFor } from "@testing-library/react-native";
import * as SecureStore from "expo-secure-store";

import { currentSession } from "@/storage/session-store";
import { signInAs } from "@/testing/accounts";
import { closeApp, community, openApp, press, see } from "@/testing/app";

const KEY = "tenvotes.session";
const HOME = "Follow authors to see them here";
const GUEST = "You are reading as a guest";

function failOnce(method) {
  jest.spyOn(SecureStore, method).mockRejectedValueOnce(new Error("The keychain is locked"));
}

/** Nothing outlives this but what is stored. */
async function restart(address) {
  closeApp();
  currentSession.set(null);
  await openApp(address);
}

test("the token is in the keychain alone, survives a restart, and goes at Sign out", async () => {
  await openApp("/sign-in");
  await signInAs(await community.join("anna"));
  await see(HOME);
  const { token } = JSON.parse(await SecureStore.getItemAsync(KEY));
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(token);

  await restart("/settings");
  await see("You sign in as anna@example.org.");
  await press("Sign out");
  await see("Nothing new yet");
  expect(await SecureStore.getItemAsync(KEY)).toBeNull();
});

test("a keychain that cannot be read starts a guest, and the session is there the next time", async () => {
  failOnce("getItemAsync");
  await openApp("/favorites", await community.join("anna"));
  await see(GUEST);
  await restart("/");
  await see(HOME);
});

test("a keychain that cannot be written still signs in, and says that it will not last", async () => {
  await openApp("/sign-in");
  failOnce("setItemAsync");
  await signInAs(await community.join("anna"));
  await see(/could not store your sign-in/);
  await see(HOME);
});

test("a keychain that cannot be erased still signs out, and the token that it holds is ended", async () => {
  const anna = await community.join("anna");
  await openApp("/settings", anna);
  failOnce("deleteItemAsync");
  await press("Sign out");
  await see(/could not erase your stored sign-in/);
  await waitFor(() => expect(anna.read("/me")).rejects.toThrow("unauthenticated"));
  await restart("/favorites");
  await see(GUEST);
});
