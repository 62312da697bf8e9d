import { DAY_MS, WATCH_PURGE_AFTER_MS } from '@noriba/contract';
import { useRef, useState, type ReactElement } from 'react';
import { View, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { Picture } from '@/component/common/art/Picture';
import { EmptyState } from '@/component/common/EmptyState';
import { Header } from '@/component/common/Header';
import { PermissionBanner } from '@/component/common/PermissionBanner';
import { Screen } from '@/component/common/Screen';
import { Strip } from '@/component/common/Strip';
import { Text } from '@/component/common/Text';
import { showToast } from '@/component/common/Toasts';
import type { StackProps } from '@/component/types';
import { useWording } from '@/i18n/useWording';
import { refreshAll } from '@/services/actions/refresh';
import { deleteWatch } from '@/services/actions/watches';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectOnline } from '@/store/sessionSlice';
import { selectWatches, type Watch } from '@/store/watchesSlice';
import { EditWatchSheet } from './EditWatchSheet';
import { ExactAlarmSheet } from './ExactAlarmSheet';
import { SwipeToDelete } from './SwipeToDelete';
import { WatchCard } from './WatchCard';

/** Left in view above the opened watch: enough for the banners, or to show that the list goes on. */
const ROOM_ABOVE = 180;

export function WatchesScreen({ navigation, route }: StackProps<'Watches'>): ReactElement {
  const { t, formats, names, now } = useWording();
  const dispatch = useAppDispatch();
  const watches = useAppSelector(selectWatches);
  const online = useAppSelector(selectOnline);
  const scroller = useRef<ScrollView>(null);
  const shownId = useRef<string>(undefined);
  const [editingId, setEditingId] = useState<string | null>(null);
  const editing = watches.find(({ id }) => id === editingId);
  const openedId = route.params?.watchId;
  const refresh = (): Promise<void> => dispatch(refreshAll());

  function showOpened({ nativeEvent }: LayoutChangeEvent): void {
    if (shownId.current === openedId) return;
    shownId.current = openedId;
    scroller.current?.scrollTo({ y: Math.max(0, nativeEvent.layout.y - ROOM_ABOVE) });
  }

  function remove(watch: Watch): void {
    dispatch(deleteWatch(watch.id));
    showToast(t('watches.deleted', { train: watch.names[names.language] }), 'done');
  }

  function findAnother({ depStationId, arrStationId, depTime }: Watch): void {
    const at =
      Date.parse(depTime) > now ? depTime : formats.instantAt(formats.dateKey(now), formats.timeKey(now));
    navigation.push('ExpressResults', {
      dep: depStationId,
      arr: arrStationId,
      at,
      by: 'departure',
      facilities: [],
    });
  }

  return (
    <Screen
      header={<Header title={t('watches.title')} onBack={navigation.goBack} />}
      scrollRef={scroller}
      onRefresh={refresh}
    >
      {!online && (
        <Strip
          icon="wifi-off"
          text={t('watches.offline')}
          action={{ label: t('common.retry'), onPress: refresh }}
        />
      )}
      {watches.some(({ state }) => state !== 'expired') && <PermissionBanner />}
      {watches.map((watch) => {
        const opened = watch.id === openedId;
        return (
          // The key makes a watch that a notice opens while this screen is up report its place anew.
          <View key={`${watch.id} ${opened}`} testID="watch" onLayout={opened ? showOpened : undefined}>
            <SwipeToDelete onDelete={() => remove(watch)}>
              <WatchCard
                watch={watch}

                highlighted={opened}
                onEdit={() => setEditingId(watch.id)}
                onDelete={() => remove(watch)}
                onFindAnother={() => findAnother(watch)}
              />
            </SwipeToDelete>
          </View>
        );
      })}
      {watches.length === 0 ? (
        <EmptyState
          picture={<Picture name="bell" size={112} />}
          title={t('watches.empty.title')}
          hint={t('watches.empty.hint')}
          action={{
            label: t('watches.empty.action'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Express' }),
          }}
        />
      ) : (
        <Text size="secondary" tone="muted" className="text-center">
          {t('watches.footnote', { days: WATCH_PURGE_AFTER_MS / DAY_MS })}
        </Text>
      )}
      {editing ? (
        <EditWatchSheet watch={editing} onDelete={() => remove(editing)} onClose={() => setEditingId(null)} />
      ) : (
        <ExactAlarmSheet />
      )}
    </Screen>
  );
}
