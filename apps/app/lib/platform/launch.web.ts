import { useDialogs } from "../dialogs/stack";
import { recordCrash } from "../state/crashLog";
import { holdInvite } from "../state/pendingInvite";
import { keepDialogsInHistory } from "./dialogHistory.web";
import { dropSecondTaps } from "./doubleTap.web";
import { leaveKeysToInputMethods } from "./inputMethod.web";
import { stayAboveKeyboard } from "./keyboard.web";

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
leaveKeysToInputMethods();
keepDialogsInHistory();
dropSecondTaps();
stayAboveKeyboard();

// Lifting the finger after a long press would click whatever that press opened.
let dialogsAtTouch = 0;
const countDialogs = () => useDialogs.getState().stack.length;
addEventListener("touchstart", () => (dialogsAtTouch = countDialogs()), true);
addEventListener(
  "touchend",
  (event) =>
    event.cancelable &&
    countDialogs() > dialogsAtTouch &&
    event.preventDefault(),
  { capture: true, passive: false },
);
