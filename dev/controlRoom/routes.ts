import { fastifyFormbody } from '@fastify/formbody';
import { Refusal } from '@noriba/server/http';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { Controls } from '../controls';
import { OperatorRefusal } from '../operatorClient';
import { html, sendHtml } from '../pages/html';
import { ACTIONS } from './actions';
import { sectionFormSchema } from './incidentActions';
import { sectionFields } from './incidentForm';
import { controlPage, livePart, PARTS, TABS } from './page';

const viewSchema = z.object({ tab: z.enum(TABS).catch('lines'), search: z.string().catch('') });
const partQuerySchema = viewSchema.extend({ seen: z.string().optional() });

function reasonOf(error: unknown): string {
  if (error instanceof OperatorRefusal) return error.message;
  if (error instanceof Refusal) return error.messages.en;
  if (error instanceof z.ZodError) return z.prettifyError(error);
  throw error;
}

export async function controlRoom(host: FastifyInstance, controls: Controls): Promise<void> {
  await host.register(fastifyFormbody);
  host.setErrorHandler((error, _request, reply) => {
    const reason = reasonOf(error);
    return sendHtml(reply.code(422), html`<p class="refused">${reason}</p>`);
  });

  host.get('/', (_request, reply) => reply.redirect('/control'));

  host.get('/control', async (request, reply) =>
    sendHtml(reply, await controlPage(controls, viewSchema.parse(request.query))),
  );

  host.get('/control/section', (request, reply) => {
    const { lineId, state, altLines } = sectionFormSchema.parse(request.query);
    return sendHtml(reply, sectionFields(controls.network, { lineId, state }, altLines));
  });

  for (const name of Object.keys(PARTS) as (keyof typeof PARTS)[]) {
    host.get(`/control/parts/${name}`, async (request, reply) => {
      const { seen, ...view } = partQuerySchema.parse(request.query);
      const part = await livePart(controls, name, view, seen);
      return part ? sendHtml(reply, part) : reply.code(204).send();
    });
  }

  for (const [name, act] of Object.entries(ACTIONS)) {
    host.post(`/control/${name}`, async (request, reply) => {
      // A form on another site can't send this header.
      if (!request.headers['hx-request']) return reply.code(403).send('Use the control room page.');
      const outcome = await act(controls, request.body);
      await controls.settle();
      return sendHtml(
        reply.header('hx-trigger', JSON.stringify({ changed: { target: 'body' } })),
        html`<p>${outcome}</p>`,
      );
    });
  }
}
