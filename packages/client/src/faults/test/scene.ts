import { Device, nodePrimitives, PIN, until } from "@alcove/testkit";
import { Saboteur } from "./saboteur";

const OTHER_PIN = "271828";
export const TOKEN = "open sesame";

const PACE = {
  // Nothing may happen only because the machine is slow.
  heartbeatMs: 600_000,
  requestTimeoutMs: 600_000,
  adminTimeoutMs: 600_000,
  backupPollMs: 600_000,
  draftSaveMs: 600_000,
  firstRetryMs: 8,
  longestRetryMs: 50,
  receiptBatchMs: 1,
  backupBatchMs: 1,
};

const stretched = new Map();
const crypto = {
  ...nodePrimitives,
  async argon2id(...given) {
    const key = JSON.stringify(given);
    if (!stretched.has(key))
      stretched.set(key, await nodePrimitives.argon2id(...given));
    return stretched.get(key).slice();
  },
};

/** The first scene's new devices. Later ones copy them, and so stretch no PIN. */
let originals;

export const isOpen = (device) => !!device.account.store.getState().messenger;

const isRoomQuiet = (room) =>
  room.store.read((state) => {
    const { refusal, entrance, backfill, receipt } = state.summary.value;
    if (room.link === "syncing") return false;
    if (refusal) return true;
    return (
      room.link === "live" &&
      !entrance &&
      backfill === 0 &&
      !(receipt?.isOwed && state.sharesReceipts()) &&
      !room.admin.isDue(state) &&
      state.outbox.value.every((it) => it.failure && it.stage !== "withdrawn")
    );
  });

/** Whether a device has nothing left to write or send. */
export async function isQuiet(device) {
  if (!isOpen(device)) return true;
  const { rooms, backup, backupSync, device: record } = device.parts;
  return (
    (await Promise.all(rooms.all.map(isRoomQuiet))).every(Boolean) &&
    !rooms.isBehindBackup &&
    backupSync.status.state === "current" &&
    backup.formerServers.length + record.saved.remains.length === 0 &&
    device.view.pendingLeaves.length === 0
  );
}

/** Ann, who acts and whose device fails; her twin device; and Bo. */
export class Scene {
  saboteur;
  ann;
  twin;
  bo;
  /** The room that is looked at, if any. */
  roomId = null;
  /** The PIN that last opened Ann's device. */
  pin = PIN;
  /** In the text of all that the present case writes. */
  tag = "";

  /** The other server founds rooms only for a token. */
  constructor(
    readonly server,
    readonly otherServer,
  ) {
    this.saboteur = new Saboteur(server.url);
    this.ann = this.saboteur.device;
    this.twin = new Device(server.url);
    this.bo = new Device(server.url);
  }

  get devices() {
    return [this.ann, this.twin, this.bo];
  }

  /** Ann's handle. */
  get room() {
    return this.ann.in(this.roomId);
  }

  get membership() {
    return this.ann.messenger.membership;
  }

  /** Those who can write in the room. */
  get members() {
    return this.devices.filter(
      (it) => isOpen(it) && it.messenger.membership.isMember(this.roomId),
    );
  }

  async start() {
    for (const server of [this.server, this.otherServer]) server.loseBackups();
    const { ann, twin, bo, devices } = this;
    for (const { ports } of devices) {
      ports.crypto = crypto;
      Object.assign(ports.pace, PACE);
    }
    if (originals)
      for (const [at, device] of devices.entries()) {
        device.words = originals[at].words;
        await device.storage.write(originals[at].cells);
        await device.restart();
      }
    else {
      for (const device of devices) await device.relaunch();
      await Promise.all([ann.setUp(), bo.setUp()]);
      await twin.setUp(ann.words);
      originals = devices.map(({ words, storage }) => ({
        words,
        cells: storage.all(),
      }));
    }
    await Promise.all([ann.backedUp(), bo.backedUp()]);
    await this.settle();
  }

  /** A new room in place of the last. The first person is its admin. */
  async found(admin, ...others) {
    await this.forgetRooms();
    const nameOf = (device) => (device === this.bo ? "Bo" : "Ann");
    this.roomId = await admin.create("Garden", nameOf(admin));
    for (const device of others)
      await device.join(admin.invite(this.roomId), nameOf(device));
    await this.settle();
  }

  /** Drops rooms without telling their server, as a lost backup would. */
  async forgetRooms(devices = this.devices) {
    for (const device of devices) {
      const { rooms, backup } = device.parts;
      for (const { id, server } of rooms.all)
        await rooms.remove(id, () =>
          backup.intend(id, server, { joined: false }),
        );
    }
  }

  /** Waits for `isSo`, with no write, frame or request of Ann's since the last look. */
  async still(isSo = () => true) {
    const { saboteur } = this;
    await until(async () => {
      const { steps } = saboteur;
      if (!(await isSo())) return false;
      await new Promise(setImmediate);
      return saboteur.steps === steps && saboteur.inFlight === 0;
    });
  }

  /** Until everyone has the whole log, and Ann's devices have the same backup. */
  async settle() {
    const { ann, twin } = this;
    const backupOf = (device) => device.parts.backup.document;
    const differs = () =>
      JSON.stringify(backupOf(ann)) !== JSON.stringify(backupOf(twin));
    await this.still(() => isQuiet(ann));
    if (!isOpen(ann) || differs()) await twin.backedUp();
    await this.still(async () => {
      for (const device of this.devices)
        if (!(await isQuiet(device))) return false;
      const [{ head } = {}] = this.rows("SELECT head FROM rooms WHERE id = ?");
      return this.members.every(
        (it) => it.room(this.roomId).summary.saved.cursor === head,
      );
    });
  }

  /** The server's rows for the room, whose id is the one parameter. */
  rows(sql) {
    const isMoved = this.twin.parts.rooms.all.some(
      (room) => room.server === this.otherServer.url,
    );
    return (isMoved ? this.otherServer : this.server).rows(
      sql,
      this.roomId ?? "",
    );
  }

  /** Ann's app is closed, and opens again with a sound disk and no link. */
  async restart() {
    const { ann, saboteur } = this;
    await ann.account.close();
    ann.setOffline(true);
    await this.still();
    saboteur.disarm();
    saboteur.transmitted = [];
    await ann.relaunch();
    if (ann.account.store.getState().phase !== "locked") return;
    await ann.account.unlock(this.pin).catch((error) => {
      if (error.code !== "wrong-pin") throw error;
      return ann.account.unlock((this.pin = this.nextPin));
    });
  }

  get nextPin() {
    return this.pin === PIN ? OTHER_PIN : PIN;
  }

  reconnect() {
    this.ann.wire.isOffline = false;
    if (isOpen(this.ann)) this.ann.parts.servers.each((it) => it.wake());
  }

  async dispose() {
    this.saboteur.disarm();
    await Promise.all(this.devices.map((device) => device.dispose()));
  }
}
