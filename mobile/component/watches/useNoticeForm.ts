import { REMINDER_STEP_MIN, reminderHasPassed, SECOND_MS, type ExpressWatch } from '@noriba/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '@/context/useNow';
import { useFormats } from '@/i18n/useFormats';
import { useNames } from '@/i18n/useNames';
import type { NoticeChoices } from '@/services/actions/watches';
import { dotted } from '@/utils/joinParts';
import { useReminderWords } from './useReminderWords';

/** The picker opens at the first of these that is still ahead. */
const SUGGESTED_OFFSETS = [30, 20, 10];

export interface NoticeForm {
  /** Minamo 11 · Today 9:05 from Kogane */
  subject: string;
  choices: NoticeChoices;
  /** When the reminder comes, in words. */
  reminderDue: string;
  /** Blocks saving. */
  reminderPassed: boolean;
  setCancelNotice(on: boolean): void;
  setReminding(on: boolean): void;
  setOffsetMin(offsetMin: number): void;
}

/** In an `edit`, a reminder that has already come may stay as it is. A `new` save can hold none. */
export function useNoticeForm(
  train: Pick<ExpressWatch, 'names' | 'depTime' | 'depStationId'>,
  saved: NoticeChoices | undefined,
  purpose: 'new' | 'edit',
): NoticeForm {
  const { t } = useTranslation();
  const formats = useFormats();
  const names = useNames();
  const now = useNow(SECOND_MS);
  const words = useReminderWords(train.depTime, now);
  const hasPassed = (offset: number): boolean => reminderHasPassed(Date.parse(train.depTime), offset, now);
  const savedOffset = saved?.reminderOffsetMin ?? null;
  const blocks = (offset: number): boolean =>
    hasPassed(offset) && !(purpose === 'edit' && offset === savedOffset);

  const [cancelNotice, setCancelNotice] = useState(saved?.cancelNotice ?? false);
  const [reminding, setReminding] = useState(savedOffset !== null && !blocks(savedOffset));
  const [offsetMin, setOffsetMin] = useState(
    savedOffset ?? SUGGESTED_OFFSETS.find((offset) => !hasPassed(offset)) ?? REMINDER_STEP_MIN,
  );

  const boarding = t('watches.boarding', {
    day: formats.day(train.depTime, now),
    time: formats.time(train.depTime),
    station: names.stationName(train.depStationId),
  });
  return {
    subject: dotted(train.names[names.language], boarding),
    choices: { cancelNotice, reminderOffsetMin: reminding ? offsetMin : null },
    reminderDue: words.when(offsetMin),
    reminderPassed: reminding && blocks(offsetMin),
    setCancelNotice,
    setReminding,
    setOffsetMin,
  };
}
