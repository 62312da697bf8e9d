import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@noriba/contract';
import { sectionSchema } from '@noriba/contract/schemas';
import { requireLine } from '@noriba/server/network';
import { z } from 'zod';
import type { Controls } from '../controls';
import { OperatorRefusal } from '../operatorClient';
import { STATE_NAMES } from '../pages/lineParts';
import { CAUSES } from '../railway/causes';
import { UNCHANGED } from './incidentForm';

const stationField = z
  .string()
  .optional()
  .transform((id) => id || undefined);

export const sectionFormSchema = sectionSchema.extend({
  fromStationId: stationField,
  toStationId: stationField,
  altLines: z.union([z.string().transform((id) => [id]), z.array(z.string())]).default([]),
});

const incidentFormSchema = sectionFormSchema.extend({
  id: z.string().optional(),
  cause: z.enum([UNCHANGED, ...(Object.keys(CAUSES) as (keyof typeof CAUSES)[])]),
  resumeIn: z.union([z.literal([UNCHANGED, '']), z.coerce.number().int().min(1).max(1440)]),
});

/** The form holds one section. A revised incident keeps its others. */
export async function postIncident({ network, clock, operator }: Controls, form: unknown): Promise<string> {
  const { id, cause, resumeIn, altLines, ...section } = incidentFormSchema.parse(form);
  const before = (await operator.incidents()).find((incident) => incident.id === id);
  if (id && !before) throw new OperatorRefusal('That incident has already ended.');
  const keptEstimate = resumeIn === UNCHANGED ? before?.resumeEstimate : null;
  await operator.putIncident(id ?? randomUUID(), {
    sections: [section, ...(before?.sections.slice(1) ?? [])],
    cause: cause === UNCHANGED ? (before?.cause ?? '') : CAUSES[cause],
    altLines,
    resumeEstimate:
      typeof resumeIn === 'number'
        ? network.calendar.format(clock.now() + resumeIn * MINUTE_MS)
        : keptEstimate,
  });
  const state = STATE_NAMES[section.state].en.toLowerCase();
  return `${before ? 'Revised' : 'Posted'}: ${requireLine(network, section.lineId).names.en}, ${state}.`;
}

export async function resolveIncident({ operator, railway }: Controls, form: unknown): Promise<string> {
  const { id, mistaken } = z.object({ id: z.string(), mistaken: z.stringbool().default(false) }).parse(form);
  await operator.resolveIncident(id, { mistaken });
  railway?.alerts.delete(id);
  return mistaken ? 'Withdrawn. Subscribers get a correction.' : 'Resolved. Subscribers get the all-clear.';
}
