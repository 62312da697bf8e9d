import type { Timetable, TimetableHour } from '@noriba/contract';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useNames } from '@/i18n/useNames';
import { EmptyState } from '../common/EmptyState';
import { useBottomClearance } from '../common/Screen';
import { Text } from '../common/Text';
import { TypeTag } from '../common/TypeTag';
import { destinationMarks } from './destinationMarks';
import { HourRow } from './HourRow';
import { nextDeparture, type WallTime } from './nextDeparture';

/** The legend and the hours, opened at the next departure. It reaches past its parent's gutters. */
export function TimetableGrid({
  timetable,
  wallTime,
}: {
  timetable: Timetable;
  wallTime: WallTime;
}): ReactElement {
  const { t } = useTranslation();
  const names = useNames();
  const clearance = useBottomClearance();
  const listRef = useRef<FlashListRef<TimetableHour>>(null);
  const { hours } = timetable;
  const marks = useMemo(() => destinationMarks(hours, names.stationName), [hours, names]);
  const types = new Set(hours.flatMap((hour) => hour.departures.map((departure) => departure.type)));
  const next = nextDeparture(timetable, wallTime);
  if (types.size === 0)
    return <EmptyState title={t('timetable.noService')} hint={t('timetable.noServiceHint')} />;

  return (
    <View className="-mx-gutter flex-1 gap-2">
      <View>
        <ScrollView horizontal tabIndex={0} showsHorizontalScrollIndicator={false}>
          <View className="gap-1.5 px-gutter">
            <View className="flex-row gap-1.5">
              {names.catalog.serviceTypes
                .filter(({ id }) => types.has(id))
                .map(({ id }) => (
                  <TypeTag key={id} type={id} />
                ))}
            </View>
            <View className="flex-row gap-3">
              {[...marks].map(([destinationId, mark]) => (
                <Text key={destinationId} size="caption" tone="muted">
                  <Text size="caption" weight="bold">
                    {mark || t(marks.size > 1 ? 'timetable.unmarked' : 'timetable.all')}
                  </Text>{' '}
                  {t('timetable.destination', { place: names.stationName(destinationId) })}
                </Text>
              ))}
            </View>
          </View>
        </ScrollView>
      </View>
      <FlashList
        ref={listRef}
        data={hours}
        tabIndex={0}
        testID="timetable-grid"
        initialScrollIndex={next?.row}
        // `initialScrollIndex` uses estimated row heights, which are too small at large font scales.
        onLoad={() => next && listRef.current?.scrollToIndex({ index: next.row, animated: false })}
        maintainVisibleContentPosition={{ disabled: true }}
        keyExtractor={({ hour }) => String(hour)}
        contentContainerStyle={{ paddingBottom: clearance }}
        renderItem={({ item, index }) => (
          <HourRow
            hour={item}
            banded={index % 2 === 1}
            marks={marks}
            nextColumn={next?.isNext && next.row === index ? next.column : null}
          />
        )}
      />
    </View>
  );
}
