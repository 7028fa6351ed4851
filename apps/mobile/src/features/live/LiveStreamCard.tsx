import type { LiveStream } from '@short-video/contract/live';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Avatar } from '../../ui/Avatar';
import { Text } from '../../ui/Text';
import { radii, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { UserName } from '../../ui/UserName';
import { PhotoBackdrop } from '../rooms/PhotoBackdrop';
import { ViewerCount } from './ViewerCount';

export function LiveStreamCard({ stream, style }: { stream: LiveStream; style: StyleProp<ViewStyle> }): ReactNode {
  const { host, title } = stream;
  return (
    <Touchable
      aria-label={`${host.name} is live: ${title}`}
      onPress={() => router.push(`/live/${stream.id}`)}
      style={[styles.card, style]}
    >
      <PhotoBackdrop user={host} />
      <ViewerCount count={stream.viewerCount} />
      <View style={styles.avatar}>
        <Avatar user={host} size={72} />
      </View>
      <Text variant="label" numberOfLines={2} isOverVideo>
        {title}
      </Text>
      <UserName user={host} variant="caption" isOverVideo />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { aspectRatio: 3 / 4, padding: spacing.sm, overflow: 'hidden', borderRadius: radii.md },
  avatar: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
