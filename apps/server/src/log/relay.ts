/** Hints between processes. Any of them may be lost; the log is read to make up for it. */
export type Notice =
  | { about: "heads"; heads: [roomId: string, head: number][] }
  | { about: "receipt"; seq: number; record: string }
  | { about: "presence"; roomId: string }
  | { about: "signal"; event: string; callerId: string }
  | { about: "hold"; name: string };

export interface Relay {
  send(notice: Notice): void;
  listen(hear: (notice: Notice) => void): Promise<void>;
}
