export { Account, LOCK_AFTER_MS, PIN_DIGITS } from "./account/account";
export { ClientError, errorCode } from "./errors";
export { DEFAULT_PACE } from "./ports";
export { standardPorts } from "./ports/standard";
export { fileNameOf } from "./room/store/fileNames";
export { randomNickname } from "./room/store/names";
export { HOME_SHELF } from "./store/sealedStore";
export type { AccountView, Candidate, PinProof } from "./account/account";
export type { ErrorCode, Mismatch } from "./errors";
export type { Messenger, MessengerView } from "./messenger";
export type * from "./ports";
export type { Outgoing, StagedFile } from "./room/files/attachments";
export type { RoomHandle } from "./room/handle";
export type { RoomListing } from "./room/listing";
export type { LocalAttachment, LocalRef } from "./room/store/model";
export type { Chip } from "./room/timeline/chips";
export type {
  Conversation,
  ConversationView,
} from "./room/timeline/conversation";
export type * from "./room/timeline/rows";
export type { Layout } from "./room/timeline/viewport";
export type {
  MemberInfo,
  PendingChange,
  RoomInfo,
  RoomView,
} from "./room/view";
export type { InvitePreview } from "./rooms/membership";
export type { Participant } from "./voice/voice";
