import { findBlockWithId, splitIntoBlocks, type Block } from "@tenvotes/contract/markdown";
import { useCallback, useEffect, useEffectEvent, useLayoutEffect, useMemo, useState } from "react";

import { findPlace } from "@/markdown/block-place";
import { hasSeparateOpening, OPENING_LENGTH, openingBlocks, showMoreBlocks } from "@/markdown/steps";
import type { ReadingPlace } from "@/storage/reading-log";
import { servedPage } from "@/takeover/served-page";

const FIRST_SCREEN_WEIGHT = 12;
const STEP_WEIGHT = 50;
/** A server's page already fills the window, of whatever height, and none of it may blink. */
const SERVED_SCREEN_WEIGHT = 100;
/** Behind that page, the app has no taps to answer, and must reach the paragraph being read. */
const UNSEEN_STEP_WEIGHT = 600;

/** Gives the function that calls it off. */
function afterPaint(work: () => void): () => void {
  let pause: ReturnType<typeof setTimeout> | undefined;
  const frame = requestAnimationFrame(() => (pause = setTimeout(work)));
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(pause);
  };
}

/** The id of a heading or footnote, or a place between the text's ends. */
export type Destination = string | ReadingPlace;

interface DrawnBlocks {
  /** A block's index here is its index in `splitIntoBlocks`, at every step. */
  blocks: Block[];
  shown: number;
  allShown: boolean;
  /** It is long, and has been painted whole, so a browser knows its height and may skip it off the screen. */
  skippable: boolean;
  folded: boolean;
  unfold: () => void;
  /** Draws as far as this, folded or not, and then calls `onReached`. */
  goTo: (to: Destination, beforePaint?: boolean) => void;
}

interface Options {
  startFolded: boolean;
  /** Reached before the first paint. */
  openAt: Destination | undefined;
  /** Gets a place as it now stands in the text, or null if it is gone. */
  onReached: (found: Destination | null, beforePaint: boolean) => void;
}

/** Draws the first screen at once and the rest in short steps, so that a long article never blocks a tap. */
export function useDrawnBlocks(body: string, { startFolded, openAt, onReached }: Options): DrawnBlocks {
  const [goal, setGoal] = useState(openAt ? { to: openAt, beforePaint: true } : null);
  const [askedFor, setAskedFor] = useState(openAt);
  if (openAt !== askedFor) {
    setAskedFor(openAt);
    if (openAt) setGoal({ to: openAt, beforePaint: true });
  }
  const [keptFolded, setKeptFolded] = useState(startFolded);
  const replacesPage = servedPage.get() !== "gone" && !startFolded;
  const [pastOpening, setPastOpening] = useState(replacesPage);
  const parsedWhole = pastOpening || goal !== null || !hasSeparateOpening(body);
  const blocks = useMemo(() => (parsedWhole ? splitIntoBlocks(body) : openingBlocks(body)), [body, parsedWhole]);
  const found = useMemo(
    () => goal && (typeof goal.to === "string" ? goal.to : findPlace(blocks, goal.to)),
    [blocks, goal],
  );
  const goalIndex = useMemo(
    () => (typeof found === "string" ? findBlockWithId(blocks, found) : (found?.block ?? -1)),
    [blocks, found],
  );

  const [stepped, setStepped] = useState(() =>
    showMoreBlocks(blocks, 0, replacesPage ? SERVED_SCREEN_WEIGHT : FIRST_SCREEN_WEIGHT),
  );
  // The goal can stand at the top of the screen only if there is text under it.
  const shown = goalIndex < 0 ? stepped : Math.max(stepped, showMoreBlocks(blocks, goalIndex + 1, STEP_WEIGHT));
  if (goalIndex >= 0 && keptFolded) setKeptFolded(false);
  if (shown > stepped) setStepped(shown);
  const allShown = parsedWhole && shown >= blocks.length;
  const folded = keptFolded && !allShown;

  useEffect(() => {
    if (folded || allShown) return;
    const weight = servedPage.get() === "gone" ? STEP_WEIGHT : UNSEEN_STEP_WEIGHT;
    return afterPaint(() => (parsedWhole ? setStepped(showMoreBlocks(blocks, shown, weight)) : setPastOpening(true)));
  }, [blocks, shown, parsedWhole, allShown, folded]);

  const [painted, setPainted] = useState(false);
  const isLongAndShown = allShown && body.length > OPENING_LENGTH;
  useEffect(() => (isLongAndShown ? afterPaint(() => setPainted(true)) : undefined), [isLongAndShown]);

  const reach = useEffectEvent((beforePaint: boolean) => onReached(found, beforePaint));
  useLayoutEffect(() => {
    if (goal) return goal.beforePaint ? reach(true) : afterPaint(() => reach(false));
  }, [goal]);

  const goTo = useCallback((to: Destination, beforePaint = false) => setGoal({ to, beforePaint }), []);
  return {
    blocks,
    shown,
    allShown,
    skippable: isLongAndShown && painted,
    folded,
    unfold: () => setKeptFolded(false),
    goTo,
  };
}
