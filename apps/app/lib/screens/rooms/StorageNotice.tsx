import { Banner } from "../../components/layout";
import { useAccount, useMessengerView } from "../../state/account";
import { ERROR_TEXT } from "../../wording";

/** A small write may land, and clear the device's failure, while a room is still stuck. */
export function useStorageFailure() {
  const ofRoom = useMessengerView(
    ({ rooms }) => rooms.find((room) => room.storageFailure)?.storageFailure,
  );
  return useAccount((view) => view.storageFailure) ?? ofRoom ?? null;
}

/** Nothing can arrive, or be sent, while the device cannot save it. */
export function StorageNotice() {
  const failure = useStorageFailure();
  return (
    failure && (
      <Banner
        isWarning
        icon="alert-circle-outline"
        text={`${ERROR_TEXT[failure]} New messages wait on the server until then.`}
      />
    )
  );
}
