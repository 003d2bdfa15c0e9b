// What a member does in a room. Each runs in a transaction and changes only the
// outbox, so it is either saved and visibly pending, or has not happened.
import {
  excessOf,
  isBlank,
  isSetting,
  LIMITS,
  reactionKey,
  sanitizeLine,
  TEXT_LIMITS,
} from "@alcove/protocol";
import { ClientError } from "../../errors";
import { findMessage, standingReactions } from "../ingest/relations";
import { attachmentIn } from "../store/fileNames";
import { isInLog } from "../store/model";
import { isRelatedTo } from "../store/outbox";
import { enqueue, requireWritable } from "../store/state";
import { requireAdmin } from "./adminRequests";
import type { StagedFile } from "../files/attachments";
import type { LocalRef, MessageBody } from "../store/model";
import type { OutboxEntry } from "../store/outbox";
import type { RoomState } from "../store/state";
import type { SettingBody, TextLimit } from "@alcove/protocol";

function checked(text: string, limit: TextLimit): string {
  if (isBlank(text)) throw new ClientError("blank");
  if (excessOf(text, limit)) throw new ClientError("too-long");
  return text;
}

export const checkedNickname = (text: string) =>
  checked(sanitizeLine(text), TEXT_LIMITS.nickname);

export const checkedRoomName = (text: string) =>
  checked(sanitizeLine(text), TEXT_LIMITS.roomName);

/** A row drawn while its message was queued may outlive the ack. */
export async function locate(
  { outbox, history }: RoomState,
  { id, seq }: LocalRef,
): Promise<LocalRef> {
  if (outbox.find(id)) return { id, seq: "queued" };
  if (seq !== "queued") return { id, seq };
  const logged = await history.findNewest((entry) => entry.id === id);
  if (!logged) throw new ClientError("message-gone");
  return logged;
}

export interface NewMessage {
  text: string;
  file?: StagedFile | null;
  replyTo?: LocalRef | null;
}

/** Returns the message's id. */
export async function queueMessage(
  state: RoomState,
  { text, file, replyTo }: NewMessage,
): Promise<string> {
  const written = () => checked(text.trim(), TEXT_LIMITS.message);
  const body: MessageBody = file
    ? {
        type: file.type,
        attachment: { ...file.attachment },
        text: isBlank(text) ? undefined : written(),
      }
    : { type: "text", text: written() };
  requireWritable(state);
  if (replyTo) body.replyTo = await locate(state, replyTo);
  return enqueue(state, body);
}

/** Turns my reaction on or off; without `wanted`, to the opposite. */
export async function queueReaction(
  state: RoomState,
  ref: LocalRef,
  spelling: string,
  wanted?: boolean,
): Promise<void> {
  requireWritable(state);
  const emoji = reactionKey(spelling);
  if (!emoji) throw new ClientError("not-an-emoji");
  const target = await locate(state, ref);
  const message = await findMessage(state, target);
  if (!message || message.body.type === "deleted")
    throw new ClientError("message-gone");
  const mine = standingReactions(message).filter(
    ({ memberId }) => memberId === state.me.id,
  );
  const isOn = mine.some((reaction) => reaction.emoji === emoji);
  const on = wanted ?? !isOn;
  if (on === isOn) return;
  if (on && mine.length >= LIMITS.reactionsPerPerson)
    throw new ClientError("too-many-reactions");
  state.outbox.drop(
    ({ body, stage, failure }) =>
      body.type === "reaction" &&
      body.target.id === target.id &&
      body.emoji === emoji &&
      (stage === "ready" || failure !== null),
  );
  enqueue(state, { type: "reaction", target, emoji, on });
}

export async function queueDelete(state: RoomState, ref: LocalRef) {
  const { outbox, summary, draft, history } = state;
  const queued = outbox.find(ref.id);
  if (queued) {
    summary.discardFile(attachmentIn(queued.body));
    outbox.withdraw(ref.id);
    draft.follow(ref.id, null);
    history.hasErased = true;
    return;
  }
  requireWritable(state);
  const target = await locate(state, ref);
  const message = isInLog(target) && (await history.find(target)).entry;
  if (!message || message.senderId !== state.me.id)
    throw new ClientError("message-gone");
  const { salt, sentAt } = message;
  outbox.drop((entry) => isRelatedTo(ref.id, entry) && !!entry.failure);
  enqueue(state, { type: "delete", target, salt, sentAt });
}

export function queueSetting(state: RoomState, setting: SettingBody): void {
  const body = { ...setting };
  if (body.type === "name") body.value = checkedRoomName(body.value);
  if (body.type === "nickname") body.value = checkedNickname(body.value);
  requireWritable(state);
  if (body.type === "name") requireAdmin(state);
  state.outbox.drop((it) => it.body.type === body.type && !!it.failure);
  enqueue(state, body);
}

/** Queues a failed entry again, and any failed change to it. */
export function retryUnsent(state: RoomState, id: string): void {
  requireWritable(state);
  state.outbox.retry((entry) => entry.id === id || isRelatedTo(id, entry));
}

/** Gives up an unsent setting, or the unsent changes to a message. */
export function dropUnsent({ outbox }: RoomState, id: string): void {
  const isDropped = (entry: OutboxEntry) =>
    entry.id === id ? isSetting(entry.body) : isRelatedTo(id, entry);
  // The server may have it, so to call it cancelled could be untrue.
  const isOnItsWay = outbox.value.some(
    (entry) =>
      isDropped(entry) && entry.stage === "transmitted" && !entry.failure,
  );
  if (isOnItsWay) throw new ClientError("too-late");
  outbox.drop(isDropped);
}
