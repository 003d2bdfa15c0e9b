import { recordCrash } from "../state/crashLog";

const showCrash = ErrorUtils.getGlobalHandler();
ErrorUtils.setGlobalHandler((error, isFatal) => {
  recordCrash(error);
  showCrash(error, isFatal);
});
