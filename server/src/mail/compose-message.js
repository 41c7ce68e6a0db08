// Every mail has this one shape. nodemailer's general, streaming composer doubles its CPU time.
import { randomUUID } from "node:crypto";
import parseAddresses from "nodemailer/lib/addressparser";
import { encode, wrap } from "nodemailer/lib/base64";
import { encodeWord, foldLines } from "nodemailer/lib/mime-funcs";

// Cannot occur in base64.
const BOUNDARY = "aflos-part";
const MAX_ENCODED_WORD_LENGTH = 52;

/** Encoding keeps line breaks, quotes and "=?" in `text` from being read as header syntax. */
function encodeHeaderText(text) {
  return /^[\w ]*$/.test(text) ? text : encodeWord(text, "B", MAX_ENCODED_WORD_LENGTH);
}

function formatMailbox({ name, address }) {
  return name ? `${encodeHeaderText(name)} <${address}>` : address;
}

function listPartLines(contentType, content) {
  return [
    `--${BOUNDARY}`,
    `Content-Type: ${contentType}; charset=utf-8`,
    "Content-Transfer-Encoding: base64",
    "",
    wrap(encode(content)),
  ];
}

/** Returns the options of nodemailer's sendMail. `headers` must not hold text from a user. */
export function composeMessage({ from, to, subject, text, html, headers }) {
  const [[sender], [recipient]] = [parseAddresses(from), parseAddresses(to)];
  const messageId = `<${randomUUID()}@${sender.address.split("@").at(-1)}>`;
  const headerLines = Object.entries({
    From: formatMailbox(sender),
    To: formatMailbox(recipient),
    Subject: encodeHeaderText(subject.replace(/[\r\n]+/g, " ")),
    Date: new Date().toUTCString().replace("GMT", "+0000"),
    "Message-ID": messageId,
    "Auto-Submitted": "auto-generated",
    ...headers,
    "MIME-Version": "1.0",
    "Content-Type": `multipart/alternative; boundary=${BOUNDARY}`,
  }).map(([name, value]) => foldLines(`${name}: ${value}`));
  const lines = [
    ...headerLines,
    "",
    ...listPartLines("text/plain", text.replace(/\r?\n/g, "\r\n")),
    ...listPartLines("text/html", html),
    `--${BOUNDARY}--`,
    "",
  ];
  const envelope = { from: sender.address, to: recipient.address };
  return { envelope, messageId, raw: lines.join("\r\n") };
}
