export { Restore as default } from "../../lib/screens/onboarding/Restore";
