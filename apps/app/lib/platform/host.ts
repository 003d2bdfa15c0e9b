import * as SplashScreen from "expo-splash-screen";
import { setBackgroundColorAsync } from "expo-system-ui";
import { Share } from "react-native";
import type { Palette } from "../theme/palettes";

void SplashScreen.preventAutoHideAsync();

interface Tenancy {
  /** Another window holds the store. */
  waiting(): void;
  /** Another window wants it; resolve once nothing more will be written. */
  evicted(): Promise<void>;
}

/** What differs between a phone and a browser, outside storage and crypto. */
export interface Host {
  isBrowser: boolean;
  /** A mouse and a keyboard, rather than a finger. */
  isDesktop: boolean;
  defaultServer: string;
  /** Resolves when this is the only window that uses the store. */
  claimStore(tenancy: Tenancy): Promise<void>;
  takeOverStore(): void;
  /** Null where the app cannot start itself again. */
  reload: (() => void) | null;
  ready(): void;
  watchNetwork(changed: (isOnline: boolean) => void): void;
  /** `leaving` runs as the page is closed or reloaded, and can wait for nothing. */
  watchUnload(leaving: () => void): void;
  paint(palette: Palette, isChosen: boolean): void;
  share: ((text: string) => Promise<unknown>) | null;
}

// A phone runs one copy of the app, keeps its data, and learns of the network
// from the socket.
export const host: Host = {
  isBrowser: false,
  isDesktop: false,
  defaultServer: process.env.EXPO_PUBLIC_SERVER_URL ?? "",
  claimStore: async () => {},
  takeOverStore() {},
  reload: null,
  ready: () => SplashScreen.hide(),
  watchNetwork() {},
  watchUnload() {},
  paint: ({ page }) => void setBackgroundColorAsync(page),
  share: (message) => Share.share({ message }),
};
