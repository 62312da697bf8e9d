import type { ServiceStatus } from '@noriba/contract';
import { createAction, type Reducer } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query/react';
import { api, type Fetched } from '@/services/endpoints';
import type { RootState } from '@/services/store';
import { dataDeleted } from './deviceSlice';

/** The queries that stay readable offline, and how many answers of each are kept. */
export const KEPT_LIMITS = { status: 1, advisories: 1, incident: 30, board: 30, timetable: 40 } as const;
export type KeptQuery = keyof typeof KEPT_LIMITS;

export interface KeptAnswer extends Fetched<unknown> {
  key: string;
}

/** The live socket's word on the lines that changed. */
export const statusesChanged = createAction<Fetched<ServiceStatus[]>>('status/changed');

function keyOf(argument: unknown): string {
  if (typeof argument !== 'object' || argument === null) return String(argument ?? '');
  return JSON.stringify(argument, Object.keys(argument).sort());
}

/** Holds a query's latest answers, newest first. */
function keeping(query: KeptQuery): Reducer<KeptAnswer[]> {
  return (answers = [], action) => {
    // Boards and timetables tell which stations the rider uses.
    if (dataDeleted.match(action) && (query === 'board' || query === 'timetable')) return [];
    if (!api.endpoints[query].matchFulfilled(action)) return answers;
    const key = keyOf(action.meta.arg.originalArgs);
    const earlier = answers.find((answer) => answer.key === key);
    // Unchanged rows keep their identity, so that a refresh redraws only what changed.
    const latest = copyWithStructuralSharing(earlier, { key, ...action.payload });
    return [latest, ...answers.filter((answer) => answer !== earlier)].slice(0, KEPT_LIMITS[query]);
  };
}

const keepStatus = keeping('status');

const status: Reducer<KeptAnswer[]> = (answers = [], action) => {
  if (!statusesChanged.match(action)) return keepStatus(answers, action);
  const { value: changed, fetchedAt } = action.payload;
  return answers.map(({ key, value }) => ({
    key,
    fetchedAt,
    value: (value as ServiceStatus[]).map(
      (old) => changed.find(({ lineId }) => lineId === old.lineId) ?? old,
    ),
  }));
};

/** Each is stored on its own, so that a board's refresh does not rewrite the timetables. */
export const keptAnswerReducers: Record<KeptQuery, Reducer<KeptAnswer[]>> = {
  status,
  advisories: keeping('advisories'),
  incident: keeping('incident'),
  board: keeping('board'),
  timetable: keeping('timetable'),
};

export function selectKeptAnswer(
  state: RootState,
  query: KeptQuery,
  argument: unknown,
): KeptAnswer | undefined {
  const key = keyOf(argument);
  return state[query].find((answer) => answer.key === key);
}
