import { hash } from 'node:crypto';
import type { Controls } from '../controls';
import { html, type Content, type Html } from '../pages/html';
import { masthead, page } from '../pages/layout';
import { shortDate, timeOfDay } from '../pages/times';
import { feedList, pushedNotices } from './feedCards';
import { actionForm, caption } from './forms';
import { openIncidents } from './incidentCards';
import { incidentForm } from './incidentForm';
import { foundTrains, watchedRuns, watchedTrains } from './trainCards';

export const TABS = ['lines', 'trains', 'feeds'] as const;
type Tab = (typeof TABS)[number];

/** What the visitor is looking at. */
export interface View {
  tab: Tab;
  search: string;
}

const TAB_NAMES: Record<Tab, string> = { lines: 'Lines', trains: 'Trains', feeds: 'Feeds' };
const CLOCK_STEPS = { '+1 min': 1, '+10 min': 10, '+1 hour': 60, '+1 day': 1440 };
const HTMX_CONFIG = { disableInheritance: true, responseHandling: [{ code: '200|422', swap: true }] };

function clockFace({ network: { calendar }, clock }: Controls): Content {
  const running = clock.isRunning();
  return html`<div class="row">
    <p class="figure">${timeOfDay(calendar, clock.now())}</p>
    <div class="grow">
      <b>${shortDate(calendar, clock.now())} ${calendar.format(clock.now()).slice(0, 4)}</b>
      <p class="quiet">${calendar.timeZone} · ${running ? 'running' : 'held'}</p>
    </div>
    ${actionForm('clock-run', { values: { running: !running } }, html`<button>${running ? 'Hold' : 'Run'}</button>`)}
  </div>`;
}

async function tabs(controls: Controls, view: View): Promise<Content> {
  const counts: Record<Tab, number> = {
    lines: (await controls.operator.incidents()).length,
    trains: (await watchedRuns(controls)).length,
    feeds: controls.feeds.kinds.filter(controls.feeds.isDead).length,
  };
  const links = TABS.map(
    (tab) =>
      html`<a href="/control?tab=${tab}" aria-current="${tab === view.tab ? 'page' : 'false'}">
        ${counts[tab] > 0 && html`<span class="count">${counts[tab]}</span>`} ${TAB_NAMES[tab]}
      </a>`,
  );
  return html`<nav class="segments">${links}</nav>`;
}

export const PARTS = {
  clock: clockFace,
  tabs,
  incidents: openIncidents,
  watched: watchedTrains,
  found: (controls, { search }) => foundTrains(controls, search),
  feeds: feedList,
  pushed: pushedNotices,
} satisfies Record<string, (controls: Controls, view: View) => Content | Promise<Content>>;

/** A part that keeps itself up to date. Null if it is still as `seen`, so that no open field is disturbed. */
export async function livePart(
  controls: Controls,
  name: keyof typeof PARTS,
  view: View,
  seen?: string,
): Promise<Html | null> {
  const content = html`${await PARTS[name](controls, view)}`;
  const digest = hash('sha1', content.markup);
  if (digest === seen) return null;
  const query = new URLSearchParams({ ...view, seen: digest }).toString();
  return html`<div
    id="${name}"
    class="stack"
    hx-get="/control/parts/${name}?${query}"
    hx-trigger="every 1s, changed from:body"
    hx-swap="outerHTML"
  >
    ${content}
  </div>`;
}

export async function controlPage(controls: Controls, view: View): Promise<Html> {
  const { network, clock, railway } = controls;
  const part = (name: keyof typeof PARTS): Promise<Content> => livePart(controls, name, view);
  const bodies: Record<Tab, () => Promise<Content>> = {
    lines: async () => [
      network.ownLines.length > 0 && [
        caption('New incident'),
        html`<section class="card" aria-label="New incident">${incidentForm(network)}</section>`,
      ],
      caption('Open incidents'),
      await part('incidents'),
    ],
    trains: async () => [
      caption('Watched by riders'),
      await part('watched'),
      caption('Next trains'),
      html`<input
        type="search"
        name="search"
        value="${view.search}"
        aria-label="Find a train"
        placeholder="Find by name, number or line"
        hx-get="/control/parts/found"
        hx-trigger="input delay:200ms"
        hx-target="#found"
        hx-swap="outerHTML"
      />`,
      await part('found'),
    ],
    feeds: async () => [
      caption('GTFS-Realtime'),
      await part('feeds'),
      caption('Through the push gateway'),
      await part('pushed'),
    ],
  };
  const head = html`<link rel="stylesheet" href="/assets/control.css" />
    <meta name="htmx-config" content="${JSON.stringify(HTMX_CONFIG)}" />
    <script src="/assets/htmx.min.js"></script>`;
  const steps = Object.entries(CLOCK_STEPS).map(
    ([label, minutes]) => html`<button class="grow" name="minutes" value="${minutes}">${label}</button>`,
  );
  const wallTime = network.calendar.format(clock.now()).slice(0, 16);

  return page({ title: 'Control room · Noriba', language: 'en', head }, [
    masthead('Control room', network.operator.en, railway ? 'Simulation' : 'Replay'),
    html`<main class="stack">
      <section class="panel stack" aria-label="Clock">
        ${await part('clock')} ${actionForm('clock-advance', { layout: 'wrap' }, steps)}
        <details>
          <summary>Set a date and time</summary>
          ${actionForm('clock-set', { layout: 'row' }, html`<input type="datetime-local" name="wallTime" value="${wallTime}" aria-label="Date and time" required /><button class="primary">Set</button>`)}
        </details>
      </section>
      ${await part('tabs')} ${await bodies[view.tab]()}
      <div id="outcome" role="status"></div>
    </main>`,
  ]);
}
