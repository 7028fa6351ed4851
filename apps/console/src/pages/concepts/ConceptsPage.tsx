import { Button } from '@mantine/core';
import type { Concept } from '@short-video/contract/discovery';
import type { ReactNode } from 'react';
import { api } from '../../api';
import { ActionButton } from '../../ui/ActionButton';
import { openFormModal } from '../../ui/ModalForm';
import { Page } from '../../ui/Page';
import { PagedTable } from '../../ui/PagedTable';
import { usePagedQuery } from '../../ui/use-paged-query';
import { UserText } from '../../ui/UserText';
import { ConceptForm } from './ConceptForm';

function renderActions(concept: Concept): ReactNode {
  return (
    <>
      <Button variant="default" onClick={() => openFormModal('Edit concept', <ConceptForm concept={concept} />)}>
        Edit
      </Button>
      <ActionButton
        label="Delete"
        isDestructive
        confirmation={{ title: `Delete “${concept.title}”?`, message: 'Videos made from it stay up.' }}
        successMessage="Concept deleted"
        sendRequest={() => api.deleteConcept(concept.id)}
      />
    </>
  );
}

export function ConceptsPage(): ReactNode {
  const conceptsQuery = usePagedQuery(['concepts'], (cursor) => api.listConcepts({ cursor }));
  return (
    <Page
      title="Concepts"
      description="Video ideas that appear in Discover."
      controls={<Button onClick={() => openFormModal('New concept', <ConceptForm />)}>New concept</Button>}
    >
      <PagedTable
        query={conceptsQuery}
        emptyMessage="No concepts yet. Add one to give people something to film."
        columns={{
          Title: ({ title }) => <UserText text={title} />,
          Prompt: ({ prompt }) => <UserText text={prompt} />,
          Hashtag: ({ hashtag }) => <UserText text={`#${hashtag}`} />,
          Sound: ({ sound }) => <UserText text={sound?.title ?? ''} />,
        }}
        renderActions={renderActions}
      />
    </Page>
  );
}
