import { type QueryKey, useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ME_QUERY_KEY } from '../../session/MeProvider';
import { Button } from '../../ui/Button';
import { confirmAction } from '../../ui/confirm-action';
import { IconButton } from '../../ui/IconButton';

interface RemoveRowButtonProps {
  /** A verb, such as Unblock. */
  label: string;
  item: { id: string; name: string };
  /** The list that holds the row. */
  queryKey: QueryKey;
  sendRequest: (itemId: string) => Promise<void>;
  /** With it, the button asks before it sends the request. */
  confirmationMessage?: string;
  /** Shows a cross instead of the label. */
  isIconOnly?: boolean;
}

/** Sends a request that takes an item out of a list, and refetches the list and the user's counts. */
export function RemoveRowButton({
  label,
  item,
  queryKey,
  sendRequest,
  confirmationMessage,
  isIconOnly,
}: RemoveRowButtonProps): ReactNode {
  const queryClient = useQueryClient();
  const { mutate, isPending } = useMutation({
    mutationFn: () => sendRequest(item.id),
    onSuccess: () =>
      Promise.all([queryKey, ME_QUERY_KEY].map((key) => queryClient.invalidateQueries({ queryKey: key }))),
  });
  const fullLabel = `${label} ${item.name}`;

  function handlePress(): void {
    if (confirmationMessage === undefined) mutate();
    else
      confirmAction({ title: `${fullLabel}?`, message: confirmationMessage, confirmLabel: label, onConfirm: mutate });
  }

  return isIconOnly ? (
    <IconButton icon="close" color="textMuted" label={fullLabel} isDisabled={isPending} onPress={handlePress} />
  ) : (
    <Button
      label={label}
      accessibilityLabel={fullLabel}
      variant="secondary"
      isCompact
      isLoading={isPending}
      onPress={handlePress}
    />
  );
}
