import Feather from '@expo/vector-icons/Feather';
import type { ReactElement } from 'react';
import { colors, type ColorName } from '@/theme/tokens';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: ColorName;
}

/** Icons are never spoken: the control or row around one carries the label. */
export function Icon({ name, size = 20, tone = 'ink' }: IconProps): ReactElement {
  return <Feather name={name} size={size} color={colors[tone]} aria-hidden />;
}
