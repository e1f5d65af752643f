import debounce from "lodash.debounce";
import pLimit from "p-limit";

import { saveProblemOf, type SaveProblem } from "@/storage/device-store";

import { watchAppExits } from "./app-exits";

const PAUSE_MS = 250;
/** With the pause, this keeps every gap between two saves of unbroken typing under a second. */
const LONGEST_WAIT_MS = 700;
const RETRY_MS = 3000;

export type SaveStatus =
  { phase: "empty" } | { phase: "saving" } | { phase: "saved"; at: number } | { phase: "failed"; problem: SaveProblem };

const live = new Map<Autosaved, () => void>();

/** Every text that is on a screen, or that left one before it could be stored. */
export function liveTexts(): Autosaved[] {
  return [...live.keys()];
}

/**
 * A text that stores itself: soon after each change, one write at a time, at once when the app
 * may be about to end, and again after a failure. A subclass says what a write is.
 */
export abstract class Autosaved {
  status: SaveStatus = { phase: "empty" };
  /** Once true, nothing is written again. */
  ended = false;

  /** Runs one read or write of the store at a time. */
  protected readonly enqueue = pLimit(1);

  private changes = 0;
  private storedChanges = 0;
  private holders = 0;
  private retry: ReturnType<typeof setTimeout> | undefined;
  private readonly subscribers = new Set<() => void>();
  private readonly saveSoon = debounce(() => void this.save(), PAUSE_MS, { maxWait: LONGEST_WAIT_MS });

  constructor(readonly ownerId: string) {}

  /** Stores the present text. False means that there was nothing to keep, and that nothing is stored now. */
  protected abstract write(): Promise<boolean>;

  /** Runs in place of `write` when the text is already stored. */
  protected async writeDetails(): Promise<void> {}

  get unsaved(): boolean {
    return !this.ended && this.changes !== this.storedChanges;
  }

  readonly subscribe = (subscriber: () => void): (() => void) => {
    this.subscribers.add(subscriber);
    return () => this.subscribers.delete(subscriber);
  };

  /** Keeps the text live until the returned function is called, which also saves it. */
  hold(): () => Promise<boolean> {
    this.holders++;
    this.notify();
    return () => {
      this.holders--;
      return this.save();
    };
  }

  /** Stores the text now. Says whether that worked, and never throws. */
  save(): Promise<boolean> {
    this.saveSoon.cancel();
    return this.enqueue(() => this.attempt());
  }

  /** Runs `remove` after any write in progress. Unless it throws, no later timer or change writes again. */
  end(remove?: () => Promise<void>): Promise<void> {
    return this.enqueue(async () => {
      await remove?.();
      this.ended = true;
      this.saveSoon.cancel();
      clearTimeout(this.retry);
      this.notify();
    });
  }

  protected noteChange(): void {
    if (this.ended) return;
    this.changes++;
    // A failure stays in view until a write has worked.
    if (this.status.phase !== "failed" && this.status.phase !== "saving") this.status = { phase: "saving" };
    this.saveSoon();
    this.notify();
  }

  protected notify(): void {
    this.setLive(!this.ended && (this.holders > 0 || this.unsaved));
    for (const subscriber of this.subscribers) subscriber();
  }

  private setLive(isLive: boolean): void {
    if (isLive === live.has(this)) return;
    if (isLive) {
      const wouldLoseText = (): boolean => this.status.phase === "failed";
      live.set(this, watchAppExits({ onExit: () => void this.save(), wouldLoseText }));
      return;
    }
    live.get(this)?.();
    live.delete(this);
  }

  private async attempt(): Promise<boolean> {
    if (this.ended) return true;
    clearTimeout(this.retry);
    const changes = this.changes;
    try {
      if (!this.unsaved) {
        await this.writeDetails().catch(() => undefined);
        return true;
      }
      const kept = await this.write();
      this.storedChanges = changes;
      if (this.unsaved) this.status = { phase: "saving" };
      else this.status = kept ? { phase: "saved", at: Date.now() } : { phase: "empty" };
      return true;
    } catch (error) {
      this.status = { phase: "failed", problem: saveProblemOf(error) };
      this.retry = setTimeout(() => void this.save(), RETRY_MS);
      return false;
    } finally {
      this.notify();
    }
  }
}
