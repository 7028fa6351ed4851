import { openDatabaseAsync } from 'expo-sqlite';
import type { LocalDatabase } from '../storage/local-database';

export function openDeviceDatabase(): Promise<LocalDatabase> {
  return openDatabaseAsync('short-video.db');
}
