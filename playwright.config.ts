import { defineConfig } from "@playwright/test";

import { PHONE, chromiumPath } from "./e2e/support/browser";

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    ...PHONE,
    launchOptions: { executablePath: chromiumPath() },
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
  },
});
