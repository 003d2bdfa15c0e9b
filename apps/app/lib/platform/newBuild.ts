/** A later build of the app, where the app can fetch one itself. */
export interface NewBuild {
  /** Null if there is no telling just now. */
  isServed(): Promise<boolean | null>;
  /** Starts the app again, as that build. */
  load(): Promise<void>;
}

// On a phone, updates come from the store.
export const newBuild: NewBuild = {
  isServed: async () => false,
  load: async () => {},
};
