import type { ComponentRef } from "react";
import type { View } from "react-native";

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Where a view is in the window now, if the renderer can say. */
export function boxOf(view: ComponentRef<typeof View> | null): Box | null {
  const rect = view?.getBoundingClientRect?.();
  if (!rect?.width) return null;
  return { x: rect.x, y: rect.y, width: rect.width, height: rect.height };
}
