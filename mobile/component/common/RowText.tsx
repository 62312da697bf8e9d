import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

/** The words in the middle of a row. */
export function RowText({ label, hint }: { label: string; hint?: string }): ReactElement {
  return (
    <View className="flex-1">
      <Text weight="medium">{label}</Text>
      {hint ? (
        <Text size="secondary" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
