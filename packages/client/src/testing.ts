// What the test kit may see of the client's insides. Lint keeps the app from it.
import type { Messenger } from "./messenger";

export { SocketSession } from "./net/socketSession";
export type { RoomState } from "./room/store/state";

export const partsOf = (messenger: Messenger) => ({
  ...messenger["identity"],
  rooms: messenger["rooms"],
});
export { isExpired, isUnread } from "./room/store/state";
