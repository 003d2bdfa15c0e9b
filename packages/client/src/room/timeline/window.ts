import { reachOf } from "../store/summary";
import { isFoldable } from "./folds";
import type { EntryWithReactions } from "../store/model";
import type { RoomState } from "../store/state";

/** How many rows' worth of entries one load adds. */
const STEP = 40;

type Direction = "older" | "newer";

/** The span of a room's history that is held in memory. */
export class TimelineWindow {
  private low = 0;
  private high = 0;
  private reachesEnd = false;

  async centre(state: RoomState, seq: number): Promise<void> {
    this.high = Math.min(seq, reachOf(state.summary.value));
    this.low = this.high + 1;
    this.reachesEnd = false;
    await this.extend(state, "older");
    await this.extend(state, "newer");
  }

  async extend(state: RoomState, direction: Direction): Promise<void> {
    const edge = direction === "older" ? "low" : "high";
    let rows = 0;
    let isInRun = false;
    await this.beyond(state, direction, ({ entry }) => {
      // A run of joins is one row, and a part of it would give a false count.
      if (!(isInRun && isFoldable(entry)) && ++rows > STEP) return false;
      isInRun = isFoldable(entry);
      this[edge] = entry.seq;
      return true;
    });
  }

  trim({ low, high }: { low: number; high: number }): void {
    this.low = Math.max(this.low, low);
    if (high >= this.high) return;
    this.high = high;
    this.reachesEnd = false;
  }

  /** At the end of the history, it takes in a step of what has arrived since. */
  async gather(state: RoomState) {
    if (this.reachesEnd) await this.extend(state, "newer");
    const { low, high } = this;
    const entries: EntryWithReactions[] = [];
    await state.history.walk(
      "newer",
      low,
      high,
      (item) => entries.push(item) > 0,
    );
    const has = { older: false, newer: false };
    for (const direction of ["older", "newer"] as const)
      await this.beyond(state, direction, () => !(has[direction] = true));
    this.reachesEnd = !has.newer;
    return { entries, low, high, hasOlder: has.older, hasNewer: has.newer };
  }

  /** Outside what is fetched whole lie stray lines and quotes, with gaps between. */
  private beyond(
    { history, summary }: RoomState,
    direction: Direction,
    visit: (item: EntryWithReactions) => boolean,
  ): Promise<void> {
    const { backfill } = summary.value;
    return direction === "older"
      ? history.walk(direction, backfill + 1, this.low - 1, visit)
      : history.walk(
          direction,
          Math.max(this.high, backfill) + 1,
          reachOf(summary.value),
          visit,
        );
  }
}
