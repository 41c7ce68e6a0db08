import { createDatabase } from "./db/database.js";
import { createLogger } from "./logger.js";
import { createSmtpMailer } from "./mail/smtp-mailer.js";
import { createGorushSender } from "./notifications/gorush-sender.js";

export const systemClock = { now: () => new Date() };

/** Builds the real external dependencies that createServer takes. */
export function createServices(settings, logger = createLogger()) {
  return {
    settings,
    logger,
    clock: systemClock,
    db: createDatabase({ connectionString: settings.databaseUrl, logger }),
    mailer: createSmtpMailer({ smtpUrl: settings.smtpUrl, mailFrom: settings.mailFrom, logger }),
    pushSender:
      settings.pushGatewayUrl &&
      createGorushSender({ gatewayUrl: settings.pushGatewayUrl, logger }),
  };
}

export async function closeServices({ db, mailer }) {
  mailer.close();
  await db.close();
}
