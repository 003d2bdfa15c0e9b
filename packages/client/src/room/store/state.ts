import { deriveMemberKeys, envelopeId, isRelation } from "@alcove/protocol";
import { ClientError } from "../../errors";
import { SealedStore } from "../../store/sealedStore";
import { AdminLog } from "./adminLog";
import { History } from "./history";
import { Ledger } from "./ledger";
import { Markers } from "./markers";
import { Outbox } from "./outbox";
import { SavedDraft } from "./savedDraft";
import type { RoomContext } from "../context";
import type { LocalBody, StoredEntry, StoredMessage } from "./model";
import type { Summary } from "./summary";
import type { MemberKeys, RefusalCode } from "@alcove/protocol";

/** A room's stored values, each behind its one writer. They change only in a transaction. */
export interface RoomState extends RoomContext {
  readonly me: MemberKeys;
  readonly summary: Summary;
  readonly ledger: Ledger;
  readonly outbox: Outbox;
  readonly markers: Markers;
  readonly draft: SavedDraft;
  readonly adminLog: AdminLog;
  history: History;
}

export const openHistory = ({ ports }: RoomContext, summary: Summary) =>
  new History(new SealedStore(ports, summary.value.history));

export async function loadRoomState(
  context: RoomContext,
  store: SealedStore,
  summary: Summary,
): Promise<RoomState> {
  const { id, ports, master } = context;
  const [me, ledger, outbox, markers, draft, adminLog] = await Promise.all([
    deriveMemberKeys(ports.crypto, master, id),
    Ledger.open(id, store),
    Outbox.open(id, store),
    Markers.open(id, store),
    SavedDraft.open(id, store),
    AdminLog.open(id, store),
  ]);
  const values = { summary, ledger, outbox, markers, draft, adminLog };
  return { ...context, ...values, me, history: openHistory(context, summary) };
}

/** Puts a body of mine at the end of the outbox, and returns its id. */
export function enqueue(state: RoomState, body: LocalBody): string {
  const salt = state.ports.crypto.random(16);
  const id = envelopeId(state.ports.crypto, state.id, state.me.id, salt);
  const queuedAt = state.serverNow();
  state.outbox.add({ id, salt, body, queuedAt });
  if (!isRelation(body)) noteActivity(state, queuedAt);
  return id;
}

/**
 * Turns the room read-only, or back. What was queued at either moment waits for
 * Retry, unless the server was only `behind`, which passes like a lost link.
 */
export function setRefusal(
  { summary, outbox }: RoomState,
  refusal: RefusalCode | null,
): void {
  const cause = refusal ?? summary.value.refusal;
  if (cause && cause !== "behind") outbox.fail(cause, () => true);
  summary.setRefusal(refusal);
}

export function requireWritable({ summary }: RoomState): void {
  if (summary.value.refusal) throw new ClientError("read-only");
}

export const isUnread = (state: RoomState, entry: StoredEntry) =>
  entry.kind === "message" &&
  entry.body.type !== "deleted" &&
  entry.senderId !== state.me.id &&
  entry.seq > (state.summary.value.read?.seq ?? 0);

/** Later than this, a time is a sender's false claim or comes from a wrong clock. */
export const latestBelievable = (context: RoomContext) =>
  context.serverNow() + 60_000;

/** A time in the future would pin the room to the top of the list. */
export const noteActivity = (state: RoomState, at: number) =>
  state.summary.noteActivity(at, latestBelievable(state));

/** Either clock hides a message, though only the device's deadline erases it. */
export const isExpired = (
  context: RoomContext,
  { expiresAt, deadline }: Pick<StoredMessage, "expiresAt" | "deadline">,
) =>
  expiresAt !== null &&
  (expiresAt <= (context.knownServerTime() ?? 0) ||
    (deadline ?? Infinity) <= context.ports.clock.now());
