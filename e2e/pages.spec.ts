import { SERVED_PAGE } from "@tenvotes/contract";

import { HOSTILE_ARTICLES } from "../contract/src/markdown/testing/hard-articles";
import { expect, expectAccessible, test } from "./support/fixtures";
import { longArticle, uploadDrawing } from "./support/samples";
import { appHasTakenOver, holdScript, openServed } from "./support/served";

function samples(picture: string) {
  return {
    ordinary: longArticle(1000),
    marks:
      "***Both*** **bold *in*** ~~struck~~ `a  b` &copy; \\* <b>raw</b>\nsecond  line\n\n---\n\n# One\n\n###### Six\n\n    indented",
    lists: "7. seven\n\n   more\n8. eight\n\n- [x] done\n- [ ] open\n  > quoted\n  > - deep",
    links:
      "[a](example.org) [b](/u/anna) [c](README.md) [d](#one) [](https://e.org) www.f.org ![g](https://g.org/g.png) ![](h) <i@j.org>",
    pictures: `Before\n![lines](${picture})\nafter\n\n[![linked](${picture})](https://example.org)\n\n- ![](${picture})`,
    footnotes: "One[^b] two[^a] again[^b]\n\n[^a]: Second\n[^b]: First\n\n    with more",
    code: '```python\ndef tea(cups):\n\treturn "hot" * 2  # why\n```\n\n```unknown\nplain\n```',
    directions: "שלום world\n\n- مرحبا\n\n| א | b |\n|:-:|-|\n| 1 | |",
    "past the bounds": `Fine.\n\n${HOSTILE_ARTICLES["deep quotes with lazy lines"].slice(0, 300)}`,
  };
}

/** The words of the text that is shown, each run with the roles around it, its look and where it leads. */
function outline(page) {
  return page.locator("[data-text]").evaluateAll((holders, parts) => {
    const ROLES = {
      UL: "list",
      OL: "list",
      LI: "listitem",
      TABLE: "table",
      TR: "row",
      TH: "columnheader",
      TD: "cell",
      HR: "separator",
    };
    const lines = [];
    function walk(element, path) {
      const level = element.ariaLevel ?? /^H(\d)$/.exec(element.tagName)?.[1];
      const role = level
        ? `h${level}`
        : (ROLES[element.tagName] ?? Object.values(ROLES).find((known) => known === element.role));
      const here = role ? `${path}/${role}` : path;
      if (element.matches(parts) || role) lines.push(here);
      if (element.matches("img")) return lines.push(`${here} picture ${element.alt} ${element.src}`);
      if (element.matches("input, [role=checkbox]"))
        return lines.push(`${here} task ${element.checked ?? element.ariaChecked}`);
      // The app's markers and hints are text, while a page's come from its style sheet.
      if (element.role === "button") return walk(element.querySelector("img"), here);
      const children = [...element.childNodes].slice(
        element.role === "listitem" && element.firstChild.role !== "checkbox" ? 1 : 0,
      );
      for (const child of children) {
        if (child instanceof Element) walk(child, here);
        else {
          const { fontFamily, fontSize, color, direction } = getComputedStyle(element);
          const look = [fontFamily.split(",")[0], fontSize, color, direction, element.closest("a[href]")?.href];
          for (const word of child.data.match(/[^\s\u2060\u200E\u200F]+/g) ?? []) lines.push(`${here} ${word} ${look}`);
        }
      }
    }
    for (const holder of holders) walk(holder, "");
    return lines;
  }, SERVED_PAGE.textParts);
}

test("a page and the app show the same words in the same structure", async ({ phoneOf, community }) => {
  const anna = await community.join("anna");
  for (const [name, body] of Object.entries(samples((await uploadDrawing(community, anna)).displayUrl))) {
    const page = await phoneOf();
    const release = await holdScript(page);
    await openServed(page, `/article/${(await anna.publish({ body })).id}`);
    const served = await outline(page);
    release();
    await appHasTakenOver(page);
    await expect(page.getByRole("heading", { name: /^Comments/ })).toBeVisible();
    expect.soft(await outline(page), name).toEqual(served);
    expect(served.length).toBeGreaterThan(3);
    await page.close();
  }
});

for (const width of [320, 1280]) {
  test(`pages whose script never arrives are accessible and fit ${width} px`, async ({ page, community }) => {
    const author = await community.join("W".repeat(24));
    const body = Object.values(samples((await uploadDrawing(community, author)).displayUrl)).join("\n\n");
    const article = await author.publish({ title: "Щ".repeat(150), body, tags: ["ш".repeat(30), "tea"] });
    await page.setViewportSize({ width, height: 700 });
    await page.route("**/_expo/**", (route) => route.abort());
    for (const address of [
      `/article/${article.id}`,
      "/",
      "/sections?section=top",
      `/u/${author.username}`,
      `/tag/${article.tags[0]}`,
      "/none",
    ]) {
      await page.goto(address, { waitUntil: "load" });
      await test.step(address, () => expectAccessible(page));
      expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBeLessThanOrEqual(width);
    }
  });
}

test.describe("with script off", () => {
  test.use({ javaScriptEnabled: false });

  test("a reader goes from the sections to older cards, an article, its footnote and its picture", async ({
    page,
    community,
  }) => {
    const anna = await community.join("anna");
    const picture = await uploadDrawing(community, anna);
    const body = `A claim.[^1]\n\n![lines](${picture.displayUrl})\n\n${longArticle(4000)}\n\n[^1]: Its source.`;
    await anna.publish({ title: "The oldest", body });
    for (let count = 0; count < 20; count++) await anna.publish();

    await page.goto("/", { waitUntil: "load" });
    await page.getByRole("link", { name: "Older articles" }).click();
    await page.getByRole("link", { name: "The oldest" }).click();
    await page.getByLabel("Footnote 1").click();
    await expect(page.getByText("Its source.")).toBeInViewport();
    await page.getByRole("img", { name: "lines" }).click();
    await expect(page).toHaveURL(picture.originalUrl);
  });
});
