import { createMutex } from "@alcove/protocol";
import type { Ports } from "../ports";
import type { Caller, SignalBody, SignalContent } from "@alcove/protocol";

const TRIES_BEFORE_FAILURE = 2;

export interface PeerHost {
  ports: Ports;
  microphone: MediaStream | null;
  iceServers(): RTCIceServer[];
  isMuted(): boolean;
  isSoundOff(): boolean;
  send(to: Caller, content: SignalContent): void;
  changed(): void;
}

/**
 * The connection to one other caller. Only the side with the lower member id
 * ever offers, and the other asks it to, so two offers can never cross.
 */
export class Peer {
  isMuted = false;
  hasLeft = false;
  /** Rounds of negotiation that have led nowhere. */
  private fruitless = 0;
  private isClosed = false;
  private round = 0;
  private sent = 0;
  private heard = 0;
  private track: MediaStreamTrack | undefined;
  private stopPlaying = () => {};
  private readonly connection: RTCPeerConnection;
  private readonly mutex = createMutex();
  private readonly watchdog: ReturnType<typeof setInterval>;

  constructor(
    private readonly host: PeerHost,
    readonly caller: Caller,
    private readonly isOfferer: boolean,
  ) {
    const { ports, microphone } = host;
    const connection = (this.connection = ports.audio.createConnection({
      iceServers: host.iceServers(),
    }));
    const [own] = microphone?.getAudioTracks() ?? [];
    if (microphone && own) connection.addTrack(own, microphone);
    else if (isOfferer)
      connection.addTransceiver("audio", { direction: "recvonly" });

    connection.onicecandidate = ({ candidate: found }) => {
      if (!found) return;
      const { candidate, sdpMid = null, sdpMLineIndex = null } = found;
      // In turn, so that it follows the description that it belongs to.
      this.act(async () =>
        this.send({ type: "candidate", candidate, sdpMid, sdpMLineIndex }),
      );
    };
    connection.ontrack = ({ track }) => {
      this.stopPlaying();
      // On a phone an earlier track would play on, beyond "Sound off".
      if (this.track) this.track.enabled = false;
      this.track = track;
      this.stopPlaying = ports.audio.play(track);
      this.applySound();
    };
    connection.onconnectionstatechange = () => {
      if (this.isConnected) this.fruitless = 0;
      host.changed();
    };
    // A lost signal, or a wrong TURN password, never shows as "failed".
    this.watchdog = setInterval(() => {
      if (this.isConnected) return;
      // A restart abandons the round under way, so a slow line needs ever longer.
      if (++this.fruitless <= 2 || this.fruitless % 4 === 0) this.restart();
      host.changed();
    }, ports.pace.voiceRetryMs);
    if (isOfferer) this.restart();
    else this.announce();
  }

  get isConnected(): boolean {
    return this.connection.connectionState === "connected";
  }

  get hasFailed(): boolean {
    return this.fruitless >= TRIES_BEFORE_FAILURE;
  }

  receive({ counter, body }: SignalContent): void {
    // A server could replay an old "unmuted".
    if (counter <= this.heard) return;
    const isFirst = this.heard === 0;
    this.heard = counter;
    if (isFirst) this.announce();
    this.act(() => this.handle(body));
  }

  /** Looks for a path again, with the ICE servers of this moment. */
  restart(): void {
    this.act(async () => {
      const { connection } = this;
      connection.setConfiguration({ iceServers: this.host.iceServers() });
      if (!this.isOfferer) return this.send({ type: "restart" });
      const offer = await connection.createOffer({
        iceRestart: this.round > 0,
      });
      await connection.setLocalDescription(offer);
      this.send({ type: "offer", round: ++this.round, sdp: offer.sdp ?? "" });
    });
  }

  announce(): void {
    this.send({ type: "state", isMuted: this.host.isMuted() });
  }

  applySound(): void {
    if (this.track) this.track.enabled = !this.host.isSoundOff();
  }

  /** How loud they are, and how loud we are, from 0 to 1. */
  async levels(): Promise<{ theirs: number; ours: number }> {
    const levels = { theirs: 0, ours: 0 };
    (await this.connection.getStats()).forEach(
      ({ type, audioLevel = 0 }: { type: string; audioLevel?: number }) => {
        if (type === "inbound-rtp") levels.theirs = audioLevel;
        if (type === "media-source") levels.ours = audioLevel;
      },
    );
    return levels;
  }

  close(): void {
    this.isClosed = true;
    clearInterval(this.watchdog);
    this.stopPlaying();
    this.connection.close();
  }

  send(body: SignalBody): void {
    this.host.send(this.caller, { counter: ++this.sent, body });
  }

  private async handle(body: SignalBody): Promise<void> {
    const { connection } = this;
    if (body.type === "state") this.isMuted = body.isMuted;
    else if (body.type === "bye") this.hasLeft = true;
    else if (body.type === "candidate")
      // iOS takes a null `sdpMid` for a string, and throws natively.
      await connection.addIceCandidate({
        ...body,
        sdpMid: body.sdpMid ?? undefined,
      });
    else if (body.type === "restart" && this.isOfferer) this.restart();
    else if (
      body.type === "answer" &&
      this.isOfferer &&
      body.round === this.round
    )
      await connection.setRemoteDescription(body);
    else if (body.type === "offer" && !this.isOfferer) {
      await connection.setRemoteDescription(body);
      const answer = await connection.createAnswer();
      await connection.setLocalDescription(answer);
      this.send({ type: "answer", round: body.round, sdp: answer.sdp ?? "" });
    }
    this.host.changed();
  }

  /** A step that WebRTC rejects is made good by the watchdog's next round. */
  private act(step: () => Promise<void>): void {
    // On Android, an offer made or taken on a closed connection crashes the app.
    const unlessClosed = async () => (this.isClosed ? undefined : step());
    this.mutex(unlessClosed).catch(() => undefined);
  }
}
