import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import * as protocol from "@alcove/protocol";
import { crypto } from "../src/crypto";
import { startServer } from "../src/server";
import type { ServerOptions } from "../src/server";
import type {
  Body,
  Bytes,
  EventOf,
  Letter,
  MemberKeys,
  ServerEvent,
} from "@alcove/protocol";

export async function startScratchServer(options: Partial<ServerOptions> = {}) {
  const dataDir = mkdtempSync(join(tmpdir(), "alcove-"));
  const server = await startServer({
    port: 0,
    host: "127.0.0.1",
    dataDir,
    ...options,
  });
  async function dispose() {
    await server.stop();
    rmSync(dataDir, { recursive: true });
  }
  return { ...server, dataDir, dispose };
}

/** A bare socket that sends whatever a test tells it to. */
export async function dial(url: string) {
  const socket = new WebSocket(
    url.replace("http", "ws") + protocol.SOCKET_PATH,
  );
  socket.binaryType = "arraybuffer";
  const heard: ServerEvent[] = [];
  socket.onmessage = ({ data }) =>
    heard.push(
      ...protocol
        .splitFrame(new Uint8Array(data))
        .map(protocol.unpack<ServerEvent>),
    );
  const closed = new Promise<number>(
    (resolve) => (socket.onclose = ({ code }) => resolve(code)),
  );
  let lastRef = 0;

  async function hear(
    isIt: (event: ServerEvent) => boolean,
  ): Promise<ServerEvent> {
    for (let tries = 0; tries < 2000; tries++) {
      const [event] = heard.some(isIt)
        ? heard.splice(heard.findIndex(isIt), 1)
        : [];
      if (event) return event;
      await Bun.sleep(2);
    }
    throw new Error("The server did not answer.");
  }
  function ask(event: object) {
    const ref = ++lastRef;
    socket.send(Uint8Array.from(protocol.pack({ ...event, ref })));
    return hear((it) => "ref" in it && it.ref === ref);
  }
  const { challenge } = (await hear(
    (it) => it.type === "hello",
  )) as EventOf<"hello">;
  function prove(
    type: "subscribe" | "invite",
    keys: protocol.SigningKeys,
    roomId: string,
    origin = url,
  ) {
    const signature = protocol.sign(
      keys,
      protocol.socketStatement(type, challenge, origin, roomId),
    );
    return { type, roomId, origin, key: keys.signingKey, signature };
  }
  const send = ({ bytes }: { bytes: Bytes }) =>
    ask({ type: "send", record: bytes });
  return { socket, heard, closed, hear, ask, prove, send };
}

/** A room whose admin is subscribed, with ways to make each kind of record. */
export async function foundedRoom(url: string) {
  const master = crypto.random(32);
  const first = await protocol.foundRoom(
    crypto,
    master,
    { kind: "group", name: "Garden", nickname: "Ann" },
    1,
  );
  const { roomId, invites } = first.fields;
  const admin = await protocol.deriveMemberKeys(crypto, master, roomId);
  const secret = protocol.deriveInviteSecret(
    crypto,
    master,
    roomId,
    invites[0]?.id ?? "",
  );
  const governance = protocol.afterEpoch(crypto, first);
  const key =
    protocol.unwrapAsInvitee(crypto, first.fields, secret) ?? new Uint8Array();
  const epoch = { number: 1, hash: governance.hash, key };
  const line = await dial(url);
  await line.send(first);
  await line.ask(line.prove("subscribe", admin, roomId));

  const seal = (
    sender: MemberKeys,
    body: Body,
    changes: Partial<Letter> = {},
  ) =>
    protocol.sealEnvelope(crypto, {
      ...{ roomId, sender, epoch, body, salt: crypto.random(16) },
      ...{ after: 0, sentAt: 1, expiresAt: null, ...changes },
    });
  async function newcomer() {
    const keys = await protocol.deriveMemberKeys(
      crypto,
      crypto.random(32),
      roomId,
    );
    const join = protocol.writeJoin(crypto, keys, {
      roomId,
      epoch,
      secret,
      nickname: "Bo",
      now: 1,
    });
    return { keys, join, line: await dial(url) };
  }
  async function member() {
    const it = await newcomer();
    await it.line.send(it.join);
    await it.line.ask(it.line.prove("subscribe", it.keys, roomId));
    return it;
  }
  const rotation = (accounts: string[] = []) =>
    protocol.writeEpoch(
      crypto,
      {
        ...first.fields,
        ...{ number: 2, previous: governance.hash, invites: [], accounts },
        roster: Object.values(governance.members),
        details: { name: "Garden", retention: "off", ice: [], nicknames: {} },
      },
      admin,
    );
  return { roomId, admin, secret, line, seal, newcomer, member, rotation };
}
