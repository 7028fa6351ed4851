import { Box } from '@mantine/core';
import { type ReactNode, useState } from 'react';
import { api } from '../../api';
import { ActionButton } from '../../ui/ActionButton';
import { Page } from '../../ui/Page';
import { PagedTable } from '../../ui/PagedTable';
import { SearchInput } from '../../ui/SearchInput';
import { UserLink } from '../../ui/UserLink';
import { UserText } from '../../ui/UserText';
import { useSoundsQuery } from './use-sounds-query';

export function SoundsPage(): ReactNode {
  const [search, setSearch] = useState('');
  const soundsQuery = useSoundsQuery(search);
  return (
    <Page
      title="Sounds"
      description="Trending sounds. Search to find any other."
      controls={<SearchInput label="Search sounds" onSearch={setSearch} />}
    >
      <PagedTable
        query={soundsQuery}
        emptyMessage="No sounds match."
        columns={{
          Title: ({ title }) => <UserText text={title} />,
          Owner: ({ owner }) => <UserLink user={owner} />,
          Videos: ({ useCount }) => useCount.toLocaleString(),
          Listen: ({ title, audioUrl }) => (
            <Box component="audio" aria-label={title} src={audioUrl} controls preload="none" display="block" h={36} />
          ),
        }}
        renderActions={({ id, title }) => (
          <ActionButton
            label="Remove"
            isDestructive
            confirmation={{
              title: `Remove “${title}”?`,
              message: 'No one will be able to use it in a new video. Its owner can appeal.',
            }}
            successMessage="Sound removed"
            sendRequest={() => api.removeSound(id)}
          />
        )}
      />
    </Page>
  );
}
