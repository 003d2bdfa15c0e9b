import { sealEnvelope } from "@alcove/protocol";
import type { Device } from "./device";
import type { Body, Bytes, Letter } from "@alcove/protocol";

/** Seals as a member whose app follows no rules would. */
export async function sealByHand(
  device: Device,
  roomId: string,
  body: unknown,
  changes: Partial<Letter> = {},
) {
  const { me, ledger, summary, serverNow } = await device.room(roomId).state();
  const { number = 0, hash = "", key } = ledger.value.epochs.at(-1) ?? {};
  if (!key) throw new Error("The device has no key for the current epoch.");
  return sealEnvelope(device.ports.crypto, {
    roomId,
    sender: me,
    epoch: { number, hash, key },
    salt: device.ports.crypto.random(16),
    after: summary.value.cursor,
    sentAt: serverNow(),
    expiresAt: null,
    body: body as Body,
    ...changes,
  });
}

export async function sendByHand(
  device: Device,
  roomId: string,
  record: Bytes,
) {
  const link = device.room(roomId).session?.link;
  if (!link) throw new Error("The device is not connected.");
  return (await link.ask({ type: "send", record })).seq;
}
