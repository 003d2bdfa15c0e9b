import type { Bytes } from "@alcove/protocol";
import type { WebSocket } from "ws";

const SHARED_BYTES = 64 * 1024;

/** A new buffer for each frame would keep the collector busier than the sends. */
let shared = Buffer.allocUnsafeSlow(SHARED_BYTES);
const due = new Set<Outlet>();

export function flushOutlets(): void {
  for (const outlet of due) outlet.flush();
  due.clear();
}

/** Joins what one turn of the event loop has for a socket into one frame. */
export class Outlet {
  private events: Bytes[] = [];
  private bytes = 0;

  constructor(
    private readonly socket: WebSocket,
    private readonly mostUnread: number,
  ) {}

  push(event: Bytes): void {
    this.bytes += event.length;
    if (this.events.push(event) > 1) return;
    if (due.add(this).size === 1) setImmediate(flushOutlets);
  }

  flush(): void {
    const { socket, events, bytes } = this;
    this.events = [];
    this.bytes = 0;
    if (socket.readyState !== socket.OPEN) return;
    // A reader this far behind catches up from the log when it reconnects.
    if (socket.bufferedAmount > this.mostUnread) return socket.terminate();
    if (bytes > SHARED_BYTES) return socket.send(Buffer.concat(events));
    let at = 0;
    for (const event of events) {
      shared.set(event, at);
      at += event.length;
    }
    socket.send(shared.subarray(0, bytes));
    // What the kernel has not taken may still point into the buffer.
    if (socket.bufferedAmount > 0)
      shared = Buffer.allocUnsafeSlow(SHARED_BYTES);
  }
}
