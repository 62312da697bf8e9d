import type { Line, TrainPosition } from '@noriba/contract';
import { Fragment, useMemo, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useWording } from '@/i18n/useWording';
import { usePullToRefresh } from '../common/Screen';
import { SectionTitle } from '../common/SectionTitle';
import { Strip } from '../common/Strip';
import { Text } from '../common/Text';
import { BoardMark, GapRow, StationRow, type GapState } from './DiagramRows';
import { strandsOf } from './lineLayout';
import { markersByRow, rowKey } from './markers';
import { useLanes } from './useLanes';

interface LineDiagramProps {
  line: Line;
  positions: readonly TrainPosition[];
  fetchedAt: number;
  /** Indexes into the line's gaps. */
  closedGaps?: readonly number[];
  onOpenTrain(trainId: string): void;
  onOpenStation(stationId: string): void;
  onOpenStatus(): void;
  onRefresh(): PromiseLike<unknown>;
}

/** The stations from top to bottom, with the trains of each direction on their own side of the track. */
export function LineDiagram(props: LineDiagramProps): ReactElement {
  const { line, closedGaps = [], onOpenTrain, onOpenStation } = props;
  const { t, names, formats, now } = useWording();
  const { lanes, measureScreen, measureText } = useLanes();
  const refreshControl = usePullToRefresh(props.onRefresh);
  const strands = useMemo(() => strandsOf(line), [line]);
  const markers = markersByRow(line, strands, props.positions, now);

  const row = { line, lanes, onOpenTrain };
  const stateOf = (gap: number | undefined): GapState =>
    gap === undefined ? null : closedGaps.includes(gap) ? 'closed' : 'open';
  const nameOf = (station: number): string => names.stationName(line.stationIds[station]);

  return (
    <View className="-mx-gutter flex-1" onLayout={measureScreen}>
      <View className="flex-row items-start justify-between gap-3 px-gutter pb-2.5">
        <Text size="secondary" tone="muted" tabular capped>
          {formats.timeWithSeconds(props.fetchedAt)}
        </Text>
        <Text size="secondary" tone="muted" capped className="min-w-[28%] shrink text-center">
          {`↑\u00A0${t('common.towards', { place: line.towards.up[names.language] })}`}
        </Text>
        <Text size="secondary" tone="muted" capped className="min-w-[28%] shrink text-right">
          {`${t('common.towards', { place: line.towards.down[names.language] })}\u00A0↓`}
        </Text>
        <Text aria-hidden size="secondary" className="absolute" onLayout={measureText}>
          {'\u00A0'}
        </Text>
      </View>

      <ScrollView
        testID="line-diagram"
        tabIndex={0}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={{ minIndexForVisible: 0 }}
      >
        <View className="px-gutter">
          {closedGaps.length > 0 && (
            <View className="pb-gap">
              <Strip
                icon="alert-triangle"
                text={t('trains.closedSection')}
                action={{ label: t('trains.details'), onPress: props.onOpenStatus }}
              />
            </View>
          )}
          {markers.size === 0 && (
            <View className="pb-gap">
              <Strip icon="info" text={t('trains.noTrains')} />
            </View>
          )}
        </View>
        {strands.map(({ stations, gaps }, strand) => (
          <Fragment key={strand}>
            {strand > 0 && gaps.length > 0 && (
              <View className="px-gutter pb-2 pt-7">
                <SectionTitle
                  title={t('trains.branch', { from: nameOf(stations[0]), to: nameOf(stations[gaps.length]) })}
                />
              </View>
            )}
            {stations.map((station, place) => (
              <Fragment key={place}>
                <StationRow
                  {...row}
                  station={station}
                  above={stateOf(gaps[place - 1])}
                  below={stateOf(gaps[place])}
                  markers={markers.get(rowKey(strand, 'station', place))}
                  onOpenStation={onOpenStation}
                />
                {place < gaps.length && (
                  <GapRow
                    {...row}
                    gap={gaps[place]}
                    state={stateOf(gaps[place])}
                    markers={markers.get(rowKey(strand, 'gap', place))}
                  />
                )}
              </Fragment>
            ))}
            {stations.indexOf(stations[gaps.length]) < gaps.length && (
              <View className="px-gutter pt-gap">
                <Strip icon="repeat" text={t('trains.loop')} />
              </View>
            )}
          </Fragment>
        ))}
        {line.stationIds.some((id) => names.station(id)?.hasDepartureBoard) && (
          <View className="flex-row items-center gap-2 p-gutter">
            <BoardMark />
            <Text size="secondary" tone="muted" className="flex-1">
              {t('trains.hasBoard')}
            </Text>
          </View>
        )}
      </ScrollView>
    </View>
  );
}
