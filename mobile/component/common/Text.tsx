import { useContext, type ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import { colors, type ColorName, type TextSize } from '@/theme/tokens';
import { TypefaceContext, type Weight } from '@/theme/typeface';

const SIZES: Record<TextSize, string> = {
  figure: 'text-figure',
  headline: 'text-headline',
  title: 'text-title',
  lead: 'text-lead',
  body: 'text-body',
  secondary: 'text-secondary',
  caption: 'text-caption',
};

const TABULAR: TextStyle = { fontVariant: ['tabular-nums'] };

const CAPPED: NativeTextProps = { maxFontSizeMultiplier: 1.3, testID: 'capped-text' };

interface TextProps extends NativeTextProps {
  size?: TextSize;
  weight?: Weight;
  tone?: ColorName;
  /** For times, so that they line up in columns. */
  tabular?: boolean;
  /** For bars and badges, which follow the rider's text size only part of the way, as the system's own do. */
  capped?: boolean;
}

/** All of the app's text. `className` is for layout; size, weight and colour are props. */
export function Text({
  size = 'body',
  weight = 'regular',
  tone = 'ink',
  tabular = false,
  capped = false,
  className = '',
  style,
  ...rest
}: TextProps): ReactElement {
  const fontFamily = useContext(TypefaceContext)[weight];
  return (
    <NativeText
      className={`${SIZES[size]} ${className}`}
      style={[{ fontFamily, color: colors[tone] }, tabular && TABULAR, style]}
      {...(capped && CAPPED)}
      {...rest}
    />
  );
}
