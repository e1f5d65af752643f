import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, configure, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { ExpoRoot } from "expo-router";
import { getMockContext } from "expo-router/testing-library";
import path from "node:path";
import { AppState } from "react-native";

import { accountCache } from "@/queries/account-cache";
import { currentSession, storeSession } from "@/storage/session-store";
import { openQuestion } from "@/utils/confirmation";
import { toasts } from "@/utils/toasts";

import { openCommunity } from "./community";

configure({ asyncUtilTimeout: 15_000 });
// Answers arrive from a real server whenever they are ready, so updates cannot all be wrapped in `act`.
const logError = console.error;
console.error = (...parts) => String(parts[0]).includes("not wrapped in act") || logError(...parts);

const appStateListeners = new Set<(state) => void>();
AppState.addEventListener = (event, listener) => {
  if (event === "change") appStateListeners.add(listener);
  return { remove: () => void appStateListeners.delete(listener) };
};

export async function setAppState(state) {
  AppState.currentState = state;
  await act(async () => [...appStateListeners].forEach((listener) => listener(state)));
}

/** The stand-in of the running test. Importing this file gives each test a new one, and a wiped device. */
export let community;
let running;

beforeEach(async () => {
  community = await openCommunity();
  await setAppState("active");
});

afterEach(async () => {
  await setAppState("active");
  closeApp();

  currentSession.set(null);
  await storeSession(null);
  await AsyncStorage.clear();
  await community.close();
});

/** Starts the whole app at an address, as `member` if one is given, or else as whoever is stored on the device. */
export async function openApp(address = "/", member?) {
  if (member) await storeSession({ token: member.token, userId: member.id });
  running = render(<ExpoRoot context={getMockContext(path.join(__dirname, "../../app"))} location={address} />);
  await waitFor(() => expect(screen.queryAllByText(/./).length).toBeGreaterThan(0));
}

/** Ends the app. What it stored on the device stays. */
export function closeApp() {
  running?.unmount();
  running = undefined;
  accountCache.get().client.clear();
  toasts.set([]);
  openQuestion.set(null);
}

/** Presses the control with this name, once it is there and enabled. Of several, the last: the one in front. */
export async function press(name, role = "button") {
  const control = await waitFor(() => {
    const last = screen.getAllByRole(role, { name }).at(-1);
    expect(last).toBeEnabled();
    return last;
  });
  await act(async () => void fireEvent.press(control));
}

export async function fill(label, text) {
  const field = await screen.findByLabelText(label);
  await waitFor(() => expect(field).toBeEnabled());
  fireEvent.changeText(field, text);
  fireEvent(field, "selectionChange", { nativeEvent: { selection: { start: text.length, end: text.length } } });
}

export async function see(text) {
  expect((await screen.findAllByText(text)).length).toBeGreaterThan(0);
}

export async function seeNo(text) {
  await waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}
