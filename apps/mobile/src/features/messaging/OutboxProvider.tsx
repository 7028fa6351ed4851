import { addMessage } from '@short-video/client/message-pages';
import { Outbox, type OutboxEntry } from '@short-video/client/outbox';
import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactNode, useEffect, useState, useSyncExternalStore } from 'react';
import { useDependencies } from '../../dependencies/app-dependencies';
import { createRequiredContext } from '../../hooks/create-required-context';
import { useMe } from '../../session/MeProvider';
import { useLocalDatabase } from '../../storage/local-database';
import { showErrorToast } from '../../ui/Toast';
import { updateCachedMessages } from './message-cache';
import { createOutboxStorage, getAttachmentPath } from './outbox-storage';

const [OutboxContext, useOutbox] = createRequiredContext<Outbox>('OutboxContext');
export { useOutbox };

/** Sends the account's queued messages while the app is open. */
export function OutboxProvider({ children }: PropsWithChildren): ReactNode {
  const { api, realtime, fileSystem } = useDependencies();
  const database = useLocalDatabase();
  const queryClient = useQueryClient();
  const accountId = useMe().id;

  const [outbox] = useState(
    () =>
      new Outbox({
        realtime,
        storage: createOutboxStorage(database, fileSystem, accountId),
        // The system closes the connections of an app in the background.
        canAttempt: () => onlineManager.isOnline() && (focusManager.isFocused() || realtime.isConnected()),
        uploadAttachment: (message) =>
          api.uploadFile({
            id: message.uploadId,
            mediaType: message.type === 'voice' ? 'audio' : message.type,
            source: fileSystem.openUploadSource(fileSystem.getUri(getAttachmentPath(message))),
          }),
        onSent: (message) =>
          updateCachedMessages(queryClient, message.recipientId, (pages) => addMessage(pages, message)),
        onError: showErrorToast,
      }),
  );
  useEffect(() => outbox.startSending(), [outbox]);
  useEffect(() => onlineManager.subscribe(outbox.resumeSending), [outbox]);
  useEffect(() => focusManager.subscribe(outbox.resumeSending), [outbox]);

  return <OutboxContext value={outbox}>{children}</OutboxContext>;
}

/** Oldest first. */
export function useOutboxEntries(): OutboxEntry[] {
  const outbox = useOutbox();
  return useSyncExternalStore(outbox.addChangeListener, outbox.getEntries);
}
