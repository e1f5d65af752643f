import type { UserRow } from "./db/tables";

/** The signed-in caller. */
export interface Viewer extends Pick<UserRow, "id" | "role" | "banned_until"> {
  tokenHash: string;
  /** When a mailed link made this session, if one did. */
  linkedAt: number | null;
}
