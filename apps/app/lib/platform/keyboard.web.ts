// Chrome on Android shortens the page for its keyboard, as index.html asks. Safari
// on iOS keeps the page whole and shows a part, so page.css puts the app in that part.

const isZoomed = () => (visualViewport?.scale ?? 1) > 1.01;

function followVisualViewport(viewport: VisualViewport): void {
  const page = document.documentElement;
  let top = 0;
  function fit(): void {
    // A pinch shrinks the viewport too, and must only magnify.
    const height = Math.round(viewport.height * viewport.scale);
    const hidden = Math.max(0, page.clientHeight - height);
    top = Math.min(hidden, isZoomed() ? top : Math.max(0, viewport.offsetTop));
    page.style.setProperty("--shown-top", `${top}px`);
    page.style.setProperty("--shown-height", hidden > 1 ? `${height}px` : "");
  }
  viewport.addEventListener("resize", fit);
  viewport.addEventListener("scroll", fit);
}

/** A browser shows a field as it takes the focus, but not when its form then gets shorter. */
function keepFocusedFieldInSight(): void {
  const surroundings = new ResizeObserver(() => {
    const field = document.activeElement;
    if (isZoomed()) return;
    // With its label and its error, if there is room.
    for (const part of [field?.parentElement, field])
      part?.scrollIntoView({ block: "nearest" });
  });
  addEventListener("focusout", () => surroundings.disconnect());
  addEventListener("focusin", ({ target }) => {
    surroundings.disconnect();
    if (!(target instanceof HTMLInputElement)) return;
    for (let at = target.parentElement; at; at = at.parentElement)
      surroundings.observe(at);
  });
}

export function stayAboveKeyboard(): void {
  if (visualViewport) followVisualViewport(visualViewport);
  keepFocusedFieldInSight();
}
