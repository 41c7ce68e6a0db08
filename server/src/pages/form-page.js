import { ROLES } from "@aflos/rules/enums";
import { describeIssues } from "@aflos/rules/field-errors";
import { MAX_BODY_KILOBYTES, PASSWORD_LENGTH_RANGE } from "@aflos/rules/limits";
import { doubleCsrf } from "csrf-csrf";
import express from "express";
import { generateToken } from "../accounts/access-tokens.js";
import { ApiError } from "../http/api-error.js";
import { toApiError } from "../http/error-handler.js";
import { getTranslate } from "../texts.js";
import { describeCookie, parseCookies } from "./cookies.js";
import { getPageLanguage } from "./page-links.js";
import { sendPage } from "./send-page.js";

function createCsrfProtection(settings) {
  const sessionCookie = describeCookie(settings, "session");
  const tokenCookie = describeCookie(settings, "csrf");

  function ensureSession(request, response, next) {
    if (!request.cookies[sessionCookie.name]) {
      request.cookies[sessionCookie.name] = generateToken();
      response.cookie(
        sessionCookie.name,
        request.cookies[sessionCookie.name],
        sessionCookie.options,
      );
    }
    next();
  }

  const { generateCsrfToken, validateRequest } = doubleCsrf({
    getSecret: () => settings.secret,
    getSessionIdentifier: (request) => request.cookies[sessionCookie.name],
    getCsrfTokenFromRequest: (request) => request.body?.csrfToken,
    cookieName: tokenCookie.name,
    cookieOptions: tokenCookie.options,
  });
  return { ensureSession, generateCsrfToken, validateRequest };
}

function describeRefusal(request, { code, params, issues }) {
  const t = getTranslate(getPageLanguage(request));
  return issues
    ? { fieldErrors: describeIssues(issues, t) }
    : { error: t(`errors.${code}`, params) };
}

/**
 * Mounts a form that posts to its own `path`. The middleware `load` puts the template's data in
 * `response.locals`. If `submit(request, response)` throws, the form is shown again with the
 * error and the submitted values.
 */
export function mountFormPage(
  router,
  context,
  { path, template, defaultValues = {}, load, submit },
) {
  const csrf = createCsrfProtection(context.settings);

  function sendForm(request, response, { status, values = defaultValues, ...errors }) {
    const form = {
      values,
      fieldErrors: {},
      ...errors,
      csrfToken: csrf.generateCsrfToken(request, response),
      roles: ROLES,
      minPasswordLength: PASSWORD_LENGTH_RANGE.min,
    };
    sendPage(request, response, template, { ...response.locals, status, form });
  }

  async function handleSubmission(request, response) {
    try {
      if (!csrf.validateRequest(request)) throw new ApiError(403, "form_expired");
      await submit(request, response);
    } catch (error) {
      const refusal = toApiError(error);
      const { status, retryAfterSeconds } = refusal;
      if (status >= 500) context.logger.error({ err: error }, "form submission failed");
      if (retryAfterSeconds) response.set("Retry-After", String(retryAfterSeconds));
      sendForm(request, response, {
        status,
        values: request.body,
        ...describeRefusal(request, refusal),
      });
    }
  }

  router
    .route(path)
    .all(parseCookies, csrf.ensureSession, load)
    .get((request, response) => sendForm(request, response, { status: 200 }))
    .post(express.urlencoded({ limit: MAX_BODY_KILOBYTES * 1000 }), handleSubmission);
}
