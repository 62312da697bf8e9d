import type { OperatorIncident, Section } from '@noriba/contract';
import { requireLine, requireStation, type Network } from '@noriba/server/network';
import type { Controls } from '../controls';
import { html, type Content, type Html } from '../pages/html';
import { lineBadge, statePill } from '../pages/lineParts';
import { timeOfDay } from '../pages/times';
import { actionForm, counted, orHint } from './forms';
import { incidentForm } from './incidentForm';

function sectionRow(network: Network, { lineId, state, fromStationId, toStationId }: Section): Html {
  const line = requireLine(network, lineId);
  const ends = [fromStationId, toStationId].flatMap((id) => (id ? requireStation(network, id).names.en : []));
  return html`<div class="row">
    ${lineBadge(line)}
    <div class="grow">
      <h3>${line.names.en}</h3>
      <p class="quiet">${ends.join(' – ') || 'Whole line'}</p>
    </div>
    ${statePill(state)}
  </div>`;
}

function incidentCard(network: Network, incident: OperatorIncident): Html {
  const { id, sections, cause, occurredAt, resumeEstimate, altLines, subscribers } = incident;
  const time = (instant: string): string => timeOfDay(network.calendar, Date.parse(instant));
  const facts = [
    `${cause}, ${time(occurredAt)}`,
    resumeEstimate && `back about ${time(resumeEstimate)}`,
    counted(subscribers, 'subscriber'),
  ];
  const substitutes = altLines.map((lineId) => requireLine(network, lineId).names.en).join(', ');
  return html`<article
    class="card stack ${sections.every(({ state }) => state === 'delayed') ? 'active' : 'held'}"
  >
    ${sections.map((section) => sectionRow(network, section))}
    <div class="quiet">
      <p>${facts.filter(Boolean).join(' · ')}</p>
      ${substitutes && html`<p>Alternative transport: ${substitutes}</p>`}
    </div>
    ${actionForm(
      'resolve',
      { values: { id }, layout: 'wrap' },
      html`<button class="primary grow">Resolve</button>
        <button class="grow" name="mistaken" value="true" title="It was posted by mistake">Withdraw</button>`,
    )}
    <details>
      <summary>Revise</summary>
      ${incidentForm(network, incident)}
    </details>
  </article>`;
}

export async function openIncidents({ network, operator }: Controls): Promise<Content> {
  const cards = (await operator.incidents()).map((incident) => incidentCard(network, incident));
  return orHint(cards, 'Every line is running normally.');
}
