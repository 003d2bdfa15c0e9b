export { RoomScreen as default } from "../../../../lib/screens/room/RoomScreen";
