import { readInvite, tameText } from "@alcove/protocol";
import { openURL } from "expo-linking";
import { registerCustomProtocol, tokenize } from "linkifyjs";
import { Text as Span } from "react-native";
import { toastFailure } from "../../components/overlays";
import { Text } from "../../components/Text";
import { host } from "../../platform/host";
import { holdInvite } from "../../state/pendingInvite";
import type { Tone } from "../../components/Text";
import type { TextProps } from "react-native";

registerCustomProtocol("alcove");

const OPENABLE = /^(https?:\/\/|mailto:|alcove:\/\/join)/i;
const underlined = { textDecorationLine: "underline" } as const;

interface LinkProps {
  text: string;
  href: string;
  /** A span that takes presses keeps long ones from the bubble around it. */
  onLongPress(): void;
}

function Link({ text, href, onLongPress }: LinkProps) {
  let behaviour: TextProps & { href?: string; hrefAttrs?: object };
  if (readInvite(href).ok)
    behaviour = { role: "link", onPress: () => holdInvite(href) };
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
  return (
    <Span {...behaviour} onLongPress={onLongPress} style={underlined}>
      {text}
    </Span>
  );
}

interface Props
  extends Pick<TextProps, "style">, Pick<LinkProps, "onLongPress"> {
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
  const tame = tameText(text);
  const parts = /[.:]\S/.test(tame)
    ? tokenize(tame).map((token, index) => {
        const href = token.isLink ? token.toHref("https") : "";
        return OPENABLE.test(href) ? (
          <Link
            key={index}
            text={token.toString()}
            href={href}
            onLongPress={onLongPress}
          />
        ) : (
          token.toString()
        );
      })
    : tame;
  return (
    <Text
      testID="message-text"
      variant={isJumbo ? "jumbo" : "body"}
      tone={tone}
      selectable={host.isDesktop}
      style={style}
    >
      {parts}
    </Text>
  );
}
