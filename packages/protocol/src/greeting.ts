// What client and server learn of each other before anything else.
import { z } from "zod";
import { field } from "./encoding";

export const PROTOCOL_VERSION = 2;
export const SOCKET_PATH = "/socket";
/** The query parameter in which a client names its version. */
export const VERSION_PARAMETER = "protocol";

export const socketUrl = (server: string) =>
  `${server.replace(/^http/, "ws")}${SOCKET_PATH}?${VERSION_PARAMETER}=${PROTOCOL_VERSION}`;

/** The events with which a server opens a socket. */
export const greetings = [
  z.object({
    type: z.literal("hello"),
    // Version 1 named none.
    protocol: field.count.default(1),
    challenge: field.bytes(32),
    time: field.time,
  }),
  /** To a client of another version, before hanging up. No version may change it. */
  z.object({ type: z.literal("wrong-version"), protocol: field.count }),
] as const;

/** The part of `GET /health` that no version may change. */
export const serviceSchema = z.object({
  service: z.literal("alcove"),
  protocol: field.count,
});

export const healthSchema = serviceSchema.extend({
  /** The UDP port on which this server answers STUN. */
  stunPort: z.int().min(1).max(65_535).nullish(),
  time: field.time,
});
