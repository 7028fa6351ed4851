import type { Profile } from '@short-video/contract/users';
import { router } from 'expo-router';
import { openBrowserAsync } from 'expo-web-browser';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../ui/format';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { showErrorToast } from '../../ui/Toast';
import { Touchable } from '../../ui/Touchable';
import { UserName } from '../../ui/UserName';
import { ProfileAvatar } from './ProfileAvatar';

function ProfileCount({ label, count, href }: { label: string; count: number; href?: string }): ReactNode {
  const containerProps = { 'aria-label': `${count} ${label}`, style: styles.count };
  const content = (
    <>
      <Text variant="title">{formatCount(count)}</Text>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
    </>
  );
  return href ? (
    <Touchable {...containerProps} onPress={() => router.push(href)}>
      {content}
    </Touchable>
  ) : (
    <View {...containerProps} accessible>
      {content}
    </View>
  );
}

function ProfileLink({ url }: { url: string }): ReactNode {
  const label = url.replace(/^https?:\/\/|\/$/g, '');
  return (
    <Touchable
      role="link"
      aria-label={label}
      onPress={() => void openBrowserAsync(url).catch(showErrorToast)}
      style={styles.link}
    >
      <Icon name="link" size={16} color="accent" />
      <Text variant="caption" color="accent" numberOfLines={1} style={styles.linkLabel}>
        {label}
      </Text>
    </Touchable>
  );
}

/** `children` are the buttons. */
export function ProfileHeader({ profile, children }: PropsWithChildren<{ profile: Profile }>): ReactNode {
  const { id, counts, bio, links } = profile;
  return (
    <View style={styles.header}>
      <ProfileAvatar user={profile} />
      <View style={styles.names}>
        <UserName user={profile} variant="title" isCentered numberOfLines={2} />
        {profile.isBusiness && (
          <Text variant="caption" color="textMuted">
            Business account
          </Text>
        )}
      </View>
      <View style={styles.row}>
        <ProfileCount label="Following" count={counts.following} href={`/users/${id}/followers?list=following`} />
        <ProfileCount label="Followers" count={counts.followers} href={`/users/${id}/followers`} />
        <ProfileCount label="Likes" count={counts.likes} />
      </View>
      <View style={styles.row}>{children}</View>
      {bio !== '' && <Text isCentered>{bio}</Text>}
      {links.length > 0 && (
        <View style={[styles.row, styles.links]}>
          {links.map((url, index) => (
            <ProfileLink key={index} url={url} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  names: { alignSelf: 'stretch', alignItems: 'center' },
  row: { alignSelf: 'stretch', flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
  count: { minWidth: 84, alignItems: 'center' },
  links: { marginVertical: -spacing.md, rowGap: 0, columnGap: spacing.md },
  link: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  linkLabel: { flexShrink: 1, fontWeight: '600' },
});
