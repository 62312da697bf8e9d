import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const GROUNDS = { pale: 'bg-mist', brand: 'bg-brand', none: 'bg-transparent' };

interface RoundButtonProps {
  icon: IconName;
  /** Spoken only. */
  label: string;
  onPress(): void;
  ground?: keyof typeof GROUNDS;
  /** A dot that says there is something new. */
  marked?: boolean;
  disabled?: boolean;
}

export function RoundButton({
  icon,
  label,
  onPress,
  ground = 'pale',
  marked,
  disabled,
}: RoundButtonProps): ReactElement {
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled}
      aria-label={label}
      className={`h-touch w-touch items-center justify-center rounded-full ${GROUNDS[ground]}`}
    >
      <Icon name={icon} size={icon.startsWith('chevron') ? 24 : 20} tone={disabled ? 'dash' : 'ink'} />
      {marked && (
        <View className="absolute right-2 top-2 h-3 w-3 rounded-full border-2 border-mist bg-stop" />
      )}
    </Touchable>
  );
}
