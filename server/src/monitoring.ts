import { collectDefaultMetrics } from 'prom-client';
import { isDatabaseAway } from './db';
import type { Core, Feature } from './feature';
import type { Api } from './http';
import { dateOfDay } from './network';

/** Premium trains are searched a month ahead, so riders meet the timetable's end that much early. */
const ENDS_SOON_DAYS = 31;

function timetableHealth({ network: { calendar, version }, clock }: Core): object {
  const daysLeft = calendar.lastDay - calendar.dayAt(clock.now());
  return {
    version,
    lastDate: dateOfDay(calendar.lastDay),
    daysLeft,
    endsSoon: daysLeft <= ENDS_SOON_DAYS,
    ended: daysLeft < 0,
  };
}

/** The report matters most during an outage, so a part that needs the database is then just left out. */
async function unlessDatabaseAway<T>(read: () => Promise<T> | T): Promise<T | null> {
  try {
    return await read();
  } catch (error) {
    if (isDatabaseAway(error)) return null;
    throw error;
  }
}

export function monitoringRoutes(api: Api, core: Core, features: readonly Feature[]): void {
  const { db, metrics } = core;
  collectDefaultMetrics({ register: metrics });

  api.get(
    '/health',
    { schema: { summary: 'Answers 204 once the server can answer reads' } },
    (_request, reply) => void reply.code(204).send(),
  );

  api.get('/openapi.json', { schema: { hide: true } }, () => api.swagger());

  api.get(
    '/operator/health',
    { schema: { summary: 'The state of the feeds, the dispatch backlog, the database and the timetable' } },
    async () => {
      const [ping, ...reports] = await Promise.all([
        unlessDatabaseAway(() => db.pool.query('select')),
        ...features.map((feature) => unlessDatabaseAway(() => feature.health?.())),
      ]);
      const database = { reachable: ping !== null, leader: db.leads() };
      return Object.assign({ database, timetable: timetableHealth(core) }, ...reports);
    },
  );

  api.get('/operator/metrics', { schema: { summary: 'Prometheus metrics' } }, (_request, reply) => {
    reply.type(metrics.contentType);
    return metrics.metrics();
  });
}
