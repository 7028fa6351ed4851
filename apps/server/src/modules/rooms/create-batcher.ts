import { setTimeout as sleep } from 'node:timers/promises';
import type { Context } from '../../context';
import type { RealtimeServer } from '../../infra/realtime/realtime-server';

interface Batch<Item> {
  items: Item[];
  flushed: Promise<void>;
}

/**
 * Collects the items of each room for `delayMs`, and passes them to `flushBatch` in one call.
 * The returned function adds an item, and settles with the flush of that item.
 */
export function createBatcher<Item>(
  delayMs: number,
  flushBatch: (context: Context, roomId: string, items: Item[]) => Promise<void>,
): (context: Context, roomId: string, item: Item) => Promise<void> {
  const batchesByServer = new WeakMap<RealtimeServer, Map<string, Batch<Item>>>();

  return (context, roomId, item) => {
    const batches = batchesByServer.get(context.io) ?? new Map<string, Batch<Item>>();
    batchesByServer.set(context.io, batches);

    let batch = batches.get(roomId);
    if (!batch) {
      const items: Item[] = [];
      const flushed = sleep(delayMs).then(() => {
        batches.delete(roomId);
        return flushBatch(context, roomId, items);
      });
      batch = { items, flushed };
      batches.set(roomId, batch);
    }
    batch.items.push(item);
    return batch.flushed;
  };
}
