import { expect, onTestFinished, test, vi } from "vitest";

import * as names from "../images/names";
import { bodyOf } from "../testing/client";
import { openWithArticle } from "../testing/community";

test("publishing and editing parse the body once, outside the transaction", async () => {
  const { anna, context } = await openWithArticle();
  const steps = [];
  const { atomically } = context;
  context.atomically = (work) => {
    steps.push("transaction");
    return atomically(work);
  };
  const parsing = vi.spyOn(names, "pictureNamesIn").mockImplementation(() => {
    steps.push("parse");
    return [];
  });
  onTestFinished(() => parsing.mockRestore());

  const { id } = await anna.publish();
  await bodyOf(anna.patch(`/articles/${id}`, { body: "Other words." }));
  await bodyOf(anna.patch(`/articles/${id}`, { title: "Other title" }));
  expect(steps).toEqual(["parse", "transaction", "parse", "transaction", "transaction"]);
});
