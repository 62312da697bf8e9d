import type { Language, OperatorIncident } from '@noriba/contract';
import {
  idSchema,
  incidentInputSchema,
  operatorIncidentSchema,
  resolutionSchema,
} from '@noriba/contract/schemas';
import { z } from 'zod';
import type { Devices } from '../devices';
import type { Core } from '../feature';
import { languageOf, type Api } from '../http';
import type { Decision, IncidentStore } from './incidentStore';
import { isOpen, newestFirst, type IncidentRecord } from './lifecycle';
import { putIncident, resolveIncident } from './operatorDecisions';
import { presentIncident } from './present';

const oneIncident = { params: z.object({ id: idSchema }), response: { 200: operatorIncidentSchema } };

export function operatorRoutes(
  api: Api,
  { network, db, clock }: Core,
  store: IncidentStore,
  devices: Devices,
): void {
  async function present(incident: IncidentRecord, language: Language): Promise<OperatorIncident> {
    return {
      ...presentIncident(network, incident, language),
      source: incident.alert ? 'feed' : 'operator',
      subscribers: await devices.subscriberCount(incident.touchedLineIds),
    };
  }

  async function decide(decision: Decision, language: Language): Promise<OperatorIncident> {
    const [incident] = await db.transaction((tx) => store.commit(tx, decision));
    return present(incident, language);
  }

  api.get(
    '/operator/incidents',
    {
      schema: {
        summary: 'The open incidents, from feeds too',
        response: { 200: z.array(operatorIncidentSchema) },
      },
    },
    (request) => {
      const open = store.all().filter(isOpen).sort(newestFirst);
      return Promise.all(open.map((incident) => present(incident, languageOf(request))));
    },
  );

  api.put(
    '/operator/incidents/:id',
    {
      schema: {
        summary: "Opens or revises an incident, or adds to a feed's",
        body: incidentInputSchema,
        ...oneIncident,
      },
    },
    (request) =>
      decide(putIncident(network, request.params.id, request.body, clock.now()), languageOf(request)),
  );

  api.post(
    '/operator/incidents/:id/resolve',
    { schema: { summary: 'Ends an incident', body: resolutionSchema, ...oneIncident } },
    (request) =>
      decide(
        resolveIncident(request.params.id, request.body?.mistaken ?? false, clock.now()),
        languageOf(request),
      ),
  );
}
