import {
  bodySchemas,
  memberIdOf,
  openJoinNickname,
  placeIn,
  recordHash,
  tryParse,
} from "@alcove/protocol";
import { shortened } from "../store/model";
import { foldEpoch, putOut } from "./foldEpoch";
import { addLine } from "./lines";
import { openWithAnyKey } from "./opening";
import type { RoomState } from "../store/state";
import type { Moment } from "./lines";
import type { Governance, Logged, LogRecord, Signed } from "@alcove/protocol";

type Source = Pick<Moment, "seq" | "was" | "of">;

async function foldJoin(
  state: RoomState,
  { fields: join }: Signed<"join">,
  at: Source,
  after: Governance,
): Promise<void> {
  const { ledger } = state;
  const { crypto } = state.ports;
  const by = memberIdOf(crypto, join.signingKey);
  const member = after.members[by];
  const inviteId = after.joins[by]?.inviteId;
  if (!member || !inviteId) return;
  const from = placeIn(at);
  const readsFrom = ledger.value.inviteBirths[inviteId] ?? from;
  const key = ledger.keyOf(join.epochHash)?.key;
  const nickname = key && openJoinNickname(crypto, join, key);
  ledger.beginStay(member, { from, readsFrom, inviteId });
  if (nickname) ledger.setNickname(by, nickname);
  // Given back under another epoch, it may be sealed with a key that the others lack.
  if (by === state.me.id) ledger.setUnnamed(join.epochHash !== after.hash);
  await addLine(state, { ...at, by, time: join.joinedAt }, { type: "joined" });
}

async function foldLeave(
  state: RoomState,
  { fields: leave }: Signed<"leave">,
  at: Source,
  exits: string[],
): Promise<void> {
  const by = memberIdOf(state.ports.crypto, leave.signingKey);
  const moment = { ...at, by, time: leave.leftAt };
  for (const id of exits) {
    state.ledger.endStay(id, at.seq);
    if (id === by) await addLine(state, moment, { type: "left" });
    else await putOut(state, moment, id);
  }
}

/** One that is void changes nothing, and holds up nothing. */
async function foldSetting(
  state: RoomState,
  { fields }: Signed<"envelope">,
  at: Source,
  { adminId, number }: Governance,
): Promise<void> {
  const { ledger, summary } = state;
  const { senderMemberId: by, epoch, after, sentAt: time } = fields;
  const { people, rankedFrom } = ledger.value;
  const before = people[by]?.nickname ?? "";
  // Without the ranks of that time, an old setting could be played again.
  if (epoch < Math.min(rankedFrom, number)) return;
  const { plain, epochHash } = openWithAnyKey(state, fields);
  const body = tryParse(bodySchemas.setting, plain);
  if (plain && !body) summary.notePassedOver();
  if (!body || (body.type === "name" && by !== adminId)) return;
  const isNickname = body.type === "nickname";
  if (isNickname && !body.value) return;
  if (isNickname && by === state.me.id) ledger.setUnnamed(false);
  // Its sender had seen its epoch, and a newcomer knows no rank from before that.
  const seen = Math.max(after ?? 0, (ledger.epoch(epochHash)?.after ?? 0) + 1);
  if (!ledger.applySetting(by, body, [epoch, seen, placeIn(at)])) return;
  if (epoch !== number) ledger.noteLateSetting();
  if (isNickname && (!before || body.value === before)) return;
  const event = isNickname ? { ...body, before } : body;
  await addLine(state, { ...at, by, time }, event);
}

/** Applies a verified record, given the governance that it leads to. */
export async function foldRecord(
  state: RoomState,
  record: LogRecord,
  { seq, was }: Logged,
  after: Governance,
): Promise<void> {
  if (record.type === "epoch")
    return foldEpoch(state, record, { seq, was }, after);
  const at = {
    seq,
    was,
    of: shortened(recordHash(state.ports.crypto, record)),
  };
  const { members = {} } = state.ledger.value.governance ?? {};
  state.ledger.setGovernance(after);
  if (record.type === "join") return foldJoin(state, record, at, after);
  if (record.type === "envelope") return foldSetting(state, record, at, after);
  const exits = Object.keys(members).filter((id) => !after.members[id]);
  return foldLeave(state, record, at, exits);
}
