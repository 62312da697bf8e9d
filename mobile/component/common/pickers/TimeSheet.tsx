import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { Wheel } from './Wheel';

const HOURS = Array.from({ length: 24 }, (_, hour) => ({ value: hour, label: String(hour) }));

function twoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

interface TimeSheetProps {
  title: string;
  /** `HH:mm` */
  value: string;
  minuteStep: number;
  onPick(time: string): void;
  /** Offers "Now" as well. */
  onNow?(): void;
  onClose(): void;
}

export function TimeSheet({
  title,
  value,
  minuteStep,
  onPick,
  onNow,
  onClose,
}: TimeSheetProps): ReactElement {
  const { t } = useTranslation();
  const [startHour, startMinute] = value.split(':').map(Number);
  const [hour, setHour] = useState(startHour);
  const [minute, setMinute] = useState(startMinute - (startMinute % minuteStep));
  const minutes = Array.from({ length: 60 / minuteStep }, (_, step) => ({
    value: step * minuteStep,
    label: twoDigits(step * minuteStep),
  }));

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <View className="flex-row gap-gap">
          {onNow && (
            <Button kind="secondary" label={t('common.picker.now')} onPress={onNow} className="flex-1" />
          )}
          <Button
            label={t('common.done')}
            onPress={() => onPick(`${twoDigits(hour)}:${twoDigits(minute)}`)}
            className="flex-1"
          />
        </View>
      }
    >
      <View className="w-60 flex-row self-center py-2">
        <Wheel label={t('common.picker.hour')} options={HOURS} value={hour} onChange={setHour} ends="start" />
        <Wheel
          label={t('common.picker.minute')}
          options={minutes}
          value={minute}
          onChange={setMinute}
          ends="end"
        />
        <View aria-hidden className="absolute inset-y-0 left-1/2 -ml-2 w-4 items-center justify-center">
          <Text size="title" weight="bold" capped>
            :
          </Text>
        </View>
      </View>
    </Sheet>
  );
}
