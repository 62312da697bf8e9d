import { createListeners } from '@/services/listeners';
import type { Clock } from '@/services/types';

export interface ClockSetting {
  now: number;
  running: boolean;
  /** The real time at which `now` was true. */
  setAt: number;
}

export interface FollowedClock extends Required<Clock> {
  set(setting: ClockSetting): void;
}

/** A clock that goes on from wherever it was last set. */
export function createFollowedClock(start: ClockSetting): FollowedClock {
  const changes = createListeners();
  let setting = start;
  return {
    now: () => setting.now + (setting.running ? Date.now() - setting.setAt : 0),
    onSet: changes.add,
    set(next) {
      setting = next;
      changes.emit();
    },
  };
}
