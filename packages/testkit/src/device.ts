import { rmSync } from "node:fs";
import { join } from "node:path";
import { Account, DEFAULT_PACE, standardPorts } from "@alcove/client";
import { partsOf } from "@alcove/client/testing";
import { scratchFolder } from "./files";
import { FileStorage } from "./fileStorage";
import { folderFiles } from "./folderFiles";
import { nodePrimitives } from "./nodePrimitives";
import { until } from "./until";
import { Wire } from "./wire";
import type { Conversation, Outgoing, Ports } from "@alcove/client";
import type { RoomState } from "@alcove/client/testing";
import type { Invite, RoomKind } from "@alcove/protocol";

export const PIN = "314159";

const SCREEN_HEIGHT = 10_000;

const QUICK_PACE = {
  ...DEFAULT_PACE,
  heartbeatMs: 2000,
  firstRetryMs: 20,
  longestRetryMs: 200,
  receiptBatchMs: 30,
  backupBatchMs: 30,
};

const unavailable = () =>
  Promise.reject(new Error("Only a phone or a browser has this."));

/** The real client on a disk of its own, with a clock and a wire to meddle with. */
export class Device {
  readonly storage: FileStorage;
  readonly ports: Ports;
  /** Failures that the client had nobody to tell. */
  readonly reported: unknown[] = [];
  readonly notes = new Map<string, string>();
  account: Account;
  words: string[] = [];
  dateOffsetMs = 0;
  elapsedOffsetMs = 0;

  constructor(
    readonly server: string,
    readonly wire = new Wire(),
    readonly folder = scratchFolder(),
  ) {
    this.storage = new FileStorage(folder);
    this.ports = {
      ...standardPorts(),
      crypto: nodePrimitives,
      disk: this.storage,
      secrets: this.storage.secrets,
      biometrics: {
        isAvailable: async () => false,
        confirm: unavailable,
        keep: unavailable,
        fetch: unavailable,
        forget: async () => {},
      },
      files: folderFiles(join(folder, "files")),
      // Node has no WebRTC. Voice is tested in browsers.
      audio: {
        canCall: false,
        openMicrophone: unavailable,
        closeMicrophone() {},
        meter: null,
        createConnection: () => {
          throw new Error("No WebRTC here.");
        },
        play: () => () => {},
        begin: async () => () => {},
        route: null,
      },
      notes: {
        getItem: (name) => this.notes.get(name) ?? null,
        setItem: (name, value) => void this.notes.set(name, value),
        removeItem: (name) => void this.notes.delete(name),
      },
      http: wire.http,
      openSocket: wire.openSocket,
      clock: {
        now: () => Date.now() + this.dateOffsetMs,
        elapsed: () => performance.now() + this.elapsedOffsetMs,
      },
      pace: { ...QUICK_PACE },
      report: (error) => this.reported.push(error),
    };
    this.account = new Account(this.ports);
  }

  get messenger() {
    const { messenger } = this.account.store.getState();
    if (!messenger) throw new Error("The device is not unlocked.");
    return messenger;
  }

  /** The client's insides, which no screen can reach. */
  get parts() {
    return partsOf(this.messenger);
  }

  get view() {
    return this.messenger.store.getState();
  }

  /** A new identity, or a restore of the one that `words` spell. */
  async setUp(words?: string[]): Promise<this> {
    const { account, server } = this;
    await account.load();
    this.words = words ?? account.newPhrase();
    const candidate = await account.examine(this.words);
    if (words) await candidate.findBackup(server);
    await candidate.install(PIN, server);
    return this;
  }

  async relaunch(): Promise<void> {
    await this.account.close();
    this.account = new Account(this.ports);
    await this.account.load();
  }

  async restart(): Promise<void> {
    await this.relaunch();
    await this.account.unlock(PIN);
  }

  setOffline(isOffline: boolean): void {
    this.wire.isOffline = isOffline;
    if (isOffline) this.wire.cut();
    else this.messenger.wake();
  }

  /** The room from the inside. */
  room(id: string) {
    const room = this.parts.rooms.get(id);
    if (!room) throw new Error("The device has no such room.");
    return room;
  }

  state(id: string) {
    return this.room(id).store.state();
  }

  /** The room as a screen has it. */
  in(id: string) {
    const handle = this.messenger.room(id);
    if (!handle) throw new Error("The device has no such room.");
    return handle;
  }

  info(id: string) {
    return this.room(id).view.getState().info;
  }

  listing(id: string) {
    return this.view.rooms.find((room) => room.id === id);
  }

  async create(name: string, nickname: string, kind: RoomKind = "group") {
    const id = await this.messenger.membership.create({ kind, name, nickname });
    await this.settled(id);
    return id;
  }

  invite(roomId: string): Invite {
    const { secret, pin } = this.info(roomId)?.invite ?? {};
    if (!secret) throw new Error("The room has no live invite.");
    return { server: this.room(roomId).server, roomId, secret, pin };
  }

  async join(invite: Invite, nickname: string): Promise<void> {
    await this.settled(await this.messenger.membership.join(invite, nickname));
  }

  /** Waits until the room is live, with all history in and nothing left to send. */
  settled(id: string, timeoutMs?: number): Promise<void> {
    return until(async () => {
      const room = this.parts.rooms.get(id);
      const isQuiet = await room?.store.read(
        ({ outbox, summary }) =>
          outbox.value.length + summary.saved.backfill === 0 &&
          !summary.saved.entrance,
      );
      return Boolean(isQuiet && room?.session?.isLive);
    }, timeoutMs);
  }

  /** Resolves at the first saved change that leaves `isSo` true, without polling. */
  async when(id: string, isSo: (state: RoomState) => boolean): Promise<void> {
    const { store } = this.room(id);
    await new Promise<void>((resolve, reject) => {
      const listener = (state: RoomState) => {
        if (isSo(state) !== true) return;
        store.listeners.delete(listener);
        resolve();
      };
      store.listeners.add(listener);
      store.read(listener).catch(reject);
    });
  }

  async saveDraft(roomId: string, text: string): Promise<void> {
    const { draft } = this.in(roomId);
    draft.edit(text);
    await draft.save();
  }

  /** The draft as a composer would get it. */
  async draft(roomId: string) {
    const { draft } = this.in(roomId);
    await this.room(roomId).store.read(() => undefined);
    return draft.store.getState();
  }

  async backedUp(): Promise<void> {
    const { backupSync } = this.parts;
    await until(() =>
      backupSync.sync().then(() => backupSync.status.state === "current"),
    );
  }

  async open(id: string): Promise<Conversation> {
    const conversation = this.in(id).timeline();
    await conversation.open();
    await until(() => conversation.store.getState().isReady);
    return conversation;
  }

  /** The newest rows, as a screen would get them. */
  async rows(id: string) {
    const conversation = await this.open(id);
    await conversation.load(Infinity);
    while (conversation.store.getState().hasOlder)
      await conversation.load("older");
    conversation.close();
    return conversation.store.getState().rows;
  }

  /** Opens the room on a screen that ends just below a message. */
  async read(roomId: string, { id }: { id: string }): Promise<Conversation> {
    const conversation = await this.open(roomId);
    await this.look(roomId, conversation, id);
    return conversation;
  }

  /** Stands in for the list: draws one frame, with the rows after `key` out of sight. */
  async look(roomId: string, conversation: Conversation, key: string) {
    conversation.attend("looking");
    const { position } = conversation;
    const { rows } = position;
    const last = rows.findIndex((row) => row.key === key);
    const boxes = rows.map((row, index) => ({
      row,
      top: index + (index > last ? 2 * SCREEN_HEIGHT : 0),
      height: 1,
      isMeasured: true,
    }));
    const contentHeight = (boxes.at(-1)?.top ?? 0) + 1;
    const layout = {
      rows,
      boxes,
      contentHeight,
      viewportHeight: SCREEN_HEIGHT,
    };
    position.scrolled(-position.laidOut(layout));
    position.laidOut(layout);
    position.painted();
    conversation.attend("away");
    await this.room(roomId).store.read(() => undefined);
  }

  async messages(id: string) {
    return (await this.rows(id)).filter((row) => row.kind === "message");
  }

  async texts(id: string): Promise<string[]> {
    return (await this.messages(id)).map((row) => row.text || `<${row.type}>`);
  }

  /** Sends a text, waits for the ack, and returns where it landed. */
  async say(roomId: string, text: string) {
    const id = await this.in(roomId).sendText(text);
    await this.settled(roomId);
    const { history } = await this.state(roomId);
    const ref = await history.findNewest((entry) => entry.id === id);
    if (!ref) throw new Error("The message is not in the history.");
    return ref;
  }

  /** Encrypts a file and queues it. */
  async sendFile(roomId: string, outgoing: Outgoing, text?: string) {
    const watcher = { signal: new AbortController().signal, onProgress() {} };
    const staged = await this.in(roomId).attachments.stage(outgoing, watcher);
    return this.in(roomId).sendFile(staged, text);
  }

  async dispose(): Promise<void> {
    await this.account.close();
    rmSync(this.folder, { recursive: true, force: true });
  }
}
