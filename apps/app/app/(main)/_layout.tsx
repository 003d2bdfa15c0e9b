export { MainShell as default } from "../../lib/screens/MainShell";
export const unstable_settings = { anchor: "index" };
