import pg from 'pg';
import pino, { type DestinationStream, type Logger } from 'pino';

const BUFFER_BYTE_COUNT = 4096;
const FLUSH_INTERVAL_MS = 200;
/** The messages of this SQLSTATE class quote the value that was refused. */
const DATA_EXCEPTION_CLASS = '22';

function getStackFrames({ stack = '', message }: Error): string {
  return stack.slice(stack.indexOf(message) + message.length).trim();
}

/**
 * Copies named properties only. Libraries attach their input to errors: the `detail` of a database error holds the
 * whole row, and the `command` of a Redis error holds the packet.
 */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const fields = {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    message: error.message,
    stack: getStackFrames(error),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
  if (!(error instanceof pg.DatabaseError)) return fields;

  const { table, column, constraint, routine } = error;
  const message = error.code?.startsWith(DATA_EXCEPTION_CLASS) ? 'data exception' : error.message;
  return { ...fields, message, table, column, constraint, routine };
}

/** Saves a system call for each entry. pino flushes the buffer when the process exits. */
function createBufferedStdout(): DestinationStream {
  return pino.destination({ minLength: BUFFER_BYTE_COUNT, periodicFlush: FLUSH_INTERVAL_MS, sync: false });
}

/** Writes one JSON object per line. Log an error under the key `err`. */
export function createLogger(level: string, destination = createBufferedStdout()): Logger {
  // Fastify logs `req` beside some errors, and a URL can hold a token.
  const serializers = { err: serializeError, req: ({ method }: { method: string }) => ({ method }) };
  return pino({ level, serializers }, destination);
}
