export { Welcome as default } from "../../lib/screens/onboarding/Welcome";
