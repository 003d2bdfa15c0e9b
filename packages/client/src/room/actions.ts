import {
  excessOf,
  isBlank,
  LIMITS,
  reactionKey,
  Refusal,
  sanitizeLine,
  TEXT_LIMITS,
  toHex,
} from "@alcove/protocol";
import { ClientError } from "../problems";
import { effectiveVotes } from "../timeline/chips";
import { cancelEntry, dropEntries, enqueue } from "./outbox";
import { emptyDraft } from "./state";
import type { StagedFile } from "../files/attachments";
import type { MessageBody } from "./model";
import type { Room } from "./room";
import type { RoomState } from "./state";
import type { Aim } from "./steward";
import type {
  Governance,
  MessageRef,
  SettingBody,
  TextLimit,
} from "@alcove/protocol";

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
async function locate(state: RoomState, ref: MessageRef): Promise<MessageRef> {
  const { id } = ref;
  let { seq } = ref;
  if (seq > 0 || state.outbox.value.some((entry) => entry.id === id))
    return { id, seq };
  await state.history.walk("older", 0, Infinity, ({ entry }) => {
    if (entry.id === id) seq = entry.seq;
    return seq === 0;
  });
  if (seq === 0) throw new ClientError("message-gone");
  return { id, seq };
}

/** What a member does in a room. Each resolves once it is safe on the device. */
export class RoomActions {
  constructor(private readonly room: Room) {}

  async sendText(typed: string, replyTo?: MessageRef | null): Promise<string> {
    return this.send(
      { type: "text", text: checked(typed.trim(), TEXT_LIMITS.message) },
      replyTo,
    );
  }

  /** `staged` comes from `room.attachments.stage`. */
  async sendFile(
    staged: StagedFile,
    typed = "",
    replyTo?: MessageRef | null,
  ): Promise<string> {
    const text = isBlank(typed)
      ? undefined
      : checked(typed.trim(), TEXT_LIMITS.message);
    const id = await this.send(
      { type: staged.type, attachment: { ...staged.attachment }, text },
      replyTo,
    );
    this.room.attachments.release(staged);
    return id;
  }

  private async send(
    body: MessageBody,
    replyTo?: MessageRef | null,
  ): Promise<string> {
    let id: string | undefined;
    try {
      return await this.write(async (state) => {
        const quoted = replyTo && (await locate(state, replyTo));
        id = enqueue(state, { ...body, ...(quoted && { replyTo: quoted }) });
        state.draft.set(emptyDraft());
        return id;
      });
    } catch (error) {
      // The caller keeps the text, so it must not go out as well.
      dropEntries(await this.room.state(), (entry) => entry.id === id);
      throw error;
    }
  }

  /** Turns my reaction on or off; without `wanted`, to the opposite. */
  react(ref: MessageRef, spelling: string, wanted?: boolean): Promise<void> {
    return this.write(async (state) => {
      const emoji = reactionKey(spelling);
      if (!emoji) throw new ClientError("not-an-emoji");
      const target = await locate(state, ref);
      const held = await state.history.message(target);
      if (target.seq > 0 && (!held || held.entry.body.type === "deleted"))
        throw new ClientError("message-gone");
      const mine = effectiveVotes(state, target.id, held?.votes ?? []).filter(
        (vote) => vote.memberId === state.me.id,
      );
      const isOn = mine.some((vote) => vote.emoji === emoji);
      const on = wanted ?? !isOn;
      if (on === isOn) return;
      if (on && mine.length >= LIMITS.reactionsPerPerson)
        throw new ClientError("too-many-reactions");
      dropEntries(
        state,
        ({ body, wasTransmitted, failure }) =>
          body.type === "reaction" &&
          body.target.id === target.id &&
          body.emoji === emoji &&
          (!wasTransmitted || failure !== null),
      );
      enqueue(state, { type: "reaction", target, emoji, on });
    });
  }

  deleteMessage(ref: MessageRef): Promise<void> {
    return this.room.transact(async (state) => {
      const queued = state.outbox.value.find(({ id }) => id === ref.id);
      if (queued) return cancelEntry(state, queued);
      if (state.summary.value.refusal) throw new ClientError("read-only");
      const target = await locate(state, ref);
      const message = (await state.history.message(target))?.entry;
      if (message?.senderId !== state.me.id)
        throw new ClientError("message-gone");
      const { salt, sentAt } = message;
      enqueue(state, { type: "delete", target, salt, sentAt });
    });
  }

  /** Queues a failed message again, and any failed change to it. */
  retry(id: string): Promise<void> {
    return this.write(({ outbox }) => {
      for (const entry of outbox.edit()) {
        const { body } = entry;
        if (entry.id === id || ("target" in body && body.target.id === id))
          entry.failure = null;
      }
    });
  }

  saveDraft(text: string): Promise<void> {
    return this.room.transact(({ draft }) => {
      if (draft.value.text !== text) draft.edit().text = text;
    }, "quietly");
  }

  async changeSetting(setting: SettingBody): Promise<void> {
    const body = { ...setting };
    if (body.type === "name") body.value = checkedRoomName(body.value);
    if (body.type === "nickname") body.value = checkedNickname(body.value);
    await this.write((state) => {
      if (body.type === "name") adminView(state);
      dropEntries(state, (it) => it.body.type === body.type && !!it.failure);
      enqueue(state, body);
    });
  }

  makeInvite(): Promise<void> {
    return this.pursue(() => {
      if (this.room.info.getState()?.isPaired)
        throw new ClientError("already-paired");
      return { type: "invite" };
    });
  }

  revokeInvite(): Promise<void> {
    return this.pursue(({ invites }) => ({
      type: "revoke",
      inviteIds: invites.map(({ id }) => id),
    }));
  }

  removeMember(memberId: string): Promise<void> {
    return this.pursue((now) => ({
      type: "remove",
      memberId,
      stay: otherMember(now, memberId).stay,
    }));
  }

  handOver(memberId: string): Promise<void> {
    return this.pursue((now) => ({
      type: "hand-over",
      memberId: otherMember(now, memberId).id,
    }));
  }

  wipe(): Promise<void> {
    return this.pursue(({ number }) => ({ type: "wipe", afterEpoch: number }));
  }

  private write<T>(work: (state: RoomState) => Promise<T> | T): Promise<T> {
    return this.room.transact((state) => {
      if (state.summary.value.refusal) throw new ClientError("read-only");
      return work(state);
    });
  }

  /** Resolves when the log shows the aim met. It outlasts a lost connection. */
  private async pursue(plan: (now: Governance) => Wish): Promise<void> {
    const { room } = this;
    const id = toHex(room.ports.crypto.random(8));
    if (!room.session || room.session.link.isClosed)
      throw new ClientError("unreachable");
    await this.write((state) => {
      const aim = { id, ...plan(adminView(state)) };
      state.agenda.edit().aims.push(aim);
    });
    await room.until(
      ({ agenda, summary }) =>
        summary.value.refusal !== null ||
        agenda.value.aims.every((aim) => aim.id !== id),
    );
    const failure = room.abandoned.get(id);
    room.abandoned.delete(id);
    if (failure) throw failure;
    if (room.summary.value.refusal) throw new ClientError("read-only");
  }
}

type Wish<A = Aim> = A extends unknown ? Omit<A, "id"> : never;

function adminView({ ledger, me }: RoomState): Governance {
  const { governance } = ledger.value;
  if (governance?.adminId !== me.id) throw new ClientError("not-admin");
  return governance;
}

function otherMember({ members, adminId }: Governance, memberId: string) {
  const member = members[memberId];
  if (!member || memberId === adminId) throw new Refusal("not-member");
  return member;
}
