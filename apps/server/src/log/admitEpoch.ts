// What a server asks of an epoch, beyond the rules that it shares with readers.
import {
  attachedNicknames,
  attachedRoster,
  inRosterOrder,
  isWipe,
  packRoster,
  RECORD_VERSIONS,
  Refusal,
  splitWraps,
} from "@alcove/protocol";
import { crypto } from "../crypto";
import { contentOf } from "./admitEnvelope";
import type { Batch } from "./batch";
import type { RoomState } from "./roomStates";
import type { Governance, Signed } from "@alcove/protocol";

const MOST_SKIPPED_NUMBERS = 2 ** 16;
/** A padded name of 250 bytes, and the least padding with its nonce and tag. */
const [NICKNAME_BYTES, SEALING_BYTES] = [512, 296];

/** Throws a `Refusal` for an epoch that would leave a later admin unable to sign. */
export function requireContinuable(
  before: Governance | undefined,
  { fields }: Signed<"epoch">,
): void {
  const highest = before ? before.number + MOST_SKIPPED_NUMBERS : 2 ** 32;
  if (fields.number > highest || fields.nextVersion > RECORD_VERSIONS.epoch)
    throw new Refusal("malformed");
}

async function hasContentAfter(
  { tables, stores, spoken }: Batch,
  { governance: { roomId }, head }: RoomState,
  after: number,
): Promise<boolean> {
  if (after >= head) return false;
  const { entries } = await tables.records.page(
    {
      roomId,
      stream: "content",
      after,
      through: head,
      from: "newest",
      limit: 1,
    },
    // What was given back to an earlier place goes with the wipe.
    { firstPlace: after + 1, rosterSeq: after },
    stores.expiryNow(),
  );
  return entries.length > 0 || spoken.has(roomId);
}

/**
 * Throws a `Refusal` unless the admin had seen all that the epoch settles or
 * wipes. It goes by place, so no record that devices pass over can stop it.
 */
export async function requireAccounted(
  batch: Batch,
  state: RoomState,
  { fields: epoch, annex }: Signed<"epoch">,
  bearerId: string | undefined,
): Promise<void> {
  const { hash, forks, adminId } = state.governance;
  if (epoch.previous !== hash) throw new Refusal("stale-epoch");
  // Wraps are unsigned, so whoever saw a lost epoch could bring it with false ones.
  if (bearerId !== adminId) throw new Refusal("not-yours");
  // Readers work the roster out from the changes, so the server must too.
  if (epoch.after === null || epoch.after > state.head || annex?.roster)
    throw new Refusal("malformed");
  const through = isWipe(epoch) ? (epoch.wipe?.through ?? 0) : Infinity;
  if (
    epoch.after >= state.controlHead &&
    forks.every((fork) => epoch.merges.includes(fork)) &&
    !(await hasContentAfter(batch, state, through))
  )
    return;
  // What the admin lacks is already on its way down their subscription.
  batch.rules.hold(hash);
  if (isWipe(epoch)) batch.rules.hold(contentOf(hash));
  throw new Refusal("unaccounted");
}

/**
 * What is stored beside an epoch; null for version 1. One that is given back
 * brings its roster, and may lack the nicknames. Throws a `Refusal`.
 */
export function unpackAnnex(record: Signed<"epoch">, fresh: Governance | null) {
  if (record.version === 1) return null;
  const members = fresh
    ? inRosterOrder(Object.values(fresh.members))
    : attachedRoster(crypto, record);
  const wraps = members && splitWraps(record.annex?.wraps, members);
  const nicknames = attachedNicknames(crypto, record);
  if (!members || !wraps || (fresh && !nicknames))
    throw new Refusal(fresh ? "malformed" : "unaccounted");
  if (
    (nicknames?.length ?? 0) >
    SEALING_BYTES + members.length * NICKNAME_BYTES
  )
    throw new Refusal("too-large");
  const roster = packRoster(members);
  const size = [roster, nicknames, ...wraps.values()].reduce(
    (sum, bytes) => sum + (bytes?.length ?? 0),
    0,
  );
  return { roster, nicknames, wraps, size };
}

/** The first to give an epoch back may have lied, so the admin's wraps and a member's own win. */
export function replaceWraps(
  batch: Batch,
  { roomId, adminId, members }: Governance,
  record: Signed<"epoch">,
  seq: number,
  giverId = "",
): void {
  const { annexes } = batch.tables;
  const { wrap, wraps } = record.annex ?? {};
  const roster = giverId === adminId && attachedRoster(crypto, record);
  const all = roster && splitWraps(wraps, roster);
  const own = wrap && members[giverId] ? new Map([[giverId, wrap]]) : [];
  for (const [memberId, bytes] of all || own)
    batch.write(annexes.putWrap(roomId, seq, memberId, bytes));
}
