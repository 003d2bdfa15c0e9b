import { isSent, seqOf } from "./rows";
import type { Row } from "./rows";
import type { Viewport } from "./viewport";
import type { MessageRef } from "@alcove/protocol";

/** Rows beyond the viewport: with fewer, more are loaded; any more are dropped. */
const FEWEST_SPARE = 20;
const MOST_SPARE = 100;

/** What the device holds of a room, at one moment. */
export interface Snapshot {
  /** The entries from `low` to `high`, without the Unread line. */
  rows: Row[];
  low: number;
  high: number;
  hasOlder: boolean;
  hasNewer: boolean;
  /** Messages up to this `seq` have yet to be fetched. */
  backfill: number;
  latest: MessageRef | null;
  /** This identity's marker, which its other devices move too. */
  readSeq: number;
  firstUnread: number | null;
  link: "live" | "syncing" | "offline";
  /** What has been arriving was held up on the way, as by a tunnel or a frozen tab. */
  isLate: boolean;
}

export const EMPTY: Snapshot = {
  rows: [],
  low: 0,
  high: 0,
  hasOlder: false,
  hasNewer: false,
  backfill: 0,
  latest: null,
  readSeq: 0,
  firstUnread: null,
  link: "offline",
  isLate: false,
};

export const holds = (snapshot: Snapshot, seq: number | null): seq is number =>
  seq !== null &&
  (seq >= snapshot.low || !snapshot.hasOlder) &&
  (seq <= snapshot.high || !snapshot.hasNewer);

/** For a reader who may be ahead of the marker that has been saved. */
export function firstUnreadAfter(
  { firstUnread, rows }: Snapshot,
  readSeq: number,
): number | null {
  if (firstUnread === null || firstUnread > readSeq) return firstUnread;
  const next = rows.find(
    (row) =>
      isSent(row) &&
      row.author !== null &&
      row.type !== "deleted" &&
      row.ref.seq > readSeq,
  );
  return next ? seqOf(next) : null;
}

/** The side on which rows are running short. */
export function sideToLoad(
  { rows, hasOlder, hasNewer }: Snapshot,
  shown: Viewport | null,
): "older" | "newer" | null {
  if (!shown && rows.length > 0) return null;
  const { first = 0, last = 0 } = shown ?? {};
  if (hasNewer && rows.length - last <= FEWEST_SPARE) return "newer";
  return hasOlder && first < FEWEST_SPARE ? "older" : null;
}

/** The span of `seq` that is worth keeping in memory. */
export function spanToKeep({ high }: Snapshot, shown: Viewport | null) {
  const above = shown?.layout.rows[shown.first - MOST_SPARE];
  const below = shown?.layout.rows[shown.last + MOST_SPARE];
  return {
    low: Math.min((above && seqOf(above)) ?? 0, high),
    high: ((below && seqOf(below)) ?? Infinity) - 1,
  };
}
