import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useWording } from '@/i18n/useWording';
import { useAdvisoriesQuery } from '@/services/api';
import { dotted, spoken } from '@/utils/joinParts';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { SectionTitle } from '../common/SectionTitle';
import { Text } from '../common/Text';

export function Advisories({ lineId }: { lineId: string }): ReactElement | null {
  const { t, formats, now } = useWording();
  const advisories = useAdvisoriesQuery().currentData?.value.filter(({ lineIds }) =>
    lineIds.includes(lineId),
  );
  if (!advisories?.length) return null;

  return (
    <>
      <SectionTitle title={t('status.advisories')} />
      {advisories.map(({ id, title, body, startsAt, endsAt }) => {
        const period = dotted(
          startsAt && Date.parse(startsAt) > now && t('status.from', { time: formats.dateTime(startsAt) }),
          endsAt && t('status.until', { time: formats.dateTime(endsAt) }),
        );
        return (
          <Card key={id} tone="calm" spokenLabel={spoken(title, period, body)} className="flex-row gap-3">
            <Icon name="info" />
            <View className="flex-1 gap-1">
              <Text weight="medium">{title}</Text>
              {period ? (
                <Text size="secondary" weight="bold" tone="muted">
                  {period}
                </Text>
              ) : null}
              {body ? (
                <Text size="secondary" tone="muted">
                  {body}
                </Text>
              ) : null}
            </View>
          </Card>
        );
      })}
    </>
  );
}
