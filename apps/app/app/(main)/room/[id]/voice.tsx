export { VoiceScreen as default } from "../../../../lib/screens/voice/VoiceScreen";
