import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNames } from '@/i18n/useNames';
import { refreshAll } from '@/services/actions/refresh';
import { useStatusQuery } from '@/services/api';
import { useAppDispatch } from '@/store/hooks';
import { dotted } from '@/utils/joinParts';
import { Picture } from '../common/art/Picture';
import { RowCard } from '../common/Card';
import { Header } from '../common/Header';
import { LineBadge } from '../common/LineBadge';
import { MenuRow } from '../common/MenuRow';
import { RowText } from '../common/RowText';
import { Screen } from '../common/Screen';
import { SectionTitle } from '../common/SectionTitle';
import { Text } from '../common/Text';
import { LineRow } from '../status/LineRow';
import type { StackProps } from '../types';
import { StationBoards } from './StationBoards';

const BADGES_SHOWN = 6;

export function StationInfoScreen({ navigation, route }: StackProps<'StationInfo'>): ReactElement {
  const { stationId } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const names = useNames();
  const station = names.station(stationId);
  const name = names.stationName(stationId);
  const otherNames = dotted(
    ...new Set([station?.names.ja, station?.kana, station?.names.en].filter((other) => other !== name)),
  );
  const lineIds = station?.lineIds ?? [];

  return (
    <Screen
      header={<Header title={t('station.title')} onBack={navigation.goBack} />}
      onRefresh={() => dispatch(refreshAll())}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View className="max-w-full">
          <Text role="heading" size="figure" weight="bold" capped>
            {name}
          </Text>
          {otherNames ? <Text tone="muted">{otherNames}</Text> : null}
        </View>
        <View className="max-w-full flex-row flex-wrap gap-2">
          {lineIds.slice(0, BADGES_SHOWN).map((lineId) => (
            <LineBadge key={lineId} lineId={lineId} />
          ))}
        </View>
      </View>
      {station?.hasDepartureBoard && (
        <StationBoards stationId={stationId} onEditFavorites={() => navigation.navigate('Favorites')} />
      )}
      <RowCard>
        <MenuRow
          leading={<Picture name="clock" size={44} />}
          label={t('more.timetable')}
          hint={t('station.timetableHint')}
          onPress={() => navigation.navigate('Timetable', { stopId: stationId })}
        />
        <MenuRow
          leading={<Picture name="map" size={44} />}
          label={t('station.planFromHere')}
          onPress={() => navigation.navigate('Planner', { from: stationId })}
        />
      </RowCard>
      <SectionTitle title={t('station.lines')} />
      <StationLines lineIds={lineIds} onOpen={(lineId) => navigation.navigate('StatusDetail', { lineId })} />
    </Screen>
  );
}

/** A partner's line has no status to open. */
function StationLines({
  lineIds,
  onOpen,
}: {
  lineIds: string[];
  onOpen(lineId: string): void;
}): ReactElement {
  const names = useNames();
  const statuses = useStatusQuery().currentData?.value;
  return (
    <RowCard>
      {lineIds.map((lineId) => {
        const status = statuses?.find((each) => each.lineId === lineId);
        return status ? (
          <LineRow key={lineId} status={status} onOpen={onOpen} />
        ) : (
          <View key={lineId} className="flex-row items-center gap-3 py-2.5">
            <LineBadge lineId={lineId} />
            <RowText label={names.lineName(lineId)} hint={names.line(lineId)?.operator?.[names.language]} />
          </View>
        );
      })}
    </RowCard>
  );
}
