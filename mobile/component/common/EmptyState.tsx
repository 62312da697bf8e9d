import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Animation } from './Animation';
import { Button } from './Button';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  /** The next step to take. */
  hint?: string;
  action?: { label: string; onPress(): void };
  picture?: ReactNode;
}

export function EmptyState({ title, hint, action, picture }: EmptyStateProps): ReactElement {
  return (
    <View className="items-center gap-2 px-2 py-8">
      {picture ?? <Animation name="empty" size={148} />}
      <Text size="lead" weight="bold" className="mt-2 max-w-full text-center">
        {title}
      </Text>
      {hint ? (
        <Text tone="muted" className="max-w-full text-center">
          {hint}
        </Text>
      ) : null}
      {action && (
        <Button compact label={action.label} onPress={action.onPress} className="mt-3 min-w-40 max-w-full" />
      )}
    </View>
  );
}
