import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { act } from "react";

import { closeApp, community, fill, openApp, press, see, setAppState } from "@/testing/app";

const DELETED = "Your account is deleted";
const UNKNOWN = /has not said whether the account was deleted/;

let anna;

async function onDevice() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

async function expectDraft(isKept) {
  await waitFor(async () => expect((await onDevice()).includes("Unfinished words")).toBe(isKept));
}

async function deleteAccount() {
  await press("Delete account");
  await press("Delete for good");
}

beforeEach(async () => {
  anna = await community.join("anna");
  await openApp("/editor", anna);
  await fill("Body", "Unfinished words");
  await expectDraft(true);
  await act(async () => router.push("/settings"));
  await screen.findByLabelText("Notification address");
});

test.each([
  ["arrives", () => {}],
  ["is lost", () => community.faults.loseAnswer("DELETE /api/me")],
])("when the answer %s, the account is said to be gone and its drafts are erased", async (_name, arrange) => {
  arrange();
  await deleteAccount();
  await see(DELETED);
  await see("Nothing new yet");
  expect(screen.queryByText(/drafts are kept/)).toBeNull();
  await expectDraft(false);
  expect(await onDevice()).not.toContain(anna.id);
});

test.each([
  ["a restart", () => (closeApp(), openApp("/sections"))],
  ["a return to the app", () => setAppState("background").then(() => setAppState("active"))],
])("with no word from the server the drafts stay, until it confirms after %s", async (_name, comeBack) => {
  community.faults.loseAnswer("DELETE /api/me");
  community.faults.fail("GET /api/accounts");
  await deleteAccount();
  await see(UNKNOWN);
  await expectDraft(true);

  community.faults.clear();
  await comeBack();
  await see(DELETED);
  await expectDraft(false);
});

test("a deletion that never arrived leaves the account, its session and its drafts", async () => {
  community.network.up = false;
  await deleteAccount();
  await see(UNKNOWN);
  closeApp();

  community.network.up = true;
  await openApp("/settings");
  await see("You sign in as anna@example.org.");
  await expectDraft(true);
});

test("a deletion with an ended session says that nothing was deleted", async () => {
  await anna.post("/auth/logout");
  await deleteAccount();
  await see(/the account was not deleted/);
  await expectDraft(true);
});

test.each([
  ["answers", () => {}],
  ["cannot be asked", () => community.faults.fail("GET /api/accounts")],
])("a bare 401 erases nothing when the server %s", async (_name, arrange) => {
  arrange();
  await anna.post("/auth/logout");
  await press("English", "radio");
  await see("Your session has ended. Sign in again; your drafts are kept.");
  await expectDraft(true);
});
