import type { QuietHours } from '@noriba/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormats } from '@/i18n/useFormats';
import { dotted, spoken } from '@/utils/joinParts';
import { RowCard } from '../common/Card';
import { FieldButton } from '../common/FieldButton';
import { Icon } from '../common/Icon';
import { TimeSheet } from '../common/pickers/TimeSheet';
import { Text } from '../common/Text';
import { ToggleRow } from '../common/ToggleRow';

const OVERNIGHT: QuietHours = { start: '23:00', end: '06:00' };
const EDGES = ['start', 'end'] as const;

export function isEmptyPeriod(hours: QuietHours | null): boolean {
  return hours !== null && hours.start === hours.end;
}

interface QuietHoursCardProps {
  value: QuietHours | null;
  onChange(value: QuietHours | null): void;
}

export function QuietHoursCard({ value, onChange }: QuietHoursCardProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const [picking, setPicking] = useState<keyof QuietHours | null>(null);

  return (
    <RowCard>
      <View>
        <ToggleRow
          leading={<Icon name="moon" />}
          label={t('notifications.quietHours')}
          hint={t('notifications.quietHint')}
          value={value !== null}
          onChange={(on) => onChange(on ? OVERNIGHT : null)}
        />
        {value && (
          <View className="flex-row flex-wrap gap-gap pb-3.5">
            {EDGES.map((edge) => (
              <FieldButton
                key={edge}
                spokenLabel={spoken(t(`notifications.${edge}`), formats.timeOfDay(value[edge]))}
                onPress={() => setPicking(edge)}
                className="grow"
              >
                <Text tone="muted">{t(`notifications.${edge}`)}</Text>
                <Text weight="bold" tabular>
                  {formats.timeOfDay(value[edge])}
                </Text>
              </FieldButton>
            ))}
          </View>
        )}
        {isEmptyPeriod(value) && (
          <Text size="secondary" weight="medium" tone="bad" aria-live="polite" className="pb-3">
            {t('notifications.sameTimes')}
          </Text>
        )}
        {value && picking && (
          <TimeSheet
            title={dotted(t('notifications.quietHours'), t(`notifications.${picking}`))}
            value={value[picking]}
            minuteStep={30}
            onPick={(time) => {
              onChange({ ...value, [picking]: time });
              setPicking(null);
            }}
            onClose={() => setPicking(null)}
          />
        )}
      </View>
    </RowCard>
  );
}
