import { QueryClient, QueryObserver } from "@tanstack/react-query";

import { Device } from "@/drafts/testing/device";

const GC_TIME = 60_000;
const ARTICLE = ["article", "1"];

let device: Device;
let client: QueryClient;

async function startApp() {
  await device.pass(0);
  device.restart();
  client = new QueryClient({ defaultOptions: { queries: { retry: false, gcTime: GC_TIME } } });
  client.setQueryDefaults(["article"], { meta: { persist: true } });
  await device.app.restoreQueries(client);
  device.app.persistQueries(client);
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
  const list = { queryKey: ARTICLE, queryFn: ({ pageParam = 0 }) => `page ${pageParam}`, initialPageParam: 0 };
  await client.fetchInfiniteQuery({ ...list, pages: 4, getNextPageParam: (_page, pages) => pages.length });
  await startApp();
  expect(client.getQueryData(ARTICLE)).toEqual({ pages: ["page 0", "page 1"], pageParams: [0, 1] });
});

test("a copy outlives garbage collection, and fills the query when a screen next asks", async () => {
  await see(ARTICLE, "read");
  await device.pass(GC_TIME);
  expect(client.getQueryData(ARTICLE)).toBeUndefined();
  expect(new QueryObserver(client, { queryKey: ARTICLE }).getCurrentResult().data).toBe("read");
});

test.each([
  ["being offline", () => failWith(0), 1],
  ["a 404", () => failWith(404), 0],
  ["a removal on purpose", () => client.removeQueries({ queryKey: ARTICLE }), 0],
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

test("clearing leaves drafts, and neither a queued write nor a late answer brings a copy back", async () => {
  const draft = device.write({ body: "stays" });
  await draft.save();
  void see(["article", "late"], new Promise((resolve) => setTimeout(resolve, 500, "old account's")));
  client.setQueryData(ARTICLE, "queued");
  await device.app.clearPersistedQueries();
  await device.pass(1000);
  expect(device.disk.keys("")).toEqual([draft.storageKey]);
});

test("a damaged copy is dropped and hides no other", async () => {
  await see(ARTICLE, "read");
  device.disk.rows.set('query:["article","bad"]', "{");
  await startApp();
  await device.pass(0);
  expect(client.getQueryData(ARTICLE)).toBe("read");
  expect(device.disk.keys("query:")).toHaveLength(1);
});
