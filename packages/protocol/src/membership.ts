import { nicknameSchema } from "./bodies";
import { labelled, pack, pad, tryParse, unpad } from "./encoding";
import { deriveInviteKeys } from "./keys";
import { derive, seal, unseal } from "./primitives";
import { writeRecord } from "./records";
import type { EpochKey } from "./envelopes";
import type { MemberKeys } from "./keys";
import type { InviteSecret, RoomKey } from "./keyTypes";
import type { Primitives } from "./primitives";
import type { Join } from "./records";

type JoinAddress = Pick<Join, "roomId" | "epochHash" | "signingKey">;

const context = (
  label: string,
  { roomId, epochHash, signingKey }: JoinAddress,
) => labelled(label, roomId, epochHash, signingKey);

const keepingKey = (crypto: Primitives, me: MemberKeys) =>
  derive(crypto, me.exchangeSecret, "join-secret-key");

export interface Arrival {
  roomId: string;
  epoch: EpochKey;
  secret: InviteSecret;
  nickname: string;
  now: number;
}

export function writeJoin(
  crypto: Primitives,
  me: MemberKeys,
  { roomId, epoch, secret, nickname, now }: Arrival,
) {
  const invite = deriveInviteKeys(crypto, secret, roomId);
  const address = { roomId, epochHash: epoch.hash, signingKey: me.signingKey };
  const fields: Join = {
    ...address,
    inviteKey: invite.signingKey,
    exchangeKey: me.exchangeKey,
    joinedAt: now,
    // Lets the phrase alone recover the keys that the invite opened.
    sealedSecret: seal(
      crypto,
      keepingKey(crypto, me),
      context("join-secret", address),
      secret,
    ),
    sealedNickname: seal(
      crypto,
      epoch.key,
      context("join-nickname", address),
      pad(pack(nickname)),
    ),
  };
  return writeRecord("join", fields, invite, me);
}

export const openJoinSecret = (
  crypto: Primitives,
  join: Join,
  me: MemberKeys,
) =>
  unseal(
    crypto,
    keepingKey(crypto, me),
    context("join-secret", join),
    join.sealedSecret,
  ) as InviteSecret | null;

export const openJoinNickname = (
  crypto: Primitives,
  join: Join,
  key: RoomKey,
) =>
  tryParse(
    nicknameSchema,
    unpad(
      unseal(crypto, key, context("join-nickname", join), join.sealedNickname),
    ),
  );

export const writeLeave = (
  me: MemberKeys,
  roomId: string,
  stay: string,
  leftAt: number,
) =>
  writeRecord("leave", { roomId, signingKey: me.signingKey, stay, leftAt }, me);
