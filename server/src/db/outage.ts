import { codeOf } from "../operator-error";

// A full disk, a busy or unreachable database, and PostgreSQL's classes for connections, resources and shutdown.
const OUTAGE_CODE =
  /^(?:ENOSPC|EDQUOT|EFBIG|ECONNREFUSED|ECONNRESET|ETIMEDOUT|SQLITE_(?:FULL|BUSY|IOERR).*|(?:08|53|57)\w{3})$/;
// pg gives these no code.
const LOST_CONNECTION = /^Connection terminated|^timeout exceeded when trying to connect|is not queryable$/;

/** Whether a failure lies in the storage rather than in the code, so that trying later may help. */
export function isOutage(error: Error): boolean {
  return OUTAGE_CODE.test(codeOf(error) ?? "") || LOST_CONNECTION.test(error.message);
}
