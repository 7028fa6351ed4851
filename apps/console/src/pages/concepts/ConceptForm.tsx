import { Textarea, TextInput } from '@mantine/core';
import { type Concept, conceptFieldsSchema } from '@short-video/contract/discovery';
import { type ReactNode, useState } from 'react';
import { api } from '../../api';
import { createId } from '../../ui/create-id';
import { ModalForm } from '../../ui/ModalForm';
import { useSchemaForm } from '../../ui/use-schema-form';
import { SoundSelect } from './SoundSelect';

type ConceptValues = Pick<Concept, 'title' | 'prompt' | 'hashtag' | 'sound'>;

const EMPTY_VALUES: ConceptValues = { title: '', prompt: '', hashtag: '', sound: null };

/** Edits `concept`, or creates a concept without it. */
export function ConceptForm({ concept }: { concept?: Concept }): ReactNode {
  const [newId] = useState(createId);
  const form = useSchemaForm<ConceptValues>(conceptFieldsSchema.shape, concept ?? EMPTY_VALUES);

  function saveConcept({ title, prompt, hashtag, sound }: ConceptValues): Promise<unknown> {
    const fields = { title, prompt, hashtag, soundId: sound?.id ?? null };
    return concept ? api.replaceConcept(concept.id, fields) : api.createConcept({ id: newId, ...fields });
  }

  return (
    <ModalForm form={form} submitLabel="Save" successMessage="Concept saved" sendRequest={saveConcept}>
      <TextInput label="Title" data-autofocus {...form.getInputProps('title')} />
      <Textarea label="Prompt" description="What should people film?" rows={3} {...form.getInputProps('prompt')} />
      <TextInput label="Hashtag" leftSection="#" {...form.getInputProps('hashtag')} />
      <SoundSelect sound={form.values.sound} onChange={(sound) => form.setFieldValue('sound', sound)} />
    </ModalForm>
  );
}
