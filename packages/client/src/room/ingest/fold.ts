import {
  bodySchemas,
  equalBytes,
  isKeyOf,
  memberIdOf,
  openDetails,
  openEnvelope,
  openJoinNickname,
  recordHash,
  tryParse,
  unwrapAsInvitee,
  unwrapAsMember,
} from "@alcove/protocol";
import { believableTime } from "../store/state";
import type { RoomEvent } from "../store/model";
import type { RoomState } from "../store/state";
import type {
  ControlRecord,
  Epoch,
  Governance,
  RoomKey,
  Signed,
} from "@alcove/protocol";

interface Moment {
  seq: number;
  by: string;
  at: number;
}

async function addLine(state: RoomState, moment: Moment, event: RoomEvent) {
  // Lines from before this identity's invite are not part of its history.
  if (!state.ledger.currentKey) return;
  const { seq, by: senderId } = moment;
  const id = `${seq}/${event.type}/${"memberId" in event ? event.memberId : ""}`;
  const sentAt = believableTime(state, moment.at);
  await state.history.put({ kind: "line", seq, id, senderId, sentAt, event });
  state.summary.noteActivity(sentAt);
}

async function findKey(
  state: RoomState,
  epoch: Epoch,
): Promise<RoomKey | null> {
  const { crypto } = state.ports;
  let key = await unwrapAsMember(crypto, epoch, state.me);
  for (const secret of state.ledger.value.secrets)
    key ??= unwrapAsInvitee(crypto, epoch, secret);
  const saved = state.backupEntry()?.anchor?.key;
  return key ?? (saved && isKeyOf(crypto, epoch, saved) ? saved : null);
}

async function foldEpoch(
  state: RoomState,
  seq: number,
  epoch: Epoch,
  before: Governance | null,
  after: Governance,
): Promise<void> {
  const { ledger, summary } = state;
  const { madeAt, wipe: isWipe } = epoch;
  const key = await findKey(state, epoch);
  const details = key && openDetails(state.ports.crypto, epoch, key);
  ledger.beginEpoch(after, { key, seq, madeAt, isWipe }, details);
  if (key) summary.noteActivity(believableTime(state, madeAt));
  if (!before) return;

  const moment = { seq, by: before.adminId, at: madeAt };
  const removed = Object.keys(before.members).filter(
    (id) => !after.members[id],
  );
  for (const memberId of removed) {
    ledger.endStay(memberId, seq);
    await addLine(state, moment, { type: "removed", memberId });
  }
  const isHandover = after.adminId !== before.adminId;
  if (isHandover)
    await addLine(state, moment, {
      type: "handed-over",
      memberId: after.adminId,
    });
  const lostInvites = before.invites.length > 0 && after.invites.length === 0;
  if (lostInvites && (before.rotationDue || isHandover || removed.length > 0))
    await addLine(state, moment, { type: "invites-ended" });
}

/** Applies a verified record, given the governance that it leads to. */
export async function foldControl(
  state: RoomState,
  seq: number,
  record: ControlRecord,
  after: Governance,
): Promise<void> {
  const { ledger } = state;
  const { crypto } = state.ports;
  const before = ledger.value.governance;
  if (record.type === "epoch")
    return foldEpoch(state, seq, record.fields, before, after);

  ledger.setGovernance(after);
  const by = memberIdOf(crypto, record.fields.signingKey);
  if (record.type === "leave") {
    ledger.endStay(by, seq);
    const moment = { seq, by, at: record.fields.leftAt };
    return addLine(state, moment, { type: "left" });
  }
  const join = record.fields;
  const member = after.members[by];
  const invite = before?.invites.find((it) =>
    equalBytes(it.key, join.inviteKey),
  );
  if (!member || !invite) return;
  const key = ledger.currentKey?.key;
  const nickname = (key && openJoinNickname(crypto, join, key)) ?? "";
  ledger.beginStay(member, seq, nickname, ledger.value.inviteBirths[invite.id]);
  await addLine(state, { seq, by, at: join.joinedAt }, { type: "joined" });
}

/** Applies a verified setting. One that is void still awaits the next epoch. */
export async function foldSetting(
  state: RoomState,
  seq: number,
  record: Signed<"envelope">,
): Promise<void> {
  const { ledger } = state;
  const { crypto } = state.ports;
  const { senderMemberId: by, epoch, after, sentAt } = record.fields;
  const { governance, people } = ledger.value;
  const before = people[by]?.nickname;
  if (!governance || before === undefined) return;
  ledger.addUnsettled(recordHash(crypto, record));

  const key = ledger.currentKey;
  const plain = key && openEnvelope(crypto, record.fields, key);
  const body = tryParse(bodySchemas.setting, plain);
  if (!body || (body.type === "name" && by !== governance.adminId)) return;
  if (!ledger.applySetting(by, body, [epoch, after ?? 0, seq])) return;
  const event = body.type === "nickname" ? { ...body, before } : body;
  await addLine(state, { seq, by, at: sentAt }, event);
}
