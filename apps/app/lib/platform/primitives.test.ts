import {
  deriveBackupKeys,
  deriveMaster,
  deriveMemberKeys,
  fromHex,
  readRecord,
  seal,
  seedFromPhrase,
  toHex,
  unseal,
  checkControl,
  unwrapAsMember,
  withAnnex,
} from "@alcove/protocol";
import vectors from "@alcove/protocol/vectors.json";
import { webPrimitives } from "@alcove/protocol/web";
import { primitives } from "./primitives";

describe.each([
  ["native", primitives, webPrimitives],
  ["web", webPrimitives, primitives],
])("the %s adapter", (_, crypto, other) => {
  test("gives the pinned keys for the fixed phrase", async () => {
    const master = await deriveMaster(
      crypto,
      seedFromPhrase(vectors.phrase.split(" ")),
    );
    const backup = await deriveBackupKeys(crypto, master);
    const me = await deriveMemberKeys(crypto, master, vectors.roomId);
    expect(vectors).toMatchObject({
      master: toHex(master),
      backupId: backup.id,
      backupEncryptionKey: toHex(backup.encryptionKey),
      memberId: me.id,
      memberSigningKey: toHex(me.signingKey),
      memberExchangeKey: toHex(me.exchangeKey),
    });
    const [epoch, join] = [vectors.epoch, vectors.join].map((hex) =>
      readRecord(fromHex(hex)),
    );
    await Promise.all(
      [epoch, join].map((record) => checkControl(crypto, record)),
    );
    // With one member, all the wraps are that member's own.
    const mine = withAnnex(epoch, { wrap: epoch.annex.wraps });
    expect(await unwrapAsMember(crypto, mine, me)).toHaveLength(32);
  });

  test("opens what the other sealed, and nothing altered or empty", () => {
    const [key, context, plain] = [
      crypto.seedEntropy(),
      crypto.random(9),
      crypto.random(99).subarray(7),
    ];
    const sealed = seal(other, key, context, plain);
    expect(toHex(unseal(crypto, key, context, sealed))).toBe(toHex(plain));
    expect(unseal(crypto, key, crypto.random(9), sealed)).toBeNull();
    expect(unseal(crypto, key, context, sealed.subarray(0, 40))).toBeNull();
  });

  test("refuses a key of small order", () =>
    expect(
      crypto.x25519(crypto.random(32), new Uint8Array(32)),
    ).rejects.toBeDefined());
});
