import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { findFreePort } from '../../dev/free-port';

/** A real SMTP server on loopback. After `stop`, `start` listens on the same port again. */
export async function startSmtpServer() {
  const port = await findFreePort();
  const mails = [];
  let smtpServer;

  function startListening() {
    smtpServer = new SMTPServer({
      disabledCommands: ['STARTTLS', 'AUTH'],
      disableReverseLookup: true,
      closeTimeout: 1,
      onData: async (stream, _session, done) => {
        mails.push(await simpleParser(stream));
        done();
      },
    });
    // A client that is killed resets its connection.
    smtpServer.on('error', () => undefined);
    return new Promise((resolve) => smtpServer.listen(port, '127.0.0.1', resolve));
  }

  await startListening();
  return {
    url: `smtp://127.0.0.1:${port}`,
    start: startListening,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
    readLoginMail: (email: string) => {
      const { subject, text } = mails.findLast((mail) => mail.to.text === email);
      return { code: /\d{6}/.exec(subject)[0], linkUrl: /http\S+/.exec(text)[0] };
    },
  };
}
