import { formatDayAndTime, formatEuros, formatShiftPeriod } from "@aflos/rules/formats";
import { getTownName } from "@aflos/rules/text";
import { getTranslate } from "../texts.js";
import { cacheForAlerts } from "./alert-cache.js";

/** `locumId` names the locum that a notice concerns, so any other recipient is the client. */
function getRecipientRole({ kind, userId, locumId }) {
  return kind === "alert" || userId === locumId ? "locum" : "client";
}

export function formatRate({ ratePerHour }, language) {
  return getTranslate(language)("units.ratePerHour", { rate: formatEuros(ratePerHour, language) });
}

function formatShiftName({ type, locationText }, t) {
  return t("notice.shiftName", { title: t(`shiftTitle.${type}`), town: getTownName(locationText) });
}

function describeAlert({ vacancies, language }, now) {
  const t = getTranslate(language);
  const [vacancy] = vacancies;
  const count = vacancies.length;
  const title = formatShiftName(vacancy, t);
  const summary = t("notice.alert.summary", {
    count,
    period: formatShiftPeriod(vacancy, language, now),
    rate: formatRate(vacancy, language),
  });
  return {
    subject: `${title}: ${summary}`,
    heading: t("notice.alert.heading", { count }),
    sentence: t("notice.alert.sentence", { count }),
    pushTitle: title,
    pushBody: `${summary}\n${vacancy.practiceName}`,
  };
}

function describeNotice(delivery, now) {
  const { kind, language, locumName, needsConfirmation, vacancies } = delivery;
  const t = getTranslate(language);
  const [vacancy] = vacancies;
  const textKey = kind === "terms_changed" && needsConfirmation ? "terms_to_confirm" : kind;
  const otherName = getRecipientRole(delivery) === "client" ? locumName : vacancy.practiceName;
  const params = { name: otherName ?? t("user.deleted") };
  const heading = t(`notice.${textKey}.heading`, params);
  const sentence = t(`notice.${textKey}.sentence`, params);
  const shift = `${formatShiftName(vacancy, t)}, ${formatDayAndTime(vacancy.startAt, language, now)}`;
  return {
    subject: `${heading}: ${shift}`,
    heading,
    sentence,
    pushTitle: heading,
    pushBody: `${shift}\n${sentence}`,
  };
}

/** Returns a delivery's texts in its recipient's language. */
export const describeDelivery = cacheForAlerts(({ clock }, delivery) => {
  const describe = delivery.kind === "alert" ? describeAlert : describeNotice;
  return describe(delivery, clock.now());
});

/** Returns what a tap or a click opens; see getNotificationLink. */
export function getDeliveryTarget(delivery) {
  return {
    role: getRecipientRole(delivery),
    vacancyId: delivery.vacancies[0].id,
    ...(delivery.conversationId && { conversationId: delivery.conversationId }),
  };
}
