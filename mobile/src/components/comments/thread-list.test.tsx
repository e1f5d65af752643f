// The phone's side of the list. Nothing is laid out here, so each row is said to be 200 points under the last.
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { ScrollView, View } from "react-native";

import { community, openApp, press, see, setAppState } from "@/testing/app";

let anna, boris, article, comments, nameDepth;

function list() {
  return screen.UNSAFE_getAllByType(ScrollView).find(({ props }) => props.maintainVisibleContentPosition);
}

function isPainted() {
  return list().props.contentContainerStyle.opacity === 1;
}

function topOf(view) {
  const rows = list().findAll(({ props }) => props.item && props.cells);
  const index = rows.findIndex(({ props }) => props.cells.views.get(props.item.id) === view);
  if (index >= 0) return (index + 1) * 200;
  const named = rows.findIndex((row) => row.findAll(({ instance }) => instance === view).length > 0);
  return named >= 0 ? (named + 1) * 200 + nameDepth : (rows.length + 1) * 200;
}

function scrollTo(y) {
  fireEvent.scroll(list(), { nativeEvent: { contentOffset: { y } } });
}

async function unreadAfterALook() {
  await act(() => new Promise((resolve) => setTimeout(resolve, 700)));
  return (await anna.read("/notifications")).unreadCount;
}

/** Gives the offset that the list was given while it was not yet painted. */
async function openLink(comment) {
  const thread = community.network.holdAnswer(`GET /api/articles/${article.id}/comments?around`);
  await openApp(`/article/${article.id}?comment=${comment.id}`, anna);
  await see(/^Comments · /);
  expect(isPainted()).toBe(false);
  list().props.innerViewRef({});
  fireEvent(list(), "layout", { nativeEvent: { layout: { height: 600 } } });
  const moves = [];
  ScrollView.prototype.scrollTo.mockImplementation((move) => moves.push({ ...move, painted: isPainted() }));
  await thread.deliver();
  await waitFor(() => expect(isPainted()).toBe(true));
  expect(moves).toEqual([{ y: expect.any(Number), animated: false, painted: false }]);
  return moves[0].y;
}

beforeEach(async () => {
  anna = await community.join("anna");
  boris = await community.join("boris");
  article = await boris.publish();
  comments = [];
  for (let number = 0; number < 90; number++) {
    comments.push(await boris.comment(article, `Number ${number}${number === 60 || number === 70 ? " @anna" : ""}`));
  }
  nameDepth = 80;
  View.prototype.measureLayout.mockImplementation(function (_content, report) {
    report(0, topOf(this));
  });
});

afterEach(() => [View.prototype.measureLayout, ScrollView.prototype.scrollTo].forEach((mock) => mock.mockReset()));

test("the list is at the comment before it is painted, and holds its rows while earlier ones load", async () => {
  const y = await openLink(comments[60]);
  expect(y).toBe(26 * 200 - 56);
  expect(screen.queryByText("Number 35")).toBeNull();

  scrollTo(100);
  await see("Number 35");
  await waitFor(() => expect(list().props.maintainVisibleContentPosition).toEqual({ minIndexForVisible: 0 }));
  const earlier = community.network.holdAnswer(`GET /api/articles/${article.id}/comments?cursor`);
  await press("Show earlier comments");
  await earlier.ready;
  await waitFor(() => expect(list().props.maintainVisibleContentPosition).toEqual({ minIndexForVisible: 1 }));
  await earlier.deliver();
  await see("Number 34");
  await see("Number 35");
  expect(screen.queryByText("Number 0")).toBeNull();
});

test("a name far down a comment is put in the middle of the screen", async () => {
  nameDepth = 3000;
  expect(await openLink(comments[60])).toBe(26 * 200 + 3000 - 300);
});

test("a mention is read once it is in view, and not while the app is in the background", async () => {
  const y = await openLink(comments[60]);
  await setAppState("background");
  scrollTo(y);
  expect(await unreadAfterALook()).toBe(2);
  await setAppState("active");
  await waitFor(async () => expect((await anna.read("/notifications")).unreadCount).toBe(1));

  community.faults.fail("POST /api/notifications/seen");
  scrollTo(y + 10 * 200);
  expect(await unreadAfterALook()).toBe(1);
  community.faults.clear();
  await waitFor(async () => expect((await anna.read("/notifications")).unreadCount).toBe(0));
});
