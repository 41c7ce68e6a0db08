import { isSignatureValid, SIGNATURE_LENGTH, signText } from "../link-signature.js";

const TOKEN = new RegExp(`^(\\d+)-([0-9a-f]{${SIGNATURE_LENGTH}})$`);
const PURPOSE = "unsubscribe:";

export function createUnsubscribeUrl(settings, userId) {
  return `${settings.publicUrl}/unsubscribe/${userId}-${signText(settings, PURPOSE + userId)}`;
}

/** Returns the user id that `token` was made for, or null if it is not authentic. */
export function readUnsubscribeToken(settings, token) {
  const [, userId, signature] = TOKEN.exec(token) ?? [];
  return userId && isSignatureValid(settings, PURPOSE + userId, signature) ? userId : null;
}
