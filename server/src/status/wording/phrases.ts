import type { Language, Section } from '@noriba/contract';

type State = Section['state'];
type Ends = readonly string[] | null;

/** The sentences of line notices. Names and times arrive already in the language. */
interface Phrases {
  formats: { dateAndTime: string; estimate: string; datedEstimate: string };
  list(names: readonly string[]): string;
  someOfMany(names: readonly string[], others: number): string;
  allLines: string;
  sentences(parts: readonly string[]): string;
  onLines(lines: string, sentence: string): string;

  disruptionTitle(lines: string, state: State, isUpdate: boolean): string;
  disrupted(state: State, ends: Ends): string;
  noLongerAffected(lines: string): string;
  occurred(when: string): string;
  resumes(when: string | null): string;
  alternatives(lines: string): string;
  cause(cause: string): string;

  endTitle(lines: string, outcome: 'normal' | 'othersRemain' | 'mistaken'): string;
  ended(state: State, ends: Ends, when: string): string;
  mistaken(when: string): string;
  stillDisrupted(lines: string, state: State): string;
  runningNormally: string;
}

const EN_STATES = { delayed: 'Delayed', partial: 'Partly suspended', suspended: 'Suspended' };
const EN_OUTCOMES = {
  normal: 'Back to normal',
  othersRemain: 'One disruption is over',
  mistaken: 'Correction',
};
const englishList = new Intl.ListFormat('en-GB');
const between = (ends: Ends): string => (ends ? ` between ${ends[0]} and ${ends[1]}` : '');

const en: Phrases = {
  formats: {
    dateAndTime: 'D MMM [at] H:mm',
    estimate: '[about] H:mm',
    datedEstimate: '[on] D MMM [at about] H:mm',
  },
  list: (names) => englishList.format(names),
  someOfMany: (names, others) => `${names.join(', ')} and ${others} more`,
  allLines: 'All lines',
  sentences: (parts) => parts.join(' '),
  onLines: (lines, sentence) => `${lines}: ${sentence}`,

  disruptionTitle: (lines, state, isUpdate) => `${lines}: ${EN_STATES[state]}${isUpdate ? ' (update)' : ''}`,
  disrupted(state, ends): string {
    if (state === 'delayed') return `Trains are delayed${between(ends)}.`;
    if (ends) return `Service is suspended${between(ends)}.`;
    return state === 'suspended' ? 'Service is suspended on the whole line.' : 'Some trains are not running.';
  },
  noLongerAffected: (lines) => `This no longer affects ${lines}.`,
  occurred: (when) => `Since ${when}.`,
  resumes: (when) => (when ? `Expected to resume ${when}.` : 'Resumption time undetermined.'),
  alternatives: (lines) => `Alternative transport: ${lines}.`,
  cause: (cause) => `Cause: ${cause}`,

  endTitle: (lines, outcome) => `${lines}: ${EN_OUTCOMES[outcome]}`,
  ended: (state, ends, when) =>
    state === 'delayed'
      ? `The delay${between(ends)} ended on ${when}.`
      : `The suspension${between(ends)} was lifted on ${when}.`,
  mistaken: (when) => `The disruption reported for ${when} was announced in error. We are sorry.`,
  stillDisrupted: (lines, state) =>
    `${lines}: still ${EN_STATES[state].toLowerCase()} because of another incident.`,
  runningNormally: 'Trains are running normally.',
};

const JA_STATES = { delayed: '遅延', partial: '一部運転見合わせ', suspended: '運転見合わせ' };
const JA_OUTCOMES = { normal: '平常運転', othersRemain: '一部解消', mistaken: '訂正' };
const stretch = (ends: Ends, particle: string): string => (ends ? `${ends[0]}～${ends[1]}間${particle}` : '');

const ja: Phrases = {
  formats: { dateAndTime: 'M月D日 H:mm', estimate: 'H:mm頃', datedEstimate: 'M月D日 H:mm頃' },
  list: (names) => names.join('・'),
  someOfMany: (names, others) => `${names.join('・')}ほか${others}路線`,
  allLines: '全路線',
  sentences: (parts) => parts.join(''),
  onLines: (lines, sentence) => `${lines}は、${sentence}`,

  disruptionTitle: (lines, state, isUpdate) => `【${JA_STATES[state]}】${lines}${isUpdate ? '（続報）' : ''}`,
  disrupted(state, ends): string {
    if (state === 'delayed') return `${stretch(ends, 'で')}列車に遅れが出ています。`;
    if (ends) return `${stretch(ends, 'で')}運転を見合わせています。`;
    return state === 'suspended' ? '全線で運転を見合わせています。' : '一部の列車の運転を見合わせています。';
  },
  noLongerAffected: (lines) => `${lines}への影響は解消しました。`,
  occurred: (when) => `${when}頃発生。`,
  resumes: (when) => (when ? `運転再開は${when}を見込んでいます。` : '運転再開の時刻は未定です。'),
  alternatives: (lines) => `${lines}への振替輸送を実施しています。`,
  cause: (cause) => `原因：${cause}`,

  endTitle: (lines, outcome) => `【${JA_OUTCOMES[outcome]}】${lines}`,
  ended: (state, ends, when) =>
    state === 'delayed'
      ? `${when}に${stretch(ends, 'の')}遅れが解消しました。`
      : `${when}に${stretch(ends, 'の')}運転見合わせを解除しました。`,
  mistaken: (when) => `${when}頃発生とお知らせした運行情報は誤りでした。お詫びして訂正いたします。`,
  stillDisrupted: (lines, state) => `${lines}では、別の原因による${JA_STATES[state]}が続いています。`,
  runningNormally: '現在は平常どおり運転しています。',
};

export const PHRASES: Record<Language, Phrases> = { en, ja };
