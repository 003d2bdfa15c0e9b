import type { Clock } from "../scheduling";
import type { Bytes, Primitives } from "@alcove/protocol";

export interface DiskChange {
  shelf: string;
  name: string;
  /** Null removes the value. */
  value: Bytes | null;
}

/** Holds sealed bytes on named shelves. Calls take effect in order. */
export interface Disk {
  read(shelf: string, name: string): Promise<Bytes | undefined>;
  /**
   * All or nothing: a write that rejects never lands. With `erase`, replaced
   * values should leave no copy.
   */
  write(changes: DiskChange[], erase: boolean): Promise<void>;
  destroy(shelf: string): Promise<void>;
  destroyAll(): Promise<void>;
}

/** Small values under a key that never leaves the device. */
export interface SecretStore {
  get(name: string): Promise<string | null>;
  set(name: string, value: string): Promise<void>;
  remove(name: string): Promise<void>;
}

/** Values that are read and written at once, even as a page unloads. */
interface Notes {
  getItem(name: string): string | null;
  setItem(name: string, value: string): void;
  removeItem(name: string): void;
}

/** Wakes the app for news. It never carries content, a room or a name. */
export interface PushGateway {
  register(token: string): Promise<void>;
  /** Returns the way to stop listening. */
  onWake(handler: () => void): () => void;
  /** The running client has itself seen an unread message arrive. */
  wake(): void;
}

export interface Biometrics {
  isAvailable(): Promise<boolean>;
  /** Prompts, and says whether the owner is present. */
  confirm(): Promise<boolean>;
  keep(value: string): Promise<void>;
  /** Prompts. Null if enrolment has changed; rejects if the user declines. */
  fetch(): Promise<string | null>;
  forget(): Promise<void>;
}

export interface Socket {
  send(frame: Bytes): void;
  close(): void;
}

export interface SocketHandlers {
  frame(frame: Bytes): void;
  closed(): void;
}

export interface Source {
  size: number;
  read(start: number, length: number): Promise<Bytes>;
  close(): void;
}

export interface Sink {
  write(bytes: Bytes): Promise<unknown>;
  close(): Promise<unknown>;
  /** Leaves nothing behind. */
  abort(): Promise<unknown>;
}

export interface FilePlace {
  folder: string;
  name: string;
}

export interface Transfer {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress(bytes: number): void;
}

export interface HttpRequest {
  method: string;
  url: string;
  headers?: Record<string, string>;
  body?: Bytes;
  timeoutMs: number;
  signal?: AbortSignal;
}

export interface HttpAnswer {
  status: number;
  body: Bytes;
}

/** Holds encrypted attachments, and moves them without loading them whole. */
export interface Files {
  create(place: FilePlace): Promise<Sink>;
  open(place: FilePlace): Promise<Source | null>;
  list(folder: string): Promise<string[]>;
  remove(place: FilePlace): Promise<void>;
  removeAll(): Promise<void>;
  upload(place: FilePlace, transfer: Transfer): Promise<HttpAnswer>;
  /** Resolves with the HTTP status. Only a 200 leaves a file. */
  download(place: FilePlace, transfer: Transfer): Promise<number>;
}

export type AudioOutput = "speaker" | "earpiece";

export interface Meter {
  /** The recent peak, from 0 to 1. */
  level(): number;
  stop(): void;
}

/** WebRTC, in the shape that browsers and react-native-webrtc share. */
export interface Audio {
  /** False in a browser that lacks WebRTC, or has it turned off. */
  canCall: boolean;
  /** Null if the microphone is denied or absent. */
  openMicrophone(): Promise<MediaStream | null>;
  closeMicrophone(microphone: MediaStream): void;
  /** Null where only a connection's statistics tell how loud the microphone is. */
  meter: ((microphone: MediaStream) => Meter) | null;
  createConnection(configuration: RTCConfiguration): RTCPeerConnection;
  /** Returns the way to stop it. A browser may hold the sound back until the next tap. */
  play(
    track: MediaStreamTrack,
    onHeldBack: (isHeldBack: boolean) => void,
  ): () => void;
  /** Keeps the call going in the background. Returns the way to end that. */
  begin(hasMicrophone: boolean): Promise<() => void>;
  /** Null where the output cannot be chosen. */
  route: ((output: AudioOutput) => void) | null;
}

export const DEFAULT_PACE = {
  heartbeatMs: 10_000,
  firstRetryMs: 250,
  longestRetryMs: 15_000,
  requestTimeoutMs: 10_000,
  adminTimeoutMs: 15_000,
  joinsQuietMs: 5000,
  draftSaveMs: 250,
  receiptBatchMs: 700,
  backupBatchMs: 3000,
  backupPollMs: 30_000,
  voiceRetryMs: 7000,
};

export interface Ports {
  crypto: Primitives;
  disk: Disk;
  secrets: SecretStore;
  biometrics: Biometrics;
  files: Files;
  audio: Audio;
  notes: Notes;
  push: PushGateway;
  /** Resolves with any status, and rejects if there was no answer. */
  http(request: HttpRequest): Promise<HttpAnswer>;
  openSocket(url: string, handlers: SocketHandlers): Socket;
  clock: Clock;
  pace: typeof DEFAULT_PACE;
  /** Takes failures that no caller is waiting for. */
  report(error: unknown): void;
}
