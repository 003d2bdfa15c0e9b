import { View } from "react-native";
import { radius, size, space, themedStyles } from "../theme";
import { Icon } from "./Icon";
import { Column, Line } from "./layout";
import { Tap } from "./Tap";
import { Text } from "./Text";
import type { IconName } from "./Icon";

const spoken = (label: string, caption?: string) =>
  caption ? `${label}, ${caption}` : label;

interface RowProps {
  icon: IconName;
  label: string;
  caption?: string;
  isDanger?: boolean;
  /** A menu's row: no wash and no chevron. */
  isPlain?: boolean;
  onPress(): void;
}

export function LinkRow({
  icon,
  label,
  caption,
  isDanger,
  isPlain,
  onPress,
}: RowProps) {
  const styles = useStyles();
  const isWashed = !isPlain && !isDanger;
  const tone = isDanger ? "danger" : isWashed ? "ink" : "text";
  return (
    <Tap
      label={spoken(label, caption)}
      isLarge
      onPress={onPress}
      style={[
        styles.row,
        isWashed && styles.washed,
        isDanger && !isPlain && styles.outlined,
      ]}
    >
      <Icon name={icon} tone={tone} />
      <Column style={styles.words}>
        <Text variant={isPlain ? "body" : "label"} tone={tone}>
          {label}
        </Text>
        {caption && (
          <Text variant="caption" tone={isWashed ? "ink" : "secondary"}>
            {caption}
          </Text>
        )}
      </Column>
      {!isPlain && (
        <Icon name="chevron-forward" size={size.smallIcon} tone={tone} />
      )}
    </Tap>
  );
}

interface SwitchProps {
  label: string;
  caption?: string;
  isOn: boolean;
  disabled?: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({
  label,
  caption,
  isOn,
  disabled,
  onChange,
}: SwitchProps) {
  const styles = useStyles();
  return (
    <Tap
      label={spoken(label, caption)}
      role="switch"
      aria-checked={isOn}
      disabled={disabled}
      isLarge
      onPress={() => onChange(!isOn)}
      style={[styles.row, styles.flush]}
    >
      <Column grows>
        <Text variant="label">{label}</Text>
        {caption && (
          <Text variant="note" tone="secondary">
            {caption}
          </Text>
        )}
      </Column>
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={[styles.knob, isOn && styles.knobOn]} />
      </View>
    </Tap>
  );
}

interface ChoiceProps<T> {
  label: string;
  options: [value: T, label: string][];
  value: T;
  disabled?: boolean;
  onChange(value: T): void;
}

export function Choices<T extends string>({
  label,
  options,
  value,
  disabled,
  onChange,
}: ChoiceProps<T>) {
  const styles = useStyles();
  return (
    <Line role="radiogroup" aria-label={label} gap="sm" style={styles.wrapping}>
      {options.map(([option, name]) => {
        const isChosen = option === value;
        return (
          <Tap
            key={option}
            label={name}
            role="radio"
            aria-checked={isChosen}
            disabled={disabled}
            onPress={() => onChange(option)}
            style={[styles.choice, isChosen && styles.chosen]}
          >
            <Text
              variant={isChosen ? "label" : "small"}
              tone={isChosen ? "ink" : "text"}
            >
              {name}
            </Text>
          </Tap>
        );
      })}
    </Line>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    minHeight: size.touch,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  // From its own width, so that rows can also stand side by side.
  words: { flexGrow: 1, flexShrink: 1 },
  washed: { backgroundColor: palette.wash },
  outlined: { borderWidth: 1, borderColor: palette.line },
  flush: { paddingHorizontal: 0, paddingVertical: 0 },
  track: {
    width: 44,
    height: 24,
    padding: 2,
    borderWidth: 1,
    borderRadius: radius.round,
    borderColor: palette.secondary,
  },
  trackOn: { backgroundColor: palette.action, borderColor: palette.action },
  knob: {
    width: 18,
    height: 18,
    borderRadius: radius.round,
    backgroundColor: palette.secondary,
  },
  knobOn: { alignSelf: "flex-end", backgroundColor: palette.onAction },
  wrapping: { flexWrap: "wrap" },
  choice: {
    minHeight: size.touch,
    flexGrow: 1,
    flexBasis: 88,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: palette.border,
  },
  chosen: { backgroundColor: palette.wash, borderColor: palette.ink },
}));
