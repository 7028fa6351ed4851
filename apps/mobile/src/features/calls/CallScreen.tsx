import type { Call } from '@short-video/contract/calls';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useDependencies } from '../../dependencies/app-dependencies';
import { Button } from '../../ui/Button';
import { formatDuration } from '../../ui/format';
import { goBack } from '../../ui/go-back';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { callQueryKeys, isCallOpen } from './call-queries';
import { CallLayout } from './CallLayout';
import { OpenCall } from './OpenCall';

function describeOutcome({ status, endedAt, durationSec }: Call): string {
  if (status === 'declined') return 'Call declined';
  if (status === 'missed') return 'No answer';
  return endedAt === null ? 'Call ended' : `Call ended · ${formatDuration(durationSec)}`;
}

export function CallScreen(): ReactNode {
  const { id, kind } = useLocalSearchParams<{ id: string; kind?: string }>();
  const { api } = useDependencies();
  const query = useQuery({ queryKey: callQueryKeys.byId(id), queryFn: () => api.getCall(id) });
  const call = query.data;

  if (!call) {
    return (
      <Screen title="Call">
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }
  if (isCallOpen(call)) return <OpenCall call={call} hasVideo={kind === 'video' && call.kind === 'video'} />;
  return (
    <CallLayout peer={call.peer} status={describeOutcome(call)}>
      <Button label="Done" variant="secondary" onPress={goBack} />
    </CallLayout>
  );
}
