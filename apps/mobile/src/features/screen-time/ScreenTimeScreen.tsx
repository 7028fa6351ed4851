import { SCREEN_TIME_OPTIONS_MINUTES } from '@short-video/contract/feed-controls';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useDependencies } from '../../dependencies/app-dependencies';
import { FormScreen } from '../../ui/FormScreen';
import { RadioGroup, SectionHeader } from '../../ui/ListRow';
import { QueryView } from '../../ui/QueryView';
import { SCREEN_TIME_QUERY_KEY, useScreenTimeQuery } from './screen-time-query';

const OPTIONS = SCREEN_TIME_OPTIONS_MINUTES.map((value) => ({
  value,
  label: value === 0 ? 'Off' : `After ${value} minutes`,
}));

export function ScreenTimeScreen(): ReactNode {
  const { api } = useDependencies();
  const queryClient = useQueryClient();
  const query = useScreenTimeQuery();
  const update = useMutation({
    mutationFn: api.updateScreenTime,
    onSuccess: (_result, screenTime) => queryClient.setQueryData(SCREEN_TIME_QUERY_KEY, screenTime),
  });

  return (
    <FormScreen title="Screen time" isEdgeToEdge>
      <SectionHeader title="Remind me to take a break each day" />
      <QueryView query={query}>
        {(screenTime) => (
          <RadioGroup
            options={OPTIONS}
            value={(update.isPending ? update.variables : screenTime).reminderMinutes}
            onChange={(reminderMinutes) => update.mutate({ reminderMinutes })}
          />
        )}
      </QueryView>
    </FormScreen>
  );
}
