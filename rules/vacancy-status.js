import { hasEnded } from "./time.js";

/** An open vacancy is expired as soon as it ends, also before the sweep has stored that. */
export function getCurrentStatus(vacancy, now) {
  return vacancy.status === "open" && hasEnded(vacancy, now) ? "expired" : vacancy.status;
}

export function isOpen(vacancy, now) {
  return getCurrentStatus(vacancy, now) === "open";
}

export function countPositionsLeft({ positions, positionsFilled }) {
  return positions - positionsFilled;
}
