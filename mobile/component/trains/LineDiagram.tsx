import type { Line, TrainPosition } from '@noriba/contract';
import { useMemo, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { useWording } from '@/i18n/useWording';
import { usePullToRefresh } from '../common/Screen';
import { Strip } from '../common/Strip';
import { Text } from '../common/Text';
import { BoardMark } from './DiagramRows';
import { DiagramSegment } from './DiagramSegment';
import { strandsOf } from './lineLayout';
import { markersByRow, rowKey } from './markers';
import { useLanes } from './useLanes';

const SEGMENTS_PER_SCREEN = 5;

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
  const segments = strands.flatMap(({ stations }, strandIndex) =>
    stations.map((_, index) => ({ key: `${strandIndex}-${index}`, strandIndex, index })),
  );
  const hasBoardStation = line.stationIds.some((id) => names.station(id)?.hasDepartureBoard);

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

      <FlatList
        testID="line-diagram"
        tabIndex={0}
        data={segments}
        initialNumToRender={SEGMENTS_PER_SCREEN}
        maxToRenderPerBatch={SEGMENTS_PER_SCREEN}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={{ minIndexForVisible: 0, autoscrollToTopThreshold: 0 }}
        renderItem={({ item: { strandIndex, index } }) => (
          <DiagramSegment
            line={line}
            lanes={lanes}
            strand={strands[strandIndex]}
            isBranch={strandIndex > 0}
            index={index}
            closedGaps={closedGaps}
            stationMarkers={markers.get(rowKey(strandIndex, 'station', index))}
            gapMarkers={markers.get(rowKey(strandIndex, 'gap', index))}
            onOpenTrain={onOpenTrain}
            onOpenStation={onOpenStation}
          />
        )}
        ListHeaderComponent={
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
        }
        ListFooterComponent={
          hasBoardStation ? (
            <View className="flex-row items-center gap-2 p-gutter">
              <BoardMark />
              <Text size="secondary" tone="muted" className="flex-1">
                {t('trains.hasBoard')}
              </Text>
            </View>
          ) : null
        }
      />
    </View>
  );
}
