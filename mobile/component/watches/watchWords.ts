import { addDays, reminderTime, type WatchState } from '@noriba/contract';
import type { PillLook } from '@/component/common/Pill';
import type { Wording } from '@/i18n/useWording';
import type { Watch } from '@/store/watchesSlice';
import { dotted, spoken } from '@/utils/joinParts';

type Mark = PillLook & { label: string };

export interface WatchWords {
  train: string;
  marks: Mark[];
  /** The rider needs another train. */
  lost: boolean;
  time: string;
  /** Today · Kogane → Misaki */
  journey: string;
  /** 30 min before · today at 8:35. Null without a reminder, and while it is withdrawn. */
  reminder: string | null;
  spokenLabel: string;
}

const STATE_LOOKS: Record<WatchState, PillLook> = {
  active: { tone: 'good', icon: 'check' },
  cancelled: { tone: 'stop', icon: 'x-circle' },
  reinstated: { tone: 'good', icon: 'rotate-ccw' },
  expired: { tone: 'neutral', icon: 'clock' },
};

/** "Active" is said only of a watch that the server holds, for a train that is in the timetable. */
function marksOf({ state, unsynced, unlisted }: Watch, { t }: Wording): Mark[] {
  const warnings: Mark[] = [];
  if (unlisted && state !== 'expired') {
    warnings.push({ tone: 'bad', icon: 'alert-triangle', label: t('watches.unlisted') });
  }
  if (unsynced) warnings.push({ tone: 'warn', icon: 'upload-cloud', label: t('watches.unsynced') });
  if (state === 'active' && warnings.length > 0) return warnings;
  return [{ ...STATE_LOOKS[state], label: t(`watches.state.${state}`) }, ...warnings];
}

/** today at 8:35 */
export function reminderDue(depTime: string, offsetMin: number, { t, formats, now }: Wording): string {
  const due = reminderTime(Date.parse(depTime), offsetMin);
  const [day, today, time] = [formats.dateKey(due), formats.dateKey(now), formats.time(due)];
  if (day === today) return t('watches.reminder.today', { time });
  if (day === addDays(today, 1)) return t('watches.reminder.tomorrow', { time });
  return t('watches.reminder.onDate', { date: formats.date(due), time });
}

export function watchWords(watch: Watch, wording: Wording): WatchWords {
  const { t, formats, names, now } = wording;
  const [cancelled, expired] = [watch.state === 'cancelled', watch.state === 'expired'];
  const offset = cancelled || expired ? null : watch.reminderOffsetMin;
  const when = offset !== null && reminderDue(watch.depTime, offset, wording);
  const train = watch.names[names.language];
  const marks = marksOf(watch, wording);
  const [day, time] = [formats.day(watch.depTime, now), formats.time(watch.depTime)];
  const trip = names.trip(watch.depStationId, watch.arrStationId);
  return {
    train,
    marks,
    lost: cancelled || (watch.unlisted === true && !expired),
    time,
    journey: dotted(day, trip),
    reminder:
      offset === null
        ? null
        : dotted(t('watches.reminder.before', { duration: formats.duration(offset) }), when),
    spokenLabel: spoken(
      train,
      ...marks.map(({ label }) => label),
      `${day} ${time}`,
      trip,
      when && t('watches.reminder.due', { when }),
      !expired && t(`watches.cancelNotice.${watch.cancelNotice ? 'on' : 'off'}`),
    ),
  };
}
