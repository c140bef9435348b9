import {
  createKeyedMutex,
  createTimer,
  ignoreError,
} from "../../utils/data/tasks.js";

const KEY_PREFIX = "member.";
const WRITE_DELAY_MS = 250;

function parseEntry([key, json]) {
  try {
    return [[key.slice(KEY_PREFIX.length), JSON.parse(json)]];
  } catch {
    // One corrupt entry must not make the other entries unreadable.
    return [];
  }
}

/** Returns the `[id, value]` pairs of the `storedValues` whose key is `prefix` + id. */
export function selectStoredEntries(storedValues, prefix) {
  return Object.entries(storedValues)
    .filter(([key]) => key.startsWith(prefix))
    .map(([key, value]) => [key.slice(prefix.length), value]);
}

/**
 * JSON storage for everything that sign-out erases. Operations run in series,
 * and writes after `eraseValues` or `close` are dropped until the next `open`.
 */
export function createMemberStorage(storage) {
  const runExclusive = createKeyedMutex();
  const runOperation = (operation) => runExclusive(KEY_PREFIX, operation);
  const scheduledWrites = new Map();
  const flushTimer = createTimer(flushWrites);
  let isOpen = false;

  async function getMemberKeys() {
    const keys = await storage.getAllKeys();
    return keys.filter((key) => key.startsWith(KEY_PREFIX));
  }

  /** Stores `value`, or removes `key` when `value` is undefined. */
  async function writeValue(key, value) {
    if (!isOpen) return;
    await runOperation(() =>
      value === undefined
        ? storage.removeItem(KEY_PREFIX + key)
        : storage.setItem(KEY_PREFIX + key, JSON.stringify(value))
    );
  }

  /** Starts the scheduled writes and resolves when all writes have ended. */
  async function flushWrites() {
    flushTimer.cancelCall();
    const writes = [...scheduledWrites].map(([key, getValue]) =>
      // A cache entry that cannot be replaced may hold removed content.
      writeValue(key, getValue()).catch(() => writeValue(key, undefined))
    );
    scheduledWrites.clear();
    await Promise.allSettled([...writes, runOperation(ignoreError)]);
  }

  return {
    writeValue,
    flushWrites,

    open() {
      isOpen = true;
    },

    close() {
      const pendingWrites = flushWrites();
      isOpen = false;
      return pendingWrites;
    },

    readValues: () =>
      runOperation(async () => {
        const entries = await storage.multiGet(await getMemberKeys());
        return Object.fromEntries(entries.flatMap(parseEntry));
      }),

    /** Writes the cache entry `getValue()` once for a burst of changes. */
    scheduleWrite(key, getValue) {
      if (!isOpen) return;
      scheduledWrites.set(key, getValue);
      flushTimer.scheduleCall(WRITE_DELAY_MS);
    },

    eraseValues() {
      isOpen = false;
      flushTimer.cancelCall();
      scheduledWrites.clear();
      return runOperation(async () => {
        const keys = await getMemberKeys();
        if (keys.length > 0) await storage.multiRemove(keys);
      });
    },
  };
}
