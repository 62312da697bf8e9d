import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNames } from '@/i18n/useNames';
import { toggleFavorite } from '@/services/actions/favorites';
import { useBoardQuery } from '@/services/api';
import { MAX_FAVORITES, selectFavorites } from '@/store/favoritesSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { spoken } from '@/utils/joinParts';
import { lineOfDirection } from '@/utils/lineOfDirection';
import { LastUpdated } from '../common/LastUpdated';
import { Loaded } from '../common/Loaded';
import { Skeleton } from '../common/Skeleton';
import { Star } from '../common/Star';
import { Strip } from '../common/Strip';
import { Text } from '../common/Text';
import { showToast } from '../common/Toasts';
import { Touchable } from '../common/Touchable';
import { useRefreshWhileVisible } from '../common/useRefreshWhileVisible';
import { BoardPanel } from './BoardPanel';

interface StationBoardsProps {
  stationId: string;
  onEditFavorites(): void;
}

/** A station's board for each direction, each with its "Add to Top" star. */
export function StationBoards({ stationId, onEditFavorites }: StationBoardsProps): ReactElement {
  const { t } = useTranslation();
  const names = useNames();
  const saved = useAppSelector(selectFavorites).length;
  const query = useBoardQuery(stationId);
  useRefreshWhileVisible(query);

  return (
    <Loaded query={query} skeleton={<Skeleton count={2} height={172} />}>
      {(departures, fetchedAt) => (
        <>
          {departures.length === 0 && <Strip icon="info" text={t('station.noDepartures')} />}
          {[...new Set(departures.map((departure) => departure.direction))].map((direction) => (
            <BoardPanel
              key={direction}
              direction={direction}
              departures={departures.filter((each) => each.direction === direction)}
            >
              <Text role="heading" size="lead" weight="bold" tone="white" className="flex-1 py-1">
                {t('station.boardFor', { place: names.towards(direction) })}
              </Text>
              <TopStar stationId={stationId} direction={direction} />
            </BoardPanel>
          ))}
          {departures.length > 0 && saved === 0 && <Strip icon="star" text={t('station.starHint')} />}
          {saved >= MAX_FAVORITES && (
            <Strip
              icon="star"
              text={t('station.topIsFull', { limit: MAX_FAVORITES })}
              action={{ label: t('common.edit'), onPress: onEditFavorites }}
            />
          )}
          <LastUpdated at={fetchedAt} />
        </>
      )}
    </Loaded>
  );
}

function TopStar({ stationId, direction }: { stationId: string; direction: string }): ReactElement {
  const { t } = useTranslation();
  const names = useNames();
  const dispatch = useAppDispatch();
  const favorites = useAppSelector(selectFavorites);
  const starred = favorites.some((each) => each.stationId === stationId && each.direction === direction);
  const blocked = !starred && favorites.length >= MAX_FAVORITES;
  const limitReached = t('common.limitReached', { limit: MAX_FAVORITES });

  function toggle(): void {
    const outcome = dispatch(toggleFavorite({ stationId, direction }));
    if (outcome === 'full') showToast(limitReached);
    if (outcome === 'added') showToast(t('station.added'), 'done');
  }

  // A blocked star is greyed, and still answers a tap with the reason.
  return (
    <Touchable
      aria-label={spoken(
        t(starred ? 'station.removeFromTop' : 'station.addToTop'),
        names.lineName(lineOfDirection(direction)),
        t('common.towards', { place: names.towards(direction) }),
        blocked && limitReached,
      )}
      onPress={toggle}
      className="-mr-2.5 h-touch w-touch items-center justify-center"
    >
      <Star filled={starred} tone={blocked ? 'faint' : 'brand'} />
    </Touchable>
  );
}
