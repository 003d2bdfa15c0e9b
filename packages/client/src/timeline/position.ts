/**
 * The reader's place in a room. It does no I/O and reads no clock: the
 * conversation tells it the rows, the list tells it their heights and what the
 * finger did, and both obey what it answers.
 *
 * - What is on screen moves only when the reader moves it, or when they are at
 *   the end, looking, and messages arrive live.
 * - A message is read once it has been drawn in front of them, or they have
 *   passed it on purpose.
 * - What they missed waits under the Unread line, which is where they return to.
 */
import { reuseRows, seqOf, UNREAD_KEY, withUnreadLine } from "./rows";
import { endOf, topFor, Viewport } from "./viewport";
import type { Row } from "./rows";
import type { Anchor, Layout } from "./viewport";
import type { MessageRef } from "@alcove/protocol";

/** What stays in view above the Unread line, in a viewport that has the height. */
const ABOVE_LINE = 96;
/** How far down the viewport a quote's original lands. */
const JUMP_SHARE = 0.3;
/** This close to the end counts as at it. */
const END_SLACK = 8;
/** This close, and with nothing unread, the reader needs no button. */
const NEAR_END = 80;
/** Rows beyond the viewport: with fewer, more are loaded; any more are dropped. */
const FEWEST_SPARE = 20;
const MOST_SPARE = 100;

/** What the device holds of a room, at one moment. */
export interface Timeline {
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
  /** `isFresh` if it was sent a moment ago, and not held up on the way. */
  firstUnread: { seq: number; isFresh: boolean } | null;
  link: "live" | "syncing" | "offline";
}

/** Under a dialog the room is "covered": still on screen, but not being read. */
export type Attention = "looking" | "covered" | "away";

const EMPTY: Timeline = {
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
};

export class ReadingPosition {
  /** What the list draws. */
  rows: Row[] = [];
  /** The last message that was read on this screen. */
  read: MessageRef | null = null;
  /** The replies that jumps to their quotes started from, oldest first. */
  trail: MessageRef[] = [];
  /** Grows whenever the list must ask again where it stands. */
  revision = 0;
  /** What the viewport is tied to. */
  target: "end" | "unread" | "anchors" = "end";

  private timeline = EMPTY;
  /** The last that the list drew. */
  private viewport: Viewport | null = null;
  /** The same, for as long as nothing has changed since. */
  private shown: Viewport | null = null;
  private anchors: Anchor[] = [];
  private attention: Attention = "away";
  /** The list has yet to arrive at the target. */
  private isMoving = true;
  private endGap = 0;
  /** Where the scrolling since the last frame began. */
  private passedFrom = Infinity;
  /** The `seq` under the Unread line. */
  private lineAt: number | null = null;
  /** The marker and the latest message, as the reader last knew them. */
  private readSeq = 0;
  private latestSeq = 0;

  constructor(private readonly changed: () => void = () => {}) {}

  update(timeline: Timeline): void {
    this.timeline = timeline;
    if (this.isLooking || !this.viewport) this.steer();
    this.revise();
  }

  attend(attention: Attention): void {
    if (attention === this.attention) return;
    if (attention === "looking") this.steer();
    this.attention = attention;
    this.revise();
  }

  /** Shows a message that is among the rows. `from` is the reply to return to. */
  goTo({ id, seq }: MessageRef, from?: MessageRef): void {
    this.trail = from
      ? [...this.trail, from]
      : this.trail.filter((reply) => reply.id !== id);
    if (!this.shown?.showsAllOf(id)) {
      const height = this.viewport?.layout.viewportHeight ?? 0;
      const y = Math.round(JUMP_SHARE * height);
      this.anchors = [{ key: id, seq: seq || Infinity, y }];
      this.moveTo("anchors");
    }
    this.revise();
  }

  /** Passes everything. The rows must reach the end. */
  goToLatest(): void {
    if (this.isLooking) this.markRead(this.timeline.latest);
    this.trail = [];
    this.moveTo("end");
    this.revise();
  }

  /** Where the viewport's top belongs in `layout`. */
  locate(layout: Layout): number {
    const end = endOf(layout);
    // Above rows that are about to load, the reader may scroll on.
    const start = this.timeline.hasOlder ? -Infinity : Math.min(0, end);
    return Math.max(start, Math.min(this.wantedTop(layout), end));
  }

  /** The list has laid its rows out. Returns where the viewport's top must be. */
  laidOut(layout: Layout): number {
    const viewport = new Viewport(layout, this.locate(layout));
    const isDrawn = viewport.boxes.every((box) => box.isMeasured);
    if (isDrawn && layout.rows === this.rows && !this.lineToLoad) {
      this.viewport = this.shown = viewport;
      this.anchors = viewport.anchors;
      this.isMoving = false;
      this.changed();
    }
    return viewport.top;
  }

  /** The reader has scrolled. Positive is towards the end. */
  scrolled(distance: number): void {
    if (this.isMoving) return;
    this.target = "anchors";
    this.shown = null;
    for (const anchor of this.anchors) {
      anchor.y -= distance;
      if (this.isLooking)
        this.passedFrom = Math.min(this.passedFrom, anchor.seq);
    }
  }

  /** The screen is drawing a frame of the last layout. */
  painted(): void {
    const { shown, readSeq } = this;
    if (!shown || !this.isLooking) return;
    this.pass(shown.legible);
    const isDone = this.firstUnread === null && !this.isIncomplete;
    const { distanceToEnd } = shown;
    if (this.target === "end") {
      if (this.readSeq > readSeq && distanceToEnd > this.endGap)
        this.revision++;
    } else if (
      isDone &&
      !this.timeline.hasNewer &&
      distanceToEnd <= END_SLACK
    ) {
      this.target = "end";
      this.endGap = distanceToEnd;
      this.trail = [];
    }
    this.changed();
  }

  /** The first unread message is still on its way, and there is nothing to show before it. */
  get isWaiting(): boolean {
    const { link, firstUnread } = this.timeline;
    return (
      this.target === "unread" &&
      this.isIncomplete &&
      firstUnread !== null &&
      link !== "offline" &&
      !this.viewport
    );
  }

  /** False while there is something that a button could lead to. */
  get isAtEnd(): boolean {
    const { viewport, firstUnread } = this;
    if (this.isWaiting) return false;
    if (!viewport || (this.target === "end" && this.isLooking)) return true;
    if (this.timeline.hasNewer) return false;
    if (firstUnread === null) return viewport.distanceToEnd <= NEAR_END;
    return (
      viewport.distanceToEnd <= END_SLACK && this.follows(viewport.legible)
    );
  }

  /** The rows to load next: more on one side, or those around a `seq`. */
  get wanted(): "older" | "newer" | number | null {
    const { rows, hasOlder, hasNewer } = this.timeline;
    const { shown, lineToLoad } = this;
    if (lineToLoad && this.isLooking) return lineToLoad;
    if (!shown && rows.length > 0) return null;
    if (hasNewer && rows.length - (shown?.last ?? 0) <= FEWEST_SPARE)
      return "newer";
    return hasOlder && (shown?.first ?? 0) < FEWEST_SPARE ? "older" : null;
  }

  /** The span of `seq` that is worth keeping in memory. */
  get kept(): { low: number; high: number } {
    const { shown, rows, timeline } = this;
    const [above, below] = shown
      ? [rows[shown.first - MOST_SPARE], rows[shown.last + MOST_SPARE]]
      : [];
    return {
      low: Math.min((above && seqOf(above)) ?? 0, timeline.high),
      high: ((below && seqOf(below)) ?? Infinity) - 1,
    };
  }

  private get isLooking(): boolean {
    return this.attention === "looking";
  }

  /** Some of what follows the marker is not on this device yet. */
  private get isIncomplete(): boolean {
    return this.timeline.backfill > this.readSeq;
  }

  private get firstUnread(): number | null {
    const { firstUnread, rows } = this.timeline;
    if (!firstUnread || firstUnread.seq > this.readSeq)
      return firstUnread?.seq ?? null;
    // The reader is ahead of what has been saved.
    const next = rows.find(
      (row) =>
        row.kind === "message" &&
        row.author !== null &&
        row.type !== "deleted" &&
        row.ref.seq > this.readSeq,
    );
    return next ? seqOf(next) : null;
  }

  private get lineToLoad(): number | null {
    return this.target === "unread" &&
      this.isMoving &&
      !this.isLoaded(this.lineAt)
      ? this.lineAt
      : null;
  }

  private isLoaded(seq: number | null): seq is number {
    const { low, high, hasOlder, hasNewer } = this.timeline;
    return (
      seq !== null && (seq >= low || !hasOlder) && (seq <= high || !hasNewer)
    );
  }

  /** Takes in what has changed since the reader last looked. */
  private steer(): void {
    const wasLooking = this.attention === "looking";
    const isReturning = this.attention === "away";
    const lineWasUnseen = this.readSeq < (this.lineAt ?? 0);
    const { latest, readSeq, link, firstUnread } = this.timeline;
    const hasNews = (latest?.seq ?? 0) > this.latestSeq;
    const hadReadAll = this.readSeq >= this.latestSeq;
    const isOvertaken = readSeq > this.readSeq;
    // Someone who went back into the history keeps their place there.
    const wasUpToDate = this.anchors.some(({ seq }) => seq >= this.readSeq);
    this.readSeq = Math.max(this.readSeq, readSeq);
    this.latestSeq = latest?.seq ?? 0;
    const isLive = link === "live" && firstUnread?.isFresh === true;
    const hasUnread = this.firstUnread !== null || this.isIncomplete;

    const goesToLine = {
      end: hasUnread && (!wasLooking || !isLive),
      // A live marker is not followed, or two open devices would read on by turns.
      unread:
        this.lineAt === null ||
        (isOvertaken && (isReturning || link === "syncing")) ||
        (isReturning && hasNews) ||
        (!wasLooking && lineWasUnseen),
      anchors: isReturning && wasUpToDate && hasNews && hasUnread,
    }[this.target];

    if (goesToLine) {
      this.lineAt = this.isIncomplete ? null : this.firstUnread;
      if (this.isIncomplete) this.target = "unread";
      else this.moveTo(hasUnread ? "unread" : "end");
    } else if (this.target === "anchors" && hasNews && hadReadAll) {
      const isLineInView = this.viewport?.boxes.some(
        ({ row }) => row.key === UNREAD_KEY,
      );
      if (!isLineInView) this.lineAt = this.firstUnread ?? this.lineAt;
    }
  }

  private moveTo(target: ReadingPosition["target"]): void {
    this.target = target;
    this.endGap = 0;
    this.passedFrom = Infinity;
    this.isMoving = true;
    this.shown = null;
  }

  private revise(): void {
    const { lineAt, timeline } = this;
    const rows = this.isLoaded(lineAt)
      ? withUnreadLine(timeline.rows, lineAt)
      : timeline.rows;
    // With all that it stood over gone, it must not rise over the next message.
    if (this.isLoaded(lineAt) && rows === timeline.rows && !timeline.hasNewer)
      this.lineAt = null;
    this.rows = reuseRows(this.rows, this.isWaiting ? [] : rows);
    if (this.shown?.layout.rows !== this.rows) this.shown = null;
    if (timeline.rows.length === 0 && !timeline.hasNewer && this.viewport) {
      this.viewport = null;
      this.anchors = [];
      this.moveTo(this.isIncomplete ? "unread" : "end");
    }
    this.revision++;
    this.changed();
  }

  private wantedTop(layout: Layout): number {
    const topOf = (isIt: (row: Row) => boolean) =>
      layout.boxes.find(({ row }) => isIt(row))?.top;
    if (this.target === "end" && (this.isLooking || this.isMoving)) {
      // A burst passes a screenful at a time, so that no message is skipped.
      const { firstUnread } = this;
      const unseen = topOf((row) => seqOf(row) === (firstUnread ?? NaN));
      return Math.min(endOf(layout) - this.endGap, unseen ?? Infinity);
    }
    const line = topOf((row) => row.key === UNREAD_KEY);
    return this.target === "unread" && this.isMoving && line !== undefined
      ? line - Math.min(ABOVE_LINE, Math.round(layout.viewportHeight / 5))
      : topFor(layout, this.anchors);
  }

  /** The marker covers all before it, so it must not leap over an unread message. */
  private follows(rows: Row[]): boolean {
    const from = rows.map(seqOf).find((seq) => seq !== null) ?? Infinity;
    return (
      !this.isIncomplete &&
      (this.firstUnread ?? Infinity) >= Math.min(from, this.passedFrom)
    );
  }

  private pass(rows: Row[]): void {
    const isSent = (row: Row) => row.kind === "message" && row.ref.seq > 0;
    const last = rows.filter(isSent).at(-1);
    if (last?.kind !== "message" || !this.follows(rows)) return;
    this.passedFrom = Infinity;
    const isLast =
      !this.timeline.hasNewer && last === this.rows.filter(isSent).at(-1);
    // At the end, it also passes what the server's time has already hidden.
    this.markRead(isLast ? this.timeline.latest : last.ref);
  }

  private markRead(ref: MessageRef | null): void {
    if (!ref || ref.seq <= this.readSeq) return;
    this.read = ref;
    this.readSeq = ref.seq;
  }
}
