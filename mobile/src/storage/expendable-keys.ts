import {
  DELETED_DRAFT_KEYS,
  deletedDraftLabelOf,
  isFromConflict,
  leastValuableFirst,
  QUERY_KEYS,
  READING_KEYS,
  VERSION_KEYS,
  versionKeysOf,
  versionLabelOf,
} from "./device-store-keys";

/**
 * What a full store gives up for `forKey`, step by step: the query cache, reading places, routine versions, deleted
 * drafts, then the other versions. Nothing gives way to what matters less. Drafts, conflicts' texts and unsent comments
 * never do.
 */
export function expendableKeys(keys: readonly string[], forKey: string): string[][] {
  const startingWith = (prefix: string): string[] => keys.filter((key) => key.startsWith(prefix));
  const versions = startingWith(VERSION_KEYS)
    .map(versionLabelOf)
    .filter((version) => !isFromConflict(version))
    .sort(leastValuableFirst);

  const steps = [
    startingWith(QUERY_KEYS),
    startingWith(READING_KEYS),
    ...versions.filter(({ reason }) => reason === "routine").map(({ key }) => [key]),
  ];
  if (forKey.startsWith(VERSION_KEYS) && versionLabelOf(forKey).reason === "routine") return steps;

  const deleted = startingWith(DELETED_DRAFT_KEYS)
    .map(deletedDraftLabelOf)
    .sort((one, other) => one.deletedAt - other.deletedAt);
  steps.push(...deleted.map(({ key, ownerId, draftId }) => [key, ...startingWith(versionKeysOf(ownerId, draftId))]));
  if (forKey.startsWith(DELETED_DRAFT_KEYS)) return steps;

  return [...steps, ...versions.filter(({ reason }) => reason !== "routine").map(({ key }) => [key])];
}
