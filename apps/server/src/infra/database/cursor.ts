import { ApiError } from '@short-video/contract/errors';
import type { z } from 'zod';

export function encodeCursor(position: unknown): string {
  return Buffer.from(JSON.stringify(position)).toString('base64url');
}

export function decodeCursor<Position>(cursor: string, positionSchema: z.ZodType<Position>): Position {
  try {
    return positionSchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new ApiError('invalid_cursor', `cursor=${cursor} was not issued by this route`);
  }
}
