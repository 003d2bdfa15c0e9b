import { Alarm } from "../scheduling";
import type { Ports } from "../ports";
import type { RoomRegistry } from "./registry";

/** Timers do not notice a change of the date, so deadlines are also polled. */
const POLL_MS = 20_000;

/** Erases each room's expired messages on time, whether or not it is open. */
export class Expiry {
  private hasFailed = false;
  private readonly alarm: Alarm;

  constructor(
    private readonly ports: Ports,
    private readonly rooms: RoomRegistry,
    private readonly checked: () => void,
  ) {
    this.alarm = new Alarm(ports, () => void this.check());
  }

  /** Checks at the earliest deadline. */
  schedule(): void {
    for (const { summary } of this.rooms.all) {
      const { nextDeadline } = summary.saved;
      if (nextDeadline === null) continue;
      const wait = this.hasFailed
        ? POLL_MS
        : nextDeadline - this.ports.clock.now();
      this.alarm.within(Math.max(0, Math.min(wait, POLL_MS)));
    }
  }

  checkSoon(): void {
    this.alarm.within(0);
  }

  async check(): Promise<void> {
    const now = this.ports.clock.now();
    this.hasFailed = false;
    await Promise.all(
      this.rooms.all.map(async (room) => {
        const { nextDeadline } = room.summary.saved;
        if (nextDeadline === null) return;
        if (nextDeadline <= now)
          await room.store.flush().catch((error: unknown) => {
            this.hasFailed = true;
            this.ports.report(error);
          });
        // An open room also hides by the server's time.
        if (room.isViewed) room.redraw();
      }),
    );
    this.checked();
  }

  stop(): void {
    this.alarm.stop();
  }
}
