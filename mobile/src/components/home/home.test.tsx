import { screen, waitFor } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { community, openApp, press, see, seeNo, setAppState } from "@/testing/app";

let anna, boris, article;

beforeEach(async () => {
  anna = await community.join("anna");
  boris = await community.join("boris");
  article = await boris.publish({ title: "On tea" });
});

function liveCalls() {
  return community.network.calls.filter((call) => call.includes("/live")).length;
}

async function openHomeListening() {
  await openApp("/", anna);
  await waitFor(() => expect(liveCalls()).toBe(2));
}

test("a mention arrives by itself, is announced, and is read by opening it", async () => {
  await openHomeListening();
  await boris.comment(article, "What does @anna think?");
  await see("1 mention");
  expect(screen.getByRole("tab", { name: "Home, 1 unread" })).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("New mention from boris");

  await press(/1 mention/, "link");
  await press(/In “On tea”/, "link");
  await see("Comments · 1");
  await press("Back");
  await press("Back");
  await see("Follow authors to see them here");
  await seeNo("1 mention");
});

test("the live call stops in the background and catches up on return", async () => {
  await openHomeListening();
  await setAppState("background");
  await boris.comment(article, "@anna one");
  await boris.comment(article, "@anna two");
  expect(liveCalls()).toBe(2);
  expect(screen.queryByText(/mentions?$/)).toBeNull();
  await setAppState("active");
  await see("2 mentions");
});

test("the banner keeps its state through an outage, and recovers by itself", async () => {
  await openHomeListening();
  community.faults.fail("GET /api/notifications/live");
  await boris.comment(article, "@anna one");
  await waitFor(() => expect(liveCalls()).toBeGreaterThanOrEqual(4));
  await boris.comment(article, "@anna two");
  await see("1 mention");
  community.faults.clear();
  await see("2 mentions");
});

test("a sender is muted in Notifications and unmuted in Settings", async () => {
  await boris.comment(article, "@anna one");
  await openApp("/", anna);
  await press("Notifications");
  await press("Mute boris");
  await press("Mute");
  await see("boris is muted");
  await boris.comment(article, "@anna unheard");
  await press("Mark all read");
  await seeNo("New");
  await press("Back");
  await press("Profile", "tab");
  await press("Settings");
  await press("Unmute boris");
  await see(/^Nobody/);
  await boris.comment(article, "@anna heard");
  expect((await anna.read("/notifications")).items.map(({ excerpt }) => excerpt)).toEqual(["@anna heard", "@anna one"]);
});

test("a followed author opens at the oldest unread article, and the count is right on coming back", async () => {
  await anna.put(`/follows/${boris.id}`);
  for (const body of ["Earlier text", "Later text"]) await boris.publish({ body });
  await openApp("/", anna);
  await press(/2 unread/, "link");
  await see("Earlier text");
  await press("Back");
  await see("1 unread");
});
