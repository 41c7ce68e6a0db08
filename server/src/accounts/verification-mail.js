import { CODE_LIFETIME_MS, MINUTE_MS } from "@aflos/rules/limits";
import { ApiError } from "../http/api-error.js";
import { createFieldError } from "../http/parse-input.js";
import { sendMail } from "../mail/send-mail.js";
import { getTranslate } from "../texts.js";

const ALTERNATIVE_PAGE_BY_PURPOSE = { signUp: "/reset-password", passwordReset: "/sign-up" };

function buildCodeContent(t, { purpose, code }) {
  return {
    subject: t(`verificationMail.${purpose}.subject`),
    heading: t(`verificationMail.${purpose}.heading`),
    paragraphs: [
      t(`verificationMail.${purpose}.text`),
      t("verificationMail.codeUse", { minutes: CODE_LIFETIME_MS / MINUTE_MS }),
    ],
    code,
  };
}

function buildNoCodeContent(t, { purpose, language, publicUrl }) {
  const subject = t(`verificationMail.${purpose}.noCode.subject`);
  return {
    subject,
    heading: subject,
    paragraphs: [t(`verificationMail.${purpose}.noCode.text`)],
    action: {
      label: t(`verificationMail.${purpose}.noCode.action`),
      url: `${publicUrl}${ALTERNATIVE_PAGE_BY_PURPOSE[purpose]}?lang=${language}`,
    },
  };
}

/**
 * Mails `code`, or for a null `code` the reason why the address gets none.
 * Anyone can cause this mail, so it holds no text that they typed.
 */
export async function sendVerificationMail(context, { purpose, email, language, code }) {
  const t = getTranslate(language);
  const content = code
    ? buildCodeContent(t, { purpose, code })
    : buildNoCodeContent(t, { purpose, language, publicUrl: context.settings.publicUrl });
  const footer = t("verificationMail.footer");

  const outcome = await sendMail(context, { to: email, language, footer, ...content });
  if (outcome === "refused") throw createFieldError("email", "emailRefused");
  if (outcome === "deferred") throw new ApiError(503, "mail_not_sent");
}
