export { divertInvite as redirectSystemPath } from "../lib/state/pendingInvite";
