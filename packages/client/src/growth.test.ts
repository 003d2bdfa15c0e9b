import { pack, withAnnex, writeRecord } from "@alcove/protocol";
import {
  epochByHand,
  poll,
  sealByHand,
  sendByHand,
  World,
} from "@alcove/testkit";

const DAY = 86_400_000;

let world, roomId, ann, bo;
beforeEach(async () => {
  world = await new World().start();
  ({
    roomId,
    people: [ann, bo],
  } = await world.group("Ann", "Bo"));
});
afterEach(() => world.dispose());

const sees = (device, texts) => poll(() => device.texts(roomId)).toEqual(texts);

describe("a body from a newer app", () => {
  /** Bo sends it, and this waits until Ann has taken it in. */
  async function arrives(body) {
    const { fields, bytes } = await sealByHand(bo, roomId, body);
    const seq = await sendByHand(bo, roomId, bytes);
    await ann.when(roomId, ({ summary }) => summary.value.cursor >= seq);
    return { id: fields.id, seq };
  }

  test("is passed over if its type is unknown and quiet", async () => {
    await bo.say(roomId, "hello");
    await arrives({ type: "vote", quiet: true, choice: 2 });
    await ann.restart();
    expect({
      texts: await ann.texts(roomId),
      listing: ann.listing(roomId),
    }).toMatchObject({
      texts: ["hello"],
      listing: { unread: 1, preview: { type: "text", text: "hello" } },
    });
  });

  test("shows a placeholder if its type is unknown and not quiet", async () => {
    await arrives({ type: "poll", question: "Beans or peas?" });
    expect(await ann.messages(roomId)).toMatchObject([
      { author: "Bo", type: "unreadable", text: "" },
    ]);
  });

  test("is read after an upgrade, quiet or not", async () => {
    const target = await ann.say(roomId, "hello");
    await sees(bo, ["hello"]);
    const reaction = { type: "reaction", target, emoji: "👍", on: true };
    const { fields, bytes } = await sealByHand(bo, roomId, reaction);
    const text = pack({ type: "text", text: "now readable" });
    // What a release that knew neither type would have stored.
    await ann.room(roomId).store.transact(async ({ history, summary }) => {
      const seq = target.seq + 1;
      const kept = { id: fields.id, seq, loggedAt: seq, deadline: null, bytes };
      await history.keepEnvelope({ ...kept, isUnknown: true });
      summary["update"]({ passedOverBy: "text" });
      const { entry } = await history.find(target);
      await history.put({
        ...entry,
        body: { type: "unreadable", bytes: text },
      });
    });
    await ann.restart();
    await poll(() => ann.messages(roomId)).toMatchObject([
      { text: "now readable", chips: [{ emoji: "👍", names: ["Bo"] }] },
    ]);
  });

  test("keeps its unknown fields in the history", async () => {
    const body = { type: "text", text: "hello", mentions: [{ at: 0, to: 5 }] };
    const ref = await arrives(body);
    await ann.restart();
    await sees(ann, ["hello"]);
    const { history } = await ann.state(roomId);
    expect((await history.find(ref)).entry.body).toMatchObject(body);
  });
});

describe("a message whose sender's previous one is not here", () => {
  const followsGap = (device, text) =>
    poll(async () => {
      const rows = await device.messages(roomId);
      const row = rows.find((it) => it.text === text);
      return row ? row.followsGap : "no such row";
    });

  test("follows a gap while the host withholds that one", async () => {
    ann.setOffline(true);
    await bo.say(roomId, "one");
    const withheld = await bo.say(roomId, "two");
    await bo.say(roomId, "three");
    const last = await bo.say(roomId, "four");
    const isShown = ({ seq }) => seq !== withheld.seq;
    ann.wire.incoming = (event) => [
      event.entries
        ? { ...event, entries: event.entries.filter(isShown) }
        : event,
    ];
    ann.setOffline(false);
    await sees(ann, ["one", "three", "four"]);
    await followsGap(ann, "three").toBe(true);
    for (const text of ["one", "four"]) await followsGap(ann, text).toBe(false);

    const [{ bytes: record }] = world.server.rows(
      "SELECT bytes FROM records WHERE id = ?",
      withheld.id,
    );
    ann.wire.inject({ type: "message", roomId, seq: last.seq + 1, record });
    await poll(() => ann.texts(roomId)).toContain("two");
    await followsGap(ann, "three").toBe(false);
  });

  test("follows no gap if that one has expired", async () => {
    ann.setOffline(true);
    await bo.in(roomId).changeSetting({ type: "retention", value: "1d" });
    await bo.say(roomId, "brief");
    await bo.in(roomId).changeSetting({ type: "retention", value: "off" });
    await bo.say(roomId, "lasting");
    await world.server.advanceClock(DAY + 1000);
    for (const device of [ann, bo]) device.dateOffsetMs = DAY + 1000;
    ann.setOffline(false);
    await sees(ann, ["lasting"]);
    await followsGap(ann, "lasting").toBe(false);
  });

  test("follows no gap if that one was deleted", async () => {
    ann.setOffline(true);
    const regret = await bo.say(roomId, "regret");
    await bo.say(roomId, "next");
    await bo.in(roomId).deleteMessage(regret);
    await bo.settled(roomId);
    ann.setOffline(false);
    await sees(ann, ["<deleted>", "next"]);
    await followsGap(ann, "next").toBe(false);
  });

  test("follows no gap if that one lies before the reader's invite", async () => {
    await bo.say(roomId, "too early");
    await ann.in(roomId).revokeInvite();
    await ann.in(roomId).makeInvite();
    await bo.say(roomId, "in time");
    const cy = await world.person();
    await cy.join(ann.invite(roomId), "Cy");
    await sees(cy, ["in time"]);
    await followsGap(cy, "in time").toBe(false);
  });
});

test("an app signs no epoch after one that asks for a newer, and goes on sending", async () => {
  const { me } = await ann.state(roomId);
  const { fields, annex } = await epochByHand(ann, roomId);
  const newer = { ...fields, nextVersion: 3, moderators: [me.id] };
  const { bytes } = withAnnex(writeRecord("epoch", newer, me), annex);
  await sendByHand(ann, roomId, bytes);
  await poll(() => ann.info(roomId).invite).toBe(null);
  await expect(ann.in(roomId).makeInvite()).rejects.toThrow("room-too-new");
  await ann.say(roomId, "still here");
  await sees(bo, ["still here"]);
});

test("a time in the future is stored as it was signed, and drawn as the next entry's", async () => {
  const sentAt = Date.now() + 400 * DAY;
  const early = { type: "text", text: "early" };
  const { fields, bytes } = await sealByHand(bo, roomId, early, { sentAt });
  const seq = await sendByHand(bo, roomId, bytes);
  await bo.say(roomId, "next");
  await sees(ann, ["early", "next"]);
  const [first, second] = await ann.messages(roomId);
  expect(first.sentAt).toBe(second.sentAt);
  expect(ann.listing(roomId).activityAt).toBeLessThan(Date.now() + DAY);
  const { history } = await ann.state(roomId);
  expect((await history.find({ id: fields.id, seq })).entry.sentAt).toBe(
    sentAt,
  );
});
