import "@shopify/flash-list/jestSetup";
import { configure } from "@testing-library/react-native";

configure({ asyncUtilTimeout: 20_000 });

// The client works on sockets and timers, which no `act` can wrap.
const { error } = console;
console.error = (...args) => {
  if (!/not wrapped in act|not configured to support act/.test(String(args[0])))
    error(...args);
};
