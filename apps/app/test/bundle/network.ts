// React Native's Networking and WebSocketModule on Android, over Node's own.
// Bytes cross to and from them as base64.
type Emit = (event: string, payload: unknown) => void;

export function networking(emit: Emit) {
  async function sendRequest(method, url, id, headers, { base64 }, type) {
    if (type !== "base64") throw new Error(`No stand-in for a ${type} answer.`);
    try {
      const body = base64 && Buffer.from(base64, "base64");
      const answer = await fetch(url, { method, headers, body });
      const data = Buffer.from(await answer.arrayBuffer()).toString("base64");
      const fields = Object.fromEntries(answer.headers);
      emit("didReceiveNetworkResponse", [id, answer.status, fields, url]);
      emit("didReceiveNetworkData", [id, data]);
      emit("didCompleteNetworkResponse", [id, null]);
    } catch (error) {
      emit("didCompleteNetworkResponse", [id, String(error)]);
    }
  }
  return { sendRequest, abortRequest() {} };
}

export function webSockets(emit: Emit) {
  const sockets = new Map<number, WebSocket>();
  return {
    connect(url, _protocols, _options, id) {
      const socket = new WebSocket(url);
      sockets.set(id, socket);
      socket.binaryType = "arraybuffer";
      socket.onopen = () => emit("websocketOpen", { id, protocol: "" });
      socket.onmessage = ({ data }) =>
        emit("websocketMessage", {
          id,
          type: "binary",
          data: Buffer.from(data).toString("base64"),
        });
      socket.onclose = ({ code, reason }) =>
        emit("websocketClosed", { id, code, reason });
    },
    sendBinary: (data, id) => sockets.get(id).send(Buffer.from(data, "base64")),
    close: (code, reason, id) => sockets.get(id).close(code, reason),
  };
}
