import { TINT_BY_VACANCY_TYPE } from "@aflos/rules/colors";
import { formatEuros, formatShiftPeriod } from "@aflos/rules/formats";
import { getTotalPay } from "@aflos/rules/money";
import { getNotificationLink } from "@aflos/rules/notification-link";
import { getDurationHours } from "@aflos/rules/time";
import { renderMail } from "../mail/render-mail.js";
import { getTranslate } from "../texts.js";
import { describeDelivery, formatRate, getDeliveryTarget } from "./describe-delivery.js";
import { NOTICE_KINDS } from "./notice-kinds.js";
import { createUnsubscribeUrl } from "./unsubscribe-token.js";

function isAlwaysMailed({ kind }) {
  return Boolean(NOTICE_KINDS[kind]?.isAlwaysMailed);
}

function getAppUrl({ publicUrl }, path) {
  return `${publicUrl}/app/${path}`;
}

// Dates that were published together differ in length when one spans a change of summer time.
function formatPay(vacancies, language) {
  if (new Set(vacancies.map(getDurationHours)).size > 1) return undefined;
  const hours = getTranslate(language)("units.hours", { hours: getDurationHours(vacancies[0]) });
  return `${hours} · ${formatEuros(getTotalPay(vacancies[0]), language)}`;
}

function buildShiftCard({ settings, clock }, { kind, vacancies, language }) {
  const t = getTranslate(language);
  const [{ type, practiceName, locationText, distanceKm }] = vacancies;
  const location =
    kind === "alert" && distanceKm !== null
      ? `${locationText} · ${t("units.kilometres", { distance: distanceKm })}`
      : locationText;
  const dateRows = vacancies.map((vacancy) => ({
    label: formatShiftPeriod(vacancy, language, clock.now()),
    url:
      vacancies.length > 1 &&
      getAppUrl(settings, getNotificationLink({ vacancyId: vacancy.id }).path),
  }));
  return {
    tint: TINT_BY_VACANCY_TYPE[type],
    title: t(`shiftTitle.${type}`),
    subtitle: practiceName ?? t("user.deleted"),
    amount: formatRate(vacancies[0], language),
    amountDetail: formatPay(vacancies, language),
    rows: [{ label: location, isMuted: true }, ...dateRows],
  };
}

function buildFooter(settings, delivery, unsubscribeUrl) {
  const t = getTranslate(delivery.language);
  if (!unsubscribeUrl) return { footer: t("notice.footer.alwaysMailed") };
  const [textKey, path] =
    delivery.kind === "alert" ? ["alert", "wishes"] : ["notice", "settings/notifications"];
  return {
    footer: t(`notice.footer.${textKey}`),
    footerLinks: [
      { label: t(`notice.footer.${textKey}Link`), url: getAppUrl(settings, path) },
      { label: t("notice.footer.unsubscribe"), url: unsubscribeUrl },
    ],
  };
}

function buildMail(context, delivery) {
  const { settings, clock } = context;
  const { email, language, userId, vacancies } = delivery;
  const { subject, heading, sentence } = describeDelivery(delivery, clock.now());
  const { screen, path } = getNotificationLink(getDeliveryTarget(delivery));
  const actionKey = vacancies.length > 1 ? "firstDate" : screen;
  const unsubscribeUrl = isAlwaysMailed(delivery) ? null : createUnsubscribeUrl(settings, userId);

  const mail = renderMail({
    language,
    subject,
    heading,
    paragraphs: [sentence],
    card: buildShiftCard(context, delivery),
    action: {
      label: getTranslate(language)(`notice.open.${actionKey}`),
      url: getAppUrl(settings, path),
    },
    ...buildFooter(settings, delivery, unsubscribeUrl),
  });
  const unsubscribeFields = unsubscribeUrl && {
    list: { unsubscribe: unsubscribeUrl },
    headers: { "List-Unsubscribe-Post": "List-Unsubscribe=One-Click" },
  };
  return { to: { address: email }, ...mail, ...unsubscribeFields };
}

export const emailChannel = {
  isEnabledFor: (delivery) => delivery.notifyEmail || isAlwaysMailed(delivery),

  /** Resolves with an outcome for each delivery. */
  sendDeliveries(context, deliveries, signal) {
    const sendDelivery = (delivery) =>
      context.mailer.send(buildMail(context, delivery), {
        isBulk: delivery.kind === "alert",
        signal,
      });
    return Promise.all(deliveries.map(sendDelivery));
  },
};
