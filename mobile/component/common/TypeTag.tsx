import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useNames } from '@/i18n/useNames';
import { colors } from '@/theme/tokens';
import { textColorOn } from '@/utils/contrast';
import { Text } from './Text';

interface TagProps {
  label: string;
  ground: string;
  color?: string;
  className?: string;
}

export function Tag({ label, ground, color = textColorOn(ground), className = '' }: TagProps): ReactElement {
  return (
    <View className={`max-w-full rounded-md px-1.5 py-0.5 ${className}`} style={{ backgroundColor: ground }}>
      <Text size="caption" weight="bold" className="text-center" style={{ color }}>
        {label}
      </Text>
    </View>
  );
}

/** A service type, such as Local or Express, on its colour. */
export function TypeTag({ type, className }: { type: string; className?: string }): ReactElement {
  const names = useNames();
  return (
    <Tag
      label={names.typeName(type)}
      ground={names.serviceType(type)?.color ?? colors.faint}
      className={className}
    />
  );
}
