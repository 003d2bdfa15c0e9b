import { createMutex } from "@alcove/protocol";
import { deepEqual } from "fast-equals";
import { createStore } from "zustand/vanilla";
import { Attachments } from "../files/attachments";
import { ClientError } from "../problems";
import { save } from "../store/shelf";
import { sweep } from "./content";
import { describeRoom } from "./info";
import { displayNames } from "./names";
import { findPreview } from "./preview";
import { moveMarker } from "./reading";
import { RoomSession } from "./session";
import { loadRoomState } from "./state";
import type { Link } from "../net/link";
import type { Rest } from "../net/rest";
import type { Ports } from "../ports";
import type { Cell, Shelf } from "../store/shelf";
import type { RoomInfo } from "./info";
import type { Summary } from "./model";
import type { Names } from "./names";
import type { RoomState, Surroundings } from "./state";
import type { Bytes, RefusalCode } from "@alcove/protocol";

/** The pages around the reader. */
const CACHED_CELLS = 150;

export interface RoomHost extends Surroundings {
  rest(): Rest;
  creationToken(): unknown;
  /** The app is in front and unlocked. */
  isAttended(): boolean;
  changed(): void;
  /** An unread message has arrived live. */
  announce(): void;
  confirmJoined(seq: number): Promise<void>;
}

export type Observer = (state: RoomState) => Promise<void> | void;

/** One room on this device: its stored state, and the lock that guards it. */
export class Room {
  readonly ports: Ports;
  readonly info = createStore<RoomInfo | null>(() => null);
  /** Run after each change, while the lock is still held. */
  readonly observers = new Set<Observer>();
  /** Why each of the admin's aims was given up. */
  readonly abandoned = new Map<string, Error>();
  readonly attachments = new Attachments(this);
  /** Set while this device is in the room's call. */
  onSignal: ((from: string, sealed: Bytes) => void) | null = null;
  session: RoomSession | null = null;
  names: Names = {};
  viewers = 0;
  private loading: Promise<RoomState> | undefined;
  private isClosed = false;
  private hasUnsaved = false;
  private readonly mutex = createMutex();

  constructor(
    readonly id: string,
    readonly server: string,
    readonly host: RoomHost,
    private readonly home: Shelf,
    readonly summary: Cell<Summary>,
  ) {
    this.ports = host.ports;
  }

  get isShown(): boolean {
    return this.viewers > 0 && this.host.isAttended();
  }

  /** Loaded on first use, so that the room list needs summaries only. */
  state(): Promise<RoomState> {
    return (this.loading ??= loadRoomState(this.host, this.home, this.id).then(
      (state) => {
        this.names = displayNames(state.ledger.value);
        this.info.setState(describeRoom(state, this.names), true);
        return state;
      },
    ));
  }

  /** Runs `work` alone. The next `transact` saves and shows what it changed. */
  applyUnsaved(work: (state: RoomState) => Promise<void>): Promise<void> {
    return this.alone((state) => {
      this.hasUnsaved = true;
      return work(state);
    });
  }

  /** Runs `work` alone, and saves all that it changed in one write. */
  transact<T>(
    work: (state: RoomState) => Promise<T> | T,
    manner?: "quietly",
  ): Promise<T> {
    return this.alone(async (state) => {
      await sweep(state);
      const result = await work(state);
      await sweep(state);
      const isLoud = !manner || this.hasUnsaved || state.history.hasErased;
      this.hasUnsaved = false;
      if (isLoud) await this.derive(state);
      const hasNewLedger = state.ledger.isChanged;
      await this.save(state);
      if (hasNewLedger) this.noteInBackup(state);
      if (isLoud) await this.publish(state);
      return result;
    });
  }

  /** Resolves after the first change that leaves `isSo` true. */
  async until(isSo: (state: RoomState) => boolean): Promise<void> {
    if (isSo(await this.state())) return;
    await new Promise<void>((resolve) => {
      const observer: Observer = (state) => {
        if (!isSo(state)) return;
        this.observers.delete(observer);
        resolve();
      };
      this.observers.add(observer);
    });
  }

  connect(link: Link, failures = 0): void {
    this.session?.end();
    if (!this.isClosed) this.session = new RoomSession(this, link, failures);
  }

  /** For changes outside the room's own state that its screen shows. */
  redraw(): void {
    if (this.viewers > 0 && !this.isClosed)
      this.transact(() => undefined).catch(this.ports.report);
  }

  /** Sends whatever has become due. */
  poke(): void {
    if (this.session?.isLive) void this.session.courier.run();
  }

  /** The room turns read-only. Nothing is erased on the server's word. */
  async refuse(code: RefusalCode): Promise<void> {
    if (this.isClosed) return;
    await this.transact(({ summary }) => {
      // A room that the server would not found is offered to it again later.
      const { entrance } = summary.value;
      Object.assign(summary.edit(), {
        refusal: code,
        entrance: entrance?.by === "founding" ? entrance : null,
      });
    });
  }

  /** With receipts off, the marker reaches my other devices by the backup. */
  async adoptBackup(): Promise<void> {
    const read = this.host.backupEntry()?.read;
    if (
      read &&
      !this.isClosed &&
      read.seq > (this.summary.value.read?.seq ?? 0)
    )
      await this.transact((state) => moveMarker(state, read));
    this.poke();
  }

  close(): Promise<void> {
    this.session?.end();
    return this.mutex(async () => void (this.isClosed = true));
  }

  async erase(): Promise<void> {
    const { summary, ledger, outbox, markers, draft, agenda } =
      await this.state();
    await this.close();
    const { history, discarded } = summary.value;
    for (const cell of [summary, ledger, outbox, markers, draft, agenda])
      cell.remove();
    await save(this.ports, [this.home], { erase: true });
    for (const id of [history.id, ...discarded])
      await this.ports.disk.destroy(id);
    await this.attachments.keepOnly([]);
  }

  private alone<T>(work: (state: RoomState) => Promise<T>): Promise<T> {
    return this.mutex(async () => {
      const state = await this.state();
      if (this.isClosed) throw new ClientError("read-only");
      return work(state);
    });
  }

  private async derive(state: RoomState): Promise<void> {
    const { summary, ledger, outbox, history } = state;
    const hasSettings = () => outbox.value.some(({ body }) => "value" in body);
    if (ledger.isChanged) this.names = displayNames(ledger.value);
    if (ledger.isChanged || (outbox.isChanged && hasSettings())) {
      const info = describeRoom(state, this.names);
      this.info.setState(info, true);
      const isOut = info && !info.members.some((member) => member.isMe);
      if (info && ledger.value.epochs.some((epoch) => epoch.key))
        Object.assign(summary.edit(), { title: info.title, kind: info.kind });
      if (isOut && this.session?.isLive) summary.edit().refusal = "not-member";
    }
    if (this.home.changed.size + history.shelf.changed.size === 0) return;
    const preview = await findPreview(state, this.names);
    if (!deepEqual(preview, summary.value.preview))
      summary.edit().preview = preview;
  }

  private async save({ summary, history, outbox }: RoomState): Promise<void> {
    // The summary holds the history's key, so it is never saved after it.
    if (history.shelf.changed.size > 0) summary.edit();
    const erase = history.hasErased;
    const { slices } = this.host;
    await save(this.ports, [this.home, history.shelf], { erase, slices });
    history.hasErased = false;
    history.shelf.shrink(CACHED_CELLS);
    for (const name of summary.value.discardedFiles)
      await this.attachments.discard(name);
    if (summary.value.discardedFiles.length > 0)
      summary.edit().discardedFiles = [];
    if (summary.value.discarded.length === 0) return;
    await this.attachments.keepOnly(outbox.value.map(({ body }) => body));
    for (const id of summary.value.discarded) await this.ports.disk.destroy(id);
    summary.edit().discarded = [];
  }

  private async publish(state: RoomState): Promise<void> {
    for (const observer of this.observers) await observer(state);
    this.host.changed();
    this.poke();
  }

  private noteInBackup({ ledger, summary }: RoomState): void {
    const { governance, epochs } = ledger.value;
    const key = epochs.at(-1)?.key;
    const adminLink = governance?.succession.at(-1)?.signature;
    if (!governance || !key || !adminLink) return;
    const { number, hash } = governance;
    const { title, controlCursor: seq } = summary.value;
    const isRenamed = title !== this.host.backupEntry()?.title.text;
    this.host
      .note({
        anchor: { number, hash, key, adminLink },
        ...(isRenamed && { title: { seq, text: title ?? "" } }),
      })
      .catch(this.ports.report);
  }
}
