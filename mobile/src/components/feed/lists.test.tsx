import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { RefreshControl } from "react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler } from "react-native-gesture-handler/src/jestUtils";

import { community, openApp, press, see, seeNo } from "@/testing/app";

// Nothing is laid out here. The swipe asks where its backdrop begins, which is at the row's left edge.
jest.mock("react-native-reanimated", () => ({
  __esModule: true,
  ...jest.requireActual("react-native-reanimated"),
  measure: () => ({ pageX: 0 }),
}));

let anna, boris;

beforeEach(async () => {
  anna = await community.join("anna");
  boris = await community.join("boris");
});

function pull() {
  return act(async () => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());
}

function titles() {
  return screen.getAllByText(/^Number/).map((text) => text.props.children);
}

function scrollTo(y) {
  const nativeEvent = {
    contentOffset: { x: 0, y },
    contentSize: { height: 10_000 },
    layoutMeasurement: { height: 900 },
  };
  fireEvent.scroll(screen.getAllByText(/^Number/)[0], { nativeEvent });
}

/** Ninety articles, and the list at its fifth and last page. */
async function openLongList() {
  const articles = [];
  while (articles.length < 90) articles.push(await anna.publish({ title: `Number ${articles.length}.` }));
  await openApp("/sections");
  await see("Number 89.");
  for (let y = 1000; y <= 8000; y += 1000) {
    await waitFor(() => {
      scrollTo(y);
      expect(titles()).toContain(`Number ${82 - y / 100}.`);
    });
  }
  return articles;
}

test("a pull that fails drops nothing, and one that works starts again from the new page", async () => {
  await openLongList();
  const shown = titles();
  community.network.up = false;
  await pull();
  await see("You're offline");
  expect(titles()).toEqual(shown);

  community.network.up = true;
  await anna.publish({ title: "Number 90." });
  const answer = community.network.holdAnswer("GET /api/articles");
  await pull();
  await answer.ready;
  expect(titles()).toEqual(shown);
  await answer.deliver();
  await seeNo("You're offline");
  scrollTo(0);
  await see("Number 90.");
});

test("deep in a list, a card shows what its article's screen has learnt", async () => {
  const articles = await openLongList();
  await boris.vote(articles[5], 3);
  await anna.delete(`/articles/${articles[6].id}`);
  await press("Number 5.", "link");
  await screen.findByLabelText("Vote plus, 3 so far");
  await press("Back");
  expect(screen.getByText("+3")).toBeOnTheScreen();

  await press("Number 6.", "link");
  await see("Nothing is here");
  await press("Back");
  expect(titles()).toContain("Number 7.");
  expect(titles()).not.toContain("Number 6.");
});

test("what one list learns shows in another, also once offline", async () => {
  const article = await anna.publish({ title: "On tea" });
  await openApp("/sections");
  await see("+0");
  await boris.vote(article, 2);
  await press(/anna/, "link");
  await see("+2");
  community.network.up = false;
  await press("Back");
  expect(screen.getByText("+2")).toBeOnTheScreen();
});

test("a pull on a profile brings its new count of followers", async () => {
  await openApp("/u/anna");
  await see("followers");
  await boris.put(`/follows/${anna.id}`);
  await pull();
  await see("follower");
});

describe("favorites", () => {
  beforeEach(async () => {
    for (const number of [3, 2, 1])
      await boris.put(`/favorites/${(await anna.publish({ title: `Number ${number}` })).id}`);
    await openApp("/favorites", boris);
    await see("Number 3");
  });

  async function swipe(row, translationX) {
    const layout = { nativeEvent: { layout: { x: 0, y: 0, width: 358, height: 100 } } };
    fireEvent(screen.getByText(`Number ${row + 1}`), "layout", layout);
    const pans = screen.UNSAFE_root.findAll(({ props }) => props.gesture?.handlerName === "PanGestureHandler", {
      deep: false,
    });
    const events = [State.BEGAN, State.ACTIVE, State.ACTIVE, State.END].map((state) => ({
      state,
      translationX,
      velocityX: 0,
    }));
    await act(async () => fireGestureHandler(pans[row].props.gesture, events));
  }

  test("a long swipe removes one, and Undo puts it back in its place", async () => {
    await swipe(1, -200);
    await seeNo("Number 2");
    await press("Undo");
    await see("Number 2");
    expect(titles().sort()).toEqual(["Number 1", "Number 2", "Number 3"]);
    expect((await boris.read("/favorites")).items.map(({ title }) => title)).toEqual([
      "Number 1",
      "Number 2",
      "Number 3",
    ]);
  });

  test("a second tap cannot remove the card that moved up", async () => {
    await press("Remove from favorites");
    await seeNo("Number 3");
    for (const bookmark of screen.getAllByLabelText("Remove from favorites")) expect(bookmark).toBeDisabled();
  });

  test("a short swipe removes nothing, and a refused one says why and keeps the row", async () => {
    await swipe(0, -40);
    community.faults.fail("DELETE /api/favorites");
    await swipe(1, -200);
    expect(await screen.findByRole("alert")).toBeOnTheScreen();
    expect(community.network.calls.filter((call) => call.startsWith("DELETE"))).toHaveLength(1);
    expect(titles()).toHaveLength(3);
  });
});
