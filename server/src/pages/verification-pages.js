import {
  CODE_LENGTH,
  CODE_LIFETIME_MS,
  MINUTE_MS,
  VERIFICATION_LIFETIME_MS,
} from "@aflos/rules/limits";
import { hashToken } from "../accounts/access-tokens.js";
import { resendCode } from "../accounts/email-verification.js";
import { findVerification } from "../accounts/verification-queries.js";
import { parseInput } from "../http/parse-input.js";
import { getTranslate } from "../texts.js";
import { describeCookie } from "./cookies.js";
import { mountFormPage } from "./form-page.js";
import { buildPageUrl, getPageLanguage, getSignInUrl } from "./page-links.js";
import { sendMessagePage, sendPage } from "./send-page.js";

const CODE_RULES = { length: CODE_LENGTH, minutes: CODE_LIFETIME_MS / MINUTE_MS };

function getRequester(request) {
  return { language: getPageLanguage(request), ip: request.ip };
}

function findBrowserVerification({ db, settings }, request, purpose) {
  const token = request.cookies[describeCookie(settings, purpose).name];
  if (!token) return undefined;
  return findVerification(db, { tokenHash: hashToken(token), purpose });
}

function sendDonePage(request, response, purpose, textParams) {
  const language = getPageLanguage(request);
  const t = getTranslate(language);
  sendMessagePage(request, response, {
    language,
    icon: "check",
    title: t(`${purpose}Page.doneTitle`, textParams),
    paragraphs: [t(`${purpose}Page.doneText`)],
    link: { label: t("pageForm.signIn"), url: getSignInUrl(request) },
  });
}

function mountStartPage(router, context, { purpose, start, confirm }) {
  const cookie = describeCookie(context.settings, purpose);
  mountFormPage(router, context, {
    ...start,
    async load(request, response, next) {
      const verification = await findBrowserVerification(context, request, purpose);
      response.locals.pendingEmail = verification?.email;
      response.locals.codeUrl = buildPageUrl(request, confirm.path);
      next();
    },
    async submit(request, response) {
      const input = parseInput(start.schema, request.body);
      const token = await start.action(context, { ...input, ...getRequester(request) });
      response.cookie(cookie.name, token, { ...cookie.options, maxAge: VERIFICATION_LIFETIME_MS });
      response.redirect(303, response.locals.codeUrl);
    },
  });
}

function mountCodePage(router, context, { purpose, start, confirm }) {
  mountFormPage(router, context, {
    path: confirm.path,
    template: "enter-code",
    async load(request, response, next) {
      const startUrl = buildPageUrl(request, start.path);
      const verification = await findBrowserVerification(context, request, purpose);
      if (!verification) return sendPage(request, response, "no-code", { startUrl });

      const isResent = request.method === "GET" && "resent" in request.query;
      Object.assign(response.locals, { verification, startUrl, isResent, codeRules: CODE_RULES });
      next();
    },
    async submit(request, response) {
      const attempt = { verification: response.locals.verification, ...getRequester(request) };
      if (request.body.resend) {
        await resendCode(context, attempt);
        return response.redirect(303, `${buildPageUrl(request, confirm.path)}&resent`);
      }
      const input = parseInput(confirm.schema, request.body);
      const result = await confirm.action(context, { ...input, ...attempt });
      sendDonePage(request, response, purpose, result);
    },
  });
}

/**
 * Mounts the two pages of a `flow`: `start` mails a code and `confirm` takes it.
 * Each has a `path`, a zod `schema` and an `action(context, input)`.
 */
export function mountVerificationPages(router, context, flow) {
  mountStartPage(router, context, flow);
  mountCodePage(router, context, flow);
}
