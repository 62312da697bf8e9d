import type { ReactElement } from 'react';
import { View } from 'react-native';
import { tileShadow } from '@/theme/tokens';
import { spoken } from '@/utils/joinParts';
import { CountBadge } from './CountBadge';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedProps<Value> {
  options: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function Segmented<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedProps<Value>): ReactElement {
  return (
    <View role="radiogroup" className="flex-row rounded-sheet bg-field p-[3px]">
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            aria-label={spoken(option.label, option.count?.toString())}
            onPress={() => onChange(option.value)}
            className={`min-h-touch flex-1 flex-row items-center justify-center gap-2 rounded-sheet px-2 py-1 ${chosen ? 'bg-white' : 'bg-transparent'}`}
            style={chosen ? { boxShadow: tileShadow } : undefined}
          >
            {option.count !== undefined && <CountBadge value={option.count} />}
            <Text weight={chosen ? 'bold' : 'medium'} capped className="shrink text-center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
