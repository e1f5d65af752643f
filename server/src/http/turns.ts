import { setImmediate, setTimeout } from "node:timers";

import { LONGEST_HOLD } from "../give-way";
import { RequestError } from "../request-error";

/** Milliseconds of one round of the event loop, past which a caller who has had a turn in it waits for the next. */
const ROUND_TIME = 10;
/** A line rests after a call that took this many milliseconds. */
const COSTLY_CALL = 20;
const MOST_WAITING = { inLine: 1000, ofCaller: 5000 };

export interface Ticket {
  caller: string;
  /** A caller's kinds of call take turns too, because many people may share an address. */
  kind: string;
  /** How many calls of this caller and kind may be under way. */
  atOnce: number;
}

/** Is given the function that ends the turn. */
type Start = (end: () => void) => void;

interface Line extends Ticket {
  key: string;
  running: number;
  waiting: Start[];
  isResting?: boolean;
}

/** Resolves once the work that was started waits for something real, so that its time can be counted. */
function afterMicrotasks(): Promise<void> {
  return new Promise((resolve) => queueMicrotask(() => process.nextTick(resolve)));
}

/** Shares the main thread between callers. While it is free nobody waits; a flood waits only behind itself. */
export class Turns {
  private readonly lines = new Map<string, Line>();
  /** Callers and their lines go to the back after each turn. */
  private readonly backlogs = new Map<string, { lines: Set<Line>; calls: number }>();
  private round?: { end: number; served: Set<string> };
  private isHeld = false;

  take({ caller, kind, atOnce }: Ticket, start: Start): void {
    const key = `${caller} ${kind}`;
    const line = this.lines.get(key) ?? { caller, kind, atOnce, key, running: 0, waiting: [] };
    if (line.waiting.length === 0 && this.mayStart(line)) this.start(line, start);
    else this.enqueue(line, start);
  }

  /** Keeps this round open for one more pass of the event loop, which is quick once the round's time is spent. */
  holdRound(): void {
    this.isHeld = true;
  }

  private mayStart({ caller, running, atOnce, isResting }: Line): boolean {
    if (running >= atOnce || isResting) return false;
    return !(this.round?.served.has(caller) && performance.now() > this.round.end);
  }

  private enqueue(line: Line, start: Start): void {
    const backlog = this.backlogs.get(line.caller) ?? { lines: new Set(), calls: 0 };
    if (line.waiting.length >= MOST_WAITING.inLine || backlog.calls >= MOST_WAITING.ofCaller) {
      throw new RequestError("rate_limited", { retryAfterSeconds: 1 });
    }
    line.waiting.push(start);
    this.lines.set(line.key, line);
    this.backlogs.set(line.caller, { lines: backlog.lines.add(line), calls: backlog.calls + 1 });
  }

  private start(line: Line, start: Start): void {
    this.openRound().add(line.caller);
    this.lines.set(line.key, line);
    line.running++;
    let isOver = false;
    start(() => {
      if (isOver) return;
      isOver = true;
      line.running--;
      if (line.waiting.length > 0) this.openRound();
      else if (line.running === 0) this.lines.delete(line.key);
    });
  }

  private openRound(): Set<string> {
    if (!this.round) {
      this.round = { end: performance.now() + ROUND_TIME, served: new Set() };
      setImmediate(() => this.endRound());
    }
    return this.round.served;
  }

  private endRound(deadline = performance.now() + LONGEST_HOLD): void {
    const goesOn = this.isHeld && performance.now() < deadline;
    this.isHeld = false;
    if (goesOn) return void setImmediate(() => this.endRound(deadline));
    this.round = undefined;
    void this.startWaiting();
  }

  /** Another's call needs several passes of the event loop, and would otherwise meet a costly call in each. */
  private rest(line: Line, time: number): void {
    line.isResting = true;
    setTimeout(() => {
      line.isResting = false;
      this.openRound();
    }, time);
  }

  private async startWaiting(): Promise<void> {
    for (const [caller, backlog] of this.backlogs) {
      const line = [...backlog.lines].find((next) => this.mayStart(next));
      const start = line?.waiting.shift();
      if (!line || !start) continue;
      backlog.lines.delete(line);
      if (line.waiting.length > 0) backlog.lines.add(line);
      this.backlogs.delete(caller);
      if (--backlog.calls > 0) this.backlogs.set(caller, backlog);
      const startedAt = performance.now();
      this.start(line, start);
      await afterMicrotasks();
      const time = performance.now() - startedAt;
      if (time > COSTLY_CALL) this.rest(line, time);
    }
  }
}
