import type { Incident, Language, Localized } from '@noriba/contract';
import { languageOf } from '@noriba/server/http';
import { requireLine, type Network } from '@noriba/server/network';
import type { FastifyInstance } from 'fastify';
import type { OperatorClient } from '../operatorClient';
import { html, sendHtml, type Html } from '../pages/html';
import { lineBadge, statePill } from '../pages/lineParts';
import { timeOfDay } from '../pages/times';
import { sitePage } from './sitePage';

const NO_DELAYS: Localized = { en: 'No line is delayed just now.', ja: '現在、遅れは発生していません。' };

function delayedLines(network: Network, incidents: readonly Incident[], language: Language): Html {
  const rows = incidents.flatMap(({ sections, cause, occurredAt }) =>
    sections.map(({ lineId, state }) => {
      const line = requireLine(network, lineId);
      return html`<li class="row">
        ${lineBadge(line)}
        <div class="grow">
          <b>${line.names[language]}</b>
          <p class="quiet">${cause} · ${timeOfDay(network.calendar, Date.parse(occurredAt))}</p>
        </div>
        ${statePill(state, language)}
      </li>`;
    }),
  );
  if (rows.length === 0) return html`<p class="card">${NO_DELAYS[language]}</p>`;
  return html`<ul class="card list">
    ${rows}
  </ul>`;
}

/** A page for each of the operator's links. */
export function informationRoutes(host: FastifyInstance, network: Network, operator: OperatorClient): void {
  host.get<{ Params: { id: string } }>('/sites/info/:id', async (request, reply) => {
    const link = network.links.find(({ id }) => id === request.params.id);
    if (!link) return reply.callNotFound();
    const language = languageOf(request);
    const content = [
      link.description && html`<p class="lead">${link.description[language]}</p>`,
      link.kind === 'delayCertificate' && delayedLines(network, await operator.incidents(language), language),
    ];
    return sendHtml(reply, sitePage(network, link.names[language], language, content));
  });
}
