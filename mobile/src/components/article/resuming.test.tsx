// The phone's side. Nothing is laid out here, so the text is said to begin 200 points down, in blocks of 100.
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { ScrollView, View } from "react-native";

import { checkAskedDeletions } from "@/session/delete-account";
import { rememberDeletion } from "@/storage/asked-deletions";
import { readingLog } from "@/storage/reading-log";
import { closeApp, community, openApp, press, see, seeNo, setAppState } from "@/testing/app";

const BODY = Array.from({ length: 40 }, (_, index) => `Paragraph ${index}.`).join("\n\n");
const RESUMED = "Opened where you left off";
const HALFWAY = 200 + 20 * 100 + 30;

let anna, boris, article, views, moves;

function list() {
  return screen.UNSAFE_getAllByType(ScrollView).find(({ props }) => props.maintainVisibleContentPosition);
}

function isPainted() {
  return list().props.contentContainerStyle.opacity === 1;
}

/** Gives the offsets that the list was moved to before it was painted. */
async function open(member?, query = "") {
  closeApp();
  moves = [];
  await openApp(`/article/${article.id}${query}`, member);
  await see(/^Comments · /);
  await waitFor(() => expect(isPainted()).toBe(true));
  fireEvent(list(), "layout", { nativeEvent: { layout: { height: 600 } } });
  return moves.flatMap(({ y, painted }) => (painted ? [] : y));
}

function scrollTo(y) {
  fireEvent.scroll(list(), { nativeEvent: { contentOffset: { y } } });
}

async function restAt(y) {
  scrollTo(y);
  await act(() => new Promise((resolve) => setTimeout(resolve, 400)));
}

beforeEach(async () => {
  anna = await community.join("anna");
  boris = await community.join("boris");
  article = await boris.publish({ body: BODY });
  ScrollView.prototype.componentDidMount = function () {
    this.props.innerViewRef?.({});
  };
  ScrollView.prototype.componentWillUnmount = function () {
    this.props.innerViewRef?.(null);
  };
  ScrollView.prototype.scrollTo.mockImplementation(({ y }) => moves.push({ y, painted: isPainted() }));
  View.prototype.measureLayout.mockImplementation(function (_content, report) {
    if (!views?.size) views = screen.root.findAll(({ props }) => props.views)[0]?.props.views;
    const index = [...(views ?? [])].find(([, view]) => view === this)?.[0];
    report(0, index === undefined ? 0 : 200 + index * 100);
  });
});

afterEach(() => [View.prototype.measureLayout, ScrollView.prototype.scrollTo].forEach((mock) => mock.mockReset()));

test("a half-read article is at its place before it is painted, for its own account alone, with a way to the top", async () => {
  expect(await open()).toEqual([]);
  await restAt(HALFWAY);
  expect(await open()).toEqual([HALFWAY]);
  await press("To the top");
  expect(moves.at(-1).y).toBe(0);
  expect(community.network.calls.filter((call) => !call.startsWith("GET"))).toEqual([]);

  expect(await open(anna)).toEqual([]);
  await seeNo(RESUMED);
});

test("leaving the app or the screen in the midst of scrolling saves the place", async () => {
  await open(anna);
  scrollTo(1500);
  await setAppState("inactive");
  expect(readingLog.get().entries.get().get(article.id)).toMatchObject({ block: 13 });
  await setAppState("active");
  scrollTo(HALFWAY);
  expect(await open()).toEqual([HALFWAY]);
});

test.each([
  ["finished", 3700],
  ["scrolled past", 9000],
  ["taken back to its top", 400],
])("an article that was %s opens at its top", async (_how, y) => {
  await open(anna);
  await restAt(HALFWAY);
  await restAt(y);
  expect(await open()).toEqual([]);
  await seeNo(RESUMED);
});

test("a link to a comment wins, and neither it nor a jump to the comments loses the place", async () => {
  const comment = await boris.comment(article);
  await open(anna);
  await restAt(HALFWAY);
  await press(/discussion/i);
  await restAt(9000);
  expect(await open(anna, `?comment=${comment.id}`)).not.toContain(HALFWAY);
  await seeNo(RESUMED);
  await restAt(100);
  expect(await open()).toEqual([HALFWAY]);
});

test("an edit moves the place with its paragraph, and one that cuts it off opens at the top", async () => {
  await open(anna);
  await restAt(HALFWAY);
  await boris.patch(`/articles/${article.id}`, { body: `A preface.\n\n${BODY}` });
  await open();
  await waitFor(() => expect(moves.at(-1)).toEqual({ y: HALFWAY + 100, painted: false }));
  await see(RESUMED);

  await boris.patch(`/articles/${article.id}`, { body: "Withdrawn." });
  await open();
  await see("Withdrawn.");
  await seeNo(RESUMED);
});

test("a card looks read to the account that opened it, after a restart too", async () => {
  await open(anna);
  for (const [member, marks] of [
    [anna, 1],
    [boris, 0],
  ]) {
    closeApp();
    await openApp("/sections", member);
    await see(article.title);
    expect(screen.queryAllByLabelText("Opened before")).toHaveLength(marks);
  }
});

test("the places go with a deleted account", async () => {
  await open(anna);
  await restAt(HALFWAY);
  expect(await AsyncStorage.getAllKeys()).toContain(`reading:${anna.id}`);
  await rememberDeletion(anna.id);
  await anna.delete("/me");
  await act(checkAskedDeletions);
  expect(await AsyncStorage.getAllKeys()).not.toContain(`reading:${anna.id}`);
});
