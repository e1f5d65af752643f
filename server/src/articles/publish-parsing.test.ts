import { AsyncLocalStorage } from "node:async_hooks";

import { expect, onTestFinished, test, vi } from "vitest";

import { bodyOf } from "../testing/client";
import { openWithArticle } from "../testing/community";
import { COMMIT_TOPIC } from "../writes/transaction";
import * as parser from "./parse-body";

test("publishing and editing parse the body once, outside the transaction", async () => {
  const { anna, context } = await openWithArticle();
  const steps = [];
  const { atomically } = context;
  const inTransaction = new AsyncLocalStorage();
  context.atomically = (work) => atomically((db) => inTransaction.run(true, work, db));
  context.signals.listen(COMMIT_TOPIC, () => steps.push("commit"));
  const { parseBody } = parser;
  const parsing = vi.spyOn(parser, "parseBody").mockImplementation((body) => {
    steps.push(inTransaction.getStore() ? "parse inside" : "parse");
    return parseBody(body);
  });
  onTestFinished(() => parsing.mockRestore());

  const { id } = await anna.publish();
  await bodyOf(anna.patch(`/articles/${id}`, { body: "Other words." }));
  await bodyOf(anna.patch(`/articles/${id}`, { title: "Other title" }));
  expect(steps).toEqual(["parse", "commit", "parse", "commit", "commit"]);
});
