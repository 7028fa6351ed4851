import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { expect, it, onTestFinished } from 'vitest';
import { findFreePort } from '../../dev/free-port';
import { createSmtpMailer } from './mailer';

it('delivers a mail to an SMTP server', async () => {
  const receivedMails = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData: async (stream, _session, done) => {
      receivedMails.push(await simpleParser(stream));
      done();
    },
  });
  const port = await findFreePort();
  await new Promise((resolve) => smtpServer.listen(port, '127.0.0.1', resolve));
  onTestFinished(() => smtpServer.close());
  const mailer = createSmtpMailer({ SMTP_URL: `smtp://127.0.0.1:${port}`, MAIL_FROM: 'login@example.com' });

  await mailer.sendMail({ to: 'ada@example.com', subject: '123456 is your code', text: 'Hello' });

  expect(receivedMails).toMatchObject([
    { subject: '123456 is your code', to: { text: 'ada@example.com' }, from: { text: 'login@example.com' } },
  ]);
});
