import { standardPorts } from "@alcove/client";
import { concatBytes, pack, splitFrame, unpack } from "@alcove/protocol";
import type {
  HttpAnswer,
  HttpRequest,
  Ports,
  SocketHandlers,
} from "@alcove/client";
import type { ClientEvent, RefusalCode, ServerEvent } from "@alcove/protocol";

type Verdict = "pass" | "drop" | RefusalCode;

const untouched = (event: ServerEvent) => [event];

/** Sits between a device and its server, to drop, refuse or lie. */
export class Wire {
  readonly sent: ClientEvent[] = [];
  outgoing: (event: ClientEvent) => Verdict = () => "pass";
  incoming: (event: ServerEvent) => ServerEvent[] = untouched;
  /** Has each HTTP request, and `pass`, which sends one on. */
  request: (request: HttpRequest, pass: Ports["http"]) => Promise<HttpAnswer> =
    (request, pass) => pass(request);
  isOffline = false;
  private readonly open = new Map<SocketHandlers, () => void>();

  constructor(
    private readonly dial = standardPorts().openSocket,
    private readonly call = standardPorts().http,
  ) {}

  readonly http: Ports["http"] = async (request) => {
    if (this.isOffline) throw new Error("Offline.");
    return this.request(request, this.call);
  };

  readonly openSocket: Ports["openSocket"] = (url, handlers) => {
    if (this.isOffline) {
      setTimeout(handlers.closed);
      return { send() {}, close() {} };
    }
    const socket = this.dial(url, {
      closed: handlers.closed,
      frame: (frame) => {
        if (this.incoming === untouched) return handlers.frame(frame);
        const events = splitFrame(frame).map(unpack<ServerEvent>);
        handlers.frame(concatBytes(...events.flatMap(this.incoming).map(pack)));
      },
    });
    const close = () => {
      this.open.delete(handlers);
      socket.close();
    };
    this.open.set(handlers, close);
    const send = (frame: Uint8Array) => {
      const passed = splitFrame(frame).filter((bytes) => {
        const event = unpack<ClientEvent>(bytes);
        const code = this.outgoing(event);
        this.sent.push(event);
        if (code !== "pass" && code !== "drop")
          setTimeout(() =>
            handlers.frame(pack({ type: "refused", ref: event.ref, code })),
          );
        return code === "pass";
      });
      if (passed.length > 0) socket.send(concatBytes(...passed));
    };
    return { send, close };
  };

  inject(...events: ServerEvent[]): void {
    for (const handlers of this.open.keys())
      handlers.frame(concatBytes(...events.map(pack)));
  }

  cut(): void {
    for (const [handlers, close] of this.open) {
      close();
      handlers.closed();
    }
  }
}
