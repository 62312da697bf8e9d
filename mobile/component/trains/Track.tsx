import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { colors } from '@/theme/tokens';

export const TRACK_WIDTH = 28;
const X = TRACK_WIDTH / 2;

/** A colour, a suspended stretch, or nothing where the track ends. */
export type Rail = { color: string } | 'closed' | null;

interface TrackProps {
  above: Rail;
  below: Rail;
  station?: { color: string; fill?: string };
}

/** One row's share of a vertical line, as tall as the row. */
export function Track({ above, below, station }: TrackProps): ReactElement {
  return (
    <View aria-hidden className="self-stretch" style={{ width: TRACK_WIDTH }}>
      <Svg width={TRACK_WIDTH} height="100%" style={StyleSheet.absoluteFill}>
        <HalfRail rail={above} edge="0%" />
        <HalfRail rail={below} edge="100%" />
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
  if (rail === null) return null;
  // Dashes start half a space from the row's edge, so that they run on evenly into the next row.
  const look =
    rail === 'closed'
      ? { stroke: colors.dash, strokeDasharray: '6 6', strokeDashoffset: -3 }
      : { stroke: rail.color };
  return (
    <Line
      x1={X}
      x2={X}
      y1={edge}
      y2="50%"
      strokeWidth={8}
      strokeLinecap={rail === 'closed' ? 'butt' : 'square'}
      {...look}
    />
  );
}
