import {
  dateOfDay,
  describeSetAside,
  type Inspection,
  type Instant,
  type Line,
  type Network,
} from '../network';

const MAX_LINES_LISTED = 40;
const ENDING_SOON_DAYS = 30;
const JAPANESE = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]/u;

function count<T>(items: readonly T[], counts: (item: T) => unknown = () => true): string {
  return items.filter(counts).length.toLocaleString('en');
}

function section(title: string, rows: readonly string[]): string[] {
  return rows.length > 0 ? [[title, ...rows.map((row) => `  ${row}`)].join('\n')] : [];
}

function describeExpress({ runs, express }: Network): string {
  const services = runs.flatMap((run) => run.express ?? []);
  if (services.length === 0) return 'none, so the seat search finds nothing';
  const labels = services.map(({ names, premium, special }) => {
    const marks = [premium && ' (premium)', special && ' (special)'].filter(Boolean).join('');
    return names.en.replace(/ \S*\d\S*$/, '') + marks;
  });
  const reservation = express.reservationUrl ? '' : '; no reservationUrl, so riders get no link to buy';
  return `${[...new Set(labels)].sort().join(', ')}; searchable ${express.windowDays} days ahead${reservation}`;
}

function summarize(network: Network): string[] {
  const { calendar, lines, ownLines, stations, runs } = network;
  const usedTypes = new Set(runs.map((run) => run.type));
  const rows = {
    Timetable: `${dateOfDay(calendar.firstDay)} to ${dateOfDay(calendar.lastDay)}, ${calendar.timeZone}`,
    Lines: `${count(ownLines)}, ${count(ownLines, (line) => line.hasPosition)} with train positions`,
    'Partner lines': count(lines, (line) => line.role === 'partner'),
    'Bus lines': count(lines, (line) => line.role === 'bus'),
    Stations: `${count(stations, (one) => one.mode === 'rail')}, ${count(stations, (one) => one.hasBoard)} with departure boards`,
    'Bus stops': count(stations, (one) => one.mode === 'bus'),
    Runs: `${count(runs, (run) => run.pattern.mode === 'rail')} by rail, ${count(runs, (run) => run.pattern.mode === 'bus')} by bus`,
    'Service types': network.serviceTypes
      .filter(({ id }) => usedTypes.has(id))
      .map(({ names }) => names.en)
      .join(', '),
    'Express services': describeExpress(network),
    Languages: [
      `of ${count(stations)} names, ${count(stations, ({ names }) => !JAPANESE.test(names.en))} can be read in English`,
      `${count(stations, ({ names }) => JAPANESE.test(names.ja))} are in Japanese`,
      `${count(stations, ({ kana }) => kana)} have a kana reading`,
    ].join(', '),
    Links: count(network.links),
  };
  return Object.entries(rows).map(([label, value]) => `${label.padEnd(18)}${value}`);
}

function listLines(lines: readonly Line[]): string[] {
  const rows = lines.slice(0, MAX_LINES_LISTED).map(({ id, code, names, stations, towards }) => {
    return `${code.padEnd(4)}${names.en} [${id}]: ${stations.length} stations, ${towards.up.en} to ${towards.down.en}`;
  });
  return lines.length > rows.length ? [...rows, `and ${lines.length - rows.length} more`] : rows;
}

function timetableNotes({ calendar }: Network, now: Instant): string[] {
  const today = calendar.dayAt(now);
  if (calendar.lastDay < today) return ['The timetable has ended, and riders would be told so'];
  if (calendar.firstDay > today) return ['The timetable has not begun'];
  return calendar.lastDay - today < ENDING_SOON_DAYS
    ? [`The timetable ends within ${ENDING_SOON_DAYS} days`]
    : [];
}

/** What riders will get from a network, and what was set aside. */
export function reportOn({ network, feeds, setAside, notes }: Inspection, now: Instant): string {
  const feedRows = feeds.map(
    ({ file, role, prefix }) => `${file}: ${role}${prefix && `, ids begin with "${prefix}"`}`,
  );
  return [
    ...section(network.operator.en, summarize(network)),
    ...section('Feeds', feedRows),
    ...section('Lines', listLines(network.ownLines)),
    ...section('Set aside', setAside.length > 0 ? setAside.map(describeSetAside) : ['Nothing']),
    ...section('Take note', [...notes, ...timetableNotes(network, now)]),
    'This network can be used.',
  ].join('\n\n');
}
