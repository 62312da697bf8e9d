import type { Language, Section } from '@noriba/contract';
import moment from 'moment-timezone';
import type { Instant, Line, Network } from '../../network';
import type { IncidentRecord } from '../lifecycle';
import { placeSections, worstOf } from '../sections';
import { PHRASES } from './phrases';

/** A push payload holds 4 KB, and a title a few words. The incident's own screen has the rest. */
const MAX_TITLE_LINES = 3;
const MAX_BODY_LINES = 12;
const MAX_SECTION_SENTENCES = 6;
const MAX_BODY_LENGTH = 1000;

interface Writer {
  /** False if the timetable has lost all of the incident's lines. */
  namesLines: boolean;
  dateAndTime(instant: Instant): string;
  /** With the date, unless it is the notice's own. */
  estimate(instant: Instant): string;
  /** The incident's lines, or just those in one state. */
  titleLines(state?: Section['state']): string;
  ifAnyLines(lineIds: readonly string[], phrase: (lines: string) => string): string | false;
  /** One sentence for all the lines of which the same is said. */
  sections(phrase: (state: Section['state'], ends: string[] | null) => string): string[];
  body(sentences: readonly (string | false)[]): string;
}

/** Puts an incident's names and times into one language. */
export function writerFor(network: Network, language: Language, incident: IncidentRecord): Writer {
  const { calendar } = network;
  const say = PHRASES[language];
  const placed = placeSections(network, incident.facts.sections);
  const format = (instant: Instant, pattern: string): string =>
    moment.tz(instant, calendar.timeZone).format(pattern);

  function listOf(lines: Iterable<Line>, most: number): string {
    const names = [...new Set([...lines].map((line) => line.names[language]))];
    return names.length > most
      ? say.someOfMany(names.slice(0, most - 1), names.length - most + 1)
      : say.list(names);
  }

  return {
    namesLines: placed.length > 0,
    dateAndTime: (instant) => format(instant, say.formats.dateAndTime),
    estimate(instant): string {
      const sameDay = calendar.dayAt(instant) === calendar.dayAt(incident.updatedAt);
      return format(instant, sameDay ? say.formats.estimate : say.formats.datedEstimate);
    },
    titleLines(state): string {
      const lines = new Set(
        placed.filter((section) => section.state === (state ?? section.state)).map(({ line }) => line),
      );
      if (lines.size === 0) return network.operator[language];
      const everyLine = lines.size > MAX_TITLE_LINES && lines.size === network.ownLines.length;
      return everyLine ? say.allLines : listOf(lines, MAX_TITLE_LINES);
    },
    ifAnyLines(lineIds, phrase): string | false {
      const lines = lineIds.flatMap((id) => network.lineById.get(id) ?? []);
      return lines.length > 0 && phrase(listOf(lines, MAX_BODY_LINES));
    },
    sections(phrase): string[] {
      if (placed.length === 0) return [phrase(worstOf(incident.facts.sections).state, null)];
      const linesBySentence = new Map<string, Set<Line>>();
      for (const { line, state, ends } of placed) {
        const sentence = phrase(
          state,
          ends && ends[0] !== ends[1] ? ends.map(({ names }) => names[language]) : null,
        );
        linesBySentence.set(sentence, (linesBySentence.get(sentence) ?? new Set<Line>()).add(line));
      }
      const titleSaysWhich = placed.every(({ line }) => line === placed[0].line);
      return [...linesBySentence]
        .slice(0, MAX_SECTION_SENTENCES)
        .map(([sentence, lines]) =>
          titleSaysWhich ? sentence : say.onLines(listOf(lines, MAX_BODY_LINES), sentence),
        );
    },
    body(sentences): string {
      const characters = [...say.sentences(sentences.flatMap((sentence) => sentence || []))];
      return characters.length > MAX_BODY_LENGTH
        ? `${characters.slice(0, MAX_BODY_LENGTH - 1).join('')}…`
        : characters.join('');
    },
  };
}
