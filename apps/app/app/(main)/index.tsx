export { Home as default } from "../../lib/screens/rooms/Home";
