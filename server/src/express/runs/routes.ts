import type { RunReport, RunReportQuery } from '@noriba/contract';
import { runPatchSchema, runReportQuerySchema, runReportSchema } from '@noriba/contract/schemas';
import type { Core } from '../../feature';
import type { Api } from '../../http';
import { dateOfDay, dayOfDate } from '../../network';
import { findRun, slotOf, type Operations } from '../../operations';
import type { DatedRun } from '../../realtime';
import type { Seats } from '../seats';
import { watcherCounts } from '../watches/queries';
import { readPatches } from './readPatches';

export function runRoutes(
  api: Api,
  { network, db }: Core,
  { operations, seats }: { operations: Operations; seats: Seats },
): void {
  async function reportRuns({ from, to, watched }: RunReportQuery): Promise<RunReport[]> {
    const runs = new Map<number, DatedRun & { watchers?: number }>();
    for (const posted of watched ? [] : [...seats.postedRuns(), ...operations.postedRuns()]) {
      runs.set(slotOf(network, posted), posted);
    }
    for (const { trainNo, date, watchers } of await watcherCounts(db)) {
      const found = findRun(network, trainNo, dayOfDate(date));
      if (found) runs.set(slotOf(network, found), { ...found, watchers });
    }
    const [firstDay, lastDay] = [dayOfDate(from), dayOfDate(to)];
    const start = ({ run }: DatedRun): number => run.pattern.departures[run.offset];
    return [...runs.values()]
      .filter(({ day }) => day >= firstDay && day <= lastDay)
      .sort((a, b) => a.day - b.day || start(a) - start(b))
      .map((dated) => ({
        trainNo: dated.run.key,
        date: dateOfDay(dated.day),
        ...operations.postedFor(dated),
        seats: seats.postedFor(dated),
        watchers: dated.watchers ?? 0,
      }));
  }

  api.patch(
    '/operator/runs',
    {
      schema: {
        summary: 'Post seats, formations, cancellations and reinstatements',
        body: runPatchSchema.array(),
      },
    },
    async (request, reply) => {
      const amendments = readPatches(network, request.body);
      await db.transaction(async (tx) => {
        await seats.post(tx, amendments.seats);
        await operations.setFormations(tx, amendments.formations);
        // Last, because from here to the commit every other notice has to wait.
        await operations.setCancelled(tx, amendments.cancellations);
      });
      return reply.code(204).send();
    },
  );

  api.get(
    '/operator/runs',
    {
      schema: {
        summary: 'The runs that have anything posted or are watched',
        querystring: runReportQuerySchema,
        response: { 200: runReportSchema.array() },
      },
    },
    (request) => reportRuns(request.query),
  );
}
