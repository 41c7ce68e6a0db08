import { HOUR_MS } from "./limits.js";
import { isActive } from "./postings.js";
import { hasEnded } from "./time.js";
import { getCurrentStatus, isOpen } from "./vacancy-status.js";

export const WAITING_STATUSES = ["sent", "viewed"];
const SHORT_NOTICE_HOURS = 48;

/** `party` may make the move while the status is one of `from`. "confirm" keeps the status. */
export const RESPONSE_MOVES = {
  send: { party: "locum", from: [], to: "sent" },
  view: { party: "client", from: ["sent"], to: "viewed" },
  accept: { party: "client", from: WAITING_STATUSES, to: "accepted" },
  decline: { party: "client", from: WAITING_STATUSES, to: "declined" },
  release: { party: "client", from: ["accepted"], to: "declined" },
  withdraw: { party: "locum", from: [...WAITING_STATUSES, "accepted"], to: "withdrawn" },
  confirm: { party: "locum", from: WAITING_STATUSES },
};

export function isWaiting(response) {
  return WAITING_STATUSES.includes(response.status);
}

export function isBooking(response) {
  return response.status === "accepted";
}

export function isReleased(response) {
  return response.status === "declined" && Boolean(response.acceptedAt);
}

export function isShortNotice(vacancy, now) {
  return new Date(vacancy.startAt) - now <= SHORT_NOTICE_HOURS * HOUR_MS;
}

function findAcceptRefusal({ response, vacancy, now }) {
  if (!isOpen(vacancy, now)) return "vacancy_unavailable";
  if (response.needsConfirmation) return "terms_not_confirmed";
  if (response.overlapsBooking) return "locum_booked_elsewhere";
  return null;
}

/** Returns the error code that forbids `move`, or null if the move is allowed. */
export function findMoveRefusal(move, { response, vacancy, now }) {
  if (move === "release" && isWaiting(response)) return "response_not_accepted";
  if (!RESPONSE_MOVES[move].from.includes(response.status)) {
    return `response_already_${response.status}`;
  }
  if (isBooking(response) && hasEnded(vacancy, now)) return "shift_ended";
  if (move === "accept") return findAcceptRefusal({ response, vacancy, now });
  if (move === "confirm" && !isActive(vacancy, now)) return "vacancy_unavailable";
  return null;
}

/** A repeated move changes nothing and succeeds. */
export function isMoveRedundant(move, response) {
  if (move === "confirm") return isWaiting(response) && !response.needsConfirmation;
  if (move === "release") return isReleased(response);
  return RESPONSE_MOVES[move].to === response.status;
}

/** Whether the app offers `move`: it is allowed and would change something. */
export function canMakeMove(move, { response, vacancy, now }) {
  return !isMoveRedundant(move, response) && !findMoveRefusal(move, { response, vacancy, now });
}

/**
 * Returns why a waiting response cannot be accepted now, or null:
 * "removed", "filled", "closed", "expired", "termsChanged" or "overlap".
 */
export function findWaitingObstacle({ response, vacancy, now }) {
  if (!isWaiting(response)) return null;
  if (vacancy.removed) return "removed";
  if (!isOpen(vacancy, now)) return getCurrentStatus(vacancy, now);
  if (response.needsConfirmation) return "termsChanged";
  return response.overlapsBooking ? "overlap" : null;
}

/** Returns the error code that forbids a new response to `vacancy`, or null. */
export function findRespondRefusal({ vacancy, locumId, hasResponded, now }) {
  if (vacancy.clientId === locumId) return "own_posting";
  if (hasResponded) return "already_responded";
  return isOpen(vacancy, now) ? null : "vacancy_unavailable";
}

/** The part of a vacancy that a locum agrees to by responding. */
export function getTerms({ type, locationText, startAt, endAt, ratePerHour }) {
  return { type, locationText, startAt, endAt, ratePerHour };
}

const FIELDS_BY_TERM = {
  type: ["type"],
  time: ["startAt", "endAt"],
  location: ["locationText"],
  rate: ["ratePerHour"],
};

/** Compares two API records and returns the keys of FIELDS_BY_TERM whose values differ. */
export function listChangedTerms(previous, current) {
  return Object.keys(FIELDS_BY_TERM).filter((term) =>
    FIELDS_BY_TERM[term].some((field) => previous[field] !== current[field]),
  );
}
