import { once } from 'node:events';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { eventually } from './wait.js';

/**
 * A real SMTP server on loopback. Each of `messages` is mailparser's result, with the envelope's
 * `recipients`.
 */
export async function startSmtpInbox() {
  const messages = [];
  const refused = new Set();
  let server;
  let port = 0;

  async function start({ hang = false } = {}) {
    server = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 1,
      onMailFrom: (address, session, done) => hang || done(),
      onRcptTo: ({ address }, session, done) =>
        done(
          refused.has(address) ? Object.assign(new Error('No such mailbox'), { responseCode: 550 }) : null,
        ),
      onData(stream, { envelope }, done) {
        const recipients = envelope.rcptTo.map(({ address }) => address);
        simpleParser(stream).then((mail) => {
          messages.push({ ...mail, recipients });
          done();
        }, done);
      },
    });
    // A killed client resets its connection.
    server.on('error', () => {});
    await once(server.listen(port, '127.0.0.1'), 'listening');
    port = server.server.address().port;
  }

  const to = (address, subject = /./) =>
    messages.filter((mail) => mail.recipients.includes(address) && subject.test(mail.subject));

  await start();
  return {
    url: `smtp://127.0.0.1:${port}`,
    messages,
    to,
    waitFor: (address, subject) => eventually(() => to(address, subject)[0]),
    refuse: (address) => refused.add(address),
    stop: () => new Promise((resolve) => server.close(resolve)),
    /** Listens again on the same port. With `hang` it takes connections and then never answers. */
    start,
  };
}

/** The mail that a server without SMTP_URL wrote for an address, as text, oldest first. */
export async function mailFilesTo(dataDir, address) {
  const folder = join(dataDir, 'mail');
  const names = (await readdir(folder)).sort();
  const mails = await Promise.all(names.map((name) => readFile(join(folder, name), 'utf8')));
  return mails.filter((mail) => mail.startsWith(`To: ${address}\n`));
}
