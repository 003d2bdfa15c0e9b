import { createContext, useContext } from "react";
import { createStore } from "zustand/vanilla";
import { toastFailure } from "../../components/overlays";
import type { InputRef } from "../../components/Field";
import type {
  Conversation,
  Messenger,
  RoomHandle,
  LocalRef,
} from "@alcove/client";

const HIGHLIGHT_MS = 1800;

/** What the parts of an open room share. It never changes, so rows stay memoised. */
export class Chat {
  readonly focus = createStore<{ highlighted: string | null }>(() => ({
    highlighted: null,
  }));
  readonly composer: { current: InputRef | null } = { current: null };
  private fading: ReturnType<typeof setTimeout> | undefined;

  constructor(
    readonly messenger: Messenger,
    readonly room: RoomHandle,
    readonly conversation: Conversation,
  ) {}

  react(ref: LocalRef, emoji: string): void {
    this.room.react(ref, emoji).catch(toastFailure);
  }

  reply(ref: LocalRef | null): void {
    this.room.draft.setReplyTo(ref).catch(toastFailure);
    // After a closing menu has given focus back to where it was opened from.
    setTimeout(() => this.composer.current?.focus(), 50);
  }

  goToLatest(): Promise<void> {
    return this.conversation.goToLatest().catch(toastFailure);
  }

  /** Jumps to a message and lights it up. `from` is the reply whose quote led there. */
  async show(ref: LocalRef, from?: LocalRef): Promise<void> {
    try {
      if (!(await this.conversation.jumpTo(ref, from))) return;
    } catch (error) {
      return toastFailure(error);
    }
    clearTimeout(this.fading);
    this.focus.setState({ highlighted: ref.id });
    this.fading = setTimeout(
      () => this.focus.setState({ highlighted: null }),
      HIGHLIGHT_MS,
    );
  }
}

export const ChatContext = createContext<Chat | null>(null);

export function useChat(): Chat {
  const chat = useContext(ChatContext);
  if (!chat) throw new Error("This part belongs inside a room.");
  return chat;
}
