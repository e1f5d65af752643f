import fc from "fast-check";
import { sql } from "kysely";
import { expect, test } from "vitest";

import { clientOf, outcome, race } from "../testing/client";
import { openCommunity, tokenIn, type Community } from "../testing/community";
import { MINUTE } from "../time";

const WRONG_COUNTS = [
  sql`select id from users u where follower_count != (select count(*) from follows where author_id = u.id)`,
  sql`select id from users, follows where username is null and id in (follower_id, author_id)`,
  sql`select id from articles a where plus + minus != (select count(*) from votes where target_id = a.id)`,
  sql`select id from articles a
    where comment_count != (select count(*) from comments where article_id = a.id and status = 'visible')`,
  sql`select id from comments c where score != (select coalesce(sum(value), 0) from votes where target_id = c.id)`,
  sql`select id from unseen_comments, comments where id = comment_id and status != 'visible'`,
  sql`select n.id from notifications n, comments c, articles a
    where c.id = n.comment_id and a.id = n.article_id and (c.status != 'visible' or a.status != 'published')`,
];

/** A deadlock fails a call, or the mail sender, and either is logged. */
async function expectSound({ db, logs, mail }: Community) {
  await mail.sent();
  expect(logs).toEqual([]);
  for (const query of WRONG_COUNTS) expect((await query.execute(db)).rows, query.compile(db).sql).toEqual([]);
}

/** Eight people who all follow each other. */
async function openCircle() {
  const community = await openCommunity();
  const people = await community.joinMany(8);
  const others = (person) => people.filter((other) => other !== person);
  await Promise.all(people.flatMap((person) => others(person).map(({ id }) => person.put(`/follows/${id}`))));
  return { ...community, people, others };
}

test("four of a circle delete their accounts while the rest unfollow everyone", async () => {
  const community = await openCircle();
  const { people, others, db } = community;
  const calls = people.flatMap((person, index) =>
    index % 2 ? [person.delete("/me")] : others(person).map(({ id }) => person.delete(`/follows/${id}`)),
  );
  expect(await race(calls.length, (index) => calls[index])).toEqual({ 204: 32 });
  expect(await db.selectFrom("follows").selectAll().execute()).toEqual([]);
  await expectSound(community);
});

const ACTIONS = [
  ({ actor }) => actor.delete("/me"),
  ({ actor, other }) => actor.put(`/follows/${other.id}`),
  ({ actor, other }) => actor.delete(`/follows/${other.id}`),
  ({ actor, other }) => actor.put(`/mutes/${other.id}`),
  ({ actor, other }) => actor.delete(`/mutes/${other.id}`),
  ({ actor, other, everyone }) => actor.post("/comments", { articleId: other.article.id, text: everyone }),
  ({ actor }) => actor.delete(`/comments/${actor.remark.id}`),
  ({ actor }) => actor.delete(`/articles/${actor.article.id}`),
  ({ actor }) => actor.patch(`/articles/${actor.article.id}`, { tags: ["tea"] }),
  ({ actor, other }) => actor.post(`/articles/${other.article.id}/vote`, { value: 1 }),
  ({ actor, other }) => actor.post(`/comments/${other.remark.id}/vote`, { value: 1 }),
  ({ actor, other }) => actor.post("/reports", { targetType: "article", targetId: other.article.id, reason: "No" }),
  ({ actor, other }) => actor.post(`/articles/${actor.article.id}/comments/seen`, { commentId: other.remark.id }),
  ({ actor }) => actor.post("/notifications/read"),
  ({ actor }) => actor.patch("/me", { email: "another@example.org" }),
  ({ actor }) => actor.post("/auth/link/redeem", { token: actor.link }),
  ({ actor }) => actor.post("/me/email/verify", { token: actor.verification }),
  ({ moderator, other }) => moderator.post("/moderation/remove", { targetType: "article", targetId: other.article.id }),
  ({ moderator, other }) => moderator.post("/moderation/remove", { targetType: "comment", targetId: other.remark.id }),
  ({ moderator, other }) => moderator.post("/moderation/ban", { userId: other.id }),
];

const SEEDS = Array.from({ length: Number(process.env.RACE_SEEDS ?? 4) }, (_, seed) => seed);

test.each(SEEDS)("any writes at once neither deadlock nor spoil a count (seed %i)", async (seed) => {
  const community = await openCircle();
  const { app, people, others, guest, mail, clock, db } = community;
  const moderator = clientOf(app, (await community.appointModerator()).token);
  const everyone = people.map(({ username }) => `@${username}`).join(" ");
  for (const person of people) {
    await person.verifyAddress();
    Object.assign(person, { verification: await community.lastMailedToken(), article: await person.publish() });
  }
  for (const [index, person] of people.entries()) {
    Object.assign(person, { remark: await person.comment(people[index % 3]["article"], everyone) });
  }
  for (const person of people) {
    await person.put(`/mutes/${others(person)[0].id}`);
    await guest.post("/auth/link", { email: person.address });
    Object.assign(person, { link: tokenIn((await mail.sent()).findLast(({ to }) => to === person.address).text) });
  }
  // Mail about every mention is due again, so that the sender races too.
  await sql`insert into outbox select id, 'mention', 2, null, 'en', user_id, id, 0, 0, ${sql.lit(clock.now() + 10 * MINUTE)}
    from notifications`.execute(db);
  clock.advance(MINUTE);

  const choice = fc.tuple(fc.constantFrom(...ACTIONS), fc.constantFrom(...people), fc.constantFrom(...people));
  const calls = fc.sample(fc.noBias(choice), { seed, numRuns: 100 });
  const [endings] = await Promise.all([
    Promise.all(calls.map(([act, actor, other]) => outcome(act({ actor, other, moderator, everyone })))),
    mail.sent(),
  ]);
  expect(endings.filter((ending) => ending.startsWith("5"))).toEqual([]);
  expect(endings.filter((ending) => ending.startsWith("2")).length).toBeGreaterThan(10);
  await expectSound(community);
});
