import type { Line, Way } from '@noriba/contract';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useNames } from '@/i18n/useNames';
import { colors, spacing, typeScale } from '@/theme/tokens';
import { spoken } from '@/utils/joinParts';
import { Icon } from '../common/Icon';
import { Spoken } from '../common/Spoken';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import type { Marker } from './markers';
import { Track, type Rail } from './Track';
import { TrainMarker } from './TrainMarker';
import type { Lanes } from './useLanes';
import { longestWordWidth, sizeToFit } from './wordWidth';

/** Null where the track ends. */
export type GapState = 'open' | 'closed' | null;

interface RowProps {
  line: Line;
  lanes: Lanes;
  markers?: readonly Marker[];
  onOpenTrain(trainId: string): void;
}

/** A refresh brings new objects for every train, but only the rows in which something changed are redrawn. */
function looksTheSame(
  { markers: before = [], ...was }: RowProps,
  { markers: after = [], ...is }: RowProps,
): boolean {
  return (
    shallowEqual(was, is) &&
    before.length === after.length &&
    before.every((marker, index) => shallowEqual(marker, after[index]))
  );
}

function railOf(state: GapState, { color }: Line): Rail {
  return state === 'open' ? { color } : state;
}

interface RowFrameProps extends RowProps {
  ground: string;
  track: ReactNode;
  children?: ReactNode;
}

function RowFrame({
  lanes,
  markers = [],
  onOpenTrain,
  ground,
  track,
  children,
}: RowFrameProps): ReactElement {
  const lane = (way: Way): ReactElement => (
    <View className="justify-center gap-1 py-0.5" style={{ width: lanes.width }}>
      {markers
        .filter((marker) => marker.way === way)
        .map((marker) => (
          <TrainMarker key={marker.trainId} marker={marker} lanes={lanes} onOpen={onOpenTrain} />
        ))}
    </View>
  );
  return (
    <View className={`min-h-[70px] flex-row pl-gutter pr-gap ${ground}`}>
      <View className="flex-1 flex-row flex-wrap content-center items-center justify-end gap-x-0.5">
        {children}
        {markers.some(({ way }) => way === 'up') && lane('up')}
      </View>
      {track}
      {lane('down')}
    </View>
  );
}

interface StationRowProps extends RowProps {
  /** An index into the line's stations. */
  station: number;
  above: GapState;
  below: GapState;
  onOpenStation(stationId: string): void;
}

export const StationRow = memo(function StationRow({
  station,
  above,
  below,
  onOpenStation,
  ...row
}: StationRowProps): ReactElement {
  const { t } = useTranslation();
  const names = useNames();
  const { line, lanes } = row;
  const stationId = line.stationIds[station];
  const [name, code] = [names.stationName(stationId), line.stationCodes?.[station]];
  const hasBoard = names.station(stationId)?.hasDepartureBoard;
  const isCutOff = [above, below].includes('closed') && ![above, below].includes('open');
  const needed = longestWordWidth(name, typeScale.secondary[0] * lanes.textScale);

  return (
    <RowFrame
      {...row}
      ground="bg-band"
      track={
        <Track
          above={railOf(above, line)}
          below={railOf(below, line)}
          station={{ color: isCutOff ? colors.dash : line.color }}
        />
      }
    >
      <Touchable
        testID="diagram-station"
        aria-label={spoken(name, code, hasBoard && t('trains.hasBoard'))}
        onPress={() => onOpenStation(stationId)}
        className="min-h-touch flex-1 justify-center"
        style={{ minWidth: Math.min(Math.max(needed, spacing.touch), lanes.width) }}
      >
        <Text weight="bold" {...sizeToFit(name, lanes.width, lanes.textScale)}>
          {name}
        </Text>
        <View className="flex-row items-center gap-1">
          {code ? (
            <Text size="caption" tone="muted">
              {code}
            </Text>
          ) : null}
          {hasBoard && <BoardMark />}
        </View>
      </Touchable>
    </RowFrame>
  );
}, looksTheSame);

interface GapRowProps extends RowProps {
  /** An index into the line's gaps. */
  gap: number;
  state: GapState;
}

export const GapRow = memo(function GapRow({ gap, state, ...row }: GapRowProps): ReactElement {
  const { t } = useTranslation();
  const names = useNames();
  const { line } = row;
  const track = <Track above={railOf(state, line)} below={railOf(state, line)} />;
  if (state !== 'closed') return <RowFrame {...row} ground="bg-white" track={track} />;

  const [from, to] = line.gaps[gap].map((station) => names.stationName(line.stationIds[station]));
  return (
    <RowFrame
      {...row}
      ground="bg-bad-wash"
      track={
        <View className="flex-row items-center justify-center">
          {track}
          <View className="absolute h-[22px] w-[22px] items-center justify-center rounded-full border-2 border-bad-wash bg-stop">
            <Icon name="x" size={12} tone="white" />
          </View>
        </View>
      }
    >
      <Spoken label={t('trains.closedBetween', { from, to })} className="max-w-full grow">
        <Text size="caption" weight="medium" tone="bad">
          {t('trains.closed')}
        </Text>
      </Spoken>
    </RowFrame>
  );
}, looksTheSame);

/** A departure board in miniature. */
export function BoardMark(): ReactElement {
  return (
    <View className="h-[14px] w-[18px] items-center justify-center rounded bg-panel">
      <Icon name="list" size={10} tone="brand" />
    </View>
  );
}
