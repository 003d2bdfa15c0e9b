import * as fc from "fast-check";
import { ReadingPosition } from "./position";

const STEP = 40;
const HEIGHTS = [42, 42, 42, 64, 42, 130, 42, 86, 420, 42, 1100];

/** A room and a list in miniature, which do as the position says. */
class Scene {
  messages = [];
  seq = 0;
  marker = 0;
  backfill = 0;
  link = "live";
  isFresh = true;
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
    const last = this.held.at(-1);
    const y = this.screen.get(last?.id) ?? Infinity;
    return !last || y + last.height <= this.viewportHeight;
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
    const { held, low, high, backfill, link, isFresh } = this;
    const [first] = this.unread;
    const last = held.at(-1);
    this.reachesEnd = !(last?.seq > high);
    this.position.update({
      rows: held
        .filter(({ seq }) => seq >= low && seq <= high)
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
      firstUnread: first ? { seq: first.seq, isFresh } : null,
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

const sync = (scene, work) => {
  scene.link = "syncing";
  work();
  scene.refresh();
  scene.link = "live";
};

/**
 * Each returns what the screen may do: "moves" as the reader asked, "returns"
 * to what they missed, "follows" the end, or else stay still.
 */
const STEPS = {
  arrive(scene, amount) {
    const follows = scene.position.target === "end" && scene.isLooking;
    scene.link = "live";
    scene.add(amount % 7 ? 1 + (amount % 3) : amount % 150);
    scene.refresh();
    return follows && "follows";
  },
  arriveLate(scene, amount) {
    const returns = scene.position.target === "end" && scene.isLooking;
    scene.isFresh = false;
    scene.add(1 + (amount % 60));
    scene.refresh();
    scene.isFresh = true;
    return returns && "returns";
  },
  catchUp(scene, amount) {
    const returns = scene.position.target === "end" && scene.isLooking;
    sync(scene, () => scene.add(1 + (amount % 400)));
    return returns && "returns";
  },
  restore(scene, amount) {
    scene.add(amount % 300);
    scene.backfill = scene.messages.at(-20)?.seq ?? 0;
    scene.link = amount % 4 ? "live" : "offline";
    scene.open();
    return "returns";
  },
  fetchOlder(scene, amount) {
    const { backfill, marker, position } = scene;
    scene.backfill = Math.max(0, backfill - amount);
    scene.link = "live";
    scene.refresh();
    return backfill > marker && position.target !== "anchors" && "moves";
  },
  remove(scene, at) {
    const message = scene.pick(at % 60);
    if (message) Object.assign(message, { isDeleted: true, height: 40 });
    scene.refresh();
    return scene.screen.has(message?.id) && "moves";
  },
  react(scene, at) {
    const message = scene.pick(at % 60);
    if (message) message.height += 38;
    scene.refresh();
    return scene.screen.has(message?.id) && "moves";
  },
  expire(scene, amount) {
    const gone = scene.messages.splice(0, amount % 200);
    scene.refresh();
    const next = scene.held[0]?.id;
    return (
      [...gone, { id: next }].some(({ id }) => scene.screen.has(id)) && "moves"
    );
  },
  wipe(scene) {
    Object.assign(scene, { messages: [], marker: 0, backfill: 0 });
    scene.refresh();
    return "moves";
  },
  readElsewhere(scene, at) {
    scene.marker = Math.max(scene.marker, scene.pick(at)?.seq ?? 0);
    const { target } = scene.position;
    const wasWaiting = target === "unread" && scene.backfill > 0;
    scene.refresh();
    return wasWaiting && "moves";
  },
  hide(scene, amount) {
    if (scene.isLooking)
      scene.left = { seq: scene.seq, wasAtEnd: scene.showsEnd };
    scene.attend(amount % 2 && scene.isLooking ? "covered" : "away");
  },
  show(scene) {
    if (scene.isLooking) return;
    const { seq, wasAtEnd } = scene.left;
    const isNews = scene.unread[0]?.seq > seq;
    const wasCovered = scene.attention === "covered";
    const wasPlaced = scene.position.target === "anchors";
    scene.attend("looking");
    if (wasCovered && wasPlaced) return;
    return wasAtEnd && isNews ? "returns" : "moves";
  },
  lock(scene, amount) {
    scene.add(amount % 3 ? 0 : amount % 100);
    scene.open();
    return "returns";
  },
  resize(scene, amount) {
    scene.viewportHeight = 250 + (amount % 900);
    return "moves";
  },
  scroll(scene, amount) {
    if (!scene.isLooking || scene.screen.size === 0) return;
    const distance = (amount % 2 ? 1 : -1) * (1 + amount * (amount % 5));
    const before = scene.screen;
    scene.position.scrolled(distance);
    scene.layOut();
    const [first] = scene.screen.keys();
    const { rows } = scene.position;
    const indexOf = (key) => rows.findIndex((row) => row.key === key);
    const [from] = before.keys();
    for (const row of rows.slice(indexOf(from), indexOf(first) + 1))
      scene.known.add(row.key);
    const isAtEdge = [rows[0], rows.at(-1)].some(({ key }) =>
      scene.screen.has(key),
    );
    for (const [key, y] of before)
      if (scene.screen.has(key) && !isAtEdge)
        expect(scene.screen.get(key)).toBeCloseTo(y - distance);
    return "moves";
  },
  followQuote(scene, at) {
    const message = scene.pick(at);
    if (!scene.isLooking || !message) return;
    const go = () => scene.position.goTo(message);
    if (scene.position.rows.some((row) => row.key === message.id)) go();
    else scene.jump(message.seq, go);
    scene.settle();
    expect([...scene.screen.keys()]).toContain(message.id);
    return "moves";
  },
  goToLatest(scene, amount) {
    if (!scene.isLooking) return;
    scene.add(amount % 2, true);
    for (const { id } of scene.messages) scene.known.add(id);
    scene.jump(Infinity, () => scene.position.goToLatest());
    return "follows";
  },
};

function take(scene, name, amount) {
  const before = scene.screen;
  const mayDo = STEPS[name](scene, amount);
  const [missed] = scene.unread;
  scene.settle();
  const { position, screen, isLooking } = scene;
  const isWhole = scene.backfill <= scene.marker;

  // Rows that fit the screen with space to spare hang from its bottom edge.
  const isShort = Math.min(...before.values()) > 48;
  if (!mayDo && !isShort && !(scene.showsEnd && name === "remove"))
    for (const [key, y] of before)
      if (key !== "unread") expect(screen.get(key)).toBeCloseTo(y);
  if (mayDo === "follows") expect(scene.showsEnd).toBe(true);
  if (mayDo === "returns" && missed && isWhole && isLooking) {
    expect(screen.get(missed.id) - screen.get("unread")).toBeCloseTo(36);
    expect(screen.get("unread")).toBeGreaterThanOrEqual(0);
  }
  if (isLooking && scene.unread.length > 0) {
    const [{ id, height }] = scene.unread;
    const y = screen.get(id) ?? -1;
    const isInView = y >= 0 && y + height <= scene.viewportHeight;
    expect(isInView && isWhole).toBe(false);
    expect(position.isAtEnd).toBe(false);
  }
  expect(position.rows.length).toBeLessThan(320);
}

const COMMON = ["arrive", "scroll", "scroll", "show", "fetchOlder"];

test("the screen stays still, the marker is true, and a return finds the first unread", async () => {
  const step = fc.tuple(
    fc.constantFrom(...Object.keys(STEPS), ...COMMON, ...COMMON),
    fc.nat(999),
  );
  await fc.assert(
    fc.property(
      fc.nat(300),
      fc.nat(300),
      fc.array(step, { maxLength: 40, size: "max" }),
      (read, unread, steps) => {
        const scene = new Scene();
        scene.add(read);
        scene.marker = scene.seq;
        scene.add(unread);
        take(scene, "lock", 1);
        for (const [name, amount] of steps) take(scene, name, amount);
      },
    ),
    {
      seed: Number(process.env.SEED ?? 15),
      numRuns: Number(process.env.RUNS ?? 400),
    },
  );
});
