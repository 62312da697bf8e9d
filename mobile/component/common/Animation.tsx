import LottieView from 'lottie-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import empty from '@/assets/json/empty.json';
import success from '@/assets/json/success.json';

// Each one's first frame is a whole picture, which is what shows under reduced motion.
const SOURCES = { empty, success };
export type AnimationName = keyof typeof SOURCES;

export function Animation({ name, size }: { name: AnimationName; size: number }): ReactElement {
  const still = useReducedMotion();
  const box = { width: size, height: size };
  return (
    <View aria-hidden style={box}>
      <LottieView source={SOURCES[name]} autoPlay={!still} loop={false} style={box} webStyle={box} />
    </View>
  );
}
