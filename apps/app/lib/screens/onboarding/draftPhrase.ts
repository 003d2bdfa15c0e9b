import { account } from "../../state/account";

let draft: string[] | null = null;

/** The same words, in memory only, until an identity exists: they may be on paper already. */
export const draftPhrase = () => (draft ??= account.newPhrase());

account.store.subscribe(({ phase }) => {
  if (phase !== "empty") draft = null;
});
