import { ActivityIndicator } from "react-native";
import { radius, size, space, themedStyles, usePalette } from "../theme";
import { Icon } from "./Icon";
import { Tap } from "./Tap";
import { Text } from "./Text";
import type { IconName } from "./Icon";
import type { TapProps } from "./Tap";
import type { Tone } from "./Text";

const TONES = {
  primary: "onAction",
  danger: "onDanger",
  outline: "text",
  quiet: "ink",
} as const;

interface Props extends Omit<TapProps, "children"> {
  kind?: keyof typeof TONES;
  icon?: IconName;
  isPill?: boolean;
  isBusy?: boolean;
}

export function Button({
  kind = "primary",
  icon,
  isPill,
  isBusy,
  onPress,
  style,
  ...props
}: Props) {
  const styles = useStyles();
  const palette = usePalette();
  const tone = TONES[kind];
  return (
    <Tap
      {...props}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, styles[kind], isPill && styles.pill, style]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={palette[tone]} />
      ) : (
        icon && <Icon name={icon} size={size.smallIcon + 2} tone={tone} />
      )}
      <Text variant="label" tone={tone} centred style={styles.label}>
        {props.label}
      </Text>
    </Tap>
  );
}

export function IconButton({
  icon,
  tone,
  style,
  ...props
}: TapProps & { icon: IconName; tone?: Tone }) {
  return (
    <Tap {...props} style={[useStyles().bare, style]}>
      <Icon name={icon} tone={tone} />
    </Tap>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    minHeight: size.touch,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1 },
  pill: {
    minHeight: size.header,
    borderRadius: radius.round,
    paddingHorizontal: space.xl,
  },
  primary: { backgroundColor: palette.action },
  danger: { backgroundColor: palette.danger },
  outline: { borderWidth: 1.5, borderColor: palette.border },
  quiet: {},
  bare: {
    width: size.touch,
    height: size.touch,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
  },
}));
