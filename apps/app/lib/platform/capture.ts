import {
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from "expo-screen-capture";
import { Platform } from "react-native";

const RETRY_MS = 100;
const MOST_TRIES = 50;

/** Resolves once capture is blocked. No screen is drawn before that. */
export async function blockCapture(): Promise<void> {
  for (let tries = 1; ; tries++) {
    try {
      await preventScreenCaptureAsync();
      break;
    } catch (error) {
      // iOS rejects until the app's window exists.
      if (tries === MOST_TRIES) throw error;
      await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
    }
  }
  // Android's secure flag blanks the switcher by itself.
  if (Platform.OS === "ios") await enableAppSwitcherProtectionAsync(1);
}
