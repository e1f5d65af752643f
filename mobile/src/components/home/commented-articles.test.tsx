import { act, screen, waitFor } from "@testing-library/react-native";

import { seenComments } from "@/mentions/seen-comments";
import { community, openApp, press, see, seeNo } from "@/testing/app";

let anna, boris, article;

beforeEach(async () => {
  anna = await community.join("anna");
  boris = await community.join("boris");
  article = await anna.publish({ title: "On tea" });
});

function threadCalls() {
  return community.network.calls.filter((call) => call.includes("/comments?around="));
}

async function readRow(name, seen) {
  await press(name, "link");
  await see(seen.at(-1).text);
  act(() => seenComments.set(seen));
  await press("Back");
}

test("an author who follows nobody has a row under the banner, which keeps its own count", async () => {
  await boris.comment(article, "Well put, @anna");
  await boris.comment(article);
  await openApp("/", anna);
  await see("1 mention");
  await see("2 new comments");
  await see("Follow authors to see them here");
  expect(screen.getAllByRole("link").slice(0, 2)).toEqual([
    screen.getByRole("link", { name: /1 mention/ }),
    screen.getByRole("link", { name: /On tea/ }),
  ]);
  expect(screen.getByRole("tab", { name: "Home, 1 unread" })).toBeOnTheScreen();
});

test("the row follows what was seen before the server has heard of it, which it does once it answers again", async () => {
  const first = await boris.comment(article, "First");
  const own = await anna.comment(article, "Thanks");
  const second = await boris.comment(article, "Second");
  community.faults.fail(`POST /api/articles/${article.id}/comments/seen`);
  await openApp("/", anna);
  await readRow(/2 new comments/, [first, own]);
  await readRow(/1 new comment/, [second]);
  expect([threadCalls()[0], threadCalls().at(-1)]).toEqual(
    [first, second].map(({ id }) => expect.stringContaining(id)),
  );
  await seeNo(/new comment/);

  community.faults.clear();
  await waitFor(async () => expect((await anna.read("/home/comments")).items).toEqual([]));
});

test("five rows show, and a button leads to all the others", async () => {
  for (let number = 0; number < 22; number++) await boris.comment(await anna.publish());
  await openApp("/", anna);
  for (const rows of [5, 20, 22]) {
    await waitFor(() => expect(screen.getAllByText("1 new comment")).toHaveLength(rows));
    if (rows < 22) await press("More articles with new comments");
  }
  await seeNo("More articles with new comments");
});
