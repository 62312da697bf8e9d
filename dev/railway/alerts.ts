import { DAY_MS, HOUR_MS, LANGUAGES, type Localized } from '@noriba/contract';
import type { Instant, Line, Network } from '@noriba/server/network';
import { routesOf } from '@noriba/server/status';
import type { transit_realtime } from 'gtfs-realtime-bindings';
import { realtime, toSeconds, type Entity } from '../feeds/protobuf';
import { CAUSES } from './causes';

const { Cause, Effect } = realtime.Alert;

function translated(text: Localized): transit_realtime.ITranslatedString {
  return { translation: LANGUAGES.map((language) => ({ language, text: text[language] })) };
}

function wholeLine(network: Network, line: Line): transit_realtime.IEntitySelector[] {
  return routesOf(network, line).map(({ id }) => ({ routeId: id }));
}

export function crowdingAlert(network: Network, line: Line, since: Instant): Entity {
  return {
    id: 'crowding',
    alert: {
      effect: Effect.SIGNIFICANT_DELAYS,
      activePeriod: [{ start: toSeconds(since) }],
      informedEntity: wholeLine(network, line),
      headerText: translated(CAUSES.crowding),
    },
  };
}

export function liftAdvisory({ calendar }: Network, line: Line, now: Instant): Entity {
  const { id, names } = line.stations[Math.floor(line.stations.length / 2)];
  const today = calendar.startOf(calendar.dayAt(now));
  return {
    id: 'lift-renewal',
    alert: {
      cause: Cause.MAINTENANCE,
      effect: Effect.ACCESSIBILITY_ISSUE,
      activePeriod: [
        {
          start: toSeconds(today - 2 * DAY_MS + 9 * HOUR_MS),
          end: toSeconds(today + 12 * DAY_MS + 17 * HOUR_MS),
        },
      ],
      informedEntity: [{ stopId: id }],
      headerText: translated({
        en: `Lift closed for renewal at ${names.en}`,
        ja: `${names.ja}のエレベーター更新工事`,
      }),
      descriptionText: translated({
        en: 'For step-free access to the platforms, please ask the staff at the ticket gate.',
        ja: '工事中はご利用いただけません。お手伝いが必要なお客さまは、改札口の係員にお申し出ください。',
      }),
    },
  };
}

export function trackWorksAdvisory(network: Network, line: Line, now: Instant): Entity {
  const start = network.calendar.startOf(network.calendar.dayAt(now) + 3) + 22 * HOUR_MS;
  return {
    id: 'track-works',
    alert: {
      cause: Cause.CONSTRUCTION,
      effect: Effect.MODIFIED_SERVICE,
      activePeriod: [{ start: toSeconds(start), end: toSeconds(start + 3 * HOUR_MS) }],
      informedEntity: wholeLine(network, line),
      headerText: translated({ en: 'Late-night track works', ja: '夜間の線路工事' }),
      descriptionText: translated({
        en: 'Trains will run slowly past the works, and may arrive up to 5 minutes late.',
        ja: '工事区間で徐行運転を行うため、最大5分程度遅れる場合があります。',
      }),
    },
  };
}
