import {
  codeSchema,
  emailSchema,
  identityFields,
  practiceNameRule,
} from "@aflos/rules/schemas/accounts";
import express from "express";
import { z } from "zod";
import { uncommonPasswordSchema } from "../accounts/common-passwords.js";
import { confirmPasswordReset, startPasswordReset } from "../accounts/reset-password.js";
import { confirmSignUp, startSignUp } from "../accounts/sign-up.js";
import { createPageErrorHandler, handleUnknownPage } from "./error-page.js";
import { sendPage } from "./send-page.js";
import { createStaticRouter } from "./static-routes.js";
import { mountVerificationPages } from "./verification-pages.js";

const signUpSchema = z
  .object({
    ...identityFields,
    // A form omits unchecked boxes, and sends a single checked one as a string.
    roles: z.preprocess((roles) => [roles].flat(), identityFields.roles).prefault([]),
    practiceName: identityFields.practiceName.default(null),
    email: emailSchema,
    password: uncommonPasswordSchema,
  })
  .and(practiceNameRule);

const SIGN_UP_FLOW = {
  purpose: "signUp",
  start: {
    path: "/sign-up",
    template: "sign-up",
    defaultValues: { roles: "locum" },
    schema: signUpSchema,
    action: startSignUp,
  },
  confirm: {
    path: "/sign-up/confirm",
    schema: z.object({ code: codeSchema }),
    action: confirmSignUp,
  },
};

const PASSWORD_RESET_FLOW = {
  purpose: "passwordReset",
  start: {
    path: "/reset-password",
    template: "reset-password",
    schema: z.object({ email: emailSchema }),
    action: startPasswordReset,
  },
  confirm: {
    path: "/reset-password/confirm",
    schema: z.object({ code: codeSchema, password: uncommonPasswordSchema }),
    action: confirmPasswordReset,
  },
};

/** Mount this after every other route: it answers a browser's unknown paths. */
export function createPageRouter(context) {
  const router = express.Router();
  router.use("/static", createStaticRouter());
  router.get("/", (request, response) => sendPage(request, response, "landing"));
  router.get("/privacy", (request, response) =>
    sendPage(request, response, "privacy", { operatorEmail: context.settings.operatorEmail }),
  );
  mountVerificationPages(router, context, SIGN_UP_FLOW);
  mountVerificationPages(router, context, PASSWORD_RESET_FLOW);
  router.use(handleUnknownPage, createPageErrorHandler(context));
  return router;
}
