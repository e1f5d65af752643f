import { screen } from "@testing-library/react-native";

import { community, openApp, press, see, seeNo } from "@/testing/app";

let anna, boris, article, voteCall;

beforeEach(async () => {
  anna = await community.join("anna");
  boris = await community.join("boris");
  article = await anna.publish({ title: "On tea" });
  voteCall = `POST /api/articles/${article.id}/vote`;
  await openApp(`/article/${article.id}`, boris);
  await see("10 votes left today");
});

async function pluses() {
  return (await boris.read(`/articles/${article.id}`)).plus;
}

test("on a slow line the button spins, and takes further votes", async () => {
  const answer = community.network.holdAnswer(voteCall);
  await press(/Vote plus/);
  await press(/Vote plus/);
  expect(screen.getByLabelText("Vote plus, 0 so far")).toBeBusy();
  expect(screen.getByLabelText(/Vote minus/)).not.toBeBusy();
  await answer.deliver();
  await see("8 votes left today");
  expect(await screen.findByLabelText("Vote plus, 2 so far")).not.toBeBusy();
});

test("after a lost answer the true figures come by themselves, and the next tap is a new vote", async () => {
  community.faults.loseAnswer(voteCall);
  community.faults.fail("GET /api/me");
  await press(/Vote plus/);
  await see(/not known yet whether/);
  community.faults.clear();
  await see("9 votes left today");
  expect(await screen.findByLabelText("Vote plus, 1 so far")).toBeOnTheScreen();
  await seeNo(/not known yet whether|not counted/);
  expect(screen.queryByRole("alert")).toBeNull();

  await press(/Vote plus/);
  await see("8 votes left today");
  expect(await pluses()).toBe(2);
});

test("a tap before the true figures have come repeats the lost vote, which counts once", async () => {
  community.faults.loseAnswer(voteCall);
  community.network.holdAnswer("GET /api/me");
  await press(/Vote plus/);
  await see(/not known yet whether/);
  community.faults.clear();
  await press(/Vote plus/);
  await see("9 votes left today");
  expect(await pluses()).toBe(1);
});

test("a vote that never arrived is said not to count, and is not sent by itself", async () => {
  community.network.up = false;
  await press(/Vote plus/);
  await see("You're offline");
  community.network.up = true;
  await see(/was not counted/);
  expect(screen.queryByText("You're offline")).toBeNull();
  expect(await pluses()).toBe(0);
});
