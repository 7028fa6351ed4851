import { useEffect, useState } from 'react';
import { z } from 'zod';
import { readCacheEntry, writeCacheEntry } from '../../storage/cache-entries';
import { useLocalDatabase } from '../../storage/local-database';
import { createSerialQueue } from '../post/serial-queue';

// expo-sqlite does not keep the order of concurrent statements, so a sent text could return as a draft.
const runInWriteQueue = createSerialQueue();

/** The text in a chat's input. It survives leaving the chat and a relaunch. */
export function useDraftText(peerId: string): [string, (text: string) => void] {
  const database = useLocalDatabase();
  const [text, setText] = useState('');
  const cacheKey = `chat-draft:${peerId}`;

  useEffect(() => {
    void readCacheEntry(database, cacheKey, z.string()).then((storedText) => {
      if (storedText) setText((typedText) => typedText || storedText);
    });
  }, [database, cacheKey]);

  function changeText(newText: string): void {
    setText(newText);
    void runInWriteQueue(() => writeCacheEntry(database, cacheKey, newText));
  }
  return [text, changeText];
}
