import { recordsOf } from './records';

// In characters. AsyncStorage holds 6 MB on Android and about 5 MB in a browser, and the queue must always fit.
const BUDGET = 1_500_000;
const LARGEST_ENTRY = 1_000_000;

/** The server's latest replies, for use offline. When it is full the oldest go first, and `essential` ones last. */
export async function openReplyCache(account) {
  const records = recordsOf(account, 'cache');
  // Android cannot read a record above 2 MB. That must cost the cache, and not keep the app from opening.
  const stored = await records.all().catch(() => records.clear().then(() => []));
  const entries = stored.sort((a, b) => a.saved_at - b.saved_at);
  const sizeOf = (entry) => ({ essential: entry.essential, size: JSON.stringify(entry).length });
  const oldestFirst = new Map(entries.map((entry) => [entry.key, sizeOf(entry)]));

  function remove(key) {
    oldestFirst.delete(key);
    return records.remove(key);
  }

  async function save(entry) {
    const measured = sizeOf(entry);
    if (measured.size > LARGEST_ENTRY) return remove(entry.key);
    oldestFirst.delete(entry.key);
    oldestFirst.set(entry.key, measured);
    let total = [...oldestFirst.values()].reduce((sum, { size }) => sum + size, 0);
    for (const [key, { essential, size }] of oldestFirst) {
      if (total <= BUDGET) break;
      if (essential) continue;
      total -= size;
      remove(key);
    }
    if (!oldestFirst.has(entry.key)) return;
    // A cache that cannot be written only means less to show offline.
    await records.put(entry.key, { ...entry, saved_at: Date.now() }).catch(() => remove(entry.key));
  }

  function clear() {
    oldestFirst.clear();
    return records.clear();
  }

  return { entries, save, remove, clear };
}
