import type { RankingExplanation } from '@short-video/contract/feed-controls';
import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useDependencies } from '../../dependencies/app-dependencies';
import { Button } from '../../ui/Button';
import { FactRow } from '../../ui/FactRow';
import { formatCount } from '../../ui/format';
import { FormSheet } from '../../ui/FormSheet';
import type { IconName } from '../../ui/Icon';
import { QueryView } from '../../ui/QueryView';
import { Text } from '../../ui/Text';

function formatFactor(factor: number): string {
  const magnitude = Math.max(factor, 1 / factor);
  const amount = magnitude < 10 ? magnitude.toFixed(1) : formatCount(Math.min(1e9, Math.round(magnitude)));
  return `${factor < 0.95 ? '÷' : '×'} ${amount}`;
}

function Reason({ icon, text, factor }: { icon: IconName; text: string; factor: number }): ReactNode {
  return (
    <FactRow
      icon={icon}
      title={text}
      accessory={
        <Text variant="label" color={factor > 1 ? 'accent' : 'textMuted'}>
          {formatFactor(factor)}
        </Text>
      }
    />
  );
}

function Reasons({ explanation }: { explanation: RankingExplanation }): ReactNode {
  const { hashtag, hashtagFactor, soundFactor } = explanation;
  return (
    <>
      {hashtag !== null && (
        <Reason
          icon="pricetag-outline"
          text={hashtagFactor > 1 ? `You’re into #${hashtag}` : `You asked for less #${hashtag}`}
          factor={hashtagFactor}
        />
      )}
      {soundFactor !== 1 && (
        <Reason icon="musical-notes-outline" text="How you reacted to its sound before" factor={soundFactor} />
      )}
      <Reason
        icon="people-outline"
        text="How much people watch, like, comment and share it"
        factor={explanation.engagementFactor}
      />
      <Reason icon="time-outline" text="How long ago it was posted" factor={explanation.ageFactor} />
      <Reason icon="hourglass-outline" text="Its length" factor={explanation.durationFactor} />
      {explanation.isUnderexposed && (
        <FactRow icon="sparkles-outline" title="It’s new and few people have seen it, so it gets an extra chance" />
      )}
    </>
  );
}

export function WhyThisVideoSheet(): ReactNode {
  const { videoId } = useLocalSearchParams<{ videoId: string }>();
  const { api } = useDependencies();
  const query = useQuery({ queryKey: ['ranking-explanation', videoId], queryFn: () => api.explainRanking(videoId) });
  return (
    <FormSheet title="Why this video">
      <Text variant="caption" color="textMuted">
        For You multiplies these together and shows the highest results first.
      </Text>
      <QueryView query={query}>{(explanation) => <Reasons explanation={explanation} />}</QueryView>
      <Button label="Manage your interests" variant="secondary" onPress={() => router.replace('/settings/interests')} />
    </FormSheet>
  );
}
