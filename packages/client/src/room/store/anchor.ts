// The backup names the last epoch that any of the identity's devices verified.
import { holdsLink } from "@alcove/protocol";
import type { RoomState } from "./state";
import type { Governance } from "@alcove/protocol";

function anchorOf({ backupEntry, summary }: RoomState) {
  const anchor = backupEntry()?.anchor;
  return anchor?.hash === summary.value.forgoneEpoch ? undefined : anchor;
}

/** A former admin must not lead a restore, or a joiner, down a line of their own. */
export function fitsAnchor(state: RoomState, governance: Governance): boolean {
  const anchor = anchorOf(state);
  return (
    !anchor ||
    governance.number < anchor.number ||
    holdsLink(governance.succession, anchor.adminLink)
  );
}

/** Whether this device has that epoch, or a later one. */
export function isUpToDate(state: RoomState): boolean {
  const { governance } = state.ledger.value;
  const anchor = anchorOf(state);
  if (!governance || !anchor) return !!governance;
  return (
    fitsAnchor(state, governance) &&
    (governance.number > anchor.number || state.ledger.isFolded(anchor.hash))
  );
}

/** For when the only device that had the epoch is gone, which no device can know. */
export function forgoAnchor(state: RoomState): void {
  const anchor = anchorOf(state);
  if (anchor && !isUpToDate(state)) state.summary.forgo(anchor.hash);
}
