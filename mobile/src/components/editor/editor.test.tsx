import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { launchImageLibraryAsync } from "expo-image-picker";
import { BackHandler, Platform } from "react-native";

import { CallFailure } from "@/api/call-failure";
import { eraseDraftsOf } from "@/drafts";
import { readSavedDrafts } from "@/drafts/saved-drafts";
import { AndroidDisk, androidStore } from "@/drafts/testing/android-store";
import { pictureCalls } from "@/services/pictures";
import { closeApp, community, fill, openApp, press, see, seeNo, setAppState } from "@/testing/app";

jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock("@/pictures/files", () => ({ fileAsPicked: ({ uri }) => ({ file: { uri }, bytes: 1000 }) }));

let disk: AndroidDisk;
let anna;

beforeEach(async () => {
  disk = new AndroidDisk();
  Object.assign(AsyncStorage, androidStore(disk));
  anna = await community.join("anna");
});

afterEach(async () => {
  disk.failing = false;
  await act(() => eraseDraftsOf(anna.id));
});

function expectBody(text) {
  return waitFor(() => expect(screen.getByLabelText("Body")).toHaveDisplayValue(text));
}

async function write() {
  await openApp("/editor", anna);
  await fill("Title", "Tea on the roof");
  await fill("Body", "We carried the kettle up.");
}

test("a writer formats, previews and publishes, and no draft is left", async () => {
  await write();
  await fill("Tags", "Tea, roofs");
  fireEvent(screen.getByLabelText("Body"), "selectionChange", { nativeEvent: { selection: { start: 21, end: 15 } } });
  await press("Bold");
  await expectBody("We carried the **kettle** up.");
  expect(screen.getByLabelText("Body").props.selection).toBeUndefined();
  await press("Preview");
  await see("kettle");
  await press("Publish");
  await screen.findByRole("button", { name: "Edit" });
  expect((await anna.read("/articles")).items).toMatchObject([{ title: "Tea on the roof", tags: ["tea", "roofs"] }]);
  expect((await readSavedDrafts(anna.id)).drafts).toEqual([]);
});

test.each(["inactive", "background"])(
  "turning %s stores the text at once, and Drafts opens it after a restart",
  async (state) => {
    await write();
    await setAppState(state);
    expect(disk.keys("draft:").map((key) => disk.rows.get(key))).toEqual([expect.stringContaining("kettle up.")]);
    closeApp();
    await setAppState("active");
    await openApp("/drafts");
    await press(/^Tea on the roof/);
    await expectBody("We carried the kettle up.");
  },
);

test("a failing store is told of, leaving asks first, and Retry saves", async () => {
  await write();
  disk.failing = true;
  await fill("Body", "Not stored yet.");
  await see("Not saved");
  await press("Back");
  await see("Leave without saving?");
  await press("Keep writing");
  disk.failing = false;
  await press("Retry");
  await see(/^Saved \d/);
  expect((await readSavedDrafts(anna.id)).drafts).toMatchObject([{ body: "Not stored yet." }]);
});

test("offline, publishing says so and keeps the text for a retry", async () => {
  await write();
  community.network.up = false;
  await press("Publish");
  await see("You're offline");
  await expectBody("We carried the kettle up.");
  community.network.up = true;
  await press("Retry");
  await screen.findByRole("button", { name: "Edit" });
});

test("Publish counts down during the cooldown", async () => {
  await anna.publish();
  community.clock.advance(3 * 60_000);
  await write();
  expect(await screen.findByRole("button", { name: /^Publish in [67]:\d\d$/ })).toBeDisabled();
});

test("an edit of an article that changed elsewhere offers both texts", async () => {
  const { id } = await anna.publish();
  await openApp(`/editor?article=${id}`, anna);
  await fill("Body", "Mine.");
  await anna.patch(`/articles/${id}`, { body: "Theirs." });
  await press("Publish");
  await see("Theirs.");
  await press("Keep mine");
  await press("Publish");
  await screen.findByRole("button", { name: "Edit" });
  expect(await anna.read(`/articles/${id}`)).toMatchObject({ body: "Mine.", revision: 3 });
});

test("the text is stored before the picker opens, and a failed upload is retried", async () => {
  let storedAtPicking;
  jest.mocked(launchImageLibraryAsync).mockImplementation(async () => {
    await new Promise(setImmediate);
    storedAtPicking = disk.rows.get(disk.keys("draft:")[0]);
    return { canceled: false, assets: [{ uri: "file:///roof.jpg", fileName: "roof.jpg", width: 40, height: 30 }] };
  });
  const picture = {
    id: "p",
    width: 40,
    height: 30,
    bytes: 1000,
    originalUrl: "/media/o",
    displayUrl: "/media/d",
    isLarge: false,
  };
  jest
    .spyOn(pictureCalls, "upload")
    .mockRejectedValueOnce(new CallFailure("offline", "You're offline"))
    .mockResolvedValue(picture);

  await write();
  await press("Image");
  await see("roof.jpg is not uploaded. You're offline");
  expect(storedAtPicking).toContain("kettle up.");
  await press("Retry");
  await expectBody("We carried the kettle up.\n\n![](/media/d)\n\n");
  await seeNo(/not uploaded/);
});

test("full screen is left by its button, and on Android by the back button", async () => {
  const listen = jest.spyOn(BackHandler, "addEventListener");
  await write();
  await press("Full screen");
  expect(screen.queryByLabelText("Title")).toBeNull();
  if (Platform.OS === "android") await act(async () => void listen.mock.lastCall[1]());
  else await press("Exit full screen");
  expect(screen.getByLabelText("Title")).toHaveDisplayValue("Tea on the roof");
});

test("a draft is deleted from the list and brought back by Undo", async () => {
  await write();
  await press("Drafts");
  await press("Delete “Tea on the roof”");
  await see("No drafts");
  await press("Undo");
  await press(/^Tea on the roof/);
  await expectBody("We carried the kettle up.");
});

test("Preview keeps the body's native view, which has the caret and the undo history", async () => {
  await write();
  const input = screen.getByLabelText("Body");
  await press("Preview");
  expect(screen.queryByLabelText("Body")).toBeNull();
  for (let node = input; node; node = node.parent)
    if (typeof node.type === "string") expect(node).not.toHaveStyle({ display: "none" });
  await press("Write");
  expect(screen.getByLabelText("Body")).toBe(input);
});

test("Enter continues a list and a second one ends it, though a phone reports the caret after the text", async () => {
  await write();
  await fill("Body", "- tea");
  fireEvent.changeText(screen.getByLabelText("Body"), "- tea\n");
  await expectBody("- tea\n- ");
  fireEvent.changeText(screen.getByLabelText("Body"), "- tea\n- \n");
  expect(screen.getByLabelText("Body").props.value).toBe("- tea\n\n");
});

test("a pasted post is tidied", async () => {
  await openApp("/editor", anna);
  await fill("Body", "---\ntitle: Tea\ntags: [roofs]\n---\nA <b>hot</b> kettle.");
  await press("Tidy up");
  await see(/front matter removed/);
  await expectBody("A **hot** kettle.");
  expect(screen.getByLabelText("Title")).toHaveDisplayValue("Tea");
});
