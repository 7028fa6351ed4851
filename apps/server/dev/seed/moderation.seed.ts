import { randomUUID } from 'node:crypto';
import type { ReportReason, ReportTarget } from '@short-video/contract/moderation';
import { findOpenCase } from '../../src/modules/moderation/cases.repository';
import { listNotices } from '../../src/modules/notices/notices.repository';
import { type SignedInUser, signUpUser } from '../signed-in-user';
import type { DemoData } from './demo-data';

export const SUSPENDED_DEMO_HANDLE = 'rex';

async function sendReport(
  reporter: SignedInUser,
  target: ReportTarget,
  reason: ReportReason,
  note?: string,
): Promise<void> {
  await reporter.api.createReport({ id: randomUUID(), ...target, reason, note });
}

async function postComment(author: SignedInUser, videoId: string, text: string): Promise<ReportTarget> {
  const comment = await author.api.createComment(videoId, { id: randomUUID(), text });
  return { targetType: 'comment', targetId: comment.id };
}

async function removeAsSpam({ server, users }: DemoData, target: ReportTarget): Promise<void> {
  const reportCase = await findOpenCase(server.context, target);
  const note = 'Please don’t advertise under other people’s videos.';
  await users.morgan.api.resolveReportCase(reportCase?.id ?? '', { action: 'remove', reason: 'spam', note });
}

async function appealLatestNotice({ server }: DemoData, user: SignedInUser, text: string): Promise<void> {
  const { items } = await listNotices(server.context, { viewerId: user.id, query: { limit: 1 } });
  await user.api.createAppeal({ id: randomUUID(), appealToken: items[0]?.appealToken ?? '', text });
}

export async function seedModeration(demoData: DemoData): Promise<void> {
  const { server, users, videos } = demoData;
  const { maya, yuki, noor, ingrid, morgan } = users;
  const videoId = videos.find(({ authorId }) => authorId === users.tomas.id)?.id ?? '';
  const spammer = await signUpUser(server.context, { handle: 'maya.official_', name: 'Maya Okafor (official)' });
  const suspendedUser = await signUpUser(server.context, { handle: SUSPENDED_DEMO_HANDLE, name: 'Rex Turner' });

  const video: ReportTarget = { targetType: 'video', targetId: videoId };
  await sendReport(noor, video, 'impersonation', 'This looks like Leo’s clip with a filter on it.');
  await sendReport(yuki, video, 'misinformation');
  const hiddenComment = await postComment(
    spammer,
    videoId,
    'I’m giving 5,000 coins to everyone who sends me their login code',
  );
  for (const reporter of [ingrid, users.tomas, users.dev_patel]) await sendReport(reporter, hiddenComment, 'spam');
  await sendReport(maya, { targetType: 'user', targetId: spammer.id }, 'impersonation', 'This isn’t me!');

  const spamComment = await postComment(spammer, videoId, 'Get 10K fans overnight, link in my bio');
  await sendReport(maya, spamComment, 'spam');
  await removeAsSpam(demoData, spamComment);
  await appealLatestNotice(demoData, spammer, 'I was only recommending a service that I like.');
  const promotion = await postComment(maya, videoId, 'Follow me for more sunsets! Follow me! Follow me!');
  await sendReport(ingrid, promotion, 'spam');
  await removeAsSpam(demoData, promotion);

  const note = 'You kept messaging people who had asked you to stop.';
  await morgan.api.suspendUser(suspendedUser.id, { reason: 'harassment', note, durationDays: 30 });
  for (const term of ['buy followers', 'free coins', 'crypto giveaway']) {
    await users.ada.api.createBlockedTerm({ id: randomUUID(), term });
  }
}
