/**
 * Returns `enqueueItem(key, item)`. Each key runs one `processBatch(key, items)`
 * at a time; items that arrive meanwhile form the next batch, in arrival order.
 * `processBatch` must not reject.
 */
export function createBatchQueue(processBatch, maxBatchSize = Infinity) {
  const itemsByKey = new Map();

  async function drainItems(key, items) {
    while (items.length > 0) {
      await processBatch(key, items.splice(0, maxBatchSize));
    }
    itemsByKey.delete(key);
  }

  return function enqueueItem(key, item) {
    if (!itemsByKey.has(key)) {
      itemsByKey.set(key, []);
      // Deferred, so that items from one event loop iteration share a batch.
      setImmediate(drainItems, key, itemsByKey.get(key));
    }
    itemsByKey.get(key).push(item);
  };
}
