import { SECOND_MS } from "@aflos/rules/limits";
import { createTransport } from "nodemailer";
import { composeMessage } from "./compose-message.js";

const BULK_CONNECTION_COUNT = 20;
export const PRIORITY_CONNECTION_COUNT = 5;
const DEFAULT_TIMEOUT_MS = 30 * SECOND_MS;

function createPool({ smtpUrl, timeoutMs = DEFAULT_TIMEOUT_MS }, maxConnections) {
  const pool = createTransport({
    url: smtpUrl,
    pool: true,
    maxConnections,
    maxMessages: Infinity,
    // A requeue after a dropped connection could deliver a mail twice.
    maxRequeues: 0,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });
  // A connection error does not tell whether any content went out, but the content stream does.
  pool.use("stream", ({ message, data }, done) => {
    message.processFunc((contentStream) => {
      data.onContentStream(contentStream);
      return contentStream;
    });
    done();
  });
  return pool;
}

function classifyFailure({ responseCode, command }, hasSentContent) {
  if (!responseCode) return hasSentContent ? "unknown" : "deferred";
  // Any other 5xx, such as for AUTH or MAIL FROM, ends when the operator corrects the settings.
  const concernsThisMail = command === "RCPT TO" || command === "DATA";
  return responseCode >= 500 && concernsThisMail ? "refused" : "deferred";
}

/** Bulk mail has its own connections, so that no other mail waits behind an alert run. */
export function createSmtpMailer({ logger, mailFrom, ...options }) {
  const bulkPool = createPool(options, BULK_CONNECTION_COUNT);
  const priorityPool = createPool(options, PRIORITY_CONNECTION_COUNT);

  return {
    /**
     * Never rejects. Resolves with the outcome: "sent"; "deferred" (not sent, worth a retry);
     * "refused" (not sent, permanently); or "unknown" (the server may have accepted it).
     */
    async send(mail, { isBulk = false, signal } = {}) {
      let contentStream;
      const message = {
        ...composeMessage({ from: mailFrom, ...mail }),
        signal,
        onContentStream: (stream) => (contentStream = stream),
      };
      try {
        await (isBulk ? bulkPool : priorityPool).sendMail(message);
        return "sent";
      } catch (error) {
        const outcome = classifyFailure(error, contentStream?.readableDidRead);
        // The error's message is left out because it can quote the recipient's address.
        const { code, responseCode, command } = error;
        logger.warn({ outcome, code, responseCode, command }, "mail not sent");
        return outcome;
      }
    },

    close() {
      bulkPool.close();
      priorityPool.close();
    },
  };
}
