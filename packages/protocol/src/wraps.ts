// How a room key reaches members and invites. Wraps need no signature, since the
// epoch's commitment vouches for the key: whoever holds it can wrap it again.
import { exchangeKeys } from "./curves";
import { concatBytes, equalBytes, labelled } from "./encoding";
import { WRAP_BYTES } from "./epochFormats";
import { derive, hash, NONCE_BYTES, seal, unseal } from "./primitives";
import type { Bytes } from "./encoding";
import type { Epoch, Member } from "./epochFormats";
import type { MemberKeys } from "./keys";
import type { InviteSecret, RoomKey } from "./keyTypes";
import type { Primitives } from "./primitives";
import type { Signed } from "./records";

type Address = Pick<Epoch, "roomId" | "number">;

const KEY_BYTES = 32;
const SEALED_BYTES = WRAP_BYTES - KEY_BYTES;
/** A member's wrap key comes from a one-time key, and seals one message. */
const NO_NONCE = new Uint8Array(NONCE_BYTES);

const context = ({ roomId, number }: Address, recipientId: string) =>
  labelled("key-wrap", roomId, number, recipientId);

export const commitmentTo = (
  crypto: Primitives,
  { roomId, number }: Address,
  key: RoomKey,
) => hash(crypto, "key-commitment", roomId, number, key);

/** Without this check an admin could give each member a different key. */
export const isKeyOf = (crypto: Primitives, epoch: Epoch, key: RoomKey) =>
  equalBytes(commitmentTo(crypto, epoch, key), epoch.commitment);

const inviteWrapKey = (crypto: Primitives, secret: InviteSecret) =>
  derive(crypto, secret, "invite-wrap");

/** Null if the public key has small order. */
const memberWrapKey = (
  crypto: Primitives,
  [secret, other]: [Bytes, Bytes],
  ephemeralKey: Bytes,
  exchangeKey: Bytes,
) =>
  crypto.x25519(secret, other).then(
    (shared) =>
      derive(crypto, shared, "member-wrap", ephemeralKey, exchangeKey),
    () => null,
  );

export const wrapForInvite = (
  crypto: Primitives,
  epoch: Address,
  key: RoomKey,
  { id, secret }: { id: string; secret: InviteSecret },
) => seal(crypto, inviteWrapKey(crypto, secret), context(epoch, id), key);

/** A one-time public key, then the key sealed for each member in turn. */
export async function wrapForMembers(
  crypto: Primitives,
  epoch: Address,
  key: RoomKey,
  roster: Pick<Member, "id" | "exchangeKey">[],
): Promise<Bytes> {
  const { exchangeSecret, exchangeKey: ephemeralKey } = await exchangeKeys(
    crypto,
    crypto.random(KEY_BYTES),
  );
  const sealed = await Promise.all(
    roster.map(async ({ id, exchangeKey }) => {
      const wrapKey = await memberWrapKey(
        crypto,
        [exchangeSecret, exchangeKey],
        ephemeralKey,
        exchangeKey,
      );
      // A weak key that an earlier admin added must not stop the epoch.
      return wrapKey
        ? crypto.encrypt(wrapKey, NO_NONCE, context(epoch, id), key)
        : new Uint8Array(SEALED_BYTES);
    }),
  );
  return concatBytes(ephemeralKey, ...sealed);
}

/** Each member's own wrap, by id. Null unless there is one for each. */
export function splitWraps(wraps: Bytes | undefined, roster: Member[]) {
  if (wraps?.length !== KEY_BYTES + roster.length * SEALED_BYTES) return null;
  return new Map(
    roster.map(({ id }, index) => {
      const at = KEY_BYTES + index * SEALED_BYTES;
      const sealed = wraps.subarray(at, at + SEALED_BYTES);
      return [id, concatBytes(wraps.subarray(0, KEY_BYTES), sealed)];
    }),
  );
}

function unwrap(
  crypto: Primitives,
  epoch: Epoch,
  wrapKey: Bytes,
  { id, wrap }: { id: string; wrap: Bytes },
): RoomKey | null {
  const key = unseal(crypto, wrapKey, context(epoch, id), wrap);
  return key && isKeyOf(crypto, epoch, key as RoomKey)
    ? (key as RoomKey)
    : null;
}

export async function unwrapAsMember(
  crypto: Primitives,
  { fields, annex: { inline, wrap: own } = {} }: Signed<"epoch">,
  { id, exchangeSecret, exchangeKey }: MemberKeys,
): Promise<RoomKey | null> {
  const ephemeralKey = inline?.ephemeralKey ?? own?.subarray(0, KEY_BYTES);
  const wrap = own
    ? concatBytes(NO_NONCE, own.subarray(KEY_BYTES))
    : inline?.roster.find((member) => member.id === id)?.wrap;
  if (!ephemeralKey || !wrap) return null;
  const wrapKey = await memberWrapKey(
    crypto,
    [exchangeSecret, ephemeralKey],
    ephemeralKey,
    exchangeKey,
  );
  return wrapKey && unwrap(crypto, fields, wrapKey, { id, wrap });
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
