import sharp from "sharp";
import { expect } from "vitest";

import { bodyOf, outcome, type Client } from "./client";
import { plain, showing } from "./pictures";
import { signUp } from "./remote";

interface Site {
  guest: Client;
  as(person: { token: string }): Client;
}

/** Checks that one acknowledged write is there. */
export type Receipt = (site: Site) => Promise<void>;

const WRITERS = 4;
const PICTURE = await plain(64, 64).png().toBuffer();
let joined = 0;

/** The first minutes of one member, who answers the article before theirs. Yields after each acknowledged write. */
async function* newcomer(site: Site, articles: { id; author }[]): AsyncGenerator<Receipt> {
  const person = await signUp(site.guest, `writer${joined++}`);
  const client = site.as(person);
  yield async ({ as }) => expect(await as(person).read("/me")).toMatchObject({ id: person.id });

  const picture = await bodyOf(client.upload(PICTURE));
  yield async ({ guest }) => {
    for (const url of [picture.originalUrl, picture.displayUrl]) {
      expect(await sharp((await guest.send("GET", url)).bytes).stats()).toMatchObject({ isOpaque: true });
    }
  };

  const earlier = articles.at(-1);
  const own = await bodyOf(client.post("/articles", { title: "Чай", body: showing(picture), tags: ["tea"] }));
  articles.push(own);
  yield async ({ guest }) => expect(await guest.read(`/articles/${own.id}`)).toMatchObject({ images: [picture] });

  const { body } = await bodyOf(client.patch(`/articles/${own.id}`, { body: own.body + "\n\nword".repeat(2000) }));
  yield async ({ guest }) => expect(await guest.read(`/articles/${own.id}`)).toMatchObject({ body, revision: 2 });
  if (!earlier) return;

  const comment = await bodyOf(
    client.post("/comments", { articleId: earlier.id, text: `@${earlier.author.username}` }),
  );
  yield async ({ guest }) => expect(await guest.readAll(`/articles/${earlier.id}/comments`)).toContainEqual(comment);

  expect(await outcome(client.put(`/follows/${earlier.author.id}`))).toBe("204");
  yield async ({ as }) => expect(await as(person).read(`/articles/${earlier.id}`)).toMatchObject({ following: true });

  for (let votes = 0; votes < 3; votes++) {
    const { plus } = await bodyOf(client.post(`/articles/${earlier.id}/vote`, { value: 1 }));
    yield async ({ guest }) => expect((await guest.read(`/articles/${earlier.id}`)).plus).toBeGreaterThanOrEqual(plus);
  }
}

/** Writes from several clients at once, until it is stopped or the server goes away. */
export function startLoad(site: Site) {
  const receipts: Receipt[] = [];
  const articles = [];
  const waiting = new Map<number, () => void>();
  let isStopped = false;

  async function write() {
    while (!isStopped) {
      for await (const receipt of newcomer(site, articles)) waiting.get(receipts.push(receipt))?.();
    }
  }

  // A lost connection is a TypeError; a refusal is not, and fails the test.
  const writers = Array.from({ length: WRITERS }, () =>
    write().catch((error) => expect(error).toBeInstanceOf(TypeError)),
  );
  const ended = Promise.all(writers);
  return {
    receipts,
    reached: (count: number) => Promise.race([ended, new Promise<void>((resolve) => waiting.set(count, resolve))]),
    stop: () => ((isStopped = true), ended),
  };
}

export async function expectKept(site: Site, receipts: Receipt[]) {
  expect(receipts).not.toEqual([]);
  for (const receipt of receipts) await receipt(site);
}
