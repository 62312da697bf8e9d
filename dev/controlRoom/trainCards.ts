import { DAY_MS, type RunReport } from '@noriba/contract';
import { dateOfDay, dayOfDate } from '@noriba/server/network';
import { findRun } from '@noriba/server/operations';
import type { Controls } from '../controls';
import { html, type Content, type Html } from '../pages/html';
import { shortDate, timeOfDay } from '../pages/times';
import {
  departureOf,
  lastCall,
  reportsByWorking,
  workingKey,
  workingsBetween,
  type Working,
} from '../railway/workings';
import { actionForm, orHint, select, type Option } from './forms';

const DELAY_MINUTES = [3, 5, 10, 20, 30, 60];
const TRAINS_LISTED = 5;
const DAYS_OF_WATCHES = 366;

function trainCard({ network, railway }: Controls, working: Working, report?: RunReport): Html {
  const { run, day } = working;
  const values = { trainNo: run.key, date: dateOfDay(day) };
  const departure = departureOf(network, working, 0);
  const [origin, destination] = [0, lastCall(run)].map((call) => run.stops[call].station.names.en);
  const typeName = network.serviceTypes.find(({ id }) => id === run.type)?.names.en ?? 'Train';
  const cancelled = report?.cancelled.includes(true) ?? false;
  const formationId = report?.formationId ?? run.formation?.id;
  const formations = [...network.formationById.values()].map(({ id, cars, facilities }): Option => [
    id,
    [id, `${cars} cars`, ...facilities].join(' · '),
  ]);
  const delays: Option[] = [
    [0, 'None'],
    ...DELAY_MINUTES.map((minutes): Option => [minutes, `${minutes} min`]),
  ];

  return html`<article class="card stack ${cancelled && 'held'}">
    <div class="row">
      <div class="grow">
        <div class="wrap">
          <h3>${run.express?.names.en ?? `${typeName} ${run.key}`}</h3>
          ${cancelled && html`<span class="pill stop">${report?.cancelled.includes(false) ? 'Partly cancelled' : 'Cancelled'}</span>`}
          ${!!report?.watchers && html`<span class="pill brand">${report.watchers} watching</span>`}
        </div>
        <p class="quiet">
          ${shortDate(network.calendar, departure)}, ${timeOfDay(network.calendar, departure)} · ${origin} →
          ${destination}
        </p>
      </div>
      ${actionForm(
        'cancellation',
        { values: { ...values, cancelled: !cancelled } },
        html`<button class="${cancelled ? 'primary' : 'danger'}">
          ${cancelled ? 'Reinstate' : 'Cancel'}
        </button>`,
      )}
    </div>
    <div class="pair uneven">
      ${formations.length > 0 && actionForm('stock', { values, on: 'change' }, select('Rolling stock', 'formationId', formationId ? formations : [['', 'Unknown'], ...formations], formationId))}
      ${railway && actionForm('delay', { values, on: 'change' }, select('Added delay', 'minutes', delays, railway.delayOf(working)))}
    </div>
  </article>`;
}

export function watchedRuns({ network, clock, operator }: Controls): Promise<RunReport[]> {
  const today = network.calendar.dayAt(clock.now());
  return operator.runs(today - 1, today + DAYS_OF_WATCHES, { watched: true });
}

export async function watchedTrains(controls: Controls): Promise<Content> {
  const cards = (await watchedRuns(controls)).flatMap((report) => {
    const working = findRun(controls.network, report.trainNo, dayOfDate(report.date));
    return working ? trainCard(controls, working, report) : [];
  });
  return orHint(cards, 'Nobody is watching a train. In the app, find a limited express and tap Buy.');
}

/** The trains under way or due within a day that fit the search. An empty one finds limited expresses. */
export async function foundTrains(controls: Controls, search: string): Promise<Content> {
  const { network, operator } = controls;
  const now = controls.clock.now();
  const words = search.trim().toLowerCase();
  const hasExpresses = network.runs.some(({ express }) => express);
  function fits(working: Working): boolean {
    const { run } = working;
    if (!words) return departureOf(network, working, 0) >= now && (!hasExpresses || run.express !== null);
    const names = [run.key, run.express?.names.en, run.express?.names.ja, run.pattern.hops[0].line.names.en];
    return names.some((name) => name?.toLowerCase().includes(words));
  }

  const today = network.calendar.dayAt(now);
  const reports = reportsByWorking(await operator.runs(today - 1, today + 1));
  const cards = workingsBetween(network, now, now + DAY_MS)
    .filter(fits)
    .sort((a, b) => departureOf(network, a, 0) - departureOf(network, b, 0))
    .slice(0, TRAINS_LISTED)
    .map((working) => trainCard(controls, working, reports.get(workingKey(working))));
  return orHint(cards, 'No such train runs in the next 24 hours.');
}
