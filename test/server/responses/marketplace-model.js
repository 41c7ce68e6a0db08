// An independent statement of the booking rules. Each command changes the model and returns the
// HTTP status that the server must give. Times are hours since an arbitrary origin.

export const SHIFT_HOURS = 8;

const isWaiting = (response) => ["sent", "viewed"].includes(response.status);
const hasEnded = (model, vacancy) => model.hour >= vacancy.startHour + SHIFT_HOURS;

export function countBookings(vacancy) {
  return [...vacancy.responses.values()].filter(({ status }) => status === "accepted").length;
}

export function getVacancyStatus(model, vacancy) {
  if (vacancy.isClosed) return "closed";
  if (countBookings(vacancy) === vacancy.positions) return "filled";
  return hasEnded(model, vacancy) ? "expired" : "open";
}

function isBookedElsewhere(model, { vacancy, locumIndex }) {
  return model.vacancies.some(
    (other) =>
      other !== vacancy &&
      other.responses.get(locumIndex)?.status === "accepted" &&
      Math.abs(other.startHour - vacancy.startHour) < SHIFT_HOURS,
  );
}

function isEditable(model, vacancy) {
  return !vacancy.isClosed && !hasEnded(model, vacancy);
}

function applyChanges(record, changes) {
  Object.assign(record, changes);
  return 200;
}

function changeTerms(model, vacancy, changes) {
  if (!isEditable(model, vacancy)) return 409;
  if (countBookings(vacancy) > 0) return 422;
  for (const response of vacancy.responses.values()) response.isConfirmed = false;
  return applyChanges(vacancy, changes);
}

export const VACANCY_COMMANDS = {
  respond(model, { vacancy, locumIndex, response }) {
    if (response) return 422;
    if (getVacancyStatus(model, vacancy) !== "open") return 409;
    vacancy.responses.set(locumIndex, { status: "sent", isConfirmed: true });
    return 201;
  },
  postpone: (model, { vacancy }) =>
    changeTerms(model, vacancy, { startHour: vacancy.startHour + SHIFT_HOURS }),
  cutRate: (model, { vacancy }) => changeTerms(model, vacancy, { rate: vacancy.rate - 1 }),
  setPositions(model, { vacancy, positions }) {
    if (!isEditable(model, vacancy)) return 409;
    return positions < countBookings(vacancy) ? 422 : applyChanges(vacancy, { positions });
  },
  close(model, { vacancy }) {
    if (!vacancy.isClosed && hasEnded(model, vacancy)) return 409;
    return applyChanges(vacancy, { isClosed: true });
  },
};

export const RESPONSE_COMMANDS = {
  view: (_model, { response }) =>
    isWaiting(response) ? applyChanges(response, { status: "viewed" }) : 422,
  accept(model, { vacancy, locumIndex, response }) {
    if (response.status === "accepted") return 200;
    if (!isWaiting(response)) return 422;
    if (getVacancyStatus(model, vacancy) !== "open") return 409;
    if (!response.isConfirmed || isBookedElsewhere(model, { vacancy, locumIndex })) return 422;
    return applyChanges(response, { status: "accepted" });
  },
  decline(_model, { response }) {
    if (response.status === "declined") return 200;
    return isWaiting(response) ? applyChanges(response, { status: "declined" }) : 422;
  },
  release(model, { vacancy, response }) {
    if (response.isReleased) return 200;
    if (response.status !== "accepted" || hasEnded(model, vacancy)) return 422;
    return applyChanges(response, { status: "declined", isReleased: true });
  },
  withdraw(model, { vacancy, response }) {
    if (response.status === "declined") return 422;
    if (response.status === "accepted" && hasEnded(model, vacancy)) return 422;
    return applyChanges(response, { status: "withdrawn" });
  },
  confirm(model, { vacancy, response }) {
    if (!isWaiting(response)) return 422;
    if (!response.isConfirmed && !isEditable(model, vacancy)) return 409;
    return applyChanges(response, { isConfirmed: true });
  },
};
