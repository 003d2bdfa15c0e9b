import { Device, Wire } from "@alcove/testkit";
import { standardPorts } from "../../ports/standard";

/** A device whose nth write fails, or whose link is cut at its nth frame. */
export class Saboteur {
  device;
  /** What the fault hit, once it has fired. */
  hit = null;
  /** Every write and frame so far. */
  steps = 0;
  /** HTTP requests that the server may still be working on. */
  inFlight = 0;
  /** The bytes of each frame and request body that has left. */
  transmitted = [];
  /** What the biometric store holds. */
  kept = null;
  private fault = null;

  constructor(server) {
    const { openSocket, http } = standardPorts();
    const wire = new Wire(
      (url, handlers) => this.dial(openSocket, url, handlers),
      (request) =>
        this.exchange(request.method, request.body, () =>
          // An abort must not leave the server at work behind the test's back.
          http({ ...request, signal: undefined }),
        ),
    );
    this.device = new Device(server, wire);
    const { storage, ports } = this.device;
    const { files, biometrics } = ports;
    const { upload, create } = files;
    files.upload = (...given) =>
      this.exchange("upload", null, () => upload(...given));
    files.create = async (place) =>
      this.failing(await create(place), "write", "close");
    biometrics.keep = async (value) => void (this.kept = value);
    biometrics.forget = async () => void (this.kept = null);
    this.failing(storage, "write", "destroy", "destroyAll");
    this.failing(files, "create", "remove", "removeAll");
  }

  /** A lasting fault holds until the restart. */
  arm({ part, isLasting }, nth) {
    this.hit = null;
    this.fault = { part, isLasting, left: nth };
  }

  disarm() {
    this.fault = null;
  }

  private strikes(part, what) {
    const { fault } = this;
    this.steps++;
    if (fault?.part !== part) return false;
    if (--fault.left === 0) this.hit = what;
    return fault.isLasting ? fault.left <= 0 : fault.left === 0;
  }

  private failing(port, ...methods) {
    for (const name of methods) {
      const real = port[name].bind(port);
      port[name] = async (...given) => {
        if (this.strikes("disk", name)) throw new Error(`Failed: ${name}`);
        return real(...given);
      };
    }
    return port;
  }

  private loses(what) {
    const { wire } = this.device;
    if (wire.isOffline) return true;
    if (!this.strikes("link", what)) return false;
    wire.isOffline = this.fault.isLasting;
    wire.cut();
    return true;
  }

  private dial(openSocket, url, handlers) {
    let isClosed = false;
    const socket = openSocket(url, {
      closed: handlers.closed,
      frame: (frame) =>
        isClosed || this.loses("frame in") || handlers.frame(frame),
    });
    return {
      send: (frame) => {
        if (this.loses("frame out")) return;
        this.transmitted.push(Buffer.from(frame));
        socket.send(frame);
      },
      close() {
        isClosed = true;
        socket.close();
      },
    };
  }

  private async exchange(what, body, send) {
    if (this.loses(`${what} request`)) throw new Error("The link is cut.");
    if (body) this.transmitted.push(Buffer.from(body));
    this.inFlight++;
    const answer = await send().finally(() => this.inFlight--);
    if (this.loses(`${what} answer`)) throw new Error("The link is cut.");
    return answer;
  }
}
