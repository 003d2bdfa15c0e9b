import { createMutex } from "@alcove/protocol";
import { createStore } from "zustand/vanilla";
import { ClientError } from "../errors";
import { Alarm } from "../scheduling";
import type { Ports } from "../ports";

const STORED_AS = "attempts";

interface Attempts {
  version: 1;
  failures: number;
  waitMs: number;
}

export function waitAfter(failures: number): number {
  if (failures < 5) return 0;
  return 60_000 * 2 ** Math.min(Math.max(0, failures - 10), 30);
}

/**
 * Counts wrong PINs. The wait runs on the monotonic clock, and what is left of
 * it is stored, so neither the date nor a restart has any effect on it.
 */
export class Lockout {
  readonly store = createStore(() => ({ failures: 0, waitSeconds: 0 }));
  private failures = 0;
  private endsAt = 0;
  private readonly mutex = createMutex();
  private readonly ticker: Alarm;

  constructor(private readonly ports: Ports) {
    this.ticker = new Alarm(ports, () => {
      this.mutex(() => this.persist()).catch(ports.report);
    });
  }

  async load(): Promise<void> {
    const stored = await this.ports.secrets.get(STORED_AS);
    if (!stored) return;
    const { failures, waitMs } = JSON.parse(stored) as Attempts;
    this.start(failures, waitMs);
    this.publish();
  }

  /** Runs `check` as one try, which counts as wrong unless it finds a value. */
  attempt<T>(check: () => Promise<T | null>): Promise<T> {
    return this.mutex(async () => {
      if (this.waitMs() > 0) throw new ClientError("must-wait");
      // Written first: killing the app during the check must not undo the try.
      const failures = this.failures + 1;
      await this.write(failures, waitAfter(failures));
      // A check that fails has told nothing of the PIN, and is no try.
      const found = await check().catch(async (error: unknown) => {
        await this.persist().catch(this.ports.report);
        throw error;
      });
      if (found === null) {
        this.start(failures, waitAfter(failures));
        this.publish();
        throw new ClientError("wrong-pin");
      }
      this.start(0, 0);
      await this.persist().catch(this.ports.report);
      return found;
    });
  }

  reset(): Promise<void> {
    return this.mutex(async () => {
      await this.write(0, 0);
      this.start(0, 0);
      this.publish();
    });
  }

  stop(): void {
    this.ticker.stop();
  }

  private start(failures: number, waitMs: number): void {
    this.failures = failures;
    this.endsAt = this.ports.clock.elapsed() + waitMs;
  }

  private waitMs(): number {
    return Math.max(0, this.endsAt - this.ports.clock.elapsed());
  }

  private async persist(): Promise<void> {
    this.publish();
    await this.write(this.failures, this.waitMs());
  }

  private write(failures: number, waitMs: number): Promise<void> {
    const attempts: Attempts = { version: 1, failures, waitMs };
    return this.ports.secrets.set(STORED_AS, JSON.stringify(attempts));
  }

  private publish(): void {
    const waitMs = this.waitMs();
    const waitSeconds = Math.ceil(waitMs / 1000);
    this.store.setState({ failures: this.failures, waitSeconds });
    if (waitMs > 0) this.ticker.within(waitMs % 1000 || 1000);
  }
}
