import * as fc from "fast-check";

import type { OpenDraft } from "./open-draft";
import { ArticleServer, type Line } from "./testing/article-server";
import { Device } from "./testing/device";

const step = fc.oneof(
  { weight: 6, arbitrary: fc.record({ do: fc.constant("type"), letters: fc.constantFrom(1, 1, 30, 400) }) },
  { weight: 1, arbitrary: fc.record({ do: fc.constant("selectAllAndType") }) },
  {
    weight: 6,
    arbitrary: fc.record({ do: fc.constant("wait"), ms: fc.constantFrom(1, 20, 260, 300, 500, 800, 3500) }),
  },
  {
    weight: 2,
    arbitrary: fc.record({ do: fc.constant("store"), is: fc.constantFrom("sound", "sound", "failing", "full") }),
  },
  {
    weight: 1,
    arbitrary: fc.record({
      do: fc.constant("line"),
      is: fc.constantFrom<Line>("clear", "down", "losesAnswer", "neverAnswers"),
    }),
  },
  { weight: 2, arbitrary: fc.record({ do: fc.constant("switch"), to: fc.nat(3) }) },
  { weight: 6, arbitrary: fc.record({ do: fc.constantFrom("background", "kill", "publish", "publish", "delete") }) },
);
type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;

/** What the writer was told about one draft. Its title names it, and each of its bodies is unique. */
interface Told {
  title: string;
  typed: string[];
  /** The place in `typed` of the last body that was reported as Saved. */
  saved: number;
  deleting?: boolean;
  finished?: boolean;
}

class Writer {
  readonly device = new Device();
  readonly server = new ArticleServer();
  readonly told = new Map<string, Told>();
  readonly faults: string[] = [];
  open!: OpenDraft;

  private release?: () => Promise<boolean>;
  private publishing = new Set<OpenDraft>();
  private keys = 0;

  constructor(private readonly latencyMs: number) {
    this.device.disk.latencyMs = latencyMs;
    this.show(new this.device.app.OpenDraft("anna"));
  }

  async take(next: Step) {
    const { device, open } = this;
    const { disk } = device;
    if (next.do === "type") this.type(open.draft.body + "я".repeat(next.letters));
    if (next.do === "selectAllAndType") this.type("");
    if (next.do === "wait") await device.pass(next.ms);
    if (next.do === "store")
      Object.assign(disk, { failing: next.is === "failing", capacity: next.is === "full" ? disk.used : Infinity });
    if (next.do === "line") this.server.line = next.is;
    if (next.do === "background") await device.become("background");
    if (next.do === "kill") await this.killAndCheck();
    if (next.do === "publish") this.publish();
    if (next.do === "delete") this.delete();
    if (next.do === "switch") await this.switchTo(next.to);
    if (this.open.finished) this.show(new device.app.OpenDraft("anna"));
  }

  async killAndCheck() {
    this.release = undefined;
    this.publishing.clear();
    this.device.restart();
    const { drafts, unreadable } = await this.waitFor(this.device.app.readSavedDrafts("anna"));
    expect(unreadable).toEqual([]);
    for (const { id } of drafts) expect([...this.told.keys()]).toContain(id);
    for (const [id, { title, typed, saved, deleting, finished }] of this.told) {
      const stored = drafts.find((draft) => draft.id === id);
      const articles = this.server.articles.filter((article) => article.title === title);
      expect(articles.length).toBeLessThanOrEqual(1);
      if (finished) expect(stored).toBeUndefined();
      else if (saved >= 0 && (stored || !deleting)) expect(typed.slice(saved)).toContain((stored ?? articles[0])?.body);
    }
    await this.switchTo(0);
  }

  private show(open: OpenDraft) {
    void this.release?.();
    this.open = open;
    this.release = open.hold();
    const told = this.told.get(open.draft.id) ?? { title: `Draft ${this.told.size}`, typed: [], saved: -1 };
    this.told.set(open.draft.id, told);
    // After a kill, the writer goes on from what was stored.
    if (open.draft.body !== "" && told.typed.at(-1) !== open.draft.body) told.typed.push(open.draft.body);
    open.subscribe(() => {
      if (open.status.phase === "saved" && !open.finished) told.saved = told.typed.lastIndexOf(open.draft.body);
      if (open.finished && !open.unsaved) told.finished = true;
    });
  }

  private type(before: string) {
    if (this.open.finished) return;
    const told = this.told.get(this.open.draft.id)!;
    const body = `${before}${this.keys++};`;
    told.typed.push(body);
    this.open.type({ title: told.title, body });
  }

  private publish() {
    const { open } = this;
    if (this.publishing.has(open)) return;
    this.publishing.add(open);
    const { typed } = this.told.get(open.draft.id)!;
    const pressed = typed.length - 1;
    this.device.app.publishDraft(open).then(
      ({ body }) => {
        const expected = open.finished ? typed.slice(-1) : typed.slice(pressed);
        if (!expected.includes(body)) this.faults.push(`published an old text: ${body}`);
        this.publishing.delete(open);
      },
      () => this.publishing.delete(open),
    );
  }

  private delete() {
    const told = this.told.get(this.open.draft.id)!;
    told.deleting = true;
    this.device.app.deleteDraft("anna", this.open.draft.id).then(
      () => (told.finished = true),
      () => (told.deleting = false),
    );
  }

  private async switchTo(index: number) {
    const { app } = this.device;
    const draft = (await this.waitFor(app.readSavedDrafts("anna"))).drafts[index];
    const reopened =
      draft && !this.told.get(draft.id)?.deleting && (await this.waitFor(app.reopenDraft("anna", draft.id)));
    this.show(reopened || new app.OpenDraft("anna"));
  }

  private async waitFor<Result>(work: Promise<Result>) {
    let done = false;
    void work.finally(() => (done = true));
    while (!done) await this.device.pass(this.latencyMs);
    return work;
  }
}

test("text reported as Saved is never lost, a finished draft never returns, and no draft makes two articles", async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(0, 40, 200),
      fc.array(step, { minLength: 15, maxLength: 60, size: "max" }),
      async (latencyMs, steps) => {
        const writer = new Writer(latencyMs);
        for (const next of steps) await writer.take(next);
        await writer.killAndCheck();
        expect(writer.faults).toEqual([]);
      },
    ),
    { seed: Number(process.env.DRAFT_SEED ?? 20270106), numRuns: Number(process.env.DRAFT_RUNS ?? 200) },
  );
}, 600_000);
