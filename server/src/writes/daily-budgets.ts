import { VOTES_PER_DAY } from "@tenvotes/contract";
import { sql } from "kysely";

import { prepared, type Params } from "../db/prepared";
import type { UserRow } from "../db/tables";
import { RequestError, rateLimited } from "../request-error";
import { DAY, startOfUtcDay } from "../time";
import type { UserWrite } from "./write-as";

const UPLOADS_PER_DAY = 100;
const REPORTS_PER_DAY = 30;

interface DailyBudget {
  left(user: UserRow, now: number): number;
  /** Spends one and gives what is left, or refuses. */
  spend(write: UserWrite): Promise<number>;
}

function dailyBudget(
  name: "votes" | "uploads" | "reports",
  size: number,
  refusal: (now: number) => RequestError,
): DailyBudget {
  const day = `${name}_day` as const;
  const used = `${name}_used` as const;
  const spendOne = prepared((db, param: Params<{ id: string; today: number }>) => {
    const usedToday = sql<number>`case when ${sql.ref(day)} = ${param("today")} then ${sql.ref(used)} else 0 end`;
    return db
      .updateTable("users")
      .set(used, sql`${usedToday} + 1`)
      .set(day, param("today"))
      .where("id", "=", param("id"))
      .where(usedToday, "<", size);
  });
  function left(user: UserRow, now: number): number {
    return size - (user[day] === startOfUtcDay(now) ? user[used] : 0);
  }
  return {
    left,
    async spend({ db, user, now }) {
      if (!(await spendOne.run(db, { id: user.id, today: startOfUtcDay(now) }))) throw refusal(now);
      // The user's row has been locked since it was read.
      return left(user, now) - 1;
    },
  };
}

function untilTomorrow(now: number): RequestError {
  return rateLimited(startOfUtcDay(now) + DAY, now);
}

export const voteBudget = dailyBudget("votes", VOTES_PER_DAY, () => new RequestError("no_votes_left"));
export const uploadBudget = dailyBudget("uploads", UPLOADS_PER_DAY, untilTomorrow);
export const reportBudget = dailyBudget("reports", REPORTS_PER_DAY, untilTomorrow);
