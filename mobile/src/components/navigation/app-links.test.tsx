import { act, screen } from "@testing-library/react-native";
import * as ExpoLinking from "expo-linking";
import { Linking, Share } from "react-native";

import { lastMailedPath, linkFor } from "@/testing/accounts";
import { community, fill, openApp, press, see } from "@/testing/app";

const listeners = new Set<(event) => void>();

beforeEach(() => {
  jest.spyOn(ExpoLinking, "addEventListener").mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => void listeners.delete(listener) };
  });
});

/** Starts the app as the system does for a link: iOS hands it over through Expo, Android through React Native. */
function launchBy(url, member?) {
  jest.spyOn(ExpoLinking, "getLinkingURL").mockReturnValue(url);
  jest.spyOn(Linking, "getInitialURL").mockResolvedValue(url);
  return openApp(null, member);
}

function receive(url) {
  return act(async () => listeners.forEach((listener) => listener({ url })));
}

test("a sign-in link starts the app, and signs in at the press of its button", async () => {
  await launchBy(`tenvotes:/${await linkFor(await community.join("anna"))}`);
  await press("Sign in");
  await press("Not now");
  await see("Follow authors to see them here");
});

test("an article's link starts the app, and Back leads to the tabs", async () => {
  const anna = await community.join("anna");
  await launchBy(`tenvotes://article/${(await anna.publish({ title: "On tea" })).id}`, anna);
  await see("On tea");
  await press("Back");
  await see("Follow authors to see them here");
});

test("a sign-in link that reaches the running app leads back to the very screen that asked for it", async () => {
  const article = await (await community.join("anna")).publish({ body: "Steep it." });
  await launchBy(`tenvotes://article/${article.id}`);
  const text = await screen.findByText("Steep it.");
  await press("Add to favorites");
  await fill("Email", "vera@example.org");
  await press("Email me a link instead");
  await see(/on its way/);

  await receive(`tenvotes:/${await lastMailedPath()}`);
  await see("Sign in by link");
  await press("Sign in");
  await fill("Username", "vera");
  await press("Create account");
  await press("Continue");
  expect(await screen.findByText("Steep it.")).toBe(text);
  expect(await screen.findByLabelText("Remove from favorites")).toBeOnTheScreen();
});

test("a second link replaces the password offer of the first", async () => {
  const [anna, boris] = [await community.join("anna"), await community.join("boris")];
  await launchBy(`tenvotes:/${await linkFor(anna)}`);
  await press("Sign in");
  await see("Your address is confirmed");
  await receive(`tenvotes:/${await linkFor(boris)}`);
  await see(/all other sessions of boris/);
});

test("the community's https links open a mention, a tag, a feed's owner and a sign-in", async () => {
  const [anna, boris] = [await community.join("anna"), await community.join("boris")];
  const article = await boris.publish({ title: "On tea", tags: ["c++"] });
  const comment = await boris.comment(article, "Look at this, @anna");
  await launchBy(`https://blog.example.org/article/${article.id}?comment=${comment.id}`, anna);
  await see(/Look at this/);
  await receive("https://blog.example.org/tag/c%2B%2B");
  await screen.findByRole("heading", { name: "#c++" });
  await receive(`https://blog.example.org${await linkFor(boris)}`);
  await see("Sign in by link");

  await receive("https://blog.example.org/u/boris/feed.xml");
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  await see("joined");
  await press("Atom feed");
  expect(Object.values(share.mock.calls[0][0])).toContainEqual(expect.stringMatching(/^http.*\/u\/boris\/feed\.xml$/));
});

test("a link to nothing says so", async () => {
  await launchBy("tenvotes://no/such/screen");
  await see("Nothing is here");
});
