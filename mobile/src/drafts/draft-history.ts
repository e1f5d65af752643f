import { spliceBetween } from "@/editing/splices";
import { removeKeys, saveProblemOf } from "@/storage/device-store";
import { isFromConflict, type VersionReason } from "@/storage/device-store-keys";

import { hasText, sameText, sizeOf, textOf, type DraftText } from "./draft";
import { readVersions, storeVersion, versionLabelsOf, type Version } from "./versions";

const ROUTINE_GAP_MS = 5 * 60_000;
const LARGE_DELETION = 200;
/** A shorter deletion counts too when it takes most of a field of at least this length. */
const SHORTEST_GUARDED = 20;

/** Whether a change takes enough from any field for the text before it to be worth a version. */
function isLargeDeletion(before: DraftText, after: DraftText): boolean {
  return (["body", "title", "tags"] as const).some((field) => {
    const { start, end } = spliceBetween(before[field], after[field]);
    const { length } = before[field];
    return end - start >= LARGE_DELETION || (length >= SHORTEST_GUARDED && (end - start) * 2 > length);
  });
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
    if (isLargeDeletion(run?.from ?? before, after)) {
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

  /** A conflict's text is as precious as the draft, so the draft is not Saved without it. */
  requireConflictsStored(): void {
    if (this.waiting.some(isFromConflict)) throw new Error("The store is full");
  }

  async guardsText(draftId: string): Promise<boolean> {
    const versions = [...this.waiting, ...(await versionLabelsOf(this.ownerId, draftId))];
    return versions.some(({ reason }) => reason !== "routine");
  }

  /** Drops every version but those that conflicts left, and says whether there are any such. */
  async keepOnlyConflicts(draftId: string): Promise<boolean> {
    this.waiting = this.waiting.filter(isFromConflict);
    const stored = await versionLabelsOf(this.ownerId, draftId);
    await removeKeys(stored.filter((label) => !isFromConflict(label)).map(({ key }) => key));
    await this.storeWaiting(draftId);
    this.requireConflictsStored();
    return (await versionLabelsOf(this.ownerId, draftId)).some(isFromConflict);
  }

  /** Newest first, each text once. */
  async list(draftId: string): Promise<Version[]> {
    const versions = [...[...this.waiting].reverse(), ...(await readVersions(this.ownerId, draftId))];
    return versions.filter(({ text }, index) => versions.findIndex((other) => sameText(other.text, text)) === index);
  }
}
