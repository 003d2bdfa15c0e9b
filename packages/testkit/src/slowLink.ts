import { once } from "node:events";
import { connect, createServer } from "node:net";
import type { AddressInfo, Socket } from "node:net";

/** A way to a server on loopback that delays every byte, in both directions. */
export class SlowLink {
  url = "";
  private readonly sockets = new Set<Socket>();
  private readonly proxy = createServer({ noDelay: true }, (near) => {
    const port = Number(new URL(this.server).port);
    const far = connect({ host: "127.0.0.1", port, noDelay: true });
    this.carry(near, far);
    this.carry(far, near);
  });

  constructor(
    private readonly server: string,
    public roundTripMs: number,
  ) {}

  async start(): Promise<this> {
    await once(this.proxy.listen(0, "127.0.0.1"), "listening");
    const url = new URL(this.server);
    url.port = String((this.proxy.address() as AddressInfo).port);
    this.url = url.origin;
    return this;
  }

  dispose(): void {
    this.proxy.close();
    for (const socket of this.sockets) socket.destroy();
  }

  private carry(from: Socket, to: Socket): void {
    let queue: Promise<unknown> = Promise.resolve();
    const later = (step: () => void) => {
      const due = new Promise((done) => setTimeout(done, this.roundTripMs / 2));
      queue = Promise.all([queue, due]).then(step);
    };
    this.sockets.add(from);
    from.on("data", (chunk) => later(() => to.write(chunk)));
    // A broken connection also closes, which is all that the other end learns.
    from.on("error", () => undefined);
    from.on("close", () => {
      this.sockets.delete(from);
      later(() => to.end());
    });
  }
}
