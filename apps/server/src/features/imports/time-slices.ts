import { setImmediate } from 'node:timers/promises';
import { chunk } from 'es-toolkit/array';

const TIME_SLICE_MS = 8;
/** Serialising a batch of this size blocks the event loop for about one time slice. */
const BATCH_SIZE = 2000;

/** Runs `steps` to completion, and yields to the event loop after each time slice. */
export async function runInTimeSlices<Result>(steps: Generator<void, Result>): Promise<Result> {
  let sliceEndMs = 0;
  for (;;) {
    if (performance.now() >= sliceEndMs) {
      await setImmediate();
      sliceEndMs = performance.now() + TIME_SLICE_MS;
    }
    const step = steps.next();
    if (step.done) return step.value;
  }
}

export function mapInTimeSlices<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Result,
): Promise<Result[]> {
  function* mapItems(): Generator<void, Result[]> {
    const results: Result[] = [];
    for (const item of items) {
      results.push(mapItem(item));
      yield;
    }
    return results;
  }
  return runInTimeSlices(mapItems());
}

export async function runInBatches<Item>(
  items: readonly Item[],
  processBatch: (batch: Item[]) => Promise<unknown>,
): Promise<void> {
  for (const batch of chunk(items, BATCH_SIZE)) await processBatch(batch);
}
