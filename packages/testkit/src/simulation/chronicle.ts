import { isDeepStrictEqual } from "node:util";
import { errorCode } from "@alcove/client";
import { isWipe, recordHash } from "@alcove/protocol";
import { nodePrimitives } from "../nodePrimitives";
import { ExposedServer } from "./exposedServer";
import type { Turn } from "./truth";
import type { ExposedDevice, Witness } from "./weather";
import type { ErrorCode } from "@alcove/client";
import type { RoomState } from "@alcove/client/testing";
import type {
  EpochKey,
  Governance,
  Invite,
  LogRecord,
  MessageRef,
} from "@alcove/protocol";

/** Never leaves and is never removed, so that the room lasts. */
export const FOUNDER = "Founder";

/** Stays outside until a restore, so that there is someone to use a link that has ended. */
export const LATECOMER = "Late";

/** What the admin calls the room after its last epoch. */
export const LAST_NAME = "Orchard";

export interface Player {
  /** The identity's nickname. */
  owner: string;
  device: ExposedDevice;
}

/** What a device has had on its disk since its room was last erased. */
export interface Memory {
  device: ExposedDevice;
  erasures: number;
  endedStays: Set<string>;
  deleted: Set<string>;
}

/** Something that a user asked for, and what they were told. Times are the chronicle's. */
export interface Deed extends Player {
  startedAt: number;
  endedAt: number;
  /** Its device's count at the time. */
  erasures: number;
  outcome: "pending" | "done" | "threw" | ErrorCode;
}

export interface Message extends Deed {
  text: string;
  /** Once it is queued. */
  id?: string;
  quotedId?: string;
}

export type Wish =
  | { type: "invite" | "revoke" | "wipe" }
  | { type: "remove" | "hand-over"; memberId: string };

export interface Request extends Deed {
  wish: Wish;
  /** The room as the device knew it when it asked. */
  known: Governance | null;
  /** How far the device had read the log when it answered. */
  answeredAtSeq: number;
}

export interface Leave extends Deed {
  /** All that the leaver knew. */
  state: RoomState;
  stay: string | undefined;
  /** The room was read-only already. */
  wasOut: boolean;
  /** Where in the log the device's backup had last seen its owner in or out. */
  backupSeq: number;
  /** Another of the owner's devices was still getting in. */
  isContested: boolean;
  /** How many records had governed the room by then, on any line of the log. */
  turnsBefore: number;
}

/** How often each fault and outcome occurred. */
export type Tally = Map<string, number>;

/** What happened in a run. */
export class Chronicle implements Witness {
  readonly server = new ExposedServer();
  readonly players: Player[] = [];
  roomId = "";
  readonly messages: Message[] = [];
  readonly requests: Request[] = [];
  readonly joins: Deed[] = [];
  readonly leaves: Leave[] = [];
  readonly deleted = new Set<string>();
  /** Those who have lost a device. */
  readonly replaced = new Set<string>();
  /** Entries that were seen to have failed, and that nobody has retried since. */
  readonly failed = new Set<string>();
  readonly retries: string[] = [];
  readonly acks: (Omit<Memory, "endedStays" | "deleted"> & MessageRef)[] = [];
  /** Each owner's member id. */
  readonly ids = new Map<string, string>();
  firstLink: Invite | undefined;
  /** The link that was live when the host took the copy that it last restored. */
  oldLink: Invite | undefined;
  /** Every key that a device was seen to have, by its epoch's hash. */
  readonly keys = new Map<string, EpochKey>();
  /** Those that were folded, by `seq`, which no two lines of the log share. */
  readonly turns = new Map<number, Turn>();
  readonly restoredAt: number[] = [];
  /** The one-time keys, in hex, of the hostile member's wraps that open nothing. */
  readonly falseWraps = new Set<string>();
  readonly memories: Memory[] = [];
  /** Each time that an epoch left a device. */
  readonly epochs: { hash: string; device: ExposedDevice; at: number }[] = [];
  /** Promises that were seen to break on the way. */
  readonly breaches: string[] = [];
  /** For whoever looks into a failure, which may not repeat. */
  readonly diary: string[] = [];
  /** By envelope, since an ack can come after its room has gone. */
  private readonly sentAtErasures = new Map<string, number>();
  private time = 0;

  constructor(private readonly tally: Tally) {}

  get deeds(): Deed[] {
    return [...this.messages, ...this.requests, ...this.joins, ...this.leaves];
  }

  count(what: string, times = 1): void {
    this.tally.set(what, (this.tally.get(what) ?? 0) + times);
  }

  note(who: ExposedDevice | string, what: string): void {
    const place = this.players.findIndex((it) => it.device === who);
    const name = typeof who === "string" ? who : `device ${place}`;
    this.diary.push(`${this.time} ${name}: ${what}`);
  }

  /** Whether the device is still in use, and has not erased the room since. */
  hasKept({ device, erasures }: Pick<Deed, "device" | "erasures">): boolean {
    const isInUse = this.players.some((it) => it.device === device);
    return isInUse && device.erasures === erasures;
  }

  noteRestore(oldLink: Invite | undefined): void {
    this.oldLink = oldLink;
    this.restoredAt.push(++this.time);
  }

  begin({ owner, device }: Player): Deed {
    const times = { startedAt: ++this.time, endedAt: Infinity };
    const { erasures } = device;
    return { owner, device, erasures, ...times, outcome: "pending" };
  }

  /** Notes how `work` ends, and passes its failure on. */
  async follow(name: string, deed: Deed, work: Promise<unknown>) {
    try {
      await work;
      deed.outcome = "done";
    } catch (error) {
      deed.outcome = errorCode(error) ?? "threw";
      throw error;
    } finally {
      deed.endedAt = ++this.time;
      this.count(`${name}: ${deed.outcome}`);
      this.note(deed.device, `${name} of ${deed.startedAt}: ${deed.outcome}`);
    }
  }

  sent(device: ExposedDevice, record: LogRecord): void {
    if (record.type === "join" || record.type === "leave")
      this.note(device, `sends a ${record.type}`);
    if (record.type === "epoch") {
      const hash = recordHash(nodePrimitives, record);
      this.epochs.push({ hash, device, at: ++this.time });
      const kind = isWipe(record.fields) ? "wipe" : "epoch";
      const name = `${record.fields.number} ${hash.slice(0, 6)}`;
      this.note(device, `sends ${kind} ${name}`);
    } else if (record.type === "envelope") {
      this.sentAtErasures.set(record.fields.id, device.erasures);
      if (this.failed.has(record.fields.id))
        this.breaches.push("A failed entry posted itself.");
    }
  }

  acked(device: ExposedDevice, record: LogRecord, seq: number): void {
    if (record.type !== "envelope" || record.fields.class !== "content") return;
    const { id } = record.fields;
    this.acks.push({
      id,
      seq,
      device,
      erasures: this.sentAtErasures.get(id) ?? 0,
    });
  }

  /** Looks into every device, for what a later wipe, leave or restore would hide. */
  async inspect(): Promise<void> {
    for (const { device, owner } of this.players) {
      const store = device.parts.rooms.get(this.roomId)?.store;
      await store
        ?.read((state) => {
          this.ids.set(owner, state.me.id);
          this.inspectOutbox(state);
          return this.remember(device, state);
        })
        .catch(device.ports.report);
    }
  }

  private async remember(device: ExposedDevice, state: RoomState) {
    const { epochs, people } = state.ledger.value;
    for (const { number, hash, key } of epochs)
      if (key) this.keys.set(hash, { number, hash, key });
    // Halfway through a catch-up, a failed write can still take it all back.
    if (!isDeepStrictEqual(state.summary.value, state.summary.saved)) return;
    const { endedStays, deleted } = this.memoryOf(device);
    for (const { stays } of Object.values(people))
      for (const { id, until, isSuspended } of stays)
        if (until !== null && !isSuspended) endedStays.add(id);
    await state.history.walk("newer", 0, Infinity, ({ entry }) => {
      if (entry.kind !== "message" || !this.deleted.has(entry.id)) return true;
      if (entry.body.type === "deleted") deleted.add(entry.id);
      else if (deleted.has(entry.id))
        this.breaches.push(`The deleted ${entry.id} is back on a device.`);
      return true;
    });
  }

  private memoryOf(device: ExposedDevice): Memory {
    const { erasures } = device;
    const known = this.memories.find(
      (it) => it.device === device && it.erasures === erasures,
    );
    if (known) return known;
    const [endedStays, deleted] = [new Set<string>(), new Set<string>()];
    const memory = { device, erasures, endedStays, deleted };
    this.memories.push(memory);
    return memory;
  }

  private inspectOutbox({ outbox }: RoomState): void {
    for (const { id, body, failure } of outbox.value) {
      if (failure && !this.failed.has(id)) {
        this.failed.add(id);
        this.count(`queued ${body.type} failed: ${failure}`);
      }
      const message =
        body.type === "text" &&
        this.messages.find(({ text }) => text === body.text);
      if (message && !["pending", "done"].includes(message.outcome))
        this.breaches.push("A message whose send failed is queued.");
    }
  }
}
