import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '@/theme/tokens';

/** Feather has neither, so these are drawn on its grid. */
const PATHS = {
  walk: 'M13.5 2.6a1.4 1.4 0 1 0 .01 0M12.6 8.5 11 14l3.4 3 .6 4.5M11 14l-1.2 3.6-2.8 3.9M7 12.5l1.4-3 4.2-1 2 3.3 3 1.2',
  bus: 'M7 3h10a3 3 0 0 1 3 3v12H4V6a3 3 0 0 1 3-3M4 11.5h16M9 6h6M8 14.8h.01M16 14.8h.01M7 18v3M17 18v3',
};

interface ModeIconProps {
  mode: keyof typeof PATHS;
  size?: number;
  color?: string;
}

export function ModeIcon({ mode, size = 16, color = colors.ink }: ModeIconProps): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24" fill="none">
        <Path d={PATHS[mode]} stroke={color} strokeWidth={2.1} strokeLinecap="round" strokeLinejoin="round" />
      </Svg>
    </View>
  );
}
