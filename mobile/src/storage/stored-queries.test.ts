import { QueryClient, QueryObserver } from "@tanstack/react-query";

import { Device } from "@/drafts/testing/device";
import { offlinePart } from "@/queries/offline";

const GC_TIME = 60_000;
const ARTICLE = ["article", "1"];

let device: Device;
let client: QueryClient;

let stopStoring;

async function startApp(owner = "anna") {
  await device.pass(0);
  device.restart();
  client = new QueryClient({ defaultOptions: { queries: { retry: false, gcTime: GC_TIME } } });
  stopStoring = await device.app.storeQueries(client, owner, offlinePart);
}

function see(queryKey: unknown[], data: unknown) {
  return client.fetchQuery({ queryKey, queryFn: () => data });
}

function failWith(status: number) {
  return client.prefetchQuery({
    queryKey: ARTICLE,
    queryFn: () => Promise.reject(Object.assign(new Error(), { status })),
  });
}

beforeEach(async () => {
  device = new Device();
  await startApp();
});

test("what was seen is there after a cold start, as old as it was, one key a query", async () => {
  await see(ARTICLE, "read");
  await see(["article", "2"], "also read");
  await see(["people"], "not marked");
  client.setQueryData(ARTICLE, "voted on");
  const seenAt = Date.now();
  await device.pass(5000);
  await startApp();
  expect(device.disk.keys("query:")).toHaveLength(2);
  expect(client.getQueryState(ARTICLE)).toMatchObject({ data: "voted on", status: "success", dataUpdatedAt: seenAt });
  expect(client.getQueryData(["people"])).toBeUndefined();
});

test("a list keeps its first two pages", async () => {
  const list = { queryKey: ["cards"], queryFn: ({ pageParam = 0 }) => `page ${pageParam}`, initialPageParam: 0 };
  await client.fetchInfiniteQuery({ ...list, pages: 4, getNextPageParam: (_page, pages) => pages.length });
  await startApp();
  expect(client.getQueryData(["cards"])).toEqual({ pages: ["page 0", "page 1"], pageParams: [0, 1] });
});

test("a copy outlives garbage collection, and fills the query when a screen next asks", async () => {
  await see(ARTICLE, "read");
  await device.pass(GC_TIME);
  expect(client.getQueryData(ARTICLE)).toBeUndefined();
  const observer = new QueryObserver(client, {
    queryKey: ARTICLE,
    queryFn: () => Promise.reject(new Error("offline")),
  });
  observer.subscribe(() => {});
  await device.pass(10);
  expect(observer.getCurrentResult()).toMatchObject({ data: "read", isRefetchError: true });
});

test.each([
  ["being offline", () => failWith(0), 1],
  ["a 404", () => failWith(404), 0],
  ["a reset", () => client.resetQueries({ queryKey: ARTICLE }), 0],
])("after %s, the number of copies is right", async (_name, happen, copies) => {
  await see(ARTICLE, "read");
  await device.pass(1000);
  await happen();
  await device.pass(0);
  expect(device.disk.keys("query:")).toHaveLength(copies);
});

test("the oldest copies go when the bound is reached", async () => {
  for (let id = 0; id < 70; id++) {
    await see(["article", id], "я".repeat(50_000));
    await device.pass(1);
  }
  await startApp();
  expect(device.disk.used).toBeLessThan(2 * 1024 * 1024);
  expect(client.getQueryData(["article", 69])).toBeDefined();
  expect(client.getQueryData(["article", 0])).toBeUndefined();
});

test("another owner erases the copies, a queued write and a late answer too, and leaves drafts", async () => {
  const draft = device.write({ body: "stays" });
  await draft.save();
  await see(["article", "2"], "stored");
  void see(["article", "late"], new Promise((resolve) => setTimeout(resolve, 500, "old account's")));
  client.setQueryData(ARTICLE, "queued");
  stopStoring();
  await device.app.storeQueries(new QueryClient(), "guest", offlinePart);
  await device.pass(1000);
  expect(device.disk.keys("")).toEqual([draft.storageKey]);
});

test("copies that another account or release 0.1.0 left behind are erased unread", async () => {
  await see(["me"], "anna's");
  device.disk.rows.set('query:["me"]', JSON.stringify({ format: 1, queryKey: ["me"], updatedAt: 1, data: "whose?" }));
  await startApp("boris");
  expect(client.getQueryData(["me"])).toBeUndefined();
  expect(device.disk.keys("")).toEqual([]);
});

test("a thread comes back from the comment that it was opened around, however far it had grown upwards", async () => {
  const queryKey = ["thread", "1", "c3"];
  const pages = ["c0", "c1", "c2", "c3", "c4", "c5"].map((id) => ({ items: [{ id }] }));
  await see(queryKey, { pages, pageParams: pages.map((_, cursor) => ({ cursor })) });
  await startApp();
  expect(client.getQueryData(queryKey)).toEqual({
    pages: pages.slice(3, 5),
    pageParams: [{ around: "c3" }, { cursor: 4 }],
  });
});

test("a damaged copy is dropped and hides no other", async () => {
  await see(ARTICLE, "read");
  device.disk.rows.set('query:anna-["article","bad"]', "{");
  await startApp();
  await device.pass(0);
  expect(client.getQueryData(ARTICLE)).toBe("read");
  expect(device.disk.keys("query:")).toHaveLength(1);
});
