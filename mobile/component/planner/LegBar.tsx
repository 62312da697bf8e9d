import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { useNames } from '@/i18n/useNames';
import { colors } from '@/theme/tokens';

/** The bar beside a leg: its lines' colours in turn, or dots where it has none. */
export function LegBar({ lineIds = [] }: { lineIds?: string[] }): ReactElement {
  const names = useNames();
  return (
    <View aria-hidden className="w-1.5 overflow-hidden rounded-full">
      {lineIds.map((id, index) => (
        <View
          key={index}
          className="flex-1"
          style={{ backgroundColor: names.line(id)?.color ?? colors.faint }}
        />
      ))}
      {lineIds.length === 0 && (
        <View className="absolute inset-0">
          <Svg width="100%" height="100%">
            <Line
              x1={3}
              y1={4}
              x2={3}
              y2="95%"
              stroke={colors.faint}
              strokeWidth={4}
              strokeLinecap="round"
              strokeDasharray="0.1 8"
            />
          </Svg>
        </View>
      )}
    </View>
  );
}
