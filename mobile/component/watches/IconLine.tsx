import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/component/common/Icon';
import { Text } from '@/component/common/Text';
import type { ColorName } from '@/theme/tokens';

export interface IconLineProps {
  icon: IconName;
  text: string;
  tone?: ColorName;
}

/** One small fact on a train's card. */
export function IconLine({ icon, text, tone = 'muted' }: IconLineProps): ReactElement {
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <Icon name={icon} size={14} tone={tone} />
      <Text size="secondary" weight={tone === 'muted' ? 'regular' : 'medium'} tone={tone} className="shrink">
        {text}
      </Text>
    </View>
  );
}
