import { createMutex } from "@alcove/protocol";
import { Loudness } from "./loudness";
import type { Ports } from "../ports";
import type { Levels } from "./loudness";
import type { Caller, SignalBody, SignalContent } from "@alcove/protocol";

// In ticks of the watchdog.
const TICKS_BEFORE_FAILURE = 2;
const MOST_PATIENCE = 4;

type Description = Extract<SignalBody, { sdp: string }>;

/** Of the signals to and from one call id. They outlast a connection, which may be made again. */
export interface Counters {
  sent: number;
  heard: number;
}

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
 *
 * A new round discards the one under way, and slow looks the same as lost. So
 * an unanswered offer is only repeated, and the watchdog starts a new round
 * only once both descriptions are in and nothing more has happened.
 */
export class Peer {
  isMuted = false;
  hasLeft = false;
  isHeldBack = false;
  private ticksUnconnected = 0;
  /** Ticks since a description or a candidate was last made or taken. */
  private ticksIdle = 0;
  /** How many whole idle ticks a round is given. */
  private patience = 1;
  private queuedSteps = 0;
  private isAwaitingAnswer = false;
  private isClosed = false;
  /** The last one offered, or answered. */
  private round = 0;
  private hasHeard = false;
  private track: MediaStreamTrack | undefined;
  private measuring: Promise<Levels> | undefined;
  private stopPlaying = () => {};
  private readonly connection: RTCPeerConnection;
  private readonly loudness = new Loudness();
  private readonly mutex = createMutex();
  private readonly watchdog: ReturnType<typeof setInterval>;

  constructor(
    private readonly host: PeerHost,
    readonly caller: Caller,
    private readonly isOfferer: boolean,
    private readonly counters: Counters = { sent: 0, heard: 0 },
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
      this.act(async () => {
        this.send({ type: "candidate", candidate, sdpMid, sdpMLineIndex });
        this.ticksIdle = 0;
      });
    };
    connection.ontrack = ({ track }) => {
      this.stopPlaying();
      // On a phone an earlier track would play on, beyond "Sound off".
      if (this.track) this.track.enabled = false;
      this.track = track;
      this.stopPlaying = ports.audio.play(track, (isHeldBack) => {
        this.isHeldBack = isHeldBack;
        host.changed();
      });
      this.applySound();
    };
    connection.onconnectionstatechange = () => {
      if (this.isConnected) [this.ticksUnconnected, this.patience] = [0, 1];
      host.changed();
    };
    // A lost signal, or a wrong TURN password, never shows as "failed".
    this.watchdog = setInterval(() => this.tick(), ports.pace.voiceRetryMs);
    if (isOfferer) this.restart();
    else this.announce();
  }

  get isConnected(): boolean {
    return this.connection.connectionState === "connected";
  }

  get hasFailed(): boolean {
    return this.ticksUnconnected >= TICKS_BEFORE_FAILURE;
  }

  receive({ counter, body }: SignalContent): void {
    // A server could replay an old "unmuted".
    if (counter <= this.counters.heard) return;
    this.counters.heard = counter;
    if (!this.hasHeard) this.announce();
    this.hasHeard = true;
    this.act(() => this.handle(body));
  }

  /** Looks for a path again, with the ICE servers of this moment. */
  restart(): void {
    this.act(async () => {
      const { connection } = this;
      this.ticksIdle = 0;
      connection.setConfiguration({ iceServers: this.host.iceServers() });
      if (!this.isOfferer) return this.send({ type: "restart" });
      const offer = await connection.createOffer({
        iceRestart: this.round > 0,
      });
      await connection.setLocalDescription(offer);
      this.isAwaitingAnswer = true;
      // Unlike any round of an earlier connection to them.
      this.round = this.counters.sent + 1;
      this.send({ type: "offer", round: this.round, sdp: offer.sdp ?? "" });
    });
  }

  announce(): void {
    this.send({ type: "state", isMuted: this.host.isMuted() });
  }

  applySound(): void {
    if (this.track) this.track.enabled = !this.host.isSoundOff();
  }

  /** How loud they and we have been since the last call. */
  async levels(): Promise<Levels> {
    if (!this.isConnected) return { theirs: 0, ours: 0 };
    // On a busy device, requests would pile up in front of the negotiation.
    return (this.measuring ??= this.connection
      .getStats()
      .then((report) => this.loudness.read(report))
      .finally(() => (this.measuring = undefined)));
  }

  close(): void {
    this.isClosed = true;
    clearInterval(this.watchdog);
    this.stopPlaying();
    this.connection.close();
  }

  send(body: SignalBody): void {
    this.host.send(this.caller, { counter: ++this.counters.sent, body });
  }

  private tick(): void {
    if (!this.isConnected) {
      this.ticksUnconnected++;
      this.host.changed();
    }
    if (this.queuedSteps > 0 || this.isClosed) return;
    // The other side asks only if the offerer's own watchdog seems to sleep.
    const patience = this.isOfferer ? this.patience : 2 * MOST_PATIENCE;
    const isOverdue = this.ticksIdle++ >= patience;
    if (this.isAwaitingAnswer) this.repeatDescription();
    else if (isOverdue && !this.isConnected) {
      this.patience = Math.min(2 * this.patience, MOST_PATIENCE);
      this.restart();
    }
  }

  /** By now it lists the candidates too, which may have been lost with it. */
  private repeatDescription(): void {
    this.send({
      type: this.isOfferer ? "offer" : "answer",
      round: this.round,
      sdp: this.connection.localDescription?.sdp ?? "",
    });
  }

  private async handle(body: SignalBody): Promise<void> {
    if (body.type === "state") this.isMuted = body.isMuted;
    else if (body.type === "bye") this.hasLeft = true;
    else if (body.type === "candidate") {
      // iOS takes a null `sdpMid` for a string, and throws natively.
      await this.connection.addIceCandidate({
        ...body,
        sdpMid: body.sdpMid ?? undefined,
      });
      this.ticksIdle = 0;
    } else if (body.type === "restart" && this.isOfferer) {
      if (this.isAwaitingAnswer) this.repeatDescription();
      else this.restart();
    } else if (body.type === "answer") await this.takeAnswer(body);
    else if (body.type === "offer" && !this.isOfferer)
      await this.takeOffer(body);
    this.host.changed();
  }

  private async takeOffer(offer: Description): Promise<void> {
    const { connection } = this;
    const { round } = offer;
    let sdp = "";
    if (round === this.round) this.repeatDescription();
    else
      try {
        await connection.setRemoteDescription(offer);
        const answer = await connection.createAnswer();
        await connection.setLocalDescription(answer);
        [this.round, sdp] = [round, answer.sdp ?? ""];
      } finally {
        // An empty answer ends the wait for a round that cannot work.
        this.send({ type: "answer", round, sdp });
        this.announce();
      }
    this.ticksIdle = 0;
  }

  private async takeAnswer(answer: Description): Promise<void> {
    if (!this.isAwaitingAnswer || answer.round !== this.round) return;
    this.isAwaitingAnswer = false;
    // With each round, since their side may have been made afresh.
    this.announce();
    if (answer.sdp) await this.connection.setRemoteDescription(answer);
    this.ticksIdle = 0;
  }

  /** A step that WebRTC rejects is made good by the watchdog's next round. */
  private act(step: () => Promise<void>): void {
    // On Android, an offer made or taken on a closed connection crashes the app.
    const unlessClosed = async () => (this.isClosed ? undefined : step());
    this.queuedSteps++;
    void this.mutex(unlessClosed)
      .catch(() => undefined)
      .then(() => this.queuedSteps--);
  }
}
