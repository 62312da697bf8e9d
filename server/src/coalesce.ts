/**
 * Wraps `work` so that its runs never overlap. A call during a run gets the run after it, which all such
 * calls share: the promise is always for a run that began no earlier than the call.
 */
export function coalesce(work: () => Promise<void>): () => Promise<void> {
  let last: Promise<void> = Promise.resolve();
  let isWaiting = false;

  function begin(): Promise<void> {
    isWaiting = false;
    return work();
  }

  return () => {
    if (!isWaiting) {
      isWaiting = true;
      last = last.then(begin, begin);
    }
    return last;
  };
}

/** Turns look-ups that come together into one call of `load`, so that a crowd costs few queries. */
export function batched<Key, Value>(
  load: (keys: Key[]) => Promise<Map<Key, Value>>,
): (key: Key) => Promise<Value | undefined> {
  let next = { keys: new Set<Key>(), values: new Map<Key, Value>() };
  const run = coalesce(async () => {
    const batch = next;
    next = { keys: new Set(), values: new Map() };
    batch.values = await load([...batch.keys]);
  });

  return async (key) => {
    const batch = next;
    batch.keys.add(key);
    await run();
    return batch.values.get(key);
  };
}
