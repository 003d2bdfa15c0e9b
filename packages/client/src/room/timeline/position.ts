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
import {
  isSent,
  placeOf,
  reuseRows,
  seqOf,
  UNREAD_KEY,
  withUnreadLine,
} from "./rows";
import {
  EMPTY,
  firstUnreadAfter,
  holds,
  sideToLoad,
  spanToKeep,
} from "./snapshot";
import { endOf, topFor, Viewport } from "./viewport";
import type { LocalRef } from "../store/model";
import type { Row } from "./rows";
import type { Snapshot } from "./snapshot";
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

/** Under a dialog the room is "covered": still on screen, but not being read. */
export type Attention = "looking" | "covered" | "away";

/** Where the button leads: to unread above, to the end, or back to a reply. */
export type Destination = "unread" | "latest" | LocalRef;

export class ReadingPosition {
  /** What the list draws. */
  rows: Row[] = [];
  /** The last message that was read on this screen. */
  read: MessageRef | null = null;
  /** The message that a jump is waiting for. Any other move calls it off. */
  sought: LocalRef | null = null;
  /** Grows whenever the list must ask again where it stands. */
  revision = 0;
  /** What the viewport is tied to. */
  target: "end" | "unread" | "anchors" = "end";
  /** The list has yet to arrive at the target. */
  isMoving = true;

  private snapshot = EMPTY;
  /** The last that the list drew. */
  private viewport: Viewport | null = null;
  /** The same, for as long as nothing has changed since. */
  private shown: Viewport | null = null;
  private anchors: Anchor[] = [];
  private attention: Attention = "away";
  private isTouched = false;
  private endGap = 0;
  /** Where the scrolling since the last frame began. */
  private passedFrom = Infinity;
  /** The `seq` under the Unread line. */
  private lineAt: number | null = null;
  /** The replies that jumps to their quotes started from, oldest first. */
  private trail: LocalRef[] = [];
  /** The marker and the latest message, as the reader last knew them. */
  private readSeq = 0;
  private latestSeq = 0;

  constructor(private readonly changed: () => void = () => {}) {}

  update(snapshot: Snapshot): void {
    this.snapshot = snapshot;
    if (this.isLooking || !this.viewport) this.steer();
    this.revise();
  }

  attend(attention: Attention): void {
    if (attention === this.attention) return;
    if (attention === "looking") this.steer();
    else this.sought = null;
    this.attention = attention;
    this.revise();
  }

  seek(ref: LocalRef | null): void {
    this.sought = ref;
    this.changed();
  }

  /** Shows a message that is among the rows. `from` is the reply to return to. */
  goTo(ref: LocalRef, from?: LocalRef): void {
    const { id } = ref;
    this.sought = null;
    this.trail = this.trail.filter((reply) => reply.id !== id);
    if (!this.shown?.showsAllOf(id)) {
      if (from) this.trail.push(from);
      const height = this.viewport?.layout.viewportHeight ?? 0;
      const y = Math.round(JUMP_SHARE * height);
      this.anchors = [{ key: id, seq: placeOf(ref), y }];
      this.moveTo("anchors");
    }
    this.revise();
  }

  goToUnread(): void {
    this.moveToLine();
    this.revise();
  }

  /** Passes everything. The rows must reach the end. */
  goToLatest(): void {
    if (this.isLooking) this.markRead(this.snapshot.latest);
    this.moveTo("end");
    this.revise();
  }

  /** Where the viewport's top belongs in `layout`. */
  locate(layout: Layout): number {
    const end = endOf(layout);
    // Above rows that are about to load, the reader may scroll on.
    const start = this.snapshot.hasOlder ? -Infinity : Math.min(0, end);
    return Math.max(start, Math.min(this.wantedTop(layout), end));
  }

  /** The list has laid its rows out. Returns where the viewport's top must be. */
  laidOut(layout: Layout): number {
    const viewport = new Viewport(layout, this.locate(layout));
    if (viewport.isDrawn && layout.rows === this.rows && !this.lineToLoad) {
      this.viewport = this.shown = viewport;
      this.anchors = viewport.anchors;
      this.isMoving = false;
      this.changed();
    }
    return viewport.top;
  }

  /** Arrivals wait while a finger is on a message. */
  touched(isTouched: boolean): void {
    this.isTouched = isTouched;
  }

  /** Positive is towards the end. A browser also scrolls to show what has focus. */
  scrolled(distance: number, by: "reader" | "focus" = "reader"): void {
    if (this.isMoving) return;
    this.target = "anchors";
    this.shown = this.sought = null;
    for (const anchor of this.anchors) anchor.y -= distance;
    if (this.isLooking && by === "reader")
      this.passedFrom = Math.min(this.passedFrom, this.topSeq);
  }

  /** The screen is drawing a frame of the last layout. */
  painted(): void {
    const { shown, readSeq } = this;
    if (!shown || !this.isLooking) return;
    const { legible, distanceToEnd } = shown;
    this.pass(shown);
    this.trail = this.trail.filter(({ id }) =>
      legible.every((row) => row.key !== id),
    );
    const { hasNewer, link, isLate } = this.snapshot;
    // Until a backlog is all in, more may belong under the same line.
    const awaitsMore = this.target === "unread" && (link !== "live" || isLate);
    const isDone = !this.hasUnread && !hasNewer && !awaitsMore;
    if (this.target === "end") {
      // A burst goes on by another screenful.
      if (this.readSeq > readSeq && distanceToEnd > this.endGap)
        this.revision++;
    } else if (isDone && distanceToEnd <= END_SLACK) {
      this.target = "end";
      this.endGap = distanceToEnd;
      this.trail = [];
    }
    this.changed();
  }

  /** The first unread message is still on its way, and nothing is shown before it. */
  get isWaiting(): boolean {
    const { link, firstUnread } = this.snapshot;
    return (
      this.target === "unread" &&
      this.isIncomplete &&
      firstUnread !== null &&
      link !== "offline" &&
      !this.viewport
    );
  }

  /** Null where the reader needs no button. */
  get destination(): Destination | null {
    const { viewport, firstUnread } = this;
    if (this.isWaiting) return "latest";
    if (!viewport || (this.target === "end" && this.isLooking)) return null;
    const reply = this.trail.at(-1);
    if (reply) return reply;
    if (this.isBelowUnread) return "unread";
    if (this.snapshot.hasNewer) return "latest";
    if (firstUnread === null)
      return viewport.distanceToEnd > NEAR_END ? "latest" : null;
    return viewport.distanceToEnd > END_SLACK || this.isIncomplete
      ? "latest"
      : null;
  }

  /** The rows to load next: more on one side, or those around a `seq`. */
  get wanted(): "older" | "newer" | number | null {
    return (
      (this.isLooking && this.lineToLoad) ||
      sideToLoad(this.snapshot, this.shown)
    );
  }

  get kept(): { low: number; high: number } {
    return spanToKeep(this.snapshot, this.shown);
  }

  private get isLooking(): boolean {
    return this.attention === "looking";
  }

  /** Some of what follows the marker is not on this device yet. */
  private get isIncomplete(): boolean {
    return this.snapshot.backfill > this.readSeq;
  }

  private get firstUnread(): number | null {
    return firstUnreadAfter(this.snapshot, this.readSeq);
  }

  private get hasUnread(): boolean {
    return this.firstUnread !== null || this.isIncomplete;
  }

  private get topSeq(): number {
    return Math.min(...this.anchors.map(({ seq }) => seq));
  }

  /** Nothing can be read from here, as the marker covers all before it. */
  private get isBelowUnread(): boolean {
    const from = Math.min(this.viewport?.firstLegible ?? 0, this.passedFrom);
    return !this.isIncomplete && (this.firstUnread ?? Infinity) < from;
  }

  private get lineToLoad(): number | null {
    const isDue = this.target === "unread" && this.isMoving;
    return isDue && !holds(this.snapshot, this.lineAt) ? this.lineAt : null;
  }

  /** Takes in what has changed since the reader last looked. */
  private steer(): void {
    const { latest, readSeq, link, isLate, hasNewer } = this.snapshot;
    const isReturning = this.attention === "away";
    const hasNews = (latest?.seq ?? 0) > this.latestSeq;
    const isMissed = hasNews && (link !== "live" || isLate);
    const hadReadAll = this.readSeq >= this.latestSeq;
    const isOvertaken = readSeq > this.readSeq;
    const lineWasUnseen = this.readSeq < (this.lineAt ?? 0);
    // Someone who went back into the history keeps their place there.
    const wasUpToDate = this.anchors.some(({ seq }) => seq >= this.readSeq);
    // Queued messages are not held on to past a backlog, which lands above them.
    const losesHold = this.topSeq === Infinity && (isMissed || hasNewer);
    this.readSeq = Math.max(this.readSeq, readSeq);
    this.latestSeq = latest?.seq ?? 0;

    const goesToLine = {
      end: this.hasUnread && (!this.isLooking || isMissed || this.isIncomplete),
      // A live marker is not followed, or two open devices would read on by turns.
      unread:
        this.lineAt === null ||
        (isOvertaken && (isReturning || link === "syncing")) ||
        (isReturning && hasNews) ||
        (!this.isLooking && lineWasUnseen),
      anchors:
        this.hasUnread &&
        (losesHold ||
          (isReturning && ((wasUpToDate && hasNews) || this.isBelowUnread))),
    }[this.target];

    if (goesToLine) this.moveToLine();
    else if (this.target === "anchors" && hasNews && hadReadAll) {
      const isLineInView = this.viewport?.boxes.some(
        ({ row }) => row.key === UNREAD_KEY,
      );
      if (!isLineInView) this.lineAt = this.firstUnread ?? this.lineAt;
    }
  }

  private moveToLine(): void {
    this.lineAt = this.isIncomplete ? null : this.firstUnread;
    if (this.isIncomplete) this.target = "unread";
    else this.moveTo(this.hasUnread ? "unread" : "end");
  }

  private moveTo(target: ReadingPosition["target"]): void {
    if (target !== "anchors") this.trail = [];
    this.target = target;
    this.endGap = 0;
    this.passedFrom = Infinity;
    this.isMoving = true;
    this.shown = this.sought = null;
  }

  private revise(): void {
    const { lineAt, snapshot } = this;
    let { rows } = snapshot;
    if (holds(snapshot, lineAt)) {
      rows = withUnreadLine(rows, lineAt);
      // With all that it stood over gone, it must not rise over the next message.
      if (rows === snapshot.rows && !snapshot.hasNewer) {
        this.lineAt = null;
        if (this.target === "unread")
          this.target = this.isMoving ? "end" : "anchors";
      }
    }
    if (rows.length === 0 && !snapshot.hasNewer && this.viewport) {
      this.viewport = null;
      this.anchors = [];
      this.moveTo(this.isIncomplete ? "unread" : "end");
    }
    this.rows = reuseRows(this.rows, this.isWaiting ? [] : rows);
    if (this.shown?.layout.rows !== this.rows) this.shown = null;
    this.revision++;
    this.changed();
  }

  private wantedTop(layout: Layout): number {
    const topOf = (isIt: (row: Row) => boolean) =>
      layout.boxes.find(({ row }) => isIt(row))?.top;
    const mayFollow = this.isLooking && !this.isTouched;
    if (this.target === "end" && (mayFollow || this.isMoving)) {
      // A burst passes a screenful at a time, so that no message is skipped.
      const { firstUnread } = this;
      const unseen = topOf((row) => seqOf(row) === (firstUnread ?? NaN));
      return Math.min(endOf(layout) - this.endGap, unseen ?? Infinity);
    }
    const line = topOf((row) => row.key === UNREAD_KEY);
    // A line that the end kept low rises as the rest comes in.
    const isLow = mayFollow && (this.viewport?.distanceToEnd ?? 0) <= 0;
    return this.target === "unread" &&
      (this.isMoving || isLow) &&
      line !== undefined
      ? line - Math.min(ABOVE_LINE, Math.round(layout.viewportHeight / 5))
      : topFor(layout, this.anchors);
  }

  /** Reads all that is legible, and all that scrolling passed on the way there. */
  private pass({ legible, layout }: Viewport): void {
    const lowest = legible.at(-1);
    if (!lowest) return;
    const mayRead = !this.isIncomplete && !this.isBelowUnread;
    this.passedFrom = Infinity;
    if (!mayRead) return;
    const below = layout.rows.indexOf(lowest) + 1;
    const isLast =
      !this.snapshot.hasNewer && !layout.rows.slice(below).some(isSent);
    // At the end, it also passes what the server's time has already hidden.
    this.markRead(
      isLast
        ? this.snapshot.latest
        : layout.rows.slice(0, below).filter(isSent).at(-1)?.ref,
    );
  }

  private markRead(ref?: MessageRef | null): void {
    if (!ref || ref.seq <= this.readSeq) return;
    this.read = ref;
    this.readSeq = ref.seq;
  }
}
