import { once } from "node:events";
import { connect, createServer } from "node:net";
import * as protocol from "@alcove/protocol";
import { afterEach, expect, test } from "bun:test";
import {
  dial,
  foundedRoom,
  recordIn,
  startScratchServer,
} from "../../test/harness";
import { crypto } from "../crypto";
import type { ScratchServer, TestRoom } from "../../test/harness";
import type { ServerOptions } from "../server";
import type { Limits } from "./settings";
import type { Body, MasterKey } from "@alcove/protocol";
import type { AddressInfo, Socket } from "node:net";

// Addresses from the range kept for documentation, named in a header only.
const [RUDE, OTHER] = ["192.0.2.1", "192.0.2.2"];

let server: ScratchServer;
const start = async (
  limits: Partial<Limits>,
  options?: Partial<ServerOptions>,
) =>
  (server = await startScratchServer({
    limits,
    trustedProxies: ["loopback"],
    ...options,
  }));
afterEach(() => server.dispose());

const say = (room: TestRoom, text = "hi") =>
  room.line.send(room.seal(room.admin, { type: "text", text }));
const slowDown = { code: "slow-down", retryAfterMs: expect.any(Number) };
const health = (address: string) =>
  fetch(`${server.url}/health`, { headers: { "X-Forwarded-For": address } });

/** Sends an upload's headers and no body. */
async function beginUpload(room: TestRoom, address: string, size = 1000) {
  const bytes = new Uint8Array(1000);
  const { url, headers } = room.request(
    room.admin,
    room.uploadPath(bytes),
    bytes,
  );
  const { port, pathname, search } = new URL(url);
  const socket = connect(Number(port), "127.0.0.1");
  socket.write(
    `POST ${pathname}${search} HTTP/1.1\r\nHost: x\r\nX-Forwarded-For: ${address}\r\nAuthorization: ${headers.Authorization}\r\nContent-Length: ${size}\r\n\r\n`,
  );
  const status = once(socket, "data").then(([head]) =>
    Number(String(head).split(" ")[1]),
  );
  await Bun.sleep(100);
  return { socket, status, finish: () => (socket.write(bytes), status) };
}

test("events", async () => {
  await start({ maxEventsPerMinute: 5 });
  const [rude, other] = [
    await foundedRoom(server.url, RUDE),
    await foundedRoom(server.url, OTHER),
  ];
  for (let n = 0; n < 3; n++)
    expect(await say(rude)).toMatchObject({ type: "ack" });
  expect(await say(rude)).toMatchObject(slowDown);
  expect(await rude.line.ask({ type: "ping" })).toMatchObject({ type: "pong" });
  expect(await say(other)).toMatchObject({ type: "ack" });
});

test("requests", async () => {
  await start({ maxRequestsPerMinute: 2 });
  expect([(await health(RUDE)).status, (await health(RUDE)).status]).toEqual([
    200, 200,
  ]);
  expect(await (await health(RUDE)).json()).toEqual(slowDown);
  expect((await health(OTHER)).status).toBe(200);
});

test("a forwarded address is believed only from a trusted proxy", async () => {
  await start({ maxRequestsPerMinute: 1 }, { trustedProxies: [] });
  expect([(await health(RUDE)).status, (await health(OTHER)).status]).toEqual([
    200, 429,
  ]);
});

test("sockets", async () => {
  await start({ maxSocketsPerAddress: 1, maxSockets: 2 });
  const greeted = async (address: string) =>
    (await dial(server.url, address)).greeting;
  const first = await dial(server.url, RUDE);
  expect(await greeted(RUDE)).toMatchObject(slowDown);
  const other = await foundedRoom(server.url, OTHER);
  expect(await greeted("192.0.2.3")).toMatchObject(slowDown);
  expect(await say(other)).toMatchObject({ type: "ack" });
  first.socket.close();
  await first.closed;
  await other.line.ask({ type: "ping" });
  expect(await greeted(RUDE)).toMatchObject({ type: "hello" });
});

test("uploads, and the size of one", async () => {
  await start({ maxUploadsPerAddress: 1, maxUploads: 2 });
  const room = await foundedRoom(server.url);
  const uploads = [];
  for (const address of [RUDE, RUDE, OTHER, "192.0.2.3"])
    uploads.push(await beginUpload(room, address));
  expect([
    await uploads[1]?.status,
    await uploads[3]?.status,
    await uploads[2]?.finish(),
  ]).toEqual([429, 429, 201]);
  uploads[0]?.socket.destroy();
  await Bun.sleep(100);
  uploads.push(
    await beginUpload(room, RUDE),
    await beginUpload(room, OTHER, protocol.LARGEST_BLOB + 1),
  );
  expect([await uploads[4]?.finish(), await uploads[5]?.status]).toEqual([
    201, 413,
  ]);
  for (const { socket } of uploads) socket.destroy();
});

test("rooms and identities from one address", async () => {
  await start({ maxRoomsPerDay: 1, maxBackupsPerDay: 1 });
  const found = async (address: string) =>
    (await foundedRoom(server.url, address)).founding;
  expect([
    await found(RUDE),
    await found(RUDE),
    await found(OTHER),
  ]).toMatchObject([
    { type: "ack" },
    { code: "too-many-rooms" },
    { type: "ack" },
  ]);
  async function backUp(address: string) {
    const keys = await protocol.deriveBackupKeys(
      crypto,
      protocol.randomKey<MasterKey>(crypto),
    );
    const [path, body] = [
      `/backup/${keys.id}`,
      protocol.pack({ cipher: keys.signingKey, replaces: null, updatedAt: 0 }),
    ];
    const Authorization = protocol.authorize(
      keys,
      {
        method: "PUT",
        origin: server.url,
        path,
        bodyHash: crypto.sha256(body),
      },
      Date.now(),
    );
    return (
      await fetch(server.url + path, {
        method: "PUT",
        body: Uint8Array.from(body),
        headers: { Authorization, "X-Forwarded-For": address },
      })
    ).status;
  }
  expect([await backUp(RUDE), await backUp(RUDE), await backUp(OTHER)]).toEqual(
    [204, 429, 204],
  );
});

test("storage for a room, and in all", async () => {
  await start({ maxRoomMb: 0.1, maxTotalMb: 0.15 });
  const [rude, other] = [
    await foundedRoom(server.url),
    await foundedRoom(server.url),
  ];
  const upload = async (room: TestRoom, size: number) =>
    (await room.upload(room.admin, new Uint8Array(size))).json();
  expect(await upload(rude, 102_000)).toHaveProperty("blobId");
  expect(await upload(rude, 9000)).toEqual({ code: "room-storage-full" });
  expect(await say(rude, "x".repeat(4000))).toMatchObject({
    code: "room-storage-full",
  });
  expect(await upload(other, 60_000)).toEqual({ code: "server-full" });
  expect(await say(other)).toMatchObject({ type: "ack" });
  expect(await rude.line.send(await rude.rotation())).toMatchObject({
    type: "ack",
  });
});

/** Sends 13 MB of messages while one member reads nothing, then lets them read. */
async function outrunReader() {
  const room = await foundedRoom(server.url);
  // A relay that can stop reading from the server.
  let upstream: Socket | undefined;
  const relay = createServer((client) => {
    upstream = connect(Number(new URL(server.url).port), "127.0.0.1");
    client.pipe(upstream).pipe(client);
    for (const socket of [client, upstream])
      socket.on("error", () => client.destroy());
  }).listen(0, "127.0.0.1");
  await once(relay, "listening");
  const { keys } = await room.member(server.url);
  const { port } = relay.address() as AddressInfo;
  const slow = await dial(`http://127.0.0.1:${port}`);
  await slow.ask(slow.prove("subscribe", keys, room.roomId, server.url));
  upstream?.pause();
  const body: Body = { type: "text", text: "x".repeat(30_000) };
  const sent = Array.from({ length: 400 }, () => room.seal(room.admin, body));
  for (const record of sent)
    expect(await room.line.send(record)).toMatchObject({ type: "ack" });
  upstream?.resume();
  relay.close();
  return { slow, sent };
}

test("a slow reader is dropped, and the others go on", async () => {
  await start({ maxUnreadMb: 0.1 });
  const { slow, sent } = await outrunReader();
  await slow.closed;
  expect(slow.heard.length).toBeLessThan(sent.length);
}, 30_000);

test("a slow reader within the limit gets every frame unharmed", async () => {
  await start({ maxUnreadMb: 64 });
  const { slow, sent } = await outrunReader();
  for (const { bytes } of sent)
    expect(recordIn(await slow.hear(({ type }) => type === "message"))).toEqual(
      bytes,
    );
}, 30_000);
