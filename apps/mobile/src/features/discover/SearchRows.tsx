import type { Creator, HashtagDetails } from '@short-video/contract/discovery';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { formatQuantity } from '../../ui/format';
import { ItemRow } from '../../ui/ItemRow';
import { UserRow } from '../../ui/UserRow';
import { FollowButton } from '../profile/FollowButton';
import { CoverThumbnail } from './CoverThumbnail';

export function CreatorRow({ creator }: { creator: Creator }): ReactNode {
  const subtitle = `@${creator.handle} · ${formatQuantity(creator.followerCount, 'follower')}`;
  return <UserRow user={creator} subtitle={subtitle} accessory={<FollowButton user={creator} />} />;
}

export function openHashtag(name: string): void {
  router.push({ pathname: '/hashtags/[name]', params: { name } });
}

export function HashtagRow({ hashtag }: { hashtag: HashtagDetails }): ReactNode {
  return (
    <ItemRow
      accessibilityLabel={`#${hashtag.name}`}
      title={`#${hashtag.name}`}
      subtitle={formatQuantity(hashtag.videoCount, 'video')}
      picture={<CoverThumbnail url={hashtag.coverUrl} symbol="#" />}
      onPress={() => openHashtag(hashtag.name)}
    />
  );
}
