export { InviteLanding as default } from "../../lib/screens/onboarding/InviteLanding";
