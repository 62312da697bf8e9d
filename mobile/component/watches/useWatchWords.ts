import type { WatchState } from '@noriba/contract';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { PillLook } from '@/component/common/Pill';
import { useFormats } from '@/i18n/useFormats';
import { useNames } from '@/i18n/useNames';
import type { Watch } from '@/store/watchesSlice';
import { dotted, spoken } from '@/utils/joinParts';
import { useReminderWords } from './useReminderWords';

type Mark = PillLook & { label: string };

const STATE_LOOKS: Record<WatchState, PillLook> = {
  active: { tone: 'good', icon: 'check' },
  cancelled: { tone: 'stop', icon: 'x-circle' },
  reinstated: { tone: 'good', icon: 'rotate-ccw' },
  expired: { tone: 'neutral', icon: 'clock' },
};

/** "Active" is said only of a watch that the server holds, for a train that is in the timetable. */
function marksOf({ state, unsynced, unlisted }: Watch, t: TFunction): Mark[] {
  const warnings: Mark[] = [];
  if (unlisted && state !== 'expired')
    warnings.push({ tone: 'bad', icon: 'alert-triangle', label: t('watches.unlisted') });
  if (unsynced) warnings.push({ tone: 'warn', icon: 'upload-cloud', label: t('watches.unsynced') });
  if (state === 'active' && warnings.length > 0) return warnings;
  return [{ ...STATE_LOOKS[state], label: t(`watches.state.${state}`) }, ...warnings];
}

export interface WatchWords {
  train: string;
  marks: Mark[];
  /** The rider needs another train. */
  lost: boolean;
  time: string;
  /** Today · Kogane → Misaki */
  journey: string;
  /** 0:30 before · today at 8:35. Null where no reminder is coming. */
  reminder: string | null;
  spokenLabel: string;
}

export function useWatchWords(watch: Watch, now: number): WatchWords {
  const { t } = useTranslation();
  const formats = useFormats();
  const names = useNames();
  const { before, when } = useReminderWords(watch.depTime, now);

  const offset = watch.state === 'cancelled' || watch.state === 'expired' ? null : watch.reminderOffsetMin;
  const train = watch.names[names.language];
  const marks = marksOf(watch, t);
  const [day, time] = [formats.day(watch.depTime, now), formats.time(watch.depTime)];
  const trip = names.trip(watch.depStationId, watch.arrStationId);
  return {
    train,
    marks,
    lost: watch.state === 'cancelled' || (watch.unlisted === true && watch.state !== 'expired'),
    time,
    journey: dotted(day, trip),
    reminder: offset === null ? null : dotted(before(offset), when(offset)),
    spokenLabel: spoken(
      train,
      ...marks.map(({ label }) => label),
      `${day} ${time}`,
      trip,
      offset !== null && t('watches.reminder.due', { when: when(offset) }),
      watch.state !== 'expired' && t(`watches.cancelNotice.${watch.cancelNotice ? 'on' : 'off'}`),
    ),
  };
}
