import { backoff, type Timer, type Timing } from "./timing.ts";

/** Does one piece of a lane's work. It resolves to whether there may be more, or rejects to be retried. */
type Step = () => Promise<boolean>;

interface Lane {
  step: Step;
  failures: number;
  /** Asked for again during a step, which may have looked too early. */
  again: boolean;
  waiting?: Timer;
}

/** Work that must reach the server: one step at a time in each lane, retried until it does. */
export class Lanes {
  readonly #timing: Timing;
  readonly #lanes = new Map<string, Lane>();
  #closed = false;

  constructor(timing: Timing) {
    this.#timing = timing;
  }

  run(name: string, step: Step): void {
    const running = this.#lanes.get(name);
    if (running) {
      running.again = true;
      return;
    }
    const lane = { step, failures: 0, again: false };
    this.#lanes.set(name, lane);
    void this.#drain(name, lane);
  }

  /** Cuts every wait short. */
  hurry(): void {
    for (const [name, lane] of this.#lanes) {
      lane.failures = 0;
      if (lane.waiting) void this.#drain(name, lane);
    }
  }

  close(): void {
    this.#closed = true;
    for (const lane of this.#lanes.values()) clearTimeout(lane.waiting);
  }

  async #drain(name: string, lane: Lane): Promise<void> {
    clearTimeout(lane.waiting);
    lane.waiting = undefined;
    try {
      for (let more = true; (more || lane.again) && !this.#closed; lane.failures = 0) {
        lane.again = false;
        more = await lane.step();
      }
      this.#lanes.delete(name);
    } catch {
      if (this.#closed) return;
      const wait = backoff(lane.failures++, this.#timing);
      lane.waiting = setTimeout(() => this.#drain(name, lane), wait);
    }
  }
}
