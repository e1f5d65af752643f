import type { Db, UserRow } from "../db/tables";
import { OperatorError } from "../operator-error";

export async function setRole(db: Db, username: string, role: UserRow["role"]): Promise<void> {
  const { numUpdatedRows } = await db
    .updateTable("users")
    .set({ role })
    .where("username_key", "=", username.toLowerCase())
    .where("username", "is not", null)
    .executeTakeFirst();
  if (!numUpdatedRows) throw new OperatorError(`There is no user named ${username}.`);
}
