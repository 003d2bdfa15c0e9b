import { repeatsPress } from "../components/doubleTap";

/** Keeps the second tap or click of a pair from pressing or focusing anything. */
export function dropSecondTaps(): void {
  let down: PointerEvent | undefined;
  let isSamePointer = false;
  // Asked late: a busy page hears of the second touch before the first one's click.
  const isRepeat = () =>
    down &&
    isSamePointer &&
    repeatsPress({ x: down.pageX, y: down.pageY, at: down.timeStamp });

  function dropClick(event: MouseEvent): void {
    // The system counts a mouse's clicks. One made by a key counts as none.
    const least = down?.pointerType === "mouse" ? 2 : 1;
    if (event.detail < least || !isRepeat()) return;
    event.preventDefault();
    event.stopPropagation();
  }

  function follow(event: PointerEvent): void {
    isSamePointer = event.pointerType === down?.pointerType;
    down = event;
  }

  addEventListener("pointerdown", follow, true);
  addEventListener("mousedown", dropClick, true);
  addEventListener("click", dropClick, true);
  addEventListener(
    "touchend",
    (event) => event.cancelable && isRepeat() && event.preventDefault(),
    { capture: true, passive: false },
  );
}
