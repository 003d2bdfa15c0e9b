import assert from "node:assert/strict";
import { setTimeout as sleep } from "node:timers/promises";
import { errorCode } from "@alcove/client";
import { until } from "../until";
import { act, request, say } from "./actions";
import { Chronicle, FOUNDER, LAST_NAME, LATECOMER } from "./chronicle";
import { diceFor } from "./dice";
import { clockJump, Host } from "./host";
import { HostileMember } from "./hostile/member";
import { postMortem } from "./postMortem";
import { readTruth } from "./truth";
import { comeToRest } from "./unrest";
import { judge } from "./verdict";
import { ExposedDevice } from "./weather";
import type { Player, Tally } from "./chronicle";
import type { Dice } from "./dice";

const STEPS = 54;
/** The nickname on each device: the founder's phrase and one guest's are on two. */
const OWNERS = [FOUNDER, FOUNDER, "Twin", "Twin", "Single"];

/** Real clients and a real server in one room. The seed picks every action and fault. */
class Simulation {
  /** With those that were lost on the way. */
  private readonly devices: ExposedDevice[] = [];
  private readonly host: Host;
  private readonly hostile: HostileMember;

  constructor(
    private readonly seed: number,
    private readonly story: Chronicle,
  ) {
    this.host = new Host(story, STEPS, diceFor(`${seed} host`));
    this.hostile = new HostileMember(story);
  }

  async run(): Promise<void> {
    const { story, host, hostile } = this;
    const { server, players } = story;
    await server.start();
    server.keepArchive();
    await this.gather();
    // Out of ten steps. Without it, a fault of the honest devices stands out.
    const malice = diceFor(`${this.seed} malice`)(3) * 3;
    for (let step = 0; step < STEPS; step++) {
      // Dice of its own, so that an action that lingers changes no later step.
      const roll = diceFor(`${this.seed} ${step}`);
      const player = players[roll(players.length)] as Player;
      const pauseMs = roll(4);
      if (roll(3) === 0) await this.strike(player, roll);
      const restores = story.restoredAt.length;
      await host.chores.get(step)?.(roll);
      if (server.isDead) await server.revive();
      const { device } = player;
      if (device.isDead) await device.revive();
      const spite = diceFor(`${this.seed} ${step} spite`);
      const scene = host.scenes.get(step);
      const action = async () =>
        scene ? scene(roll) : act(story, { ...player }, roll);
      // An action may be refused, or may have to wait for better weather.
      await Promise.race([
        Promise.all([
          action().catch(device.ports.report),
          spite(10) < malice && hostile.act(spite).catch(device.ports.report),
        ]),
        sleep(scene ? 100 : 40),
      ]);
      // Those who are in reach have time to connect.
      if (host.chores.has(step)) await sleep(40);
      // It is among the first to give back, or to use a link that has ended.
      if (story.restoredAt.length > restores && malice > 0)
        for (const among of [/lost/, /lost|join/])
          await hostile.act(spite, among).catch(device.ports.report);
      await story.inspect();
      await sleep(pauseMs);
    }
    const admin = await this.calm();
    await judge(story, admin.device, hostile.keyrings);
    // The verdict may have restarted it.
    await until(() => admin.device.room(story.roomId).link === "live");
    await this.removeAll(admin, (id) => id !== story.ids.get(admin.owner));
    for (const { reported, failedWrites } of this.devices) {
      story.count("failed writes", failedWrites);
      for (const error of reported) if (!isExpected(error)) throw error;
    }
  }

  async dispose(): Promise<void> {
    this.hostile.hangUp();
    await Promise.all(this.devices.map((device) => device.dispose()));
    await this.story.server.dispose();
  }

  private async newDevice(owner: string, words?: string[]) {
    const device = new ExposedDevice(this.story.server.url, owner, this.story);
    this.devices.push(device);
    return device.setUp(words);
  }

  private async gather(): Promise<void> {
    const { story } = this;
    for (const owner of OWNERS) {
      const founder = story.players[0]?.device;
      const twin = story.players.find((it) => it.owner === owner)?.device;
      await twin?.backedUp();
      const device = await this.newDevice(owner, twin?.words);
      story.players.push({ owner, device });
      if (!founder) story.roomId = await device.create("Garden", owner);
      else if (!twin) await device.join(founder.invite(story.roomId), owner);
      await device.settled(story.roomId);
    }
    story.firstLink = story.players[0]?.device.invite(story.roomId);
    story.players.push({
      owner: LATECOMER,
      device: await this.newDevice(LATECOMER),
    });
    await story.inspect();
    await this.hostile.setUp();
  }

  private async strike(player: Player, roll: Dice): Promise<void> {
    const { device } = player;
    const fault = roll(63);
    this.story.note(device, `fault ${fault}`);
    if (fault < 8) device.wire.cut();
    else if (fault < 14) device.silence = fault % 2 ? "incoming" : "outgoing";
    else if (fault < 21) device.delayMs = roll(25);
    else if (fault < 25) device.dateOffsetMs = (roll(2000) - 1000) * 3_600_000;
    else if (fault < 35) device.crashAfter(roll(5));
    else if (fault < 38) await this.replace(player);
    else if (fault < 41) this.story.server.crashAfter(roll(8));
    else if (fault < 60) device.failWrites(roll(5), 1 + roll(4));
    else await this.jumpClock(clockJump(roll));
  }

  private async jumpClock(ms: number): Promise<void> {
    const { story } = this;
    story.count("clock jump on a running server");
    story.note("host", `clock ${ms}`);
    await story.server.revive();
    await story.server.jumpClock(ms);
  }

  private async replace(player: Player): Promise<void> {
    const lost = player.device;
    await this.story.server.revive();
    await lost.revive();
    lost.setAway(false);
    await lost.backedUp();
    await lost.account.close();
    this.story.replaced.add(player.owner);
    player.device = await this.newDevice(player.owner, lost.words);
  }

  /** Ends the faults, has the hostile member put out, and returns the admin. */
  private async calm(): Promise<Player> {
    const { story, hostile } = this;
    await story.server.revive();
    for (const { device } of story.players) {
      await device.revive();
      device.delayMs = 0;
      device.ports.pace.heartbeatMs = 5000;
      // A sound link stays, since a new one would mend a room that is stuck.
      if (device.silence !== "none") device.wire.cut();
      device.silence = "none";
    }
    this.host.callBack();
    await comeToRest(story);
    const { adminId } = readTruth(story).governance;
    const admin = story.players.find(
      ({ owner }) => story.ids.get(owner) === adminId,
    );
    assert(admin, "No device knows that it is the admin's.");
    if (!hostile.isIn()) {
      await request(story, admin, { type: "invite" });
      await hostile.getIn();
    }
    await hostile.pester(diceFor(`${this.seed} end`), () =>
      this.removeAll(admin, (id) => id === hostile.keys.id),
    );
    const honest = [...story.ids.values()];
    await this.removeAll(admin, (id) => !honest.includes(id));
    // One more word, which nobody who is out may read.
    await say(story, admin);
    const room = admin.device.in(story.roomId);
    await room.changeSetting({ type: "name", value: LAST_NAME });
    await comeToRest(story);
    return admin;
  }

  /** Each must go at the first time of asking. */
  private async removeAll(admin: Player, isMeant: (id: string) => boolean) {
    const { story } = this;
    const meant = () =>
      Object.keys(readTruth(story).governance.members).filter(isMeant);
    for (const memberId of meant()) {
      const knows = () =>
        admin.device.info(story.roomId)?.members.map(({ id }) => id);
      await until(
        () => knows()?.includes(memberId) || !meant().includes(memberId),
      );
      await request(story, admin, { type: "remove", memberId }).catch(
        (error: unknown) => {
          if (errorCode(error) !== "member-gone") throw error;
        },
      );
    }
    assert.deepEqual(meant(), [], "The admin could not remove someone.");
  }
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
    const lines = [cause, ...story.diary, ...(await postMortem(story))];
    throw new Error(lines.join("\n"), { cause });
  } finally {
    await simulation.dispose();
  }
}
