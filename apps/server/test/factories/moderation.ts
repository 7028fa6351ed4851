import { randomUUID } from 'node:crypto';
import type { SessionOptions } from '@short-video/contract/auth';
import type { NewReport, ReportTarget, ReportTargetType } from '@short-video/contract/moderation';
import type { SignedInUser } from '../../dev/signed-in-user';
import { findOpenCase } from '../../src/modules/moderation/cases.repository';
import { server } from '../current-server';
import { createLiveStream } from './live';
import { sendText } from './messaging';
import { createListing } from './shop';
import { createPublishedStory } from './stories';
import { createAnonymousApi, createUser, readLoginMail } from './users';
import { createPublishedVideo } from './videos';

const targetFactories = {
  video: ({ author, text }) => createPublishedVideo({ author, caption: text }),
  comment: async ({ author, text }) =>
    author.api.createComment((await createPublishedVideo()).id, { id: randomUUID(), text }),
  user: ({ author, text }) => author.api.updateMe({ bio: text }),
  stream: ({ author, text }) => createLiveStream({ host: author, title: text }),
  message: ({ author, reporter, text }) => sendText(author, reporter, text),
  listing: ({ author, text }) => createListing(author, { title: text }),
  story: ({ author }) => createPublishedStory({ author }),
};

/** Creates an author, something of theirs that contains `text`, and a reporter who can see it. */
export async function createReportTarget(targetType: ReportTargetType = 'video', text = 'Buy followers') {
  const [author, reporter] = await Promise.all([createUser({ role: 'business' }), createUser()]);
  const content = await targetFactories[targetType]({ author, reporter, text });
  return { author, reporter, content, target: { targetType, targetId: content.id } };
}

export function sendReport(reporter: SignedInUser, target: ReportTarget, fields: Partial<NewReport> = {}) {
  return reporter.api.createReport({ id: randomUUID(), reason: 'spam', ...target, ...fields });
}

export function sendReports(target: ReportTarget, reporterCount: number) {
  return Promise.all(Array.from({ length: reporterCount }, async () => sendReport(await createUser(), target)));
}

/** A target with one open report. */
export async function createReportCase({ targetType, text, ...fields }: Partial<NewReport> & { text?: string } = {}) {
  const parts = await createReportTarget(targetType, text);
  await sendReport(parts.reporter, parts.target, fields);
  return { ...parts, caseId: (await findOpenCase(server.context, parts.target)).id };
}

/** A video that `moderator` has removed, with its author's pending appeal. */
export async function createRemovalAppeal(moderator: SignedInUser, text = 'It was a parody') {
  const parts = await createReportCase();
  await moderator.api.resolveReportCase(parts.caseId, { action: 'remove', reason: 'spam' });
  const { items } = await parts.author.api.listNotices();
  const appeal = { id: randomUUID(), appealToken: items[0].appealToken, text };
  await parts.author.api.createAppeal(appeal);
  return { ...parts, appeal };
}

/** Requests a login code and redeems it. */
export async function attemptSignIn({ email }: { email: string }, options: SessionOptions = {}) {
  const api = createAnonymousApi();
  await api.requestLoginCode(email);
  return api.createSession({ email, code: readLoginMail(email).code, ...options });
}
