export { RootShell as default } from "../lib/screens/RootShell";
export { CrashScreen as ErrorBoundary } from "../lib/screens/CrashScreen";
