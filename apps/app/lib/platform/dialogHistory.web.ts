// Each open dialog has a history entry above its screen's, with the same address,
// so that Back stays on the screen. The router counts entries, and knows only
// its own. So its calls pass through here, and wait until ours are out of the way.
import { backOutOfDialog, useDialogs } from "../dialogs/stack";

interface EntryState {
  /** The router's name for the screen's entry. */
  id?: string;
  dialogs?: number;
}

type Address = Parameters<History["pushState"]>[2];
type RouterCall =
  | { kind: "push" | "replace"; state: EntryState | null; url: Address }
  | { kind: "go"; delta: number };

/** A browser says nothing when there is no entry to go to. */
const LONGEST_MOVE_MS = 5000;

const push = history.pushState.bind(history);
const replace = history.replaceState.bind(history);
const go = history.go.bind(history);

const entry = (): EntryState => history.state ?? {};
const entryDepth = () => entry().dialogs ?? 0;
const openDialogs = () => useDialogs.getState().stack;

const waiting: RouterCall[] = [];
let move: { isRouters: boolean; timer: ReturnType<typeof setTimeout> } | null;
let screenId = entry().id;

function startMove(delta: number, isRouters = false): void {
  const giveUp = () => {
    move = null;
    replace({ id: entry().id }, "");
    settle();
  };
  move = { isRouters, timer: setTimeout(giveUp, LONGEST_MOVE_MS) };
  go(delta);
}

/** Returns false if the browser has to move first. */
function carryOut(call: RouterCall): boolean {
  const depth = entryDepth();
  if (call.kind === "go") {
    startMove(call.delta - depth, true);
    return true;
  }
  const { kind, state, url } = call;
  const isAsItIs =
    state?.id === screenId &&
    new URL(url ?? "", location.href).href === location.href;
  if (depth > 0) {
    if (!isAsItIs) startMove(-depth);
    return isAsItIs;
  }
  (kind === "push" ? push : replace)(state, "", url);
  screenId = state?.id;
  return true;
}

/** Does what the router asked, then makes the entries match the dialogs. */
function settle(): void {
  while (!move && waiting[0]) if (carryOut(waiting[0])) waiting.shift();
  if (move) return;
  const depth = entryDepth();
  const { length } = openDialogs();
  if (depth > length) startMove(length - depth);
  for (let dialogs = depth + 1; dialogs <= length; dialogs++)
    push({ id: screenId, dialogs }, "");
}

function arrive(event: PopStateEvent): void {
  const asked = move;
  clearTimeout(move?.timer);
  move = null;
  const isSameScreen = screenId !== undefined && entry().id === screenId;
  screenId = entry().id;
  // A router that has gone on without this event would take it for the user's Back.
  if (isSameScreen || waiting.length > 0) event.stopImmediatePropagation();

  if (!isSameScreen && !asked?.isRouters)
    for (const dialog of openDialogs()) dialog.close();
  else if (!asked) {
    const kept = () => openDialogs().length - entryDepth();
    for (let steps = kept(); steps > 0; steps--) backOutOfDialog();
    // A dialog that asks a question first goes forward to its entry. Chrome's Back
    // would skip the whole page if it added one now, with no tap in between.
    if (kept() > 0) startMove(kept());
  }
  settle();
}

/** Must run before the router starts, so that it hears of a move second. */
export function keepDialogsInHistory(): void {
  const take = (call: RouterCall) => {
    waiting.push(call);
    settle();
  };
  history.pushState = (state, _, url) => take({ kind: "push", state, url });
  history.replaceState = (state, _, url) =>
    take({ kind: "replace", state, url });
  history.go = (delta = 0) => take({ kind: "go", delta });
  addEventListener("popstate", arrive);
  // Not at once, so that a dialog that makes way for another passes its entry on.
  useDialogs.subscribe(() => queueMicrotask(settle));
  // A reload keeps the entries, and not the dialogs.
  settle();
}
