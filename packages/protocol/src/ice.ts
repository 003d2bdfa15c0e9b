import { z } from "zod";
import { field } from "./encoding";

export const iceServerSchema = z.object({
  urls: z.array(field.text(256)).min(1).max(4),
  username: field.text(256).optional(),
  credential: field.text(256).optional(),
});

export type IceServer = z.infer<typeof iceServerSchema>;
export type IceProblem = "no-scheme" | "malformed" | "needs-credentials";

// RFC 7064 and RFC 7065.
const ICE_URL =
  /^(stuns?|turns?):(?:[a-z0-9][a-z0-9.-]{0,200}|\[[0-9a-f:]+\])(?::(\d{1,5}))?(\?transport=(?:udp|tcp))?$/;

export const isRelay = ({ urls }: IceServer) =>
  urls.some((url) => url.startsWith("turn"));

/** Takes an entry as people type it. One that is not valid would stop every call. */
export function readIceServer(
  typed: string,
  username = "",
  credential = "",
): { ok: true; server: IceServer } | { ok: false; reason: IceProblem } {
  const url = typed
    .replace(/\s/g, "")
    .toLowerCase()
    .replace("://", ":")
    .replace(/\/$/, "");
  if (!/^(stun|turn)s?:/.test(url)) return { ok: false, reason: "no-scheme" };
  const [, scheme, port = "1", transport] = ICE_URL.exec(url) ?? [];
  const isTurn = scheme?.startsWith("turn");
  if (
    !scheme ||
    Number(port) < 1 ||
    Number(port) > 65_535 ||
    (transport && !isTurn)
  )
    return { ok: false, reason: "malformed" };
  if (!isTurn) return { ok: true, server: { urls: [url] } };
  const server = {
    urls: [url],
    username: username.trim(),
    credential: credential.trim(),
  };
  if (!server.username || !server.credential)
    return { ok: false, reason: "needs-credentials" };
  return iceServerSchema.safeParse(server).success
    ? { ok: true, server }
    : { ok: false, reason: "malformed" };
}
