import type { UserSummary } from '@short-video/contract/users';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { colors, radii } from './theme';

export function Avatar({ user, size = 44 }: { user: Pick<UserSummary, 'photoUrl'>; size?: number }): ReactNode {
  return (
    <View style={[styles.circle, { width: size, height: size }]}>
      <Icon name="person" size={size / 2} color="textMuted" />
      {user.photoUrl !== null && (
        <Image source={user.photoUrl} recyclingKey={user.photoUrl} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.full,
    backgroundColor: colors.surfaceRaised,
  },
});
