import type { Language, Localized } from '@noriba/contract';
import { walkMeters } from './changes';
import type { SubstituteLink } from './substituteLinks';
import { element, label, textWidth } from './svg';

const WIDTH = 324;
const HEIGHT = 170;
const LEFT = 16;
const RIGHT = WIDTH - LEFT;
const STATION_X = 110;
const OWN_Y = 44;
const SUBSTITUTE_Y = 126;

const INK = '#0E0E0E';
const WHITE = '#FFFFFF';
const GROUND = '#F6F9FF';
const BRAND = '#F7CA21';
const CLOSED_TRACK = '#A3A9B5';
const SUSPENDED = '#C8102E';

function stroke(path: string, color: string, width: number, dashes?: string): string {
  const style = { fill: 'none', stroke: color, 'stroke-width': width, 'stroke-linecap': 'round' };
  return element('path', { d: path, ...style, ...(dashes ? { 'stroke-dasharray': dashes } : {}) });
}

function ownTrack(endX: number, color: string, closed: boolean): string[] {
  const path = `M${STATION_X} ${OWN_Y}H${endX}`;
  if (!closed) return [stroke(path, color, 7)];
  const x = Math.round(STATION_X + (endX - STATION_X) * 0.6);
  return [
    stroke(path, CLOSED_TRACK, 6, '3 10'),
    element('circle', { cx: x, cy: OWN_Y, r: 11, fill: SUSPENDED }),
    stroke(`M${x - 4} ${OWN_Y - 4}l8 8m0 -8l-8 8`, WHITE, 2.4),
  ];
}

function station(name: string, y: number, nameY: number): string[] {
  return [
    element('circle', { cx: STATION_X, cy: y, r: 9, fill: WHITE, stroke: INK, 'stroke-width': 3 }),
    label(name, 13, 2 * (STATION_X - 8), { x: STATION_X, y: nameY, 'text-anchor': 'middle', fill: INK }),
  ];
}

function pill(text: string): string[] {
  const x = STATION_X + 14;
  const y = 66;
  const width = Math.min(RIGHT + 8 - x, Math.round(textWidth(text, 13)) + 20);
  return [
    element('rect', { x, y, width, height: 28, rx: 14, fill: BRAND }),
    label(text, 13, width - 16, { x: x + width / 2, y: y + 18.5, 'text-anchor': 'middle', fill: INK }),
  ];
}

function walkText({ from, to }: SubstituteLink, minutes: number): Localized {
  if (from === to) return { en: `Same station · ${minutes} min`, ja: `同じ駅・乗換${minutes}分` };
  const meters = walkMeters(from, to);
  return { en: `${meters} m · ${minutes} min walk`, ja: `${meters}m・徒歩${minutes}分` };
}

export function diagramInWords(link: SubstituteLink, minutes: number, language: Language): string {
  const [from, to, line] = [link.from, link.to, link.substitute].map(({ names }) => names[language]);
  const walk = walkText(link, minutes)[language];
  return { en: `${from} to ${to} (${line}): ${walk}`, ja: `${from}から${to}（${line}）まで ${walk}` }[
    language
  ];
}

/** A pale line colour is darkened until it reads as text on the ground. */
function readable(color: string): string {
  const channels = [1, 3, 5].map((at) => parseInt(color.slice(at, at + 2), 16));
  const luminance = [0.2126, 0.7152, 0.0722].reduce(
    (sum, weight, at) => sum + weight * (channels[at] / 255) ** 2.2,
    0,
  );
  const scale = Math.min(1, (0.15 / luminance) ** (1 / 2.2));
  return `rgb(${channels.map((channel) => Math.floor(channel * scale)).join()})`;
}

/** Plain shapes and text with presentation attributes only, which phones' own SVG decoders all draw. */
export function drawDiagram(link: SubstituteLink, minutes: number, language: Language): string {
  const { line, from, substitute, to, closed } = link;
  const frame = {
    xmlns: 'http://www.w3.org/2000/svg',
    width: WIDTH,
    height: HEIGHT,
    viewBox: `0 0 ${WIDTH} ${HEIGHT}`,
  };
  const namesFitOneRow =
    textWidth(to.names[language], 13) / 2 + textWidth(substitute.names[language], 11) <
    RIGHT - STATION_X - 16;
  return element('svg', { ...frame, 'xml:lang': language }, [
    element('rect', { width: WIDTH, height: HEIGHT, rx: 12, fill: GROUND }),
    ...ownTrack(LEFT, line.color, closed === 'both'),
    ...ownTrack(RIGHT, line.color, closed !== 'none'),
    stroke(`M${LEFT} ${SUBSTITUTE_Y}H${RIGHT}`, substitute.color, 7),
    stroke(`M${STATION_X} ${OWN_Y + 17}V${SUBSTITUTE_Y - 14}`, INK, 3, '0.5 7.5'),
    ...station(from.names[language], OWN_Y, OWN_Y - 19),
    ...station(to.names[language], SUBSTITUTE_Y, SUBSTITUTE_Y + 29),
    ...pill(walkText(link, minutes)[language]),
    label(substitute.names[language], 11, RIGHT - STATION_X - 18, {
      x: RIGHT,
      y: SUBSTITUTE_Y + (namesFitOneRow ? 24 : -11),
      'text-anchor': 'end',
      fill: readable(substitute.color),
    }),
  ]);
}
