import * as protocol from "@alcove/protocol";
import { afterAll, beforeAll, beforeEach, expect, spyOn, test } from "bun:test";
import {
  dial,
  foundedRoom,
  narrow,
  recordIn,
  startScratchServer,
} from "../../test/harness";
import { crypto } from "../crypto";
import type { Line, ScratchServer, TestRoom } from "../../test/harness";
import type {
  Body,
  EnvelopeInput,
  RefusalCode,
  RoomKey,
  ServerEvent,
} from "@alcove/protocol";

let server: ScratchServer, room: TestRoom, line: Line, roomId: string;
beforeAll(async () => (server = await startScratchServer()));
afterAll(() => server.dispose());
beforeEach(
  async () => ({ line, roomId } = room = await foundedRoom(server.url)),
);

const text = (changes?: Partial<EnvelopeInput>, sender = room.admin) =>
  room.seal(sender, { type: "text", text: "hi" }, changes);
const refused = (code: RefusalCode) => ({ type: "refused", code });
const seqOf = (event: ServerEvent) => narrow("ack", event).seq;
const entriesOf = (event: ServerEvent) => narrow("records", event).entries;
const page = (request: object, over = line) =>
  over.ask({
    type: "page",
    roomId,
    stream: "content",
    after: 0,
    through: 2 ** 53 - 1,
    from: "oldest",
    limit: 500,
    ...request,
  });
const messagesOn = async (over: Line) => {
  // Long enough for another process to pass on what it has.
  await Bun.sleep(100);
  await over.ask({ type: "ping" });
  return over.heard
    .splice(0)
    .map((event) => protocol.readRecord(recordIn(event)));
};

test("a record sent again gets its first ack, and is delivered once", async () => {
  const bo = await room.member();
  const record = text();
  const [first, again] = await Promise.all([
    line.send(record),
    line.send(record),
  ]);
  expect(seqOf(first)).toBeGreaterThan((Date.now() - 600_000) * 1000);
  expect([seqOf(again), seqOf(await line.send(record))]).toEqual([
    seqOf(first),
    seqOf(first),
  ]);
  expect(await messagesOn(bo.line)).toHaveLength(1);
});

test("one connection's records keep their order, and page from either end", async () => {
  const seqs = (
    await Promise.all(Array.from({ length: 50 }, () => text()).map(line.send))
  ).map(seqOf);
  expect(seqs).toEqual(seqs.map((_, n) => (seqs[0] ?? 0) + n));
  const summary = (event: ServerEvent) => {
    const { entries, more } = narrow("records", event);
    return [entries.map((entry) => entry.seq), more];
  };
  expect(summary(await page({ limit: 20, after: seqs[4] }))).toEqual([
    seqs.slice(5, 25),
    true,
  ]);
  expect(summary(await page({ limit: 20, from: "newest" }))).toEqual([
    seqs.slice(30),
    true,
  ]);
  expect(summary(await page({ from: "newest", through: seqs[9] }))).toEqual([
    seqs.slice(0, 10),
    false,
  ]);
});

test("a bad signature, a non-member and a stale epoch each get their refusal", async () => {
  const { keys, line: outside } = await room.newcomer();
  expect(
    await line.send(text({}, { ...keys, id: room.admin.id })),
  ).toMatchObject(refused("bad-signature"));
  expect(await line.send(text({}, keys))).toMatchObject(refused("not-member"));
  expect(await outside.send(text())).toMatchObject(refused("not-member"));
  expect(
    await outside.ask(outside.prove("subscribe", keys, roomId)),
  ).toMatchObject(refused("not-member"));
  expect(await page({}, outside)).toMatchObject(refused("not-member"));
  expect(await line.send(await room.rotation())).toMatchObject({ type: "ack" });
  expect(await line.send(text())).toMatchObject(refused("stale-epoch"));
  expect(entriesOf(await page({}))).toEqual([]);
});

test("a proof made for another socket or another origin is refused", async () => {
  const other = await dial(server.url);
  for (const proof of [
    line.prove("subscribe", room.admin, roomId),
    other.prove("subscribe", room.admin, roomId, "https://elsewhere.example"),
  ])
    expect(await other.ask(proof)).toMatchObject(refused("bad-signature"));
});

test("an invite's key fetches the current epoch, and nothing else", async () => {
  const guest = await dial(server.url);
  const keys = protocol.deriveInviteKeys(crypto, room.secret, roomId);
  expect(
    entriesOf(await guest.ask(guest.prove("invite", keys, roomId))),
  ).toHaveLength(1);
  expect(await page({}, guest)).toMatchObject(refused("not-member"));
  await line.send(await room.rotation());
  expect(await guest.ask(guest.prove("invite", keys, roomId))).toMatchObject(
    refused("invite-ended"),
  );
});

test.each<[string, string | Uint8Array<ArrayBuffer>, RefusalCode]>([
  ["text", "hello", "malformed"],
  ["noise", Uint8Array.of(0xc1, 1, 2), "malformed"],
  [
    "an unknown event",
    Uint8Array.from(protocol.pack({ type: "shutdown", ref: 1 })),
    "malformed",
  ],
  ["too many bytes", new Uint8Array(2 ** 20 + 1), "too-large"],
])(
  "a frame of %s is refused, and the socket goes on",
  async (_, frame, code) => {
    line.socket.send(frame);
    expect(await line.hear((event) => event.type === "refused")).toMatchObject(
      refused(code),
    );
    expect(await line.send(text())).toMatchObject({ type: "ack" });
  },
);

test("a frame far past the limit ends that socket only", async () => {
  const rude = await dial(server.url);
  rude.socket.send(new Uint8Array(3 * 2 ** 20));
  expect([1006, 1009]).toContain(await rude.closed);
  expect(await line.send(text())).toMatchObject({ type: "ack" });
});

test("an epoch must account for every join, and new joins wait while it is signed again", async () => {
  const [bo, late] = [await room.member(), await room.newcomer()];
  expect(await line.send(await room.rotation())).toMatchObject(
    refused("unaccounted"),
  );
  expect(await late.line.send(late.join)).toMatchObject(refused("busy"));
  const { seq: after } = narrow("ack", await bo.line.send(bo.join));
  const joined = protocol.advance(crypto, room.governance, bo.join, {
    seq: after,
  });
  const members = Object.values(joined.members);
  const dropsBo = await room.rotation({ after, members });
  const seq = seqOf(await line.send(dropsBo));
  const epoch = {
    number: 2,
    hash: "",
    key: protocol.randomKey<RoomKey>(crypto),
  };
  expect(await line.send(text({ epoch }))).toMatchObject({ seq: seq + 1 });
  expect((await messagesOn(bo.line)).map((record) => record.type)).toEqual([
    "epoch",
  ]);
  expect(await page({}, bo.line)).toMatchObject(refused("not-member"));
});

test("only its sender can delete an envelope, whose id then stays taken", async () => {
  const bo = await room.member();
  const record = text();
  const { id, salt } = record.fields;
  const seq = seqOf(await line.send(record));
  const deletion: Body = {
    type: "delete",
    target: { id, seq },
    salt,
    sentAt: 1,
  };
  expect(await bo.line.send(room.seal(bo.keys, deletion))).toMatchObject(
    refused("not-yours"),
  );
  await line.send(room.seal(room.admin, deletion));
  expect(await line.send(record)).toMatchObject({ seq });
  expect(entriesOf(await page({})).map((entry) => entry.seq)).toEqual([
    seq + 1,
  ]);
});

test("an expired row is never served, even before the purge", async () => {
  await line.send(text({ expiresAt: Date.now() - 1 }));
  const seq = seqOf(await line.send(text({ expiresAt: Date.now() + 60_000 })));
  expect(entriesOf(await page({})).map((entry) => entry.seq)).toEqual([seq]);
});

test("receipts go only to devices that show the room and to the reader's own", async () => {
  const [bo, cy] = [await room.member(), await room.member()];
  const twin = await dial(server.url);
  await twin.ask(twin.prove("subscribe", room.admin, roomId));
  await bo.line.ask({ type: "watch", roomId, on: true });
  await messagesOn(bo.line);
  for (const seq of [1, 2])
    await line.send(
      room.seal(room.admin, { type: "receipt", readUpTo: { id: roomId, seq } }),
    );
  const counts = await Promise.all([bo.line, twin, cy.line].map(messagesOn));
  expect(counts.map((records) => records.length)).toEqual([2, 2, 0]);
  expect(
    entriesOf(await cy.line.ask({ type: "watch", roomId, on: true })),
  ).toHaveLength(1);
});

test("a write that fails is neither acked nor delivered, and logs no id", async () => {
  const bo = await room.member();
  const logged = spyOn(console, "error").mockImplementation(() => {});
  const { sql } = server;
  const [row] = await sql.query<{ head: number }>(
    "SELECT head FROM rooms WHERE id = $1",
    roomId,
  );
  // Takes the next place in the log, so that the commit itself fails.
  await sql.query(
    "INSERT INTO records (room_id, seq, id, kind) VALUES ($1, $2, 'taken', 'content')",
    roomId,
    (row?.head ?? 0) + 1,
  );
  const record = text();
  expect(await line.send(record)).toMatchObject(refused("storage"));
  expect(await messagesOn(bo.line)).toEqual([]);
  expect(logged.mock.calls).toEqual([
    [expect.stringMatching(/^Writing to the database failed: \w+$/)],
  ]);
  logged.mockRestore();
  await sql.query("DELETE FROM records WHERE id = 'taken'");
  expect(entriesOf(await page({}))).toEqual([]);
  expect(await line.send(record)).toMatchObject({ type: "ack" });
});

test("a stored id that only begins like a new one is not taken for it", async () => {
  const record = text();
  await server.sql.query(
    "INSERT INTO records (room_id, seq, id, kind) VALUES ($1, 1, $2, 'content')",
    roomId,
    `${record.fields.id.slice(0, -1)}x`,
  );
  const seq = seqOf(await line.send(record));
  expect(entriesOf(await page({}))).toEqual([{ seq, record: record.bytes }]);
});
