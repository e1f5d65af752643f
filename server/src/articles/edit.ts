import { isDeepStrictEqual } from "node:util";

import type { Article, ArticleEdit } from "@tenvotes/contract";

import type { Context } from "../context";
import { acceptPictures } from "../images/access";
import { pictureNamesIn } from "../images/names";
import { attachPictures } from "../images/usage";
import { RequestError } from "../request-error";
import type { Viewer } from "../viewer";
import { refuseIfBanned, writeAs } from "../writes/write-as";
import { lockOwnArticle } from "./lookup";
import { readArticle } from "./read";
import { replaceTags } from "./tags";

export function editArticle(context: Context, viewer: Viewer, id: string, edit: ArticleEdit): Promise<Article> {
  const pictureNames = edit.body === undefined ? undefined : pictureNamesIn(edit.body);
  return writeAs(context, viewer, async (write) => {
    const { db, user, now } = write;
    refuseIfBanned(user, now);
    const article = await lockOwnArticle(write, id);
    const current = await readArticle(db, user.id, id);

    const { title = current.title, body = current.body, tags = current.tags, revision = current.revision } = edit;
    // A retry of an edit that did arrive is no conflict.
    if (isDeepStrictEqual([title, body, tags], [current.title, current.body, current.tags])) return current;
    const imageIds = pictureNames && (await acceptPictures(write, pictureNames));
    if (revision !== current.revision) throw new RequestError("edit_conflict");

    await db
      .updateTable("articles")
      .set({ title, tags: JSON.stringify(tags), revision: revision + 1, edited_at: now })
      .where("id", "=", id)
      .execute();
    await db.updateTable("article_bodies").set({ body }).where("article_id", "=", id).execute();
    await replaceTags(db, article, tags);
    if (imageIds) await attachPictures(db, id, imageIds);
    return readArticle(db, user.id, id);
  });
}
