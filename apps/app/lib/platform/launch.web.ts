import { recordCrash } from "../state/crashLog";
import { holdInvite } from "../state/pendingInvite";

function takeInviteFromAddress(): void {
  const { pathname, href, origin } = location;
  if (!/^\/join/i.test(pathname) || href === `${origin}/join`) return;
  history.replaceState(null, "", "/join");
  holdInvite(href);
}

takeInviteFromAddress();
// Added before the router's own listener, so it runs first.
addEventListener("popstate", takeInviteFromAddress);
addEventListener("error", ({ error }) => error && recordCrash(error));
addEventListener("unhandledrejection", ({ reason }) => recordCrash(reason));
