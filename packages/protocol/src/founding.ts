import { signingKeys } from "./curves";
import { toHex } from "./encoding";
import { writeEpoch } from "./epochs";
import { deriveInviteSecret, deriveMemberKeys, roomIdOf } from "./keys";
import { nameAdmin } from "./succession";
import type { RoomKind } from "./epochFormats";
import type { MasterKey } from "./keyTypes";
import type { Primitives } from "./primitives";
import type { Signed } from "./records";

export interface RoomOptions {
  kind: RoomKind;
  name: string;
  nickname: string;
}

export function planInvite(
  crypto: Primitives,
  master: MasterKey,
  roomId: string,
  { createdAt, after }: { createdAt: number; after: number },
  id = toHex(crypto.random(16)),
) {
  const secret = deriveInviteSecret(crypto, master, roomId, id);
  return { id, createdAt, after, secret };
}

/** A room's first epoch, with one live invite. The founding key dies here. */
export async function foundRoom(
  crypto: Primitives,
  master: MasterKey,
  { kind, name, nickname }: RoomOptions,
  now: number,
): Promise<Signed<"epoch">> {
  const founding = signingKeys(crypto.random(32));
  const roomId = roomIdOf(crypto, founding.signingKey);
  const me = await deriveMemberKeys(crypto, master, roomId);
  const { id, signingKey, exchangeKey } = me;
  const stay = toHex(crypto.random(16));
  return writeEpoch(
    crypto,
    {
      roomId,
      number: 1,
      previous: null,
      merges: [],
      after: 0,
      members: [],
      foundingKey: founding.signingKey,
      succession: nameAdmin(roomId, [], founding, signingKey, 1),
      kind,
      roster: [{ id, signingKey, exchangeKey, joinedAt: now, stay }],
      invites: [
        planInvite(crypto, master, roomId, { createdAt: now, after: 0 }),
      ],
      details: {
        name,
        retention: "off",
        ice: [],
        nicknames: { [id]: nickname },
      },
      wipe: null,
      madeAt: now,
    },
    me,
  );
}
