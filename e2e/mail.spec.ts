import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

import { button, expect, shown, signIn, tab, test as base } from "./support/fixtures";

const test = base.extend({
  /** What a real SMTP server on loopback has accepted. */
  mailbox: async ({}, provide) => {
    const letters = [];
    const server = new SMTPServer({
      authOptional: true,
      disabledCommands: ["STARTTLS"],
      disableReverseLookup: true,
      closeTimeout: 50,
      onData: (stream, _session, done) => void simpleParser(stream).then((letter) => done(void letters.push(letter))),
    });
    await new Promise((resolve) => server.listen(0, "127.0.0.1", resolve));
    await provide({ letters, url: `smtp://127.0.0.1:${server.server.address().port}` });
    await new Promise((resolve) => server.close(resolve));
  },
  serverEnv: ({ mailbox }, provide) => provide({ SMTP_URL: mailbox.url }),
});

/** Finds a link in the newest of `count` letters, and lets a mail scanner open it first. */
async function scannedLink({ letters }, count, path, scanner) {
  await expect.poll(() => letters.length).toBe(count);
  const link = new RegExp(`http\\S+${path}\\S+`).exec(letters.at(-1).text)[0];
  await scanner.goto(link);
  await expect(scanner.getByRole("heading", { level: 1 }).first()).toBeVisible();
  return link;
}

test("check 8: a mention shows on Home and brings one email", async ({ page, community, phoneOf, mailbox }) => {
  const anna = await community.join("anna");
  const boris = await community.join("boris");
  const article = await boris.publish({ title: "Tea <b>time</b>" });
  const scanner = await phoneOf();
  await signIn(page, anna);
  await page.goto("/settings");
  await button(page, "Use anna@example.org").click();
  await button(page, "Save address").click();
  const verification = await scannedLink(mailbox, 1, "/verify", scanner);
  expect((await anna.read("/me")).emailVerified).toBe(false);
  await page.goto(verification);
  await button(page, "Confirm address").click();
  await button(page, "Continue").click();
  await expect(shown(page, "Follow authors to see them here")).toBeVisible();

  const other = await phoneOf(boris);
  await other.goto(`/article/${article.id}`);
  await other.getByRole("textbox", { name: "Comment" }).fill("Thanks, @anna and @ANNA!");
  await button(other, "Send").click();
  await expect(page.getByRole("link", { name: /1 mention/ })).toContainText("boris: Thanks, @anna");
  await expect(tab(page, "Home, 1 unread")).toBeVisible();

  const unsubscribe = await scannedLink(mailbox, 2, "/unsubscribe", scanner);
  expect(mailbox.letters[1].to.text).toBe("anna@example.org");
  expect(mailbox.letters[1].text).toContain("Tea <b>time</b>");
  expect(await community.mail.sent()).toHaveLength(2);
  expect((await anna.read("/me")).emailMentions).toBe(true);

  await page.goto(await scannedLink(mailbox, 2, "/article/", scanner));
  await expect(page.locator("[aria-current=true]")).toContainText("Thanks");
  await scanner.goto(unsubscribe);
  await button(scanner, "Unsubscribe").click();
  await expect(shown(scanner, /No more mention emails/)).toBeVisible();
  expect((await anna.read("/me")).emailMentions).toBe(false);
});

test("a guest who wants to write signs up by link and lands in the editor", async ({ page, phoneOf, mailbox }) => {
  await page.goto("/");
  await button(page, "Write an article").click();
  await page.getByLabel("Email").fill("vera@example.org");
  await button(page, "Email me a link instead").click();
  const link = await scannedLink(mailbox, 1, "/link", await phoneOf());

  await page.goto(link);
  await expect(button(page, "Open in the app")).toBeVisible();
  await button(page, "Sign in").click();
  await page.getByLabel("Username").fill("vera");
  await button(page, "Create account").click();
  await button(page, "Continue").click();
  await expect(page.getByRole("textbox", { name: "Body" })).toBeVisible();

  await page.goto(link);
  await expect(button(page, "Get a new link")).toBeVisible();
});
