import type { DetourQuery } from '@noriba/contract';
import {
  detourQuerySchema,
  detourRouteSchema,
  diagramQuerySchema,
  journeyQuerySchema,
  journeySchema,
} from '@noriba/contract/schemas';
import type { Core, Feature } from '../feature';
import { languageOf, Refusal } from '../http';
import { requireLine, requireStation, requireTimetable } from '../network';
import type { Operations } from '../operations';
import { buildChanges, minutesOnFoot } from './changes';
import { describeDetours, DIAGRAM_PATH } from './describeDetours';
import { describeJourney } from './describeJourney';
import { findDetours } from './detours';
import { drawDiagram } from './diagram';
import type { Ends } from './itinerary';
import { findJourneys } from './journeys';
import { createRouter } from './router';
import { createSearchQueue } from './searchQueue';

export function createRouting({ network, clock }: Core, { operations }: { operations: Operations }): Feature {
  const queue = createSearchQueue();
  const changes = buildChanges(network);
  const router = createRouter(network, operations, changes, queue.pause);

  function requireEnds(query: DetourQuery): Ends {
    const from = requireStation(network, query.from);
    const to = requireStation(network, query.to);
    if (from !== to) return { from, to };
    throw new Refusal(422, 'sameStation', {
      en: 'Choose two different places to travel between.',
      ja: '出発と到着には別の駅・停留所を選んでください。',
    });
  }

  return {
    routes(api) {
      api.get(
        '/journeys',
        {
          schema: {
            summary: 'Journeys by rail, bus and on foot',
            querystring: journeyQuerySchema,
            response: { 200: journeySchema.array() },
          },
        },
        async (request) => {
          const { by, bus } = request.query;
          const search = { ...requireEnds(request.query), at: Date.parse(request.query.at), by, bus };
          requireTimetable(network, search.at);
          const context = { network, operations, language: languageOf(request) };
          return queue.run(async () => {
            const journeys = await findJourneys(await router(search.at, 'untilResumption'), search);
            return journeys.map((journey) => describeJourney(journey, context));
          });
        },
      );

      api.get(
        '/detour',
        {
          schema: {
            summary: 'Routes by rail and on foot around the suspended sections',
            querystring: detourQuerySchema,
            response: { 200: detourRouteSchema.array() },
          },
        },
        async (request) => {
          const ends = requireEnds(request.query);
          requireTimetable(network, clock.now());
          return queue.run(async () => {
            const closures = operations.closures();
            const detours = await findDetours(router, ends, clock.now());
            return describeDetours(detours, ends, {
              network,
              changes,
              closures,
              language: languageOf(request),
            });
          });
        },
      );

      api.get(
        DIAGRAM_PATH,
        { schema: { summary: "The SVG that a detour's diagramUrl names", querystring: diagramQuerySchema } },
        ({ query }, reply) => {
          const link = {
            line: requireLine(network, query.line),
            from: requireStation(network, query.from),
            substitute: requireLine(network, query.substitute),
            to: requireStation(network, query.to),
            closed: query.closed,
          };
          return reply
            .type('image/svg+xml; charset=utf-8')
            .header('cache-control', 'public, max-age=3600')
            .send(drawDiagram(link, minutesOnFoot(changes, link.from, link.to), query.lang));
        },
      );
    },
  };
}
