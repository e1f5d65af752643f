import { isDeepStrictEqual } from "node:util";

import type { Article, ArticleEdit } from "@tenvotes/contract";

import type { Context } from "../context";
import { acceptPictures } from "../images/access";
import { attachPictures } from "../images/usage";
import { RequestError } from "../request-error";
import { addToIndex, removeFromIndex, selectSearchText } from "../search-index/entries";
import type { Viewer } from "../viewer";
import { refuseIfBanned, writeAs } from "../writes/write-as";
import { lockOwnArticle } from "./lookup";
import { parseBody } from "./parse-body";
import { readArticle } from "./read";
import { replaceTags } from "./tags";

export async function editArticle(context: Context, viewer: Viewer, id: string, edit: ArticleEdit): Promise<Article> {
  const parsed = edit.body === undefined ? undefined : await parseBody(edit.body);
  return writeAs(context, viewer, async (write) => {
    const { db, user, now } = write;
    refuseIfBanned(user, now);
    const article = await lockOwnArticle(write, id);
    const current = await readArticle(db, user.id, id);

    const { title = current.title, body = current.body, tags = current.tags, revision = current.revision } = edit;
    // A retry of an edit that did arrive is no conflict.
    if (isDeepStrictEqual([title, body, tags], [current.title, current.body, current.tags])) return current;
    const imageIds = parsed && (await acceptPictures(write, parsed.pictureNames));
    if (revision !== current.revision) throw new RequestError("edit_conflict");

    const changes = { title, tags: JSON.stringify(tags), ...parsed?.card, revision: revision + 1, edited_at: now };
    await db.updateTable("articles").set(changes).where("id", "=", id).execute();
    await db.updateTable("article_bodies").set({ body }).where("article_id", "=", id).execute();
    await replaceTags(db, article, tags);
    // There is none where the backfill is still to come, which then takes the new title and tags.
    const searchText = parsed?.searchText ?? (await selectSearchText.first(db, { id }));
    await removeFromIndex(write, id);
    if (searchText) await addToIndex(db, { ...article, ...changes }, searchText);
    if (imageIds) await attachPictures(db, id, imageIds);
    return readArticle(db, user.id, id);
  });
}
