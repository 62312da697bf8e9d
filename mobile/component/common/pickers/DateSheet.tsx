import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormats } from '@/i18n/useFormats';
import { spoken } from '@/utils/joinParts';
import { monthGrid, shiftMonth } from '@/utils/monthGrid';
import { RoundButton } from '../RoundButton';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** Dates are `YYYY-MM-DD`. */
export interface DateRange {
  first: string;
  last: string;
  /** Days after `after` carry a mark, which `label` explains. */
  marked?: { after: string; label: string };
  /** A line under the calendar. */
  note?: string;
}

interface DateSheetProps {
  value: string;
  range: DateRange;
  onPick(date: string): void;
  onClose(): void;
}

export function DateSheet({ value, range, onPick, onClose }: DateSheetProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const [month, setMonth] = useState(value.slice(0, 7));
  const weeks = monthGrid(month);

  return (
    <Sheet title={t('common.picker.date')} onClose={onClose}>
      <View className="flex-row items-center">
        <RoundButton
          icon="chevron-left"
          label={t('common.picker.previousMonth')}
          disabled={month <= range.first.slice(0, 7)}
          onPress={() => setMonth(shiftMonth(month, -1))}
        />
        <Text size="lead" weight="bold" aria-live="polite" className="flex-1 text-center">
          {formats.month(`${month}-01`)}
        </Text>
        <RoundButton
          icon="chevron-right"
          label={t('common.picker.nextMonth')}
          disabled={month >= range.last.slice(0, 7)}
          onPress={() => setMonth(shiftMonth(month, 1))}
        />
      </View>
      {/* As tall as the longest month, so that the arrows stay under the thumb. */}
      <View className="-mx-2.5 min-h-[300px]">
        <View aria-hidden className="flex-row pb-1">
          {weeks[0].map((date) => (
            <Text
              key={date}
              size="caption"
              weight="medium"
              tone="muted"
              capped
              className="flex-1 text-center"
            >
              {formats.weekday(date)}
            </Text>
          ))}
        </View>
        {weeks.map((week) => (
          <View key={week[0]} className="flex-row">
            {week.map((date) => (
              <View key={date} className="flex-1">
                {date.startsWith(month) && (
                  <Day date={date} range={range} chosen={date === value} onPick={onPick} />
                )}
              </View>
            ))}
          </View>
        ))}
      </View>
      {range.marked && (
        <View className="flex-row items-center gap-2">
          <View className="h-5 w-5 items-center justify-center rounded-full bg-soft">
            <View className="h-1 w-1 rounded-full bg-ink" />
          </View>
          <Text size="secondary" className="flex-1">
            {range.marked.label}
          </Text>
        </View>
      )}
      {range.note ? (
        <Text size="secondary" tone="muted">
          {range.note}
        </Text>
      ) : null}
    </Sheet>
  );
}

interface DayProps extends Pick<DateSheetProps, 'range' | 'onPick'> {
  date: string;
  chosen: boolean;
}

function Day({ date, range, chosen, onPick }: DayProps): ReactElement {
  const formats = useFormats();
  const open = date >= range.first && date <= range.last;
  const mark = open && range.marked && date > range.marked.after ? range.marked.label : null;
  const restingGround = mark ? 'bg-soft' : 'bg-transparent';
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      aria-label={spoken(formats.date(date), mark)}
      disabled={!open}
      onPress={() => onPick(date)}
      className="h-[46px] items-center justify-center"
    >
      <View
        className={`h-10 w-10 items-center justify-center overflow-hidden rounded-full ${chosen ? 'bg-brand' : restingGround}`}
      >
        <Text weight={open ? 'bold' : 'regular'} tone={open ? 'ink' : 'dash'} capped>
          {Number(date.slice(8))}
        </Text>
        {mark ? <View className="absolute bottom-1 h-1 w-1 rounded-full bg-ink" /> : null}
      </View>
    </Touchable>
  );
}
