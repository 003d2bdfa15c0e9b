import { z } from "zod";
import { detailsSchema, nicknameSchema } from "./bodies";
import { equalBytes, labelled, pack, pad, tryParse, unpad } from "./encoding";
import { deriveInviteKeys, memberIdOf, roomIdOf } from "./keys";
import { randomKey } from "./keyTypes";
import { hash, seal, unseal } from "./primitives";
import { isSignedBy, RECORD_VERSIONS, withAnnex, writeRecord } from "./records";
import { Refusal } from "./refusals";
import {
  attachedRoster,
  hashRoster,
  inRosterOrder,
  packRoster,
} from "./roster";
import { adminKeyOf, epochSigner } from "./succession";
import { commitmentTo, wrapForInvite, wrapForMembers } from "./wraps";
import type { Details } from "./bodies";
import type { Bytes } from "./encoding";
import type { Epoch, Member, Wipe } from "./epochFormats";
import type { MemberKeys } from "./keys";
import type { InviteSecret, RoomKey } from "./keyTypes";
import type { Primitives } from "./primitives";
import type { Signed } from "./records";

export interface EpochPlan extends Pick<
  Epoch,
  | "roomId"
  | "number"
  | "previous"
  | "merges"
  | "foundingKey"
  | "succession"
  | "kind"
  | "madeAt"
> {
  after: number;
  /** The members before this epoch, and after it. */
  members: Member[];
  roster: Member[];
  invites: {
    id: string;
    createdAt: number;
    after: number;
    secret: InviteSecret;
  }[];
  wipe: Wipe | null;
  details: Details;
}

const nicknamesSchema = z.array(nicknameSchema.catch(""));

const context = (label: string, epoch: Pick<Epoch, "roomId" | "number">) =>
  labelled(label, epoch.roomId, epoch.number);

const hashNicknames = (crypto: Primitives, sealed: Bytes) =>
  hash(crypto, "nicknames", sealed);

function without(members: Member[], others: Member[]): Member[] {
  const stays = new Set(others.map(({ id, stay }) => id + stay));
  return members.filter(({ id, stay }) => !stays.has(id + stay));
}

/** Makes a fresh room key, and wraps it for everyone in the plan. */
export async function writeEpoch(
  crypto: Primitives,
  plan: EpochPlan,
  admin: MemberKeys,
): Promise<Signed<"epoch">> {
  const { roomId, number, previous, merges, foundingKey, succession } = plan;
  const { kind, after, wipe, madeAt, members, details } = plan;
  const key = randomKey<RoomKey>(crypto);
  const sealed = (label: string, value: unknown) =>
    seal(crypto, key, context(label, plan), pad(pack(value)));
  const nameOf = (id: string) => details.nicknames[id] ?? "";
  const roster = inRosterOrder(plan.roster);
  const added = without(roster, members);
  const nicknames = sealed(
    "nicknames",
    roster.map(({ id }) => nameOf(id)),
  );
  // An invite's preview shows the admin's, and members need those of the added.
  const named = [
    memberIdOf(crypto, adminKeyOf(plan)),
    ...added.map(({ id }) => id),
  ];
  const fields: Epoch = {
    ...{ roomId, number, previous, merges, foundingKey, succession, kind },
    ...{ after, wipe, madeAt, added },
    removed: without(members, roster).map(({ id }) => id),
    rosterHash: hashRoster(crypto, packRoster(roster)),
    nicknamesHash: hashNicknames(crypto, nicknames),
    invites: plan.invites.map(({ secret, ...invite }) => ({
      ...invite,
      key: deriveInviteKeys(crypto, secret, roomId).signingKey,
      wrap: wrapForInvite(crypto, plan, key, { id: invite.id, secret }),
    })),
    details: sealed("details", {
      ...details,
      nicknames: Object.fromEntries(named.map((id) => [id, nameOf(id)])),
    }),
    commitment: commitmentTo(crypto, plan, key),
    nextVersion: RECORD_VERSIONS.epoch,
  };
  const wraps = await wrapForMembers(crypto, plan, key, roster);
  return withAnnex(writeRecord("epoch", fields, admin), { wraps, nicknames });
}

/** Throws a `Refusal` unless the epoch stands on its room id alone. */
export async function checkEpoch(
  crypto: Primitives,
  record: Signed<"epoch">,
): Promise<void> {
  const { roomId, number, previous, foundingKey, added, wipe, after } =
    record.fields;
  const signer =
    roomId === roomIdOf(crypto, foundingKey) &&
    (await epochSigner(crypto, record.fields));
  if (!signer || !(await isSignedBy(crypto, record, signer)))
    throw new Refusal("bad-signature");
  if (
    (number === 1) !== (previous === null) ||
    (wipe && (wipe.number > number || (wipe.through ?? 0) > (after ?? 0))) ||
    (record.annex?.inline?.roster ?? added).some(
      ({ id, signingKey }) => id !== memberIdOf(crypto, signingKey),
    )
  )
    throw new Refusal("malformed");
}

const open = <T>(
  crypto: Primitives,
  [label, schema]: [string, z.ZodType<T>],
  epoch: Epoch,
  key: RoomKey,
  sealed: Bytes,
) =>
  tryParse(schema, unpad(unseal(crypto, key, context(label, epoch), sealed)));

export const openDetails = (crypto: Primitives, epoch: Epoch, key: RoomKey) =>
  open(crypto, ["details", detailsSchema], epoch, key, epoch.details);

/** The sealed nicknames that came with the epoch, if they are the signed ones. */
export function attachedNicknames(
  crypto: Primitives,
  { fields: { nicknamesHash }, annex }: Signed<"epoch">,
): Bytes | null {
  const sealed = annex?.nicknames;
  return sealed &&
    nicknamesHash &&
    equalBytes(hashNicknames(crypto, sealed), nicknamesHash)
    ? sealed
    : null;
}

/** Everyone's nickname by id, if they and the roster came with the epoch. */
export function openNicknames(
  crypto: Primitives,
  record: Signed<"epoch">,
  key: RoomKey,
): Details["nicknames"] {
  const sealed = attachedNicknames(crypto, record);
  const names =
    sealed &&
    open(crypto, ["nicknames", nicknamesSchema], record.fields, key, sealed);
  const roster = (names && attachedRoster(crypto, record)) ?? [];
  return Object.fromEntries(
    roster.map(({ id }, index) => [id, names?.[index] ?? ""]),
  );
}
