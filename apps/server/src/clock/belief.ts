/** Well under the shortest retention, and under most errors of time zone. */
const LARGE_JUMP_MS = 3_600_000;
const HOLD_MS = 86_400_000;

/** What time the server takes it to be. */
export interface Belief {
  /** The wall clock's time, or in doubt the last believed time plus the running time since. */
  trusted: number;
  hold: {
    /** In trusted time, which stands still while no server runs. */
    endsAt: number;
    /** The least that the wall clock has been ahead during the hold. */
    leastAhead: number;
  } | null;
}

/** The belief after `elapsed` of running time, when the wall clock reads `wall`. */
export function reconsider(
  before: Belief,
  elapsed: number,
  wall: number,
): Belief {
  const trusted = before.trusted + elapsed;
  const ahead = wall - trusted;
  if (Math.abs(ahead) <= LARGE_JUMP_MS) return { trusted: wall, hold: null };
  const endsAt = before.hold?.endsAt ?? trusted + HOLD_MS;
  const leastAhead = Math.min(ahead, before.hold?.leastAhead ?? ahead);
  if (trusted < endsAt) return { trusted, hold: { endsAt, leastAhead } };
  // Only what the clock has claimed all day is believed. A later jump waits its own day.
  return reconsider({ trusted: trusted + leastAhead, hold: null }, 0, wall);
}
