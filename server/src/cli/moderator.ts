import { setRole } from "../moderation/roles";
import { OperatorError } from "../operator-error";
import type { Settings } from "../settings";
import { withDatabase } from "./with-database";

export async function moderator(settings: Settings, [action, username = ""]: string[]): Promise<void> {
  if (action !== "add" && action !== "remove") throw new OperatorError("Say add or remove before the username.");
  await withDatabase(settings, ({ db }) => setRole(db, username, action === "add" ? "moderator" : "user"));
  console.log(`${username} is ${action === "add" ? "now" : "no longer"} a moderator.`);
}
