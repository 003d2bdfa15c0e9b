import { Device } from "./device";
import { primitivesFor } from "./knownPeople";
import { TestServer } from "./testServer";
import { until } from "./until";

/** The world that each known person is in. Nobody is in two at once. */
const homes: (World | null)[] = [];

/** A server and the devices around it, cleaned up together. */
export class World {
  private readonly devices: Device[] = [];

  constructor(readonly server = new TestServer()) {}

  async start(): Promise<this> {
    await this.server.start();
    return this;
  }

  adopt(device = new Device(this.server.url)): Device {
    this.devices.push(device);
    return device;
  }

  person(words?: string[]): Promise<Device> {
    const device = this.adopt();
    if (!words) {
      const number = [...homes, null].indexOf(null);
      homes[number] = this;
      device.ports.crypto = primitivesFor(`Person ${number}`);
    }
    return device.setUp(words);
  }

  /** A group of new people. The first is its admin. */
  async group(...nicknames: [string, ...string[]]) {
    const [first, ...others] = nicknames;
    const admin = await this.person();
    const roomId = await admin.create("Garden", first);
    const people = [admin];
    for (const nickname of others) {
      const member = await this.person();
      await member.join(admin.invite(roomId), nickname);
      people.push(member);
    }
    for (const person of people)
      await until(() => person.info(roomId)?.members.length === people.length);
    return { roomId, people };
  }

  /** Throws if any device had a failure that it could only report. */
  async dispose(): Promise<void> {
    const reported = this.devices.flatMap((device) => device.reported);
    await Promise.all(this.devices.map((device) => device.dispose()));
    await this.server.dispose();
    for (const [number, home] of homes.entries())
      if (home === this) homes[number] = null;
    if (reported.length > 0) throw reported[0];
  }
}
