import { renderMail } from "./render-mail.js";

/** Sends `content` (see renderMail) at once. Resolves with the outcome of the mailer's `send`. */
export function sendMail({ mailer }, { to, ...content }) {
  return mailer.send({ to, ...renderMail(content) });
}
