import axios from "axios";
import { LocalPushGateway } from "./push";
import { DEFAULT_PACE } from ".";
import type { Ports } from ".";

/** The ports that phones, browsers and Node all provide alike. */
export const standardPorts = (): Pick<
  Ports,
  "http" | "openSocket" | "push" | "clock" | "pace"
> => ({
  async http({ body, timeoutMs, ...request }) {
    const { status, data } = await axios.request<ArrayBuffer>({
      ...request,
      // axios would send the whole buffer behind a view.
      data: body?.length ? new Uint8Array(body).buffer : undefined,
      timeout: timeoutMs,
      responseType: "arraybuffer",
      validateStatus: null,
      proxy: false,
      maxRedirects: 0,
    });
    return { status, body: new Uint8Array(data) };
  },
  push: new LocalPushGateway(),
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
