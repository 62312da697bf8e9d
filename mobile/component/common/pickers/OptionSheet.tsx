import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { spoken } from '@/utils/joinParts';
import { Icon } from '../Icon';
import { RowText } from '../RowText';
import { Sheet } from '../Sheet';
import { Touchable } from '../Touchable';

interface OptionSheetProps<Value> {
  title: string;
  options: readonly { value: Value; label: string; hint?: string; leading?: ReactNode }[];
  value: Value | null;
  onPick(value: Value): void;
  onClose(): void;
}

/** Picks one of a short list, and closes. */
export function OptionSheet<Value extends string>({
  title,
  options,
  value,
  onPick,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        {options.map((option) => (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            aria-label={spoken(option.label, option.hint)}
            onPress={() => {
              onClose();
              onPick(option.value);
            }}
            className={`min-h-[52px] flex-row items-center gap-3 rounded-card px-3 py-2 ${option.value === value ? 'bg-soft' : 'bg-white'}`}
          >
            {option.leading}
            <RowText label={option.label} hint={option.hint} />
            {option.value === value && <Icon name="check" />}
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}
