import { TINT_BY_VACANCY_TYPE } from "@aflos/rules/colors";
import { formatEuros, formatShiftPeriod } from "@aflos/rules/formats";
import { getTotalPay } from "@aflos/rules/money";
import { getNotificationLink } from "@aflos/rules/notification-link";
import { getDurationHours } from "@aflos/rules/time";
import { renderMail } from "../mail/render-mail.js";
import { getTranslate } from "../texts.js";
import { cacheForAlerts } from "./alert-cache.js";
import { describeDelivery, formatRate, getDeliveryTarget } from "./describe-delivery.js";
import { NOTICE_KINDS } from "./notice-kinds.js";
import { createUnsubscribeUrl } from "./unsubscribe-token.js";

const ALERT_FOOTER = {
  textKey: "notice.footer.alert",
  linkKey: "notice.footer.alertLink",
  path: "wishes",
};
const NOTICE_FOOTER = {
  textKey: "notice.footer.notice",
  linkKey: "notice.footer.noticeLink",
  path: "settings/notifications",
};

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

const buildContent = cacheForAlerts((context, delivery) => {
  const { kind, language, vacancies } = delivery;
  const t = getTranslate(language);
  const buildLink = (textKey, path) => ({
    label: t(textKey),
    url: getAppUrl(context.settings, path),
  });
  const { subject, heading, sentence } = describeDelivery(context, delivery);
  const { screen, path } = getNotificationLink(getDeliveryTarget(delivery));
  const footer = kind === "alert" ? ALERT_FOOTER : NOTICE_FOOTER;
  return {
    language,
    subject,
    heading,
    paragraphs: [sentence],
    card: buildShiftCard(context, delivery),
    action: buildLink(`notice.open.${vacancies.length > 1 ? "firstDate" : screen}`, path),
    footer: t(isAlwaysMailed(delivery) ? "notice.footer.alwaysMailed" : footer.textKey),
    settingsLink: buildLink(footer.linkKey, footer.path),
    unsubscribeLabel: t("notice.footer.unsubscribe"),
  };
});

function buildMail(context, delivery) {
  const { settingsLink, unsubscribeLabel, ...content } = buildContent(context, delivery);
  const to = delivery.email;
  if (isAlwaysMailed(delivery)) return { to, ...renderMail(content) };

  const url = createUnsubscribeUrl(context.settings, delivery.userId);
  return {
    to,
    ...renderMail({ ...content, footerLinks: [settingsLink, { label: unsubscribeLabel, url }] }),
    headers: {
      "List-Unsubscribe": `<${url}>`,
      "List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
    },
  };
}

export const emailChannel = {
  isEnabledFor: (delivery) => delivery.acceptsEmail || isAlwaysMailed(delivery),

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
