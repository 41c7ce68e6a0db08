import { createHmac, timingSafeEqual } from "node:crypto";

// 128 bits in hexadecimal.
export const SIGNATURE_LENGTH = 32;

export function signText({ secret }, text) {
  return createHmac("sha256", secret).update(text).digest("hex").slice(0, SIGNATURE_LENGTH);
}

/** `signature` must have SIGNATURE_LENGTH hexadecimal digits. */
export function isSignatureValid(settings, text, signature) {
  return timingSafeEqual(Buffer.from(signature), Buffer.from(signText(settings, text)));
}
