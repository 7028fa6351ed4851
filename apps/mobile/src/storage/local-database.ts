import type { SQLiteBindValue } from 'expo-sqlite';
import { createRequiredContext } from '../hooks/create-required-context';

/** The part of expo-sqlite's database that the app uses. */
export interface LocalDatabase {
  execAsync: (sql: string) => Promise<void>;
  runAsync: (sql: string, params: SQLiteBindValue[]) => Promise<unknown>;
  getAllAsync: <Row>(sql: string, params: SQLiteBindValue[]) => Promise<Row[]>;
}

export const [LocalDatabaseContext, useLocalDatabase] = createRequiredContext<LocalDatabase>('LocalDatabaseContext');
