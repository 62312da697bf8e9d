import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { TextButton, type TextButtonProps } from './TextButton';

interface SectionTitleProps {
  title: string;
  /** Stands at the right, such as "2 of 10". */
  note?: string;
  action?: TextButtonProps;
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
      {action && <TextButton {...action} />}
    </View>
  );
}
