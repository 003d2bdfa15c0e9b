import { useEffect, useState } from "react";
import type { ReactNode } from "react";

const DELAY_MS = 1000;

/** For a notice of a wait that is mostly over before it could be read. */
export function Delayed({ children }: { children: ReactNode }) {
  const [isDue, setIsDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsDue(true), DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return isDue && children;
}
