import type { Line } from '@noriba/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useWording } from '@/i18n/useWording';
import { SectionTitle } from '../common/SectionTitle';
import { Strip } from '../common/Strip';
import { GapRow, StationRow, type GapState } from './DiagramRows';
import type { Strand } from './lineLayout';
import type { Marker } from './markers';
import type { Lanes } from './useLanes';

interface DiagramSegmentProps {
  line: Line;
  lanes: Lanes;
  strand: Strand;
  /** True for every strand but the line's first. */
  isBranch: boolean;
  /** An index into `strand.stations`. */
  index: number;
  closedGaps: readonly number[];
  stationMarkers?: readonly Marker[];
  gapMarkers?: readonly Marker[];
  onOpenTrain(trainId: string): void;
  onOpenStation(stationId: string): void;
}

/** One list item of the diagram: a station and the gap below it, with any branch title or loop note. */
export function DiagramSegment(props: DiagramSegmentProps): ReactElement {
  const { line, lanes, index, closedGaps, onOpenTrain } = props;
  const { stations, gaps } = props.strand;
  const { t, names } = useWording();
  const isLastStation = index === gaps.length;
  const startsBranch = index === 0 && !isLastStation && props.isBranch;
  const closesLoop = isLastStation && stations.indexOf(stations[index]) < index;

  function getGapState(gap: number | undefined): GapState {
    if (gap === undefined) return null;
    return closedGaps.includes(gap) ? 'closed' : 'open';
  }

  const getStationName = (station: number): string => names.stationName(line.stationIds[station]);

  return (
    <>
      {startsBranch && (
        <View className="px-gutter pb-2 pt-7">
          <SectionTitle
            title={t('trains.branch', {
              from: getStationName(stations[0]),
              to: getStationName(stations[gaps.length]),
            })}
          />
        </View>
      )}
      <StationRow
        line={line}
        lanes={lanes}
        station={stations[index]}
        above={getGapState(gaps[index - 1])}
        below={getGapState(gaps[index])}
        markers={props.stationMarkers}
        onOpenTrain={onOpenTrain}
        onOpenStation={props.onOpenStation}
      />
      {!isLastStation && (
        <GapRow
          line={line}
          lanes={lanes}
          gap={gaps[index]}
          state={getGapState(gaps[index])}
          markers={props.gapMarkers}
          onOpenTrain={onOpenTrain}
        />
      )}
      {closesLoop && (
        <View className="px-gutter pt-gap">
          <Strip icon="repeat" text={t('trains.loop')} />
        </View>
      )}
    </>
  );
}
