import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { host } from "../platform/host";
import {
  radius,
  size,
  space,
  themedStyles,
  typeScale,
  usePalette,
} from "../theme";
import { Column, ErrorText } from "./layout";
import { Text } from "./Text";
import type { ComponentRef, Ref } from "react";
import type { TextInputProps, TextStyle } from "react-native";

export type InputRef = ComponentRef<typeof TextInput>;

/** For words, links and addresses, which no keyboard may change or remember. */
export const VERBATIM = {
  autoCapitalize: "none",
  autoComplete: "off",
  autoCorrect: false,
  spellCheck: false,
  importantForAutofill: "no",
  textContentType: "none",
} satisfies TextInputProps;

export interface InputProps extends TextInputProps {
  label: string;
  isWrong?: boolean;
  ref?: Ref<InputRef>;
}

export function Input({
  label,
  isWrong,
  style,
  onFocus,
  onBlur,
  ...props
}: InputProps) {
  const styles = useStyles();
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={palette.secondary}
      keyboardAppearance={palette.isDark ? "dark" : "light"}
      maxFontSizeMultiplier={2}
      {...props}
      onFocus={(event) => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      style={[
        styles.input,
        style,
        isFocused && styles.focused,
        isWrong && styles.wrong,
      ]}
    />
  );
}

/** Enough to fill the tallest field. */
const MEASURED_CHARACTERS = 2000;
// React Native's types lack what only a browser has.
const UNSEEN = { visibility: "hidden" } as TextStyle;

/** Takes the width that is left in its line, and the height of its text. */
export function GrowingInput({
  maxHeight,
  style,
  ...props
}: InputProps & { maxHeight: number }) {
  const styles = useStyles();
  const frame = [styles.growing, { maxHeight }];
  if (!host.isBrowser)
    return <Input multiline {...props} style={[style, frame]} />;
  // Most browsers keep a textarea's height, so it lies over an unseen copy of its text.
  return (
    <View style={[frame, styles.clipped]}>
      <Text aria-hidden style={[styles.input, style, UNSEEN]}>
        {`${props.value?.slice(0, MEASURED_CHARACTERS) ?? ""}\u200b`}
      </Text>
      <Input multiline {...props} style={[style, StyleSheet.absoluteFill]} />
    </View>
  );
}

export function Field({
  hint,
  error,
  ...props
}: InputProps & { hint?: string; error?: string | null }) {
  return (
    <Column gap="xs">
      <Text variant="tag" tone="secondary" aria-hidden>
        {props.label}
      </Text>
      <Input {...props} isWrong={Boolean(error)} />
      <ErrorText>{error}</ErrorText>
      {hint && !error && (
        <Text variant="caption" tone="secondary">
          {hint}
        </Text>
      )}
    </Column>
  );
}

const useStyles = themedStyles((palette) => ({
  input: {
    ...typeScale.body,
    minHeight: size.touch,
    paddingHorizontal: space.md,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: palette.border,
    backgroundColor: palette.card,
    color: palette.text,
  },
  growing: { flex: 1, minWidth: 0 },
  clipped: { overflow: "hidden" },
  focused: { borderColor: palette.action },
  wrong: { borderColor: palette.danger },
}));
