import { describe, expect, test } from "vitest";

import { clientOf, outcome, race } from "../testing/client";
import { openCommunity, openWithArticle } from "../testing/community";
import { startMailServer } from "../testing/mail-server";
import { lastingStorage } from "../testing/storage";
import { DAY, HOUR, MINUTE, SECOND } from "../time";

const MONTH = 30 * DAY;

describe.each(["while it runs", "by a restart"])("a clock that ran a month ahead and is corrected %s", (how) => {
  async function openAhead(settings = {}) {
    const env = { ...(await lastingStorage()), ...settings };
    const ahead = await openWithArticle({ env });
    const rightTime = ahead.clock.now();
    ahead.clock.advance(MONTH);

    async function correct() {
      const wrongTime = ahead.clock.now();
      if (how === "by a restart") await ahead.close();
      const community = how === "by a restart" ? await openCommunity({ env }) : ahead;
      if (community === ahead) ahead.clock.advance(rightTime - ahead.clock.now());
      await community.guest.read("/health");
      const { clock, app } = community;
      const comeBack = () => clock.advance(wrongTime - clock.now());
      return { ...community, comeBack, as: ({ token }) => clientOf(app, token) };
    }
    return { ...ahead, correct };
  }

  test("leaves no cooldown longer than its own length, and none to come back", async () => {
    const { boris, article, correct } = await openAhead();
    await boris.publish();
    await boris.comment(article);
    const { as, clock, comeBack } = await correct();
    const publish = () => as(boris).post("/articles", { title: "T", body: "B" });
    const comment = () => as(boris).post("/comments", { articleId: article.id, text: "Hi" });

    clock.advance(10 * SECOND);
    expect(await as(boris).read("/me")).toMatchObject({ publishWaitSeconds: 590, commentWaitSeconds: 50 });
    expect([await publish(), await comment()].map(({ body }) => body.retryAfterSeconds)).toEqual([590, 50]);
    clock.advance(590 * SECOND);
    expect(await outcome(publish())).toBe("201");
    comeBack();
    expect(await outcome(comment())).toBe("201");
  });

  test("leaves a ban a day at most, and no spent budget to come back", async () => {
    const { boris, article, appointModerator, correct } = await openAhead();
    await boris.vote(article, 10);
    await (await appointModerator()).post("/moderation/ban", { userId: boris.id });
    const { as, clock, comeBack } = await correct();
    expect(Date.parse((await as(boris).read("/me")).bannedUntil) - clock.now()).toBe(DAY);
    comeBack();
    expect(await as(boris).read("/me")).toMatchObject({ bannedUntil: null, votesLeft: 10 });
  });

  test("leaves throttles and links their own length", async () => {
    const ahead = await openAhead({ AUTH_CALLS_PER_MINUTE: "6" });
    const askForLink = ({ guest }) => guest.post("/auth/link", { email: "anna@example.org" });
    expect(await race(7, () => askForLink(ahead))).toEqual({ 202: 5, "429 rate_limited": 2 });
    const token = await ahead.lastMailedToken();
    const corrected = await ahead.correct();

    expect((await askForLink(corrected)).body.retryAfterSeconds).toBe(600);
    corrected.comeBack();
    expect(await outcome(askForLink(corrected))).toBe("202");
    expect(await outcome(corrected.guest.post("/auth/link/redeem", { token }))).toBe("401 invalid_link");
  });

  test("leaves a session its own idle life, and a link's session its ten minutes", async () => {
    const { anna, boris, guest, lastMailedToken, correct } = await openAhead();
    await boris.read("/me");
    await guest.post("/auth/link", { email: anna.address });
    const linked = (await guest.post("/auth/link/redeem", { token: await lastMailedToken() })).body;
    const { as, clock, comeBack } = await correct();
    const start = clock.now();
    comeBack();
    expect((await as(linked).put("/me/password", { password: "a new password" })).status).toBeGreaterThan(399);
    clock.advance(start + 90 * DAY - clock.now());
    expect(await outcome(as(boris).get("/me"))).toBe("401 unauthenticated");
  });

  test("tries waiting mail again at once, and no longer than its life", async () => {
    const smtp = await startMailServer();
    const { anna, boris, article, mail, correct } = await openAhead(smtp.env);
    await anna.verifyAddress();
    smtp.senderReply = 451;
    await boris.comment(article, "@anna");
    await mail.sent();
    const corrected = await correct();
    await corrected.mail.sent();
    const [{ failures, expires_at }] = await corrected.db.selectFrom("outbox").selectAll().execute();
    expect([failures, expires_at - corrected.clock.now()]).toEqual([2, 4 * DAY]);
    smtp.senderReply = undefined;
    corrected.clock.advance(4 * SECOND);
    expect((await corrected.mail.sent()).at(-1).text).toContain("@anna");
  });

  test("hides no new article from a follower, even one who reads an article dated ahead", async () => {
    const { anna, boris, vera, correct } = await openAhead();
    await Promise.all([boris, vera].map(({ id }) => anna.put(`/follows/${id}`)));
    const datedAhead = await boris.publish();
    const { as, clock } = await correct();
    await as(anna).post(`/articles/${datedAhead.id}/read`);
    clock.advance(HOUR);
    const published = [];
    for (const author of [boris, vera]) published.push(await as(author).post("/articles", { title: "T", body: "B" }));
    expect(await as(anna).readAll("/home/follows")).toMatchObject(
      published.map(({ body }) => ({ firstUnreadId: body.id })),
    );
  });
});

test("a cached list does not outlive a step back", async () => {
  const { guest, clock } = await openWithArticle();
  clock.advance(MONTH);
  for (let count = 0; count < 3; count++) expect(await guest.readAll("/articles?section=mid")).toEqual([]);
  clock.advance(-MONTH);
  expect(await guest.readAll("/articles?section=mid")).toHaveLength(1);
});

test("a clock that is years behind for a while signs nobody out", async () => {
  const { anna, guest, clock } = await openWithArticle();
  const rightTime = clock.now();
  clock.advance(MINUTE - rightTime);
  await guest.read("/health");
  clock.advance(rightTime - clock.now());
  expect(await outcome(anna.get("/me"))).toBe("200");
});
