// The room once the faults are over, and what no device could have mended.
import {
  attachedRoster,
  bodySchemas,
  equalBytes,
  memberIdOf,
  openEnvelope,
  tryParse,
} from "@alcove/protocol";
import { nodePrimitives as crypto } from "../nodePrimitives";
import { readTruth, recordIn } from "./truth";
import type { Chronicle, Deed } from "./chronicle";
import type { Row } from "./exposedServer";
import type { Truth } from "./truth";
import type { ExposedDevice } from "./weather";
import type { Signed } from "@alcove/protocol";

export type Ending = ReturnType<typeof readEnding>;

/** A content row with what it says, and the epoch that it was sealed under. */
function open({ keys }: Chronicle, row: Row) {
  const record = row.kind === "content" && recordIn(row);
  if (!record || record.type !== "envelope") return [];
  const { senderMemberId: senderId, sentAt, expiresAt } = record.fields;
  const rank = [record.fields.after ?? 0, record.fields.epoch, row.place];
  // The hostile member's may expire at once, and reach only those who are connected.
  const isFleeting =
    expiresAt !== null && expiresAt <= Math.max(sentAt, Date.now());
  for (const key of keys.values()) {
    const plain =
      key.number === record.fields.epoch &&
      openEnvelope(crypto, record.fields, key);
    const body = plain && tryParse(bodySchemas.content, plain);
    if (body)
      return [
        { ...row, senderId, isFleeting, rank, body, epochHash: key.hash },
      ];
  }
  return [];
}

const rosters = new WeakMap<Signed<"epoch">, string[]>();

function rosterOf(epoch: Signed<"epoch">): string[] {
  const ids =
    rosters.get(epoch) ??
    attachedRoster(crypto, epoch)?.map(({ id }) => id) ??
    [];
  rosters.set(epoch, ids);
  return ids;
}

/** Whether the member is shown the epoch, and its key was wrapped for them or for their link. */
function isKeyFor(
  { turns, log }: Truth,
  memberId: string,
  horizon: number,
  hash: string,
) {
  const { record: epoch, place = 0 } =
    turns.find(({ id }) => id === hash) ?? {};
  if (epoch?.type !== "epoch" || place < horizon) return false;
  // A stale device's wipe takes the old keys, though it spares what it never saw.
  if (!log.some(({ id }) => id === hash)) return false;
  if (rosterOf(epoch).includes(memberId)) return true;
  const join = turns.findLast(
    ({ record }) =>
      record.type === "join" &&
      memberIdOf(crypto, record.fields.signingKey) === memberId,
  )?.record;
  return (
    join?.type === "join" &&
    epoch.fields.invites.some(({ key }) =>
      equalBytes(key, join.fields.inviteKey),
    )
  );
}

export function readEnding(story: Chronicle, admin: ExposedDevice) {
  const truth = readTruth(story);
  const { roomId, server, ids, players } = story;
  const { members, wipe } = truth.governance;
  const wipedThrough = wipe?.through ?? 0;
  // With those that a restore undid, which stay done on the devices that saw them.
  const wipes = truth.allTurns.flatMap(
    ({ after }) => after.wipe?.through ?? [],
  );
  const horizons = server.rows<{ id: string; place: number }>(
    "SELECT member_id AS id, first_place AS place FROM horizons",
  );
  const horizonOf = (memberId: string) =>
    horizons.find(({ id }) => id === memberId)?.place ?? 0;
  // Whoever joins again starts again, even if the server then loses that join.
  const lastLinkOf = (memberId: string) => {
    const { after } =
      truth.allTurns.findLast(({ after }) => after.joins[memberId]) ?? {};
    const inviteId = after?.joins[memberId]?.inviteId;
    return after?.invites.find(({ id }) => id === inviteId)?.after ?? 0;
  };
  const roster = new Map(
    [...ids].flatMap(([owner, id]) => {
      const start = Math.max(horizonOf(id), lastLinkOf(id), wipedThrough);
      return members[id] ? [[owner, { ...members[id], start }]] : [];
    }),
  );
  const seqOf = (id: string) => truth.log.find((it) => it.id === id)?.seq ?? 0;
  const isAhead = (seq: number, hash: string) =>
    truth.log.some((it) => it.seq === seq) && seq < seqOf(hash);
  const falseWraps = server
    .rows<{ seq: number; id: string; key: string }>(
      "SELECT seq, member_id AS id, lower(hex(substr(wrap, 1, 32))) AS key FROM wraps",
    )
    .filter(({ key }) => story.falseWraps.has(key));
  const isSpoiled = (memberId: string, hash: string) =>
    falseWraps.some(({ seq, id }) => id === memberId && seq === seqOf(hash));
  const opened = truth.taken.flatMap((row) => open(story, row));
  return {
    ...truth,
    ...{ story, roomId, admin, roster, opened, wipedThrough, wipes },
    /** Every member is shown what follows this place. */
    common: Math.max(
      ...Array.from(roster.values(), ({ start }) => start),
      ...wipes,
    ),
    /**
     * A stale device writes under a key that a later link never had, and an old
     * key is never wrapped for someone new. The hostile member can also give a
     * lost epoch back with false wraps, which no admin who has its key is left
     * to replace, or an envelope ahead of its epoch.
     */
    canRead: (memberId: string, envelopeId: string) =>
      opened
        .filter(({ id }) => id === envelopeId)
        .every(
          ({ epochHash, seq }) =>
            !isAhead(seq, epochHash) &&
            !isSpoiled(memberId, epochHash) &&
            isKeyFor(truth, memberId, horizonOf(memberId), epochHash),
        ),
    /** Only a device that still has the room, and is in it, can give anything back. */
    survives: (deed: Pick<Deed, "device" | "erasures">) =>
      story.hasKept(deed) &&
      players.some((it) => it.device === deed.device && roster.has(it.owner)) &&
      deed.device.messenger.membership.isMember(roomId),
  };
}

/** One whose ack was lost too is sent anew, and what names its old place misses it. */
export const hasMoved = ({ taken }: Ending, id: string) =>
  new Set(taken.flatMap((row) => (row.id === id ? row.place : []))).size > 1;

/** Whether every member can have the envelope, from the log and in one place. */
export function isForAll(ending: Ending, id: string): boolean {
  const { log, common, roster, canRead } = ending;
  return (
    log.some((row) => row.id === id && row.place > common) &&
    [...roster.values()].every((member) => canRead(member.id, id))
  );
}
