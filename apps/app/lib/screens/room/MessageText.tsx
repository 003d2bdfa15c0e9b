import { readInvite } from "@alcove/protocol";
import { openURL } from "expo-linking";
import { Text as Span, View } from "react-native";
import { notePress } from "../../components/doubleTap";
import { toastFailure } from "../../components/overlays";
import { Text } from "../../components/Text";
import { host } from "../../platform/host";
import { holdInvite } from "../../state/pendingInvite";
import { splitLinks } from "./links";
import { splitPassages } from "./passages";
import type { Tone } from "../../components/Text";
import type { Direction } from "@alcove/protocol";
import type { TextProps, ViewStyle } from "react-native";

const underlined = { textDecorationLine: "underline" } as const;

interface LinkProps {
  text: string;
  href: string;
  /** That of the line around it. */
  direction: Direction;
  /** A span that takes presses keeps long ones from the bubble around it. */
  onLongPress(): void;
}

function Link({ text, href, direction, onLongPress }: LinkProps) {
  let behaviour: TextProps & { href?: string; hrefAttrs?: object };
  if (readInvite(href).ok)
    behaviour = {
      role: "link",
      onPress(event) {
        notePress(event);
        holdInvite(href);
      },
    };
  else if (host.isBrowser)
    behaviour = {
      href,
      hrefAttrs: { target: "_blank", rel: "noopener noreferrer" },
    };
  else
    behaviour = {
      role: "link",
      onPress: () => void openURL(href).catch(toastFailure),
    };
  // An address reads from the left in any line. A browser isolates it by an
  // attribute, which stays out of what is copied; a phone needs the marks.
  const isMarked = direction === "rtl" && !host.isBrowser;
  return (
    <Span
      {...behaviour}
      {...(host.isBrowser && { dir: "ltr" })}
      onLongPress={onLongPress}
      style={underlined}
    >
      {isMarked ? `\u2066${text}\u2069` : text}
    </Span>
  );
}

interface Props extends Pick<LinkProps, "onLongPress"> {
  style: ViewStyle;
  text: string;
  tone: Tone;
  isJumbo: boolean;
}

/** Text stays text. Links can be tapped, and nothing is fetched before that. */
export function MessageText({
  text,
  tone,
  isJumbo,
  style,
  onLongPress,
}: Props) {
  // React Native aligns all the lines of one text alike, so each passage is its own.
  const passages = splitPassages(text);
  const whole = { testID: "message-text", style };
  const drawn = passages.map(({ direction, text }, index) => (
    <Text
      key={index}
      {...(passages.length === 1 && whole)}
      variant={isJumbo ? "jumbo" : "body"}
      tone={tone}
      direction={direction}
      selectable={host.isDesktop}
    >
      {splitLinks(text).map(({ text, href }, index) =>
        href ? (
          <Link key={index} {...{ text, href, direction, onLongPress }} />
        ) : (
          text
        ),
      )}
      {/* A browser draws no line after a last break, and would lose an empty one. */}
      {host.isBrowser && index < passages.length - 1 && "\n"}
    </Text>
  ));
  return passages.length === 1 ? drawn : <View {...whole}>{drawn}</View>;
}
