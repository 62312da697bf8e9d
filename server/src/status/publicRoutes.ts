import type { Language } from '@noriba/contract';
import { advisorySchema, idSchema, incidentSchema, serviceStatusSchema } from '@noriba/contract/schemas';
import { z } from 'zod';
import { languageOf, prepareJson, sendPrepared, type Api, type PreparedJson } from '../http';
import { entryOf, type Network } from '../network';
import type { IncidentRecord } from './lifecycle';
import { unknownIncident } from './operatorDecisions';
import { presentIncident } from './present';

interface Reads {
  statuses(): Record<Language, PreparedJson>;
  advisories(): Record<Language, PreparedJson>;
  incident(id: string): Promise<IncidentRecord | undefined>;
}

export function publicRoutes(api: Api, network: Network, reads: Reads): void {
  const preparedIncidents = new WeakMap<IncidentRecord, Partial<Record<Language, PreparedJson>>>();

  api.get(
    '/status',
    { schema: { summary: "Each line's status", response: { 200: z.array(serviceStatusSchema) } } },
    (request, reply) => sendPrepared(request, reply, reads.statuses()[languageOf(request)]),
  );

  api.get(
    '/advisories',
    { schema: { summary: 'Current and coming advisories', response: { 200: z.array(advisorySchema) } } },
    (request, reply) => sendPrepared(request, reply, reads.advisories()[languageOf(request)]),
  );

  api.get(
    '/incidents/:id',
    {
      schema: {
        summary: 'An incident with its revisions, until 30 days after its end',
        params: z.object({ id: idSchema }),
        response: { 200: incidentSchema },
      },
    },
    async (request, reply) => {
      const incident = await reads.incident(request.params.id);
      if (!incident) throw unknownIncident();
      const language = languageOf(request);
      const prepared = entryOf(preparedIncidents, incident, () => ({}));
      sendPrepared(
        request,
        reply,
        (prepared[language] ??= prepareJson(presentIncident(network, incident, language))),
      );
      return reply;
    },
  );
}
