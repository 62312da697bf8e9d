import { memo, useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Defs, Ellipse, LinearGradient, Stop } from 'react-native-svg';
import { colors } from '@/theme/tokens';
import { drawings, type PictureName } from './drawings';

interface PictureProps {
  name: PictureName;
  size?: number;
}

/** A soft, solid picture in yellow and charcoal. */
export const Picture = memo(function Picture({ name, size = 64 }: PictureProps): ReactElement {
  // In a browser, gradient ids are shared by the whole page, and one on a hidden screen paints nothing.
  const id = useId().replace(/\W/g, '');
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Defs>
          <LinearGradient id={`${id}yellow`} x1="0" y1="0" x2="0.7" y2="1">
            <Stop offset="0" stopColor={colors['art-light']} />
            <Stop offset="0.5" stopColor={colors.brand} />
            <Stop offset="1" stopColor={colors['art-deep']} />
          </LinearGradient>
          <LinearGradient id={`${id}dark`} x1="0" y1="0" x2="0.7" y2="1">
            <Stop offset="0" stopColor={colors['art-slate']} />
            <Stop offset="1" stopColor={colors.ink} />
          </LinearGradient>
          <LinearGradient id={`${id}pale`} x1="0" y1="0" x2="0.4" y2="1">
            <Stop offset="0" stopColor={colors.white} />
            <Stop offset="1" stopColor={colors.border} />
          </LinearGradient>
        </Defs>
        <Ellipse cx="32" cy="61" rx="19" ry="2.4" fill={colors.ink} opacity={0.09} />
        {drawings[name]({ yellow: `url(#${id}yellow)`, dark: `url(#${id}dark)`, pale: `url(#${id}pale)` })}
      </Svg>
    </View>
  );
});
