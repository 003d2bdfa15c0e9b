import { Draft } from "./draft";
import {
  dropUnsent,
  queueDelete,
  queueMessage,
  queueReaction,
  queueSetting,
  retryUnsent,
} from "./send/actions";
import { Conversation } from "./timeline/conversation";
import type { Attachments, StagedFile } from "./files/attachments";
import type { Room } from "./room";
import type { AdminAction } from "./send/adminRequests";
import type { LocalRef } from "./store/model";
import type { RoomView } from "./view";
import type { SettingBody } from "@alcove/protocol";
import type { StoreApi } from "zustand/vanilla";

/**
 * A room as screens have it. A member's action resolves once it is safe on the
 * device, and an admin's once the room's log shows it.
 */
export class RoomHandle {
  readonly id: string;
  readonly server: string;
  readonly store: Omit<StoreApi<RoomView>, "setState">;
  readonly draft: Draft;
  readonly attachments: Omit<Attachments, "release" | "removeDiscarded">;

  constructor(
    private readonly room: Room,
    onDraftSaved: () => void,
  ) {
    this.id = room.id;
    this.server = room.server;
    this.store = room.view;
    this.attachments = room.attachments;
    this.draft = new Draft(room, onDraftSaved);
    room.describe();
  }

  /** Each screen has its own, with its own place. `report` hears of its failures. */
  timeline(report?: (error: unknown) => void): Conversation {
    return new Conversation(this.room, report);
  }

  /** Leaves the draft as it is, and returns the message's id. */
  sendText(text: string, replyTo?: LocalRef | null): Promise<string> {
    return this.room.store.transact((state) =>
      queueMessage(state, { text, replyTo }),
    );
  }

  /** `file` comes from `attachments.stage`. */
  async sendFile(file: StagedFile, text = "", replyTo?: LocalRef | null) {
    const id = await this.room.store.transact((state) =>
      queueMessage(state, { text, file, replyTo }),
    );
    this.room.attachments.release(file);
    return id;
  }

  /** Turns my reaction on or off; without `wanted`, to the opposite. */
  react(ref: LocalRef, emoji: string, wanted?: boolean): Promise<void> {
    return this.room.store.transact((state) =>
      queueReaction(state, ref, emoji, wanted),
    );
  }

  deleteMessage(ref: LocalRef): Promise<void> {
    return this.room.store.transact((state) => queueDelete(state, ref));
  }

  changeSetting(setting: SettingBody): Promise<void> {
    return this.room.store.transact((state) => queueSetting(state, setting));
  }

  /** Queues a failed message or setting again, and any failed change to a message. */
  retry(id: string): Promise<void> {
    return this.room.store.transact((state) => retryUnsent(state, id));
  }

  /** Gives up a pending change, or my unsent reactions to and delete of a message. */
  discard(id: string): Promise<void> {
    return this.room.store.transact((state) => {
      const { missed } = state.adminLog.value;
      if (missed.some((request) => request.id === id))
        state.adminLog.forget(id);
      else dropUnsent(state, id);
    });
  }

  /** Goes on with the room as its server has it, while `holdup` is "lost-epoch". */
  acceptLoss(): Promise<void> {
    return this.room.acceptLoss();
  }

  makeInvite(signal?: AbortSignal): Promise<void> {
    return this.request({ type: "invite" }, signal);
  }

  revokeInvite(signal?: AbortSignal): Promise<void> {
    return this.request({ type: "revoke" }, signal);
  }

  removeMember(memberId: string, signal?: AbortSignal): Promise<void> {
    return this.request({ type: "remove", memberId }, signal);
  }

  handOver(memberId: string, signal?: AbortSignal): Promise<void> {
    return this.request({ type: "hand-over", memberId }, signal);
  }

  wipe(signal?: AbortSignal): Promise<void> {
    return this.request({ type: "wipe" }, signal);
  }

  private request(action: AdminAction, signal?: AbortSignal): Promise<void> {
    const { admin, session } = this.room;
    return admin.submit(action, session?.socket, signal);
  }
}
