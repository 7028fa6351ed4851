import { randomUUID } from 'node:crypto';
import { blockRoutes } from '@short-video/contract/blocks';
import { commentRoutes } from '@short-video/contract/comments';
import { userRoutes } from '@short-video/contract/users';
import { videoRoutes } from '@short-video/contract/videos';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Alert } from 'react-native';
import { enterText, pressAlertButton, pressControl } from '../../../test/app-driver';
import { buildUser, buildVideo } from '../../../test/builders';
import { mockError, mockList, mockRoute, openScreen } from '../../../test/mock-server';

const me = buildUser();
const videoId = randomUUID();

function buildComment({ author = buildUser({ handle: 'leo', name: 'Leo' }), ...fields } = {}) {
  return {
    id: randomUUID(),
    videoId,
    parentId: null,
    authorId: author.id,
    author,
    isSubscriber: false,
    text: 'Lovely',
    status: 'visible',
    counts: { likes: 0, replies: 0 },
    isLiked: false,
    isPinned: false,
    createdAt: new Date().toISOString(),
    ...fields,
  };
}

async function openComments(comments = [], videoFields = {}) {
  const video = buildVideo({ id: videoId, ...videoFields });
  mockRoute(videoRoutes.getVideo, () => video);
  mockList(commentRoutes.listComments, comments);
  await openScreen(`/sheets/comments?videoId=${videoId}`, me);
}

const mockCreation = () => mockRoute(commentRoutes.createComment, ({ body }) => buildComment({ author: me, ...body }));

async function postComment(text: string) {
  await enterText('Add a comment', text);
  await pressControl('Post comment');
}

async function openCommentMenu() {
  await fireEvent(await screen.findByText('Lovely'), 'longPress');
}

describe('posting', () => {
  it('shows the new comment and counts it', async () => {
    mockCreation();
    await openComments();
    await screen.findByText('No comments yet');

    await postComment('First!');

    expect(await screen.findByText('First!')).toBeOnTheScreen();
    expect(await screen.findByRole('heading', { name: '1 comment' })).toBeOnTheScreen();
  });

  it('sends the same id and text again after a failure', async () => {
    const failedCreation = mockError(commentRoutes.createComment, 'internal_error');
    await openComments();
    await postComment('First!');
    await screen.findByText('Something went wrong. Try again.');
    const creation = mockCreation();

    await pressControl('Post comment');

    await waitFor(() => expect(creation.mock.calls).toEqual(failedCreation.mock.calls));
  });

  it('refuses 301 characters', async () => {
    await openComments();

    await enterText('Add a comment', 'a'.repeat(301));

    expect(screen.getByRole('alert')).toHaveTextContent('Use 300 characters or fewer');
    expect(screen.getByRole('button', { name: 'Post comment' })).toBeDisabled();
  });

  it('sends a reply with the id of its parent', async () => {
    const parent = buildComment();
    const creation = mockCreation();
    await openComments([parent]);

    await pressControl('Reply to Leo');
    await postComment('Agreed');

    await waitFor(() => expect(creation.mock.lastCall?.[0].body).toMatchObject({ parentId: parent.id }));
  });

  it('completes a mention', async () => {
    mockList(userRoutes.suggestMentions, [buildUser({ handle: 'noor' })]);
    await openComments();
    await enterText('Add a comment', 'Ask @no');

    await pressControl('Mention @noor');

    expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('Ask @noor ');
  });

  it('asks before closing discards typed text', async () => {
    await openComments();
    await enterText('Add a comment', 'Half a thought');

    await pressControl('Close');

    await waitFor(() => expect(jest.mocked(Alert.alert).mock.lastCall?.[0]).toBe('Discard your changes?'));
  });

  it('has no input while comments are off', async () => {
    await openComments([], { commentsOn: false });

    await screen.findByText('Comments are turned off for this video.');

    expect(screen.queryByLabelText('Add a comment')).toBeNull();
  });
});

describe('a comment', () => {
  it('expands its replies', async () => {
    const parent = buildComment({ counts: { likes: 0, replies: 1 } });
    mockList(commentRoutes.listReplies, [buildComment({ text: 'Agreed', parentId: parent.id })]);
    await openComments([parent]);

    await pressControl('View 1 reply');

    expect(await screen.findByText('Agreed')).toBeOnTheScreen();
  });

  it('is liked before the response arrives', async () => {
    let sendResponse;
    const response = new Promise((resolve) => (sendResponse = resolve));
    mockRoute(commentRoutes.likeComment, () => response);
    await openComments([buildComment()]);

    await pressControl('Like comment');

    expect(await screen.findByRole('button', { name: 'Like comment', selected: true })).toHaveAccessibilityValue({
      text: '1',
    });
    sendResponse();
  });

  it('is deleted by its author after a long press', async () => {
    mockRoute(commentRoutes.deleteComment);
    await openComments([buildComment({ author: me })]);

    await openCommentMenu();
    await pressControl('Delete');
    await pressAlertButton('Delete');

    expect(await screen.findByText('No comments yet')).toBeOnTheScreen();
  });

  it('offers another viewer Report, and neither Delete nor Pin', async () => {
    await openComments([buildComment()]);

    await openCommentMenu();

    expect(await screen.findByRole('button', { name: 'Report' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Delete|Pin/ })).toBeNull();
  });

  it('is pinned by the video’s author', async () => {
    const comment = buildComment();
    mockRoute(commentRoutes.pinComment, () => (comment.isPinned = true));
    await openComments([comment], { author: me });

    await openCommentMenu();
    await pressControl('Pin');

    expect(await screen.findByText('Pinned')).toBeOnTheScreen();
  });

  it('offers to block its author', async () => {
    const comment = buildComment();
    const blockUser = mockRoute(blockRoutes.blockUser);
    await openComments([comment]);

    await openCommentMenu();
    await pressControl('Block');
    await pressAlertButton('Block');

    await waitFor(() => expect(blockUser.mock.lastCall?.[0].params).toEqual({ id: comment.authorId }));
  });
});
