import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { buffer } from "node:stream/consumers";
import * as protocol from "@alcove/protocol";
import { openBackend } from "../src/backend";
import { crypto } from "../src/crypto";
import { startServer } from "../src/server";
import type { BackendOptions } from "../src/backend";
import type { ServerOptions } from "../src/server";
import type {
  Body,
  Bytes,
  EventOf,
  EnvelopeInput,
  FileKey,
  MasterKey,
  MemberKeys,
  ServerEvent,
} from "@alcove/protocol";

/** Set by `test:cluster`, which runs the same tests on two servers that share everything. */
const CLUSTER = JSON.parse(
  process.env.ALCOVE_TEST_CLUSTER ?? "null",
) as Required<Omit<BackendOptions, "dataDir">> | null;

export type ScratchServer = Awaited<ReturnType<typeof startScratchServer>>;
export type Line = Awaited<ReturnType<typeof dial>>;
export type TestRoom = Awaited<ReturnType<typeof foundedRoom>>;

/** The event, which must be of this type. */
export function narrow<T extends ServerEvent["type"]>(
  type: T,
  event: ServerEvent,
) {
  if (event.type !== type)
    throw new Error(`Expected ${type}, got ${event.type}.`);
  return event as EventOf<T>;
}

export const refusalCode = (event: ServerEvent) =>
  event.type === "refused" ? event.code : undefined;

/** The record that a live event carries. */
export const recordIn = (event: ServerEvent) =>
  (event.type === "wipe" ? event : narrow("message", event)).record;

async function emptyCluster({
  databaseUrl,
  redisUrl,
}: NonNullable<typeof CLUSTER>) {
  await using postgres = new Bun.SQL(databaseUrl);
  await postgres
    .unsafe("DROP SCHEMA public CASCADE; CREATE SCHEMA public")
    .simple();
  const redis = new Bun.RedisClient(redisUrl);
  await redis.send("FLUSHALL", []).finally(() => redis.close());
}

export async function startScratchServer(changes: Partial<ServerOptions> = {}) {
  const dataDir = mkdtempSync(join(tmpdir(), "alcove-"));
  const options = {
    port: 0,
    host: "127.0.0.1",
    dataDir,
    ...CLUSTER,
    ...changes,
  };
  if (CLUSTER) await emptyCluster(CLUSTER);
  const server = await startServer(options);
  const servers = [server, ...(CLUSTER ? [await startServer(options)] : [])];
  const { sql, blobs, close } = await openBackend(options);
  otherServer = servers[1]?.url;
  async function dispose() {
    await Promise.all([...servers.map((it) => it.stop()), close()]);
    rmSync(dataDir, { recursive: true });
  }
  const holdsBlob = (id: string) =>
    buffer(blobs.get(id)).then(Boolean, () => false);
  return {
    ...server,
    urls: servers.map(({ url }) => url),
    dataDir,
    sql,
    holdsBlob,
    dispose,
  };
}

/** Where members other than the admin connect, if there is a second server. */
let otherServer: string | undefined;

/** A bare socket that sends whatever a test tells it to. */
export async function dial(url: string, address?: string) {
  const socket = new WebSocket(
    protocol.socketUrl(url),
    (address
      ? { headers: { "X-Forwarded-For": address } }
      : undefined) as never,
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
  const greeting = await hear(() => true);
  const { challenge } = greeting as EventOf<"hello">;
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
  return { greeting, socket, heard, closed, hear, ask, prove, send };
}

/** A room whose admin is subscribed, with ways to make each kind of record. */
export async function foundedRoom(url: string, address?: string) {
  const master = protocol.randomKey<MasterKey>(crypto);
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
  const governance = protocol.advance(crypto, null, first, { seq: 1 });
  const key = protocol.unwrapAsInvitee(crypto, first.fields, secret);
  if (!key) throw new Error("The invite does not open its room.");
  const epoch = { number: 1, hash: governance.hash, key };
  const line = await dial(url, address);
  const founding = await line.send(first);
  await line.ask(line.prove("subscribe", admin, roomId));

  const seal = (
    sender: MemberKeys,
    body: Body,
    changes: Partial<EnvelopeInput> = {},
  ) =>
    protocol.sealEnvelope(crypto, {
      ...{ roomId, sender, epoch, body, salt: crypto.random(16) },
      ...{ after: 0, sentAt: 1, expiresAt: null, ...changes },
    });
  async function newcomer(at = otherServer ?? url) {
    const keys = await protocol.deriveMemberKeys(
      crypto,
      protocol.randomKey<MasterKey>(crypto),
      roomId,
    );
    const join = protocol.writeJoin(crypto, keys, {
      roomId,
      epoch,
      secret,
      nickname: "Bo",
      now: 1,
    });
    return { keys, join, line: await dial(at) };
  }
  async function member(at = otherServer ?? url) {
    const it = await newcomer(at);
    await it.line.send(it.join);
    await it.line.ask(it.line.prove("subscribe", it.keys, roomId));
    return it;
  }
  /** Signed in knowledge of the founding, and of nothing else unless `changes` say so. */
  const rotation = (changes: Partial<protocol.EpochPlan> = {}) =>
    protocol.writeEpoch(
      crypto,
      {
        ...governance,
        ...{ number: 2, previous: governance.hash, invites: [], merges: [] },
        after: founding.type === "ack" ? founding.seq : 0,
        madeAt: 1,
        members: Object.values(governance.members),
        roster: Object.values(governance.members),
        details: { name: "Garden", retention: "off", ice: [], nicknames: {} },
        ...changes,
      },
      admin,
    );
  function request(
    keys: protocol.SigningKeys,
    path: string,
    body?: Bytes,
    at = url,
  ) {
    const method = body ? "POST" : "GET";
    const call = {
      method,
      origin: at,
      path,
      bodyHash: crypto.sha256(body ?? new Uint8Array()),
    };
    return {
      url: at + path,
      method,
      headers: { Authorization: protocol.authorize(keys, call, Date.now()) },
    };
  }
  const uploadPath = (bytes: Bytes) =>
    `/blobs?room=${roomId}&sha256=${protocol.toHex(crypto.sha256(bytes))}`;
  function upload(keys: protocol.SigningKeys, bytes: Bytes, sent = bytes) {
    const { url: address, ...init } = request(keys, uploadPath(bytes), bytes);
    return fetch(address, { ...init, body: Uint8Array.from(sent) });
  }
  function download(keys: protocol.SigningKeys, blobId: string, at = url) {
    const { url: address, ...init } = request(
      keys,
      `/blobs/${blobId}`,
      undefined,
      at,
    );
    return fetch(address, init);
  }
  const attach = (
    sender: MemberKeys,
    blobId: string,
    changes?: Partial<EnvelopeInput>,
  ) =>
    seal(
      sender,
      {
        type: "file",
        attachment: {
          blobId,
          fileKey: protocol.randomKey<FileKey>(crypto),
          cipherHash: crypto.random(32),
          mime: "",
          size: 1,
          name: "",
        },
      },
      changes,
    );
  return {
    founding,
    governance,
    request,
    uploadPath,
    upload,
    download,
    attach,
    roomId,
    admin,
    secret,
    line,
    seal,
    newcomer,
    member,
    rotation,
  };
}
