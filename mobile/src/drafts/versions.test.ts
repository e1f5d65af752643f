import type { OpenDraft } from "./open-draft";
import { Device } from "./testing/device";

const WORK = "An hour of work. ".repeat(200);

let device: Device;
beforeEach(() => void (device = new Device()));

async function versionBodies(open: OpenDraft) {
  await open.save();
  device.restart();
  return (await (await device.reopen(open.draft.id)).listVersions()).map(({ text }) => text.body);
}

test.each([
  ["a stray key", "x"],
  ["Backspace, with no title to keep the draft alive", ""],
  ["a longer paste", "Something else. ".repeat(400)],
])("select-all and %s leaves the text as it was just before", async (_name, replacement) => {
  const open = device.write({ body: WORK });
  await open.save();
  open.type({ body: `${WORK}Unsaved end.` });
  open.type({ body: replacement });
  expect(await versionBodies(open)).toEqual([`${WORK}Unsaved end.`]);
});

test.each([
  ["wiped", [""]],
  ["typed over", ["T"]],
  ["backspaced away", Array.from({ length: 20 }, (_, gone) => "Twenty letters here.".slice(0, 19 - gone))],
])("a body of 20 characters under a long title can be had back once %s", async (_how, bodies) => {
  const open = device.write({ title: "A long title. ".repeat(8), body: "Twenty letters here." });
  for (const body of bodies) open.type({ body });
  expect(await versionBodies(open)).toEqual(["Twenty letters here."]);
});

test("a held Backspace leaves one version, from before it began", async () => {
  const open = device.write({ body: WORK });
  for (let left = WORK.length; left > 2000; left--) open.type({ body: WORK.slice(0, left) });
  expect(await versionBodies(open)).toEqual([WORK]);
});

test("a deletion is not stored ahead of the version that guards it", async () => {
  const open = device.write({ body: WORK });
  await open.save();
  device.disk.writes = [];
  open.type({ body: "x" });
  await open.save();
  expect(device.disk.writes.map(({ key }) => key.split(":")[0])).toEqual(["version", "draft"]);
});

test("on a full store, the version takes the room that the deletion freed", async () => {
  const open = device.write({ body: WORK });
  await open.save();
  device.disk.capacity = device.disk.used + 200;
  open.type({ body: "x" });
  expect(await versionBodies(open)).toEqual([WORK]);
});

test("later accidents do not push out the longest version, and only a few are kept", async () => {
  const open = device.write({ body: WORK });
  for (let accident = 0; accident < 30; accident++) {
    open.type({ body: "x" });
    open.type({ body: `x${String(accident).repeat(300)}` });
    await device.pass(6 * 60_000);
    open.type({ body: `${open.draft.body}.` });
  }
  const bodies = await versionBodies(open);
  expect(bodies).toContain(WORK);
  expect(device.disk.keys("version:").length).toBeLessThanOrEqual(24);
});

test("steady writing leaves a version every five minutes", async () => {
  const open = device.write();
  for (let minute = 0; minute < 12; minute++) {
    open.type({ body: `${open.draft.body}m` });
    await device.pass(60_000);
  }
  expect(await versionBodies(open)).toEqual(["m".repeat(10), "m".repeat(5)]);
});

test("restoring keeps the text that it replaces", async () => {
  const open = device.write({ body: WORK });
  open.type({ body: "new start" });
  const [version] = await open.listVersions();
  open.replaceText(version!.text);
  expect(open.draft.body).toBe(WORK);
  expect(await versionBodies(open)).toEqual(["new start", WORK]);
});
