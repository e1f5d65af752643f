import path from "node:path";

import { test as base, expect, type Page } from "@playwright/test";
import axe from "axe-core";

import { withMembers } from "../../server/src/testing/members";
import { startStandIn } from "../../server/src/stand-in";
import { PHONE } from "./browser";
import { waitForAppAfterLoads } from "./served";

export { expect };

export const test = base.extend({
  /** Settings for the server: `test.use({ serverEnv: { … } })`. */
  serverEnv: [{}, { option: true }],

  /** The server of one test, on loopback and on a fixed clock, serving the web build. */
  community: async ({ serverEnv }, provide) => {
    const standIn = await startStandIn({ webRoot: path.resolve("dist/web"), env: serverEnv });
    const origin = await standIn.listen();
    await provide({ ...withMembers(standIn), origin });
    await standIn.close();
  },

  baseURL: ({ community }, provide) => provide(community.origin),

  /** Every test also fails on an uncaught error, a broken content policy or a request to another host. */
  watch: async ({ community }, provide) => {
    const faults: string[] = [];
    await provide((context) => {
      context.on("page", waitForAppAfterLoads);
      context.on("weberror", (error) => faults.push(String(error.error().stack)));
      context.on("console", (line) => /Content Security Policy/i.test(line.text()) && faults.push(line.text()));
      context.on("request", (request) => {
        if (/^http/.test(request.url()) && !request.url().startsWith(community.origin)) faults.push(request.url());
      });
    });
    expect(faults).toEqual([]);
  },

  context: async ({ context, watch }, provide) => {
    watch(context);
    await provide(context);
  },

  /** Opens another person's phone. */
  phoneOf: async ({ browser, community, watch }, provide) => {
    const contexts = [];
    await provide(async (member?) => {
      const context = await browser.newContext({ ...PHONE, baseURL: community.origin });
      contexts.push(context);
      watch(context);
      const page = await context.newPage();
      if (member) await signIn(page, member);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

/** Puts the member's session on the device. Go to a page afterwards. */
export async function signIn(page: Page, member: { token: string; id: string }) {
  await page.goto("/api/health");
  await page.evaluate((session) => localStorage.setItem("tenvotes.session", JSON.stringify(session)), {
    token: member.token,
    userId: member.id,
  });
}

export function button(scope, name: string | RegExp) {
  return scope.getByRole("button", { name, exact: true });
}

/** Screens under the one in front stay in the page, hidden. */
export function shown(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

/** Nothing serious by axe, and nothing that sticks out of the screen sideways. */
export async function expectAccessible(page: Page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run());
  const serious = violations.filter(({ impact }) => impact === "serious" || impact === "critical");
  expect(serious.map(({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html.slice(0, 200)).join("\n")}`)).toEqual(
    [],
  );
  const overflowing = await page.evaluate(() => {
    const scrollsSideways = (element) =>
      element !== null && (getComputedStyle(element).overflowX === "auto" || scrollsSideways(element.parentElement));
    return [...document.querySelectorAll("[role], [dir], span, input, textarea")]
      .filter((element) => element.getBoundingClientRect().right > innerWidth + 1 && !scrollsSideways(element))
      .map((element) => element.textContent?.slice(0, 60));
  });
  expect(overflowing).toEqual([]);
}

export function tab(page: Page, name: string | RegExp) {
  return page.getByRole("tab", { name });
}
