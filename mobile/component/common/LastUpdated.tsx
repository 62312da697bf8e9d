import type { ReactElement } from 'react';
import { useWording } from '@/i18n/useWording';
import { Text } from './Text';

export function LastUpdated({ at }: { at: number }): ReactElement {
  const { t, formats, now } = useWording();
  return (
    <Text size="secondary" tone="muted" className="text-center">
      {t('common.lastUpdated', { time: formats.stamp(at, now) })}
    </Text>
  );
}
