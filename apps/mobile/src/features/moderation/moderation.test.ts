import { randomUUID } from 'node:crypto';
import { authRoutes } from '@short-video/contract/auth';
import { blockRoutes } from '@short-video/contract/blocks';
import { ApiError } from '@short-video/contract/errors';
import { feedRoutes } from '@short-video/contract/feed';
import { moderationRoutes } from '@short-video/contract/moderation';
import { staffRoutes } from '@short-video/contract/staff';
import { userRoutes } from '@short-video/contract/users';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { enterText, pressAlertButton, pressControl } from '../../../test/app-driver';
import { buildUser, buildVideo } from '../../../test/builders';
import { mockError, mockList, mockRoute, openScreen } from '../../../test/mock-server';

const author = buildUser({ handle: 'maya', name: 'Maya' });
const video = buildVideo({ author, caption: 'Buy followers' });
const REPORT_PATH = `/sheets/report?targetType=video&targetId=${video.id}&userId=${author.id}`;
const createdAt = new Date().toISOString();

function buildNotice(fields = {}) {
  return {
    id: randomUUID(),
    type: 'content_removed',
    targetType: 'video',
    contentText: 'My caption',
    reason: 'hate',
    note: '',
    suspendedUntil: null,
    appealToken: 'appeal-token',
    appeal: null,
    createdAt,
    ...fields,
  };
}

function getLastBody(responder) {
  return responder.mock.lastCall?.[0].body;
}

describe('the Report sheet', () => {
  let createReport;
  beforeEach(() => {
    mockRoute(userRoutes.getProfile, () => author);
    createReport = mockRoute(moderationRoutes.createReport, ({ body }) => ({
      ...body,
      reporterId: randomUUID(),
      status: 'open',
      createdAt,
    }));
  });

  it('sends the reason and the note', async () => {
    await openScreen(REPORT_PATH);
    await pressControl('Hate speech');
    await enterText('Note (optional)', 'At 0:05');

    await pressControl('Submit report');

    await screen.findByText('Thanks for reporting');
    expect(getLastBody(createReport)).toMatchObject({ targetId: video.id, reason: 'hate', note: 'At 0:05' });
  });

  it('takes the reported video out of the feed', async () => {
    mockList(feedRoutes.getForYouFeed, [video, buildVideo({ caption: 'Next video' })]);
    await openScreen('/');
    await screen.findByText('Buy followers');
    await act(() => router.push(REPORT_PATH));
    await pressControl('Spam or scam');

    await pressControl('Submit report');
    await pressControl('Done');

    await screen.findByText('Next video');
    expect(screen.queryByText('Buy followers')).toBeNull();
  });

  it('offers to block the author', async () => {
    const blockUser = mockRoute(blockRoutes.blockUser);
    await openScreen(REPORT_PATH);
    await pressControl('Spam or scam');
    await pressControl('Submit report');

    await pressControl('Block @maya');
    await pressAlertButton('Block');

    await waitFor(() => expect(blockUser.mock.lastCall?.[0].params).toEqual({ id: author.id }));
  });

  it('keeps the note when the report fails', async () => {
    mockError(moderationRoutes.createReport, 'internal_error');
    await openScreen(REPORT_PATH);
    await pressControl('Spam or scam');
    await enterText('Note (optional)', 'At 0:05');

    await pressControl('Submit report');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Something went wrong/);
    expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('At 0:05');
  });
});

describe('the Review Queue', () => {
  const reportCase = {
    id: randomUUID(),
    targetType: 'video',
    targetId: video.id,
    author,
    evidence: {
      text: 'Buy followers',
      imageUrl: video.coverUrl,
      videoUrl: video.mediaUrl,
      audioUrl: null,
      liveComments: ['Half price'],
    },
    status: 'open',
    reportCount: 1,
    reasons: ['spam'],
    isHidden: false,
    createdAt,
  };
  let resolveCase;

  beforeEach(async () => {
    mockList(staffRoutes.listReportCases, [reportCase]);
    mockRoute(staffRoutes.getReportCase, () => reportCase);
    mockList(staffRoutes.listCaseReports, [
      { id: randomUUID(), reporter: buildUser(), reason: 'spam', note: 'Posted daily', evidence: null, createdAt },
    ]);
    resolveCase = mockRoute(staffRoutes.resolveReportCase, () => void mockList(staffRoutes.listReportCases, []));
    await openScreen('/review-queue', buildUser({ role: 'moderator' }));
    await pressControl(/^Video · @maya/);
  });

  it('shows the evidence and the reports of a case', async () => {
    expect(await screen.findByText('Posted daily')).toBeOnTheScreen();
    expect(screen.getByLabelText('Reported recording')).toBeOnTheScreen();
  });

  it('shows the live comments in the evidence', async () => {
    expect(await screen.findByText('Half price')).toBeOnTheScreen();
  });

  it('dismisses a case', async () => {
    await pressControl('Dismiss');

    await screen.findByText('All clear');
    expect(getLastBody(resolveCase)).toEqual({ action: 'dismiss' });
  });

  it('removes content with another reason and a note', async () => {
    await pressControl('Remove');
    await pressControl('Change reason');
    await pressControl('Hate speech');
    await enterText('Note to the user (optional)', 'Rule 2');

    await pressControl('Remove content');

    await screen.findByText('All clear');
    expect(getLastBody(resolveCase)).toEqual({ action: 'remove', reason: 'hate', note: 'Rule 2' });
  });

  it('suspends the author for a period', async () => {
    await pressControl('Suspend');
    await pressControl('7 days');

    await pressControl('Suspend and remove content');

    await screen.findByText('All clear');
    expect(getLastBody(resolveCase)).toMatchObject({ action: 'suspend', reason: 'spam', durationDays: 7 });
  });

  it('returns to the queue when another moderator has acted first', async () => {
    mockError(staffRoutes.resolveReportCase, 'already_resolved');
    mockList(staffRoutes.listReportCases, []);

    await pressControl('Dismiss');

    await screen.findByText(/Another moderator/);
    expect(await screen.findByText('All clear')).toBeOnTheScreen();
  });
});

describe('appeals', () => {
  async function sendAppeal() {
    await enterText('Why is this a mistake?', 'It was satire');
    await pressControl('Send appeal');
    await screen.findByText('Your appeal is being reviewed');
  }

  it('lets an author appeal a removal once', async () => {
    const notice = buildNotice();
    mockList(moderationRoutes.listNotices, [notice]);
    mockRoute(moderationRoutes.createAppeal, () => void (notice.appeal = { status: 'pending', response: '' }));
    await openScreen('/notices');
    await screen.findByText('Your video was removed');

    await pressControl('Appeal');
    await sendAppeal();

    expect(screen.queryByRole('button', { name: 'Appeal' })).toBeNull();
  });

  it('lets a suspended user read the reason and appeal at sign-in', async () => {
    const createAppeal = mockRoute(moderationRoutes.createAppeal);
    mockRoute(authRoutes.createSession, () => {
      throw new ApiError('account_suspended', 'mocked error', buildNotice({ type: 'account_suspended' }));
    });
    await openScreen('/code?email=ada@example.com', null);
    await enterText('6-digit code', '123456');
    await screen.findByText(/Reason: Hate speech/);

    await sendAppeal();

    expect(getLastBody(createAppeal)).toMatchObject({ appealToken: 'appeal-token', text: 'It was satire' });
  });
});
