// What must hold once a simulation's faults are over.
import assert from "node:assert/strict";
import { unwrapAsInvitee, unwrapAsMember } from "@alcove/protocol";
import { poll, until } from "../until";
import { checkOutcomes } from "./outcomes";
import { readTruth } from "./truth";
import type { Chronicle, Player } from "./chronicle";
import type { ExposedDevice } from "./weather";

type Ending = Awaited<ReturnType<typeof readEnding>>;

async function readEnding(story: Chronicle, admin: ExposedDevice) {
  const truth = readTruth(story);
  const { people } = (await admin.state(story.roomId)).ledger.value;
  const roster = new Map(
    Object.entries(people).flatMap(([id, { nickname, stays }]) => {
      const stay = stays.at(-1);
      return stay?.until === null ? [[nickname, { id, stay }]] : [];
    }),
  );
  return {
    ...truth,
    story,
    roomId: story.roomId,
    admin,
    roster,
    /** Every member can read what follows this `seq`. */
    common: Math.max(
      ...Array.from(roster.values(), ({ stay }) => stay.readsFrom),
    ),
  };
}

/** The messages that a device shows from the log, without those it has yet to send. */
async function logged({ roomId }: Ending, device: ExposedDevice) {
  return (await device.messages(roomId)).flatMap((row) =>
    row.ref.seq === "queued" ? [] : { ...row, seq: row.ref.seq },
  );
}

async function sight(ending: Ending, device: ExposedDevice) {
  const { common } = ending;
  return (await logged(ending, device))
    .filter(({ seq }) => seq > common)
    .map(({ ref, text, chips, quote }) => ({
      ref,
      text,
      chips: chips.map(({ emoji, names }) => [emoji, names.length]),
      quote: quote && [
        quote.ref,
        (quote.ref.seq === "queued" || quote.ref.seq > common) && quote.state,
      ],
    }));
}

/** Every row, sent or not, is a message that its user was told had been taken. */
async function checkTexts({ story, roomId }: Ending, { device }: Player) {
  if (!device.parts.rooms.get(roomId)) return;
  for (const { key, text } of await device.messages(roomId)) {
    const message = story.messages.find(({ id }) => id === key);
    assert(message, `"${text}" is shown, though its send failed.`);
    assert(
      text === "" ? story.deleted.has(key) : text === message.text,
      "A text was changed.",
    );
  }
}

async function checkTimeline(ending: Ending, { device, owner }: Player) {
  const { roomId, log, story, roster, admin, governance } = ending;
  const { ledger, summary } = await device.state(roomId);
  assert.deepEqual(ledger.value.governance, governance);
  const rows = await logged(ending, device);
  const start = roster.get(owner)?.stay.readsFrom ?? 0;
  const sent = new Set(story.messages.map(({ id }) => id));
  assert.deepEqual(
    rows.flatMap(({ key, seq }) => (seq > start ? [[key, seq]] : [])),
    log.flatMap(({ id, seq }) =>
      seq > start && sent.has(id) ? [[id, seq]] : [],
    ),
    `${owner}'s history is not the log's.`,
  );
  assert.deepEqual(await sight(ending, device), await sight(ending, admin));
  const { read, unread } = summary.saved;
  const unseen = rows.filter(
    ({ author, text, seq }) => author && text && seq > (read?.seq ?? 0),
  );
  assert.equal(unread, unseen.length, "The unread count has drifted.");
}

/** Those whose read marker `viewer` has wrong. */
async function misjudgedReaders(ending: Ending, viewer: Player) {
  const { roomId, roster, common, story } = ending;
  const told = ({ device }: Player) =>
    device.room(roomId).summary.saved.receipt?.readUpTo.seq ?? 0;
  const { markers } = await viewer.device.state(roomId);
  return story.players.flatMap((reader) => {
    const id = roster.get(reader.owner)?.id;
    // A leave gives up the read marker on all of an owner's devices.
    const hasLeft = story.leaves.some(
      ({ owner, outcome }) => owner === reader.owner && outcome === "done",
    );
    if (!id || hasLeft) return [];
    const heard =
      reader.owner === viewer.owner ? told(viewer) : markers.value[id]?.seq;
    const isRight =
      Math.max(heard ?? 0, common) === Math.max(told(reader), common);
    return isRight ? [] : reader.owner;
  });
}

async function checkDevice(ending: Ending, player: Player): Promise<void> {
  const { roomId, roster } = ending;
  const { device, owner } = player;
  const isMember = () => device.messenger.membership.isMember(roomId);
  await until(async () => {
    await device.messenger.syncBackup();
    assert.equal(
      isMember(),
      roster.has(owner),
      `A device of ${owner}'s is wrong about being in the room.`,
    );
    const state = await device.parts.rooms.get(roomId)?.store.state();
    assert(
      !state?.adminLog.value.unconfirmed.length,
      "A request stays unconfirmed.",
    );
    if (isMember()) await checkTimeline(ending, player);
    return true;
  });
  await checkTexts(ending, player);
  if (!isMember()) return;
  const view = await device.open(roomId);
  await poll(() => misjudgedReaders(ending, player)).toHaveLength(0);
  view.close();
}

async function checkOutsiders(ending: Ending): Promise<void> {
  const { roomId, story, lastEpoch, governance } = ending;
  const states = await Promise.all([
    ...story.leaves.map(({ state }) => state),
    ...story.players.flatMap(
      ({ device }) => device.parts.rooms.get(roomId)?.store.state() ?? [],
    ),
  ]);
  for (const { me, ports, ledger } of states) {
    if (governance.members[me.id]) continue;
    const keys = [
      await unwrapAsMember(ports.crypto, lastEpoch, me),
      ...ledger.value.secrets.map((secret) =>
        unwrapAsInvitee(ports.crypto, lastEpoch, secret),
      ),
    ];
    assert(
      keys.every((key) => key === null),
      "Someone who is out can read on.",
    );
  }
}

/** Throws at the first broken promise. */
export async function judge(story: Chronicle, admin: ExposedDevice) {
  const ending = await readEnding(story, admin);
  for (const player of story.players) await checkDevice(ending, player);
  // After a rollback, the disk has to be as right as memory.
  for (const player of story.players) {
    if (player.device.failedWrites === 0) continue;
    await player.device.restart();
    await checkDevice(ending, player);
  }
  await checkOutsiders(ending);
  await story.inspect();
  await checkOutcomes(story, readTruth(story));
}
