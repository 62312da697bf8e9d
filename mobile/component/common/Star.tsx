import Octicons from '@expo/vector-icons/Octicons';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colors, type ColorName } from '@/theme/tokens';

interface StarProps {
  filled: boolean;
  /** The outline's colour. */
  tone?: ColorName;
  size?: number;
}

export function Star({ filled, tone = filled ? 'gold' : 'faint', size = 22 }: StarProps): ReactElement {
  return (
    <View aria-hidden>
      {filled && (
        <View className="absolute">
          <Octicons name="star-fill" size={size} color={colors.brand} />
        </View>
      )}
      <Octicons name="star" size={size} color={colors[tone]} />
    </View>
  );
}
