import { createHash, timingSafeEqual } from "node:crypto";
import { Refusal } from "@alcove/protocol";
import { ipKeyGenerator } from "express-rate-limit";
import { MB } from "./settings";
import type { Counters } from "./counters";
import type { Limits } from "./settings";
import type { RefusalCode } from "@alcove/protocol";

export const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;
const CROWDED_MS = 5000;
/** Key changes and deletes still fit in a room that is full of messages. */
const HOUSEKEEPING_MARGIN = 1.1;

/** How many of something may be going on at once in this process. */
class Slots {
  private readonly byAddress = new Map<string, number>();
  total = 0;

  constructor(
    private readonly most: number,
    private readonly mostPerAddress: number,
  ) {}

  enter(address: string): Disposable {
    const key = ipKeyGenerator(address);
    if (
      this.total >= this.most ||
      (this.byAddress.get(key) ?? 0) >= this.mostPerAddress
    )
      throw new Refusal("slow-down", CROWDED_MS);
    this.count(key, 1);
    return { [Symbol.dispose]: () => this.count(key, -1) };
  }

  private count(key: string, change: number): void {
    this.total += change;
    const held = (this.byAddress.get(key) ?? 0) + change;
    if (held > 0) this.byAddress.set(key, held);
    else this.byAddress.delete(key);
  }
}

class Storage {
  private totalBytes = 0;
  private countedAt = -Infinity;
  private hasShrunk = false;

  constructor(
    private readonly countBytes: () => Promise<number>,
    private readonly limits: Limits,
  ) {}

  /** Reserves `bytes` more in a room that holds `usedBytes`, or refuses. */
  async take(
    usedBytes: number,
    bytes: number,
    isHousekeeping = false,
  ): Promise<void> {
    const scale = isHousekeeping ? HOUSEKEEPING_MARGIN * MB : MB;
    const isFull = () =>
      this.totalBytes + bytes > this.limits.maxTotalMb * scale;
    // Counting reads every room, so freed space is looked for only when needed.
    if (
      performance.now() - this.countedAt > MINUTE_MS ||
      (this.hasShrunk && isFull())
    ) {
      this.hasShrunk = false;
      this.totalBytes = await this.countBytes();
      this.countedAt = performance.now();
    }
    if (usedBytes + bytes > this.limits.maxRoomMb * scale)
      throw new Refusal("room-storage-full");
    if (isFull()) throw new Refusal("server-full");
    this.totalBytes += bytes;
  }

  shrank(): void {
    this.hasShrunk = true;
  }
}

const digest = (text: string) =>
  createHash("sha256").update(text.trim()).digest();

/** What stops strangers from using up the host. Each check throws a `Refusal`. */
export class Guard {
  readonly sockets: Slots;
  readonly uploads: Slots;
  readonly storage: Storage;

  constructor(
    countBytes: () => Promise<number>,
    readonly counters: Counters,
    readonly limits: Limits,
    private readonly creationToken?: string,
  ) {
    this.sockets = new Slots(limits.maxSockets, limits.maxSocketsPerAddress);
    this.uploads = new Slots(limits.maxUploads, limits.maxUploadsPerAddress);
    this.storage = new Storage(countBytes, limits);
  }

  events(address: string, amount: number): Promise<void> {
    return this.spend(
      "events",
      address,
      amount,
      this.limits.maxEventsPerMinute,
      MINUTE_MS,
      "slow-down",
    );
  }

  async newRoom(address: string, token = ""): Promise<void> {
    if (
      this.creationToken &&
      !timingSafeEqual(digest(token), digest(this.creationToken))
    )
      throw new Refusal("token-needed");
    await this.spend(
      "rooms",
      address,
      1,
      this.limits.maxRoomsPerDay,
      DAY_MS,
      "too-many-rooms",
    );
  }

  newBackup(address: string): Promise<void> {
    return this.spend(
      "backups",
      address,
      1,
      this.limits.maxBackupsPerDay,
      DAY_MS,
      "slow-down",
    );
  }

  private async spend(
    what: string,
    address: string,
    amount: number,
    most: number,
    windowMs: number,
    code: RefusalCode,
  ) {
    if (most === Infinity) return;
    // An IPv6 user has a whole subnet, which counts as one address.
    const { total, resetsInMs } = await this.counters.add(
      `${what} ${ipKeyGenerator(address)}`,
      amount,
      windowMs,
    );
    if (total > most) throw new Refusal(code, resetsInMs);
  }
}
