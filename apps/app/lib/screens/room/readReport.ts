import { count, dayLabel } from "../../wording";
import type { MessageRow, RoomInfo } from "@alcove/client";

export interface NamedReader {
  id: string;
  name: string;
  readBy: number | null;
}

/** What Info says about who has read a message. */
export interface ReadReport {
  title: string;
  description?: string;
  groups: { heading: string | null; readers: NamedReader[] }[];
}

type Message = Pick<MessageRow, "author" | "authorId" | "sentAt">;
type Room = Pick<RoomInfo, "kind" | "members">;

// People who have left may have read it, and so may those who send no receipts,
// so an empty list never means "not read".
function whyNobody({ author, authorId }: Message, { members }: Room): string {
  const others = members.filter(({ isMe }) => !isMe);
  if (others.some(({ id }) => id !== authorId))
    return `${author === null ? "Everyone else" : "Apart from its sender, everyone else"} here joined after it was sent. They appear once they send a receipt for it.`;
  return others.length > 0
    ? "Apart from its sender, nobody else is in the room now."
    : "Nobody else is in the room now.";
}

/** In the order they read, under each day unless all read on the day it was sent. */
function byDay(readers: NamedReader[], sentAt: number): ReadReport["groups"] {
  const days = new Map<string, NamedReader[]>();
  const timeOf = ({ readBy }: NamedReader) => readBy ?? sentAt;
  for (const reader of [...readers].sort((a, b) => timeOf(a) - timeOf(b))) {
    const day = dayLabel(timeOf(reader));
    days.set(day, [...(days.get(day) ?? []), reader]);
  }
  const isSameDay = days.size === 1 && days.has(dayLabel(sentAt));
  return [...days].map(([day, readers]) => ({
    heading: isSameDay ? null : day,
    readers,
  }));
}

/** `readers` leaves out this identity and the sender, and is null with receipts off. */
export function reportReads(
  message: Message,
  room: Room,
  readers: NamedReader[] | null,
): ReadReport {
  const isMine = message.author === null;
  const say = (title: string, description: string) => ({
    title,
    description,
    groups: [],
  });
  if (room.kind === "direct" && !isMine)
    return say("Sent only to you", "A one-to-one has no other readers.");
  if (readers === null)
    return say(
      "Read receipts are off",
      "While you send none in this room, you see none either.",
    );
  if (readers.length === 0)
    return say("No readers to list", whyNobody(message, room));

  const read = readers.filter(({ readBy }) => readBy !== null);
  const unread = readers.filter(({ readBy }) => readBy === null);
  const groups = byDay(read, message.sentAt);
  if (unread.length > 0)
    groups.push({ heading: "Not read, or sends no receipts", readers: unread });
  return {
    title: `Read by ${read.length} of ${isMine ? readers.length : count(readers.length, "other")}`,
    // A receipt covers all that came before it, so its time is only the latest that it could be.
    description: read.length > 0 ? "At or before the time shown." : undefined,
    groups,
  };
}
