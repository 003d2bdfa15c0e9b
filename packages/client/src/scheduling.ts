import { createMutex, isRefusal } from "@alcove/protocol";

export interface Clock {
  /** The device's date, which its user can change. */
  now(): number;
  /** Milliseconds that only ever grow, within one run of the app. */
  elapsed(): number;
}

interface Backoff {
  firstRetryMs: number;
  longestRetryMs: number;
}

/** Calls made while a run is waiting to start share that run. */
export function coalesce(task: () => Promise<void>): () => Promise<void> {
  const mutex = createMutex();
  let waiting: Promise<void> | undefined;
  return () =>
    (waiting ??= mutex(() => {
      waiting = undefined;
      return task();
    }));
}

/** Rings once, at the earliest time asked for. */
export class Alarm {
  private timer: ReturnType<typeof setTimeout> | undefined;
  private dueAt = Infinity;
  private isStopped = false;

  constructor(
    private readonly ports: { clock: Clock },
    private readonly ring: () => void,
  ) {}

  within(delayMs: number): void {
    const dueAt = this.ports.clock.elapsed() + delayMs;
    if (this.isStopped || dueAt >= this.dueAt) return;
    this.cancel();
    this.dueAt = dueAt;
    this.timer = setTimeout(() => {
      this.dueAt = Infinity;
      this.ring();
    }, delayMs);
  }

  cancel(): void {
    clearTimeout(this.timer);
    this.dueAt = Infinity;
  }

  stop(): void {
    this.cancel();
    this.isStopped = true;
  }
}

const LONGEST_WAIT_MS = 86_400_000;

/** How long the server has asked us to wait, if it has. */
export const waitAsked = (error: unknown) =>
  isRefusal(error) ? Math.min(error.retryAfterMs ?? 0, LONGEST_WAIT_MS) : 0;

/** Doubles with each failure, with jitter so that devices do not stampede. */
export const retryDelay = ({ pace }: { pace: Backoff }, failures: number) =>
  Math.min(pace.firstRetryMs * 2 ** failures, pace.longestRetryMs) *
  (0.5 + Math.random() / 2);

/** Waits for `ms`, or until `cutShort` resolves. */
export function pause(ms: number, cutShort: Promise<unknown>): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, ms);
    void cutShort.then(() => {
      clearTimeout(timer);
      resolve();
    });
  });
}
