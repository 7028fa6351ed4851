import dayjs from 'dayjs';
import { useEffect } from 'react';
import { Alert } from 'react-native';
import { z } from 'zod';
import { useIsForeground } from '../../hooks/use-is-foreground';
import { readCacheEntry, writeCacheEntry } from '../../storage/cache-entries';
import { type LocalDatabase, useLocalDatabase } from '../../storage/local-database';
import { useScreenTimeQuery } from './screen-time-query';

const CACHE_KEY = 'screen-time';
const MINUTE_MS = 60_000;

const usageSchema = z.object({ date: z.string(), minuteCount: z.number(), isReminded: z.boolean() });

/** Adds a minute to the usage of the phone's local day, and shows the reminder once per day. */
export async function countMinute(database: LocalDatabase, reminderMinutes: number): Promise<void> {
  const date = dayjs().format('YYYY-MM-DD');
  const storedUsage = await readCacheEntry(database, CACHE_KEY, usageSchema);
  const usage = storedUsage?.date === date ? storedUsage : { minuteCount: 0, isReminded: false };

  const minuteCount = usage.minuteCount + 1;
  const isDue = minuteCount >= reminderMinutes;
  await writeCacheEntry(database, CACHE_KEY, { date, minuteCount, isReminded: isDue });
  if (isDue && !usage.isReminded) Alert.alert('Time for a break?', `You’ve spent ${minuteCount} minutes here today.`);
}

export function useScreenTimeReminder(): void {
  const database = useLocalDatabase();
  const isForeground = useIsForeground();
  const reminderMinutes = useScreenTimeQuery().data?.reminderMinutes;
  useEffect(() => {
    if (!isForeground || !reminderMinutes) return;
    const timer = setInterval(() => void countMinute(database, reminderMinutes), MINUTE_MS);
    return () => clearInterval(timer);
  }, [database, isForeground, reminderMinutes]);
}
