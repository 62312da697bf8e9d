import { REMINDER_STEP_MIN, reminderHasPassed, SECOND_MS, type ExpressWatch } from '@noriba/contract';
import { useState } from 'react';
import { useNow } from '@/context/useNow';
import { useWording } from '@/i18n/useWording';
import type { NoticeChoices } from '@/services/actions/watches';
import { dotted } from '@/utils/joinParts';
import { reminderDue } from './watchWords';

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
  // Each second, so that the form never offers a save that would be refused.
  const wording = { ...useWording(), now: useNow(SECOND_MS) };
  const { t, formats, names, now } = wording;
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
    reminderDue: reminderDue(train.depTime, offsetMin, wording),
    reminderPassed: reminding && blocks(offsetMin),
    setCancelNotice,
    setReminding,
    setOffsetMin,
  };
}
