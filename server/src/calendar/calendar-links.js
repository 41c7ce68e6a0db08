import { randomBytes } from "node:crypto";
import { z } from "zod";
import { isSignatureValid, SIGNATURE_LENGTH, signText } from "../link-signature.js";
import { findCalendarLink, findCalendarLinkOwner, upsertCalendarLink } from "./queries.js";

const PURPOSE = "calendar-link:";
const NONCE_LENGTH = 32;

// A token is a nonce followed by its signature.
export const calendarTokenSchema = z.hex().length(NONCE_LENGTH + SIGNATURE_LENGTH);

function buildCalendarUrl(settings, nonce) {
  return `${settings.publicUrl}/calendar/${nonce}${signText(settings, PURPOSE + nonce)}/aflos.ics`;
}

export async function getCalendarLink({ db, settings }, userId) {
  const link = await findCalendarLink(db, userId);
  return { url: link ? buildCalendarUrl(settings, link.nonce) : null };
}

/** Any previous link of `userId` stops working. */
export async function issueCalendarLink({ db, settings }, userId) {
  const nonce = randomBytes(NONCE_LENGTH / 2).toString("hex");
  await upsertCalendarLink(db, { userId, nonce });
  return { url: buildCalendarUrl(settings, nonce) };
}

/** `token` must satisfy calendarTokenSchema. */
export async function findTokenOwner({ db, settings }, token) {
  const nonce = token.slice(0, NONCE_LENGTH);
  const isAuthentic = isSignatureValid(settings, PURPOSE + nonce, token.slice(NONCE_LENGTH));
  return isAuthentic ? findCalendarLinkOwner(db, nonce) : undefined;
}
