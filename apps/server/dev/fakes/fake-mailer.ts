import type { Mail, Mailer } from '../../src/infra/mailer';

export interface FakeMailer extends Mailer {
  sentMails: Mail[];
}

export function createFakeMailer(printLine: (line: string) => void): FakeMailer {
  const sentMails: Mail[] = [];
  return {
    sentMails,
    sendMail: (mail) => {
      sentMails.push(mail);
      printLine(`Mail to ${mail.to}: ${mail.subject} ${/http\S+/.exec(mail.text)?.[0] ?? ''}`);
      return Promise.resolve();
    },
  };
}
