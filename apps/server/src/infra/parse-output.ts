import type { z } from 'zod';

/** Removes every property that `schema` does not declare. A mismatch is the server's fault, so it is no ZodError. */
export function parseOutput<Output>(schema: z.ZodType<Output>, value: unknown): Output {
  const result = schema.safeParse(value);
  if (!result.success) throw new Error('output does not match its schema', { cause: result.error });
  return result.data;
}
