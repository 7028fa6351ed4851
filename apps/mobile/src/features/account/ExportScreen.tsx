import { EXPORT_LIFETIME_DAY_COUNT, MIN_EXPORT_INTERVAL_HOUR_COUNT } from '@short-video/contract/account';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { FactRow } from '../../ui/FactRow';
import { FormScreen } from '../../ui/FormScreen';
import { QueryView } from '../../ui/QueryView';
import { ExportStatusCard } from './ExportStatusCard';
import { useDataExport } from './use-data-export';

const FACTS = [
  {
    icon: 'film-outline',
    title: 'What you made',
    description: 'Your videos, stories, sounds, photos and voice messages.',
  },
  {
    icon: 'document-text-outline',
    title: 'Your profile and activity',
    description: 'Settings, comments, likes, follows, chats, watch history and purchases.',
  },
  {
    icon: 'archive-outline',
    title: 'All in one zip file',
    description: `You can download it for ${EXPORT_LIFETIME_DAY_COUNT} days. Keep it somewhere private.`,
  },
] as const;

function ExportActions({ query, request, download }: ReturnType<typeof useDataExport>): ReactNode {
  if (!query.data) return null;
  const { dataExport } = query.data;
  if (!dataExport) return <Button label="Request my data" isLoading={request.isPending} onPress={request.mutate} />;

  const canRequestAgain = dayjs().diff(dataExport.createdAt, 'hour') >= MIN_EXPORT_INTERVAL_HOUR_COUNT;
  return (
    <>
      {canRequestAgain && (
        <Button label="Request a newer copy" variant="plain" isLoading={request.isPending} onPress={request.mutate} />
      )}
      <Button
        label="Download"
        icon="download-outline"
        isDisabled={dataExport.status !== 'ready'}
        isLoading={download.isPending}
        onPress={download.mutate}
      />
    </>
  );
}

export function ExportScreen(): ReactNode {
  const exportState = useDataExport();
  return (
    <FormScreen title="Your data" footer={<ExportActions {...exportState} />}>
      <QueryView query={exportState.query}>
        {({ dataExport }) => (
          <>
            {FACTS.map((fact) => (
              <FactRow key={fact.title} {...fact} />
            ))}
            {dataExport && <ExportStatusCard dataExport={dataExport} />}
          </>
        )}
      </QueryView>
    </FormScreen>
  );
}
