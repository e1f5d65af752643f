/** Tells waiting code that something was committed. A signal is a hint to look again, and carries no data. */
export class Signals {
  private readonly listeners = new Map<string, Set<() => void>>();

  /** `relay` takes a topic to the other processes on the same database. */
  constructor(private readonly relay?: (topic: string) => void) {}

  /** Returns the function that stops listening. */
  listen(topic: string, listener: () => void): () => void {
    const listeners = this.listeners.get(topic) ?? new Set();
    this.listeners.set(topic, listeners.add(listener));
    return () => {
      if (listeners.delete(listener) && listeners.size === 0) this.listeners.delete(topic);
    };
  }

  send(topic: string): void {
    this.wake(topic);
    this.relay?.(topic);
  }

  wake(topic: string): void {
    this.listeners.get(topic)?.forEach((listener) => listener());
  }

  wakeAll(): void {
    for (const topic of this.listeners.keys()) this.wake(topic);
  }
}
