import { createSocket } from "node:dgram";
import { once } from "node:events";
import { afterAll, beforeAll, expect, test } from "bun:test";
import {
  dial,
  foundedRoom,
  refusalCode,
  startScratchServer,
} from "../../test/harness";
import type { Line, ScratchServer } from "../../test/harness";
import type { Caller } from "@alcove/protocol";

let server: ScratchServer;
beforeAll(async () => (server = await startScratchServer()));
afterAll(() => server.dispose());

const callId = (n: number) => String(n).padStart(32, "0");
const enter = (line: Line, roomId: string, n: number, isResuming = false) =>
  line.ask({ type: "voice", roomId, callId: callId(n), isResuming });
const presence = (line: Line, isIt: (callers: Caller[]) => boolean) =>
  line.hear((event) => event.type === "presence" && isIt(event.callers));

test("of twelve who join in the same instant exactly eight get in, and a crash frees a seat", async () => {
  const { roomId, line, member } = await foundedRoom(server.url);
  const members = await Promise.all(
    Array.from({ length: 12 }, (_, n) =>
      member(server.urls[n % server.urls.length]),
    ),
  );
  const answers = await Promise.all(
    members.map((it, n) => enter(it.line, roomId, n)),
  );
  expect(answers.map((it) => refusalCode(it) ?? it.type).sort()).toEqual([
    ...Array(8).fill("ack"),
    ...Array(4).fill("voice-full"),
  ]);
  await presence(line, (callers) => callers.length === 8);
  line.heard.length = 0;
  members[answers.findIndex((it) => it.type === "ack")]?.line.socket.close();
  await presence(line, (callers) => callers.length === 7);
  expect(await enter(line, roomId, 99)).toMatchObject({ type: "ack" });
});

test("a member's newest device has the seat, and signals reach it only", async () => {
  const { roomId, line, admin, member } = await foundedRoom(server.url);
  const [bo, twin] = [await member(server.urls.at(-1)), await dial(server.url)];
  await twin.ask(twin.prove("subscribe", admin, roomId));
  await enter(line, roomId, 1);
  await enter(twin, roomId, 2);
  expect(await enter(line, roomId, 1, true)).toMatchObject({
    code: "voice-full",
  });
  await enter(bo.line, roomId, 3);
  await bo.line.ask({
    type: "signal",
    roomId,
    to: admin.id,
    sealed: Uint8Array.of(0xff, 0, 0x80),
  });
  expect(await twin.hear((event) => event.type === "signal")).toMatchObject({
    from: bo.keys.id,
    sealed: Uint8Array.of(0xff, 0, 0x80),
  });
  await line.ask({ type: "ping" });
  expect(line.heard.map((event) => event.type)).not.toContain("signal");
});

test("it answers STUN on the port that /health names, and ignores noise", async () => {
  const { stunPort } = await (await fetch(`${server.url}/health`)).json();
  const socket = createSocket("udp4");
  await once(socket.bind(0, "127.0.0.1"), "listening");
  const header = `0001 0000 2112a442 ${"ab".repeat(12)}`.replaceAll(" ", "");
  for (const hex of ["ff", "00".repeat(40), header])
    socket.send(Buffer.from(hex, "hex"), stunPort, "127.0.0.1");
  const [answer] = await once(socket, "message");
  const port = (socket.address().port ^ 0x2112).toString(16).padStart(4, "0");
  socket.close();
  expect(answer.toString("hex")).toBe(
    `0101000c${header.slice(8)}002000080001${port}5e12a443`,
  );
});
