import type { DetourLeg } from '@noriba/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormats } from '@/i18n/useFormats';
import { useNames } from '@/i18n/useNames';
import { spoken } from '@/utils/joinParts';
import { Icon } from '../common/Icon';
import { Spoken } from '../common/Spoken';
import { Text } from '../common/Text';
import { LegBar } from '../planner/LegBar';
import { detourRows, type DetourRow } from './detourRows';

export function DetourLegs({ legs }: { legs: DetourLeg[] }): ReactElement {
  const { t } = useTranslation();
  const names = useNames();
  return (
    <View className="gap-2">
      {detourRows(legs, { t, names }).map((row, index) => (
        <Row key={index} {...row} />
      ))}
    </View>
  );
}

function Row({ title, details, minutes, lineIds, substitute }: DetourRow): ReactElement {
  const { t } = useTranslation();
  const duration = useFormats().duration(minutes);
  return (
    <Spoken
      label={spoken(title, substitute && t('detour.substituteLine'), ...details, duration)}
      className="flex-row gap-3"
    >
      <LegBar lineIds={lineIds} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text weight="bold" className="max-w-full">
            {title}
          </Text>
          <Text size="secondary" tone="muted" tabular>
            {duration}
          </Text>
        </View>
        <Text size="secondary" tone="muted">
          {details.join('\n')}
        </Text>
        {substitute && (
          <View className="flex-row items-center gap-1">
            <Icon name="check" size={13} tone="good" />
            <Text size="secondary" weight="medium" tone="good" className="flex-1">
              {t('detour.substituteLine')}
            </Text>
          </View>
        )}
      </View>
    </Spoken>
  );
}
