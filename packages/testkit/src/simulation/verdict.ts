// What must hold once a simulation's faults are over.
import assert from "node:assert/strict";
import { readRecord, unwrapAsInvitee, unwrapAsMember } from "@alcove/protocol";
import { until } from "../until";
import type { ExposedDevice, ExposedServer } from "./weather";
import type { RoomState } from "@alcove/client/testing";
import type { Epoch } from "@alcove/protocol";

export interface Player {
  /** The identity's nickname. */
  owner: string;
  device: ExposedDevice;
}

interface Sent extends Player {
  text: string;
  /** The room as the sender knew it. */
  epoch: number;
  stay: string | undefined;
}

/** What happened in a run. */
export interface Chronicle {
  server: ExposedServer;
  roomId: string;
  admin: ExposedDevice;
  players: Player[];
  sent: Map<string, Sent>;
  acked: Map<string, number>;
  deleted: Set<string>;
  /** All that each leaver knew. */
  leavers: { owner: string; state: RoomState }[];
}

type Outcome = Chronicle & Awaited<ReturnType<typeof readOutcome>>;

async function readOutcome({ server, roomId, admin }: Chronicle) {
  type Row = { id: string; seq: number; kind: string; bytes: Uint8Array };
  const log = server.rows<Row>(
    "SELECT id, seq, kind, bytes FROM records WHERE room_id = ? ORDER BY seq",
    roomId,
  );
  const epochs = log
    .filter(({ kind }) => kind === "epoch")
    .map(({ bytes }) => readRecord(bytes).fields as Epoch);
  const { people } = (await admin.state(roomId)).ledger.value;
  const roster = new Map(
    Object.entries(people).flatMap(([id, { nickname, stays }]) => {
      const stay = stays.at(-1);
      return stay?.until === null ? [[nickname, { id, stay }]] : [];
    }),
  );
  return {
    log,
    stored: new Map(log.map(({ id, seq }) => [id, seq])),
    first: epochs[0] as Epoch,
    last: epochs.at(-1) as Epoch,
    roster,
    /** Every member can read what follows this `seq`. */
    common: Math.max(
      ...Array.from(roster.values(), ({ stay }) => stay.readsFrom),
    ),
  };
}

/** A leave gives up the outbox and the read marker on all of an owner's devices. */
const hasLeft = ({ leavers }: Chronicle, owner: string) =>
  leavers.some((leaver) => leaver.owner === owner);

function checkLog(outcome: Outcome): void {
  const { log, stored, acked, sent, first, roster, players } = outcome;
  assert.equal(stored.size, log.length, "A record was stored twice.");
  for (const [id, seq] of acked)
    assert(
      seq < (log[0]?.seq ?? 0) || stored.get(id) === seq,
      "An acked envelope was lost or moved.",
    );

  const lastSeq = new Map<ExposedDevice, number>();
  for (const [id, { device, owner, epoch, stay }] of sent) {
    const seq = stored.get(id);
    const isOwed =
      epoch >= first.number &&
      stay === roster.get(owner)?.stay.id &&
      players.some((player) => player.device === device) &&
      !hasLeft(outcome, owner) &&
      !outcome.deleted.has(id);
    assert(seq || !stay || !isOwed, "A queued message never arrived.");
    if (!seq) continue;
    assert(seq > (lastSeq.get(device) ?? 0), "A sender's order was changed.");
    lastSeq.set(device, seq);
  }
}

async function sight({ roomId, common }: Outcome, device: ExposedDevice) {
  return (await device.messages(roomId))
    .filter(({ ref }) => Number(ref.seq) > common)
    .map(({ ref, text, chips, quote }) => ({
      id: ref.id,
      seq: Number(ref.seq),
      text,
      chips: chips.map(({ emoji, names }) => [emoji, names.length]),
      quote: quote && [
        quote.ref,
        Number(quote.ref.seq) > common && quote.state,
      ],
    }));
}

async function checkTimeline(outcome: Outcome, { device }: Player) {
  const { roomId, log, common, sent, deleted, admin } = outcome;
  const seen = await sight(outcome, device);
  const idsOf = (rows: { id: string; seq: number }[]) =>
    rows.flatMap(({ id, seq }) => (seq > common && sent.has(id) ? id : []));
  assert.deepEqual(idsOf(seen), idsOf(log));
  for (const { id, text } of seen)
    assert(
      text === "" ? deleted.has(id) : (sent.get(id)?.text ?? text) === text,
      "A text was changed.",
    );
  assert.deepEqual(seen, await sight(outcome, admin));
  const { read, unread } = device.room(roomId).summary.value;
  const unseen = (await device.messages(roomId)).filter(
    (row) => row.author && row.text && Number(row.ref.seq) > (read?.seq ?? 0),
  );
  assert.equal(unread, unseen.length, "The unread count has drifted.");
}

/** A device that shows the room knows how far every device says it has read. */
async function checkReceipts(outcome: Outcome, viewer: Player) {
  const { roomId, roster, common, players } = outcome;
  const told = ({ device }: Player) =>
    device.room(roomId).summary.value.receipt?.readUpTo.seq ?? 0;
  const { markers } = await viewer.device.state(roomId);
  for (const reader of players) {
    const id = roster.get(reader.owner)?.id;
    if (!id || hasLeft(outcome, reader.owner)) continue;
    const heard =
      reader.owner === viewer.owner ? told(viewer) : markers.value[id]?.seq;
    assert.equal(
      Math.max(heard ?? 0, common),
      Math.max(told(reader), common),
      `${viewer.owner} is wrong about how far ${reader.owner} has read.`,
    );
  }
}

async function checkDevice(outcome: Outcome, player: Player): Promise<void> {
  const { roomId, roster } = outcome;
  const { device, owner } = player;
  const isMember = () => device.messenger.membership.isMember(roomId);
  await until(async () => {
    await device.messenger.syncBackup();
    assert.equal(
      isMember(),
      roster.has(owner),
      "A device is wrong about being in the room.",
    );
    if (isMember()) await checkTimeline(outcome, player);
    return true;
  });
  if (!isMember()) return;
  const view = await device.open(roomId);
  await until(() => checkReceipts(outcome, player).then(() => true));
  view.close();
}

async function checkOutsiders(outcome: Outcome): Promise<void> {
  const { roomId, players, leavers, last, roster } = outcome;
  const states = await Promise.all([
    ...leavers.map(({ state }) => state),
    ...players.flatMap(
      ({ device }) => device.parts.rooms.get(roomId)?.store.state() ?? [],
    ),
  ]);
  for (const { me, ports, ledger } of states) {
    if ([...roster.values()].some(({ id }) => id === me.id)) continue;
    const keys = [
      await unwrapAsMember(ports.crypto, last, me),
      ...ledger.value.secrets.map((secret) =>
        unwrapAsInvitee(ports.crypto, last, secret),
      ),
    ];
    assert(
      keys.every((key) => key === null),
      "Someone who is out can read on.",
    );
  }
}

/** Throws at the first broken promise. */
export async function judge(chronicle: Chronicle): Promise<void> {
  const { admin } = chronicle;
  const outcome = { ...chronicle, admin, ...(await readOutcome(chronicle)) };
  checkLog(outcome);
  for (const player of outcome.players) await checkDevice(outcome, player);
  await checkOutsiders(outcome);
}
