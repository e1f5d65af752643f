import { setImmediate } from "node:timers/promises";

import { expect, onTestFinished, test, vi } from "vitest";

import { giveWay, LONGEST_HOLD, noteConnection } from "./give-way";

test("long work waits while connections arrive, but only so long", async () => {
  const now = vi.spyOn(performance, "now").mockReturnValue(0);
  onTestFinished(() => now.mockRestore());
  await giveWay();

  const wentOn = vi.fn();
  void giveWay().then(wentOn);
  for (let pass = 0; pass < 5; pass++) {
    noteConnection();
    await setImmediate();
  }
  expect(wentOn).not.toHaveBeenCalled();

  now.mockReturnValue(LONGEST_HOLD);
  noteConnection();
  await setImmediate();
  expect(wentOn).toHaveBeenCalled();
});
