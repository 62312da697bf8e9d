import type { Language, Localized } from '@noriba/contract';
import { dateSchema, languageSchema } from '@noriba/contract/schemas';
import { languageOf } from '@noriba/server/http';
import { dayOfDate, type Instant, type Network } from '@noriba/server/network';
import { findRun } from '@noriba/server/operations';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { html, sendHtml, type Html } from '../pages/html';
import { shortDate, timeOfDay } from '../pages/times';
import { arrivalOf, departureOf } from '../railway/workings';
import { sitePage } from './sitePage';

const WORDS = {
  title: { en: 'Seat reservation', ja: '特急券の予約' },
  departs: { en: 'Departs', ja: '出発' },
  arrives: { en: 'Arrives', ja: '到着' },
  number: { en: 'Train', ja: '列車番号' },
  unknown: { en: 'The timetable has no such journey', ja: '該当する列車がありません' },
} satisfies Record<string, Localized>;

const handedText = z.string().catch('');
const handedSchema = z.object({
  train: handedText,
  date: handedText,
  from: handedText,
  to: handedText,
  lang: languageSchema.optional().catch(undefined),
});

function ticket(network: Network, handed: z.infer<typeof handedSchema>, language: Language): Html | null {
  if (!dateSchema.safeParse(handed.date).success) return null;
  const working = findRun(network, handed.train, dayOfDate(handed.date));
  if (!working) return null;
  const stations = working.run.stops.map(({ station }) => station);
  const from = stations.findIndex(({ id }) => id === handed.from);
  const to = stations.findIndex(({ id }, call) => call > from && id === handed.to);
  if (from < 0 || to < 0) return null;

  const departure = departureOf(network, working, from);
  const end = (label: Localized, call: number, time: Instant): Html =>
    html`<div class="grow">
      <p class="quiet">${label[language]}</p>
      <p class="figure">${timeOfDay(network.calendar, time)}</p>
      <b>${stations[call].names[language]}</b>
    </div>`;

  return html`<section class="lead">
      <h2 class="figure">${working.run.express?.names[language] ?? handed.train}</h2>
      <p>${shortDate(network.calendar, departure, language)} · ${WORDS.number[language]} ${handed.train}</p>
    </section>
    <section class="panel row">
      ${end(WORDS.departs, from, departure)} ${end(WORDS.arrives, to, arrivalOf(network, working, to))}
    </section>`;
}

export function reservationRoutes(host: FastifyInstance, network: Network): void {
  host.get('/sites/reserve', (request, reply) => {
    const handed = handedSchema.parse(request.query);
    const language = handed.lang ?? languageOf(request);
    const found = ticket(network, handed, language);
    const notFound = html`<section class="card held">
      <h2>${WORDS.unknown[language]}</h2>
      <p>${handed.train} · ${handed.date} · ${handed.from} → ${handed.to}</p>
    </section>`;
    reply.code(found ? 200 : 404);
    return sendHtml(reply, sitePage(network, WORDS.title[language], language, found ?? notFound));
  });
}
