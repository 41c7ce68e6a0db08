import { addCalendarDays, parseDutchWallTime } from "@aflos/rules/time";

const SHIFT_PATTERNS = {
  evening: { start: "17:00", end: "23:00", minRate: 95, maxRate: 135 },
  night: { start: "23:00", end: "08:00", minRate: 120, maxRate: 185 },
  weekend_day: { start: "08:00", end: "17:00", minRate: 105, maxRate: 150 },
  weekend_night: { start: "23:00", end: "08:00", minRate: 140, maxRate: 210 },
  other: { start: "08:00", end: "17:00", minRate: 85, maxRate: 105 },
};

const OUT_OF_HOURS_EXPLANATIONS = [
  "Consultations and home visits with a driver, beside one other GP and two triage nurses. " +
    "Rest room available. Free parking behind the emergency entrance.",
  "Mostly consultations, ten minutes each. An experienced assistant does the triage. " +
    "Please come 15 minutes early for your access badge.",
  "Visiting shift with a driver and a fully equipped car. Bring your own stethoscope and UZI pass.",
  "You supervise the triage centre and approve telephone advice. A hot meal is provided.",
];

const DAY_PRACTICE_EXPLANATION =
  "A regular practice day: 15-minute consultations, two home visits around noon and no " +
  "administration afterwards. Five minutes' walk from the station.";

export function listTypesOn(date) {
  const isWeekend = [0, 6].includes(new Date(date).getUTCDay());
  return isWeekend
    ? ["weekend_night", "weekend_day"]
    : ["night", "evening", "night", "evening", "other"];
}

export function buildShift({ date, type, location }, random) {
  const { start, end, minRate, maxRate } = SHIFT_PATTERNS[type];
  const endDate = end < start ? addCalendarDays(date, 1) : date;
  return {
    ...location,
    type,
    startAt: parseDutchWallTime(`${date}T${start}`).toISOString(),
    endAt: parseDutchWallTime(`${endDate}T${end}`).toISOString(),
    ratePerHour: random.getInteger(minRate, maxRate),
    positions: random.pickItem([1, 1, 1, 2, 2, 3]),
    explanation:
      type === "other" ? DAY_PRACTICE_EXPLANATION : random.pickItem(OUT_OF_HOURS_EXPLANATIONS),
  };
}
