import {
  createMutex,
  isRefusal,
  openSignal,
  sealSignal,
  toHex,
} from "@alcove/protocol";
import { deepEqual } from "fast-equals";
import { sealingKey } from "../room/send/seal";
import { Peer } from "./peer";
import type { Ports } from "../ports";
import type { Room } from "../room/room";
import type { RoomState } from "../room/store/state";
import type { RoomSession } from "../room/sync/session";
import type { Counters, PeerHost } from "./peer";
import type { Bytes, Caller, IceServer, SignalContent } from "@alcove/protocol";

export type CallEnd = "voice-full" | "elsewhere" | "not-member";

export interface CallHost extends Pick<
  PeerHost,
  "isMuted" | "isSoundOff" | "changed"
> {
  iceServers(): IceServer[];
  ended(cause: CallEnd): void;
}

/** This device's part in one room's mesh. Media outlives the link that signalled it. */
export class Call {
  readonly peers = new Map<string, Peer>();
  readonly me: Caller;
  private readonly ports: Ports;
  private readonly signals = createMutex();
  /** Call ids that said goodbye, which the server's list must not bring back. */
  private readonly departed = new Set<string>();
  /** By call id. The other side may keep its `Peer` while ours is made again. */
  private readonly counters = new Map<string, Counters>();
  private seatedOn: RoomSession | null = null;
  private isSeated = false;
  private isOver = false;
  private iceServers: IceServer[];

  constructor(
    readonly room: Room,
    readonly state: RoomState,
    readonly microphone: MediaStream | null,
    private readonly host: CallHost,
  ) {
    this.ports = room.context.ports;
    this.me = {
      memberId: state.me.id,
      callId: toHex(this.ports.crypto.random(16)),
    };
    this.iceServers = host.iceServers();
    room.store.listeners.add(this.update);
    room.onSignal = (from, sealed) =>
      void this.signals(() => this.receive(from, sealed)).catch(
        this.ports.report,
      );
  }

  /** Rejects if the room is full. */
  async takeSeat(session: RoomSession): Promise<void> {
    const isResuming = this.seatedOn !== null;
    this.seatedOn = session;
    this.isSeated = false;
    await session.socket.ask({
      type: "voice",
      roomId: this.room.id,
      callId: this.me.callId,
      isResuming,
    });
    this.isSeated = true;
    // The link may have dropped because the network changed.
    if (isResuming) this.restart();
    this.update();
  }

  /** Brings the mesh in line with the roster and with the server's list. */
  readonly update = (): void => {
    const { session } = this.room;
    const members = this.state.ledger.value.governance?.members ?? {};
    if (this.isOver) return;
    if (!members[this.me.memberId] || this.state.summary.value.refusal)
      return this.host.ended("not-member");
    const isCurrent =
      Boolean(session?.isLive) && session === this.seatedOn && this.isSeated;
    if (session?.isLive && this.seatedOn && session !== this.seatedOn)
      this.resume(session);
    const callers = (isCurrent && session?.callers) || [];
    const listed = new Map(
      callers.map((caller) => [caller.memberId, caller.callId]),
    );
    if ((listed.get(this.me.memberId) ?? this.me.callId) !== this.me.callId)
      return this.host.ended("elsewhere");

    for (const [memberId, peer] of this.peers) {
      const callId = listed.get(memberId);
      // After a restart the server's list is short, and audio that flows says more.
      const isGone = callId
        ? callId !== peer.caller.callId
        : isCurrent && !peer.isConnected;
      if (!isGone && !peer.hasLeft && members[memberId]) continue;
      if (peer.hasLeft) this.departed.add(peer.caller.callId);
      this.peers.delete(memberId);
      peer.close();
    }
    for (const caller of callers) {
      const { memberId, callId } = caller;
      if (
        members[memberId] &&
        memberId !== this.me.memberId &&
        !this.peers.has(memberId) &&
        !this.departed.has(callId)
      )
        this.peers.set(memberId, this.connect(caller));
    }
    if (!deepEqual(this.iceServers, this.host.iceServers())) this.restart();
    this.host.changed();
  };

  close(): void {
    this.isOver = true;
    this.room.store.listeners.delete(this.update);
    this.room.onSignal = null;
    for (const peer of this.peers.values()) {
      peer.send({ type: "bye" });
      peer.close();
    }
    if (this.microphone) this.ports.audio.closeMicrophone(this.microphone);
    const leave = {
      type: "voice",
      roomId: this.room.id,
      callId: null,
      isResuming: false,
    } as const;
    this.room.session?.socket.ask(leave).catch(() => undefined);
  }

  private restart(): void {
    this.iceServers = this.host.iceServers();
    for (const peer of this.peers.values()) {
      peer.announce();
      peer.restart();
    }
  }

  private resume(session: RoomSession): void {
    this.takeSeat(session).catch((error: unknown) => {
      const isMine = session.callers.some(
        ({ memberId }) => memberId === this.me.memberId,
      );
      if (!this.isOver && isRefusal(error, "voice-full"))
        this.host.ended(isMine ? "elsewhere" : "voice-full");
    });
  }

  private connect(caller: Caller): Peer {
    const counters = this.counters.get(caller.callId) ?? { sent: 0, heard: 0 };
    this.counters.set(caller.callId, counters);
    const isOfferer = this.me.memberId < caller.memberId;
    return new Peer(this.peerHost(), caller, isOfferer, counters);
  }

  private peerHost(): PeerHost {
    const { ports, microphone } = this;
    return {
      ...this.host,
      ports,
      microphone,
      changed: this.update,
      send: (to, content) => this.send(to, content),
    };
  }

  private send(to: Caller, content: SignalContent): void {
    const { id: roomId, session } = this.room;
    const epoch = sealingKey(this.state);
    if (!epoch || !session?.isLive) return;
    const sealed = sealSignal(
      this.ports.crypto,
      this.state.me,
      { roomId, from: this.me, to },
      epoch,
      content,
    );
    session.socket
      .ask({ type: "signal", roomId, to: to.memberId, sealed })
      .catch(() => undefined);
  }

  private async receive(memberId: string, sealed: Bytes): Promise<void> {
    // The join or key change that it rests on may be waiting to be applied.
    await this.room.store.read(() => undefined);
    if (!this.peers.has(memberId)) this.update();
    const { ledger } = this.state;
    const [peer, member] = [
      this.peers.get(memberId),
      ledger.value.governance?.members[memberId],
    ];
    if (!peer || !member || this.isOver) return;
    const route = { roomId: this.room.id, from: peer.caller, to: this.me };
    const keyFor = (number: number) =>
      ledger.keysNumbered(number).at(-1) ?? null;
    const content = await openSignal(
      this.ports.crypto,
      member.signingKey,
      route,
      keyFor,
      sealed,
    );
    if (content) peer.receive(content);
  }
}
