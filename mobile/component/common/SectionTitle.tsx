import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionTitleProps {
  title: string;
  /** Stands at the right, such as "2 of 10". */
  note?: string;
  action?: { label: string; spokenLabel?: string; onPress(): void };
}

export function SectionTitle({ title, note, action }: SectionTitleProps): ReactElement {
  return (
    <View className={`flex-row items-center gap-3 ${action ? '-my-3' : 'my-0'}`}>
      <Text role="heading" size="secondary" weight="bold" tone="muted" className="flex-1">
        {title}
      </Text>
      {note ? (
        <Text size="secondary" weight="medium" tone="muted">
          {note}
        </Text>
      ) : null}
      {action && (
        <Touchable
          aria-label={action.spokenLabel ?? action.label}
          onPress={() => action.onPress()}
          className="min-h-touch min-w-touch items-end justify-center"
        >
          <Text size="secondary" weight="bold">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
