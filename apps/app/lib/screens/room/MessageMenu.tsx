import { ScrollView } from "react-native";
import { Frame } from "../../dialogs/Dialog";
import { space, themedStyles } from "../../theme";
import {
  MessageActions,
  QuickReactions,
  useMayWrite,
  useMenuMessage,
} from "./MessageActions";
import type { Point } from "../../dialogs/Dialog";
import type { Chat } from "./chat";

interface Props {
  chat: Chat;
  id: string;
  anchor: Point;
}

/** A message's menu at the pointer, on a wide screen. */
export function MessageMenu({ chat, id, anchor }: Props) {
  const styles = useStyles();
  const row = useMenuMessage(chat, id);
  const mayWrite = useMayWrite(chat);
  if (!row) return null;
  return (
    <Frame isSheet anchor={anchor}>
      <ScrollView contentContainerStyle={styles.menu}>
        {mayWrite && (
          <QuickReactions chat={chat} row={row} style={styles.quick} />
        )}
        <MessageActions chat={chat} row={row} />
      </ScrollView>
    </Frame>
  );
}

const useStyles = themedStyles((palette) => ({
  menu: { padding: space.xs },
  quick: {
    justifyContent: "space-between",
    paddingBottom: space.xs,
    marginBottom: space.xs,
    borderBottomWidth: 1,
    borderColor: palette.line,
  },
}));
