import type { LinePlan } from './description/types';
import { placeName, type PlaceName } from './names';

/** Kilometres from Kogane. */
interface Point {
  east: number;
  north: number;
}

export interface Place extends PlaceName, Point {
  /** 0 where only locals stop, up to 3 where limited expresses do. */
  rank: number;
}

export interface Track extends Omit<LinePlan, 'stations'> {
  places: Place[];
}

export interface Geography {
  places: Map<string, Place>;
  tracks: Map<string, Track>;
}

const RANK_MARKS = ['', '+', '*', '**'];
const ENTRY =
  /^(?<reading>[A-Z][A-Za-z' -]*) (?<kanji>[^\sA-Za-z]+)(?: (?<mark>\+|\*\*?))?(?: @(?:(?<origin>[a-z-]+):)?(?<east>[-\d.]+),(?<north>[-\d.]+))?$/;

const KOGANE = { lat: 35, lon: 137 };
const KM_PER_DEGREE = { lat: 111.195, lon: 91.086 };

export function coordinatesOf({ east, north }: Point): { lat: string; lon: string } {
  return {
    lat: (KOGANE.lat + north / KM_PER_DEGREE.lat).toFixed(6),
    lon: (KOGANE.lon + east / KM_PER_DEGREE.lon).toFixed(6),
  };
}

export function kmBetween(a: Point, b: Point): number {
  const [east, north] = [a.east - b.east, a.north - b.north];
  return Math.sqrt(east * east + north * north);
}

export function lookUp<T>(described: ReadonlyMap<string, T>, id: string): T {
  const found = described.get(id);
  if (!found) throw new Error(`"${id}" has not been described`);
  return found;
}

/** From -0.2 to 0.2, and always the same for one text. */
function wobble(text: string): number {
  const hash = [...text].reduce((sum, letter) => (sum * 31 + letter.charCodeAt(0)) % 401, 0);
  return (hash - 200) / 1000;
}

/** Spaces the inner places a little unevenly between the two ends, as on a real line. */
function spread(places: Place[]): void {
  const steps = places.length - 1;
  const [start, end] = [places[0], places[steps]];
  const step = { east: (end.east - start.east) / steps, north: (end.north - start.north) / steps };
  places.slice(1, -1).forEach((place, index) => {
    const [along, aside] = [index + 1 + wobble(place.id), wobble(place.kana)];
    place.east = start.east + step.east * along - step.north * aside;
    place.north = start.north + step.north * along + step.east * aside;
  });
}

function readPlace(entry: string, landmarks: ReadonlyMap<string, Place>): Place {
  const parts = ENTRY.exec(entry)?.groups;
  if (!parts) throw new Error(`"${entry}" is not a station's description`);
  const origin = parts.origin ? lookUp(landmarks, parts.origin) : { east: 0, north: 0 };
  return {
    ...placeName(parts.reading, parts.kanji),
    rank: RANK_MARKS.indexOf(parts.mark ?? ''),
    // NaN until `spread` places it.
    east: origin.east + Number(parts.east),
    north: origin.north + Number(parts.north),
  };
}

/** `landmarks` are the stations from which a position may be measured. */
export function layOut(lines: LinePlan[], landmarks: ReadonlyMap<string, Place> = new Map()): Geography {
  const geography: Geography = { places: new Map(), tracks: new Map() };

  function resolve(entry: string): Place {
    if (/^[a-z-]+$/.test(entry)) return lookUp(geography.places, entry);
    const place = readPlace(entry, landmarks);
    if (geography.places.has(place.id)) throw new Error(`"${place.id}" is described twice`);
    geography.places.set(place.id, place);
    return place;
  }

  for (const { stations, ...line } of lines) {
    const places = stations.split(/;\s*/).map(resolve);
    const fixed = places.flatMap((place, index) => (Number.isNaN(place.east) ? [] : [index]));
    if (fixed[0] !== 0 || fixed.at(-1) !== places.length - 1)
      throw new Error(`Both ends of "${line.id}" need a position`);
    fixed.slice(1).forEach((end, index) => spread(places.slice(fixed[index], end + 1)));
    geography.tracks.set(line.id, { ...line, places });
  }
  return geography;
}
