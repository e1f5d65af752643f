import { expect, test, vi } from "vitest";

import { outcome } from "../testing/client";
import { openCommunity, openWithArticle } from "../testing/community";
import { startMailServer } from "../testing/mail-server";
import { lastingStorage } from "../testing/storage";
import { DAY, HOUR, MINUTE, SECOND } from "../time";

const ANNA_INBOX = "anna@inbox.example";
const PATIENTLY = { timeout: 20_000 };

async function openWithMailServer(env = {}) {
  const smtp = await startMailServer();
  const community = await openWithArticle({ env: { ...smtp.env, ...env } });
  await community.anna.verifyAddress();
  smtp.received.length = smtp.offered.length = smtp.recipientsTried.length = 0;
  return {
    ...community,
    smtp,
    async mention(text = "@anna hello") {
      const comment = await community.boris.comment(community.article, text);
      await community.mail.sent();
      return comment;
    },
    async pass(time: number) {
      community.clock.advance(time);
      await community.mail.sent();
    },
    waiting: () => community.db.selectFrom("outbox").selectAll().execute(),
  };
}

test("a mention mail is in the recipient's language, and users' words stay text in it", async () => {
  const { anna, guest, article, smtp, mention } = await openWithMailServer({ MAIL_FROM: "Blog <blog@example.org>" });
  await anna.patch("/me", { language: "ru" });
  await anna.patch(`/articles/${article.id}`, { title: "<img src=x> Чай\r\nBcc: other@example.org" });
  const comment = await mention('@anna <script>alert("hi")</script>\n.\nQUIT');

  const [mail] = smtp.received;
  expect(smtp.recipientsTried).toEqual([ANNA_INBOX]);
  expect(mail.from.value).toEqual([{ name: "Blog", address: "blog@example.org" }]);
  expect(mail.subject).toBe("boris упоминает вас в обсуждении «<img src=x> Чай Bcc: other@example.org»");
  expect(mail.text).toContain('> @anna <script>alert("hi")</script> . QUIT');
  expect(mail.text).toContain(`http://localhost:8080/article/${article.id}?comment=${comment.id}`);
  expect(mail.text).toContain("http://localhost:8080/unsubscribe?token=");
  expect(mail.html).toContain("&lt;script&gt;");
  expect(mail.html).not.toMatch(/<(img|script|link|style)/);

  const headers = mail.headerLines.map(({ line }) => line).join("\n");
  expect(headers).toContain("List-Unsubscribe-Post: List-Unsubscribe=One-Click");
  const [, oneClick] = /^List-Unsubscribe: <http:\/\/localhost:8080(\/api\/unsubscribe\S+)>$/m.exec(headers);
  expect(await outcome(guest.send("POST", oneClick))).toBe("200");
});

test("while the mail server is down the notification is there at once, and one mail follows, read or not", async () => {
  const { anna, smtp, mention, clock, pass } = await openWithMailServer();
  await smtp.down();
  await mention();
  expect(await anna.readAll("/notifications")).toMatchObject([{ emailed: false }]);
  await anna.post("/notifications/read");

  await smtp.up();
  clock.advance(2 * SECOND);
  await vi.waitFor(() => expect(smtp.received).toHaveLength(1), PATIENTLY);
  await pass(DAY);
  expect(smtp.received).toHaveLength(1);
  expect(await anna.readAll("/notifications")).toMatchObject([{ emailed: true }]);
});

test("waiting mail outlives a restart and goes out once", async () => {
  const storage = await lastingStorage();
  const { smtp, mention, close, anna } = await openWithMailServer(storage);
  await smtp.down();
  await mention("@anna @Anna @anna");
  await close();

  await smtp.up();
  const restarted = await openCommunity({ env: { ...storage, ...smtp.env } });
  restarted.clock.advance(HOUR);
  expect(await restarted.mail.sent()).toMatchObject([{ to: ANNA_INBOX }]);
  expect(await restarted.db.selectFrom("notifications").selectAll().execute()).toMatchObject([
    { user_id: anna.id, emailed: 1 },
  ]);
});

test("retries back off from seconds to an hour under one Message-ID, and end after four days", async () => {
  const { smtp, mention, clock, pass, waiting } = await openWithMailServer();
  smtp.messageReply = 451;
  await mention();
  const start = clock.now();
  const pauses = [];
  while (pauses.length < 13) {
    pauses.push((await waiting())[0].due_at - clock.now());
    await pass(pauses.at(-1));
  }
  expect([...pauses.slice(0, 3), ...pauses.slice(-2)]).toEqual([2 * SECOND, 4 * SECOND, 8 * SECOND, HOUR, HOUR]);

  await pass(start + 4 * DAY - 1 - clock.now());
  expect(smtp.offered).toHaveLength(15);
  expect(new Set(smtp.offered.map((mail) => mail.messageId)).size).toBe(1);
  await pass(HOUR);
  expect([smtp.offered.length, await waiting()]).toEqual([15, []]);
});

test("a recipient refused for good is given up, without the address reaching the log", async () => {
  const { anna, smtp, mention, pass, logs } = await openWithMailServer();
  smtp.recipientReplies.set(ANNA_INBOX, 550);
  await mention();
  await pass(HOUR);
  expect(smtp.recipientsTried).toEqual([ANNA_INBOX]);
  expect(await anna.readAll("/notifications")).toMatchObject([{ emailed: false }]);
  expect(logs.join()).toContain('"responseCode":550');
  expect(logs.join()).not.toContain(ANNA_INBOX);
});

test("a refusal to relay is the operator's to put right, so the mail waits", async () => {
  const { smtp, mention, pass } = await openWithMailServer();
  smtp.recipientReplies.set(ANNA_INBOX, "554 5.7.1 Relay access denied");
  await mention();
  await pass(HOUR);
  smtp.recipientReplies.clear();
  await pass(HOUR);
  expect([smtp.recipientsTried.length, smtp.received.length]).toEqual([3, 1]);
});

test("a refused sender is the operator's fault, so the mail waits", async () => {
  const { smtp, mention, pass } = await openWithMailServer();
  smtp.senderReply = 550;
  await mention();
  smtp.senderReply = undefined;
  await pass(HOUR);
  expect(smtp.received).toHaveLength(1);
});

test.each([
  ["the comment is deleted", ({ boris }, comment) => boris.delete(`/comments/${comment.id}`)],
  ["the article is deleted", ({ anna, article }) => anna.delete(`/articles/${article.id}`)],
  ["the toggle is turned off", ({ anna }) => anna.patch("/me", { emailMentions: false })],
  ["the address is cleared", ({ anna }) => anna.patch("/me", { email: null })],
  ["the account is deleted", ({ anna }) => anna.delete("/me")],
])("waiting mail is dropped when %s", async (_name, change) => {
  const community = await openWithMailServer();
  const { smtp, mention, pass, waiting } = community;
  await smtp.down();
  await change(community, await mention());
  await smtp.up();
  await pass(HOUR);
  expect([smtp.received, await waiting()]).toEqual([[], []]);
});

test("a stalled address holds up neither comments nor other people's mail", async () => {
  const { boris, vera, article, smtp, mail } = await openWithMailServer();
  await vera.verifyAddress();
  const resume = smtp.stall(ANNA_INBOX);
  for (let count = 0; count < 6; count++) await boris.comment(article, "@anna first");
  await boris.comment(article, "@vera second");
  await vi.waitFor(() => expect(smtp.received.at(-1).text).toContain("@vera second"), PATIENTLY);
  resume();
  await mail.sent();
  expect(smtp.recipientsTried.filter((address) => address === ANNA_INBOX)).toHaveLength(6);
});

test("after an outage a sign-in link goes before older mentions, unless it has outlived itself", async () => {
  const { guest, smtp, joinMany, mention, pass } = await openWithMailServer();
  const people = await joinMany(5);
  for (const person of people) await person.verifyAddress();
  smtp.received.length = 0;
  await smtp.down();
  await guest.post("/auth/link", { email: "stale@example.org" });
  await mention(people.map(({ username }) => `@${username}`).join(" "));
  await guest.post("/auth/link", { email: "fresh@example.org" });
  await pass(0);

  // Were the mentions first, they would take every place and the link would wait.
  await smtp.up();
  const inboxes = people.map(({ username }) => `${username}@inbox.example`);
  const stalls = inboxes.map(smtp.stall);
  const passing = pass(9 * MINUTE);
  await vi.waitFor(() => expect(smtp.received).toHaveLength(1), PATIENTLY);
  for (const resume of stalls) resume();
  await passing;
  expect(smtp.received.map((mail) => mail.to["text"]).sort()).toEqual(["fresh@example.org", ...inboxes]);
});
