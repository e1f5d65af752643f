import AsyncStorage from "@react-native-async-storage/async-storage";

import { writeMakingRoom } from "./device-store";
import { MOST_ARTICLES, ReadingLog } from "./reading-log";

const PLACE = { block: 7, depth: 0.5, marks: [] };
const stored = async (owner = "anna") => [...(await new ReadingLog(owner).load()).entries.get()];

afterEach(() => AsyncStorage.clear());

test("the articles that were opened longest ago are forgotten, and opening one again keeps its place", async () => {
  const log = new ReadingLog("anna");
  log.record("kept", PLACE);
  for (let id = 1; id < MOST_ARTICLES; id++) log.record(`${id}`);
  log.record("kept");
  log.record("newest");
  const entries = await stored();
  expect(entries).toHaveLength(MOST_ARTICLES);
  expect([entries[0], entries.at(-2)]).toEqual([
    ["2", null],
    ["kept", PLACE],
  ]);
  expect(await stored("boris")).toEqual([]);
});

test("two tabs keep each other's places, and a damaged record starts anew", async () => {
  await AsyncStorage.setItem("reading:anna", '[["a",');
  const [one, other] = [await new ReadingLog("anna").load(), await new ReadingLog("anna").load()];
  one.record("a", PLACE);
  other.record("a");
  other.record("b");
  expect(await stored()).toEqual([
    ["a", PLACE],
    ["b", null],
  ]);
});

test("places give way to a draft in a full store, and take nothing from it", async () => {
  const log = new ReadingLog("anna");
  log.record("a", PLACE);
  await stored();
  const full = new Error("database or disk is full");
  AsyncStorage.setItem.mockRejectedValueOnce(full).mockRejectedValueOnce(full);
  await writeMakingRoom("draft:anna:1", "Words");
  AsyncStorage.setItem.mockRejectedValueOnce(full);
  log.record("b", PLACE);
  await stored();
  expect(await AsyncStorage.getAllKeys()).toEqual(["draft:anna:1"]);
});
