import { useHotkeys } from '@mantine/hooks';
import { useModals } from '@mantine/modals';

/** Single-key shortcuts. They ignore an open dialog's keystrokes, and a held key, which would act on unseen cases. */
export function useShortcuts(handlerByKey: Record<string, () => void>): void {
  const isModalOpen = useModals().modals.length > 0;
  const entries = isModalOpen ? [] : Object.entries(handlerByKey);
  useHotkeys(entries.map(([key, handler]) => [key, (event) => !event.repeat && handler()]));
}
