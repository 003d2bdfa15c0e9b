export { AppSettings as default } from "../../lib/screens/settings/AppSettings";
