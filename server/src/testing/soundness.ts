import { readFile } from "node:fs/promises";
import { join } from "node:path";

import { sql } from "kysely";
import sharp from "sharp";
import { expect } from "vitest";

import { withDatabase } from "../cli/with-database";
import { mediaDir } from "../data-dir";
import { fileNamesOf } from "../images/names";
import { readSettings } from "../settings";

/** Each finds the rows of an action that was applied in part. Only for data in which nothing was deleted. */
const HALF_DONE = [
  sql`select id from articles a where plus + minus != (select count(*) from votes where target_id = a.id)`,
  sql`select id from articles a where comment_count != (select count(*) from comments where article_id = a.id)`,
  sql`select id from articles where id not in (select article_id from article_bodies)`,
  sql`select id from articles where id not in (select article_id from search_entries)`,
  sql`select id from users u where follower_count != (select count(*) from follows where author_id = u.id)`,
  sql`select id from users where id not in (select user_id from sessions)`,
  sql`select comment_id from comment_mentions where comment_id not in (select comment_id from notifications)`,
];

export function expectSoundStorage(env: Record<string, string>) {
  const settings = readSettings(env);
  return withDatabase(settings, async ({ db }) => {
    if (!settings.databaseUrl) {
      expect((await sql`pragma integrity_check`.execute(db)).rows).toEqual([{ integrity_check: "ok" }]);
    }
    for (const query of HALF_DONE) expect((await query.execute(db)).rows, query.compile(db).sql).toEqual([]);
    for (const name of (await db.selectFrom("images").selectAll().execute()).flatMap(fileNamesOf)) {
      expect(
        await sharp(await readFile(join(mediaDir(settings), name)))
          .raw()
          .toBuffer(),
      ).not.toHaveLength(0);
    }
  });
}
