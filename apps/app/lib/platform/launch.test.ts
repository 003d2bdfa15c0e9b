import { poll } from "@alcove/testkit";
import { usePendingInvite } from "../state/pendingInvite";
import "./launch";

jest.mock("expo-linking", () => ({
  getInitialURL: async () => "alcove://join#secret",
}));

test("the link that started the app is held without the router's help", () =>
  poll(() => usePendingInvite.getState().link).toBe("alcove://join#secret"));
