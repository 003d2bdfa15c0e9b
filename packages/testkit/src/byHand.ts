import { createPrivateKey, sign } from "node:crypto";
import {
  deriveMemberKeys,
  envelopeFields,
  labelled,
  pack,
  randomKey,
  sealEnvelope,
  writeEpoch,
  writeJoin,
} from "@alcove/protocol";
import { nodePrimitives } from "./nodePrimitives";
import { until } from "./until";
import type { Device } from "./device";
import type {
  Body,
  Bytes,
  EnvelopeInput,
  EpochPlan,
  MasterKey,
  MessageRef,
  SigningKeys,
} from "@alcove/protocol";

async function envelopeInput(
  device: Device,
  roomId: string,
  body: unknown,
): Promise<EnvelopeInput> {
  const { me, ledger, summary, serverNow } = await device.state(roomId);
  const epoch = ledger.currentKey;
  if (!epoch) throw new Error("The device has no key for the current epoch.");
  return {
    roomId,
    sender: me,
    epoch,
    salt: nodePrimitives.random(16),
    after: summary.value.cursor,
    sentAt: serverNow(),
    expiresAt: null,
    body: body as Body,
  };
}

/** Seals as a member whose app follows no rules would. */
export const sealByHand = async (
  device: Device,
  roomId: string,
  body: unknown,
  changes: Partial<EnvelopeInput> = {},
) =>
  sealEnvelope(nodePrimitives, {
    ...(await envelopeInput(device, roomId, body)),
    ...changes,
  });

/** Signs the next epoch with this device's key, admin or not. By default it ends the invites. */
export async function epochByHand(
  device: Device,
  roomId: string,
  changes: Partial<EpochPlan> = {},
) {
  const { me, ledger, summary, serverNow } = await device.state(roomId);
  const { governance, settings, people } = ledger.value;
  if (!governance) throw new Error("The device knows no epoch.");
  const members = Object.values(governance.members);
  const nicknames = members.map(({ id }) => [id, people[id]?.nickname ?? ""]);
  const plan: EpochPlan = {
    ...governance,
    number: governance.number + 1,
    previous: governance.hash,
    merges: governance.forks,
    after: summary.value.cursor,
    members,
    roster: members,
    invites: [],
    details: { ...settings, nicknames: Object.fromEntries(nicknames) },
    madeAt: serverNow(),
  };
  return writeEpoch(nodePrimitives, { ...plan, ...changes }, me);
}

export async function sendByHand(
  device: Device,
  roomId: string,
  record: Bytes,
) {
  const socket = device.room(roomId).session?.socket;
  if (!socket) throw new Error("The device is not connected.");
  return (await socket.ask({ type: "send", record })).seq;
}

/** Adds a member who has no device, by the admin's invite. Returns their keys. */
export async function joinByHand(
  admin: Device,
  roomId: string,
  nickname: string,
) {
  const { secret } = admin.invite(roomId);
  const master = randomKey<MasterKey>(nodePrimitives);
  const keys = await deriveMemberKeys(nodePrimitives, master, roomId);
  // The admin's device may be changing the key.
  await until(async () => {
    const { epoch, sentAt: now } = await envelopeInput(admin, roomId, null);
    const arrival = { roomId, epoch, secret, nickname, now };
    const { bytes } = writeJoin(nodePrimitives, keys, arrival);
    await sendByHand(admin, roomId, bytes);
    return true;
  });
  return keys;
}

/** Writes real envelopes many times sooner, by signing with OpenSSL. */
export function quickSealer({ signingSecret, signingKey }: SigningKeys) {
  const [d, x] = [signingSecret, signingKey].map((bytes) =>
    Buffer.from(bytes).toString("base64url"),
  );
  const key = createPrivateKey({
    format: "jwk",
    key: { kty: "OKP", crv: "Ed25519", d, x },
  });
  return (
    input: Omit<EnvelopeInput, "salt">,
    salt = nodePrimitives.random(16),
  ) => {
    const fields = envelopeFields(nodePrimitives, {
      ...input,
      salt,
    });
    const body = pack(fields);
    return {
      id: fields.id,
      bytes: pack([
        1,
        "envelope",
        body,
        [sign(null, labelled("envelope", body), key)],
      ]),
    };
  };
}

/** Fills a room with texts. The sending device itself does not store them. */
export async function flood(
  device: Device,
  roomId: string,
  count: number,
  text = (index: number) => `message ${index}`,
): Promise<MessageRef[]> {
  const input = await envelopeInput(device, roomId, null);
  const seal = quickSealer(input.sender);
  const refs: MessageRef[] = [];
  while (refs.length < count) {
    const batch = Array.from(
      { length: Math.min(500, count - refs.length) },
      async (_, index) => {
        const { id, bytes } = seal({
          ...input,
          body: { type: "text", text: text(refs.length + index) },
        });
        return { id, seq: await sendByHand(device, roomId, bytes) };
      },
    );
    refs.push(...(await Promise.all(batch)));
  }
  return refs;
}
