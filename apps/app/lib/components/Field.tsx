import { useState } from "react";
import { TextInput } from "react-native";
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
import type { TextInputProps } from "react-native";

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
  focused: { borderColor: palette.action },
  wrong: { borderColor: palette.danger },
}));
