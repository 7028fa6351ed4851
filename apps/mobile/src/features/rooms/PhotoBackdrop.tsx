import type { UserSummary } from '@short-video/contract/users';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../ui/theme';

/** Fills its parent with the user's photo, blurred and dark enough for white text. */
export function PhotoBackdrop({ user }: { user: Pick<UserSummary, 'photoUrl'> }): ReactNode {
  return (
    <View style={styles.backdrop}>
      {user.photoUrl !== null && <Image source={user.photoUrl} blurRadius={40} style={styles.photo} />}
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { ...StyleSheet.absoluteFill, overflow: 'hidden', backgroundColor: colors.surface },
  photo: { ...StyleSheet.absoluteFill, opacity: 0.3 },
});
