import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { notes } from "../platform/notes";

interface Crash {
  at: number;
  kind: string;
  frames: string[];
}

interface DeviceNotes {
  /** A copy of the identity's theme, for the screens before unlocking. */
  theme: string;
  notifications: boolean;
  knowsOfScreenshots: boolean;
  knowsOfErasure: boolean;
  crashes: Crash[];
}

export const useDevice = create(
  persist(
    (): DeviceNotes => ({
      theme: "system",
      notifications: false,
      knowsOfScreenshots: false,
      knowsOfErasure: false,
      crashes: [],
    }),
    { name: "device", version: 1, storage: createJSONStorage(() => notes) },
  ),
);
