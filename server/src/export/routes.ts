import { EXPORTS_PER_HOUR, exportFileName } from "@tenvotes/contract";
import * as z from "zod";

import type { Context } from "../context";
import type { UserRow } from "../db/tables";
import { viewerOf } from "../http/access";
import type { Api } from "../http/api";
import { HOUR } from "../time";
import type { Viewer } from "../viewer";
import { passThrottle } from "../writes/throttles";
import { writeAs } from "../writes/write-as";

const EXPORTS = { name: "export", limit: EXPORTS_PER_HOUR, window: HOUR };
const ZIP = "application/zip";
const ZIP_ANSWER = {
  description: "A zip file",
  content: { [ZIP]: { schema: z.unknown().meta({ format: "binary" }) } },
};

function countExport(context: Context, viewer: Viewer): Promise<UserRow> {
  return writeAs(context, viewer, async (write) => {
    const count = await passThrottle(write, EXPORTS, viewer.id);
    await count();
    return write.user;
  });
}

export function exportRoutes(api: Api, context: Context): void {
  const summary = `Everything of one's own as a zip, at most ${EXPORTS_PER_HOUR} times an hour`;
  // A HEAD call would spend an export and get nothing.
  api.get(
    "/me/export",
    { exposeHeadRoute: false, schema: { summary, response: { 200: ZIP_ANSWER } } },
    async (request, reply) => {
      const user = await countExport(context, viewerOf(request));
      // Loaded by the first export, which spares every start its parsers.
      const { streamArchive } = await import("./archive");
      const name = exportFileName(user.username ?? "", context.clock.now());
      return reply
        .headers({ "content-type": ZIP, "content-disposition": `attachment; filename="${name}"` })
        .header("cache-control", "no-store")
        .send(streamArchive(context, user));
    },
  );
}
