import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNames } from '@/i18n/useNames';
import { refreshAll } from '@/services/actions/refresh';
import { useStatusQuery } from '@/services/api';
import { selectFavorites } from '@/store/favoritesSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectSubscribedLineIds } from '@/store/subscriptionsSlice';
import { Picture } from '../common/art/Picture';
import { RowCard } from '../common/Card';
import { LeadCard } from '../common/LeadCard';
import { Loaded } from '../common/Loaded';
import { MenuRow } from '../common/MenuRow';
import { PermissionBanner } from '../common/PermissionBanner';
import { Screen } from '../common/Screen';
import { SectionTitle } from '../common/SectionTitle';
import { Skeleton } from '../common/Skeleton';
import { useRefreshWhileVisible } from '../common/useRefreshWhileVisible';
import { FavoriteBoardPanel } from '../station/FavoriteBoardPanel';
import type { TabProps } from '../types';
import { NextWatchCard } from '../watches/NextWatchCard';
import { LineBanners } from './LineBanners';
import { ShortcutTiles, type Shortcut } from './ShortcutTiles';
import { TopHeader } from './TopHeader';
import { ZoneNote } from './ZoneNote';

export function TopScreen({ navigation }: TabProps<'Top'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { lines, express, links } = useNames().catalog;
  const query = useStatusQuery();
  const favorites = useAppSelector(selectFavorites);
  const subscribed = useAppSelector(selectSubscribedLineIds).length > 0;
  const refresh = (): Promise<void> => dispatch(refreshAll());
  const { navigate } = navigation;
  const openLine = (lineId: string): void => navigate('StatusDetail', { lineId });
  useRefreshWhileVisible(query);

  // A tile is offered only where the operator's data gives it something to show.
  const shortcuts: (Shortcut | false)[] = [
    lines.length > 0 && { picture: 'train', label: t('more.positions'), onPress: () => navigate('Trains') },
    express.stationIds.length > 0 && {
      picture: 'seat',
      label: t('more.seats'),
      onPress: () => navigate('Express'),
    },
    lines.length > 0 && { picture: 'sign', label: t('more.detour'), onPress: () => navigate('Detour') },
    { picture: 'clock', label: t('more.timetable'), onPress: () => navigate('Timetable') },
    { picture: 'map', label: t('more.planner'), onPress: () => navigate('Planner') },
    links.length > 0 && { picture: 'ticket', label: t('more.railInfo'), onPress: () => navigate('RailInfo') },
  ];

  return (
    <Screen
      header={
        <TopHeader
          updatedAt={query.currentData?.fetchedAt}
          onRefresh={refresh}
          onOpenNotices={() => navigate('Notices')}
        />
      }
      onRefresh={refresh}
    >
      <ZoneNote />
      {subscribed && <PermissionBanner />}
      <Loaded query={{ ...query, refetch: refresh }} skeleton={<Skeleton count={1} />}>
        {(statuses) => <LineBanners statuses={statuses} onOpen={openLine} />}
      </Loaded>
      {!subscribed && lines.length > 0 && (
        <LeadCard
          title={t('top.firstRun.title')}
          text={t('top.firstRun.text')}
          picture={<Picture name="bell" />}
          action={{ label: t('top.firstRun.action'), onPress: () => navigate('NotificationSettings') }}
        />
      )}
      <NextWatchCard onPress={(watchId) => navigate('Watches', { watchId })} />
      {favorites.length === 0 && lines.length > 0 && (
        <RowCard>
          <MenuRow
            leading={<Picture name="board" size={48} />}
            label={t('top.noBoards.action')}
            hint={t('top.noBoards.text')}
            onPress={() => navigate('StationSearch', { forTop: true })}
          />
        </RowCard>
      )}
      {favorites.length > 0 && (
        <SectionTitle
          title={t('top.boards')}
          action={{
            label: t('common.edit'),
            spokenLabel: t('top.editBoards'),
            onPress: () => navigate('Favorites'),
          }}
        />
      )}
      {favorites.map((favorite) => (
        <FavoriteBoardPanel
          key={favorite.id}
          favorite={favorite}
          onOpen={(stationId) => navigate('StationInfo', { stationId })}
        />
      ))}
      <ShortcutTiles shortcuts={shortcuts.filter((shortcut) => shortcut !== false)} />
    </Screen>
  );
}
