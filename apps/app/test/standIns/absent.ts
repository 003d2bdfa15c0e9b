// The gesture handler tries to load Reanimated, and does without.
throw new Error("Not installed.");
