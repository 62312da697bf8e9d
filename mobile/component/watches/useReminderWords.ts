import { addDays, reminderTime } from '@noriba/contract';
import { useTranslation } from 'react-i18next';
import { useFormats } from '@/i18n/useFormats';

interface ReminderWords {
  /** 0:30 before */
  before(offsetMin: number): string;
  /** today at 8:35 */
  when(offsetMin: number): string;
}

export function useReminderWords(depTime: string, now: number): ReminderWords {
  const { t } = useTranslation();
  const formats = useFormats();
  return {
    before: (offsetMin) =>
      t('watches.reminder.before', {
        offset: `${Math.floor(offsetMin / 60)}:${String(offsetMin % 60).padStart(2, '0')}`,
        duration: formats.duration(offsetMin),
      }),
    when(offsetMin) {
      const due = reminderTime(Date.parse(depTime), offsetMin);
      const [day, today, time] = [formats.dateKey(due), formats.dateKey(now), formats.time(due)];
      if (day === today) return t('watches.reminder.today', { time });
      if (day === addDays(today, 1)) return t('watches.reminder.tomorrow', { time });
      return t('watches.reminder.onDate', { date: formats.date(due), time });
    },
  };
}
