import { PIN_DIGITS } from "@alcove/client";
import { cloneElement, useEffect, useRef } from "react";
import OtpInput from "react-native-otp-textinput";
import {
  radius,
  size,
  space,
  themedStyles,
  typeScale,
  usePalette,
} from "../theme";
import type { InputRef } from "./Field";
import type { ReactElement } from "react";
import type { TextInputProps } from "react-native";

/** Arabic and Persian keypads type their own digits. */
const asDigits = (text: string) =>
  text
    .normalize("NFKC")
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) =>
      String(digit.charCodeAt(0) % 16),
    )
    .replace(/\D/g, "");

/**
 * The library takes letters, keeps one digit of a paste and drops keys while
 * focus moves. Here every cell adds to, or takes from, the end of one PIN.
 */
class PinCells extends OtpInput {
  private pin = "";

  override onTextChange = (text: string, index: number) => {
    const held = this.state.otpText[index] ?? "";
    if (text.length < held.length) this.show(this.pin.slice(0, -1));
    else this.show(this.pin + asDigits(text.replace(held, "")));
  };

  override onKeyPress: OtpInput["onKeyPress"] = ({ nativeEvent }, index) => {
    if (nativeEvent.key === "Backspace" && !this.state.otpText[index])
      this.show(this.pin.slice(0, -1));
  };

  show(typed: string): void {
    const pin = typed.slice(0, PIN_DIGITS);
    const isNew = pin !== this.pin;
    this.pin = pin;
    this.setState({ otpText: Array.from(pin) }, () => {
      const cells = this.inputs as unknown as InputRef[];
      cells[Math.min(this.pin.length, PIN_DIGITS - 1)]?.focus();
      if (isNew) this.props.handleTextChange(pin);
    });
  }

  override render() {
    const row = super.render() as ReactElement<{
      children: ReactElement<TextInputProps>[];
    }>;
    const cells = row.props.children.map((cell, index) =>
      cloneElement(cell, { "aria-label": `PIN digit ${index + 1}` }),
    );
    return cloneElement(row, {}, cells);
  }
}

interface Props {
  disabled?: boolean;
  /** The cells are cleared once this has finished. */
  onComplete(pin: string): Promise<void> | void;
}

export function PinEntry({ disabled = false, onComplete }: Props) {
  const styles = useStyles();
  const palette = usePalette();
  const cells = useRef<PinCells>(null);

  useEffect(() => {
    if (!disabled) cells.current?.show("");
  }, [disabled]);

  async function take(pin: string) {
    if (pin.length < PIN_DIGITS) return;
    await onComplete(pin);
    cells.current?.show("");
  }

  return (
    <PinCells
      {...OtpInput.defaultProps}
      ref={cells}
      inputCount={PIN_DIGITS}
      handleTextChange={(pin) => void take(pin)}
      disabled={disabled}
      aria-disabled={disabled}
      maxLength={3 * PIN_DIGITS}
      secureTextEntry
      caretHidden
      maxFontSizeMultiplier={1.2}
      keyboardAppearance={palette.isDark ? "dark" : "light"}
      autoComplete="off"
      keyboardType="number-pad"
      tintColor={disabled ? palette.border : palette.action}
      offTintColor={palette.border}
      containerStyle={styles.row}
      textInputStyle={disabled ? { ...styles.cell, opacity: 0.4 } : styles.cell}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  row: { justifyContent: "center", gap: space.sm },
  cell: {
    ...typeScale.heading,
    width: size.touch,
    minWidth: 0,
    flexShrink: 1,
    height: size.floating,
    margin: 0,
    borderWidth: 1.5,
    borderBottomWidth: 1.5,
    borderRadius: radius.control,
    backgroundColor: palette.card,
    color: palette.text,
  },
}));
