import { expect } from "@playwright/test";
import type { CDPSession, Locator, Page } from "@playwright/test";

export interface Point {
  x: number;
  y: number;
}

interface Drag {
  dx?: number;
  dy?: number;
  /** Before the finger moves. */
  holdMs?: number;
  /** Lifts the finger while it moves, so that the page coasts on. */
  flings?: boolean;
  /** Points for each touch event. */
  stride?: number;
  /** Points for the first, so that a slow drag is not taken for a long press. */
  firstStride?: number;
}

/** Long enough for the browser to see a finger that has stopped. */
const REST_MS = 120;
/** The app takes a quicker second tap on one spot for a double tap. */
const TAP_GAP_MS = 400;

/** Real touch events. Playwright's own actions scroll by script. */
export class Finger {
  private session: CDPSession | undefined;
  private tappedAt = 0;

  constructor(private readonly page: Page) {}

  async tap(target: Locator | Point, holdMs = 0): Promise<void> {
    const pause = this.tappedAt + TAP_GAP_MS - Date.now();
    if (pause > 0) await this.page.waitForTimeout(pause);
    await this.drag(target, { holdMs });
    this.tappedAt = Date.now();
  }

  async drag(target: Locator | Point, drag: Drag): Promise<void> {
    const { dx = 0, dy = 0, holdMs = 0, flings = false, stride = 20 } = drag;
    const { x, y } = "x" in target ? target : await centreOf(target);
    await this.send("touchStart", { x, y });
    await this.page.waitForTimeout(holdMs);
    const steps = Math.ceil(Math.hypot(dx, dy) / stride);
    const first = Math.ceil((drag.firstStride ?? stride) / stride);
    for (let step = first; step <= steps; step++)
      await this.send("touchMove", {
        x: x + (dx * step) / steps,
        y: y + (dy * step) / steps,
      });
    if (steps > 0 && !flings) await this.page.waitForTimeout(REST_MS);
    await this.send("touchEnd");
  }

  private async send(
    type: "touchStart" | "touchMove" | "touchEnd",
    ...touchPoints: Point[]
  ): Promise<void> {
    this.session ??= await this.page.context().newCDPSession(this.page);
    await this.session.send("Input.dispatchTouchEvent", { type, touchPoints });
  }
}

async function centreOf(target: Locator): Promise<Point> {
  await expect(target).toBeInViewport();
  const box = await target.boundingBox();
  if (!box) throw new Error("There is nothing to touch.");
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}
