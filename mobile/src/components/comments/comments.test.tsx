import { act, renderHook, screen, waitFor } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { RefreshControl } from "react-native";

import { AccountScope } from "@/session/account-scope";
import { closeApp, community, fill, openApp, press, see, seeNo, setAppState } from "@/testing/app";

import { useThread } from "./use-thread";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));

let anna, boris, article;

beforeEach(async () => {
  anna = await community.join("anna");
  boris = await community.join("boris");
  article = await anna.publish();
});

function expectInBox(text) {
  return waitFor(() => expect(screen.getByLabelText("Comment")).toHaveDisplayValue(text));
}

async function storedTexts() {
  return (await anna.read(`/articles/${article.id}/comments`)).items.map(({ text }) => text);
}

test("a bare @ offers the people on the article, and Reply adds the commenter", async () => {
  await (await community.join("vera")).comment(article);
  await openApp(`/article/${article.id}`, boris);
  await fill("Comment", "Hello @");
  await press("anna", "menuitem");
  await press("Reply");
  await expectInBox("Hello @anna @vera ");
  await press("Send");
  await see("Hello @anna @vera");
  await see(/comment again in (1:00|0:5\d)/);
  await expectInBox("");
});

test("Reply adds its name after one that was just typed, and only once", async () => {
  await (await community.join("vera")).comment(article);
  await openApp(`/article/${article.id}`, boris);
  await fill("Comment", "thanks @anna");
  await press("Reply");
  await expectInBox("thanks @anna @vera ");
  await press("Reply");
  await expectInBox("thanks @anna @vera ");
});

test("a vote on a comment that was just deleted shows it as deleted", async () => {
  const comment = await anna.comment(article, "Regretted");
  await openApp(`/article/${article.id}`, boris);
  await see("Regretted");
  await anna.delete(`/comments/${comment.id}`);
  const reload = community.network.holdAnswer(`GET /api/articles/${article.id}/comments`);
  await press(/Vote up/);
  await see("comment deleted");
  expect(screen.queryByText("Regretted")).toBeNull();
  expect(screen.queryByRole("alert")).toBeNull();
  await reload.deliver();
  await see("Comments · 0");
});

test("a pull brings new comments and their count", async () => {
  await openApp(`/article/${article.id}`, boris);
  await see(/No comments yet/);
  await anna.comment(article, "Fresh");
  await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await see("Fresh");
  await see("Comments · 1");
});

test("a comment for an article that was just deleted can be copied, also after a restart", async () => {
  await openApp(`/article/${article.id}`, boris);
  await fill("Comment", "Hard-won words");
  await anna.delete(`/articles/${article.id}`);
  await press("Send");
  await see("Nothing is here");
  await see("Hard-won words");
  closeApp();

  await openApp(`/article/${article.id}`);
  await press("Copy text");
  expect(setStringAsync).toHaveBeenCalledWith("Hard-won words");
  await press("Discard");
  await see("Discard this text?");
  await press("Discard");
  await seeNo("Hard-won words");
});

test("a comment that a ban refuses can be copied", async () => {
  await community.makeModerator("anna");
  await openApp(`/article/${article.id}`, boris);
  await fill("Comment", "Hard-won words");
  await anna.post("/moderation/ban", { userId: boris.id });
  await press("Send");
  await see("Your unsent comment");
  await see("Hard-won words");
});

test("a late answer for an earlier prefix offers nobody who does not fit", async () => {
  await community.join("vera");
  community.faults.delay("GET /api/users?prefix=a", 500);
  await openApp(`/article/${article.id}`, boris);
  await fill("Comment", "@a");
  await waitFor(() => expect(community.network.calls.join()).toContain("prefix=a"));
  await fill("Comment", "@v");
  await screen.findByRole("menuitem", { name: "vera" });
  await new Promise((resolve) => setTimeout(resolve, 700));
  expect(screen.getAllByRole("menuitem")).toEqual([screen.getByRole("menuitem", { name: "vera" })]);
});

test("empty, overlong and over-mentioning comments get a message and keep their text", async () => {
  const names = [];
  for (let number = 0; number < 21; number++) names.push(`@${(await community.join(`user${number}`)).username}`);
  await openApp(`/article/${article.id}`, boris);
  for (const [text, message] of [
    [" \n ", "Write a comment first."],
    ["я".repeat(5001), "A comment can have at most 5,000 characters."],
    [`${names.join(" ")} `, "A comment can mention at most 20 people."],
  ]) {
    await fill("Comment", text);
    await press("Send");
    await see(message);
    expect(screen.getByLabelText("Comment").props.value).toBe(text);
  }
});

test("a comment whose answer was lost is posted once, even when retried after a restart", async () => {
  community.faults.loseAnswer("POST /api/comments");
  await openApp(`/article/${article.id}`, boris);
  await fill("Comment", "Only once");
  await press("Send");
  await screen.findByRole("alert");
  await setAppState("background");
  closeApp();

  community.faults.clear();
  await setAppState("active");
  await openApp(`/article/${article.id}`);
  await expectInBox("Only once");
  await press("Send");
  await expectInBox("");
  await see("Comments · 1");
  expect(await storedTexts()).toEqual(["Only once"]);
});

test("a retry with changed text says that the first arrived, and keeps the change", async () => {
  community.faults.loseAnswer("POST /api/comments");
  await openApp(`/article/${article.id}`, boris);
  await fill("Comment", "First wording");
  await press("Send");
  await screen.findByRole("alert");
  community.faults.clear();
  await fill("Comment", "Second wording");
  await press("Send");
  await see(/had already been posted/);
  await see("First wording");

  community.clock.advance(60_000);
  await press("Send");
  await expectInBox("");
  expect(await storedTexts()).toEqual(["First wording", "Second wording"]);
});

test("a commenter deletes their own comment and nobody else's", async () => {
  await anna.comment(article, "Hers");
  await boris.comment(article, "His");
  await openApp(`/article/${article.id}`, boris);
  expect(await screen.findAllByRole("button", { name: "Delete comment" })).toHaveLength(1);
  await press("Delete comment");
  await press("Delete");
  await see("comment deleted");
  await seeNo("His");
  await see("Comments · 1");
});

test("a sent comment stays in the list when it begins a new page", async () => {
  for (let number = 1; number <= 50; number++) await anna.comment(article, `Number ${number}`);
  const { result } = renderHook(() => useThread(article.id, undefined), { wrapper: AccountScope });
  await waitFor(() => expect(result.current.comments).toHaveLength(50));
  const sent = await boris.comment(article, "Mine");
  act(() => result.current.showSent(sent));
  expect(result.current.comments.at(-1).text).toBe("Mine");
  await waitFor(() => expect(result.current.query.hasPreviousPage).toBe(true));
  expect(result.current.comments.at(-1).text).toBe("Mine");
});
