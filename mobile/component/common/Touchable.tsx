import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

/** Anything that can be tapped: a button by default, and dimmed while pressed. */
export function Touchable({ className = '', role = 'button', ...rest }: PressableProps): ReactElement {
  return <Pressable role={role} className={`active:opacity-60 ${className}`} {...rest} />;
}
