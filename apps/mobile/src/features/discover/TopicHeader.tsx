import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { ScreenFooter } from '../../ui/ScreenFooter';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';

export const TOPIC_COVER_SIZE = 96;

interface TopicHeaderProps extends PropsWithChildren {
  cover: ReactNode;
  title: string;
  subtitle: string;
}

/** The top of the Hashtag and Sound pages. */
export function TopicHeader({ cover, title, subtitle, children }: TopicHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      {cover}
      <View style={styles.details}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text color="textMuted">{subtitle}</Text>
        {children}
      </View>
    </View>
  );
}

/** The button under the grid of a Hashtag or Sound page, which opens the Studio. */
export function TopicAction({
  label,
  studioParams,
}: {
  label: string;
  studioParams: { soundId?: string; hashtag?: string };
}): ReactNode {
  const openStudio = (): void => router.push({ pathname: '/create', params: studioParams });
  return (
    <ScreenFooter>
      <Button label={label} icon="videocam" onPress={openStudio} />
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm },
  details: { flex: 1 },
});
