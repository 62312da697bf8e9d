import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line } from 'react-native-svg';
import { colors } from '@/theme/tokens';
import { contrast } from '@/utils/contrast';

export const TRACK_WIDTH = 28;
const X = TRACK_WIDTH / 2;
const RAIL_WIDTH = 8;
const LEAST_CONTRAST = 1.8;

/** A colour, a suspended stretch, or nothing where the track ends. */
export type Rail = { color: string } | 'closed' | null;

interface TrackProps {
  above: Rail;
  below: Rail;
  station?: { color: string; fill?: string };
}

/** An operator's colour may be too pale to stand on white without an outline. */
function needsOutline(color: string): boolean {
  return contrast(color, colors.white) < LEAST_CONTRAST;
}

/** One row's share of a vertical line, as tall as the row. */
export function Track({ above, below, station }: TrackProps): ReactElement {
  return (
    <View aria-hidden className="self-stretch" style={{ width: TRACK_WIDTH }}>
      <Svg width={TRACK_WIDTH} height="100%" style={StyleSheet.absoluteFill}>
        <HalfRail rail={above} edge="0%" />
        <HalfRail rail={below} edge="100%" />
        {station && needsOutline(station.color) && <Circle cx={X} cy="50%" r={11} fill={colors.faint} />}
        {station && (
          <Circle
            cx={X}
            cy="50%"
            r={8}
            fill={station.fill ?? colors.white}
            stroke={station.color}
            strokeWidth={4}
          />
        )}
      </Svg>
    </View>
  );
}

function HalfRail({ rail, edge }: { rail: Rail; edge: string }): ReactElement | null {
  const course = { x1: X, x2: X, y1: edge, y2: '50%' };
  // Dashes start half a space from the row's edge, so that they run on evenly into the next row.
  if (rail === 'closed')
    return (
      <Line
        {...course}
        stroke={colors.dash}
        strokeWidth={RAIL_WIDTH}
        strokeDasharray="6 6"
        strokeDashoffset={9}
      />
    );
  return (
    rail && (
      <G>
        {needsOutline(rail.color) && <Line {...course} stroke={colors.faint} strokeWidth={RAIL_WIDTH + 2} />}
        <Line {...course} stroke={rail.color} strokeWidth={RAIL_WIDTH} strokeLinecap="square" />
      </G>
    )
  );
}
