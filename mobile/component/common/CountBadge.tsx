import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

const GROUNDS = { ink: 'bg-ink', brand: 'bg-brand', white: 'bg-white' };

interface CountBadgeProps {
  value: number | string;
  ground?: keyof typeof GROUNDS;
  large?: boolean;
}

/** A number in a round badge: a count, a platform or a timetable's hour. */
export function CountBadge({ value, ground = 'ink', large }: CountBadgeProps): ReactElement {
  return (
    <View
      className={`items-center justify-center rounded-full px-1 ${GROUNDS[ground]} ${large ? 'min-h-9 min-w-9' : 'min-h-6 min-w-6'}`}
    >
      <Text
        size={large ? 'body' : 'secondary'}
        weight="bold"
        tone={ground === 'ink' ? 'white' : 'ink'}
        capped
      >
        {value}
      </Text>
    </View>
  );
}
