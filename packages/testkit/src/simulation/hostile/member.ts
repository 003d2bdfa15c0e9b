// A member with no device, who signs whatever they like.
import { errorCode, standardPorts } from "@alcove/client";
import { SocketSession } from "@alcove/client/testing";
import { deriveMemberKeys, randomKey, writeJoin } from "@alcove/protocol";
import { nodePrimitives as crypto } from "../../nodePrimitives";
import { liveLink } from "../actions";
import { oneOf, pick } from "../dice";
import { lostEpochs, readTruth } from "../truth";
import { TRICKS } from "./tricks";
import type { Chronicle } from "../chronicle";
import type { Dice } from "../dice";
import type { Keyring } from "../verdict";
import type { Offer, Scene } from "./tricks";
import type { Ports } from "@alcove/client";
import type { InviteSecret, MasterKey, MemberKeys } from "@alcove/protocol";

const DAY_MICROSECONDS = 86_400e6;

export class HostileMember {
  /** Its own come first, then those that it has thrown away. */
  private readonly identities: MemberKeys[] = [];
  private readonly secrets: InviteSecret[] = [];
  private readonly salts: Uint8Array[] = [];
  private socket: Promise<SocketSession> | undefined;

  constructor(private readonly story: Chronicle) {}

  get keys(): MemberKeys {
    return this.identities[0] as MemberKeys;
  }

  get keyrings(): Keyring[] {
    return this.identities.map((me) => ({ me, secrets: this.secrets }));
  }

  async setUp(): Promise<void> {
    await this.newIdentity();
    await this.getIn();
  }

  isIn(): boolean {
    return this.keys.id in readTruth(this.story).governance.members;
  }

  async getIn(): Promise<void> {
    await this.story.inspect();
    const join = this.joinAs(this.keys);
    if (join) await (await this.connect()).ask({ type: "send", record: join });
  }

  /** Plays one trick. Whatever the server answers is fine. */
  async act(roll: Dice, among = /./): Promise<void> {
    const { story } = this;
    const socket = await this.connect();
    if (!this.isIn()) await this.getIn().catch(ignoreRefusal);
    await socket
      .ask(socket.prove("subscribe", this.keys, story.roomId))
      .catch(ignoreRefusal);
    const scene = this.look(roll);
    const [name, trick] =
      pick(
        roll,
        Object.entries(TRICKS).filter(([it]) => among.test(it)),
      ) ?? [];
    const offers = (scene && (await trick?.(scene))) ?? [];
    const outcomes = await Promise.all(
      offers.map((offer) => this.offer(socket, offer)),
    );
    for (const outcome of new Set(outcomes))
      story.note("hostile", `${name}: ${outcome}`);
    const isTaken = outcomes.some((it) => it.endsWith("taken"));
    if (offers.length > 0)
      story.count(`hostile ${name}: ${isTaken ? "taken" : "refused"}`);
  }

  /** Plays tricks without a pause for as long as `work` lasts. */
  async pester(roll: Dice, work: () => Promise<void>): Promise<void> {
    // A lost hand-over would leave `work` to another admin.
    const links = readTruth(this.story).governance.succession.length;
    const hasHeir = lostEpochs(this.story).some(
      (it) => it.succession.length > links,
    );
    const among = hasHeir ? /^(?!replay)/ : /./;
    await this.act(roll, among);
    let isOver = false;
    const tricks = async () => {
      while (!isOver && this.isIn()) await this.act(roll, among);
    };
    await Promise.all([work().finally(() => (isOver = true)), tricks()]);
  }

  hangUp(): void {
    void this.socket?.then((socket) => socket.close());
  }

  private async offer(socket: SocketSession, offer: Offer): Promise<string> {
    const { roomId } = this.story;
    const { record, was, senderKey } = offer;
    const answer =
      record && was === undefined
        ? socket.askOnce({ type: "send", record })
        : socket.askOnce({
            ...{ type: "restore", roomId, record, senderKey },
            was: was ?? 1,
          });
    const how = was === undefined ? "sent" : `given back at ${was}`;
    return answer.then(
      () => `${how}, taken`,
      (error: unknown) => `${how}, ${errorCode(error)}`,
    );
  }

  /** It is allowed more than it could have seen: every key and record so far. */
  private look(roll: Dice): Scene | undefined {
    const { story, identities, salts } = this;
    const truth = readTruth(story);
    const epoch = story.keys.get(truth.governance.hash);
    const head = truth.archive.at(-1)?.seq ?? 1;
    const anyPlace = () => {
      const { place = 1 } = pick(roll, truth.taken) ?? {};
      const ahead = oneOf(roll, 2, 1e6, DAY_MICROSECONDS, 2 ** 51);
      return oneOf(
        roll,
        1,
        place,
        place,
        place - 1 || 1,
        place + 1,
        head + ahead,
      );
    };
    return (
      epoch && {
        ...{ ...truth, roll, identities, salts, epoch, head, anyPlace },
        me: this.keys,
        keys: [...story.keys.values()],
        falseWraps: story.falseWraps,
        newIdentity: () => this.newIdentity(),
        joinAs: (keys) => this.joinAs(keys, roll),
      }
    );
  }

  private joinAs(keys: MemberKeys, roll?: Dice) {
    const { story, secrets } = this;
    const live = liveLink(story)?.secret;
    if (live) secrets.push(live);
    const secret = roll?.(3) === 0 ? pick(roll, secrets) : secrets.at(-1);
    const epoch = story.keys.get(readTruth(story).governance.hash);
    if (!secret || !epoch) return;
    const now = roll ? oneOf(roll, 0, Date.now(), 4e12) : Date.now();
    const arrival = { roomId: story.roomId, epoch, secret, now };
    return writeJoin(crypto, keys, { ...arrival, nickname: "Hostile" }).bytes;
  }

  private async newIdentity(): Promise<MemberKeys> {
    const master = randomKey<MasterKey>(crypto);
    const keys = await deriveMemberKeys(crypto, master, this.story.roomId);
    this.identities.push(keys);
    return keys;
  }

  private connect(): Promise<SocketSession> {
    const ports = this.story.players[0]?.device.ports as Ports;
    const own = { ...ports, ...standardPorts(), crypto };
    return (this.socket ??= new Promise((resolve) => {
      const socket = new SocketSession(own, this.story.server.url, {
        ...{ time() {}, news() {}, waiting() {} },
        opened: () => resolve(socket),
        closed: () => {
          this.socket = undefined;
          resolve(socket);
        },
      });
    }));
  }
}

function ignoreRefusal(error: unknown): void {
  if (!errorCode(error)) throw error;
}
