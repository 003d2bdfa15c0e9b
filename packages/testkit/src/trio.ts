import { poll, until } from "./until";
import { World } from "./world";
import type { Device } from "./device";
import type { Conversation } from "@alcove/client";

export const rowsOf = (conversation: Conversation) =>
  conversation.store.getState().rows;

/** Ann, Bo and Cy in one room, with the steps that timeline tests share. */
export async function startTrio() {
  const world = await new World().start();
  const { roomId, people } = await world.group("Ann", "Bo", "Cy");
  const [ann, bo, cy] = people as [Device, Device, Device];
  const summaryOf = (device: Device) => device.room(roomId).summary.value;

  /** Also waits until everyone who is online has it. */
  async function said(text: string, by = ann) {
    const ref = await by.say(roomId, text);
    for (const device of people)
      await until(
        () => device.wire.isOffline || summaryOf(device).cursor >= ref.seq,
      );
    return ref;
  }
  const read = (device: Device, ref: { id: string }) =>
    device.read(roomId, ref);
  const shows = (device: Device, rows: object[]) =>
    poll(() => device.messages(roomId)).toMatchObject(rows);
  const unread = (device: Device) => summaryOf(device).unread;
  const receiptRows = () => world.server.rows("SELECT member_id FROM receipts");
  return { world, roomId, ann, bo, cy, said, read, shows, unread, receiptRows };
}
