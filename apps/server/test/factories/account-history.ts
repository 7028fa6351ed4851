import { randomUUID } from 'node:crypto';
import { postClip, uploadBytes } from '../../dev/signed-in-user';
import { updateUser } from '../../src/modules/users/users.repository';
import { server } from '../current-server';
import { createClip, createImage } from './clips';
import { postComment } from './comments';
import { createLiveStream, visitStream } from './live';
import { createConversation, registerPushToken, sendContent, sendText } from './messaging';
import { sendReport } from './moderation';
import { waitForJobs } from './server-state';
import { createStoredTrack } from './sounds';
import { createPublishedStory } from './stories';
import { insertSubscription } from './subscriptions';
import { createTeen, createUser } from './users';
import { buyCoins, sendGift } from './wallet';

async function uploadImage({ api }) {
  return uploadBytes(api, 'image', await createImage({ size: '64x64' }));
}

async function createContent(author) {
  const video = await postClip(author.api, await createClip(), { caption: 'Sunrise #morning' });
  const story = await createPublishedStory({ author });
  const comment = await postComment(author, video);
  return { video, story, comment };
}

async function interactWith(actor, owner, { video, story, comment }) {
  const { api } = actor;
  await api.recordView(video.id, 3000);
  await api.likeVideo(video.id);
  await api.saveVideo(video.id);
  await api.recordShare(video.id);
  await api.recordStoryView(story.id);
  await api.likeComment(comment.id);
  await postComment(actor, video, { parentId: comment.id });
  await api.dismissVideo(video.id);

  await sendText(actor, owner, 'See you at noon');
  const uploadId = await uploadBytes(api, 'audio', await createClip());
  const voiceMessage = await sendContent(actor, owner, { type: 'voice', uploadId, waveform: [0.5] });
  const call = await api.startCall({ id: randomUUID(), calleeId: owner.id, kind: 'voice' });
  await api.endCall(call.id);
  const stream = await createLiveStream({ host: owner });
  await visitStream(actor, stream.id, { comments: ['Hello'] });
  await owner.api.endLiveStream(stream.id);

  await buyCoins(actor, 2500);
  await sendGift(actor, owner, { giftId: 'rocket' });
  await sendGift(actor, owner, { giftId: 'rocket' });
  await insertSubscription(actor, owner);
  await sendReport(owner, { targetType: 'message', targetId: voiceMessage.id });
  await sendReport(actor, { targetType: 'user', targetId: owner.id });
}

async function useOwnFeatures(user) {
  const { api } = user;
  await api.updateMe({ photoUploadId: await uploadImage(user), privacy: { followerApproval: true } });
  await api.createUpload({ id: randomUUID(), mediaType: 'video', byteCount: 1000 });
  await createStoredTrack({ owner: user });
  await api.createBadgeRequest({ id: randomUUID(), reason: 'I am a public figure' });
  await api.disableNotificationType('like');
  await registerPushToken(user);
  await api.muteTerm('spoilers');
  await api.clearWatchHistory();
  await api.requestPayout({ id: randomUUID(), coins: 1000, payeeDetails: user.email });
  const listing = { title: 'Mug', priceText: '$9', externalUrl: 'https://example.com' };
  await api.createListing({ id: randomUUID(), imageUploadId: await uploadImage(user), ...listing });
  await api.requestLoginCode(user.email);
}

async function addOtherRelations(user) {
  const [teen, requester, unrelatedUser] = await Promise.all([createTeen(), createUser(), createUser()]);
  await user.api.followUser(teen.id);
  await requester.api.followUser(user.id);
  await createConversation(requester, user);
  await user.api.blockUser(unrelatedUser.id);
  await (await createUser()).api.blockUser(user.id);

  await (await createUser({ role: 'admin' })).api.setUserRole(user.id, 'moderator');
  await user.api.suspendUser(unrelatedUser.id, { reason: 'spam', durationDays: 1 });
  await updateUser(server.context, user.id, { role: user.role });
}

async function dismissReportsOn(author) {
  const { api } = await createUser({ role: 'moderator' });
  const { items } = await api.listUserReportCases(author.id);
  await api.resolveReportCase(items[0].id, { action: 'dismiss' });
}

/** A user who has used every feature, with `peer` as the other party, and so has a row in every table of users. */
export async function createUserWithHistory(params = {}) {
  const [user, peer] = await Promise.all([createUser({ role: 'business', ...params }), createUser()]);
  await user.api.followUser(peer.id);
  await peer.api.followUser(user.id);
  const [content, peerContent] = await Promise.all([createContent(user), createContent(peer)]);

  await interactWith(user, peer, peerContent);
  await interactWith(peer, user, content);
  await useOwnFeatures(user);
  await addOtherRelations(user);
  await dismissReportsOn(peer);
  await user.api.requestExport(randomUUID());
  await waitForJobs();
  return { user, content, peer, peerContent };
}
