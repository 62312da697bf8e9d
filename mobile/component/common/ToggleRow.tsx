import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { spoken } from '@/utils/joinParts';
import { RowText } from './RowText';
import { Touchable } from './Touchable';

interface ToggleRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
  /** A badge or an icon. */
  leading?: ReactNode;
}

/** The whole row is the switch, so that it is easy to hit. */
export function ToggleRow({ label, hint, value, onChange, leading }: ToggleRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      aria-label={spoken(label, hint)}
      onPress={() => onChange(!value)}
      className="min-h-[54px] flex-row items-center gap-3 py-2.5"
    >
      {leading}
      <RowText label={label} hint={hint} />
      <View
        className={`h-[30px] w-[50px] justify-center rounded-full px-[3px] ${value ? 'items-end bg-brand' : 'items-start bg-border'}`}
      >
        <View
          className={`h-6 w-6 rounded-full border ${value ? 'border-ink bg-ink' : 'border-dash bg-white'}`}
        />
      </View>
    </Touchable>
  );
}
