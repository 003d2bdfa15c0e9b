import assert from "node:assert";
import vectors from "@alcove/protocol/vectors.json";
import type * as Protocol from "@alcove/protocol";

/** Every derivation and record, from one phrase and a counter for randomness. */
export async function computeVectors(
  protocol: typeof Protocol,
  primitives: Protocol.Primitives,
) {
  const { toHex } = protocol;
  // The adapter makes the array, since it may run in another context.
  const filled = (length: number, byte: number) =>
    primitives.random(length).fill(byte);
  let calls = 0;
  const crypto = {
    ...primitives,
    random: (length: number) => filled(length, ++calls),
  };
  const time = 1_800_000_000_000;
  const master = await protocol.deriveMaster(
    crypto,
    protocol.seedFromPhrase(vectors.phrase.split(" ")),
  );
  const backup = await protocol.deriveBackupKeys(crypto, master);
  const first = await protocol.foundRoom(
    crypto,
    master,
    { kind: "group", name: "Garden", nickname: "Ann" },
    time,
  );
  const {
    roomId,
    invites: [link],
    succession: [founder],
  } = first.fields;
  assert(link && founder);
  const ann = await protocol.deriveMemberKeys(crypto, master, roomId);
  const bo = await protocol.deriveMemberKeys(
    crypto,
    filled(32, 0xb0) as Protocol.MasterKey,
    roomId,
  );
  const secret = protocol.deriveInviteSecret(crypto, master, roomId, link.id);
  const hash = protocol.recordHash(crypto, first);
  const key = protocol.unwrapAsInvitee(crypto, first.fields, secret);
  assert(key);
  const epoch = { number: 1, hash, key };
  const join = protocol.writeJoin(crypto, bo, {
    roomId,
    epoch,
    secret,
    nickname: "Bo",
    now: time,
  });
  const input = {
    roomId,
    sender: ann,
    epoch,
    salt: crypto.random(16),
    after: 1,
    sentAt: time,
    expiresAt: null,
  };
  const origin = "https://chat.example.org";
  const pin = protocol.pinOf(founder);
  const invite = { server: origin, roomId, secret, pin };
  const call = {
    method: "GET",
    origin,
    path: `/backup/${backup.id}`,
    bodyHash: crypto.sha256(filled(0, 0)),
  };
  return {
    phrase: vectors.phrase,
    master: toHex(master),
    backupId: backup.id,
    backupEncryptionKey: toHex(backup.encryptionKey),
    roomId,
    memberId: ann.id,
    memberSigningKey: toHex(ann.signingKey),
    memberExchangeKey: toHex(ann.exchangeKey),
    inviteSecret: toHex(secret),
    appLink: protocol.writeInvite(invite, "app"),
    webLink: protocol.writeInvite(invite, "web"),
    authorization: protocol.authorize(backup, call, time),
    subscribeSignature: toHex(
      protocol.sign(
        ann,
        protocol.socketStatement(
          "subscribe",
          crypto.random(32),
          origin,
          roomId,
        ),
      ),
    ),
    epochHash: hash,
    epoch: toHex(first.bytes),
    join: toHex(join.bytes),
    leave: toHex(
      protocol.writeLeave(
        bo,
        roomId,
        protocol.recordHash(crypto, join).slice(0, 32),
        time,
      ).bytes,
    ),
    envelope: toHex(
      protocol.sealEnvelope(crypto, {
        ...input,
        body: { type: "text", text: "Hello" },
      }).bytes,
    ),
    emptyBackupHash: toHex(
      crypto.sha256(
        protocol.sealBackup(crypto, backup, protocol.emptyBackup()),
      ),
    ),
  };
}
