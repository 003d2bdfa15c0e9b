import { memo } from "react";
import { View } from "react-native";
import { themedStyles, width } from "../../theme";
import { Aside } from "./Aside";
import { Fold } from "./Fold";
import { Message } from "./Message";
import type { Row } from "@alcove/client";

export const TimelineRow = memo(function TimelineRow({ row }: { row: Row }) {
  return (
    <View style={useStyles().column}>
      {row.kind === "message" && row.followsGap && <Aside row={row} />}
      {row.kind === "message" ? (
        <Message row={row} />
      ) : row.kind === "fold" ? (
        <Fold row={row} />
      ) : (
        <Aside row={row} />
      )}
    </View>
  );
});

const useStyles = themedStyles(() => ({
  column: { width: "100%", maxWidth: width.chat, alignSelf: "center" },
}));
