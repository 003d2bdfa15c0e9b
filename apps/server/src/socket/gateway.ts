import { LIMITS, SOCKET_PATH } from "@alcove/protocol";
import { WebSocketServer } from "ws";
import { Peer } from "./peer";
import type { Context } from "../context";
import type { Server } from "node:http";
import type { WebSocket } from "ws";

const HEARTBEAT_MS = 20_000;

/** Accepts sockets, and ends those that stop answering. Returns its stop. */
export function openGateway(context: Context, server: Server): () => void {
  const sockets = new WebSocketServer({
    server,
    path: SOCKET_PATH,
    // Room for a typed refusal; past this the socket closes with code 1009.
    maxPayload: 2 * LIMITS.frameBytes,
  });
  const silent = new Set<WebSocket>();

  sockets.on("error", () => undefined);
  sockets.on("connection", (socket) => {
    const peer = new Peer(context, socket);
    socket.on("message", (data, isBinary) =>
      peer.receive(isBinary ? (data as Buffer) : new Uint8Array()),
    );
    socket.on("pong", () => silent.delete(socket));
    socket.on("error", () => socket.terminate());
    socket.on("close", () => {
      silent.delete(socket);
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

  return () => {
    clearInterval(heartbeat);
    for (const socket of sockets.clients) socket.close(1001);
    sockets.close();
  };
}
