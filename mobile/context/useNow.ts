import { SECOND_MS } from '@noriba/contract';
import { useEffect, useState } from 'react';
import { whileInForeground } from '@/services/foreground';
import { useAppSelector } from '@/store/hooks';
import { selectClockOffset } from '@/store/sessionSlice';
import { useServices } from './ServicesContext';

const DEFAULT_INTERVAL_MS = 15 * SECOND_MS;

/** The time by the server's clock, renewed every `everyMs` while the app is on the screen. */
export function useNow(everyMs: number = DEFAULT_INTERVAL_MS): number {
  const { clock } = useServices();
  const offset = useAppSelector(selectClockOffset);
  const [now, setNow] = useState(() => clock.now() + offset);

  useEffect(
    () =>
      whileInForeground(() => {
        const tick = (): void => setNow(clock.now() + offset);
        // On mounting the time is already right, and a second render would be wasted.
        const current = clock.now() + offset;
        setNow((shown) => (Math.abs(current - shown) < SECOND_MS ? shown : current));
        const timer = setInterval(tick, everyMs);
        const stopFollowing = clock.onSet?.(tick);
        return () => {
          clearInterval(timer);
          stopFollowing?.();
        };
      }),
    [clock, offset, everyMs],
  );

  return now;
}
