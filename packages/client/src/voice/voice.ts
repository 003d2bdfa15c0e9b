import { LIMITS, Refusal } from "@alcove/protocol";
import { deepEqual } from "fast-equals";
import { createStore } from "zustand/vanilla";
import { ClientError } from "../errors";
import { Call } from "./call";
import { orderIceServers } from "./iceServers";
import type { AudioOutput, Meter, Ports } from "../ports";
import type { Room } from "../room/room";
import type { CallEnd } from "./call";
import type { IceServer } from "@alcove/protocol";

const LEVELS_EVERY_MS = 250;
const SPEAKING_LEVEL = 0.02;
/** Keeps a ring from flickering between words. */
const SPEAKING_HOLD_MS = 700;

export interface Participant {
  id: string;
  name: string;
  isMe: boolean;
  isMuted: boolean;
  isSpeaking: boolean;
  connection: "connecting" | "connected" | "failed";
}

interface CallView {
  /** The room whose call this device is in. */
  roomId: string | null;
  participants: Participant[];
  isListenOnly: boolean;
  isMuted: boolean;
  isSoundOff: boolean;
  /** The browser plays someone's sound only after the next tap. */
  isHeldBack: boolean;
  output: AudioOutput;
  /** Why the last call ended, unless the user left it. */
  ended: { roomId: string; cause: CallEnd } | null;
}

const IDLE: CallView = {
  roomId: null,
  participants: [],
  isListenOnly: false,
  isMuted: false,
  isSoundOff: false,
  isHeldBack: false,
  output: "speaker",
  ended: null,
};

interface VoiceContext {
  room(id: string): Room | undefined;
  ownIceServers(): IceServer[];
}

/** The one call that this device can be in, and its controls. */
export class Voice {
  readonly store = createStore<CallView>(() => IDLE);
  private call: Call | null = null;
  private attempt = 0;
  private cleanups: (() => void)[] = [];
  private readonly spokeAt = new Map<string, number>();

  constructor(
    private readonly ports: Ports,
    private readonly context: VoiceContext,
  ) {}

  /** Resolves with false, and joins nothing, if the microphone is wanted and denied. */
  async join(roomId: string, { isListenOnly = false } = {}): Promise<boolean> {
    const { ports, context } = this;
    const room = context.room(roomId);
    if (!room) throw new ClientError("closed");
    const state = await room.store.state();
    const others =
      room.session?.callers.filter(
        ({ memberId }) => memberId !== state.me.id,
      ) ?? [];
    if (!room.session?.isLive) throw new ClientError("unreachable");
    if (others.length >= LIMITS.voiceSeats) throw new Refusal("voice-full");
    this.leave();
    const attempt = this.attempt;
    const { stunPort } = await state.rest().health();
    const microphone = isListenOnly ? null : await ports.audio.openMicrophone();
    if (!microphone && !isListenOnly) return false;
    if (attempt !== this.attempt) {
      if (microphone) ports.audio.closeMicrophone(microphone);
      return true;
    }

    const call = (this.call = new Call(room, state, microphone, {
      iceServers: () =>
        orderIceServers(
          context.ownIceServers(),
          state.ledger.value.settings.ice,
          room.server,
          stunPort,
        ),
      isMuted: () => this.store.getState().isMuted,
      isSoundOff: () => this.store.getState().isSoundOff,
      changed: () => this.publish(),
      ended: (cause) => {
        this.leave();
        this.store.setState({ ended: { roomId: room.id, cause } });
      },
    }));
    this.store.setState({ isListenOnly, isMuted: isListenOnly });
    try {
      await call.takeSeat(room.session);
      const end = await ports.audio.begin(!isListenOnly);
      if (this.call !== call) end();
      else this.keepUp(call, end);
    } catch (error) {
      if (this.call === call) this.leave();
      throw error;
    }
    return true;
  }

  leave(): void {
    this.attempt++;
    this.call?.close();
    this.call = null;
    for (const cleanup of this.cleanups.splice(0)) cleanup();
    this.spokeAt.clear();
    this.store.setState(IDLE);
  }

  leaveRoom(roomId: string): void {
    if (this.call?.room.id === roomId) this.leave();
  }

  /** Call when the link or this identity's ICE servers have changed. */
  refresh(): void {
    this.call?.update();
  }

  setMuted(isMuted: boolean): void {
    const microphone = this.call?.microphone;
    if (!microphone) return;
    for (const track of microphone.getAudioTracks()) track.enabled = !isMuted;
    this.store.setState({ isMuted });
    for (const peer of this.call?.peers.values() ?? []) peer.announce();
    this.publish();
  }

  setSoundOff(isSoundOff: boolean): void {
    this.store.setState({ isSoundOff });
    for (const peer of this.call?.peers.values() ?? []) peer.applySound();
  }

  setOutput(output: AudioOutput): void {
    this.ports.audio.route?.(output);
    this.store.setState({ output });
  }

  private keepUp(call: Call, end: () => void): void {
    this.cleanups.push(end);
    const meter = call.microphone && this.ports.audio.meter?.(call.microphone);
    const listening = setInterval(
      () => void this.listen(call, meter),
      LEVELS_EVERY_MS,
    );
    this.cleanups.push(() => {
      clearInterval(listening);
      meter?.stop();
    });
    this.setOutput("speaker");
  }

  private async listen(call: Call, meter?: Meter | null): Promise<void> {
    const now = this.ports.clock.elapsed();
    const note = (memberId: string, level = 0) => {
      if (level > SPEAKING_LEVEL) this.spokeAt.set(memberId, now);
    };
    note(call.me.memberId, meter?.level());
    const measure = Array.from(call.peers, async ([memberId, peer]) => {
      const { theirs, ours } = await peer.levels();
      note(memberId, theirs);
      note(call.me.memberId, ours);
    });
    await Promise.allSettled(measure);
    this.publish();
  }

  private publish(): void {
    const { call } = this;
    if (!call) return;
    const now = this.ports.clock.elapsed();
    const describe = (id: string, isMuted: boolean) => ({
      id,
      name: call.state.ledger.names[id] ?? "",
      isMe: id === call.me.memberId,
      isMuted,
      isSpeaking:
        !isMuted &&
        now - (this.spokeAt.get(id) ?? -Infinity) < SPEAKING_HOLD_MS,
    });
    const view = this.store.getState();
    const participants: Participant[] = [
      {
        ...describe(call.me.memberId, view.isMuted),
        connection: "connected",
      },
      ...Array.from(call.peers, ([id, peer]): Participant => {
        const connection = peer.isConnected
          ? "connected"
          : peer.hasFailed
            ? "failed"
            : "connecting";
        return {
          ...describe(id, peer.isMuted),
          connection,
        };
      }),
    ];
    if (!deepEqual(participants, view.participants))
      this.store.setState({ roomId: call.room.id, participants });
    const isHeldBack = [...call.peers.values()].some((it) => it.isHeldBack);
    if (isHeldBack !== view.isHeldBack) this.store.setState({ isHeldBack });
  }
}
