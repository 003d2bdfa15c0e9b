import * as fc from "fast-check";
import { Scene } from "./test/scene";

/**
 * Each returns what the screen may do: "moves" as the reader asked, "returns"
 * to what they missed, "follows" the end, or else stay still.
 */
const STEPS = {
  arrive(scene, amount) {
    if (scene.link !== "live") return;
    const follows = scene.isAtEnd;
    const losesHold = scene.isAmongQueued;
    scene.add(amount % 7 ? 1 + (amount % 3) : amount % 150);
    scene.refresh();
    return follows ? "follows" : losesHold && "moves";
  },
  arriveLate(scene, amount) {
    if (scene.link !== "live") return;
    const returns = scene.isAtEnd || scene.isAmongQueued;
    scene.isLate = true;
    scene.add(1 + (amount % 60));
    scene.refresh();
    scene.isLate = false;
    scene.refresh();
    return returns && "returns";
  },
  catchUp(scene, amount) {
    const returns = scene.isAtEnd || scene.isAmongQueued;
    const wasInSync = scene.link === "live";
    scene.link = "syncing";
    scene.add(1 + (amount % 400));
    scene.refresh();
    scene.link = "live";
    scene.refresh();
    return wasInSync ? returns && "returns" : "moves";
  },
  arriveUnderFinger(scene, amount) {
    const { isAtEnd, screen } = scene;
    if (!isAtEnd || scene.isShort || scene.queued.length > 0) return;
    scene.position.touched(true);
    STEPS.arrive(scene, amount);
    scene.settle();
    for (const [key, y] of screen) expect(scene.screen.get(key)).toBe(y);
    scene.position.touched(false);
    return "follows";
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
    const { seq, marker, isAtEnd, screen } = scene;
    const isInHistory =
      screen.size > 3 &&
      scene.held.some((it) => it.seq === marker) &&
      scene.position.rows.every(
        ({ key, ref }) =>
          !screen.has(key) || (ref?.seq > 0 && ref.seq < marker),
      );
    if (scene.isLooking) scene.left = { seq, isAtEnd, isInHistory, screen };
    scene.attend(amount % 2 && scene.isLooking ? "covered" : "away");
  },
  show(scene) {
    if (scene.isLooking) return;
    const { left, attention, unread, screen } = scene;
    const isUnchanged = [...left.screen].join() === [...screen].join();
    scene.attend("looking");
    if (left.isAtEnd && unread[0]?.seq > left.seq) return "returns";
    if (attention === "away" && scene.isBelowUnread) return "returns";
    return !(left.isInHistory && isUnchanged) && "moves";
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
    const { screen: before, isBelowUnread } = scene;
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
    scene.settle();
    if (!isBelowUnread) expect(scene.isBelowUnread).toBe(false);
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
  send(scene, amount) {
    if (!scene.isLooking) return;
    const id = `q${scene.seq}/${scene.queued.length}`;
    if (amount % 3) scene.add(1, true);
    else
      scene.queued.push({
        id,
        seq: "queued",
        isMine: true,
        height: amount + 42,
      });
    return goToLatest(scene);
  },
  ack(scene) {
    const mayMove = scene.queued.some(({ id }) => scene.screen.has(id));
    for (const message of scene.queued.splice(0))
      scene.messages.push({ ...message, seq: ++scene.seq });
    scene.refresh();
    return mayMove && "moves";
  },
  pressButton(scene) {
    const { destination } = scene.position;
    if (!scene.isLooking || !destination) return;
    if (destination === "latest") return goToLatest(scene);
    scene.position.goToUnread();
    return "returns";
  },
};

function goToLatest(scene) {
  for (const { id } of scene.messages) scene.known.add(id);
  scene.jump(Infinity, () => scene.position.goToLatest());
  return "follows";
}

function take(scene, name, amount = 1) {
  const { screen: before, isShort } = scene;
  const mayDo = STEPS[name](scene, amount);
  const [missed] = scene.unread;
  const wasWhole = scene.backfill <= scene.marker;
  scene.settle();
  const { position, screen, isLooking } = scene;
  const { destination, rows } = position;

  // Arrivals push queued messages down, and the end pulls all down after it.
  const isPushed = (key) =>
    key === "unread" || (key.startsWith("q") && !screen.has(key));
  const isPulled = scene.showsEnd && name === "remove";
  const [first] = before.keys();
  if (!mayDo && !isShort && !isPulled)
    for (const [key, y] of before)
      if (!isPushed(key) && (key === first || !key.startsWith("q")))
        expect(screen.get(key)).toBeCloseTo(y);
  if (mayDo === "follows") expect(scene.showsEnd).toBe(true);
  if (mayDo === "returns" && missed && wasWhole && isLooking) {
    expect(screen.get(missed.id) - screen.get("unread")).toBeCloseTo(36);
    expect(screen.get("unread")).toBeGreaterThanOrEqual(0);
  }
  if (isLooking && scene.unread.length > 0) {
    const [{ id, height }] = scene.unread;
    const y = screen.get(id) ?? -1;
    const isInView = y >= 0 && y + height <= scene.viewportHeight;
    expect(isInView && scene.backfill <= scene.marker).toBe(false);
    expect(destination).toBe(scene.isBelowUnread ? "unread" : "latest");
  }
  if (scene.isAtEnd) expect(destination).toBeNull();
  // Rows neither run out nor pile up.
  if (screen.has(rows[0]?.key) && rows[0].ref?.seq > 0)
    expect(rows[0].key).toBe(scene.held[0].id);
  expect(rows.length).toBeLessThan(320);
}

function roomWith(read, unread) {
  const scene = new Scene();
  scene.add(read);
  scene.marker = scene.seq;
  scene.add(unread);
  take(scene, "lock");
  return scene;
}

const COMMON = ["arrive", "scroll", "scroll", "show", "fetchOlder", "send"];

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
        const scene = roomWith(read, unread);
        for (const [name, amount] of steps) take(scene, name, amount);
      },
    ),
    {
      seed: Number(process.env.SEED ?? 15),
      numRuns: Number(process.env.RUNS ?? 400),
    },
  );
});

const underLine = ({ position: { rows } }) =>
  rows[rows.findIndex((row) => row.kind === "unread") + 1].key;

test("what arrives below a reader who has scrolled up gets the Unread line", () => {
  const scene = roomWith(100, 0);
  take(scene, "scroll", 202);
  take(scene, "arrive", 2);
  expect(underLine(scene)).toBe(scene.unread[0].id);
});

test("the line moves on with what my other device has read, but not while both are live", () => {
  const scene = roomWith(10, 300);
  const opened = underLine(scene);
  take(scene, "readElsewhere", 200);
  expect(underLine(scene)).toBe(opened);
  take(scene, "hide", 0);
  take(scene, "readElsewhere", 100);
  const [next] = scene.unread;
  take(scene, "show");
  expect(underLine(scene)).toBe(next.id);
});

test("a line that nobody has seen is placed afresh", () => {
  const scene = roomWith(0, 0);
  take(scene, "hide");
  take(scene, "arrive");
  take(scene, "remove", 1);
  take(scene, "show");
  expect(underLine(scene)).toBe(scene.messages[1].id);
});

test("a room shows nothing until its first unread is fetched, unless it is offline", () => {
  const scene = roomWith(0, 0);
  take(scene, "restore", 299);
  expect(scene.position.rows).toEqual([]);
  scene.link = "offline";
  scene.refresh();
  scene.settle();
  expect([scene.position.rows.length, scene.marker]).toEqual([19, 0]);
  take(scene, "fetchOlder", 999);
  expect(underLine(scene)).toBe(scene.messages[0].id);
});

test("the button leads back to a reply only while a jump has left it behind", () => {
  const scene = roomWith(100, 0);
  const { position, messages } = scene;
  const reply = messages.at(-1);
  position.goTo(messages.at(-30), reply);
  scene.settle();
  expect(position.destination).toBe(reply);
  for (let drags = 0; drags < 3; drags++) take(scene, "scroll", 999);
  expect(position.destination).toBeNull();

  position.goTo(reply, messages[0]);
  take(scene, "scroll", 202);
  expect(position.destination).toBe("latest");
});

test("scrolling before a jump passes nothing after it", () => {
  const scene = roomWith(0, 300);
  const { marker, position } = scene;
  position.scrolled(1);
  position.goTo(scene.messages[35]);
  scene.settle();
  expect([scene.marker, position.destination]).toEqual([marker, "unread"]);
});

test("opened before sync ends, the line stays above the few that were here first", () => {
  const scene = roomWith(96, 0);
  scene.add(2);
  const [first] = scene.unread;
  scene.link = "offline";
  take(scene, "lock");
  scene.link = "syncing";
  scene.add(50);
  scene.refresh();
  scene.settle();
  expect(underLine(scene)).toBe(first.id);
  expect(scene.screen.get("unread")).toBe(96);
});

test("a late backlog that comes in pieces stays under one line", () => {
  const scene = roomWith(96, 0);
  scene.isLate = true;
  for (let pieces = 0; pieces < 60; pieces++) {
    scene.add(1);
    scene.refresh();
    scene.settle();
  }
  expect(underLine(scene)).toBe(scene.messages[96].id);
  expect(scene.unread.length).toBeGreaterThan(50);
});

test("focus passes nothing, and any scrolling calls off a jump that waits", () => {
  const scene = roomWith(0, 300);
  const { marker, position } = scene;
  position.seek(scene.messages[200]);
  position.scrolled(3000, "focus");
  scene.settle();
  expect([scene.marker, position.sought]).toEqual([marker, null]);
});

test("scrolling back to a reply forgets the way back to it", () => {
  const scene = roomWith(200, 0);
  const { position, messages } = scene;
  position.goTo(messages[160], messages[170]);
  scene.settle();
  for (let drags = 0; drags < 10; drags++) take(scene, "scroll", 151);
  expect(position.destination).toBe("latest");
});
