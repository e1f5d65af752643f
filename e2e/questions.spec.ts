import { button, expect, signIn, test } from "./support/fixtures";

/** Each destructive question: where it is asked, by which control, and its answer. */
const QUESTIONS = {
  "deleting the account": { at: () => "/settings", ask: "Delete account", answer: "Delete for good" },
  "deleting an article": { at: (article) => `/article/${article.id}`, ask: "Delete", answer: "Delete" },
  "deleting a comment": { at: (article) => `/article/${article.id}`, ask: "Delete comment", answer: "Delete" },
  "a moderator's ban": { at: () => "/u/boris", ask: "Moderate", answer: /^Ban 24 h/ },
};

for (const [name, { at, ask, answer }] of Object.entries(QUESTIONS)) {
  test(`neither a second tap nor a second Enter answers ${name}`, async ({ page, community }) => {
    const [anna, boris] = [await community.join("anna"), await community.join("boris")];
    const article = await anna.publish();
    await boris.comment(article);
    await community.makeModerator("anna");
    await page.clock.install();
    await signIn(page, anna);
    await page.goto(at(article));
    const writes = [];
    // Seeing a comment under one's own article is a write too, but answers nothing.
    page.on(
      "request",
      (request) => request.method() !== "GET" && !request.url().endsWith("/seen") && writes.push(request.url()),
    );

    // The page's timers stand still, so that the second tap is as quick on a busy machine as on an idle one.
    await button(page, ask).focus();
    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 1000);
    await page.keyboard.press("Enter");
    await page.clock.runFor(500);
    await page.keyboard.press("Enter");
    const destructive = button(page.getByRole("dialog"), answer);
    await expect(destructive).toBeDisabled();
    await destructive.dispatchEvent("click");
    await page.clock.resume();

    await expect(destructive).toBeEnabled();
    expect(writes).toEqual([]);
    await destructive.tap();
    await expect.poll(() => writes.length).toBeGreaterThan(0);
  });
}
