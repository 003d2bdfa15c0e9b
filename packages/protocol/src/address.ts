export type AddressReading =
  | { ok: true; server: string }
  | { ok: false; reason: "empty" | "not-https" | "has-path" | "malformed" };

const LOOPBACK = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/;
const HOST = /^([a-z0-9_-]+(\.[a-z0-9_-]+)*|\[[0-9a-f:]+\])$/;

/** Turns an address as people type it into the origin that gets signed. */
export function readServerAddress(text: string): AddressReading {
  const typed = text.normalize("NFKC").replace(/[\s\p{Cf}]/gu, "");
  if (!typed) return { ok: false, reason: "empty" };
  const hasScheme = /^[a-z][a-z0-9+.-]*:\/\//i.test(typed);
  let url: URL;
  try {
    url = new URL(hasScheme ? typed : `https://${typed}`);
  } catch {
    return { ok: false, reason: "malformed" };
  }
  const hostname = url.hostname.toLowerCase();
  const isLoopback = LOOPBACK.test(hostname);
  if (url.protocol !== "https:" && !(url.protocol === "http:" && isLoopback))
    return { ok: false, reason: "not-https" };
  if (url.username || url.password || !HOST.test(hostname))
    return { ok: false, reason: "malformed" };
  if (!/^\/*$/.test(url.pathname)) return { ok: false, reason: "has-path" };
  const scheme = isLoopback && !hasScheme ? "http:" : url.protocol;
  const port = url.port ? `:${url.port}` : "";
  return { ok: true, server: `${scheme}//${hostname}${port}` };
}

export const hostOf = (server: string) => server.replace(/^https?:\/\//, "");
