import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextButton, type TextButtonProps } from './TextButton';

interface StripProps {
  icon: IconName;
  text: string;
  action?: TextButtonProps;
}

/** A quiet grey line of information above a screen's content. */
export function Strip({ icon, text, action }: StripProps): ReactElement {
  return (
    <View role="status" className="min-h-touch flex-row items-center gap-2.5 rounded-xl bg-field px-3.5">
      <Icon name={icon} size={17} />
      <Text size="secondary" className="flex-1 py-2">
        {text}
      </Text>
      {action && <TextButton {...action} />}
    </View>
  );
}
