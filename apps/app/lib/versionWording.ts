// Who has to update, when this app and a server speak different versions.
import { hostOf } from "@alcove/protocol";
import { host } from "./platform/host";
import type { ErrorCode, Mismatch } from "@alcove/client";

// A page can be no newer than what its own server has.
const UPDATE_THE_APP = host.isBrowser
  ? `Reload this page. If that doesn't help, ask the host of ${hostOf(host.defaultServer)} to update.`
  : "Install the latest version of this app.";

export const REMEDIES: Record<Mismatch, string> = {
  "app-outdated": UPDATE_THE_APP,
  "server-outdated": "Ask its host to update it.",
};

export const MISMATCH_TEXT: Record<Mismatch, string> = {
  "app-outdated": `This app is too old for that server. ${REMEDIES["app-outdated"]}`,
  "server-outdated": `That server is too old for this app. ${REMEDIES["server-outdated"]}`,
};

export const isMismatch = (code: ErrorCode | null | undefined) =>
  code === "app-outdated" || code === "server-outdated";

export const needsUpdate = (server: string, mismatch: Mismatch) =>
  mismatch === "app-outdated"
    ? `This app is too old for ${hostOf(server)}`
    : `${hostOf(server)} needs an update`;
