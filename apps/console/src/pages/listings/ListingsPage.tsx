import { Anchor, Avatar, Group, SegmentedControl, Text } from '@mantine/core';
import type { Listing } from '@short-video/contract/shop';
import { type ReactNode, useState } from 'react';
import { api } from '../../api';
import { ActionButton } from '../../ui/ActionButton';
import { toOptions } from '../../ui/format';
import { Page } from '../../ui/Page';
import { PagedTable } from '../../ui/PagedTable';
import { usePagedQuery } from '../../ui/use-paged-query';
import { UserLink } from '../../ui/UserLink';
import { UserText } from '../../ui/UserText';

const FILTER_LABELS = { all: 'All', featured: 'Featured' };

function renderProduct({ imageUrl, title, priceText }: Listing): ReactNode {
  return (
    <Group gap="sm" wrap="nowrap">
      <Avatar src={imageUrl} size={56} radius="sm" aria-hidden />
      <div>
        <UserText text={title} />
        <Text size="xs" c="dimmed">
          {priceText}
        </Text>
      </div>
    </Group>
  );
}

function renderActions({ id, isFeatured }: Listing): ReactNode {
  return isFeatured ? (
    <ActionButton
      label="Stop featuring"
      isDestructive
      successMessage="Listing no longer featured"
      sendRequest={() => api.unfeatureListing(id)}
    />
  ) : (
    <ActionButton label="Feature" successMessage="Listing featured" sendRequest={() => api.featureListing(id)} />
  );
}

export function ListingsPage(): ReactNode {
  const [filter, setFilter] = useState<keyof typeof FILTER_LABELS>('all');
  const listingsQuery = usePagedQuery(['listings', filter], (cursor) => api.listStaffListings({ filter, cursor }));
  return (
    <Page
      title="Listings"
      description="Featured listings appear in the Shop."
      controls={<SegmentedControl data={toOptions(FILTER_LABELS)} value={filter} onChange={setFilter} />}
    >
      <PagedTable
        query={listingsQuery}
        emptyMessage="No listings here."
        columns={{
          Product: renderProduct,
          Seller: ({ seller }) => <UserLink user={seller} />,
          Link: ({ externalUrl, domain }) => (
            <Anchor href={externalUrl} target="_blank" rel="noreferrer" size="sm">
              {domain}
            </Anchor>
          ),
        }}
        renderActions={renderActions}
      />
    </Page>
  );
}
