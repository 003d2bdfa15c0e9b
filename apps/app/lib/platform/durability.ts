/** How a browser is made to keep the app's data. */
export type Remedy = "home-screen" | "dock" | "install";

export interface Durability {
  /** Asks the system to keep the data. Null if it will, or if nothing more can be done. */
  request(): Promise<Remedy | null>;
  /** Runs from the Home Screen or the Dock, where the browser's data does not follow. */
  isApart: boolean;
  /** Only an app on the Home Screen may notify. */
  notifiesOnlyApart: boolean;
}

// A phone keeps an app's data until the app is removed.
export const durability: Durability = {
  request: async () => null,
  isApart: false,
  notifiesOnlyApart: false,
};
