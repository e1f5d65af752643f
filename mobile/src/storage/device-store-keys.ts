/** Every key that shares the device's store with the drafts starts with one of these. */
export const QUERY_KEYS = "query:";
export const READING_KEYS = "reading:";
export const VERSION_KEYS = "version:";
export const DELETED_DRAFT_KEYS = "deleted-draft:";
const DRAFT_KEYS = "draft:";
const UNSENT_TEXT_KEYS = "kept-text:";

export function draftKey(ownerId: string, draftId = ""): string {
  return `${DRAFT_KEYS}${ownerId}:${draftId}`;
}

export interface DeletedDraftLabel {
  key: string;
  ownerId: string;
  draftId: string;
  deletedAt: number;
}

export function deletedDraftKeysOf(ownerId: string): string {
  return `${DELETED_DRAFT_KEYS}${ownerId}:`;
}

export function deletedDraftKey(ownerId: string, draftId: string, deletedAt: number): string {
  return `${deletedDraftKeysOf(ownerId)}${draftId}:${deletedAt}`;
}

export function deletedDraftLabelOf(key: string): DeletedDraftLabel {
  const [, ownerId = "", draftId = "", deletedAt] = key.split(":");
  return { key, ownerId, draftId, deletedAt: Number(deletedAt) || 0 };
}

export function unsentTextKey(ownerId: string, slot = ""): string {
  return `${UNSENT_TEXT_KEYS}${ownerId}:${slot}`;
}

export function versionKeysOf(ownerId: string, draftId?: string): string {
  return `${VERSION_KEYS}${ownerId}:${draftId === undefined ? "" : `${draftId}:`}`;
}

/**
 * Why a version was taken: as time passed; just before its text was deleted, replaced or tidied; or because an edit
 * conflict was settled against it, be it the published text or the writer's own.
 */
export type VersionReason = "routine" | "deletion" | "replaced" | "tidied" | "published" | "conflict";

/** Such a text may exist nowhere else, so it is kept as long as its draft. */
export function isFromConflict({ reason }: { reason: VersionReason }): boolean {
  return reason === "published" || reason === "conflict";
}

/** All that pruning needs is in the key, so that making room reads no text. */
export interface VersionLabel {
  key: string;
  takenAt: number;
  reason: VersionReason;
  size: number;
}

export function versionKey(ownerId: string, draftId: string, label: Omit<VersionLabel, "key">): string {
  return `${versionKeysOf(ownerId, draftId)}${label.takenAt}:${label.reason}:${label.size}`;
}

export function versionLabelOf(key: string): VersionLabel {
  const [takenAt, reason, size] = key.split(":").slice(-3);
  return { key, takenAt: Number(takenAt) || 0, reason: reason as VersionReason, size: Number(size) || 0 };
}

/** Routine versions go before those that guard against a loss, and older ones before newer. */
export function leastValuableFirst(one: VersionLabel, other: VersionLabel): number {
  return Number(other.reason === "routine") - Number(one.reason === "routine") || one.takenAt - other.takenAt;
}
