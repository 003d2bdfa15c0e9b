// What must hold once a simulation's faults are over.
import assert from "node:assert/strict";
import {
  openEnvelope,
  readRecord,
  unwrapAsInvitee,
  unwrapAsMember,
  withAnnex,
} from "@alcove/protocol";
import { poll, until } from "../until";
import { countRestores } from "./coverage";
import { readEnding } from "./ending";
import { checkTexts, checkTimeline } from "./histories";
import { checkOutcomes } from "./outcomes";
import { checkRequests } from "./requests";
import { checkSurvival, isOutUnseen } from "./survival";
import { comeToRest } from "./unrest";
import type { Chronicle, Player } from "./chronicle";
import type { Ending } from "./ending";
import type { ExposedDevice } from "./weather";
import type { RoomState } from "@alcove/client/testing";
import type { Bytes, InviteSecret, MemberKeys } from "@alcove/protocol";

/** Someone's keys, and the links that they know. */
export interface Keyring {
  me: MemberKeys;
  secrets: readonly InviteSecret[];
}

/** Whether the member's receipt is under a key of another line of epochs. */
function isReceiptSealed({ story }: Ending, state: RoomState, id: string) {
  const [row] = story.server.rows<{ bytes: Bytes }>(
    `SELECT bytes FROM receipts WHERE member_id = '${id}'`,
  );
  const record = row && readRecord(row.bytes);
  if (record?.type !== "envelope" || story.restoredAt.length === 0)
    return false;
  return state.ledger
    .keysNumbered(record.fields.epoch)
    .every((key) => !openEnvelope(state.ports.crypto, record.fields, key));
}

/** Those whose read marker `viewer` has wrong. */
async function misjudgedReaders(ending: Ending, viewer: Player) {
  const { roomId, roster, common, story } = ending;
  const told = ({ device }: Player) =>
    device.room(roomId).summary.saved.receipt?.readUpTo.seq ?? 0;
  const state = await viewer.device.state(roomId);
  const { markers } = state;
  return story.players.flatMap((reader) => {
    const id = roster.get(reader.owner)?.id;
    // A leave gives up the read marker on all of an owner's devices.
    const hasLeft = story.leaves.some(
      ({ owner, outcome }) => owner === reader.owner && outcome === "done",
    );
    if (!id || hasLeft || isOutUnseen(ending, reader.owner)) return [];
    const heard =
      reader.owner === viewer.owner ? told(viewer) : markers.value[id]?.seq;
    const isRight =
      Math.max(heard ?? 0, common) === Math.max(told(reader), common);
    // The server lost the receipt, and the device that had sent it is gone.
    const isForgotten =
      story.restoredAt.length > 0 &&
      story.replaced.has(reader.owner) &&
      (heard ?? 0) > told(reader);
    return isRight || isForgotten || isReceiptSealed(ending, state, id)
      ? []
      : `${reader.owner}: ${heard} for ${told(reader)}`;
  });
}

async function checkStanding(ending: Ending, { device, owner }: Player) {
  const { roomId, roster } = ending;
  await device.messenger.syncBackup();
  assert(
    device.messenger.membership.isMember(roomId) === roster.has(owner) ||
      isOutUnseen(ending, owner),
    `A device of ${owner}'s is wrong about being in the room.`,
  );
  return true;
}

async function checkDevice(ending: Ending, player: Player): Promise<void> {
  const { roomId, story } = ending;
  const { device } = player;
  const isMember = () => device.messenger.membership.isMember(roomId);
  story.note(device, "is judged");
  await until(async () => {
    await checkStanding(ending, player);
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

async function checkOutsiders(ending: Ending, others: Keyring[]) {
  const { roomId, story, turns, governance, admin } = ending;
  const { crypto } = admin.ports;
  const { record, seq } = turns.find(({ id }) => id === governance.hash) ?? {};
  assert(record?.type === "epoch");
  const wraps = story.server.rows<{ wrap: Bytes }>(
    `SELECT wrap FROM wraps WHERE seq = ${seq}`,
  );
  const states = await Promise.all([
    ...story.leaves.map(({ state }) => state),
    ...story.players.flatMap(
      ({ device }) => device.parts.rooms.get(roomId)?.store.state() ?? [],
    ),
  ]);
  const rings = states.map(({ me, ledger }) => ({ me, ...ledger.value }));
  for (const { me, secrets } of [...rings, ...others]) {
    if (governance.members[me.id]) continue;
    const keys = await Promise.all([
      ...wraps.map((annex) =>
        unwrapAsMember(crypto, withAnnex(record, annex), me),
      ),
      ...secrets.map((it) => unwrapAsInvitee(crypto, record.fields, it)),
    ]);
    assert(
      keys.every((key) => key === null),
      "Someone who is out can read on.",
    );
  }
}

/** Throws at the first broken promise. `others` have no device. */
export async function judge(
  story: Chronicle,
  admin: ExposedDevice,
  others: Keyring[],
) {
  // A device that gets back in late may still have records to give back.
  await story.inspect();
  for (const player of story.players)
    await until(() => checkStanding(readEnding(story, admin), player));
  await comeToRest(story);
  await story.inspect();
  const ending = readEnding(story, admin);
  assert.deepEqual(ending.governance.forks, [], "A fork was never merged.");
  for (const player of story.players) await checkDevice(ending, player);
  // After a rollback, the disk has to be as right as memory.
  for (const player of story.players) {
    if (player.device.failedWrites === 0) continue;
    await player.device.restart();
    await checkDevice(ending, player);
  }
  await checkOutsiders(ending, others);
  await story.inspect();
  const last = readEnding(story, admin);
  await checkOutcomes(last);
  checkRequests(last);
  await checkSurvival(last);
  countRestores(last);
}
