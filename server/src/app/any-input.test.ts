import fc from "fast-check";
import { expect, test } from "vitest";

import { bodyOf } from "../testing/client";
import { openCommunity, type Community } from "../testing/community";
import { callOf } from "../testing/described-calls";
import { routesIn, type Field } from "../testing/described-routes";
import { DAY } from "../time";

const SEED = Number(process.env.INPUT_SEED ?? 1);
const RUNS = Number(process.env.INPUT_RUNS ?? 25);

const ODD_TEXTS = [
  "",
  " ",
  "\0",
  "a\0b@c.org",
  "\ud800",
  "a\udc00@anna",
  "__proto__",
  "%",
  "' or 1=1 --",
  "😀",
  "../..",
];
const ODD_NUMBERS = [0, -1, 0.5, 2 ** 31, -(2 ** 31) - 1, 2 ** 53 - 1, 1 - 2 ** 53, 1e300];
const ODD_VALUES = [...ODD_TEXTS, ...ODD_NUMBERS, 10n ** 400n, null, true, {}, [], ["a\0", "\ud800b"], [[1]]];

const text = fc.oneof(
  fc.constantFrom(...ODD_TEXTS),
  fc.string({
    unit: fc.oneof(fc.string({ unit: "binary", minLength: 1, maxLength: 1 }), fc.constantFrom(...ODD_TEXTS)),
  }),
  fc.constantFrom("![](/media/\0)", "![](/media/%00.jpg)", "![](/media/\ud800)"),
);
const number = fc.oneof(fc.constantFrom(...ODD_NUMBERS), fc.integer());

/** Well formed for some list, so that its values reach a query. */
function forgedCursor(path: string) {
  const list = fc.constantFrom(...path.split("/").slice(1), "newest", "plus");
  const position = fc.oneof(
    fc.tuple(text),
    fc.tuple(fc.oneof(number, fc.constantFrom("from", "before")), text),
    fc.tuple(number, number, text),
  );
  return fc.tuple(list, position).map((cursor) => Buffer.from(JSON.stringify(cursor.flat())).toString("base64url"));
}

function valueFor(path: string, { name, schema }: Field) {
  if (name === "cursor") return forgedCursor(path);
  if (schema.enum) return fc.constantFrom(...schema.enum);
  return { string: text, array: fc.array(text), integer: number }[schema.type] ?? fc.oneof(text, fc.jsonValue());
}

/** New for each route, since a call may delete any of it. The caller may do everything. */
async function prepare({ joinMany, makeModerator }: Community, prefix: string) {
  const [caller, other] = await joinMany(2, prefix);
  await makeModerator(caller.username);
  const article = await caller.publish();
  const comment = await other.comment(article, `@${caller.username}`);
  const report = await bodyOf(other.post("/reports", { targetType: "user", targetId: caller.id, reason: "No" }));
  const [notification] = await caller.readAll("/notifications");
  const ids = { article: article.id, comment: comment.id, notification: notification.id, report: report.id };
  return { caller, known: { ...ids, user: other.id, username: other.username } };
}

test("no input to any field of any route is answered with a fault", { timeout: 600_000 }, async () => {
  const community = await openCommunity();
  const routes = routesIn(await community.guest.read("/openapi.json")).filter(({ fields }) => fields.length > 0);
  expect(routes.length).toBeGreaterThan(30);

  for (const [index, route] of routes.entries()) {
    const { caller, known } = await prepare(community, `route${index}_`);
    async function expectNoFault(values) {
      // Past every cooldown and budget.
      community.clock.advance(DAY);
      const { method, path, body, headers } = callOf(route, values, known);
      const { status } = await caller.send(method, path, body, headers);
      expect(status, `${method} ${path} ${body} ${community.logs.join()}`).toBeLessThan(500);
    }

    for (const { name, in: place } of route.fields) {
      for (const value of place === "body" ? ODD_VALUES : ODD_TEXTS) await expectNoFault({ [name]: value });
    }
    const fields = Object.fromEntries(route.fields.map((field) => [field.name, valueFor(route.path, field)]));
    const numRuns = "cursor" in fields ? 4 * RUNS : RUNS;
    await fc.assert(fc.asyncProperty(fc.record(fields, { requiredKeys: [] }), expectNoFault), { seed: SEED, numRuns });
  }
});
