import { describe, expect, test } from 'vitest';
import {
  feedOf,
  inspectFiles,
  loadFiles,
  networkOf,
  zipOf,
  type Tables,
} from '../../../../test/support/gtfs';
import { buildCatalog, dayOfDate, describeSetAside, type Network } from '..';

const clean = feedOf({
  stops: { a: { stop_name: 'Zürich, "Hbf"' }, b: { stop_lat: 35.25 } },
  routes: { main: { route_color: '009900' } },
  trips: [
    { id: 'early', route: 'main', service: 'weekday', calls: 'a 5:39, b 5:45-5:46, c 13:50' },
    { id: 'late', route: 'main', service: 'holiday', number: '9', calls: 'c 23:10, b 23:59-24:00, a 24:02' },
  ],
});

const inspect = (tables: Tables | Record<string, string | Uint8Array> | Uint8Array) =>
  inspectFiles({ feeds: { 'gtfs.zip': tables } });
const everyTable = (change: (text: string) => string) =>
  Object.fromEntries(Object.entries(clean).map(([name, text]) => [name, change(text)]));
const renamed = (change: (name: string) => string) =>
  Object.fromEntries(Object.entries(clean).map(([name, text]) => [change(name), text]));
const changed = (name: string, from: string | RegExp, to: string) => ({
  ...clean,
  [name]: clean[name].replace(from, to),
});
const added = (name: string, row: string) => ({ ...clean, [name]: `${clean[name] ?? ''}${row}\n` });
const withSeparator = (separator: string) => everyTable((text) => text.replace(/,(?! )/g, separator));

function timesOf(network: Network, key: string) {
  const [{ pattern, offset }] = network.runsByKey.get(key)!;
  return Array.from(pattern.stations, (_, call) => pattern.departures[offset + call] / 60);
}

async function resultOf(tables: Tables | Uint8Array) {
  const { network, setAside } = await inspect(tables);
  const holiday = dayOfDate('2027-01-11');
  const runs = network.runs.map((run) => [
    run.key,
    timesOf(network, run.key),
    network.calendar.runsOn(run.service, holiday),
  ]);
  return { catalog: buildCatalog(network, 'en'), runs, setAside };
}

describe('a feed as people save it', () => {
  test.each(
    Object.entries({
      'a BOM': everyTable((text) => `\uFEFF${text}`),
      CRLF: everyTable((text) => text.replaceAll('\n', '\r\n')),
      'carriage returns alone': everyTable((text) => text.replaceAll('\n', '\r')),
      'no last line end': everyTable((text) => text.trimEnd()),
      'blank lines and empty rows': everyTable((text) => `\n${text.replaceAll('\n', '\n\n,,\n')}`),
      'padded values': withSeparator(' , '),
      semicolons: withSeparator(';'),
      tabs: withSeparator('\t'),
      'short rows': everyTable((text) => text.replace(/,+$/gm, '')),
      'empty cells past the last column': everyTable((text) => text.replace(/(?<=\n.+)\n/g, ',,\n')),
      'headers in another case': everyTable((text) =>
        text.replace(/^.*/, (header) => header.toUpperCase().replaceAll('_', ' ')),
      ),
      'columns in another order': changed('stop_times.txt', /^([^,\n]*),(.*)$/gm, '$2,$1'),
      'rows in another order': changed('stop_times.txt', /^(early.*,a,.*\n)([^]*)/m, '$2$1'),
      'a title above the header': everyTable((text) => `Timetable 2027, final\n\n${text}`),
      'dates with hyphens': everyTable((text) => text.replace(/2027(\d\d)(\d\d)/g, '2027-$1-$2')),
      'dates with slashes': everyTable((text) =>
        text.replace(/2027(\d\d)(\d\d)/g, (_, month, day) => `2027/${+month}/${+day}`),
      ),
      'a date with an abbreviated month': changed('calendar_dates.txt', '20270111', '11-Jan-2027'),
      'a date with a full month name': changed('calendar.txt', '20270101', '"January 01, 2027"'),
      'an unambiguous day-first date': changed('calendar.txt', '20271231', '31.12.2027'),
      'an unambiguous month-first date': changed('calendar.txt', '20271231', '12/31/2027'),
      'times without a leading zero': changed('stop_times.txt', /,05:/g, ',5:'),
      'times without seconds': changed('stop_times.txt', /:00,/g, ','),
      'a 12-hour clock': changed('stop_times.txt', /13:50:00/g, '1:50:00 PM'),
      'times that start again at midnight': changed('stop_times.txt', /,24:/g, ',00:'),
      'full-width digits': changed('stop_times.txt', /05:39/g, '０５：３９'),
      'whole numbers with a point': changed('trips.txt', ',9,', ',9.0,'),
      'NUL after a name': changed('stops.txt', ',B,', ',B\0,'),
      'a decimal comma': changed('stops.txt', '35.25', '"35,25"'),
      'a colour without its leading zeros': changed('routes.txt', '009900', '9900'),
      'a folder in the zip': { ...renamed((name) => `feed/${name}`), '__MACOSX/feed/._stop_times.txt': '\0' },
      'tables saved as CSV': renamed((name) => name.replace('.txt', '.CSV')),
      'a web page after the zip': Buffer.concat([zipOf(clean), Buffer.from('<html></html>')]),
    }),
  )('gives the clean result with %s', async (_, tables) => {
    expect(await resultOf(tables)).toEqual(await resultOf(clean));
  });

  test('the clean result has the right values', async () => {
    const { catalog, runs, setAside } = await resultOf(clean);
    expect(catalog.stations.map(({ name, lat }) => [name, lat])).toEqual([
      ['Zürich, "Hbf"', 35],
      ['B', 35.25],
      ['C', 35],
    ]);
    expect(catalog.lines[0].color).toBe('#009900');
    expect(runs).toEqual([
      ['9', [1390, 1440, 1442], true],
      ['early', [339, 346, 830], false],
    ]);
    expect(setAside).toEqual([]);
  });

  test('values with line breaks are read, and counted, all through a long file', async () => {
    const rows = Array.from(
      { length: 3000 },
      (_, index) => `s${index},"駅 ${index}\r\nEast\r\nExit",35,139\r\n`,
    );
    const stops = `stop_id,stop_name,stop_lat,stop_lon\r\n${rows.join('')}`;
    const trips = [{ id: 't', route: 'r', calls: 's0 8:00, s2999 8:10' }];
    const network = await networkOf({ trips, tables: { 'stops.txt': stops } });
    expect(network.stationById.get('s2999')?.names.ja).toBe('駅 2999 East Exit');
    await expect(networkOf({ trips, tables: { 'stops.txt': `${stops}x,X,north,139` } })).rejects.toThrow(
      'line 9002: stop_lat',
    );
  });
});

describe('a feed that cannot be used is refused with file, line and cause', () => {
  const damaged = Buffer.from(zipOf(clean));
  damaged[damaged.indexOf('stop_times.txt') + 60] ^= 0xff;

  test.each([
    [
      'stops.txt, line 2: the file is not UTF-8',
      { ...clean, 'stops.txt': Buffer.from(clean['stops.txt'], 'latin1') },
    ],
    [
      'calendar.txt, line 2: start_date is "01/02/2027"; write a date as year',
      changed('calendar.txt', '20270101', '01/02/2027'),
    ],
    ['calendar.txt, line 2: end_date is "20270230"', changed('calendar.txt', '20271231', '20270230')],
    ['stop_times.txt, line 3: arrival_time is "5.45"', changed('stop_times.txt', '05:45:00', '5.45')],
    [
      'stop_times.txt, line 1: the header lacks the column "stop_id"',
      changed('stop_times.txt', 'stop_id', 'halt'),
    ],
    ['trips.txt, line 1: no header was found', changed('trips.txt', /^.*\n/, '')],
    [
      'stops.txt, line 1: the header has the column "stop_name" twice',
      changed('stops.txt', 'stop_lon', 'stop_lon,stop_name'),
    ],
    ['stops.txt, line 3: the row has more values than the header', changed('stops.txt', ',B,', ',B, East,')],
    ['stops.txt, line 3: a quotation mark opens a value', changed('stops.txt', ',B,', ',"B,')],
    ['agency.txt, line 2: agency_timezone is "Tokyo"', changed('agency.txt', 'Asia/', '')],
    ['gtfs.zip: routes.txt is missing or empty', { ...clean, 'routes.txt': '' }],
    [
      'no trip that can be used\n  gtfs.zip/trips.txt, line 2: its route_id',
      changed('routes.txt', 'main', 'other'),
    ],
    [
      'it holds a feed in each of old and new',
      { ...renamed((name) => `old/${name}`), ...renamed((name) => `new/${name}`) },
    ],
    ["gtfs.zip: it can't be read as a zip", Buffer.from('<html>Not found</html>')],
    ['gtfs.zip/stop_times.txt', damaged],
  ])('%s', async (message, tables) => {
    await expect(inspect(tables)).rejects.toThrow(message);
  });
});

describe('a faulty row is set aside, and the rest loads', () => {
  test.each([
    ['trips.txt, line 4: its route_id is not in routes.txt ("gone")', added('trips.txt', 'gone,daily,x')],
    ['trips.txt, line 4: its service_id is in no calendar ("gone")', added('trips.txt', 'main,gone,x')],
    ['trips.txt, line 4: the trip_id is already taken ("late")', added('trips.txt', 'main,daily,late')],
    [
      'trips.txt, line 4: the trip has fewer than two calls in stop_times.txt ("x")',
      added('trips.txt', 'main,daily,x'),
    ],
    [
      'stop_times.txt, line 8: its trip_id is not in trips.txt ("x"), and 1 more like it',
      added('stop_times.txt', 'x,,,a,1\nx,,,b,2'),
    ],
    [
      'stop_times.txt, line 8: its stop_id is not in stops.txt ("z")',
      added('stop_times.txt', 'late,25:00,25:00,z,4'),
    ],
    [
      'stop_times.txt, line 8: its trip already has this stop_sequence ("late")',
      added('stop_times.txt', 'late,25:00,25:00,b,3'),
    ],
    [
      'calendar_dates.txt, line 6: no trip has its service_id ("Weekday")',
      added('calendar_dates.txt', 'Weekday,20270112,2'),
    ],
    ['stop_times.txt, line 8: the row has no stop_id ("Total")', added('stop_times.txt', 'Total')],
    ['routes.txt, line 3: the route is neither rail nor bus ("ferry")', added('routes.txt', 'ferry,Ferry,4')],
    [
      'transfers.txt, line 2: it names a stop that is not in stops.txt ("z")',
      added('transfers.txt', 'from_stop_id,to_stop_id,transfer_type\na,z,3'),
    ],
  ])('%s', async (message, tables) => {
    const { runs, setAside } = await resultOf(tables);
    expect(setAside.map(describeSetAside)).toEqual([`gtfs.zip/${message}`]);
    expect(runs).toEqual((await resultOf(clean)).runs);
  });

  test('a trip whose times run backwards is left out', async () => {
    const { runs, setAside } = await resultOf(changed('stop_times.txt', /13:50/g, '05:00'));
    expect(runs.map(([key]) => key)).toEqual(['9']);
    expect(setAside).toMatchObject([{ line: 4, value: 'early' }]);
  });
});

describe('GTFS', () => {
  test('blank times are spread by distance', async () => {
    const network = await networkOf({
      stops: { a: { stop_lon: 139 }, b: { stop_lon: 139.1 }, c: { stop_lon: 139.4 } },
      trips: [{ id: 't', route: 'r', calls: 'a 8:00, b, c 8:20' }],
    });
    expect(timesOf(network, 't')).toEqual([480, 485, 500]);
  });

  test('a frequency makes a run for each departure before its end', async () => {
    const network = await networkOf({
      trips: [{ id: 't', route: 'r', calls: 'a 0:00, b 0:07' }],
      tables: {
        'frequencies.txt': 'trip_id,start_time,end_time,headway_secs\nt,8:00,8:20,600\nt,8:20,8:21,900',
      },
    });
    expect(network.runsByTripId.get('t')?.map(({ key }) => key)).toEqual([
      't@08:00:00',
      't@08:10:00',
      't@08:20:00',
    ]);
    expect(timesOf(network, 't@08:10:00')).toEqual([490, 497]);
  });

  test('platforms fold into their station, and a track column wins over platform_code', async () => {
    const network = await networkOf({
      stops: {
        a: { location_type: 1 },
        a1: { parent_station: 'a', platform_code: '1' },
        b: { platform_code: '2' },
      },
      trips: [{ id: 't', route: 'r', calls: 'a1, b, c' }],
      tables: {
        'stop_times.txt':
          'trip_id,departure_time,stop_id,stop_sequence,track\nt,8:00,a1,0\nt,8:05,b,1500,7\nt,8:09,c,2300',
      },
    });
    expect(network.stations.map(({ id }) => id)).toEqual(['a', 'b', 'c']);
    expect(network.stopById.get('a1')?.station.id).toBe('a');
    expect(network.runs[0]).toMatchObject({
      platforms: ['1', '7', null],
      parts: [{ sequences: [0, 1500, 2300] }],
    });
  });

  test('an arrival and a departure in two rows are one call', async () => {
    const network = await networkOf({
      trips: [{ id: 't', route: 'r', calls: 'a 8:00, b 8:05 noBoard, b 8:09 noAlight, c 8:15' }],
    });
    expect(timesOf(network, 't')).toEqual([480, 489, 495]);
    expect([network.patterns[0].arrivals[1] / 60, network.patterns[0].access[1]]).toEqual([485, 3]);
  });

  test('B2: nobody boards where a train ends, passes or takes no passengers', async () => {
    const calls = 'a 8:00, b 8:02 pass, c 8:04 noBoard, d 8:06 noAlight, e 8:08';
    const network = await networkOf({ trips: [{ id: 't', route: 'r', calls }] });
    expect([...network.patterns[0].access]).toEqual([1, 0, 2, 1, 2]);
  });

  test('transfers hold between stations; those of single trips or platforms do not', async () => {
    const network = await networkOf({
      stops: { a: { location_type: 1 }, a1: { parent_station: 'a' }, a2: { parent_station: 'a' } },
      trips: [{ id: 't', route: 'r', calls: 'a1 8:00, b 8:05, c 8:10' }],
      tables: {
        'transfers.txt':
          'from_stop_id,to_stop_id,transfer_type,min_transfer_time,from_trip_id\na1,a1,2,60\na1,a2,2,240\na2,a1,3\nb,c,3\nb,b,1\nc,c,2,600,t',
      },
    });
    expect(network.transfers.map(({ from, to, seconds }) => [from.id, to.id, seconds])).toEqual([
      ['a', 'a', 240],
      ['b', 'c', null],
      ['b', 'b', 0],
    ]);
  });

  test.each([
    'trans_id,lang,translation\n汐見,ja-Hrkt,しおみ\n港,ja-Hrkt,みなと\n港,EN,Harbor',
    'table_name,field_name,language,translation,record_id,field_value\nstops,stop_name,ja-Hrkt,しおみ,a\nstops,stop_name,ja-Hrkt,みなと,,港\nstops,stop_name,en-US,Harbor,b',
  ])(
    'names come from translations, with romaji where there is no English (form %#)',
    async (translations) => {
      const network = await networkOf({
        stops: { a: { stop_name: '汐見' }, b: { stop_name: '港' } },
        trips: [{ id: 't', route: 'r', calls: 'a 8:00, b 8:05' }],
        tables: { 'translations.txt': translations },
      });
      expect(network.stations.map(({ names, kana }) => [names.en, names.ja, kana])).toEqual([
        ['Shiomi', '汐見', 'しおみ'],
        ['Harbor', '港', 'みなと'],
      ]);
    },
  );

  test('calendar_dates.txt is enough, and so is an agency without an id', async () => {
    const tables = { ...changed('agency.txt', 'rail,', ','), 'calendar.txt': '' };
    const network = await loadFiles({ feeds: { 'gtfs.zip': tables } });
    expect(buildCatalog(network, 'en').timetable).toEqual({
      firstDate: '2027-01-11',
      lastDate: '2027-03-22',
    });
    expect(network.agencyIds).toEqual([]);
  });
});

describe('limits', () => {
  function declaring(bytes: number) {
    const zip = Buffer.from(zipOf(clean));
    const unpackedSizeAt = zip.lastIndexOf('stop_times.txt') - 22;
    zip.writeUInt32LE(bytes, unpackedSizeAt);
    return zip;
  }

  test('a zip that unpacks to more than 1 GB is refused unread', async () => {
    await expect(inspect(declaring(1_100_000_000))).rejects.toThrow(
      'gtfs.zip: it unpacks to more than the limit of 1 GB',
    );
  });

  test('a zip that understates its size is refused', async () => {
    await expect(inspect(declaring(20))).rejects.toThrow("stop_times.txt: it can't be read as a zip");
  });

  test('frequencies that make more than 20 million stop times are refused before they are expanded', async () => {
    const frequencies = `trip_id,start_time,end_time,headway_secs\n${'early,0:00,24:00,1\n'.repeat(100)}`;
    await expect(inspect(added('frequencies.txt', frequencies))).rejects.toThrow(
      /frequencies.txt, line 79: .* 20 million/,
    );
  });

  test('a line of more than 1 MB is refused', async () => {
    await expect(inspect(added('stops.txt', 'x'.repeat(1_200_000)))).rejects.toThrow(
      'longer than the limit of 1 MB',
    );
  });
});
