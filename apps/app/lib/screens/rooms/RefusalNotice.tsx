import { errorCode } from "@alcove/client";
import { hostOf } from "@alcove/protocol";
import { Button } from "../../components/Button";
import { VERBATIM } from "../../components/Field";
import { Banner } from "../../components/layout";
import { askForText } from "../../dialogs/prompts";
import { useMessenger } from "../../state/account";
import { UserFacingError, ERROR_TEXT } from "../../wording";
import type { RoomHandle, RoomListing } from "@alcove/client";

/** Says why a server has turned a room away, and what can be done about it. */
export function RefusalNotice({
  room,
  listing: { refusal, isEntering },
}: {
  room: RoomHandle;
  listing: RoomListing;
}) {
  const messenger = useMessenger();
  if (!refusal) return null;
  const askForToken = () =>
    askForText({
      title: "Token for new rooms",
      initial: "",
      action: "Create room",
      field: {
        ...VERBATIM,
        label: "Token",
        hint: `Get it from whoever hosts ${hostOf(room.server)}.`,
      },
      onSubmit: (token) =>
        messenger.membership
          .offerToken(room.id, token)
          .catch((error: unknown) => {
            throw errorCode(error) === "token-needed"
              ? new UserFacingError(
                  "The server didn't accept that token. Check it with the host.",
                )
              : error;
          }),
    });
  return (
    <Banner
      icon="lock-closed-outline"
      text={
        isEntering
          ? ERROR_TEXT[refusal]
          : `${ERROR_TEXT[refusal]} What is on this device stays, read-only.`
      }
    >
      {refusal === "token-needed" && (
        <Button kind="quiet" label="Enter token" onPress={askForToken} />
      )}
    </Banner>
  );
}
