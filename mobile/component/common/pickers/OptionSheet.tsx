import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { spacing } from '@/theme/tokens';
import { spoken } from '@/utils/joinParts';
import { Icon } from '../Icon';
import { RowText } from '../RowText';
import { Sheet } from '../Sheet';
import { Touchable } from '../Touchable';

/** Longer lists are virtualized in a full-height sheet. */
const MAX_UNVIRTUALIZED_COUNT = 30;

interface Option<Value> {
  value: Value;
  label: string;
  hint?: string;
  leading?: ReactNode;
}

interface OptionSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onPick(value: Value): void;
  onClose(): void;
}

/** Picks one of `options`, and closes. */
export function OptionSheet<Value extends string>({
  title,
  options,
  value,
  onPick,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  const isVirtualized = options.length > MAX_UNVIRTUALIZED_COUNT;
  const renderOption = (option: Option<Value>): ReactElement => (
    <Touchable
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
  );

  return (
    <Sheet title={title} tall={isVirtualized} onClose={onClose}>
      {isVirtualized ? (
        <FlashList
          role="radiogroup"
          aria-label={title}
          data={options}
          keyExtractor={(option) => option.value}
          renderItem={({ item }) => renderOption(item)}
          contentContainerStyle={{ paddingHorizontal: spacing.gutter }}
        />
      ) : (
        <View role="radiogroup" aria-label={title}>
          {options.map((option) => (
            <View key={option.value}>{renderOption(option)}</View>
          ))}
        </View>
      )}
    </Sheet>
  );
}
