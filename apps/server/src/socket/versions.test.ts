import { PROTOCOL_VERSION, SOCKET_PATH, unpack } from "@alcove/protocol";
import { afterAll, beforeAll, expect, test } from "bun:test";
import { dial, startScratchServer } from "../../test/harness";
import type { ScratchServer } from "../../test/harness";

let server: ScratchServer;
beforeAll(async () => (server = await startScratchServer()));
afterAll(() => server.dispose());

test("hello names the server's version", async () => {
  const { greeting, socket } = await dial(server.url);
  socket.close();
  expect(greeting).toMatchObject({ type: "hello", protocol: 2 });
});

test.each(["", "?protocol=1", "?protocol=3", "?protocol=2x", "?protocol=%"])(
  "a socket opened with %p is told the version and hung up on",
  async (query) => {
    const socket = new WebSocket(
      server.url.replace("http", "ws") + SOCKET_PATH + query,
    );
    socket.binaryType = "arraybuffer";
    const heard: unknown[] = [];
    socket.onmessage = ({ data }) => heard.push(unpack(new Uint8Array(data)));
    await new Promise((resolve) => (socket.onclose = resolve));
    expect(heard).toEqual([
      { type: "wrong-version", protocol: PROTOCOL_VERSION },
    ]);
  },
  2000,
);
