// Native code. Hermes has no JIT, and would take a second over a photo.
export { fromByteArray as toBase64 } from "react-native-quick-base64";
