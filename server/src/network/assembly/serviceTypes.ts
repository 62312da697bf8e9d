import { inEachLanguage, type Localized } from '@noriba/contract';
import { entryOf } from '../collections';
import { colorFor } from '../lines/labels';
import type { Network, Station } from '../types';
import type { CompanyRoute, Course } from './courses';

export type ServiceKind = Network['serviceTypes'][number];

function kind(id: string, [en, ja]: string[], [markEn, markJa]: string[], color: string): ServiceKind {
  return { id, names: { en, ja }, short: { en: markEn, ja: markJa }, color };
}

const LOCAL = kind('local', ['Local', '普通'], ['', ''], '#4A5C85');
const RAPID = kind('rapid', ['Rapid', '快速'], ['Rpd', '快'], '#12805C');
const EXPRESS = kind('express', ['Express', '急行'], ['Exp', '急'], '#B45309');
export const LIMITED_EXPRESS = kind('limitedExpress', ['Ltd. Exp.', '特急'], ['Ltd', '特'], '#C62839');
const BUS = kind('bus', ['Bus', 'バス'], ['', ''], '#0E7490');
export const BUILT_IN_TYPES = [LOCAL, RAPID, EXPRESS, LIMITED_EXPRESS, BUS];

/** For a train that skips stations, where the feed doesn't say what it is called. */
const TRAIN = kind('train', ['Train', '列車'], ['', ''], '#4E4E4E');

const BY_NAME: [RegExp, ServiceKind][] = [
  [/^(limited express|ltd\.? ?exp(\.|ress)?)( |$)|^特急/i, LIMITED_EXPRESS],
  [/^(express|急行)$/i, EXPRESS],
  [/^(rapid|快速)$/i, RAPID],
  [/^(local|普通|各停|各駅停車)$/i, LOCAL],
];
/** Names of other kinds of train, which are shown as the feed writes them. */
const OTHER_KIND =
  /^(ltd|limited|(baby )?bullet|(semi|rapid|commuter|special)[- ](express|rapid))$|^.{0,2}(準急|急行|快速|快特)$/i;

const BY_ROUTE_TYPE = new Map([
  [101, kind('highSpeed', ['High-speed', '高速'], ['HS', '高'], '#C62839')],
  [102, kind('longDistance', ['Intercity', '長距離'], ['IC', '長'], '#B45309')],
  [103, kind('interregional', ['Interregional', '地域間'], ['IR', '域'], '#12805C')],
  [105, kind('sleeper', ['Sleeper', '寝台'], ['Slp', '寝'], '#3949AB')],
]);
/** A short name that this many routes share, such as IC, names a category and not a line. */
const MIN_ROUTES_IN_CATEGORY = 5;

/** Three letters, or one kanji. */
export function markOf(names: Localized): Localized {
  return inEachLanguage((language) => /^(\w{1,3}|.)/u.exec(names[language])?.[0] ?? '');
}

function kindNamed(names: Localized): ServiceKind {
  return { id: `feed:${names.ja}`, names, short: markOf(names), color: colorFor(names.ja) };
}

function kindOfRoute(
  { source }: CompanyRoute,
  routeCounts: ReadonlyMap<string, number>,
): ServiceKind | undefined {
  for (const given of [source.shortName, source.longName]) {
    if (!given) continue;
    const names = inEachLanguage((language) => given[language].replace(/ (\d+|weekday|weekend)$/i, ''));
    const named = BY_NAME.find(([pattern]) => pattern.test(names.en) || pattern.test(names.ja));
    if (named) return named[1];
    if (OTHER_KIND.test(names.en) || OTHER_KIND.test(names.ja)) return kindNamed(names);
  }
  const { shortName, routeType } = source;
  const isCategory =
    shortName &&
    /^[A-Z]{1,5}$/.test(shortName.en) &&
    routeCounts.get(shortName.en)! >= MIN_ROUTES_IN_CATEGORY;
  return isCategory ? kindNamed(shortName) : BY_ROUTE_TYPE.get(routeType);
}

/** Tells whether a course passes a station at which other trains stop, be they of its line or not. */
function skipFinder(routes: readonly CompanyRoute[]): (course: Course) => boolean {
  const served = new Set<Station>();
  for (const { calls, stations } of routes.flatMap((route) => (route.mode === 'rail' ? route.courses : []))) {
    stations.forEach((station, call) => calls.access[call] && served.add(station));
  }
  const answers = new Map<Course['hops'][number], boolean>();
  const liesApart = (from: Station, to: Station): boolean =>
    from.lines.some(
      (line) =>
        line.gaps.length > 0 &&
        to.lines.includes(line) &&
        !line.gaps.some(
          (gap) => (gap.from === from && gap.to === to) || (gap.from === to && gap.to === from),
        ),
    );
  return ({ calls, stations, hops }) =>
    hops.some(
      (hop, call) => hop.crossings.length > 1 || (calls.access[call] === 0 && served.has(stations[call])),
    ) || hops.some((hop, call) => entryOf(answers, hop, () => liesApart(stations[call], stations[call + 1])));
}

/** What the feed itself says of a course's kind of service. */
export function feedTypeFinder(routes: readonly CompanyRoute[]): (course: Course) => ServiceKind {
  const routeCounts = new Map<string, number>();
  for (const { shortName } of routes.map(({ source }) => source)) {
    if (shortName) routeCounts.set(shortName.en, (routeCounts.get(shortName.en) ?? 0) + 1);
  }
  const byRoute = new Map(
    routes.map((route) => [route, route.mode === 'bus' ? BUS : kindOfRoute(route, routeCounts)]),
  );
  const skipsStations = skipFinder(routes);
  return (course) => byRoute.get(course.owner) ?? (skipsStations(course) ? TRAIN : LOCAL);
}
