import { sql } from "kysely";
import { expect, test } from "vitest";

import { pictureHistory } from "../db/migrations/009-picture-history";
import { bodyOf, outcome, type Client } from "../testing/client";
import { openWithArticle } from "../testing/community";
import { plain, showing, uploadPlain } from "../testing/pictures";

const SERVED = [200, 200];
const HIDDEN = [404, 404];

async function statusesOf(client: Client, { displayUrl, originalUrl }) {
  return [(await client.send("GET", displayUrl)).status, (await client.send("GET", originalUrl)).status];
}

async function openWithPicture() {
  const community = await openWithArticle();
  const moderator = await community.appointModerator();
  const picture = await uploadPlain(community.anna);
  const { id, body } = await community.anna.publish({ body: showing(picture) });
  return {
    ...community,
    picture,
    id,
    body,
    editOut: () => bodyOf(community.anna.patch(`/articles/${id}`, { body: "Nothing to see." })),
    remove: () => bodyOf(moderator.post("/moderation/remove", { targetType: "article", targetId: id })),
  };
}

test("a picture is hidden with the last article that shows it, and returns if published anew", async () => {
  const { anna, guest } = await openWithArticle();
  const picture = await uploadPlain(anna);
  const body = showing(picture);
  const [first, second] = [await anna.publish({ body }), await anna.publish({ body })];
  await anna.delete(`/articles/${first.id}`);
  expect(await statusesOf(guest, picture)).toEqual(SERVED);
  await anna.delete(`/articles/${second.id}`);
  expect(await statusesOf(guest, picture)).toEqual(HIDDEN);
  await anna.publish({ body });
  expect(await statusesOf(guest, picture)).toEqual(SERVED);
});

test("a picture that a moderator removed is never served or accepted again", async () => {
  const { anna, guest, article, appointModerator } = await openWithArticle();
  const picture = await uploadPlain(anna);
  const { id, body } = await anna.publish({ body: showing(picture) });
  await bodyOf((await appointModerator()).post("/moderation/remove", { targetType: "article", targetId: id }));
  expect(await outcome(anna.post("/articles", { title: "Again", body }))).toBe("400 invalid");
  expect(await outcome(anna.patch(`/articles/${article.id}`, { body }))).toBe("400 invalid");
  expect(await statusesOf(guest, picture)).toEqual(HIDDEN);
});

test("a removed picture's file is refused from anyone, also once its owner is gone", async () => {
  const { anna, boris, appointModerator } = await openWithArticle();
  const [removed, deleted] = await Promise.all(["red", "blue"].map((colour) => plain(4, 4, colour).png().toBuffer()));
  const { id } = await anna.publish({ body: showing(await bodyOf(anna.upload(removed))) });
  const own = await anna.publish({ body: showing(await bodyOf(anna.upload(deleted))) });
  await bodyOf(anna.delete(`/articles/${own.id}`));
  const moderator = await appointModerator();
  const remove = () => outcome(moderator.post("/moderation/remove", { targetType: "article", targetId: id }));
  expect([await remove(), await remove()]).toEqual(["204", "204"]);

  expect((await anna.upload(removed)).body.fields.file).toContain("A moderator removed");
  await bodyOf(anna.delete("/me"));
  expect([await outcome(boris.upload(removed)), await outcome(boris.upload(deleted))]).toEqual(["400 invalid", "201"]);
});

test("an edited-out picture is hidden until its owner puts it back, and an edit of the title keeps it", async () => {
  const { anna, guest, picture, id, body, editOut } = await openWithPicture();
  await editOut();
  expect(await statusesOf(guest, picture)).toEqual(HIDDEN);
  await bodyOf(anna.patch(`/articles/${id}`, { body }));
  expect((await bodyOf(anna.patch(`/articles/${id}`, { title: "Other" }))).images).toEqual([picture]);
  expect(await statusesOf(guest, picture)).toEqual(SERVED);
});

test("a removal covers an edited-out picture, and every copy that no other author's article shows", async () => {
  const { anna, boris, vera, guest, picture, editOut, remove } = await openWithPicture();
  const [ownUnused, ownShown] = [await uploadPlain(anna), await uploadPlain(anna)];
  const [otherUnused, otherShown] = [await uploadPlain(vera), await uploadPlain(boris)];
  await anna.publish({ body: showing(ownShown) });
  const { id, body } = await boris.publish({ body: showing(otherShown) });
  await editOut();
  await remove();

  for (const copy of [picture, ownUnused, ownShown, otherUnused]) expect(await statusesOf(guest, copy)).toEqual(HIDDEN);
  expect(await outcome(vera.post("/articles", { title: "T", body: showing(otherUnused) }))).toBe("400 invalid");
  await expect(uploadPlain(vera)).rejects.toThrow("A moderator removed");

  await bodyOf(boris.patch(`/articles/${id}`, { body: `${body} More.` }));
  expect(await statusesOf(guest, otherShown)).toEqual(SERVED);
  await bodyOf(boris.patch(`/articles/${id}`, { body: "Without it." }));
  expect(await outcome(boris.patch(`/articles/${id}`, { body }))).toBe("400 invalid");
});

test("a removal bars the pictures of an author who left before it", async () => {
  const { anna, boris, editOut, remove } = await openWithPicture();
  await editOut();
  await bodyOf(anna.delete("/me"));
  await remove();
  await expect(uploadPlain(boris)).rejects.toThrow("A moderator removed");
});

test("an article that is published again lifts its bars", async () => {
  const { boris, guest, db, picture, id, remove } = await openWithPicture();
  const copy = await uploadPlain(boris);
  await remove();
  await db.updateTable("articles").set({ status: "published" }).where("id", "=", id).execute();
  for (const restored of [picture, copy, await uploadPlain(boris)])
    expect(await statusesOf(guest, restored)).toEqual(SERVED);
});

test("the migration finds what was published in articles and in reports, and leaves drafts' pictures served", async () => {
  const { anna, boris, guest, db, picture, id, editOut } = await openWithPicture();
  const [drafted, deleted] = [await uploadPlain(anna), await uploadPlain(anna)];
  await bodyOf(boris.post("/reports", { targetType: "article", targetId: id, reason: "Look" }));
  await editOut();
  await bodyOf(anna.delete(`/articles/${(await anna.publish({ body: showing(deleted) })).id}`));

  const script = `drop table picture_history; ${pictureHistory({ key: "text", clustered: "" })}`;
  for (const statement of script.split(";").slice(0, -1)) await sql.raw(statement).execute(db);
  for (const hidden of [picture, deleted]) expect(await statusesOf(guest, hidden)).toEqual(HIDDEN);
  expect(await statusesOf(guest, drafted)).toEqual(SERVED);
});

test("a bar of release 0.1.0 holds, also for an earlier copy", async () => {
  const { boris, guest, db } = await openWithArticle();
  const copy = await uploadPlain(boris);
  await db.insertInto("barred_pictures").expression(db.selectFrom("images").select("digest")).execute();
  expect(await statusesOf(guest, copy)).toEqual(HIDDEN);
  await expect(uploadPlain(boris)).rejects.toThrow("A moderator removed");
});
