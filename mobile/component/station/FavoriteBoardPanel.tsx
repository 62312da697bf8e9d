import type { ReactElement } from 'react';
import { useWording } from '@/i18n/useWording';
import { useBoardQuery } from '@/services/api';
import type { FavoriteBoard } from '@/store/favoritesSlice';
import { spoken } from '@/utils/joinParts';
import { lineOfDirection } from '@/utils/lineOfDirection';
import { failureOf, isFinal } from '../common/Loaded';
import { Skeleton } from '../common/Skeleton';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { REFRESH_EVERY_MS, useRefreshWhileVisible } from '../common/useRefreshWhileVisible';
import { BoardPanel } from './BoardPanel';

interface FavoriteBoardPanelProps {
  favorite: FavoriteBoard;
  onOpen(stationId: string): void;
}

export function FavoriteBoardPanel({
  favorite: { stationId, direction },
  onOpen,
}: FavoriteBoardPanelProps): ReactElement {
  const { t, names, formats, now } = useWording();
  const station = names.station(stationId);
  const offered = station?.hasDepartureBoard && station.lineIds.includes(lineOfDirection(direction));
  const query = useBoardQuery(stationId, { skip: !offered });
  useRefreshWhileVisible(query);

  const failure = failureOf(query);
  const board = isFinal(failure) ? undefined : query.currentData;
  const departures = board?.value.filter((departure) => departure.direction === direction) ?? [];
  const towards = offered ? t('common.towards', { place: names.towards(direction) }) : '';

  function note(): string | undefined {
    if (!offered) return t('station.boardGone');
    if (!board) return failure?.kind === 'refused' ? failure.message : t('station.boardUnavailable');
    if (failure || now - board.fetchedAt > 3 * REFRESH_EVERY_MS) {
      return t('common.lastUpdated', { time: formats.stamp(board.fetchedAt, now) });
    }
    return departures.length === 0 ? t('station.noDepartures') : undefined;
  }

  if (offered && !board && !failure) return <Skeleton count={1} height={172} />;
  return (
    <BoardPanel direction={direction} departures={departures} note={note()}>
      <Touchable
        aria-label={spoken(names.stationName(stationId), towards)}
        disabled={!station}
        onPress={() => onOpen(stationId)}
        className="min-h-touch flex-1 flex-row flex-wrap content-center items-baseline gap-x-2.5 py-1"
      >
        <Text size="lead" weight="bold" tone="white" className="max-w-full">
          {names.stationName(stationId)}
        </Text>
        <Text size="secondary" tone="panel-muted" className="max-w-full">
          {towards}
        </Text>
      </Touchable>
      {departures.length > 0 && (
        <Text aria-hidden size="caption" tone="panel-muted" capped>
          {t('station.platform')}
        </Text>
      )}
    </BoardPanel>
  );
}
