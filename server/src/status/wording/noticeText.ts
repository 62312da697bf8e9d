import type { Language } from '@noriba/contract';
import moment from 'moment-timezone';
import type { Instant, Line, Network } from '../../network';
import type { NoticeText } from '../../notices';
import type { IncidentRecord } from '../lifecycle';
import { placeSections, worstOf, type PlacedSection } from '../sections';
import { PHRASES } from './phrases';

/** A push payload holds 4 KB, and a title a few words. The incident's own screen has the rest. */
const MAX_TITLE_LINES = 3;
const MAX_BODY_LINES = 12;
const MAX_SECTION_SENTENCES = 6;
const MAX_BODY_LENGTH = 1000;

type Text = NoticeText[Language];

export function disruptionText(
  network: Network,
  language: Language,
  incident: IncidentRecord,
  isUpdate: boolean,
): Text {
  const say = PHRASES[language];
  const write = writerFor(network, language, incident);
  const { sections, cause, altLines, resumeEstimate } = incident.facts;
  const { state } = worstOf(sections);
  const recovered = incident.touchedLineIds.filter((id) => !sections.some(({ lineId }) => lineId === id));
  const tellsResumption = state !== 'delayed' || resumeEstimate !== null;
  return {
    title: say.disruptionTitle(write.titleLines(state), state, isUpdate),
    body: write.body([
      ...write.sections((section, ends) => say.disrupted(section.state, ends)),
      say.occurred(write.dateAndTime(incident.occurredAt)),
      tellsResumption && say.resumes(resumeEstimate === null ? null : write.time(resumeEstimate)),
      write.ifAnyLines(altLines, say.alternatives),
      write.ifAnyLines(recovered, say.noLongerAffected),
      cause[language] && say.cause(cause[language]),
    ]),
  };
}

export function allClearText(
  network: Network,
  language: Language,
  incident: IncidentRecord,
  stillOpen: readonly IncidentRecord[],
): Text {
  const say = PHRASES[language];
  const write = writerFor(network, language, incident);
  const mistaken = incident.revisions.at(-1)?.kind === 'withdrawn';
  const openSections = stillOpen.flatMap(({ facts }) => facts.sections);
  const remaining = incident.touchedLineIds.flatMap((id) => {
    const onLine = openSections.filter(({ lineId }) => lineId === id);
    return onLine.length > 0 ? [worstOf(onLine)] : [];
  });
  const remainingStates = [...new Set(remaining.map(({ state }) => state))];
  const outcome = remaining.length > 0 ? 'othersRemain' : 'normal';
  const endedAt = write.dateAndTime(incident.updatedAt);
  return {
    title: say.endTitle(write.titleLines(), mistaken ? 'mistaken' : outcome),
    body: write.body([
      ...(mistaken
        ? [say.mistaken(write.dateAndTime(incident.occurredAt))]
        : write.sections((section, ends) => say.ended(section.state, ends, endedAt))),
      ...remainingStates.map((state) => {
        const lineIds = remaining.filter((section) => section.state === state).map(({ lineId }) => lineId);
        return write.ifAnyLines(lineIds, (lines) => say.stillDisrupted(lines, state));
      }),
      outcome === 'normal' && say.runningNormally,
    ]),
  };
}

interface Writer {
  dateAndTime(instant: Instant): string;
  /** With the date, unless it is the notice's own. */
  time(instant: Instant): string;
  /** The incident's lines, or just those in one state. */
  titleLines(state?: PlacedSection['state']): string;
  ifAnyLines(lineIds: readonly string[], phrase: (lines: string) => string): string | false;
  /** One sentence for all the lines of which the same is said. */
  sections(phrase: (section: PlacedSection, ends: string[] | null) => string): string[];
  body(sentences: readonly (string | false)[]): string;
}

function writerFor(network: Network, language: Language, incident: IncidentRecord): Writer {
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
    dateAndTime: (instant) => format(instant, say.formats.dateAndTime),
    time(instant): string {
      const sameDay = calendar.dayAt(instant) === calendar.dayAt(incident.updatedAt);
      return format(instant, sameDay ? say.formats.time : say.formats.dateAndTime);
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
      const linesBySentence = new Map<string, Set<Line>>();
      for (const section of placed) {
        const { ends, line } = section;
        const sentence = phrase(
          section,
          ends && ends[0] !== ends[1] ? ends.map(({ names }) => names[language]) : null,
        );
        linesBySentence.set(sentence, (linesBySentence.get(sentence) ?? new Set<Line>()).add(line));
      }
      const titleSaysWhich = incident.touchedLineIds.length === 1;
      return [...linesBySentence]
        .slice(0, MAX_SECTION_SENTENCES)
        .map(([sentence, lines]) =>
          titleSaysWhich ? sentence : say.onLines(listOf(lines, MAX_BODY_LINES), sentence),
        );
    },
    body(sentences): string {
      const characters = [...say.sentences(sentences.filter((sentence) => !!sentence) as string[])];
      return characters.length > MAX_BODY_LENGTH
        ? `${characters.slice(0, MAX_BODY_LENGTH - 1).join('')}…`
        : characters.join('');
    },
  };
}
