import { standardPorts } from "@alcove/client";
import { readRecord } from "@alcove/protocol";
import { Device } from "../device";
import { NO_RATE_LIMITS, TestServer } from "../testServer";
import { Wire } from "../wire";

/** A device whose frames can be delayed or lost, and that can die at any write. */
export class ExposedDevice extends Device {
  /** Frames in both directions wait this long, in order. */
  delayMs = 0;
  /** Swallows the frames of the present link, as a dead network does. */
  silence: "none" | "incoming" | "outgoing" = "none";
  isDead = false;
  private writesLeft = Infinity;

  /** `onAck` hears of every content envelope that the server acks. */
  constructor(server: string, onAck: (id: string, seq: number) => void) {
    const dial = standardPorts().openSocket;
    const wire = new Wire((url, handlers) => {
      const delayed = () => {
        let last: Promise<unknown> = Promise.resolve();
        return (pass: () => void) => {
          const due =
            this.delayMs > 0 &&
            new Promise((resolve) => setTimeout(resolve, this.delayMs));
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
    Object.assign(this.ports.pace, {
      heartbeatMs: 400,
      firstRetryMs: 10,
      longestRetryMs: 60,
    });

    wire.incoming = (event) => {
      const sent =
        event.type === "ack" &&
        wire.sent.findLast(({ ref }) => ref === event.ref);
      const record = sent && sent.type === "send" && readRecord(sent.record);
      if (
        record &&
        record.type === "envelope" &&
        record.fields.class === "content"
      )
        onAck(record.fields.id, event.seq);
      return [event];
    };
    this.storage.beforeWrite = () => {
      if (this.writesLeft-- > 0) return;
      this.isDead = wire.isOffline = true;
      setTimeout(() => this.isDead && wire.cut());
      throw new Error("The device has crashed.");
    };
  }

  crashAfter(writes: number): void {
    this.writesLeft = Math.min(this.writesLeft, writes);
  }

  /** Calls off a crash that has not come, or starts again after one that has. */
  async revive(): Promise<void> {
    if (this.isDead) await this.account.close();
    this.writesLeft = Infinity;
    if (!this.isDead) return;
    this.isDead = this.wire.isOffline = false;
    await this.restart();
  }
}

/** A server that can die inside any commit, or between it and its acks. */
export class ExposedServer extends TestServer {
  private isDoomed = false;

  constructor() {
    super(NO_RATE_LIMITS);
  }

  get isDead(): boolean {
    return this.isDoomed && this.running?.child.signalCode !== null;
  }

  crashAfter(steps: number): void {
    if (!this.isDoomed) this.running?.child.stdin.write(`crash ${steps}\n`);
    this.isDoomed = true;
  }

  /** Starts again after a crash. One that has not come yet comes now. */
  async revive(): Promise<void> {
    if (!this.isDoomed) return;
    this.isDoomed = false;
    await this.kill();
    await this.start();
  }
}
