import { expect, onTestFinished, test, vi } from "vitest";

import { bodyOf } from "../testing/client";
import { openWithArticle } from "../testing/community";
import * as parser from "./parse-body";

test("publishing and editing parse the body once, outside the transaction", async () => {
  const { anna, context } = await openWithArticle();
  const steps = [];
  const { atomically } = context;
  context.atomically = (work) => {
    steps.push("transaction");
    return atomically(work);
  };
  const { parseBody } = parser;
  const parsing = vi.spyOn(parser, "parseBody").mockImplementation((body) => {
    steps.push("parse");
    return parseBody(body);
  });
  onTestFinished(() => parsing.mockRestore());

  const { id } = await anna.publish();
  await bodyOf(anna.patch(`/articles/${id}`, { body: "Other words." }));
  await bodyOf(anna.patch(`/articles/${id}`, { title: "Other title" }));
  expect(steps).toEqual(["parse", "transaction", "parse", "transaction", "transaction"]);
});
