import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { act } from "react";

import { accountCache } from "@/queries/account-cache";
import { linkFor, signInAs } from "@/testing/accounts";
import { community, fill, openApp, press, see } from "@/testing/app";

let anna, boris;

beforeEach(async () => {
  anna = await community.join("anna");
  boris = await community.join("boris");
});

async function onDevice() {
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return JSON.stringify([stored, accountCache.get().client.getQueriesData({})]);
}

test("a settings change that is answered after Sign out leaves nothing of that account", async () => {
  await openApp("/settings", anna);
  await fill("Notification address", "private@inbox.example");
  await waitFor(async () => expect(await onDevice()).toContain(anna.address));
  const answer = community.network.holdAnswer("PATCH /api/me");
  await press("Save address");
  await answer.ready;
  await press("Sign out");
  await see("Nothing new yet");

  await answer.deliver();
  expect(await onDevice()).not.toMatch(/anna|private@/);
  expect(screen.queryByText(/confirmation|mailed/i)).toBeNull();
});

test("a 401 for the last account does not sign out the next", async () => {
  await openApp("/settings", anna);
  await screen.findByLabelText("Notification address");
  community.faults.refuse("PATCH /api/me", "unauthenticated");
  const answer = community.network.holdAnswer("PATCH /api/me");
  fireEvent(screen.getByLabelText("Email me when I am mentioned"), "valueChange", false);
  await answer.ready;
  await press("Sign out");
  await press("Sign in");
  await signInAs(boris);
  await see("Follow authors to see them here");

  await answer.deliver();
  expect(screen.getByText("Follow authors to see them here")).toBeOnTheScreen();
  expect(screen.queryByRole("alert")).toBeNull();
});

test("a guest's article stays on screen through signing in, and then shows the account's view", async () => {
  const article = await anna.publish({ title: "On tea", body: "Steep it." });
  await boris.put(`/favorites/${article.id}`);
  await openApp(`/article/${article.id}`);
  const text = await screen.findByText("Steep it.");
  const answer = community.network.holdAnswer(`GET /api/articles/${article.id}`);
  await press("Sign in");
  await signInAs(boris);
  await answer.ready;
  expect(await screen.findByText("Steep it.")).toBe(text);

  await answer.deliver();
  expect(await screen.findByLabelText("Remove from favorites")).toBeOnTheScreen();
});

test("after Sign out, the screens underneath show nothing that the account saw", async () => {
  const article = await boris.publish({ title: "On tea" });
  await anna.put(`/favorites/${article.id}`);
  await openApp(`/article/${article.id}`, anna);
  await screen.findByLabelText("Remove from favorites");
  community.network.up = false;
  await act(async () => router.push("/settings"));
  await press("Sign out");
  await see("You're offline");
  expect(screen.queryByLabelText("Remove from favorites", { includeHiddenElements: true })).toBeNull();
  expect(await onDevice()).not.toContain("On tea");
});

test("a link of another account, redeemed while signed in, still offers a new password", async () => {
  await openApp(await linkFor(boris), anna);
  await press("Sign in");
  await see(/the earlier password/);
  expect(await onDevice()).not.toContain(anna.address);
});
