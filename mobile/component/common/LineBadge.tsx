import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useNames } from '@/i18n/useNames';
import { colors, type TextSize } from '@/theme/tokens';
import { textColorOn } from '@/utils/contrast';
import { Text } from './Text';

const SIZES = {
  small: { box: 'min-h-6 min-w-6 rounded-md', text: 'caption' },
  medium: { box: 'min-h-8 min-w-8 rounded-[9px]', text: 'body' },
  large: { box: 'min-h-touch min-w-touch rounded-xl', text: 'title' },
} satisfies Record<string, { box: string; text: TextSize }>;

/** A line's letter on its colour. Its name always stands or is spoken beside it. */
export function LineBadge({
  lineId,
  size = 'medium',
}: {
  lineId: string;
  size?: keyof typeof SIZES;
}): ReactElement {
  const line = useNames().line(lineId);
  const ground = line?.color ?? colors.faint;
  return (
    <View
      aria-hidden
      className={`items-center justify-center px-1 ${SIZES[size].box}`}
      style={{ backgroundColor: ground }}
    >
      <Text size={SIZES[size].text} weight="bold" capped style={{ color: textColorOn(ground) }}>
        {line?.code ?? '–'}
      </Text>
    </View>
  );
}
