type Resource = 'server' | 'tray' | 'reminders' | 'permission';

/** Runs `work` once all earlier work on the same resource has ended. */
export type InTurn = <T>(resource: Resource, work: () => Promise<T>) => Promise<T>;

export function createTurns(): InTurn {
  const lastTurns = new Map<Resource, Promise<unknown>>();
  return (resource, work) => {
    const turn = (lastTurns.get(resource) ?? Promise.resolve()).then(work, work);
    lastTurns.set(resource, turn);
    return turn;
  };
}
