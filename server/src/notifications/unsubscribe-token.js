import { createHmac, timingSafeEqual } from "node:crypto";

const TOKEN = /^([1-9]\d{0,17})-([0-9a-f]{32})$/;

function signUserId({ secret }, userId) {
  return createHmac("sha256", secret).update(`unsubscribe:${userId}`).digest("hex").slice(0, 32);
}

export function createUnsubscribeUrl(settings, userId) {
  return `${settings.publicUrl}/unsubscribe/${userId}-${signUserId(settings, userId)}`;
}

/** Returns the user id that `token` was made for, or null if it is not authentic. */
export function readUnsubscribeToken(settings, token) {
  const [, userId, signature] = TOKEN.exec(token) ?? [];
  if (!userId) return null;
  const expectedSignature = signUserId(settings, userId);
  return timingSafeEqual(Buffer.from(signature), Buffer.from(expectedSignature)) ? userId : null;
}
