import { createContext, useContext } from "react";
import { Modal, View } from "react-native";
import { Overlays } from "../components/overlays";
import { TooltipLayer } from "../components/Tooltip";
import { host } from "../platform/host";
import { backOutOfDialog, useDialogs } from "./stack";

const DialogContext = createContext({ id: 0, close() {} });

export const useDialogId = () => useContext(DialogContext).id;
export const useCloseDialog = () => useContext(DialogContext).close;

/** One native modal for all dialogs: iOS cannot present one while another closes. */
export function DialogHost() {
  const stack = useDialogs((state) => state.stack);
  const top = stack.at(-1);
  // A tooltip belongs to the page, which a dialog covers.
  if (!top) return <TooltipLayer />;
  return (
    <Modal
      aria-label="Dialog"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // Otherwise an iPhone on its side turns upright for every dialog.
      supportedOrientations={["portrait", "landscape"]}
      // Escape in a browser, and Back on Android.
      onRequestClose={host.isBrowser ? top.close : backOutOfDialog}
    >
      {stack.map((dialog) => (
        <View
          key={dialog.id}
          style={{ flex: 1, display: dialog === top ? "flex" : "none" }}
        >
          <DialogContext value={dialog}>{dialog.content}</DialogContext>
        </View>
      ))}
      <Overlays />
    </Modal>
  );
}
