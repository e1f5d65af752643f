import AsyncStorage from "@react-native-async-storage/async-storage";

import { keysStartingWith, removeKeys, writeMakingRoom } from "@/storage/device-store";
import { draftKey, versionKeysOf } from "@/storage/device-store-keys";
import { randomId } from "@/utils/random-id";

import type { Draft } from "./draft";
import { decodeDraft, encodeDraft, type WriteStamp } from "./draft-format";

/**
 * How the stored record stands to what this window last read or wrote. It is `overwritten` when
 * another window wrote without having seen this one's last write, or when it cannot be read.
 */
export type RecordState = "ours" | "continued" | "overwritten" | "removed";

/** The draft's own key comes first: if the removal is cut short, only versions are left over. */
async function keysOfDraft(ownerId: string, draftId: string): Promise<string[]> {
  return [draftKey(ownerId, draftId), ...(await keysStartingWith(versionKeysOf(ownerId, draftId)))];
}

/** One window's view of one draft's key. */
export class DraftRecord {
  readonly key: string;

  private readonly writer = randomId();

  constructor(
    private readonly ownerId: string,
    private readonly draftId: string,
    private stamp?: WriteStamp,
  ) {
    this.key = draftKey(ownerId, draftId);
  }

  async readState(): Promise<RecordState> {
    const stored = await AsyncStorage.getItem(this.key);
    if (stored === null) return this.stamp ? "removed" : "ours";
    const stamp = decodeDraft(stored)?.stamp;
    if (!stamp) return "overwritten";
    const serial = this.stamp?.serial ?? 0;
    // A write that reported a failure may have been stored all the same.
    if (stamp.writer === this.writer || (stamp.writer === this.stamp?.writer && stamp.serial === serial)) return "ours";
    return stamp.serial > serial ? "continued" : "overwritten";
  }

  async write(draft: Draft): Promise<void> {
    const stamp = { writer: this.writer, serial: (this.stamp?.serial ?? 0) + 1 };
    await writeMakingRoom(this.key, encodeDraft({ draft, stamp }));
    this.stamp = stamp;
  }

  /** Keeps the stamp, since a moved caret is no change that another window must hear of. */
  async writeCaret(caret: Draft["caret"]): Promise<void> {
    const stored = decodeDraft(await AsyncStorage.getItem(this.key));
    if (!stored || stored.stamp.writer !== this.stamp?.writer || stored.stamp.serial !== this.stamp.serial) return;
    if (stored.draft.caret.start === caret.start && stored.draft.caret.end === caret.end) return;
    await AsyncStorage.setItem(this.key, encodeDraft({ ...stored, draft: { ...stored.draft, caret } }));
  }

  async remove(): Promise<void> {
    await removeKeys(await keysOfDraft(this.ownerId, this.draftId));
    this.stamp = undefined;
  }
}
