import { inEachLanguage, type Localized } from '@noriba/contract';
import type { Row } from './archive';
import { calendarTables, VALIDITY } from './calendar';
import { SERVICE_TYPES } from './description/serviceTypes';
import { coordinatesOf, type Place } from './geography';
import type { Company, Route } from './trips';

interface Stop {
  place: Place;
  platform: number | null;
}

const stopId = ({ place, platform }: Stop): string =>
  platform === null ? place.id : `${place.id}_${platform}`;

function clockTime(minutes: number): string {
  return [Math.floor(minutes / 60), minutes % 60, 0].map((part) => String(part).padStart(2, '0')).join(':');
}

function routeName({ type, track, brand }: Route): Localized {
  if (type === 'local' || type === 'bus') return track.name;
  return (
    brand?.name ??
    inEachLanguage((language) => `${track.name[language]} ${SERVICE_TYPES[type].name[language]}`)
  );
}

/** Each station or bus stop, followed by the platforms that trains use there. */
function stopsOf({ places, trips }: Company): Stop[] {
  const platforms = new Map([...places.values()].map((place) => [place, new Set<number | null>([null])]));
  for (const { calls } of trips) for (const { place, platform } of calls) platforms.get(place)?.add(platform);
  return [...platforms].flatMap(([place, used]) =>
    [...used].sort((a, b) => (a ?? 0) - (b ?? 0)).map((platform) => ({ place, platform })),
  );
}

function translations(company: Company, stops: Stop[]): Row[] {
  const row = (table: string, field: string, language: string, translation: string, key: Row): Row => ({
    table_name: table,
    field_name: field,
    language,
    translation,
    record_id: null,
    field_value: null,
    ...key,
  });
  const destinations = new Set(company.trips.map((trip) => trip.destination));
  return [
    row('agency', 'agency_name', 'en', company.plan.name.en, { record_id: company.plan.id }),
    ...company.routes.map((route) =>
      row('routes', 'route_long_name', 'en', routeName(route).en, { record_id: route.id }),
    ),
    ...stops.flatMap((stop) => [
      row('stops', 'stop_name', 'en', stop.place.name.en, { record_id: stopId(stop) }),
      row('stops', 'stop_name', 'ja-Hrkt', stop.place.kana, { record_id: stopId(stop) }),
    ]),
    ...[...destinations].map(({ name }) =>
      row('trips', 'trip_headsign', 'en', name.en, { field_value: name.ja }),
    ),
  ];
}

/** Changing takes a minute for each line at the station. */
function transfers({ plan, places, tracks }: Company): Row[] {
  if (plan.role === 'bus') return [];
  return [...places.values()].flatMap((place) => {
    const lines = [...tracks.values()].filter((track) => track.places.includes(place)).length;
    return lines > 1
      ? [{ from_stop_id: place.id, to_stop_id: place.id, transfer_type: 2, min_transfer_time: lines * 60 }]
      : [];
  });
}

/** A company's GTFS tables, by file name. */
export function feedTables(company: Company): Record<string, Row[]> {
  const { plan, routes, trips } = company;
  const site = `https://www.${plan.id}.example/`;
  const stops = stopsOf(company);
  return {
    agency: [
      {
        agency_id: plan.id,
        agency_name: plan.name.ja,
        agency_url: site,
        agency_timezone: 'Asia/Tokyo',
        agency_lang: 'ja',
      },
    ],
    feed_info: [
      {
        feed_publisher_name: plan.name.ja,
        feed_publisher_url: site,
        feed_lang: 'ja',
        feed_start_date: VALIDITY.start,
        feed_end_date: VALIDITY.end,
      },
    ],
    ...calendarTables(),
    stops: stops.map((stop) => ({
      stop_id: stopId(stop),
      stop_name: stop.place.name.ja,
      stop_lat: coordinatesOf(stop.place).lat,
      stop_lon: coordinatesOf(stop.place).lon,
      location_type: Number(stop.platform === null && plan.role !== 'bus'),
      parent_station: stop.platform === null ? null : stop.place.id,
      platform_code: stop.platform,
    })),
    routes: routes.map((route) => ({
      route_id: route.id,
      agency_id: plan.id,
      route_short_name: route.brand ? null : route.track.code,
      route_long_name: routeName(route).ja,
      route_type: plan.routeType,
      route_color: (route.brand ? SERVICE_TYPES.limitedExpress : route.track).color.slice(1),
      route_text_color: 'FFFFFF',
    })),
    trips: trips.map((trip) => ({
      route_id: trip.route.id,
      service_id: trip.day,
      trip_id: trip.id,
      trip_headsign: trip.destination.name.ja,
      trip_short_name: plan.role === 'own' ? trip.number : null,
      direction_id: Number(trip.way === 'up'),
      block_id: trip.block,
    })),
    stop_times: trips.flatMap((trip) =>
      trip.calls.map((call, index) => ({
        trip_id: trip.id,
        arrival_time: clockTime(call.arrival),
        departure_time: clockTime(call.departure),
        stop_id: stopId(call),
        stop_sequence: index + 1,
      })),
    ),
    transfers: transfers(company),
    translations: translations(company, stops),
  };
}
