export const capture = {
  isWindowReady: true,
  isBlocked: false,
  coversSwitcher: false,
  tries: 0,
};

export async function preventScreenCaptureAsync() {
  capture.tries++;
  if (!capture.isWindowReady) throw new Error("The window is not ready.");
  capture.isBlocked = true;
}

export async function enableAppSwitcherProtectionAsync() {
  if (process.env.EXPO_OS !== "ios")
    throw new Error("Unavailable on this platform.");
  capture.coversSwitcher = true;
}
