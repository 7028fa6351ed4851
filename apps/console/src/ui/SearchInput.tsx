import { TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { IconSearch } from '@tabler/icons-react';
import type { ReactNode } from 'react';

export const SEARCH_DELAY_MS = 250;

export function SearchInput({ label, onSearch }: { label: string; onSearch: (search: string) => void }): ReactNode {
  const scheduleSearch = useDebouncedCallback(onSearch, SEARCH_DELAY_MS);
  return (
    <TextInput
      type="search"
      aria-label={label}
      placeholder={label}
      w={300}
      leftSection={<IconSearch size={16} />}
      onChange={(event) => scheduleSearch(event.currentTarget.value.trim())}
    />
  );
}
