import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { spoken } from '@/utils/joinParts';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

interface LeadCardProps {
  title: string;
  text?: string;
  picture?: ReactNode;
  /** Makes the whole card a button, and says what it does. */
  action?: { label: string; onPress(): void };
}

/** The pale yellow card that opens a screen. */
export function LeadCard({ title, text, picture, action }: LeadCardProps): ReactElement {
  return (
    <Card
      tone="lead"
      onPress={action?.onPress}
      spokenLabel={spoken(title, text, action?.label)}
      className="flex-row items-center gap-3"
    >
      <View className="flex-1 gap-0.5">
        <Text size="lead" weight="bold">
          {title}
        </Text>
        {text ? <Text size="secondary">{text}</Text> : null}
        {action && (
          <View className="mt-2 max-w-full flex-row items-center gap-1 self-start rounded-sheet bg-brand py-1.5 pl-3.5 pr-2.5">
            <Text size="secondary" weight="bold" className="shrink">
              {action.label}
            </Text>
            <Icon name="chevron-right" size={16} />
          </View>
        )}
      </View>
      {picture}
    </Card>
  );
}
