import { deriveMemberKeys, toHex } from "@alcove/protocol";
import { attachmentIn, fileNameOf } from "../files/naming";
import { Shelf } from "../store/shelf";
import { History } from "./history";
import { emptyLedger } from "./ledger";
import type { Ports } from "../ports";
import type { Slices } from "../slices";
import type { Cell, ShelfKey } from "../store/shelf";
import type { Ledger } from "./ledger";
import type { Draft, OutboxEntry, ReadMarker, Summary } from "./model";
import type { Aim } from "./steward";
import type { Bytes, MemberKeys, RoomEntry } from "@alcove/protocol";

/** What a room needs from the identity that it belongs to. */
export interface Surroundings {
  ports: Ports;
  master: Bytes;
  slices: Slices;
  serverNow(): number;
  /** Null until the server has told its time. */
  knownServerTime(): number | null;
  backupEntry(): RoomEntry | undefined;
  note(notes: Partial<RoomEntry>): Promise<void>;
  sharesReceipts(): boolean;
}

/** A room's stored state. It is read and changed inside `Room.transact` only. */
export interface RoomState extends Surroundings {
  id: string;
  me: MemberKeys;
  summary: Cell<Summary>;
  ledger: Cell<Ledger>;
  outbox: Cell<OutboxEntry[]>;
  markers: Cell<Record<string, ReadMarker>>;
  draft: Cell<Draft>;
  /** What the admin has asked for, and the epoch signed for the first of it. */
  agenda: Cell<{ aims: Aim[]; signed: Bytes | null }>;
  history: History;
}

const newShelfKey = ({ crypto }: Ports): ShelfKey => ({
  id: toHex(crypto.random(16)),
  key: crypto.random(32),
});

export const noHistory = (ports: Ports) => ({
  history: newShelfKey(ports),
  backfill: 0,
  latest: null,
  latestReaction: null,
  preview: null,
  nextDeadline: null,
  unread: 0,
  read: null,
  receipt: null,
});

export const summaryCell = (ports: Ports, home: Shelf, roomId: string) =>
  home.cell<Summary>(`${roomId}/summary`, () => ({
    ...noHistory(ports),
    discarded: [],
    discardedFiles: [],
    entrance: null,
    refusal: null,
    title: null,
    kind: "group",
    cursor: 0,
    controlCursor: 0,
    activityAt: 0,
  }));

export const emptyDraft = (): Draft => ({ text: "", replyTo: null });

export async function loadRoomState(
  around: Surroundings,
  home: Shelf,
  id: string,
): Promise<RoomState> {
  const { ports, master } = around;
  const [me, summary, ledger, outbox, markers, draft, agenda] =
    await Promise.all([
      deriveMemberKeys(ports.crypto, master, id),
      summaryCell(ports, home, id),
      home.cell(`${id}/ledger`, emptyLedger),
      home.cell<OutboxEntry[]>(`${id}/outbox`, () => []),
      home.cell<Record<string, ReadMarker>>(`${id}/markers`, () => ({})),
      home.cell(`${id}/draft`, emptyDraft),
      home.cell<RoomState["agenda"]["value"]>(`${id}/agenda`, () => ({
        aims: [],
        signed: null,
      })),
    ]);
  const history = new History(new Shelf(ports, summary.value.history));
  const cells = { summary, ledger, outbox, markers, draft, agenda };
  return { ...around, id, me, history, ...cells };
}

/** The file of an erased message goes once that erasure is saved. */
export function discardFileOf(room: RoomState, body: object): void {
  const attachment = attachmentIn(body);
  if (attachment)
    room.summary.edit().discardedFiles.push(fileNameOf(attachment));
}

export function noteActivity(room: RoomState, at: number): void {
  if (at > room.summary.value.activityAt) room.summary.edit().activityAt = at;
}

/** A sender's claim to a time in the future would pin the room to the top. */
export const believableTime = (room: RoomState, claimed: number) =>
  Math.min(claimed, room.serverNow() + 60_000);

/** Hidden by the server's time, though only the device's deadline erases. */
export const isPastExpiry = (
  room: Pick<Surroundings, "knownServerTime">,
  expiresAt: number | null,
) => expiresAt !== null && expiresAt <= (room.knownServerTime() ?? 0);
