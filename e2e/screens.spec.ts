import { button, expect, expectAccessible, signIn, test } from "./support/fixtures";
import { longArticle } from "./support/samples";

const LONGEST_NAME = "W".repeat(24);

for (const [locale, width] of [
  ["en-GB", 390],
  ["ru-RU", 320],
] as const) {
  test.describe(`in ${locale} at ${width} px`, () => {
    test.use({ locale, viewport: { width, height: 700 } });

    async function visit(page, address) {
      await page.goto(address);
      await expect(page.getByRole("main")).toBeVisible();
      await expect(page.getByRole("progressbar")).toHaveCount(0);
      await test.step(address, () => expectAccessible(page));
    }

    test("a guest's screens are accessible and fit", async ({ page }) => {
      const addresses = [
        "/sections",
        "/favorites",
        "/sign-in",
        "/sign-up",
        "/link",
        "/verify",
        "/unsubscribe",
        "/rules",
      ];
      for (const address of [...addresses, "/notifications", "/article/none", "/no/such/page"])
        await visit(page, address);
    });

    test("a member's screens are accessible and fit, with the longest texts", async ({ page, community }) => {
      const anna = await community.join("anna");
      const other = await community.join(LONGEST_NAME);
      await community.makeModerator("anna");
      await anna.put(`/follows/${other.id}`);
      const article = await other.publish({
        title: "Щ".repeat(150),
        body: longArticle(600),
        tags: ["ш".repeat(30), "tea"],
      });
      const comment = await other.comment(article, `@anna ${"ж".repeat(300)} https://example.org/${"a".repeat(100)}`);
      await anna.put(`/favorites/${article.id}`);
      await anna.put(`/mutes/${other.id}`);
      await anna.patch("/me", { email: `${"a".repeat(60)}@example.org` });
      await anna.post("/reports", { targetType: "comment", targetId: comment.id, reason: "ы".repeat(500) });
      await signIn(page, anna);

      const lists = ["/", "/sections", "/favorites", "/profile", `/u/${LONGEST_NAME}`, "/tag/tea", "/notifications"];
      for (const address of [...lists, "/settings", "/welcome", `/article/${article.id}?comment=${comment.id}`])
        await visit(page, address);
      await page.getByRole("textbox").fill("@");
      await expect(page.getByRole("menuitem")).toBeVisible();
      await expectAccessible(page);
      await button(page, /^(Report|Пожаловаться)$/)
        .last()
        .click();
      await expectAccessible(page);

      await visit(page, "/moderation");
      await page.getByRole("link", { name: /ыыы/ }).click();
      await button(page, /^(Dismiss|Отклонить)/).click({ trial: true });
      await expect(page.getByRole("dialog").getByRole("heading")).toBeInViewport();
      await expectAccessible(page);
    });
  });
}
