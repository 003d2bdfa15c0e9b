import { ReadingPosition } from "../position";
import { placeOf } from "../rows";

const STEP = 40;
const HEIGHTS = [42, 42, 42, 64, 42, 130, 42, 86, 420, 42, 1100];

/** A room and a list in miniature, which do as the position says. */
export class Scene {
  messages = [];
  seq = 0;
  marker = 0;
  backfill = 0;
  link = "live";
  isLate = false;
  queued = [];
  viewportHeight = 700;
  /** What the reader has seen or passed, by this test's own reckoning. */
  known = new Set();
  /** Each row in view, and how far down. */
  screen = new Map();

  open() {
    this.position = new ReadingPosition();
    this.measured = new Set();
    this.screen = new Map();
    this.centre(this.opensAt);
    this.publish();
    this.attend("looking");
  }

  attend(attention) {
    this.attention = attention;
    this.isLooking = attention === "looking";
    this.position.attend(attention);
  }

  add(count, isMine = false) {
    for (let n = 0; n < count; n++) {
      // Reactions take places in the log too.
      const seq = (this.seq += 1 + (n % 3 === 2));
      const height = HEIGHTS[seq % HEIGHTS.length];
      this.messages.push({ seq, id: `m${seq}`, isMine, height });
    }
  }

  get held() {
    return this.messages.filter(({ seq }) => seq > this.backfill);
  }

  get unread() {
    return this.held.filter(
      ({ seq, isMine, isDeleted }) =>
        seq > this.marker && !isMine && !isDeleted,
    );
  }

  get opensAt() {
    return (this.backfill <= this.marker && this.unread[0]?.seq) || Infinity;
  }

  get showsEnd() {
    const last = this.queued.at(-1) ?? this.held.at(-1);
    const y = this.screen.get(last?.id) ?? Infinity;
    return !last || y + last.height <= this.viewportHeight;
  }

  /** By the screen alone, whatever the position believes. */
  get isAtEnd() {
    const isDone = this.unread.length === 0 && this.backfill <= this.marker;
    return this.isLooking && isDone && this.showsEnd;
  }

  /** The place of the first row of which a line shows. */
  get topSeq() {
    const row = this.position.rows.find(
      ({ key, height }) =>
        this.screen.get(key) + height >= Math.min(64, height - 8),
    );
    return row && placeOf(row.ref);
  }

  get isAmongQueued() {
    const { screen, queued } = this;
    const count = queued.filter(({ id }) => screen.has(id)).length;
    return count > 0 && count === screen.size;
  }

  /** Rows that fit the screen with space to spare hang from its bottom edge. */
  get isShort() {
    return Math.min(...this.screen.values()) > 48;
  }

  get isBelowUnread() {
    return this.backfill <= this.marker && this.unread[0]?.seq < this.topSeq;
  }

  centre(seq) {
    this.high = Math.min(seq, this.seq);
    this.low = this.high + 1;
    this.reachesEnd = false;
    this.extend("older");
    this.extend("newer");
  }

  extend(side) {
    const older = this.held.filter(({ seq }) => seq < this.low).slice(-STEP);
    const newer = this.held.filter(({ seq }) => seq > this.high).slice(0, STEP);
    if (side === "older") this.low = older[0]?.seq ?? this.low;
    else this.high = newer.at(-1)?.seq ?? this.high;
  }

  refresh() {
    const { kept, isWaiting } = this.position;
    this.reachesEnd &&= kept.high >= this.high;
    this.low = Math.max(this.low, kept.low);
    this.high = Math.min(this.high, kept.high);
    if (isWaiting) this.centre(this.opensAt);
    this.publish();
  }

  publish() {
    if (this.reachesEnd) this.extend("newer");
    const { held, low, high, backfill, link, isLate } = this;
    const [first] = this.unread;
    const last = held.at(-1);
    this.reachesEnd = !(last?.seq > high);
    this.position.update({
      rows: held
        .filter(({ seq }) => seq >= low && seq <= high)
        .concat(this.reachesEnd ? this.queued : [])
        .map(({ id, seq, isMine, isDeleted, height }) => ({
          kind: "message",
          key: id,
          ref: { id, seq },
          author: isMine ? null : "Ann",
          type: isDeleted ? "deleted" : "text",
          height,
        })),
      low,
      high,
      hasOlder: held[0]?.seq < low,
      hasNewer: !this.reachesEnd,
      backfill,
      latest: last ? { id: last.id, seq: last.seq } : null,
      readSeq: this.marker,
      firstUnread: first?.seq ?? null,
      isLate,
      link,
    });
  }

  /** Rows are guessed at until they come near the viewport, and the guess drifts. */
  layOut() {
    const { position, viewportHeight, measured } = this;
    for (;;) {
      const guess = 40 + ((measured.size * 37) % 160);
      let bottom = 48;
      const boxes = position.rows.map((row) => {
        const isMeasured = measured.has(row.key);
        const height = isMeasured ? (row.height ?? 36) : guess;
        return { row, top: (bottom += height) - height, height, isMeasured };
      });
      const { rows } = position;
      const layout = { rows, boxes, contentHeight: bottom + 8, viewportHeight };
      const top = position.locate(layout);
      const within = (margin) =>
        boxes.filter(
          (box) =>
            box.top + box.height > top - margin &&
            box.top < top + viewportHeight + margin,
        );
      const fresh = within(300).filter((box) => !box.isMeasured);
      for (const { row } of fresh) measured.add(row.key);
      if (fresh.length > 0) continue;
      if (rows.length > 0) expect(position.laidOut(layout)).toBe(top);
      this.screen = new Map(within(0).map((it) => [it.row.key, it.top - top]));
      return;
    }
  }

  /** Draws frames and loads rows until the position asks for nothing more. */
  settle() {
    const { position } = this;
    for (let turns = 0, revision; revision !== position.revision; turns++) {
      expect(turns).toBeLessThan(1000);
      ({ revision } = position);
      this.layOut();
      if (this.isLooking)
        for (const [key, y] of this.screen)
          if (y < this.viewportHeight - 30) this.known.add(key);
      position.painted();
      this.save();
      const { wanted } = position;
      if (typeof wanted === "number") {
        this.centre(wanted);
        this.publish();
      } else if (wanted) {
        this.extend(wanted);
        this.refresh();
      }
    }
  }

  save() {
    const seq = this.position.read?.seq ?? 0;
    if (seq <= this.marker) return;
    const unseen = this.messages.filter(
      (it) =>
        it.seq > this.marker &&
        it.seq <= seq &&
        !it.isMine &&
        !it.isDeleted &&
        !this.known.has(it.id),
    );
    expect(unseen).toEqual([]);
    this.marker = seq;
    this.refresh();
  }

  jump(seq, then) {
    this.centre(seq);
    this.publish();
    then();
  }

  pick(at) {
    return this.held.at(-1 - (at % Math.max(1, this.held.length)));
  }
}
