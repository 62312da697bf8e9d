import type { FeedKind } from '@noriba/server/realtime';
import type { Controls } from '../controls';
import { html, type Content } from '../pages/html';
import { timeOfDay } from '../pages/times';
import { actionForm, counted, orHint } from './forms';

const BATCHES_LISTED = 5;

export const FEEDS: Record<FeedKind, { name: string; whenDead: string }> = {
  alerts: { name: 'Alerts', whenDead: 'Without it, status turns unavailable after 10 minutes.' },
  tripUpdates: { name: 'Trip updates', whenDead: 'Without it, boards lose their delays.' },
  vehiclePositions: { name: 'Vehicle positions', whenDead: 'Without it, trains turn grey after 2 minutes.' },
};

export function feedList({ feeds }: Controls): Content {
  const rows = feeds.kinds.map((kind) => {
    const dead = feeds.isDead(kind);
    return html`<li class="row">
      <div class="grow">
        <div class="wrap">
          <h3>${FEEDS[kind].name}</h3>
          <span class="pill ${dead ? 'stop' : 'good'}">${dead ? 'Dead' : 'Live'}</span>
        </div>
        <p class="quiet">${FEEDS[kind].whenDead}</p>
      </div>
      ${actionForm('feed', { values: { kind, dead: !dead } }, html`<button class="${dead ? 'primary' : 'danger'}">${dead ? 'Revive' : 'Kill'}</button>`)}
    </li>`;
  });
  return html`<ul class="card list">
    ${rows}
  </ul>`;
}

export function pushedNotices({ network, gateway }: Controls): Content {
  const cards = gateway.batches.slice(-BATCHES_LISTED).map(
    ({ notice, channelIds }) =>
      html`<article class="card">
        <h3>${notice.title}</h3>
        <p>${notice.body}</p>
        <p class="quiet">
          ${timeOfDay(network.calendar, Date.parse(notice.createdAt))} · to
          ${counted(channelIds.length, 'device')}
        </p>
      </article>`,
  );
  return orHint(
    cards.toReversed(),
    'Nothing has been pushed yet. Subscribe to a line in the app, then disrupt it.',
  );
}
