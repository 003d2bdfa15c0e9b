import { deepEqual } from "fast-equals";
import { createStore } from "zustand/vanilla";
import { ClientError, storageCode } from "../errors";
import { Alarm, retryDelay } from "../scheduling";
import { noteForRestore, syncMarker } from "./backupNotes";
import { Attachments } from "./files/attachments";
import { Transfers } from "./files/transfers";
import { listingOf, summarize } from "./listing";
import { AdminQueue } from "./send/adminQueue";
import { ContentReturn } from "./send/contentReturn";
import { SendQueue } from "./send/queue";
import { Uploads } from "./send/uploads";
import { forgoAnchor } from "./store/anchor";
import { RoomStore } from "./store/roomStore";
import { Summary } from "./store/summary";
import { RoomSession } from "./sync/session";
import { describeRoom, holdupOf, pendingChanges, permissionsOf } from "./view";
import type { StorageCode } from "../errors";
import type { SocketSession } from "../net/socketSession";
import type { SealedStore } from "../store/sealedStore";
import type { RoomContext } from "./context";
import type { RoomListing } from "./listing";
import type { RoomState } from "./store/state";
import type { RoomView } from "./view";
import type { Bytes, RoomEntry } from "@alcove/protocol";

export interface RoomEvents {
  /** Its row in the list may be new. */
  changed(): void;
  /** The server has this identity in the room, from `seq` on. */
  joined(seq: number): Promise<void>;
}

/** One room on this device. It joins the store to the parts that sync, send and show it. */
export class Room {
  readonly store: RoomStore;
  readonly view;
  readonly admin: AdminQueue;
  readonly transfers: Transfers;
  readonly attachments: Attachments;
  session: RoomSession | null = null;
  queue: SendQueue | null = null;
  /** Set while this device is in the room's call. */
  onSignal: ((from: string, sealed: Bytes) => void) | null = null;
  private storageFailure: StorageCode | null = null;
  private viewers = 0;
  private describedRevision = -1;
  /** Resolves once no earlier session on this socket has a send unanswered. */
  private idle: Promise<unknown> = Promise.resolve();
  private retry: Alarm | undefined;
  private contentReturn: ContentReturn | undefined;
  /** What the backup said when the session began. */
  private triedStanding: RoomEntry["standing"] | undefined;

  static async open(
    context: RoomContext,
    values: SealedStore,
    events: RoomEvents,
  ) {
    return new Room(
      context,
      values,
      await Summary.open(context, values),
      events,
    );
  }

  private constructor(
    readonly context: RoomContext,
    values: SealedStore,
    readonly summary: Summary,
    private readonly events: RoomEvents,
  ) {
    const store = (this.store = new RoomStore(context, values, summary, {
      derive: summarize,
      rolledBack: (error) => {
        if (storageCode(error)) this.admin.failUnsent(error as Error);
        // It may have counted on what was undone, so it starts again from the disk.
        this.session?.interrupt(error);
      },
    }));
    this.admin = new AdminQueue(store);
    this.transfers = new Transfers(store);
    this.attachments = new Attachments(context.ports, this.transfers);
    this.view = createStore<RoomView>(() => ({
      info: null,
      can: this.permissions(null),
      pending: [],
      holdup: null,
    }));
    store.listeners.add((state) => this.follow(state));
  }

  get id(): string {
    return this.context.id;
  }

  get server(): string {
    return this.context.server;
  }

  get link() {
    if (this.session?.isLive) return "live";
    return this.session?.isSyncing ? "syncing" : "offline";
  }

  get isViewed(): boolean {
    return this.viewers > 0;
  }

  get listing(): RoomListing {
    const { session } = this;
    const isTrying =
      session?.socket.isClosed === false && !this.summary.saved.refusal;
    const storageFailure = isTrying ? this.storageFailure : null;
    const callers = session?.isLive ? session.callers.length : 0;
    return { ...listingOf(this.store), callers, storageFailure };
  }

  /** Starts a session on `socket`, in place of any earlier one. */
  connect(socket: SocketSession, failures = 0): RoomSession | null {
    const { store, events } = this;
    const { ports } = this.context;
    // What is on its way would be acked to the old session, and never echoed to the new.
    const isSame = this.session?.socket === socket;
    this.idle = Promise.all(isSame ? [this.idle, this.queue?.flush()] : []);
    this.disconnect();
    if (store.isClosed) return null;
    const retry = new Alarm(ports, () => {
      if (!socket.isClosed) this.connect(socket, failures + 1);
    });
    const session = new RoomSession(store, socket, this.idle, {
      joined: events.joined,
      signal: (from, sealed) => this.onSignal?.(from, sealed),
      unread: () => ports.push.wake(),
      live: () => {
        this.storageFailure = null;
        this.contentReturn?.start();
      },
      interrupted: (error) => {
        this.storageFailure = storageCode(error);
        retry.within(retryDelay(ports, failures));
      },
    });
    const uploads = new Uploads(store, this.transfers);
    this.retry = retry;
    this.contentReturn = new ContentReturn(store, session, uploads);
    this.triedStanding = this.context.backupEntry()?.standing;
    this.queue = new SendQueue(store, session, this.admin, uploads);
    return (this.session = session);
  }

  countViewer(change: 1 | -1): void {
    this.viewers += change;
    this.sendDue();
  }

  /** Sends whatever has become due. */
  sendDue(): void {
    const { session, context } = this;
    if (!session?.isLive) return;
    const isShown = this.isViewed && context.isAttended();
    session.watchReceipts(isShown && context.sharesReceipts());
    void this.queue?.flush();
  }

  /** Brings the view up to date, for the first screen to show it. */
  describe(): void {
    this.store
      .read((state) => this.publish(state))
      .catch(this.context.ports.report);
  }

  /** For a change outside the room's own state that its screens show. */
  redraw(): void {
    if (this.store.isLoaded) this.store.notify();
  }

  async fetchOlder(): Promise<void> {
    await this.livePager().fetchOlder();
  }

  async fetchOne(seq: number): Promise<void> {
    await this.livePager().fetchOne(seq);
  }

  async acceptLoss(): Promise<void> {
    await this.store.transact(forgoAnchor);
    const { session, summary } = this;
    if (summary.saved.refusal && session?.socket.isClosed === false)
      this.connect(session.socket);
  }

  /** Call when the backup has changed. */
  async adoptBackup(): Promise<void> {
    this.askAgainIfRejoined();
    await syncMarker(this.store);
    if (this.isViewed) this.describe();
    this.sendDue();
  }

  close(): Promise<void> {
    this.disconnect();
    this.admin.giveUpAll();
    for (const name of this.transfers.names) this.transfers.cancel(name);
    return this.store.close();
  }

  private disconnect(): void {
    this.session?.end();
    this.queue?.stop();
    this.retry?.stop();
    this.contentReturn?.stop();
  }

  /** My other device may have got back in, before or after this one heard that it is out. */
  private askAgainIfRejoined(): void {
    const { session, summary, context } = this;
    if (!summary.saved.refusal || !session || session.isSyncing) return;
    const standing = context.backupEntry()?.standing;
    const isNews = standing?.joined && !deepEqual(standing, this.triedStanding);
    if (isNews && !session.socket.isClosed) this.connect(session.socket);
  }

  private livePager() {
    if (!this.session?.isLive) throw new ClientError("unreachable");
    return this.session.pager;
  }

  private permissions(info: RoomView["info"]) {
    return permissionsOf(info, {
      isReadOnly: this.summary.saved.refusal !== null,
      isOffline: this.context.reach() === "offline",
    });
  }

  private follow(state: RoomState): void {
    const { refusal, discarded, discardedFiles } = state.summary.value;
    if (refusal) this.admin.giveUpAll();
    if (discarded.length + discardedFiles.length > 0) this.removeDiscarded();
    this.publish(state);
    noteForRestore(state);
    this.events.changed();
    this.askAgainIfRejoined();
    this.sendDue();
  }

  private publish(state: RoomState): void {
    const before = this.view.getState();
    const pending = pendingChanges(state, (id) => this.admin.isAwaited(id));
    // Describing a room takes a pass over its members, which no message should cost.
    const isSame =
      state.ledger.revision === this.describedRevision &&
      deepEqual(pending, before.pending);
    this.describedRevision = state.ledger.revision;
    const info = isSame ? before.info : describeRoom(state);
    const can = this.permissions(info);
    const holdup = holdupOf(state, this.link === "live");
    if (!isSame || holdup !== before.holdup || !deepEqual(can, before.can))
      this.view.setState({ info, can, pending, holdup });
  }

  private removeDiscarded(): void {
    const { ports } = this.context;
    const remove = async (state: RoomState) => {
      await this.attachments.removeDiscarded(state);
      for (const id of state.summary.value.discarded)
        await ports.disk.destroy(id);
      state.summary.forgetDiscarded();
    };
    this.store.transact(remove, { notify: false }).catch(ports.report);
  }
}
