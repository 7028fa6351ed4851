import type { Notification } from '@short-video/contract/notifications';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../ui/Avatar';
import { formatAge } from '../../ui/format';
import { Icon } from '../../ui/Icon';
import { SymbolCircle } from '../../ui/ItemRow';
import { Text } from '../../ui/Text';
import { colors, radii, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

const AVATAR_SIZE = 48;

interface NotificationRowProps {
  notification: Notification;
  hasUnreadMark?: boolean;
  onPress: () => void;
}

export function NotificationRow({ notification, hasUnreadMark, onPress }: NotificationRowProps): ReactNode {
  const { actor, text, coverUrl, createdAt } = notification;
  const title = actor?.name ?? 'Account notice';
  return (
    <Touchable aria-label={`${title} ${text}`} onPress={onPress} style={styles.row}>
      {hasUnreadMark && <View style={styles.unreadMark} />}
      {actor ? (
        <Avatar user={actor} size={AVATAR_SIZE} />
      ) : (
        <SymbolCircle>
          <Icon name="shield-checkmark" color="accent" />
        </SymbolCircle>
      )}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text variant="label" numberOfLines={1} style={styles.title}>
            {title}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatAge(createdAt)}
          </Text>
        </View>
        <Text color="textMuted" numberOfLines={2}>
          {text}
        </Text>
      </View>
      {coverUrl !== null && <Image source={coverUrl} style={styles.cover} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    gap: spacing.md,
  },
  unreadMark: { position: 'absolute', left: 5, width: 6, height: 6, borderRadius: 3, backgroundColor: colors.accent },
  texts: { flex: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flexShrink: 1 },
  cover: { width: 40, height: 52, borderRadius: radii.sm, backgroundColor: colors.surface },
});
