import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";
import { Share } from "react-native";

import { closeApp, community, fill, openApp, press, see, seeNo, setAppState } from "@/testing/app";

let anna, boris, article;

beforeEach(async () => {
  anna = await community.join("anna");
  boris = await community.join("boris");
  article = await anna.publish({ title: "On tea", body: "# Leaves\n\nSteep **three** minutes.", tags: ["чай"] });
});

test("a guest goes from a card to the article, shares it and follows its tag", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  await openApp("/sections");
  await press("On tea", "link");
  await see("Steep three minutes.");
  await press("Share link");
  expect(Object.values(share.mock.calls[0][0])).toContain(`http://stand-in/article/${article.id}`);
  await press("#чай", "link");
  expect(await screen.findByRole("heading", { name: "#чай" })).toBeOnTheScreen();
  await see("On tea");
});

test("an empty section explains itself, and a failed one is not shown as empty", async () => {
  community.faults.fail("GET /api/articles?section=btm");
  await openApp("/sections");
  await press("top", "tab");
  await see(/enters top with 5 pluses/);
  await press("btm", "tab");
  await see("Could not load this");
  await seeNo(/enters btm/);
});

test("the author cannot vote on the article, and deletes it after a question", async () => {
  await openApp("/sections", anna);
  await press("On tea", "link");
  await press(/Vote minus/);
  await see("You cannot vote on what you wrote.");
  await press("Delete");
  await see("Delete this article?");
  await press("Delete");
  await see("Nothing new yet");
});

test("an article deleted elsewhere is not shown from the cache", async () => {
  await openApp(`/article/${article.id}`);
  await see("Leaves");
  await setAppState("background");
  await anna.delete(`/articles/${article.id}`);
  closeApp();
  await openApp(`/article/${article.id}`);
  await see("Nothing is here");
  await seeNo("Leaves");
});

test("after a cold start offline, what was seen is readable and a write is refused", async () => {
  await boris.put(`/follows/${anna.id}`);
  await anna.comment(article, "A remark");
  await openApp("/", boris);
  await see(/Latest/);
  await press("Sections", "tab");
  await press("On tea", "link");
  await see("A remark");
  await waitFor(async () => expect(await storedText()).toContain("A remark"));
  closeApp();

  community.network.up = false;
  await openApp("/");
  await see(/Latest/);
  await see("You're offline");
  await press("Sections", "tab");
  await press("On tea", "link");
  await see("Steep three minutes.");
  await see("A remark");
  await press(/Vote plus/);
  await waitFor(() => expect(screen.getAllByText("You're offline")).toHaveLength(2));

  community.network.up = true;
  await press("Retry");
  await waitFor(() => expect(screen.getAllByText("You're offline")).toHaveLength(1));
  expect((await boris.read(`/articles/${article.id}`)).plus).toBe(0);
});

test("a report needs a reason, and reaches the queue", async () => {
  await community.makeModerator("anna");
  await openApp(`/article/${article.id}`, boris);
  await press("Report");
  await press("Send report");
  await see("Say what is wrong.");
  await fill("Reason", "Spam");
  await press("Community rules");
  await see(/Spam is not welcome/);
  await press("Cancel");
  await see(/will be lost/);
  await press("Send report");
  await see(/A moderator will look/);
  expect((await anna.read("/moderation/reports")).items).toMatchObject([{ reason: "Spam", targetId: article.id }]);
});

async function storedText() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}
