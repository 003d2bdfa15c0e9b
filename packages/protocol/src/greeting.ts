// What client and server learn of each other before anything else.
import { z } from "zod";
import { field } from "./encoding";

export const PROTOCOL_VERSION = 1;
export const SOCKET_PATH = "/socket";

/** The events with which a server opens a socket. */
export const greetings = [
  z.object({
    type: z.literal("hello"),
    challenge: field.bytes(32),
    time: field.time,
  }),
] as const;

export const healthSchema = z.object({
  service: z.literal("alcove"),
  protocol: z.number(),
  /** The UDP port on which this server answers STUN. */
  stunPort: z.int().min(1).max(65_535).nullish(),
  time: field.time,
});
