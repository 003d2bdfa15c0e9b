import { createContext, useContext } from "react";
import { Modal, View } from "react-native";
import { Overlays } from "../components/overlays";
import { TooltipLayer } from "../components/Tooltip";
import { useDialogs } from "./stack";

const CloseContext = createContext(() => {});

export const useCloseDialog = () => useContext(CloseContext);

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
      onRequestClose={top.close}
    >
      {stack.map((dialog) => (
        <View
          key={dialog.id}
          style={{ flex: 1, display: dialog === top ? "flex" : "none" }}
        >
          <CloseContext value={dialog.close}>{dialog.content}</CloseContext>
        </View>
      ))}
      <Overlays />
    </Modal>
  );
}
