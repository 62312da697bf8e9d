import type { Unsubscribe } from './types';

export interface Listeners<T> {
  add(handler: (event: T) => void): Unsubscribe;
  emit(event: T): void;
}

export function createListeners<T = void>(): Listeners<T> {
  const handlers = new Set<(event: T) => void>();
  return {
    add(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    emit(event) {
      for (const handler of [...handlers]) handler(event);
    },
  };
}

export function stopAll(...stops: (Unsubscribe | undefined)[]): Unsubscribe {
  return () => stops.forEach((stop) => stop?.());
}
