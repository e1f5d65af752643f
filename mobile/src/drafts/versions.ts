import AsyncStorage from "@react-native-async-storage/async-storage";

import { keysStartingWith, removeKeys, writeMakingRoom } from "@/storage/device-store";
import {
  isFromConflict,
  leastValuableFirst,
  VERSION_KEYS,
  versionKey,
  versionKeysOf,
  versionLabelOf,
  type VersionLabel,
  type VersionReason,
} from "@/storage/device-store-keys";

import { sizeOf, type DraftText } from "./draft";
import { decodeVersion, encodeVersion } from "./draft-format";

const ROUTINE_VERSIONS = 3;
const GUARD_VERSIONS = 20;
/** For all drafts together, so that versions leave room for the cache and the session. */
const TOTAL_CHARACTERS = 750_000;

export interface Version {
  takenAt: number;
  reason: VersionReason;
  text: DraftText;
}

/** Newest first. */
export async function versionLabelsOf(ownerId: string, draftId: string): Promise<VersionLabel[]> {
  const keys = await keysStartingWith(versionKeysOf(ownerId, draftId));
  return keys.map(versionLabelOf).sort((one, other) => other.takenAt - one.takenAt);
}

/** The longest version always stays, so that a string of later accidents cannot push the real work out. */
function surplusOfDraft(labels: VersionLabel[]): VersionLabel[] {
  const longest = labels.reduce((best, label) => (label.size > best.size ? label : best));
  const routine = labels.filter(({ reason }) => reason === "routine").slice(ROUTINE_VERSIONS);
  const guards = labels.filter((label) => label.reason !== "routine" && !isFromConflict(label)).slice(GUARD_VERSIONS);
  return [...routine, ...guards].filter((label) => label !== longest);
}

function surplusOfDevice(labels: VersionLabel[], newKey: string): VersionLabel[] {
  let total = labels.reduce((sum, { size }) => sum + size, 0);
  return labels.sort(leastValuableFirst).filter(({ key, size }) => {
    if (total <= TOTAL_CHARACTERS || key === newKey) return false;
    total -= size;
    return true;
  });
}

export async function storeVersion(ownerId: string, draftId: string, { text, ...label }: Version): Promise<void> {
  const key = versionKey(ownerId, draftId, { ...label, size: sizeOf(text) });
  await writeMakingRoom(key, encodeVersion(text));
  await removeKeys(surplusOfDraft(await versionLabelsOf(ownerId, draftId)).map((surplus) => surplus.key));
  const all = (await keysStartingWith(VERSION_KEYS)).map(versionLabelOf).filter((other) => !isFromConflict(other));
  await removeKeys(surplusOfDevice(all, key).map((surplus) => surplus.key));
}

export async function readVersions(ownerId: string, draftId: string): Promise<Version[]> {
  const labels = await versionLabelsOf(ownerId, draftId);
  const texts = await Promise.all(
    labels.map(({ key }) => AsyncStorage.getItem(key).then(decodeVersion, () => undefined)),
  );
  return labels.flatMap(({ takenAt, reason }, index) => {
    const text = texts[index];
    return text ? { takenAt, reason, text } : [];
  });
}
