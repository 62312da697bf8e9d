import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useWording } from '@/i18n/useWording';
import { spoken } from '@/utils/joinParts';
import { Picture } from '../common/art/Picture';
import { Card } from '../common/Card';
import { Text } from '../common/Text';

export function ResumptionCard({ estimate }: { estimate: string | null }): ReactElement {
  const { t, formats, now } = useWording();
  const passed = estimate !== null && Date.parse(estimate) < now;
  const when = estimate
    ? t('status.resumeAbout', { time: formats.stamp(estimate, now) })
    : t('status.undetermined');
  return (
    <Card
      tone="lead"
      spokenLabel={spoken(t('status.resume'), when, passed && t('status.resumePassed'))}
      className="flex-row items-center gap-3"
    >
      <View className="flex-1">
        <Text>{t('status.resume')}</Text>
        <Text size={estimate ? 'figure' : 'title'} weight="bold" tone={passed ? 'muted' : 'ink'} capped>
          {when}
        </Text>
        {passed && (
          <Text size="secondary" weight="medium" tone="bad">
            {t('status.resumePassed')}
          </Text>
        )}
      </View>
      <Picture name="clock" size={56} />
    </Card>
  );
}
