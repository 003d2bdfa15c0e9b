import { EmptyState } from "../../components/layout";
import { Screen } from "../../components/Screen";
import { useMessengerView } from "../../state/account";
import { useIsWide } from "../../theme";
import { NoRooms, RoomList } from "./RoomList";

export function Home() {
  const hasRooms = useMessengerView((view) => view.rooms.length > 0);
  if (!useIsWide()) return <RoomList />;
  return (
    <Screen>
      {hasRooms ? (
        <EmptyState
          icon="chatbubbles-outline"
          title="Choose a room"
          detail="Only its members can read what is said there."
        />
      ) : (
        <NoRooms />
      )}
    </Screen>
  );
}
