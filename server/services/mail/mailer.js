import { isIP } from 'node:net';
import nodemailer from 'nodemailer';

export const MAIL_CONNECTIONS = 5;

function defaultSender(publicUrl = 'http://localhost') {
  const { hostname } = new URL(publicUrl);
  return `Roof Leak Reporting <no-reply@${isIP(hostname.replace(/[[\]]/g, '')) ? 'localhost' : hostname}>`;
}

/** The operator's own mail server. `send` may be called only when it is `configured`. */
export function createMailer({ smtpUrl, mailFrom, publicUrl }) {
  const sending = new Set();
  const transport =
    smtpUrl &&
    nodemailer.createTransport(
      {
        url: smtpUrl,
        pool: true,
        maxConnections: MAIL_CONNECTIONS,
        maxRequeues: 1,
        connectionTimeout: 15_000,
        socketTimeout: 60_000,
        disableFileAccess: true,
        disableUrlAccess: true,
      },
      { from: mailFrom ?? defaultSender(publicUrl), headers: { 'Auto-Submitted': 'auto-generated' } },
    );

  return {
    configured: Boolean(transport),
    send({ to, ...mail }) {
      const sent = transport.sendMail({ ...mail, to: { address: to } }).finally(() => sending.delete(sent));
      sending.add(sent);
      return sent;
    },
    finish: () => Promise.allSettled(sending),
    close: () => transport?.close(),
  };
}
