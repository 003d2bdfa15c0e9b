import { BlurView } from "expo-blur";
import { setStringAsync } from "expo-clipboard";
import { Platform, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import { useLifecycle } from "../state/lifecycle";
import { radius, space, themedStyles, usePalette, width } from "../theme";
import { explain } from "../wording";
import { Icon } from "./Icon";
import { Line } from "./layout";
import { Text } from "./Text";
import type { ToastConfigParams } from "react-native-toast-message";

const TOAST_MS = 3000;

// A moment later, so that a dialog that is closing does not take it along.
const show = (type: string, text1: string) =>
  void setTimeout(() => Toast.show({ type, text1 }), 50);

export const toast = (text: string) => show("success", text);
export const toastFailure = (error: unknown) => show("error", explain(error));

/** Android's clipboard preview hides it, and iOS passes it to no other device. */
export const copyText = (text: string, confirmation: string) =>
  setStringAsync(text, {
    android: { isSensitive: true },
    ios: { localOnly: true },
  }).then(
    (isCopied) =>
      isCopied
        ? toast(confirmation)
        : show("error", "Couldn't copy: the clipboard is blocked."),
    toastFailure,
  );

function Note({ type, text1, isVisible }: ToastConfigParams<unknown>) {
  const styles = useStyles();
  const isError = type === "error";
  if (!isVisible) return null;
  return (
    <Line gap="sm" role="alert" aria-live="polite" style={styles.note}>
      <Icon
        name={isError ? "alert-circle" : "checkmark-circle"}
        tone={isError ? "danger" : "ink"}
      />
      <Text variant="small" style={styles.text}>
        {text1}
      </Text>
    </Line>
  );
}

const NOTES = {
  success: (props: ToastConfigParams<unknown>) => <Note {...props} />,
  error: (props: ToastConfigParams<unknown>) => <Note {...props} />,
};

/** Toasts, and the cover for when the app is not in front. Each window draws its own. */
export function Overlays() {
  const { top } = useSafeAreaInsets();
  const { isDark, page } = usePalette();
  const isActive = useLifecycle((state) => state.isActive);
  return (
    <>
      <Toast
        config={NOTES}
        topOffset={top + space.sm}
        visibilityTime={TOAST_MS}
      />
      {!isActive && (
        <BlurView
          testID="privacy-cover"
          intensity={100}
          tint={isDark ? "dark" : "light"}
          style={[
            StyleSheet.absoluteFill,
            // There the view only tints, and text would show through.
            Platform.OS === "android" && { backgroundColor: page },
          ]}
        />
      )}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  note: {
    maxWidth: width.form,
    marginHorizontal: space.lg,
    padding: space.md,
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: palette.border,
    backgroundColor: palette.page,
  },
  text: { flexShrink: 1 },
}));
