import fc from "fast-check";
import { expect, test } from "vitest";

import { keyed } from "../testing/client";
import { openCommunity, type Community, type Member } from "../testing/community";
import { DAY, HOUR, MINUTE, startOfUtcDay } from "../time";

interface World {
  people: Member[];
  moderator: Member;
  articles: string[];
  comments: string[];
}

const pick = <Item>(items: Item[], n: number) => items[n % items.length];
const valueOf = (n: number) => ({ value: n % 3 ? 1 : -1 });

const ACTIONS = {
  async publish({ articles }: World, actor: Member) {
    const answer = await actor.post("/articles", { title: "T", body: "B", tags: ["tea"] });
    if (answer.status === 201) articles.push(answer.body.id);
    return answer;
  },
  async comment({ articles, comments, people }: World, actor: Member, n: number) {
    const text = `@${pick(people, n).username} @${pick(people, n >> 2).username}`;
    const answer = await actor.post("/comments", { articleId: pick(articles, n >> 4) ?? "none", text });
    if (answer.status === 201) comments.push(answer.body.id);
    return answer;
  },
  vote: ({ articles }: World, actor: Member, n: number) =>
    actor.post(`/articles/${articles.at(-1 - (n % 2))}/vote`, valueOf(n), keyed(`k${n}`)),
  voteOnComment: ({ comments }: World, actor: Member, n: number) =>
    actor.post(`/comments/${pick(comments, n)}/vote`, valueOf(n)),
  follow: ({ people }: World, actor: Member, n: number) => actor.put(`/follows/${pick(people, n).id}`),
  unfollow: ({ people }: World, actor: Member, n: number) => actor.delete(`/follows/${pick(people, n).id}`),
  read: ({ articles }: World, actor: Member, n: number) => actor.post(`/articles/${pick(articles, n)}/read`),
  readMentions: (_world: World, actor: Member) => actor.post("/notifications/read"),
  deleteComment: ({ comments }: World, actor: Member, n: number) => actor.delete(`/comments/${pick(comments, n)}`),
  deleteArticle: ({ articles }: World, actor: Member, n: number) => actor.delete(`/articles/${pick(articles, n)}`),
  remove: ({ comments, moderator }: World, _actor: Member, n: number) =>
    moderator.post("/moderation/remove", { targetType: "comment", targetId: pick(comments, n) ?? "none" }),
};

const FREQUENT = ["publish", "comment", "comment", "follow", ...Array(12).fill("vote")];
const action = fc.record({
  name: fc.constantFrom(...Object.keys(ACTIONS), ...FREQUENT),
  actor: fc.nat(3),
  n: fc.nat(255),
});
/** The actions of a moment are sent together. */
const moment = fc.record({
  pause: fc.constantFrom(0, MINUTE, 10 * MINUTE, 10 * MINUTE, HOUR, DAY / 4),
  actions: fc.array(fc.noBias(action), { minLength: 4, maxLength: 12 }),
});

async function expectAnswersToMatchRows({ db, guest, clock }: Community, { people }: World) {
  const [allArticles, allComments, votes, follows, notifications] = await Promise.all([
    db.selectFrom("articles").selectAll().orderBy("id").execute(),
    db.selectFrom("comments").selectAll().execute(),
    db.selectFrom("votes").selectAll().execute(),
    db.selectFrom("follows").selectAll().execute(),
    db.selectFrom("notifications").selectAll().execute(),
  ]);
  const articles = allArticles.filter(({ status }) => status === "published");
  const comments = allComments.filter((c) => c.status === "visible" && articles.some(({ id }) => id === c.article_id));
  const tally = (id: string, value: number) =>
    votes.filter((vote) => vote.target_id === id && vote.value === value).length;

  const cards = articles.toReversed().map(({ id }) => ({
    id,
    plus: tally(id, 1),
    minus: tally(id, -1),
    commentCount: comments.filter((comment) => comment.article_id === id).length,
  }));
  expect(await guest.readAll("/articles")).toMatchObject(cards);
  const top = cards.filter(({ plus }) => plus >= 5).sort((a, b) => b.plus - a.plus);
  expect(await guest.readAll("/articles?section=top&tag=tea")).toMatchObject(top);
  for (const { id, score } of allComments) expect(score).toBe(tally(id, 1) - tally(id, -1));

  for (const person of people) {
    const votedToday = votes.filter(
      (vote) => vote.user_id === person.id && vote.created_at >= startOfUtcDay(clock.now()),
    );
    expect(votedToday.length).toBeLessThanOrEqual(10);
    expect((await person.read("/me")).votesLeft).toBe(10 - votedToday.length);
    expect((await guest.read(`/users/${person.username}`)).followerCount).toBe(
      follows.filter((f) => f.author_id === person.id).length,
    );

    const mentions = comments.filter((c) => c.author_id !== person.id && c.text.includes(`@${person.username}`));
    const unread = mentions.filter(
      ({ id }) => !notifications.find((n) => n.comment_id === id && n.user_id === person.id).is_read,
    );
    expect((await person.read("/notifications/live")).unreadCount).toBe(unread.length);

    const home = await person.readAll("/home/follows");
    for (const { author_id, last_read_at } of follows.filter((follow) => follow.follower_id === person.id)) {
      const written = articles.filter((article) => article.author_id === author_id);
      const later = written.filter((article) => article.created_at > last_read_at);
      expect(home.find(({ author }) => author.id === author_id)).toMatchObject({
        unreadCount: later.length,
        firstUnreadId: later[0]?.id ?? null,
        latestAt: written.length ? new Date(written.at(-1).created_at).toISOString() : null,
      });
    }
  }
}

test("totals, budgets and unread counts always equal what the stored rows say", { timeout: 180_000 }, async () => {
  const property = fc.asyncProperty(fc.array(moment, { minLength: 25, maxLength: 30 }), async (moments) => {
    const community = await openCommunity();
    const world = {
      people: await community.joinMany(4),
      moderator: await community.appointModerator(),
      articles: [],
      comments: [],
    };
    for (const [index, { pause, actions }] of moments.entries()) {
      community.clock.advance(pause);
      const answers = await Promise.all(
        actions.map(({ name, actor, n }) => ACTIONS[name](world, world.people[actor], n)),
      );
      expect(
        answers.filter(({ status }) => status >= 500),
        community.logs.join(),
      ).toEqual([]);
      if (index % 4 === 0) await expectAnswersToMatchRows(community, world);
    }
    await expectAnswersToMatchRows(community, world);
    await community.close();
  });
  await fc.assert(property, { seed: 20_260_110, numRuns: 8, endOnFailure: true });
});
