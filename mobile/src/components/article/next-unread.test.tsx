import { act, fireEvent, screen } from "@testing-library/react-native";

import { community, openApp, press, see, seeNo } from "@/testing/app";

let anna, boris, articles;

beforeEach(async () => {
  anna = await community.join("anna");
  boris = await community.join("boris");
  await boris.put(`/follows/${anna.id}`);
  articles = [];
  for (const body of ["First", "Second", "Third"]) articles.push(await anna.publish({ body }));
  await openApp("/", boris);
  await press(/3 unread/, "link");
  await screen.findByRole("button", { name: /Next unread/ });
});

test("a double tap opens one article", async () => {
  await press(/Next unread/);
  await see("Second");
  const again = await screen.findByRole("button", { name: /Next unread/ });
  expect(again).toBeDisabled();
  await act(async () => fireEvent.press(again));
  await press("Back");
  await see("1 unread");
});

test.each([
  ["the next one", [1]],
  ["this one and the next", [0, 1]],
])("when %s was deleted meanwhile, the one after it opens", async (_name, deleted) => {
  for (const index of deleted) await anna.delete(`/articles/${articles[index].id}`);
  await press(/Next unread/);
  await see("Third");
});

test("when none is left, the reader is told and stays", async () => {
  for (const { id } of articles.slice(1)) await anna.delete(`/articles/${id}`);
  await press(/Next unread/);
  await see("Nothing else by this author is unread");
  await seeNo(/Next unread/);
  expect(screen.getByText("First")).toBeOnTheScreen();
});
