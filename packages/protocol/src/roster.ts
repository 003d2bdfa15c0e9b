import { z } from "zod";
import { equalBytes, field, fromHex, pack, toHex, tryParse } from "./encoding";
import { memberIdOf } from "./keys";
import { keySchema } from "./keyTypes";
import { hash } from "./primitives";
import type { Bytes } from "./encoding";
import type { Epoch, Member } from "./epochFormats";
import type { ExchangeKey, SigningKey } from "./keyTypes";
import type { Primitives } from "./primitives";
import type { Signed } from "./records";

const rosterSchema = z.array(
  z.tuple([
    keySchema<SigningKey>(),
    keySchema<ExchangeKey>(),
    field.time,
    field.bytes(16),
  ]),
);

/** The one order in which a roster is hashed, wrapped for and named. */
export const inRosterOrder = (members: Member[]) =>
  [...members].sort(
    (a, b) => a.joinedAt - b.joinedAt || (a.id < b.id ? -1 : 1),
  );

export const packRoster = (roster: Member[]) =>
  pack(
    roster.map(({ signingKey, exchangeKey, joinedAt, stay }) => [
      signingKey,
      exchangeKey,
      joinedAt,
      fromHex(stay),
    ]),
  );

export const hashRoster = (crypto: Primitives, packed: Bytes) =>
  hash(crypto, "roster", packed);

const isRosterOf = (crypto: Primitives, { rosterHash }: Epoch, packed: Bytes) =>
  !!rosterHash && equalBytes(hashRoster(crypto, packed), rosterHash);

/** The roster that came with the epoch, if it is the one that was signed. */
export function attachedRoster(
  crypto: Primitives,
  { fields, annex = {} }: Signed<"epoch">,
): Member[] | null {
  const { inline, roster } = annex;
  if (inline) return inline.roster.map(({ wrap: _wrap, ...member }) => member);
  if (!roster || !isRosterOf(crypto, fields, roster)) return null;
  const members = tryParse(rosterSchema, roster)?.map(
    ([signingKey, exchangeKey, joinedAt, stay]) => ({
      id: memberIdOf(crypto, signingKey),
      signingKey,
      exchangeKey,
      joinedAt,
      stay: toHex(stay),
    }),
  );
  // Whoever keeps it must be able to write the same bytes again.
  return members && equalBytes(packRoster(inRosterOrder(members)), roster)
    ? members
    : null;
}

/** The epoch's roster, if its changes to `members` give the one that was signed. */
export function changedRoster(
  crypto: Primitives,
  epoch: Epoch,
  members: Member[],
): Member[] | null {
  const removed = new Set(epoch.removed);
  const roster = inRosterOrder([
    ...members.filter(({ id }) => !removed.has(id)),
    ...epoch.added,
  ]);
  return isRosterOf(crypto, epoch, packRoster(roster)) ? roster : null;
}
