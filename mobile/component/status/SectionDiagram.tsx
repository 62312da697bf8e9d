import type { Line, Section } from '@noriba/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line as Stroke } from 'react-native-svg';
import { useWording } from '@/i18n/useWording';
import { colors } from '@/theme/tokens';
import { dotted, spoken } from '@/utils/joinParts';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { sectionEnds } from './sectionEnds';
import { sectionWords } from './statusWords';

const HEIGHT = 32;
const Y = HEIGHT / 2;

/** The line from end to end, not to scale, with the affected section in its middle. */
export function SectionDiagram({ line, section }: { line: Line; section: Section }): ReactElement {
  const wording = useWording();
  const { t, names } = wording;
  const ends = sectionEnds(line, section);
  const termini = [line.stationIds[0], line.stationIds[line.stationIds.length - 1]];
  const beyond = [
    line.stationIds.indexOf(ends[0]),
    line.stationIds.length - 1 - line.stationIds.indexOf(ends[1]),
  ];
  const stopped = section.state !== 'delayed';

  return (
    <Card
      spokenLabel={spoken(
        t('status.section'),
        sectionWords(section, wording),
        t(`common.state.${section.state}`),
      )}
    >
      <Text size="secondary" weight="bold" tone="muted" className="mb-1.5">
        {dotted(t('status.section'), !section.fromStationId && sectionWords(section, wording))}
      </Text>
      <View className="-mb-0.5 flex-row gap-3">
        {termini.map((stationId, side) => (
          <View key={side} className="flex-1">
            {beyond[side] > 0 && (
              <Text size="caption" tone="muted" className={side === 0 ? 'text-left' : 'text-right'}>
                {names.stationName(stationId)}
              </Text>
            )}
          </View>
        ))}
      </View>
      <View className="items-center justify-center">
        <Svg width="100%" height={HEIGHT}>
          <RunningTrack from={25} to={3} stations={beyond[0]} color={line.color} />
          <RunningTrack from={75} to={97} stations={beyond[1]} color={line.color} />
          <Stroke
            x1="25%"
            x2="75%"
            y1={Y}
            y2={Y}
            stroke={stopped ? colors.dash : colors.brand}
            strokeWidth={6}
            strokeLinecap="round"
            strokeDasharray={stopped ? '2 10' : undefined}
          />
          <Circle cx="25%" cy={Y} r={8} fill={colors.white} stroke={colors.ink} strokeWidth={3} />
          <Circle cx="75%" cy={Y} r={8} fill={colors.white} stroke={colors.ink} strokeWidth={3} />
        </Svg>
        <View
          className={`absolute h-8 w-8 items-center justify-center rounded-full border-2 border-white ${stopped ? 'bg-stop' : 'bg-warn'}`}
        >
          <Icon name={stopped ? 'x' : 'clock'} size={17} tone="white" />
        </View>
      </View>
      <View className="flex-row">
        {ends.map((stationId, side) => (
          <Text key={side} weight="bold" capped className="flex-1 px-1 text-center">
            {names.stationName(stationId)}
          </Text>
        ))}
      </View>
    </Card>
  );
}

interface RunningTrackProps {
  /** Percentages of the width: the section's end, and the line's. */
  from: number;
  to: number;
  stations: number;
  color: string;
}

function RunningTrack({ from, to, stations, color }: RunningTrackProps): ReactElement | null {
  if (stations <= 0) return null;
  return (
    <G>
      <Stroke x1={`${from}%`} x2={`${to}%`} y1={Y} y2={Y} stroke={color} strokeWidth={6} />
      {[to, (from + to) / 2].slice(0, stations).map((x) => (
        <Circle key={x} cx={`${x}%`} cy={Y} r={5} fill={colors.white} stroke={color} strokeWidth={3} />
      ))}
    </G>
  );
}
