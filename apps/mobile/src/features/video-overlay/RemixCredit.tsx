import type { Video } from '@short-video/contract/videos';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { formatRemixCredit, REMIX_OPTIONS } from '../studio/remix/remix-options';
import { FooterLink } from './FooterLink';

export function RemixCredit({ remix: { type, source } }: { remix: NonNullable<Video['remix']> }): ReactNode {
  if (!source) {
    return (
      <Text variant="caption" isOverVideo style={styles.notice}>
        Hidden, because the original video isn’t available
      </Text>
    );
  }
  return (
    <FooterLink
      icon={REMIX_OPTIONS[type].icon}
      label={formatRemixCredit(type, source.authorHandle)}
      onPress={() => router.push(`/videos/${source.id}`)}
    />
  );
}

const styles = StyleSheet.create({ notice: { flexShrink: 1, paddingVertical: spacing.sm } });
