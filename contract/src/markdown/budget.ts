/** Work is counted and not timed, so that the server and every device stop at the same place. */
let left = Infinity;

const SPENT = new Error("The parser's budget is spent");

/** What each kind of work costs. A unit is about 50 ns on a server. */
export const COST = {
  step: 2,
  token: 8,
  /** For each paragraph, heading or cell, with all that the later rules do for it. */
  run: 30,
  slug: 150,
  address: 70,
  /** For each character of an address or label that is parsed, encoded or matched. */
  convertedCharacter: 1,
  /** For each character that a simple loop passes over. */
  scannedCharacter: 1 / 8,
} as const;

export function spend(cost: number): void {
  left -= cost;
  if (left < 0) throw SPENT;
}

/** Runs synchronous work until it has spent the budget, and says whether it finished. */
export function finishesWithin(budget: number, work: () => void): boolean {
  left = budget;
  try {
    work();
    return true;
  } catch (error) {
    if (error !== SPENT) throw error;
    return false;
  } finally {
    left = Infinity;
  }
}
