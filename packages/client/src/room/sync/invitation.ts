import {
  checkControl,
  deriveInviteKeys,
  holdsPin,
  openDetails,
  readRecord,
  recordHash,
  unwrapAsInvitee,
} from "@alcove/protocol";
import { ClientError } from "../../errors";
import type { SocketSession } from "../../net/socketSession";
import type { Invite, Primitives } from "@alcove/protocol";

/** The current epoch as an invite opens it. No member key is used for this. */
export async function openInvite(
  crypto: Primitives,
  socket: Pick<SocketSession, "ask" | "prove">,
  { roomId, secret, pin }: Omit<Invite, "server">,
) {
  const keys = deriveInviteKeys(crypto, secret, roomId);
  const [entry] = (await socket.ask(socket.prove("invite", keys, roomId)))
    .entries;
  try {
    const record = readRecord(entry?.record ?? new Uint8Array());
    if (record.type === "epoch" && record.fields.roomId === roomId) {
      await checkControl(crypto, record);
      const { fields } = record;
      const key = unwrapAsInvitee(crypto, fields, secret);
      const details = key && openDetails(crypto, fields, key);
      const hash = recordHash(crypto, record);
      if (key && details && holdsPin(fields, pin))
        return { fields, details, epoch: { number: fields.number, hash, key } };
    }
  } catch {
    // A record that fails its checks is a false answer like any other.
  }
  throw new ClientError("false-answer");
}
