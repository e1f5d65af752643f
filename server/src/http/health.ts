import { sql } from "kysely";
import * as z from "zod";

import type { Context } from "../context";
import { prepared } from "../db/prepared";
import type { Api } from "./api";

const ping = prepared((db) => db.selectNoFrom(sql.lit(1).as("one")));

export function healthRoutes(api: Api, context: Context): void {
  api.get(
    "/health",
    {
      config: { access: "anyone" },
      schema: { summary: "Check that the database answers", response: { 200: z.object({ status: z.literal("ok") }) } },
    },
    async () => {
      await ping.all(context.db, {});
      return { status: "ok" as const };
    },
  );
}
