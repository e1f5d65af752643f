import fc from "fast-check";
import { expect, test } from "vitest";

import { articleParser } from "../markdown";
import { mayNeedTidying } from "./check";
import { posts, scraps } from "./testing/posts";
import { tidy } from "./tidy";

function holds(bodies, check) {
  fc.assert(
    fc.property(bodies, (body) => void check(body, tidy({ title: "", body, tags: [] }))),
    { seed: 12, numRuns: 300 },
  );
}

function tokensOf(body) {
  return articleParser.parse(body, {}).flatMap((token) => token.children ?? [token]);
}

function codeOf(body) {
  return tokensOf(body)
    .filter(({ type }) => /^(?:fence|code_)/.test(type))
    .map(({ content }) => content.replace(/\n$/, ""));
}

test.each([posts, scraps])("tidying twice equals tidying once (%#)", (bodies) => {
  holds(bodies, (_, once) => expect(tidy(once)).toMatchObject({ title: once.title, body: once.body, changes: [] }));
});

test.each([posts, scraps])("a change is foreseen and reported, and leaves none of its own marks (%#)", (bodies) => {
  holds(bodies, (body, { body: tidied, changes }) => {
    expect(changes.length > 0).toBe(tidied !== body);
    expect(mayNeedTidying(body) || tidied === body).toBe(true);
    expect(tidied).not.toMatch(/[\uFDD0-\uFDEF]/);
  });
});

test("every word of prose is still shown, in order, and no markup is", () => {
  holds(posts, (body) => {
    const tidied = tidy({ title: "A", body, tags: [] }).body;
    const prose = tokensOf(tidied).filter(({ type }) => type === "text" || type === "image");
    const shown = prose.map(({ content }) => content).join(" ");
    expect(shown.match(/w\d+x/g)).toEqual(body.match(/w\d+x/g));
    expect(shown).not.toMatch(/<[^T ]|[{}]|:::|\*/);
  });
});

test("no code changes", () => {
  holds(posts, (body) => expect(codeOf(tidy({ title: "A", body, tags: [] }).body)).toEqual(codeOf(body)));
});

test("a byte order mark and CRLF change nothing", () => {
  holds(posts, (body, clean) => {
    expect(tidy({ title: "", body: `\uFEFF${body.replaceAll("\n", "\r\n")}`, tags: [] })).toEqual(clean);
  });
});
