import {
  bodySchemas,
  equalBytes,
  isKeyOf,
  memberIdOf,
  openDetails,
  openEnvelope,
  openJoinNickname,
  outranks,
  recordHash,
  tryParse,
  unwrapAsInvitee,
  unwrapAsMember,
  withUnsettled,
} from "@alcove/protocol";
import { keyOfEpoch } from "./ledger";
import { believableTime, noteActivity } from "./state";
import type { Ledger } from "./ledger";
import type { Rank, RoomEvent } from "./model";
import type { RoomState } from "./state";
import type {
  Bytes,
  ControlRecord,
  Epoch,
  Governance,
  Member,
  Signed,
} from "@alcove/protocol";

interface Moment {
  seq: number;
  by: string;
  at: number;
}

async function addLine(room: RoomState, moment: Moment, event: RoomEvent) {
  // Lines from before this identity's invite are not part of its history.
  if (!room.ledger.value.epochs.at(-1)?.key) return;
  const { seq, by: senderId } = moment;
  const id = `${seq}/${event.type}/${"memberId" in event ? event.memberId : ""}`;
  const sentAt = believableTime(room, moment.at);
  await room.history.put({ kind: "line", seq, id, senderId, sentAt, event });
  noteActivity(room, sentAt);
}

function endStay(ledger: Ledger, memberId: string, seq: number): void {
  const stay = ledger.people[memberId]?.stays.at(-1);
  if (stay) stay.until ??= seq;
}

function beginStay(
  ledger: Ledger,
  { id, signingKey, stay }: Member,
  seq: number,
  readsFrom = seq,
) {
  const person = (ledger.people[id] ??= {
    signingKey,
    nickname: "",
    stays: [],
  });
  const last = person.stays.at(-1);
  if (last?.id !== stay || last.until !== null) {
    endStay(ledger, id, seq);
    person.stays.push({ id: stay, from: seq, until: null, readsFrom });
  }
  return person;
}

async function findKey(room: RoomState, epoch: Epoch): Promise<Bytes | null> {
  const { crypto } = room.ports;
  let key = await unwrapAsMember(crypto, epoch, room.me);
  for (const secret of room.ledger.value.secrets)
    key ??= unwrapAsInvitee(crypto, epoch, secret);
  const saved = room.backupEntry()?.anchor?.key;
  return key ?? (saved && isKeyOf(crypto, epoch, saved) ? saved : null);
}

async function foldEpoch(
  room: RoomState,
  seq: number,
  epoch: Epoch,
  before: Governance | null,
  after: Governance,
): Promise<void> {
  const ledger = room.ledger.edit();
  const { number, madeAt, wipe: isWipe } = epoch;
  const key = await findKey(room, epoch);
  const { hash } = after;
  ledger.epochs.push({ number, hash, key, seq, madeAt, isWipe, reloggedAt: 0 });
  ledger.ranks = {};
  ledger.inviteBirths = Object.fromEntries(
    after.invites.map(({ id }) => [id, ledger.inviteBirths[id] ?? seq]),
  );
  const details = key && openDetails(room.ports.crypto, epoch, key);
  const { nicknames = {}, ...settings } = details ?? {};
  Object.assign(ledger.settings, settings);
  for (const member of Object.values(after.members)) {
    const person = beginStay(ledger, member, seq);
    person.nickname = nicknames[member.id] ?? person.nickname;
  }
  if (key) noteActivity(room, believableTime(room, madeAt));
  if (!before) return;

  const moment = { seq, by: before.adminId, at: madeAt };
  const removed = Object.keys(before.members).filter(
    (id) => !after.members[id],
  );
  for (const memberId of removed) {
    endStay(ledger, memberId, seq);
    await addLine(room, moment, { type: "removed", memberId });
  }
  const isHandover = after.adminId !== before.adminId;
  if (isHandover)
    await addLine(room, moment, {
      type: "handed-over",
      memberId: after.adminId,
    });
  const lostInvites = before.invites.length > 0 && after.invites.length === 0;
  if (lostInvites && (before.rotationDue || isHandover || removed.length > 0))
    await addLine(room, moment, { type: "invites-ended" });
}

/** Applies a verified record, given the governance that it leads to. */
export async function foldControl(
  room: RoomState,
  seq: number,
  record: ControlRecord,
  after: Governance,
): Promise<void> {
  const { crypto } = room.ports;
  const ledger = room.ledger.edit();
  const before = ledger.governance;
  ledger.governance = after;
  if (record.type === "epoch")
    return foldEpoch(room, seq, record.fields, before, after);

  const by = memberIdOf(crypto, record.fields.signingKey);
  if (record.type === "leave") {
    endStay(ledger, by, seq);
    return addLine(
      room,
      { seq, by, at: record.fields.leftAt },
      { type: "left" },
    );
  }
  const join = record.fields;
  const member = after.members[by];
  const invite = before?.invites.find((it) =>
    equalBytes(it.key, join.inviteKey),
  );
  if (!member || !invite) return;
  const person = beginStay(ledger, member, seq, ledger.inviteBirths[invite.id]);
  const key = ledger.epochs.at(-1)?.key;
  person.nickname = (key && openJoinNickname(crypto, join, key)) ?? "";
  await addLine(room, { seq, by, at: join.joinedAt }, { type: "joined" });
}

/** Applies a verified setting. One that is void still awaits the next epoch. */
export async function foldSetting(
  room: RoomState,
  seq: number,
  record: Signed<"envelope">,
): Promise<void> {
  const { crypto } = room.ports;
  const ledger = room.ledger.edit();
  const { senderMemberId: by, epoch, after, sentAt } = record.fields;
  const sender = ledger.people[by];
  if (!ledger.governance || !sender) return;
  const hash = recordHash(crypto, record);
  ledger.governance = withUnsettled(ledger.governance, hash);

  const key = keyOfEpoch(ledger.epochs.at(-1));
  const plain = key && openEnvelope(crypto, record.fields, key);
  const body = tryParse(bodySchemas.setting, plain);
  if (!body || (body.type === "name" && by !== ledger.governance.adminId))
    return;
  const topic = body.type === "nickname" ? by : body.type;
  const rank: Rank = [epoch, after ?? 0, seq];
  if (!outranks(rank, ledger.ranks[topic] ?? [0, 0, 0])) return;
  ledger.ranks[topic] = rank;

  const moment = { seq, by, at: sentAt };
  if (body.type === "nickname") {
    await addLine(room, moment, { ...body, before: sender.nickname });
    sender.nickname = body.value;
  } else {
    Object.assign(ledger.settings, { [body.type]: body.value });
    await addLine(room, moment, body);
  }
}
