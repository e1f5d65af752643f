import { spliceBetween } from "@/editing/splices";
import { saveProblemOf } from "@/storage/device-store";
import type { VersionReason } from "@/storage/device-store-keys";

import { hasText, sameText, sizeOf, textOf, type DraftText } from "./draft";
import { readVersions, storeVersion, versionLabelsOf, type Version } from "./versions";

const ROUTINE_GAP_MS = 5 * 60_000;
const LARGE_DELETION = 200;
/** A shorter deletion is large too when it takes most of the text. */
const MOST_OF_A_SHORT_TEXT = 80;

function isLarge(removed: number, from: DraftText): boolean {
  return removed >= LARGE_DELETION || (removed >= MOST_OF_A_SHORT_TEXT && removed * 2 > sizeOf(from));
}

/** Decides when a draft's text becomes an earlier version, and holds versions until they are stored. */
export class DraftHistory {
  private waiting: Version[] = [];
  private last: Version | undefined;
  /** The text before the present run of deletions. A held Backspace is one deletion, with one version. */
  private shrinking: { from: DraftText; kept: boolean } | undefined;

  constructor(
    private readonly ownerId: string,
    /** When the text was last put by, or last edited before it was opened. */
    private routineFrom: number,
  ) {}

  follow(before: DraftText, after: DraftText): void {
    const run = sizeOf(after) < sizeOf(before) ? (this.shrinking ?? { from: before, kept: false }) : undefined;
    this.shrinking = run;
    if (run?.kept) return;
    const { start, end } = spliceBetween(before.body, after.body);
    if (isLarge(end - start, before) || (run && isLarge(sizeOf(run.from) - sizeOf(after), run.from))) {
      this.take(run?.from ?? before, "deletion");
      if (run) this.shrinking = { ...run, kept: true };
    } else if (Date.now() - this.routineFrom >= ROUTINE_GAP_MS) {
      this.take(before, "routine");
    }
  }

  take(text: DraftText, reason: VersionReason): void {
    this.routineFrom = Date.now();
    if (reason !== "routine") this.shrinking = undefined;
    if (!hasText(text)) return;
    // The time is part of the key, so no two versions may share one.
    this.last = { text: textOf(text), reason, takenAt: Math.max(Date.now(), (this.last?.takenAt ?? 0) + 1) };
    this.waiting.push(this.last);
  }

  /** A version that finds no room waits for the next save: the draft itself matters more. */
  async storeWaiting(draftId: string): Promise<void> {
    for (const version of [...this.waiting]) {
      try {
        await storeVersion(this.ownerId, draftId, version);
      } catch (error) {
        if (saveProblemOf(error) === "unavailable") throw error;
        if (saveProblemOf(error) === "full" && version.reason !== "routine") continue;
      }
      this.waiting = this.waiting.filter((other) => other !== version);
    }
  }

  async guardsText(draftId: string): Promise<boolean> {
    const versions = [...this.waiting, ...(await versionLabelsOf(this.ownerId, draftId))];
    return versions.some(({ reason }) => reason !== "routine");
  }

  /** Newest first, each text once. */
  async list(draftId: string): Promise<Version[]> {
    const versions = [...[...this.waiting].reverse(), ...(await readVersions(this.ownerId, draftId))];
    return versions.filter(({ text }, index) => versions.findIndex((other) => sameText(other.text, text)) === index);
  }
}
