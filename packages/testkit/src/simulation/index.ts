import assert from "node:assert/strict";
import { createHash } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { isDeepStrictEqual } from "node:util";
import { errorCode } from "@alcove/client";
import { poll } from "../until";
import { act, say } from "./actions";
import { Chronicle, FOUNDER } from "./chronicle";
import { readTruth } from "./truth";
import { judge } from "./verdict";
import { ExposedDevice } from "./weather";
import type { Dice } from "./actions";
import type { Player, Tally } from "./chronicle";

const STEPS = 45;
/** The nickname on each device: the founder's phrase and one guest's are on two. */
const OWNERS = [FOUNDER, FOUNDER, "Twin", "Twin", "Single"];

function diceFor(name: string): Dice {
  let rolls = 0;
  return (below) =>
    createHash("sha256").update(`${name} ${rolls++}`).digest().readUInt32BE() %
    below;
}

/** Real clients and a real server in one room. The seed picks every action and fault. */
class Simulation {
  /** With those that were lost on the way. */
  private readonly devices: ExposedDevice[] = [];

  constructor(
    private readonly seed: number,
    private readonly story: Chronicle,
  ) {}

  async run(): Promise<void> {
    const { story } = this;
    const { server, players } = story;
    await server.start();
    server.keepArchive();
    await this.gather();
    for (let step = 0; step < STEPS; step++) {
      // Dice of its own, so that an action that lingers changes no later step.
      const roll = diceFor(`${this.seed} ${step}`);
      const player = players[roll(players.length)] as Player;
      const pauseMs = roll(4);
      if (roll(5) < 2) await this.strike(player, roll);
      if (server.isDead) await server.revive();
      const { device } = player;
      if (device.isDead) await device.revive();
      // An action may be refused, or may have to wait for better weather.
      await Promise.race([
        act(story, { ...player }, roll).catch(device.ports.report),
        sleep(40),
      ]);
      await story.inspect();
      await sleep(pauseMs);
    }
    await judge(story, await this.calm());
    for (const { reported, failedWrites } of this.devices) {
      story.count("failed writes", failedWrites);
      for (const error of reported) if (!isExpected(error)) throw error;
    }
  }

  async dispose(): Promise<void> {
    await Promise.all(this.devices.map((device) => device.dispose()));
    await this.story.server.dispose();
  }

  private async newDevice(words?: string[]) {
    const device = new ExposedDevice(this.story.server.url, this.story);
    this.devices.push(device);
    return device.setUp(words);
  }

  private async gather(): Promise<void> {
    const { story } = this;
    for (const owner of OWNERS) {
      const founder = story.players[0]?.device;
      const twin = story.players.find((it) => it.owner === owner)?.device;
      await twin?.backedUp();
      const device = await this.newDevice(twin?.words);
      story.players.push({ owner, device });
      if (!founder) story.roomId = await device.create("Garden", owner);
      else if (!twin) await device.join(founder.invite(story.roomId), owner);
      await device.settled(story.roomId);
    }
  }

  private async strike(player: Player, roll: Dice): Promise<void> {
    const { device } = player;
    const fault = roll(60);
    this.story.note(device, `fault ${fault}`);
    if (fault < 8) device.wire.cut();
    else if (fault < 14) device.silence = fault % 2 ? "incoming" : "outgoing";
    else if (fault < 21) device.delayMs = roll(25);
    else if (fault < 25) device.dateOffsetMs = (roll(2000) - 1000) * 3_600_000;
    else if (fault < 35) device.crashAfter(roll(5));
    else if (fault < 38) await this.restore(player);
    else if (fault < 43) this.story.server.crashAfter(roll(8));
    else device.failWrites(roll(5), 1 + roll(4));
  }

  private async restore(player: Player): Promise<void> {
    const lost = player.device;
    await this.story.server.revive();
    await lost.revive();
    await lost.backedUp();
    await lost.account.close();
    player.device = await this.newDevice(lost.words);
  }

  /** Ends the faults, and returns a device of the admin's. */
  private async calm(): Promise<ExposedDevice> {
    const { story } = this;
    await story.server.revive();
    for (const { device } of story.players) {
      await device.revive();
      device.delayMs = 0;
      device.ports.pace.heartbeatMs = 5000;
      // A sound link stays, since a new one would mend a room that is stuck.
      if (device.silence !== "none") device.wire.cut();
      device.silence = "none";
    }
    await poll(() => this.unrest()).toEqual([]);
    const admin = await this.findAdmin();
    assert(admin, "No device knows that it is the admin's.");
    // One more word, which nobody who is out may read.
    await say(story, admin);
    await poll(() => this.unrest()).toEqual([]);
    return admin.device;
  }

  private async findAdmin(): Promise<Player | undefined> {
    const { players, roomId } = this.story;
    const { adminId } = readTruth(this.story).governance;
    for (const player of players) {
      const state = await player.device.parts.rooms.get(roomId)?.store.state();
      if (state?.me.id === adminId) return player;
    }
  }

  /** What has yet to come to rest. */
  private async unrest(): Promise<string[]> {
    const { roomId, players, deeds } = this.story;
    const standingOf = ({ device }: Player) =>
      device.parts.backup.document.rooms[roomId]?.standing;
    const found = deeds.flatMap(({ owner, outcome }) =>
      outcome === "pending" ? `${owner} waits for an answer` : [],
    );
    for (const { device } of players) await device.backedUp();
    for (const player of players) {
      const work = await workLeft(player.device, roomId);
      if (work) found.push(`${player.owner} has ${work}`);
      // A twin's backup may bring a device, and its outbox, back into the room.
      const twin = players.find(({ owner }) => owner === player.owner);
      if (twin && !isDeepStrictEqual(standingOf(twin), standingOf(player)))
        found.push(`${player.owner}'s backups differ`);
    }
    if (readTruth(this.story).governance.rotationDue)
      found.push("a key change is due");
    return found;
  }
}

async function workLeft(device: ExposedDevice, roomId: string) {
  const { rooms, backup } = device.parts;
  const room = rooms.get(roomId);
  if (device.view.pendingLeaves.length > 0) return "a leave to send";
  if (!!room !== !!backup.document.rooms[roomId]?.standing.joined)
    return "a backup to follow";
  if (!room || room.store.isClosed) return room && "a room to let go of";
  return room.store.read(({ outbox, adminLog, summary }) => {
    if (room.link === "syncing") return "a log to catch up on";
    if (summary.value.refusal) return;
    if (room.link !== "live") return "no link";
    if (summary.value.entrance) return "a join to finish";
    if (adminLog.value.unconfirmed.length > 0) return "a request to confirm";
    const isOwing =
      outbox.next || outbox.value.some(({ stage }) => stage === "withdrawn");
    if (isOwing) return "an outbox to send";
  });
}

function describe(device: ExposedDevice, roomId: string): string {
  const { rooms, backup } = device.parts;
  const room = rooms.get(roomId);
  const { refusal, entrance, cursor } = room?.summary.saved ?? {};
  const { standing } = backup.document.rooms[roomId] ?? {};
  const link = room?.link;
  return JSON.stringify({ link, refusal, by: entrance?.by, cursor, standing });
}

/** Besides what the app has words for: acting on, or opening, a room that has just gone. */
const isExpected = (error: unknown) =>
  errorCode(error) ||
  /no such room|Never became true.*isReady/s.test(String(error));

/** Throws if any promise to users was broken. */
export async function simulate(
  seed: number,
  tally: Tally = new Map(),
): Promise<void> {
  const story = new Chronicle(tally);
  const simulation = new Simulation(seed, story);
  try {
    await simulation.run();
  } catch (cause) {
    for (const { device } of story.players)
      story.note(device, `ends as ${describe(device, story.roomId)}`);
    throw new Error([cause, ...story.diary].join("\n"), { cause });
  } finally {
    await simulation.dispose();
  }
}
