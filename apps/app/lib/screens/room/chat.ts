import { createContext, useContext } from "react";
import { createStore } from "zustand/vanilla";
import { toastFailure } from "../../components/overlays";
import type { InputRef } from "../../components/Field";
import type {
  Conversation,
  Messenger,
  Room,
  RoomActions,
} from "@alcove/client";
import type { MessageRef } from "@alcove/protocol";

const HIGHLIGHT_MS = 1800;

interface Focus {
  highlighted: string | null;
  /** The replies that jumps to their quotes started from, oldest first. */
  trail: MessageRef[];
}

/** What the parts of an open room share. It never changes, so rows stay memoised. */
export class Chat {
  readonly focus = createStore<Focus>(() => ({ highlighted: null, trail: [] }));
  readonly composer: { current: InputRef | null } = { current: null };
  /** Set by the list. False if the row is not among those it holds. */
  reveal: (key: string | null) => boolean = () => false;
  private fading: ReturnType<typeof setTimeout> | undefined;

  constructor(
    readonly messenger: Messenger,
    readonly room: Room,
    readonly actions: RoomActions,
    readonly conversation: Conversation,
  ) {}

  react(ref: MessageRef, emoji: string): void {
    this.actions.react(ref, emoji).catch(toastFailure);
  }

  reply(ref: MessageRef | null): void {
    this.conversation.setReplyTo(ref).catch(toastFailure);
    // After a closing menu has given focus back to where it was opened from.
    setTimeout(() => this.composer.current?.focus(), 50);
  }

  async followQuote(original: MessageRef, reply: MessageRef): Promise<void> {
    if (await this.show(original))
      this.focus.setState(({ trail }) => ({ trail: [...trail, reply] }));
  }

  /** Back to the reply that the last jump came from, or to the latest message. */
  async goBack(): Promise<void> {
    const { trail } = this.focus.getState();
    this.focus.setState({ trail: trail.slice(0, -1) });
    await this.show(trail.at(-1) ?? null);
  }

  async goToLatest(): Promise<void> {
    this.focus.setState({ trail: [] });
    await this.show(null);
  }

  private async show(ref: MessageRef | null): Promise<boolean> {
    try {
      if (!this.reveal(ref?.id ?? null)) await this.conversation.jumpTo(ref);
    } catch (error) {
      toastFailure(error);
      return false;
    }
    clearTimeout(this.fading);
    this.focus.setState({ highlighted: ref?.id ?? null });
    if (ref)
      this.fading = setTimeout(
        () => this.focus.setState({ highlighted: null }),
        HIGHLIGHT_MS,
      );
    return true;
  }
}

export const ChatContext = createContext<Chat | null>(null);

export function useChat(): Chat {
  const chat = useContext(ChatContext);
  if (!chat) throw new Error("This part belongs inside a room.");
  return chat;
}
