import { Banner } from "../../components/layout";
import { useAccount } from "../../state/account";
import { ERROR_TEXT } from "../../wording";

/** Nothing can arrive, or be sent, while the device cannot save it. */
export function StorageNotice() {
  const failure = useAccount((view) => view.storageFailure);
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
