// A server has gone back. The device folds the room again from the last record
// that they share, so that it ends where every other reader of that log does.
import { holdsLink, isInGap, Refusal } from "@alcove/protocol";
import { deepEqual } from "fast-equals";
import { fitsAnchor } from "../store/anchor";
import { refold } from "./control";
import { SHARED_SETTINGS } from "./foldEpoch";
import { addLine } from "./lines";
import { lastShared, markLost } from "./lost";
import { takeEntries } from "./verify";
import type { RoomEvent } from "../store/model";
import type { RoomState } from "../store/state";
import type { ControlEntry } from "./control";
import type { Gap, Governance, LogEntry } from "@alcove/protocol";

export interface Cut {
  /** Absent if the server saw no cut, and only its epoch differs. */
  gaps?: Gap[];
  /** The kept records that the log has too. */
  shared: ControlEntry[];
  /** What follows them in the log, if the device had more. */
  since?: LogEntry[];
}

/** What the device knew, and must not be made to forget. */
function remember({ ledger }: RoomState, governance: Governance) {
  const { people, settings } = ledger.value;
  const stays = Object.values(people).flatMap((person) => person.stays);
  const ended = stays.filter((it) => it.until !== null && !it.isSuspended);
  return {
    governance,
    settings: { ...settings },
    ended: new Set(ended.map(({ id }) => id)),
    joinedAt: new Map(stays.map(({ id, from }) => [id, from])),
  };
}

type Former = ReturnType<typeof remember>;

/** Throws unless the log has caught up with what the device knew, or gone past it. */
function requireContinuation(state: RoomState, former: Governance) {
  const { governance } = state.ledger.value;
  const link = former.succession.at(-1)?.signature;
  if (
    governance &&
    link &&
    holdsLink(governance.succession, link) &&
    fitsAnchor(state, governance) &&
    (state.ledger.isFolded(former.hash) ||
      governance.number > former.number ||
      governance.succession.length > former.succession.length)
  )
    return governance;
  throw new Refusal("behind");
}

/** Shows what the log would not take back, and leaves it to the admin's next epoch. */
async function noteLosses(
  state: RoomState,
  former: Former,
  governance: Governance,
  { gaps, shared }: Cut,
): Promise<void> {
  const { ledger, summary, me } = state;
  const { members, adminId, succession } = governance;
  const seq = summary.value.controlCursor;
  const sharedThrough = shared.at(-1)?.seq ?? 0;
  const moment = { seq, by: adminId, time: state.serverNow(), of: "" };
  const { hash } = former.governance;
  const open = ledger.value.bars.find(({ stay }) => !stay);
  const isNewAdmin = succession.length > former.governance.succession.length;
  const isDecided = isNewAdmin || (!open && governance.hash !== hash);
  // No merge will name an epoch that the log does not show.
  if (isNewAdmin || !ledger.isFolded(hash))
    ledger.liftBars(({ stay }) => isNewAdmin || !stay);
  for (const member of Object.values(members)) {
    if (!former.ended.has(member.stay) || member.id === adminId) continue;
    if (former.governance.members[member.id]?.stay === member.stay) continue;
    if (!isDecided) ledger.bar({ stay: member.stay, by: open?.by ?? hash });
    else await addLine(state, moment, { type: "arrived", memberId: member.id });
  }
  // Before these, the log does not show this identity who was put out.
  const { people, wipedThrough } = ledger.value;
  const { readsFrom = 0 } = people[me.id]?.stays.at(-1) ?? {};
  for (const member of Object.values(former.governance.members)) {
    const from = former.joinedAt.get(member.stay) ?? 0;
    const isLost =
      (gaps ? isInGap(gaps, from) : from > sharedThrough) &&
      from > Math.max(wipedThrough, readsFrom);
    if (isLost && !members[member.id] && !ledger.isOver(member, from))
      ledger.addStray({ ...member, isUnlogged: true });
  }
  for (const type of SHARED_SETTINGS) {
    const value = ledger.value.settings[type];
    const changedAt = ledger.value.ranks[type]?.[2] ?? 0;
    const isNews = changedAt > sharedThrough;
    if (!isNews && !deepEqual(value, former.settings[type]))
      await addLine(state, moment, {
        type,
        value,
        isSummary: true,
      } as RoomEvent);
  }
}

/** In a transaction, which a `Refusal` undoes. */
export async function rewind(state: RoomState, cut: Cut): Promise<void> {
  const { ledger, summary } = state;
  const { gaps, shared, since } = cut;
  const controlCursor = shared.at(-1)?.seq ?? 0;
  const cursor = gaps ? await lastShared(state, gaps) : 0;
  if (gaps) await markLost(state, gaps);
  summary.rewind(Math.max(cursor, controlCursor), controlCursor);
  const { governance } = ledger.value;
  if (!since || !governance) return;
  const former = remember(state, governance);
  ledger.bar({ stay: null, by: governance.hash });
  await refold(state, shared);
  await takeEntries(state, since);
  await noteLosses(state, former, requireContinuation(state, governance), cut);
}
