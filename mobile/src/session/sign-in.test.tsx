import { screen, waitFor } from "@testing-library/react-native";

import { lastMailedPath, signInAs } from "@/testing/accounts";
import { closeApp, community, fill, openApp, press, see } from "@/testing/app";
import { PASSWORD } from "@/testing/community";

let anna, boris, article;

beforeEach(async () => {
  anna = await community.join("anna");
  boris = await community.join("boris");
  article = await anna.publish({ title: "On tea" });
});

function writes() {
  return community.network.calls.filter((call) => /^(PUT|DELETE)|vote/.test(call));
}

async function tapAsGuest(name) {
  await openApp(`/article/${article.id}`);
  await press(name);
}

test("a guest's bookmark is applied once, after signing up and meeting the monster", async () => {
  await tapAsGuest("Add to favorites");
  await press("New here? Create an account");
  await fill("Username", "vera");
  await fill("Email", "vera@example.org");
  await fill("Password", PASSWORD);
  await press("Create account");
  await press("Continue");
  expect(await screen.findByLabelText("Remove from favorites")).toBeOnTheScreen();
  expect(writes()).toEqual([`PUT /api/favorites/${article.id}`]);
});

test("a guest's bookmark of what the account has already stays a bookmark", async () => {
  await boris.put(`/favorites/${article.id}`);
  await tapAsGuest("Add to favorites");
  await signInAs(boris);
  await screen.findByLabelText("Remove from favorites");
  expect((await boris.read("/favorites")).items).toHaveLength(1);
});

test("a guest's follow waits for a mailed link across a restart", async () => {
  await tapAsGuest("Follow");
  await fill("Email", boris.address);
  await press("Email me a link instead");
  await see(/on its way/);
  closeApp();

  await openApp(await lastMailedPath());
  await press("Sign in");
  await press("Not now");
  await see("On tea");
  await see("Unfollow");
  expect(writes()).toEqual([`PUT /api/follows/${anna.id}`]);
});

test.each([
  ["a vote waits for a new tap", /Vote plus/, () => boris],
  ["an author does not follow herself", "Follow", () => anna],
])("%s", async (_name, control, member) => {
  await tapAsGuest(control);
  await signInAs(member());
  await see("On tea");
  await waitFor(() => expect(screen.queryByText("Welcome back")).toBeNull());
  expect(writes()).toEqual([]);
  expect((await member().read("/me")).votesLeft).toBe(10);
});

test("backing out of Sign-in forgets the intent, also for a link that was asked for", async () => {
  await tapAsGuest("Add to favorites");
  await fill("Email", boris.address);
  await press("Email me a link instead");
  await see(/on its way/);
  await press("Back");
  await see("On tea");
  closeApp();

  await openApp(await lastMailedPath());
  await press("Sign in");
  await press("Not now");
  await see("Follow authors to see them here");
  expect(writes()).toEqual([]);
});

test("a language chosen as a guest wins over the account's, which then follows it", async () => {
  await openApp("/settings");
  await press("Русский", "radio");
  await see("Настройки");
  closeApp();

  await openApp("/sign-in?next=/settings");
  await fill("Почта", boris.address);
  await fill("Пароль", PASSWORD);
  await press("Войти");
  await see("Письма об упоминаниях");
  await waitFor(async () => expect((await boris.read("/me")).language).toBe("ru"));
});

test("an account's language is taken where none was chosen, and does not bind the next account", async () => {
  await anna.patch("/me", { language: "ru" });
  await openApp("/sign-in?next=/settings");
  await signInAs(anna);
  await see("Письма об упоминаниях");
  closeApp();

  await openApp("/settings");
  await press("Выйти");
  await press("Войти");
  await fill("Почта", boris.address);
  await fill("Пароль", PASSWORD);
  await press("Войти");
  await see("Follow authors to see them here");
  expect((await boris.read("/me")).language).toBe("en");
});
