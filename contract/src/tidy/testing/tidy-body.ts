import { expect } from "vitest";

import { mayNeedTidying } from "../check";
import { tidy } from "../tidy";

/** Tidies a body under a typed title, and checks what must hold for every text. */
export function tidyBody(body) {
  const once = tidy({ title: "A typed title", body, tags: [] });
  expect(tidy(once)).toMatchObject({ body: once.body, changes: [] });
  if (once.changes.length > 0) expect(mayNeedTidying(body)).toBe(true);
  return once.body.trimEnd();
}

/** The same for the body of a site generator's file. */
export function tidyPost(body) {
  return tidyBody(`---\nlayout: post\ndate: 2020-01-05\n---\n\n${body}`);
}
