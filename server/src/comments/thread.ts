import { COMMENT_PAGE_SIZE, type ThreadPage, type ThreadQuery } from "@tenvotes/contract";
import { sql } from "kysely";
import * as z from "zod";

import { findVisibleArticle } from "../articles/lookup";
import { prepared, type Params, type Statement } from "../db/prepared";
import type { Db } from "../db/tables";
import { readCursor, writeCursor } from "../http/paging";
import { RequestError } from "../request-error";
import { selectComments, withMentions, type ShownComment } from "./read";

const LIST = "comments";
const threadPosition = z.tuple([z.enum(["from", "before"]), z.string()]);

interface Anchor {
  articleId: string;
  id: string;
}

interface Stretch {
  rows: ShownComment[];
  hasEarlier: boolean;
  /** The first comment past the stretch. */
  nextId: string | undefined;
}

function prepareWalk(comparison: ">=" | "<", direction: "asc" | "desc"): Statement<Anchor, ShownComment> {
  return prepared((db, param: Params<Anchor>) =>
    selectComments(db)
      .where("article_id", "=", param("articleId"))
      .where("comments.id", comparison, param("id"))
      .orderBy("comments.id", direction)
      .limit(sql.lit(COMMENT_PAGE_SIZE + 1)),
  );
}

const walkOn = prepareWalk(">=", "asc");
const walkBack = prepareWalk("<", "desc");

async function stretchFrom(db: Db, anchor: Anchor): Promise<Stretch> {
  const later = await walkOn.all(db, anchor);
  return {
    rows: later.slice(0, COMMENT_PAGE_SIZE),
    hasEarlier: anchor.id !== "",
    nextId: later[COMMENT_PAGE_SIZE]?.id,
  };
}

async function stretchBefore(db: Db, anchor: Anchor): Promise<Stretch> {
  const earlier = await walkBack.all(db, anchor);
  const rows = earlier.slice(0, COMMENT_PAGE_SIZE).reverse();
  return { rows, hasEarlier: earlier.length > rows.length, nextId: anchor.id };
}

/** A full page with the anchor as near its middle as the thread allows. */
async function stretchAround(db: Db, anchor: Anchor): Promise<Stretch> {
  const later = await walkOn.all(db, anchor);
  if (later[0]?.id !== anchor.id) throw new RequestError("not_found");
  const earlier = await walkBack.all(db, anchor);
  const before = earlier.slice(0, Math.max(COMMENT_PAGE_SIZE / 2, COMMENT_PAGE_SIZE - later.length)).reverse();
  const room = COMMENT_PAGE_SIZE - before.length;
  return {
    rows: [...before, ...later.slice(0, room)],
    hasEarlier: earlier.length > before.length,
    nextId: later[room]?.id,
  };
}

const STRETCHES = { from: stretchFrom, before: stretchBefore, around: stretchAround };

export async function listComments(db: Db, articleId: string, query: ThreadQuery): Promise<ThreadPage> {
  const start = query.around ? (["around", query.around] as const) : (["from", ""] as const);
  const [side, id] = readCursor(LIST, threadPosition, query.cursor) ?? start;
  await findVisibleArticle(db, articleId);

  const { rows, hasEarlier, nextId } = await STRETCHES[side](db, { articleId, id });
  return {
    items: await withMentions(db, rows),
    prevCursor: hasEarlier && rows[0] ? writeCursor(LIST, ["before", rows[0].id]) : null,
    nextCursor: nextId ? writeCursor(LIST, ["from", nextId]) : null,
  };
}
