import { readIceServer } from "@alcove/protocol";
import type { IceServer } from "@alcove/protocol";

/** Mine, then the room's, then the STUN port of the room's own server. */
export function orderIceServers(
  mine: IceServer[],
  shared: IceServer[],
  server: string,
  stunPort?: number | null,
): IceServer[] {
  const own = stunPort
    ? [{ urls: [`stun:${new URL(server).hostname}:${stunPort}`] }]
    : [];
  const all: IceServer[] = [...mine, ...shared, ...own];
  // One bad entry from another member would make every connection throw.
  const valid = all.flatMap(({ urls, username, credential }) =>
    urls.flatMap((url) => {
      const reading = readIceServer(url, username, credential);
      return reading.ok ? reading.server : [];
    }),
  );
  return [
    ...new Map(valid.map((entry) => [JSON.stringify(entry), entry])).values(),
  ];
}
