import assert from "node:assert/strict";
import { createHash } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { problemCode } from "@alcove/client";
import { readRecord, unwrapAsInvitee, unwrapAsMember } from "@alcove/protocol";
import { until } from "./until";
import { ExposedDevice } from "./weather";
import type { TestServer } from "./testServer";
import type { RoomState } from "@alcove/client";

const STEPS = 45;
/** The identity on each device: the admin's and one guest's are on two. */
const OWNERS = [0, 0, 1, 1, 2];

interface Sent {
  device: ExposedDevice;
  text: string;
  /** False once its sender has lost or given up the outbox. */
  isOwed: boolean;
}

/** Real clients and a real server in one room. The seed picks every action and fault. */
class Simulation {
  readonly devices: ExposedDevice[] = [];
  readonly all: ExposedDevice[] = [];
  private readonly sent = new Map<string, Sent>();
  private readonly acked = new Map<string, number>();
  private readonly deleted = new Set<string>();
  private readonly outs: RoomState[] = [];
  /** Identities that have been out of the room, and so may have lost their outbox. */
  private readonly isShaken = new Set<number>();
  /** Identities whose unsent leave went down with a device, so the roster may keep them. */
  private readonly lostLeave = new Set<number>();
  private hasWiped = false;
  private roomId = "";
  private draws = 0;

  constructor(
    private readonly server: TestServer,
    private readonly seed: number,
  ) {}

  async run(): Promise<void> {
    for (const [index, owner] of OWNERS.entries()) {
      const twin =
        OWNERS[index - 1] === owner ? this.devices[index - 1] : undefined;
      await twin?.backedUp();
      const device = await this.newDevice(twin?.words);
      this.devices.push(device);
      if (index === 0) this.roomId = await device.create("Garden", "P0");
      else if (!twin)
        await device.join(this.admin.invite(this.roomId), `P${owner}`);
      await device.settled(this.roomId);
    }
    for (let step = 0; step < STEPS; step++) {
      const index = this.pick(OWNERS.length);
      const device = this.devices[index] as ExposedDevice;
      if (this.pick(3) === 0) await this.strike(device);
      if (device.isDead) await device.revive();
      // An action may be refused, or may have to wait for better weather.
      await Promise.race([this.act(index, device).catch(expected), sleep(40)]);
      await sleep(this.pick(4));
    }
    await this.calm();
    await this.check();
  }

  private get admin(): ExposedDevice {
    return this.devices[0] as ExposedDevice;
  }

  private pick(below: number): number {
    return (
      createHash("sha256")
        .update(`${this.seed} ${this.draws++}`)
        .digest()
        .readUInt32BE() % below
    );
  }

  private async newDevice(words?: string[]) {
    const device = new ExposedDevice(this.server.url, (id, seq) =>
      this.acked.set(id, seq),
    );
    this.all.push(device);
    return device.setUp(words);
  }

  private async strike(device: ExposedDevice): Promise<void> {
    const fault = this.pick(40);
    if (fault < 8) device.wire.cut();
    else if (fault < 14) device.silence = fault % 2 ? "incoming" : "outgoing";
    else if (fault < 21) device.delayMs = this.pick(25);
    else if (fault < 25)
      device.dateOffsetMs = (this.pick(2000) - 1000) * 3_600_000;
    else if (fault < 35) device.crashAfter(this.pick(5));
    else if (fault < 38) await this.restore(this.devices.indexOf(device));
    else {
      await this.server.kill();
      await this.server.start();
    }
  }

  private async restore(index: number): Promise<void> {
    const lost = this.devices[index] as ExposedDevice;
    await lost.revive();
    await lost.backedUp();
    const hasUnsentLeave = lost.messenger.device.value.farewells.length > 0;
    await lost.account.close();
    this.forgive((sent) => sent.device === lost);
    if (hasUnsentLeave) this.lostLeave.add(OWNERS[index] ?? 0);
    this.devices[index] = await this.newDevice(lost.words);
  }

  private forgive(isForgiven: (sent: Sent) => boolean): void {
    for (const sent of this.sent.values()) sent.isOwed &&= !isForgiven(sent);
  }

  private async act(index: number, device: ExposedDevice): Promise<void> {
    const { roomId } = this;
    const [choice, which] = [this.pick(100), this.pick(1000)];
    const { membership } = device.messenger;
    if (!membership.isMember(roomId)) {
      if (!this.admin.messenger.rooms.has(roomId)) return;
      if (!this.admin.info(roomId)?.invite)
        return this.admin.in(roomId).makeInvite();
      return void (await membership.join(
        this.admin.invite(roomId),
        `P${OWNERS[index]}`,
      ));
    }
    const actions = device.in(roomId);
    if (choice < 45) {
      const text = `${this.draws}`;
      return void this.sent.set(await actions.sendText(text), {
        device,
        text,
        isOwed: true,
      });
    }
    if (choice < 85) {
      const messages = await device.messages(roomId);
      const row = messages[which % messages.length];
      if (!row) return;
      if (choice < 65) return actions.react(row.ref, which % 3 ? "👍" : "🎉");
      if (choice >= 75 && row.author === null)
        return this.deleted.add(row.key) && actions.deleteMessage(row.ref);
      const view = await device.open(roomId);
      return view.seen(row.key).finally(() => view.close());
    }
    if (OWNERS[index] !== 0) {
      if (choice < 94) return;
      this.isShaken.add(OWNERS[index] ?? 0);
      this.outs.push(await device.room(roomId).state());
      return membership.leave(roomId);
    }
    if (choice < 92) return actions.revokeInvite();
    if (choice >= 97) return ((this.hasWiped = true), actions.wipe());
    const target = device
      .info(roomId)
      ?.members.filter((member) => !member.isMe)[which % 2];
    if (!target) return;
    this.isShaken.add(Number(target.name.slice(1, 2)));
    return actions.removeMember(target.id);
  }

  private async calm(): Promise<void> {
    for (const device of this.devices) {
      Object.assign(device, { delayMs: 0, silence: "none" });
      await device.revive();
      device.ports.pace.heartbeatMs = 5000;
      device.wire.cut();
    }
    await until(async () => {
      // A twin's backup may bring a device, and its outbox, back into the room.
      for (const device of this.devices) await device.backedUp();
      for (const device of this.devices) {
        await device.backedUp();
        await device.messenger.reconcile();
        const { rooms, membership, device: kept } = device.messenger;
        const room = rooms.get(this.roomId);
        const state = await room?.state();
        const isBusy =
          (membership.isMember(this.roomId) ||
            room?.session?.phase === "syncing") &&
          (!room?.session?.isLive ||
            state?.outbox.value.length ||
            state?.agenda.value.aims.length ||
            state?.summary.value.entrance);
        if (isBusy || kept.value.farewells.length > 0) return false;
      }
      return this.admin.info(this.roomId)?.isKeyChangePending === false;
    });
    // One more key change and one more word, which nobody who is out may read.
    await this.admin.in(this.roomId).makeInvite();
    await this.admin.in(this.roomId).revokeInvite();
    const { id } = await this.admin.say(this.roomId, "the end");
    this.sent.set(id, { device: this.admin, text: "the end", isOwed: true });
  }

  private async check(): Promise<void> {
    const { roomId, server } = this;
    type Row = { id: string; seq: number; kind: string; bytes: Uint8Array };
    const log = server.rows<Row>(
      "SELECT id, seq, kind, bytes FROM records WHERE room_id = ? ORDER BY seq",
      roomId,
    );
    const stored = new Map(log.map((row) => [row.id, row.seq]));
    const start = log[0]?.seq ?? 0;
    for (const [id, seq] of this.acked)
      assert(
        seq < start || stored.get(id) === seq,
        "An acked envelope was lost or moved.",
      );

    const lastSeq = new Map<ExposedDevice, number>();
    for (const [id, { device, isOwed }] of this.sent) {
      const seq = stored.get(id);
      const owner = OWNERS[this.devices.indexOf(device)] ?? -1;
      if (
        isOwed &&
        !this.hasWiped &&
        !this.isShaken.has(owner) &&
        !this.deleted.has(id)
      )
        assert(seq, "A queued message never arrived.");
      if (!seq) continue;
      assert(seq > (lastSeq.get(device) ?? 0), "A sender's order was changed.");
      lastSeq.set(device, seq);
    }

    const { ledger } = await this.admin.room(roomId).state();
    const roster = Object.values(ledger.value.people).filter(
      (person) => person.stays.at(-1)?.until === null,
    );
    const common = Math.max(
      ...roster.map((person) => person.stays.at(-1)?.readsFrom ?? 0),
    );
    const sight = async (device: ExposedDevice) =>
      (await device.messages(roomId))
        .filter(({ ref }) => ref.seq > common)
        .map(({ ref, text, chips }) => ({
          ...ref,
          text,
          chips: chips.map(({ emoji, names }) => [emoji, names.length]),
        }));
    for (const [index, device] of this.devices.entries()) {
      const isIn = roster.some(
        (person) => person.nickname === `P${OWNERS[index]}`,
      );
      await until(async () => {
        await device.messenger.keeper.sync();
        const isMember = device.messenger.membership.isMember(roomId);
        if (!isMember && this.lostLeave.has(OWNERS[index] ?? 0)) return;
        assert.equal(
          isMember,
          isIn,
          "A device is wrong about being in the room.",
        );
        if (!isIn) return;
        const seen = await sight(device);
        const due = log.filter(
          ({ id, seq }) => seq > common && this.sent.has(id),
        );
        assert.deepEqual(
          seen.filter(({ id }) => this.sent.has(id)).map(({ id }) => id),
          due.map(({ id }) => id),
        );
        for (const { id, text } of seen)
          assert(
            text === ""
              ? this.deleted.has(id)
              : (this.sent.get(id)?.text ?? text) === text,
          );
        assert.deepEqual(seen, await sight(this.admin));
        const { read, unread } = device.room(roomId).summary.value;
        const unseen = (await device.messages(roomId)).filter(
          (row) => row.author && row.text && row.ref.seq > (read?.seq ?? 0),
        );
        assert.equal(unread, unseen.length, "The unread count has drifted.");
      });
      if (!isIn && device.messenger.rooms.has(roomId))
        this.outs.push(await device.room(roomId).state());
    }

    const last = readRecord(
      log.findLast(({ kind }) => kind === "epoch")?.bytes ?? new Uint8Array(),
    );
    assert(last.type === "epoch");
    for (const { me, ports, ledger: theirs } of this.outs) {
      if (ledger.value.governance?.members[me.id]) continue;
      const keys = [
        await unwrapAsMember(ports.crypto, last.fields, me),
        ...theirs.value.secrets.map((secret) =>
          unwrapAsInvitee(ports.crypto, last.fields, secret),
        ),
      ];
      assert(
        keys.every((key) => key === null),
        "Someone who is out can read on.",
      );
    }
    for (const device of this.all) device.reported.forEach(expected);
  }
}

function expected(error: unknown): void {
  if (
    !problemCode(error) &&
    !/no such room|Never became true/.test(String(error))
  )
    throw error;
}

/** Throws if any promise to users was broken. */
export async function simulate(
  server: TestServer,
  seed: number,
): Promise<void> {
  const simulation = new Simulation(server, seed);
  try {
    await simulation.run();
  } finally {
    await Promise.all(simulation.all.map((device) => device.dispose()));
  }
}
