import { readInvite, readServerAddress } from "@alcove/protocol";
import { VERBATIM } from "../../components/Field";
import { host } from "../../platform/host";
import { usePendingInvite } from "../../state/pendingInvite";
import {
  ADDRESS_PROBLEMS,
  UserFacingError,
  INVITE_PROBLEMS,
} from "../../wording";

export const SERVER_FIELD = {
  ...VERBATIM,
  label: "Server",
  placeholder: "chat.example.org",
  inputMode: "url",
} as const;

/** The server that an address, or any invite, names. */
export function serverIn(text: string): string {
  const invite = readInvite(text);
  if (invite.ok) return invite.server;
  if (invite.reason !== "not-an-invite")
    throw new UserFacingError(INVITE_PROBLEMS[invite.reason]);
  const address = readServerAddress(text);
  if (!address.ok) throw new UserFacingError(ADDRESS_PROBLEMS[address.reason]);
  return address.server;
}

/** The web app's own origin, or the phone build's setting. */
export function builtInServer(): string | null {
  const address = readServerAddress(host.defaultServer);
  return address.ok ? address.server : null;
}

/** What a server field starts with. Nothing is contacted until the user goes on. */
export function suggestedServer(): string {
  const invite = readInvite(usePendingInvite.getState().link ?? "");
  return builtInServer() ?? (invite.ok ? invite.server : "");
}
