import axios from "axios";
import { DEFAULT_PACE } from "./ports";
import type { Ports } from "./ports";

/** The ports that phones, browsers and Node all provide alike. */
export const standardPorts = (): Pick<
  Ports,
  "http" | "openSocket" | "clock" | "pace"
> => ({
  http: axios.create({ proxy: false, maxRedirects: 0 }),
  clock: { now: () => Date.now(), elapsed: () => performance.now() },
  pace: DEFAULT_PACE,
  openSocket(url, handlers) {
    const socket = new WebSocket(url);
    socket.binaryType = "arraybuffer";
    socket.onmessage = ({ data }) =>
      handlers.frame(new Uint8Array(data as ArrayBuffer));
    socket.onclose = socket.onerror = handlers.closed;
    // Android ignores a close that comes while the socket is connecting.
    let isClosed = false;
    socket.onopen = () => isClosed && socket.close();
    return {
      send: (frame) => socket.send(frame as Uint8Array<ArrayBuffer>),
      close() {
        isClosed = true;
        socket.close();
      },
    };
  },
});
