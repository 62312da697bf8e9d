import type { Facility } from '@noriba/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, type ColorName } from '@/theme/tokens';

/** Strokes on a 24-point grid, to stand beside the app's other icons. */
const STROKES: Record<Facility, string> = {
  outlet: 'M9 2.5v5M15 2.5v5M5.5 7.5h13V11a6.5 6.5 0 0 1-13 0zM12 17.5V22',
  vending: 'M10 2h4v3.5c0 1 3 2 3 5V20a2 2 0 0 1-2 2H9a2 2 0 0 1-2-2v-9.5c0-3 3-4 3-5zM7 12h10M7 17h10',
  wifi: 'M2 9a14.5 14.5 0 0 1 20 0M5.3 12.6a9.7 9.7 0 0 1 13.4 0M8.7 16.1a4.8 4.8 0 0 1 6.6 0M12 19.7v.1',
  cafe: 'M3.5 9h13v6a5 5 0 0 1-5 5h-3a5 5 0 0 1-5-5zM16.5 10h1.5a3 3 0 0 1 0 6h-1.7M6.5 3v2.5M10 3v2.5M13.5 3v2.5',
  luggage:
    'M7 7h10a2 2 0 0 1 2 2v8.5a2 2 0 0 1-2 2H7a2 2 0 0 1-2-2V9a2 2 0 0 1 2-2zM9.5 7V2.5h5V7M10 11v4.5M14 11v4.5M8 19.5V22M16 19.5V22',
  accessible:
    'M10 2.5a1.3 1.3 0 1 0 .01 0zM10 8v6.5h6l2.5 5.5 2.5-1M10 10.5h5M6.5 11.2a5.6 5.6 0 1 0 7.5 7.3',
};

interface FacilityIconProps {
  facility: Facility;
  tone?: ColorName;
}

export function FacilityIcon({ facility, tone = 'muted' }: FacilityIconProps): ReactElement {
  return (
    <View aria-hidden testID={`facility-${facility}`}>
      <Svg width={18} height={18} viewBox="0 0 24 24">
        <Path
          d={STROKES[facility]}
          fill="none"
          stroke={colors[tone]}
          strokeWidth={1.9}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
