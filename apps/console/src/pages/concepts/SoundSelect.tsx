import { Select } from '@mantine/core';
import { useDebouncedState } from '@mantine/hooks';
import type { Concept } from '@short-video/contract/discovery';
import type { ReactNode } from 'react';
import { SEARCH_DELAY_MS } from '../../ui/SearchInput';
import { useSoundsQuery } from '../sounds/use-sounds-query';

type SelectedSound = Concept['sound'];

export function SoundSelect({
  sound,
  onChange,
}: {
  sound: SelectedSound;
  onChange: (sound: SelectedSound) => void;
}): ReactNode {
  const [search, setSearch] = useDebouncedState('', SEARCH_DELAY_MS);
  // Select reports the label of the selected option as its search text.
  const matches = useSoundsQuery(search === sound?.title ? '' : search.trim()).data ?? [];
  const otherOptions = matches
    .filter(({ id }) => id !== sound?.id)
    .map(({ id, title, owner }) => ({ value: id, label: `${title} · @${owner.handle}` }));
  return (
    <Select
      label="Sound"
      description="Optional."
      searchable
      clearable
      nothingFoundMessage="No sounds match."
      data={sound ? [{ value: sound.id, label: sound.title }, ...otherOptions] : otherOptions}
      filter={({ options }) => options}
      value={sound?.id ?? null}
      onSearchChange={setSearch}
      onChange={(_id, option) => onChange(option && { id: option.value, title: option.label })}
    />
  );
}
