import { expect, test } from "vitest";

import { outcome } from "../testing/client";
import { openCommunity } from "../testing/community";
import { startMailServer } from "../testing/mail-server";
import { MINUTE } from "../time";

const PASSWORD = "p@ss:word/";

/** Asks for a link, and lets its mail have one try. `query` holds the transport's options. */
async function mailLink(smtp, query: string, credentials = "") {
  const SMTP_URL = `${smtp.env.SMTP_URL.replace("//", `//${credentials}`)}?${query}`;
  const community = await openCommunity({ env: { SMTP_URL } });
  expect(await outcome(community.guest.post("/auth/link", { email: "anna@example.org" }))).toBe("202");
  await community.mail.sent();
  return { ...community, waiting: await community.db.selectFrom("outbox").select("failures").execute() };
}

test("a server that wants STARTTLS and a password gets the mail only with both right", async () => {
  const encrypted = [];
  const smtp = await startMailServer({
    authOptional: false,
    disabledCommands: [],
    onAuth({ username, password }, { secure }, done) {
      encrypted.push(secure);
      done(password === PASSWORD ? null : new Error("Wrong password"), { user: username });
    },
  });
  // The test server's certificate is its library's own, which nobody has signed.
  const trusting = "requireTLS=true&tls.rejectUnauthorized=false";
  const right = `blog:${encodeURIComponent(PASSWORD)}@`;
  for (const [query, credentials] of [
    [trusting, ""],
    [trusting, "blog:wrong@"],
    ["requireTLS=true", right],
  ]) {
    const { waiting, logs } = await mailLink(smtp, query, credentials);
    expect([waiting, smtp.received]).toEqual([[{ failures: 1 }], []]);
    expect(logs.join()).not.toMatch(/wrong|p@ss|p%40ss/);
  }
  expect((await mailLink(smtp, trusting, right)).waiting).toEqual([]);
  expect([smtp.received.length, encrypted]).toEqual([1, [true, true]]);
});

test("a server that never greets is left, and the mail waits", async () => {
  const smtp = await startMailServer({ onConnect() {} });
  expect((await mailLink(smtp, "greetingTimeout=300")).waiting).toEqual([{ failures: 1 }]);
});

test("a server that falls silent halfway is left, and gets the mail once it answers again", async () => {
  const smtp = await startMailServer();
  smtp.stall("anna@example.org");
  const { waiting, clock, mail } = await mailLink(smtp, "socketTimeout=2000");
  expect(waiting).toEqual([{ failures: 1 }]);
  smtp.stalled.clear();
  clock.advance(MINUTE);
  expect(await mail.sent()).toHaveLength(1);
});
