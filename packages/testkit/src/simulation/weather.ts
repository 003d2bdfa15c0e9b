import { setTimeout as sleep } from "node:timers/promises";
import { standardPorts } from "@alcove/client";
import { readRecord } from "@alcove/protocol";
import { Device } from "../device";
import { primitivesFor } from "../knownPeople";
import { Wire } from "../wire";
import type { HttpRequest, Ports } from "@alcove/client";
import type { LogRecord } from "@alcove/protocol";

const SILENT_HTTP_MS = 400;

/** Hears what a device does. */
export interface Witness {
  /** A record has left it, whether or not it arrives. */
  sent(device: ExposedDevice, record: LogRecord): void;
  acked(device: ExposedDevice, record: LogRecord, seq: number): void;
}

/** A device whose frames can be delayed or lost, and whose writes can fail or kill it. */
export class ExposedDevice extends Device {
  /** Frames in both directions wait this long, in order. */
  delayMs = 0;
  /** Swallows the frames of the present link, as a dead network does. */
  silence: "none" | "incoming" | "outgoing" = "none";
  isDead = false;
  /** Has no network, and so goes stale. */
  isAway = false;
  /** How many writes have failed while it ran on. */
  failedWrites = 0;
  /** How often its room was erased. */
  erasures = 0;
  private writesLeft = Infinity;
  private failing = { after: 0, count: 0 };
  private ambushes: { stepsLeft: number; spring(): void }[] = [];
  private hasRoom = false;

  constructor(server: string, owner: string, witness: Witness) {
    const dial = standardPorts().openSocket;
    const wire = new Wire((url, handlers) => {
      const delayed = () => {
        let last: Promise<unknown> = Promise.resolve();
        return (pass: () => void) => {
          const due = this.delayMs > 0 && sleep(this.delayMs);
          last = Promise.all([last, due]).then(pass);
        };
      };
      const [inwards, outwards] = [delayed(), delayed()];
      let hasLost = false;
      const passes = (direction: string) =>
        !(hasLost ||= this.silence === direction);
      this.silence = "none";
      const socket = dial(url, {
        closed: () => inwards(handlers.closed),
        frame: (frame) =>
          passes("incoming") && inwards(() => handlers.frame(frame)),
      });
      return {
        close: socket.close,
        send: (frame) =>
          passes("outgoing") && outwards(() => socket.send(frame)),
      };
    });
    super(server, wire);
    this.ports.crypto = primitivesFor(owner);
    Object.assign(this.ports.pace, {
      heartbeatMs: 400,
      firstRetryMs: 10,
      longestRetryMs: 60,
    });

    wire.outgoing = (event) => {
      if (event.type === "send") witness.sent(this, readRecord(event.record));
      this.step();
      return "pass";
    };
    wire.incoming = (event) => {
      if (event.type === "ack") {
        const sent = wire.sent.findLast(({ ref }) => ref === event.ref);
        if (sent?.type === "send")
          witness.acked(this, readRecord(sent.record), event.seq);
      }
      this.step();
      return [event];
    };
    wire.request = (request, pass) => {
      if (request.method !== "DELETE" || !request.body) return pass(request);
      witness.sent(this, readRecord(request.body));
      return this.carryWipe(request, pass);
    };
    this.storage.beforeWrite = () => this.beforeWrite();
  }

  override async setUp(words?: string[]): Promise<this> {
    await super.setUp(words);
    this.countErasures();
    return this;
  }

  override async restart(): Promise<void> {
    await super.restart();
    this.countErasures();
  }

  setAway(isAway: boolean): void {
    if (isAway === this.isAway) return;
    this.isAway = isAway;
    if (!this.isDead) this.setOffline(isAway);
  }

  crashAfter(writes: number): void {
    this.writesLeft = Math.min(this.writesLeft, writes);
  }

  /** Lets `after` writes land, and fails the next `count`. */
  failWrites(after: number, count: number): void {
    this.failing = { after, count };
  }

  /** Springs after so many writes, frames and wipes. Returns a way to call it off. */
  ambush(steps: number, spring: () => void): () => void {
    const ambush = { stepsLeft: steps, spring };
    this.ambushes.push(ambush);
    return () => {
      this.ambushes = this.ambushes.filter((it) => it !== ambush);
    };
  }

  /** Calls off the disk's faults that have not come, and starts again after a crash. */
  async revive(): Promise<void> {
    if (this.isDead) await this.account.close();
    this.ambushes = [];
    this.writesLeft = Infinity;
    this.failWrites(0, 0);
    if (!this.isDead) return;
    this.isDead = false;
    this.wire.isOffline = this.isAway;
    await this.restart();
  }

  private step(): void {
    for (const ambush of this.ambushes)
      if (ambush.stepsLeft-- === 0) ambush.spring();
  }

  private beforeWrite(): void {
    this.step();
    if (this.writesLeft-- <= 0) {
      this.isDead = this.wire.isOffline = true;
      setTimeout(() => this.isDead && this.wire.cut());
      throw new Error("The device has crashed.");
    }
    if (this.failing.after-- > 0 || this.failing.count-- <= 0) return;
    this.failedWrites++;
    throw new Error("The write has failed.");
  }

  /** A wipe goes over HTTP. Once it has left, to cancel it only ends the wait. */
  private carryWipe({ signal, ...request }: HttpRequest, pass: Ports["http"]) {
    const cancelled = new Promise<never>((_, reject) =>
      signal?.addEventListener("abort", () => reject(new Error("Cancelled."))),
    );
    const travel = async (direction: string) => {
      this.step();
      const isLost = this.silence === direction;
      await sleep(isLost ? SILENT_HTTP_MS : this.delayMs);
      if (isLost) throw new Error("Timed out.");
    };
    const answered = travel("outgoing")
      .then(() => pass(request))
      .then((answer) => travel("incoming").then(() => answer));
    return Promise.race([cancelled, answered]);
  }

  private countErasures(): void {
    const look = () => {
      const hasRoom = this.view.rooms.length > 0;
      if (this.hasRoom && !hasRoom) this.erasures++;
      this.hasRoom = hasRoom;
    };
    look();
    this.messenger.store.subscribe(look);
  }
}
