import { findBlockWithId, splitIntoBlocks, type Block } from "@tenvotes/contract/markdown";
import { useCallback, useEffect, useMemo, useState } from "react";

import { hasSeparateOpening, openingBlocks, showMoreBlocks } from "@/markdown/steps";

const FIRST_SCREEN_WEIGHT = 12;
const STEP_WEIGHT = 50;

/** Gives the function that calls it off. */
function afterPaint(work: () => void): () => void {
  let pause: ReturnType<typeof setTimeout> | undefined;
  const frame = requestAnimationFrame(() => (pause = setTimeout(work)));
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(pause);
  };
}

interface DrawnBlocks {
  /** A block's index here is its index in `splitIntoBlocks`, at every step. */
  blocks: Block[];
  shown: number;
  allShown: boolean;
  folded: boolean;
  unfold: () => void;
  /** Draws as far as the heading or footnote with this id, folded or not, and then calls `onReached`. */
  goTo: (id: string) => void;
}

interface Options {
  startFolded: boolean;
  openAt: string | undefined;
  onReached: (id: string) => void;
}

/** Draws the first screen at once and the rest in short steps, so that a long article never blocks a tap. */
export function useDrawnBlocks(body: string, { startFolded, openAt, onReached }: Options): DrawnBlocks {
  const [goal, setGoal] = useState(openAt ? { id: openAt } : null);
  const [askedFor, setAskedFor] = useState(openAt);
  if (openAt !== askedFor) {
    setAskedFor(openAt);
    if (openAt) setGoal({ id: openAt });
  }
  const [keptFolded, setKeptFolded] = useState(startFolded);
  const [pastOpening, setPastOpening] = useState(false);
  const parsedWhole = pastOpening || goal !== null || !hasSeparateOpening(body);
  const blocks = useMemo(() => (parsedWhole ? splitIntoBlocks(body) : openingBlocks(body)), [body, parsedWhole]);
  const goalIndex = useMemo(() => (goal ? findBlockWithId(blocks, goal.id) : -1), [blocks, goal]);

  const [stepped, setStepped] = useState(() => showMoreBlocks(blocks, 0, FIRST_SCREEN_WEIGHT));
  // The goal can stand at the top of the screen only if there is text under it.
  const shown = goalIndex < 0 ? stepped : Math.max(stepped, showMoreBlocks(blocks, goalIndex + 1, STEP_WEIGHT));
  if (goalIndex >= 0 && keptFolded) setKeptFolded(false);
  if (shown > stepped) setStepped(shown);
  const allShown = parsedWhole && shown >= blocks.length;
  const folded = keptFolded && !allShown;

  useEffect(() => {
    if (folded || allShown) return;
    return afterPaint(() =>
      parsedWhole ? setStepped(showMoreBlocks(blocks, shown, STEP_WEIGHT)) : setPastOpening(true),
    );
  }, [blocks, shown, parsedWhole, allShown, folded]);

  useEffect(() => (goal ? afterPaint(() => onReached(goal.id)) : undefined), [goal, onReached]);

  const goTo = useCallback((id: string) => setGoal({ id }), []);
  return { blocks, shown, allShown, folded, unfold: () => setKeptFolded(false), goTo };
}
