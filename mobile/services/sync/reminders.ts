import { reminderTime, type ExpressWatch } from '@noriba/contract';
import { shallowEqual } from 'react-redux';
import { translatorFor } from '@/i18n';
import { formatsFor } from '@/i18n/formats';
import { selectCatalog } from '@/store/catalogSlice';
import { selectLanguage } from '@/store/preferencesSlice';
import { selectClockOffset } from '@/store/sessionSlice';
import { selectWatches } from '@/store/watchesSlice';
import { toZonedMoment } from '@/utils/toZonedMoment';
import { serverNow } from '../serverClock';
import type { AppThunk, RootState } from '../store';
import type { Reminder } from '../types';

/** It may fire with no connection, so it gives the timetable's time and never says that the train is running. */
function reminderFor(watch: ExpressWatch, state: RootState): Reminder | null {
  if (watch.reminderOffsetMin === null || watch.state === 'cancelled' || watch.state === 'expired')
    return null;
  const { operator, stations } = selectCatalog(state);
  const language = selectLanguage(state);
  const t = translatorFor(language);

  const dueAt = reminderTime(Date.parse(watch.depTime), watch.reminderOffsetMin);
  const formats = formatsFor(language, operator);
  const isSameDay = toZonedMoment(watch.depTime, operator).isSame(dueAt, 'day');
  const time = isSameDay ? formats.time(watch.depTime) : formats.dateTime(watch.depTime);
  const station = stations.find(({ id }) => id === watch.depStationId)?.names[language];
  return {
    watchId: watch.id,
    title: t('system.reminder.title', { train: watch.names[language] }),
    body: station ? t('system.reminder.bodyFrom', { station, time }) : t('system.reminder.body', { time }),
    dueAt,
    fireAt: dueAt - selectClockOffset(state),
  };
}

/**
 * Brings the system's schedule into line with the watches. `renew` also sets again those that look right:
 * Android drops the alarms of a force-stopped app, and makes exact only those set after the rider allowed that.
 */
export function alignReminders({ renew = false } = {}): AppThunk<Promise<void>> {
  return (dispatch, getState, { reminders, inTurn }) =>
    inTurn('reminders', async () => {
      const scheduled = new Map((await reminders.getScheduled()).map((one) => [one.watchId, one]));
      const state = getState();
      const now = dispatch(serverNow());
      const wanted = selectWatches(state)
        .flatMap((watch) => reminderFor(watch, state) ?? [])
        // One that is due and still scheduled is only late, and must be left to fire.
        .filter(({ watchId, dueAt }) => dueAt > now || scheduled.get(watchId)?.dueAt === dueAt);

      for (const watchId of scheduled.keys()) {
        if (!wanted.some((reminder) => reminder.watchId === watchId)) await reminders.cancel(watchId);
      }
      for (const reminder of wanted) {
        const differs = !shallowEqual(reminder, scheduled.get(reminder.watchId));
        if (differs || (renew && reminder.dueAt > now)) await reminders.schedule(reminder);
      }
    });
}
