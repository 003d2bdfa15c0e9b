import { createHash } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { isDeepStrictEqual } from "node:util";
import { errorCode } from "@alcove/client";
import { until } from "../until";
import { judge } from "./verdict";
import { ExposedDevice, ExposedServer } from "./weather";
import type { Chronicle, Player } from "./verdict";
import type { LocalRef } from "@alcove/client";
import type { RoomState } from "@alcove/client/testing";

const STEPS = 45;
/** The nickname on each device: the admin's phrase and one guest's are on two. */
const OWNERS = ["Admin", "Admin", "Twin", "Twin", "Single"];

/** Real clients and a real server in one room. The seed picks every action and fault. */
class Simulation implements Chronicle {
  readonly server = new ExposedServer();
  readonly players: Player[] = [];
  readonly sent: Chronicle["sent"] = new Map();
  readonly acked = new Map<string, number>();
  readonly deleted = new Set<string>();
  readonly leavers: Chronicle["leavers"] = [];
  roomId = "";
  /** With those that were lost on the way. */
  private readonly devices: ExposedDevice[] = [];
  private draws = 0;

  constructor(private readonly seed: number) {}

  get admin(): ExposedDevice {
    return (this.players[0] as Player).device;
  }

  async run(): Promise<void> {
    const { server, players } = this;
    await server.start();
    await this.gather();
    for (let step = 0; step < STEPS; step++) {
      const player = players[this.pick(players.length)] as Player;
      if (this.pick(3) === 0) await this.strike(player);
      if (server.isDead) await server.revive();
      const { device } = player;
      if (device.isDead) await device.revive();
      // An action may be refused, or may have to wait for better weather.
      await Promise.race([
        this.act(player).catch(device.ports.report),
        sleep(40),
      ]);
      await sleep(this.pick(4));
    }
    await this.calm();
    await judge(this);
    for (const error of this.devices.flatMap((device) => device.reported))
      if (!isExpected(error)) throw error;
  }

  async dispose(): Promise<void> {
    await Promise.all(this.devices.map((device) => device.dispose()));
    await this.server.dispose();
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
    this.devices.push(device);
    return device.setUp(words);
  }

  private async gather(): Promise<void> {
    for (const owner of OWNERS) {
      const twin = this.players.find((it) => it.owner === owner)?.device;
      await twin?.backedUp();
      const device = await this.newDevice(twin?.words);
      this.players.push({ owner, device });
      if (!this.roomId) this.roomId = await device.create("Garden", owner);
      else if (!twin) await device.join(this.admin.invite(this.roomId), owner);
      await device.settled(this.roomId);
    }
  }

  private async strike(player: Player): Promise<void> {
    const { device } = player;
    const fault = this.pick(43);
    if (fault < 8) device.wire.cut();
    else if (fault < 14) device.silence = fault % 2 ? "incoming" : "outgoing";
    else if (fault < 21) device.delayMs = this.pick(25);
    else if (fault < 25)
      device.dateOffsetMs = (this.pick(2000) - 1000) * 3_600_000;
    else if (fault < 35) device.crashAfter(this.pick(5));
    else if (fault < 38) await this.restore(player);
    else this.server.crashAfter(this.pick(8));
  }

  private async restore(player: Player): Promise<void> {
    const lost = player.device;
    await this.server.revive();
    await lost.revive();
    await lost.backedUp();
    await lost.account.close();
    player.device = await this.newDevice(lost.words);
  }

  private async act(player: Player): Promise<unknown> {
    const { roomId, admin } = this;
    const { device, owner } = player;
    const [choice, which] = [this.pick(100), this.pick(1000)];
    const { membership } = device.messenger;
    if (!membership.isMember(roomId))
      return admin.info(roomId)?.invite
        ? membership.join(admin.invite(roomId), owner)
        : admin.in(roomId).makeInvite();
    const actions = device.in(roomId);
    if (choice < 35) return this.say(player);
    if (choice < 85) {
      const messages = await device.messages(roomId);
      const row = messages[which % messages.length];
      if (!row) return;
      if (choice < 45) return this.say({ device, owner }, row.ref);
      if (choice < 62) return actions.react(row.ref, which % 3 ? "👍" : "🎉");
      if (choice >= 75 && row.author === null) {
        this.deleted.add(row.key);
        return actions.deleteMessage(row.ref);
      }
      return (await device.read(roomId, row.ref)).close();
    }
    if (owner !== OWNERS[0]) {
      if (choice < 94) return;
      this.leavers.push({ owner, state: await device.state(roomId) });
      return membership.leave(roomId);
    }
    if (choice < 92) return actions.revokeInvite();
    if (choice >= 97) return actions.wipe();
    const target = device
      .info(roomId)
      ?.members.filter((member) => !member.isMe)[which % 2];
    return target && actions.removeMember(target.id);
  }

  private async say({ device, owner }: Player, replyTo?: LocalRef) {
    const text = `${this.draws}`;
    const { ledger, me } = await device.state(this.roomId);
    const { number: epoch = 0, members = {} } = ledger.value.governance ?? {};
    const id = await device.in(this.roomId).sendText(text, replyTo);
    const stay = members[me.id]?.stay;
    this.sent.set(id, { device, owner, text, epoch, stay });
  }

  private async calm(): Promise<void> {
    const { roomId, admin, players } = this;
    await this.server.revive();
    for (const { device } of players) {
      Object.assign(device, { delayMs: 0, silence: "none" });
      await device.revive();
      device.ports.pace.heartbeatMs = 5000;
      device.wire.cut();
    }
    await until(() => this.isAtRest());
    // One more word, which nobody who is out may read.
    await this.say(players[0] as Player);
    await admin.settled(roomId);
  }

  private async isAtRest(): Promise<boolean> {
    const { roomId, players } = this;
    for (const { device } of players) await device.backedUp();
    const states = await Promise.all(
      players.map(async ({ device: { parts } }) => {
        await parts.rooms.reconcile();
        return parts.rooms.get(roomId)?.store.state();
      }),
    );
    const standingOf = ({ device }: Player) =>
      device.parts.backup.document.rooms[roomId]?.standing;
    return (
      this.admin.info(roomId)?.isKeyChangePending === false &&
      players.every(
        (player, index) =>
          !isBusy(player.device, states[index]) &&
          // A twin's backup may bring a device, and its outbox, back into the room.
          players.every(
            (twin) =>
              twin.owner !== player.owner ||
              isDeepStrictEqual(standingOf(twin), standingOf(player)),
          ),
      )
    );
  }
}

function isBusy(device: ExposedDevice, state?: RoomState): boolean {
  const { membership } = device.messenger;
  if (device.view.pendingLeaves.length > 0) return true;
  if (!state) return false;
  const { id, outbox, adminLog, summary } = state;
  const session = device.parts.rooms.get(id)?.session;
  return (
    (membership.isMember(id) || session?.phase === "syncing") &&
    (!session?.isLive ||
      outbox.next !== undefined ||
      adminLog.value.unconfirmed.length > 0 ||
      summary.saved.entrance !== null)
  );
}

/** Besides what the app has words for: acting on a room that has just gone. */
const isExpected = (error: unknown) =>
  errorCode(error) || /no such room|Never became true/.test(String(error));

/** Throws if any promise to users was broken. */
export async function simulate(seed: number): Promise<void> {
  const simulation = new Simulation(seed);
  await simulation.run().finally(() => simulation.dispose());
}
