import { act, fireEvent, screen } from "@testing-library/react-native";
import { askForText, askToConfirm } from "../lib/dialogs/prompts";
import { account } from "../lib/state/account";
import { launch, press, type } from "./phone";

afterAll(() => account.close());

const hardwareBack = () =>
  fireEvent(screen.getByLabelText("Dialog"), "requestClose");

const touch = (pageX, timestamp) => ({
  nativeEvent: { pageX, pageY: 100, timestamp },
});

test("Back closes the top dialog, and asks before typed text goes", async () => {
  await launch();
  await screen.findByText("Welcome to Alcove");
  const field = { label: "Name" };
  await act(() => askForText({ title: "Rename", initial: "", field }));
  await type("Name", "Shed");
  await act(() => askToConfirm({ title: "Sure?", action: "Yes" }));

  await hardwareBack();
  expect(screen.queryByText("Sure?")).toBeNull();
  await hardwareBack();
  await press("Keep");
  expect(screen.getByLabelText("Name").props.value).toBe("Shed");
  await hardwareBack();
  await press("Discard");
  expect(screen.queryByText("Rename")).toBeNull();
});

test("the root takes a touch that repeats a press, and no other", async () => {
  await launch();
  const restore = await screen.findByLabelText("Restore");
  const takes = (event) => {
    const above = [];
    for (let view = restore; view; view = view.parent) above.push(view);
    return above.some(
      ({ props }) => props.onStartShouldSetResponderCapture?.(event) === true,
    );
  };
  await fireEvent.press(restore, touch(100, 5000));
  expect(takes(touch(105, 5300))).toBe(true);
  expect(takes(touch(150, 5300))).toBe(false);
  expect(takes(touch(105, 5500))).toBe(false);
});
