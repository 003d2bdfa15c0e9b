import { detailsSchema } from "./bodies";
import { exchangeKeys } from "./curves";
import {
  equalBytes,
  fromHex,
  labelled,
  pack,
  pad,
  tryParse,
  unpad,
} from "./encoding";
import { deriveInviteKeys, memberIdOf, roomIdOf } from "./keys";
import { randomKey } from "./keyTypes";
import { derive, hash, seal, unseal } from "./primitives";
import { isSignedBy, writeRecord } from "./records";
import { Refusal } from "./refusals";
import { epochSigner } from "./succession";
import type { Details } from "./bodies";
import type { Bytes } from "./encoding";
import type { MemberKeys } from "./keys";
import type { ExchangeKey, InviteSecret, RoomKey } from "./keyTypes";
import type { Primitives } from "./primitives";
import type { Epoch, LiveInvite, Member, Signed } from "./records";

type Place = Pick<Epoch, "roomId" | "number">;

export interface EpochPlan extends Omit<
  Epoch,
  "roster" | "invites" | "accounts" | "ephemeralKey" | "commitment" | "details"
> {
  roster: Member[];
  invites: (Omit<LiveInvite, "key"> & { secret: InviteSecret })[];
  accounts: string[];
  details: Details;
}

const wrapContext = ({ roomId, number }: Place, recipientId: string) =>
  labelled("key-wrap", roomId, number, recipientId);

const detailsContext = ({ roomId, number }: Place) =>
  labelled("details", roomId, number);

const commitmentTo = (crypto: Primitives, place: Place, key: RoomKey) =>
  hash(crypto, "key-commitment", place.roomId, place.number, key);

const inviteWrapKey = (crypto: Primitives, secret: InviteSecret) =>
  derive(crypto, secret, "invite-wrap");

const memberWrapKey = (
  crypto: Primitives,
  shared: Bytes,
  ephemeralKey: ExchangeKey,
  exchangeKey: ExchangeKey,
) => derive(crypto, shared, "member-wrap", ephemeralKey, exchangeKey);

/** Makes a fresh room key, and wraps it for everyone in the plan. */
export async function writeEpoch(
  crypto: Primitives,
  plan: EpochPlan,
  admin: MemberKeys,
): Promise<Signed<"epoch">> {
  const key = randomKey<RoomKey>(crypto);
  const { exchangeSecret, exchangeKey: ephemeralKey } = await exchangeKeys(
    crypto,
    crypto.random(32),
  );
  const wrap = (wrapKey: Bytes, recipientId: string) =>
    seal(crypto, wrapKey, wrapContext(plan, recipientId), key);
  const shared = await Promise.all(
    plan.roster.map(async (member) => ({
      member,
      secret: await crypto.x25519(exchangeSecret, member.exchangeKey),
    })),
  );
  const fields: Epoch = {
    ...plan,
    roster: shared.map(({ member, secret }) => ({
      ...member,
      wrap: wrap(
        memberWrapKey(crypto, secret, ephemeralKey, member.exchangeKey),
        member.id,
      ),
    })),
    invites: plan.invites.map(({ id, createdAt, secret }) => ({
      id,
      createdAt,
      key: deriveInviteKeys(crypto, secret, plan.roomId).signingKey,
      wrap: wrap(inviteWrapKey(crypto, secret), id),
    })),
    accounts: plan.accounts.map(fromHex),
    details: seal(crypto, key, detailsContext(plan), pad(pack(plan.details))),
    ephemeralKey,
    commitment: commitmentTo(crypto, plan, key),
  };
  return writeRecord("epoch", fields, admin);
}

/** Throws a `Refusal` unless the epoch stands on its room id alone. */
export async function checkEpoch(
  crypto: Primitives,
  record: Signed<"epoch">,
): Promise<void> {
  const { roomId, number, previous, kind, roster, invites, ...epoch } =
    record.fields;
  const signer =
    roomId === roomIdOf(crypto, epoch.foundingKey) &&
    (await epochSigner(crypto, record.fields));
  if (!signer || !(await isSignedBy(crypto, record, signer)))
    throw new Refusal("bad-signature");
  const ids = new Set(roster.map((member) => member.id));
  const adminKey = epoch.succession.at(-1)?.adminKey ?? signer;
  if (
    (number === 1) !== (previous === null) ||
    ids.size !== roster.length ||
    !ids.has(memberIdOf(crypto, adminKey)) ||
    roster.some(
      ({ id, signingKey }) => id !== memberIdOf(crypto, signingKey),
    ) ||
    (kind === "direct" && roster.length + invites.length > 2)
  )
    throw new Refusal("malformed");
}

/** Without this check an admin could give each member a different key. */
export const isKeyOf = (crypto: Primitives, epoch: Epoch, key: RoomKey) =>
  equalBytes(commitmentTo(crypto, epoch, key), epoch.commitment);

function unwrap(
  crypto: Primitives,
  epoch: Epoch,
  wrapKey: Bytes,
  { id, wrap }: { id: string; wrap: Bytes },
): RoomKey | null {
  const key = unseal(
    crypto,
    wrapKey,
    wrapContext(epoch, id),
    wrap,
  ) as RoomKey | null;
  return key && isKeyOf(crypto, epoch, key) ? key : null;
}

export async function unwrapAsMember(
  crypto: Primitives,
  epoch: Epoch,
  me: MemberKeys,
): Promise<RoomKey | null> {
  const entry = epoch.roster.find((member) => member.id === me.id);
  if (!entry) return null;
  const { ephemeralKey } = epoch;
  const shared = await crypto
    .x25519(me.exchangeSecret, ephemeralKey)
    .catch(() => null);
  if (!shared) return null;
  const wrapKey = memberWrapKey(crypto, shared, ephemeralKey, me.exchangeKey);
  return unwrap(crypto, epoch, wrapKey, entry);
}

export function unwrapAsInvitee(
  crypto: Primitives,
  epoch: Epoch,
  secret: InviteSecret,
): RoomKey | null {
  const wrapKey = inviteWrapKey(crypto, secret);
  for (const invite of epoch.invites) {
    const key = unwrap(crypto, epoch, wrapKey, invite);
    if (key) return key;
  }
  return null;
}

export const openDetails = (crypto: Primitives, epoch: Epoch, key: RoomKey) =>
  tryParse(
    detailsSchema,
    unpad(unseal(crypto, key, detailsContext(epoch), epoch.details)),
  );
