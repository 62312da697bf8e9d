import { MINUTE_MS } from '@noriba/contract';
import { runPatchSchema } from '@noriba/contract/schemas';
import moment from 'moment-timezone';
import { z } from 'zod';
import type { Controls } from '../controls';
import { FEED_KINDS } from '../feeds/switchboard';
import { OperatorRefusal } from '../operatorClient';
import { shortDate, timeOfDay } from '../pages/times';
import { FEEDS } from './feedCards';
import { postIncident, resolveIncident } from './incidentActions';

const trainForm = runPatchSchema.pick({ trainNo: true, date: true });
const minutesField = z.coerce.number().int().min(0).max(1440);

function clockReading({ network: { calendar }, clock }: Controls): string {
  return `The clock says ${shortDate(calendar, clock.now())}, ${timeOfDay(calendar, clock.now())}.`;
}

/** What each form does, by its address. An action answers with the words that confirm it. */
export const ACTIONS: Record<string, (controls: Controls, form: unknown) => Promise<string> | string> = {
  incident: postIncident,
  resolve: resolveIncident,

  async cancellation({ operator }, form) {
    const patch = trainForm.extend({ cancelled: z.stringbool() }).parse(form);
    await operator.patchRuns([patch]);
    return `Train ${patch.trainNo} is ${patch.cancelled ? 'cancelled' : 'reinstated'}.`;
  },

  async stock({ operator }, form) {
    const patch = trainForm.extend({ formationId: z.string() }).parse(form);
    await operator.patchRuns([patch]);
    return `Train ${patch.trainNo} now runs with ${patch.formationId}.`;
  },

  delay({ railway }, form) {
    const { minutes, ...train } = trainForm.extend({ minutes: minutesField }).parse(form);
    if (!railway) throw new OperatorRefusal("A replay's trains run as they were captured.");
    railway.delay(train, minutes);
    return `Train ${train.trainNo} ${minutes ? `is delayed by ${minutes} min` : 'has no added delay'}.`;
  },

  feed({ feeds }, form) {
    const { kind, dead } = z.object({ kind: z.enum(FEED_KINDS), dead: z.stringbool() }).parse(form);
    if (dead) feeds.divert(kind, 'dead');
    else feeds.restore(kind);
    return `The ${FEEDS[kind].name.toLowerCase()} feed is ${dead ? 'dead' : 'live again'}.`;
  },

  'clock-advance'(controls, form) {
    controls.clock.advance(z.object({ minutes: minutesField }).parse(form).minutes * MINUTE_MS);
    return clockReading(controls);
  },

  'clock-set'(controls, form) {
    const wallTimeField = z.iso
      .datetime({ local: true })
      .startsWith('20', 'The year must lie from 2000 to 2099.');
    const { wallTime } = z.object({ wallTime: wallTimeField }).parse(form);
    controls.clock.set(moment.tz(wallTime, controls.network.calendar.timeZone).valueOf());
    return clockReading(controls);
  },

  'clock-run'({ clock }, form) {
    clock.setRunning(z.object({ running: z.stringbool() }).parse(form).running);
    return `The clock is ${clock.isRunning() ? 'running' : 'held'}.`;
  },
};
