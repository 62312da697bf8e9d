import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Picture } from './Picture';

/** Noriba's mark: a train's front in a black circle. */
export function Mark({ size = 40 }: { size?: number }): ReactElement {
  return (
    <View className="items-center justify-center rounded-full bg-ink" style={{ width: size, height: size }}>
      <Picture name="train" size={size * 0.68} />
    </View>
  );
}
