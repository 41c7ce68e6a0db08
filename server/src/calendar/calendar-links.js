import { createHmac, randomBytes, timingSafeEqual } from "node:crypto";
import { z } from "zod";
import { findCalendarLink, findCalendarLinkOwner, upsertCalendarLink } from "./queries.js";

// A token is a nonce followed by its signature, each 128 bits in hexadecimal.
const PART_LENGTH = 32;

export const calendarTokenSchema = z.hex().length(2 * PART_LENGTH);

function signNonce({ secret }, nonce) {
  const signature = createHmac("sha256", secret).update(`calendar-link:${nonce}`).digest("hex");
  return nonce + signature.slice(0, PART_LENGTH);
}

function buildCalendarUrl(settings, nonce) {
  return `${settings.publicUrl}/calendar/${signNonce(settings, nonce)}/aflos.ics`;
}

export async function getCalendarLink({ db, settings }, userId) {
  const link = await findCalendarLink(db, userId);
  return { url: link ? buildCalendarUrl(settings, link.nonce) : null };
}

/** Any previous link of `userId` stops working. */
export async function issueCalendarLink({ db, settings }, userId) {
  const nonce = randomBytes(PART_LENGTH / 2).toString("hex");
  await upsertCalendarLink(db, { userId, nonce });
  return { url: buildCalendarUrl(settings, nonce) };
}

/** `token` must satisfy calendarTokenSchema. */
export async function findTokenOwner({ db, settings }, token) {
  const nonce = token.slice(0, PART_LENGTH);
  const isAuthentic = timingSafeEqual(Buffer.from(token), Buffer.from(signNonce(settings, nonce)));
  return isAuthentic ? findCalendarLinkOwner(db, nonce) : undefined;
}
