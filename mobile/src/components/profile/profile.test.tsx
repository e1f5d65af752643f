import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { closeApp, community, fill, openApp, press, see, seeNo } from "@/testing/app";
import { PASSWORD } from "@/testing/community";

let anna, boris;

beforeEach(async () => {
  anna = await community.join("anna");
  boris = await community.join("boris");
});

test("a profile lists the articles, and counts a new follower", async () => {
  await boris.publish({ title: "On tea" });
  await openApp("/u/BORIS", anna);
  await see("On tea");
  await press("Follow");
  await see("follower");
  await press("Unfollow");
  await see("followers");
});

test("a favorite is listed, and removed without swiping", async () => {
  await anna.put(`/favorites/${(await boris.publish({ title: "On tea" })).id}`);
  await openApp("/favorites", anna);
  await see("On tea");
  await press("Remove from favorites");
  await see("No favorites yet");
});

test("the language changes at once, on the account too, and outlives a restart", async () => {
  await openApp("/settings", anna);
  await press("Русский", "radio");
  await see("Настройки");
  closeApp();
  await openApp("/rules");
  await see("Пишите о чём угодно");
  expect((await anna.read("/me")).language).toBe("ru");
});

test("the notification address is set, resent and cleared, and mention mail is switched off", async () => {
  await openApp("/settings", anna);
  await fill("Notification address", " Anna@Inbox.example");
  await press("Save address");
  await see(/mailed to anna@inbox.example/);
  await press("Resend");
  await waitFor(async () => expect(await community.mail.sent()).toHaveLength(2));
  await press("Clear");
  await see(/^Optional/);
  fireEvent(screen.getByLabelText("Email me when I am mentioned"), "valueChange", false);
  await waitFor(async () => expect(await anna.read("/me")).toMatchObject({ email: null, emailMentions: false }));
});

test("a new password needs the current one, or a link", async () => {
  await openApp("/settings", anna);
  await fill("Current password", "not it at all");
  await fill("New password", "another long password");
  await press("Save password");
  await see("Email me a link instead");
  await fill("Current password", PASSWORD);
  await press("Save password");
  await see(/Password saved/);
});

test("a deleted account's articles stay, under deleted user", async () => {
  await anna.publish({ title: "Left behind" });
  await openApp("/settings", anna);
  await press("Delete account");
  await see(/articles, comments and votes stay/);
  await press("Delete for good");
  await see("Left behind");
  await see("deleted user");
});

test("a moderator dismisses one report, and removes and bans on another", async () => {
  await community.makeModerator("anna");
  const article = await boris.publish({ title: "Buy now" });
  await anna.post("/reports", { targetType: "user", targetId: boris.id, reason: "Odd name" });
  await anna.post("/reports", { targetType: "article", targetId: article.id, reason: "Spam" });
  await openApp("/profile", anna);
  await press("Moderation");
  await press(/Odd name/, "link");
  await seeNo("Remove content");
  await press(/Dismiss/);
  await seeNo(/Odd name/);
  await press(/Spam/, "link");
  await press(/Remove and ban/);
  await see("No open reports");
  expect((await boris.read("/me")).bannedUntil).not.toBeNull();
  expect((await boris.read("/articles")).items).toEqual([]);
});

test("the queue is closed to others, and an unknown address says so", async () => {
  await openApp("/moderation", boris);
  await see("You are not allowed to do this.");
  closeApp();
  await openApp("/no/such/page");
  await see("It was deleted, or the address is wrong.");
});
