import { simpleParser } from "mailparser";
import { startSmtpServer } from "./smtp-server.js";

/** Starts a loopback SMTP server that appends each mail, parsed by mailparser, to `mails`. */
export async function startMailInbox({ port } = {}) {
  const mails = [];
  const smtpServer = await startSmtpServer({
    port,
    onData(stream, session, acknowledge) {
      simpleParser(stream).then((mail) => {
        mails.push({ ...mail, recipient: session.envelope.rcptTo[0].address });
        acknowledge();
      }, acknowledge);
    },
  });
  const listMailsTo = (address) => mails.filter((mail) => mail.recipient === address);
  return { ...smtpServer, mails, listMailsTo };
}
