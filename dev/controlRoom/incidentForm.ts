import type { Incident, Section } from '@noriba/contract';
import { requireLine, type Line, type Network } from '@noriba/server/network';
import { html, type Html } from '../pages/html';
import { STATE_NAMES } from '../pages/lineParts';
import { timeOfDay } from '../pages/times';
import { CAUSES } from '../railway/causes';
import { actionForm, choice, select, type Option } from './forms';

/** The choice that leaves a fact of a revised incident as it is. */
export const UNCHANGED = 'unchanged';

const STATES = ['delayed', 'partial', 'suspended'] as const;
const RESUMPTION_MINUTES = [10, 20, 30, 45, 60, 90, 120];

/** Partner lines, else the operator's own lines that meet this one. */
function likelySubstitutes(network: Network, line: Line): Line[] {
  const partners = network.lines.filter(({ role }) => role === 'partner');
  if (partners.length > 0) return partners;
  const meets = (other: Line): boolean => line.stations.some(({ lines }) => lines.includes(other));
  return network.ownLines.filter((other) => other !== line && meets(other)).slice(0, 8);
}

function stationFields(line: Line, section: Section): Html {
  const stations = line.stations.map(({ id, names }): Option => [id, names.en]);
  const isPartial = section.state === 'partial';
  const options: Option[] = isPartial ? stations : [['', 'Whole line'], ...stations];
  const middle = isPartial ? line.gaps[Math.floor(line.gaps.length / 2)] : undefined;
  const onLine = (id?: string): string | undefined => line.stations.find((station) => station.id === id)?.id;
  return html`<div class="pair">
    ${select('From', 'fromStationId', options, onLine(section.fromStationId) ?? middle?.from.id)}
    ${select('To', 'toStationId', options, onLine(section.toStationId) ?? middle?.to.id)}
  </div>`;
}

/** The fields that depend on the line and its state, which are fetched again when either changes. */
export function sectionFields(network: Network, section: Section, altLines: readonly string[]): Html {
  const line = requireLine(network, section.lineId);
  const substitutes = new Set([
    ...likelySubstitutes(network, line),
    ...altLines.map((id) => requireLine(network, id)),
  ]);
  const chips = [...substitutes].map(({ id, names }) =>
    choice('checkbox', 'altLines', [id, names.en], altLines.includes(id)),
  );
  return html`${stationFields(line, section)}
  ${
    chips.length > 0 &&
    html`<fieldset class="wrap">
      <legend class="quiet">Alternative transport</legend>
      ${chips}
    </fieldset>`
  }`;
}

/** Opens an incident, or revises the given one. */
export function incidentForm(network: Network, incident?: Incident): Html {
  const section: Section = incident?.sections[0] ?? { lineId: network.ownLines[0].id, state: 'partial' };
  const lines = network.ownLines.map(({ id, names }): Option => [id, names.en]);
  const causes = Object.entries(CAUSES).map(([key, { en }]): Option => [key, en]);
  const resumptions: Option[] = [
    ['', 'Undetermined'],
    ...RESUMPTION_MINUTES.map((minutes): Option => [minutes, `In ${minutes} min`]),
  ];
  if (incident) causes.unshift([UNCHANGED, incident.cause]);
  if (incident?.resumeEstimate) {
    resumptions.unshift([
      UNCHANGED,
      `About ${timeOfDay(network.calendar, Date.parse(incident.resumeEstimate))}`,
    ]);
  }

  return actionForm(
    'incident',
    { values: { id: incident?.id } },
    html`<div
        class="stack"
        hx-get="/control/section"
        hx-trigger="change"
        hx-include="closest form"
        hx-target="next .section"
      >
        ${select('Line', 'lineId', lines, section.lineId)}
        <div class="segments" role="radiogroup" aria-label="State">
          ${STATES.map((state) => choice('radio', 'state', [state, STATE_NAMES[state].en], state === section.state))}
        </div>
      </div>
      <div class="stack section">${sectionFields(network, section, incident?.altLines ?? [])}</div>
      <div class="pair">
        ${select('Cause', 'cause', causes)} ${select('Resumption', 'resumeIn', resumptions)}
      </div>
      <button class="primary wide">${incident ? 'Post revision' : 'Post incident'}</button>`,
  );
}
