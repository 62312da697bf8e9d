import { isPlainObject } from '@reduxjs/toolkit';
import { selectCatalog } from '@/store/catalogSlice';
import { KEPT_LIMITS } from '@/store/keptAnswers';
import type { RootState } from './store';

export const STORED_RECORDS = ['rider', 'catalog', ...Object.keys(KEPT_LIMITS)];

/** Whether `value` has every field of `model`, each of its kind. A null in the model stands for anything. */
function fits(value: unknown, model: unknown): boolean {
  if (model === null) return value !== undefined;
  if (Array.isArray(model)) return Array.isArray(value) && !value.includes(null);
  if (!isPlainObject(model)) return typeof value === typeof model;
  return (
    isPlainObject(value) &&
    Object.entries(model).every(([name, field]) => fits(Reflect.get(value, name), field))
  );
}

function parse(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

const ANSWER_MODELS: Record<string, unknown> = {
  status: [],
  advisories: [],
  board: [],
  incident: { sections: [], revisions: [] },
  timetable: { directions: [], hours: [] },
};

/** Opens one stored record. Whatever is damaged falls back to its part of `blank`, and takes nothing else along. */
export function readRecord(text: string, name: string, blank: RootState): unknown {
  const stored = parse(text);
  if (name === 'rider') {
    const parts = Object.entries(blank.rider).map(([part, model]) => {
      const value = isPlainObject(stored) && Reflect.get(stored, part);
      return [part, fits(value, model) ? value : model];
    });
    return Object.fromEntries(parts);
  }
  if (name === 'catalog') {
    return fits(stored, { ...blank.catalog, downloaded: selectCatalog(blank) }) ? stored : blank.catalog;
  }
  const model = { key: '', fetchedAt: 0, value: ANSWER_MODELS[name] };
  return Array.isArray(stored) ? stored.filter((answer) => fits(answer, model)) : [];
}

const texts = new WeakMap<object, string>();

/** One change is offered for saving several times, and turned into text once. */
export function writeRecord(record: object): string {
  const text = texts.get(record) ?? JSON.stringify(record);
  texts.set(record, text);
  return text;
}
