import { REMINDER_OFFSETS } from '@noriba/contract';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Wheel } from '@/component/common/pickers/Wheel';

const hoursOf = (offsetMin: number): number => Math.floor(offsetMin / 60);

const HOURS = [...new Set(REMINDER_OFFSETS.map(hoursOf))].map((value) => ({ value, label: String(value) }));

interface ReminderPickerProps {
  offsetMin: number;
  onChange(offsetMin: number): void;
}

/** Two wheels that together offer each allowed offset, and no other. */
export const ReminderPicker = memo(function ReminderPicker({
  offsetMin,
  onChange,
}: ReminderPickerProps): ReactElement {
  const { t } = useTranslation();
  const hours = hoursOf(offsetMin);
  const withinTheHour = REMINDER_OFFSETS.filter((offset) => hoursOf(offset) === hours);
  return (
    <View className="flex-row">
      <Wheel
        ends="start"
        label={t('watches.reminder.hours')}
        unit={t('watches.reminder.hourUnit')}
        options={HOURS}
        value={hours}
        onChange={(picked) => onChange(Math.max(REMINDER_OFFSETS[0], picked * 60 + (offsetMin % 60)))}
      />
      <Wheel
        ends="end"
        label={t('watches.reminder.minutes')}
        unit={t('watches.reminder.minuteUnit')}
        options={withinTheHour.map((value) => ({ value, label: String(value % 60).padStart(2, '0') }))}
        value={offsetMin}
        onChange={onChange}
      />
    </View>
  );
});
