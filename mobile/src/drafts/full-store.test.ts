import { QueryClient } from "@tanstack/react-query";

import { Device } from "./testing/device";

const LONG = "я".repeat(50_000);

let device: Device;
beforeEach(() => void (device = new Device()));

async function readArticles(count: number) {
  const client = new QueryClient();
  await device.app.storeQueries(client, "anna", (_key, data) => data);
  for (let id = 0; id < count; id++) {
    await client.fetchQuery({ queryKey: ["article", id], queryFn: () => ({ body: LONG }) });
    await device.pass(1);
  }
}

test("25 drafts of 50,000 Cyrillic letters all open", async () => {
  for (let count = 0; count < 25; count++) expect(await device.write({ body: LONG }).save()).toBe(true);
  expect(await device.bodiesAfterRestart()).toEqual(Array(25).fill(LONG));
});

test("after 70 such articles were read, the cache gives way, then versions, and Saved is said only when true", async () => {
  await readArticles(70);
  const guarded = device.write({ body: LONG });
  guarded.type({ body: "oops" });
  await guarded.save();

  const states: string[] = [];
  let saved = 1;
  for (;;) {
    const open = device.write({ body: LONG });
    await device.pass(250);
    const state = `${["query:", "version:"].filter((kind) => device.disk.keys(kind).length > 0)} ${open.status.phase}`;
    if (state !== states.at(-1)) states.push(state);
    if (open.status.phase === "saved") saved++;
    else {
      expect(open.status).toEqual({ phase: "failed", problem: "full" });
      break;
    }
  }
  expect(states).toEqual(["query:,version: saved", "version: saved", " saved", " failed"]);
  expect(await device.bodiesAfterRestart()).toHaveLength(saved);
});

test("the cache takes no room from drafts", async () => {
  await device.write({ body: LONG }).save();
  device.disk.capacity = device.disk.used;
  await readArticles(3);
  expect(await device.bodiesAfterRestart()).toEqual([LONG]);
});

test("a text that Android could store but never read again is not called saved", async () => {
  const open = device.write({ body: "readable" });
  await open.save();
  open.type({ body: "я".repeat(1_100_000) });
  await open.save();
  expect(open.status).toEqual({ phase: "failed", problem: "too_large" });
  expect(await device.bodiesAfterRestart()).toEqual(["readable"]);
});

test.each([
  ["cut short", '{"format":1,"title":"Half a'],
  ["of another shape", '{"format":1,"title":7}'],
  ["of a later release", '{"format":2,"blocks":[]}'],
  ["too large to read", "я".repeat(1_100_000)],
])("a record that is %s neither hides the others nor gets overwritten", async (_name, damaged) => {
  await device.write({ body: "sound" }).save();
  const open = device.write({ body: "open" });
  await open.save();
  const { storageKey, draft } = open;
  device.disk.rows.set(storageKey, damaged);
  open.type({ body: "open, and typed on" });
  await open.save();
  const saidSaved = open.status.phase === "saved";

  expect((await device.bodiesAfterRestart()).sort()).toEqual(saidSaved ? ["open, and typed on", "sound"] : ["sound"]);
  expect((await device.app.readSavedDrafts("anna")).unreadable.map(({ id }) => id)).toEqual([draft.id]);
  expect(device.disk.rows.get(storageKey)).toBe(damaged);
});
