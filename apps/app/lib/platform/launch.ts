import { getInitialURL } from "expo-linking";
import { recordCrash } from "../state/crashLog";
import { divertInvite } from "../state/pendingInvite";

// On Android the router waits only 150 ms for the link that started the app.
getInitialURL().then(
  (path) => path && divertInvite({ path, initial: true }),
  recordCrash,
);

const showCrash = ErrorUtils.getGlobalHandler();
ErrorUtils.setGlobalHandler((error, isFatal) => {
  recordCrash(error);
  showCrash(error, isFatal);
});
