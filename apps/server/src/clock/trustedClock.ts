import { createMutex } from "@alcove/protocol";
import { reportFailure } from "../report";
import { reconsider } from "./belief";
import { describeHold } from "./words";
import type { ClockRow, ClockTable } from "../db/repositories/clock";
import type { Belief } from "./belief";

/** How soon a confirmation is noticed, and the most of a hold that a crash repeats. */
export const CHECK_CLOCK_EVERY_MS = 5000;
const SAVE_EVERY_MS = 60_000;

export interface Clocks {
  now(): number;
  /** Counts real time from any start, and cannot be set. */
  monotonicNow(): number;
}

/** Keeps a wrong wall clock from expiring anything. Each process judges its own. */
export class TrustedClock {
  private readonly inTurn = createMutex();
  private belief: Belief;
  private believedAt: number;
  private confirmations: number;
  private savedAt = -Infinity;
  /** Whether the stored hold is this process's to end. */
  private ownsHold = true;
  private warnedOf?: number;

  static async open(table: ClockTable, clocks: Clocks): Promise<TrustedClock> {
    const clock = new TrustedClock(table, clocks, await table.find());
    await clock.check();
    return clock;
  }

  private constructor(
    private readonly table: ClockTable,
    private readonly clocks: Clocks,
    row: ClockRow | undefined,
  ) {
    this.belief = {
      trusted: row?.trusted ?? clocks.now(),
      hold: row?.holdEndsAt
        ? { endsAt: row.holdEndsAt, leastAhead: row.leastAhead }
        : null,
    };
    this.believedAt = this.monotonic();
    this.confirmations = row?.confirmations ?? 0;
  }

  /** In doubt either clock may be the wrong one, so a thing must have expired by both. */
  expiryNow(): number {
    // What a delete or a wipe condemned expires at 0.
    return Math.max(0, Math.min(...this.bothTimes()));
  }

  /** Clients set expiry by it, so in doubt it is the later of the two. */
  now(): number {
    return Math.max(...this.bothTimes());
  }

  /** Follows the clocks and the host's word, and saves. Resolves to whether a hold ended. */
  check(): Promise<boolean> {
    return this.inTurn(async () => {
      const endsAt = this.belief.hold?.endsAt;
      // On a full disk the clock must go on, for the purge that makes room.
      await this.update().catch((error: unknown) =>
        reportFailure("Saving the time", error),
      );
      this.warn();
      return endsAt !== undefined && endsAt !== this.belief.hold?.endsAt;
    });
  }

  private bothTimes(): [wall: number, trusted: number] {
    const wall = this.clocks.now();
    const elapsed = this.monotonic() - this.believedAt;
    return [wall, reconsider(this.belief, elapsed, wall).trusted];
  }

  private async update(): Promise<void> {
    const row = await this.table.find();
    this.advance();
    if (row && row.confirmations !== this.confirmations) {
      this.confirmations = row.confirmations;
      if (this.belief.hold) {
        this.belief = { trusted: this.belief.trusted + row.ahead, hold: null };
        this.advance();
      }
    }
    const { trusted, hold } = this.belief;
    // Past its end, a hold is that of a process that has gone.
    const isAbandoned = (row?.holdEndsAt ?? Infinity) < trusted;
    if (hold || this.ownsHold || isAbandoned)
      await this.table.save({
        trusted,
        holdEndsAt: hold?.endsAt ?? null,
        leastAhead: hold?.leastAhead ?? 0,
        // Without a hold it stays, for processes that have yet to see a confirmation.
        ahead: hold ? this.clocks.now() - trusted : (row?.ahead ?? 0),
        confirmations: this.confirmations,
      });
    else if (this.believedAt - this.savedAt >= SAVE_EVERY_MS)
      await this.table.saveTime(trusted, this.confirmations);
    else return;
    this.savedAt = this.believedAt;
    this.ownsHold = hold !== null;
  }

  private advance(): void {
    const at = this.monotonic();
    const elapsed = at - this.believedAt;
    this.belief = reconsider(this.belief, elapsed, this.clocks.now());
    this.believedAt = at;
  }

  private warn(): void {
    const { trusted, hold } = this.belief;
    if (hold && hold.endsAt !== this.warnedOf)
      console.warn(describeHold(this.clocks.now(), trusted, hold.endsAt));
    this.warnedOf = hold?.endsAt;
  }

  private monotonic(): number {
    return Math.floor(this.clocks.monotonicNow());
  }
}
