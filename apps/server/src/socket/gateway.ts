import {
  LIMITS,
  pack,
  PROTOCOL_VERSION,
  SOCKET_PATH,
  VERSION_PARAMETER,
} from "@alcove/protocol";
import proxyAddress from "proxy-addr";
import { WebSocketServer } from "ws";
import { flushOutlets } from "./outlet";
import { Peer } from "./peer";
import type { Context } from "../context";
import type { Refusal, ServerEvent } from "@alcove/protocol";
import type { IncomingMessage, Server } from "node:http";
import type { WebSocket } from "ws";

const HEARTBEAT_MS = 20_000;

const namesOurVersion = ({ url = "" }: IncomingMessage) =>
  new URLSearchParams(url.split("?")[1]).get(VERSION_PARAMETER) ===
  String(PROTOCOL_VERSION);

/** Accepts sockets, and ends those that stop answering. Returns its stop. */
export function openGateway(
  context: Context,
  server: Server,
): () => Promise<void> {
  const sockets = new WebSocketServer({
    server,
    path: SOCKET_PATH,
    // Enough for a typed refusal; past this the socket closes with code 1009.
    maxPayload: 2 * LIMITS.frameBytes,
  });
  const peers = new Set<Peer>();
  let isDraining = false;
  const silent = new Set<WebSocket>();

  sockets.on("error", () => undefined);
  sockets.on("connection", (socket, request) => {
    socket.on("error", () => socket.terminate());
    if (!namesOurVersion(request)) {
      // A version 1 app passes over this event, and so only looks offline.
      socket.send(
        pack({
          type: "wrong-version",
          protocol: PROTOCOL_VERSION,
        } satisfies ServerEvent),
      );
      return socket.close(1008);
    }
    const address = proxyAddress(request, context.trustsProxy);
    let slot: Disposable;
    try {
      slot = context.guard.sockets.enter(address);
    } catch (error) {
      const { code, retryAfterMs } = error as Refusal;
      socket.send(
        pack({
          type: "refused",
          ref: null,
          code,
          retryAfterMs,
        } satisfies ServerEvent),
      );
      return socket.close(1013);
    }
    const peer = new Peer(context, socket, address);
    peers.add(peer);
    socket.on("message", (data, isBinary) => {
      // Decoding takes many views, and a plain array's are cheaper than a Buffer's.
      if (!isDraining)
        peer.receive(new Uint8Array(isBinary ? (data as Buffer) : []));
    });
    socket.on("pong", () => silent.delete(socket));
    socket.on("close", () => {
      slot[Symbol.dispose]();
      silent.delete(socket);
      peers.delete(peer);
      peer.closed();
    });
  });

  const heartbeat = setInterval(() => {
    for (const socket of silent) socket.terminate();
    silent.clear();
    for (const socket of sockets.clients) {
      silent.add(socket);
      socket.ping();
    }
  }, HEARTBEAT_MS);

  return async () => {
    isDraining = true;
    clearInterval(heartbeat);
    await Promise.all(Array.from(peers, (peer) => peer.settled()));
    await context.log.idle();
    flushOutlets();
    for (const socket of sockets.clients) socket.close(1001);
    sockets.close();
  };
}
