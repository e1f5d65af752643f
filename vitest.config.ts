import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{contract,server}/src/**/*.test.ts"],
    // Every test builds its own server, so files can share a process and load the libraries once.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
