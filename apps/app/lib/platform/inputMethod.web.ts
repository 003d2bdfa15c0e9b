/** What a browser reports in place of a key that an input method has taken. */
const TAKEN_KEY_CODE = 229;

// Safari ends the composition before it reports the key that ended it.
const isTaken = (event: KeyboardEvent) =>
  event.isComposing || event.keyCode === TAKEN_KEY_CODE;

/** Hides from every handler the keys that choose, commit or cancel composed text. */
export function leaveKeysToInputMethods(): void {
  let wasTaken = false;
  const hide = (event: KeyboardEvent) => {
    if (event.type === "keydown") wasTaken = isTaken(event);
    // The key comes up as an ordinary one, and dialogs close on Escape's way up.
    if (wasTaken || isTaken(event)) event.stopImmediatePropagation();
  };
  addEventListener("keydown", hide, true);
  addEventListener("keyup", hide, true);
}
