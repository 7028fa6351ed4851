import { Button, Group, TextInput } from '@mantine/core';
import { termSchema } from '@short-video/contract/blocked-terms';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { api } from '../../api';
import { ActionButton } from '../../ui/ActionButton';
import { createId } from '../../ui/create-id';
import { Page } from '../../ui/Page';
import { PagedTable } from '../../ui/PagedTable';
import { RelativeTime } from '../../ui/RelativeTime';
import { usePagedQuery } from '../../ui/use-paged-query';
import { useSchemaForm } from '../../ui/use-schema-form';

function TermForm(): ReactNode {
  const form = useSchemaForm({ term: termSchema }, { term: '' });
  const creation = useMutation({
    mutationFn: (term: string) => api.createBlockedTerm({ id: createId(), term }),
    onSuccess: () => form.reset(),
    meta: { successMessage: 'Term blocked' },
  });
  return (
    <form onSubmit={form.onSubmit(({ term }) => creation.mutate(term))}>
      <Group gap="xs" align="flex-start">
        <TextInput aria-label="Word or phrase" placeholder="Word or phrase" {...form.getInputProps('term')} />
        <Button type="submit" loading={creation.isPending}>
          Block term
        </Button>
      </Group>
    </form>
  );
}

export function BlockedTermsPage(): ReactNode {
  const termsQuery = usePagedQuery(['blocked-terms'], (cursor) => api.listBlockedTerms({ cursor }));
  return (
    <Page
      title="Blocked terms"
      description="Refused as whole words in new usernames, names, captions and comments, in any case or accent."
      controls={<TermForm />}
    >
      <PagedTable
        query={termsQuery}
        emptyMessage="No terms are blocked. Add one above."
        columns={{ Term: ({ term }) => term, Added: ({ createdAt }) => <RelativeTime time={createdAt} /> }}
        renderActions={({ id }) => (
          <ActionButton label="Unblock" successMessage="Term unblocked" sendRequest={() => api.deleteBlockedTerm(id)} />
        )}
      />
    </Page>
  );
}
