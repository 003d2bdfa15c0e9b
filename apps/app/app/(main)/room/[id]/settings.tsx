export { RoomSettings as default } from "../../../../lib/screens/settings/RoomSettings";
