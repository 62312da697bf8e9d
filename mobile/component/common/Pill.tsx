import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const TONES = {
  good: { ground: 'bg-good-soft', text: 'good' },
  warn: { ground: 'bg-warn-soft', text: 'warn' },
  bad: { ground: 'bg-bad-soft', text: 'bad' },
  stop: { ground: 'bg-stop', text: 'white' },
  neutral: { ground: 'bg-field', text: 'muted' },
} satisfies Record<string, { ground: string; text: ColorName }>;

export interface PillLook {
  tone: keyof typeof TONES;
  icon?: IconName;
}

/** A state, told by word and icon as well as colour. */
export function Pill({ tone, icon, label }: PillLook & { label: string }): ReactElement {
  const { ground, text } = TONES[tone];
  return (
    <View className={`max-w-full flex-row items-center gap-1 rounded-card px-2.5 py-1 ${ground}`}>
      {icon && <Icon name={icon} size={13} tone={text} />}
      <Text size="secondary" weight="medium" tone={text} className="shrink">
        {label}
      </Text>
    </View>
  );
}
