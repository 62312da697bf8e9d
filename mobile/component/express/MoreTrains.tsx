import type { ExpressQuery } from '@noriba/contract';
import type { ReactElement } from 'react';
import { Button } from '@/component/common/Button';
import { useWording } from '@/i18n/useWording';
import { dotted } from '@/utils/joinParts';
import { neighbouringSearches } from './searches';
import { useSearchWindow } from './useSearchWindow';

/** "Arrive by" lists the latest train first, so its later trains lie above. */
const SIDES = {
  departure: { up: 'earlier', down: 'later' },
  arrival: { up: 'later', down: 'earlier' },
} as const;

interface MoreTrainsProps {
  way: 'up' | 'down';
  search: ExpressQuery;
  onSearch(search: ExpressQuery): void;
}

/** Leads on from one end of the results, if there can be trains beyond it. */
export function MoreTrains({ way, search, onSearch }: MoreTrainsProps): ReactElement | null {
  const { t, formats, now } = useWording();
  const { lastDate } = useSearchWindow(formats.dateKey(now));
  const side = SIDES[search.by][way];
  const next = neighbouringSearches(search, { now, lastDate }, formats)[side];
  if (!next) return null;

  const otherDay = formats.dateKey(next.at) !== formats.dateKey(search.at) && formats.day(next.at, now);
  return (
    <Button
      compact
      kind={way === 'up' ? 'plain' : 'secondary'}
      icon={`chevron-${way}`}
      label={dotted(t(`express.results.${side}`), otherDay)}
      onPress={() => onSearch(next)}
      className={way === 'up' ? '-my-2.5' : 'my-0'}
    />
  );
}
