import { act, screen } from "@testing-library/react-native";
import { AccessibilityInfo, DeviceEventEmitter } from "react-native";

import { community, fill, openApp, press, see, seeNo } from "@/testing/app";

// The real library, on a stand-in for its native half.
jest.mock("@react-native-community/netinfo", () => jest.requireActual("@react-native-community/netinfo"));
jest.mock("@react-native-community/netinfo/lib/commonjs/internal/nativeModule", () => ({
  getCurrentState: async () => ({ type: "wifi", isConnected: true, isInternetReachable: true }),
  configure() {},
  addListener() {},
  removeListeners() {},
}));

let anna, boris, article;

beforeEach(async () => {
  anna = await community.join("anna");
  boris = await community.join("boris");
  article = await anna.publish({ title: "On tea" });
  AccessibilityInfo.announceForAccessibilityWithOptions.mockClear();
});

function announced() {
  return AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([text]) => text);
}

async function setConnected(isConnected) {
  community.network.up = isConnected;
  const state = { type: isConnected ? "wifi" : "none", isConnected, isInternetReachable: isConnected };
  await act(async () => DeviceEventEmitter.emit("netInfo.networkStatusDidChange", state));
}

test("when the connection is back, the screen and the mentions catch up without a tap", async () => {
  await openApp("/sections", anna);
  await see("On tea");
  await setConnected(false);
  await press("On tea", "link");
  await see("You're offline");
  await boris.comment(article, "Hello @anna");

  await setConnected(true);
  await see("Some words.");
  await see(/Hello/);
  await seeNo("You're offline");
  await press("Back");
  expect(await screen.findByRole("tab", { name: "Home, 1 unread" })).toBeOnTheScreen();
});

test.each([
  ["a profile", () => "/u/anna"],
  ["an article", () => `/article/${article.id}`],
])("no list around the report dialog of %s takes the first tap to close the keyboard", async (_name, address) => {
  await openApp(address(), boris);
  await press("Report");
  const lists = [];
  for (let node = await screen.findByRole("button", { name: "Send report" }); node; node = node.parent)
    if (node.type === "RCTScrollView") lists.push(node.props.keyboardShouldPersistTaps);
  expect(lists).toEqual(["handled", "handled"]);
});

test("a field's error and a notice are each announced once", async () => {
  await openApp("/u/anna", boris);
  await press("Report");
  await press("Send report");
  await see("Say what is wrong.");
  await press("Community rules");
  await fill("Reason", "Spam");
  community.network.up = false;
  await press("Send report");
  await see("You're offline");
  await fill("Reason", "Spam, again");
  expect(announced()).toEqual(["Say what is wrong.", "You're offline"]);
});
