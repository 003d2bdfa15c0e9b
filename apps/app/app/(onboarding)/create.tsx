export { CreateIdentity as default } from "../../lib/screens/onboarding/CreateIdentity";
