import { addDays, MINUTE_MS, type SearchBy } from '@noriba/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNow } from '@/context/useNow';
import { useFormats } from '@/i18n/useFormats';
import { spoken } from '@/utils/joinParts';
import { FieldButton } from '../FieldButton';
import { Icon } from '../Icon';
import { Segmented } from '../Segmented';
import { Text } from '../Text';
import { DateSheet, type DateRange } from './DateSheet';
import { TimeSheet } from './TimeSheet';

interface Choice {
  by: SearchBy;
  date: string | null;
  time: string | null;
}

export interface When {
  by: SearchBy;
  today: string;
  date: string;
  time: string;
  /** The chosen date and time as an ISO instant. */
  at: string;
  /** A null date or time follows the clock again. */
  change(choice: Partial<Choice>): void;
}

/** A search's date and time. Until the rider picks them they follow the clock, so they never go stale. */
export function useWhen(): When {
  const formats = useFormats();
  const now = useNow(MINUTE_MS / 4);
  const [choice, setChoice] = useState<Choice>({ by: 'departure', date: null, time: null });
  const today = formats.dateKey(now);
  const date = choice.date !== null && choice.date > today ? choice.date : today;
  const time = choice.time ?? formats.timeKey(now);
  return {
    by: choice.by,
    today,
    date,
    time,
    at: formats.instantAt(date, time),
    change: (changed) => setChoice((before) => ({ ...before, ...changed })),
  };
}

/** The depart/arrive toggle, and the date and time fields with their sheets. */
export function WhenFields({ when, range }: { when: When; range: DateRange }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const [sheet, setSheet] = useState<'date' | 'time' | null>(null);
  const nearDay = { [when.today]: t('common.today'), [addDays(when.today, 1)]: t('common.tomorrow') }[
    when.date
  ];
  const date = nearDay
    ? t('common.picker.dayAndDate', { day: nearDay, date: formats.shortDate(when.date) })
    : formats.date(when.date);
  const time = formats.timeOfDay(when.time);

  function pick(choice: Partial<Choice>): void {
    when.change(choice);
    setSheet(null);
  }

  return (
    <>
      <Segmented
        value={when.by}
        onChange={(by) => when.change({ by })}
        options={[
          { value: 'departure', label: t('common.picker.departAt') },
          { value: 'arrival', label: t('common.picker.arriveBy') },
        ]}
      />
      <View className="flex-row flex-wrap gap-gap">
        <FieldButton
          spokenLabel={spoken(t('common.picker.date'), date)}
          onPress={() => setSheet('date')}
          className="grow-[6]"
        >
          <Icon name="calendar" size={17} />
          <Text weight="bold" className="shrink">
            {date}
          </Text>
        </FieldButton>
        <FieldButton
          spokenLabel={spoken(t('common.picker.time'), time)}
          onPress={() => setSheet('time')}
          className="grow"
        >
          <Icon name="clock" size={17} />
          <Text weight="bold" tabular>
            {time}
          </Text>
        </FieldButton>
      </View>
      {sheet === 'date' && (
        <DateSheet
          value={when.date}
          range={range}
          onPick={(picked) => pick({ date: picked })}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'time' && (
        <TimeSheet
          title={t(when.by === 'departure' ? 'common.picker.departAt' : 'common.picker.arriveBy')}
          value={when.time}
          minuteStep={5}
          onPick={(picked) => pick({ time: picked })}
          onNow={() => pick({ by: 'departure', date: null, time: null })}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
