import {
  skipToken,
  type SkipToken,
  type SubscriptionOptions,
  type TypedUseQuery,
  type TypedUseQueryHookResult,
} from '@reduxjs/toolkit/query/react';
import { useMemo } from 'react';
import { useAppSelector } from '@/store/hooks';
import { selectKeptAnswer, type KeptQuery } from '@/store/keptAnswers';
import { api, type Fetched, type PublicRead } from './endpoints';

export type { Fetched };

type QueryResult<T, Argument> = TypedUseQueryHookResult<Fetched<T>, Argument, PublicRead>;

type UseKeptQuery<T, Argument> = (
  argument: Argument | SkipToken,
  options?: SubscriptionOptions & { skip?: boolean; refetchOnMountOrArgChange?: boolean | number },
) => QueryResult<T, Argument>;

/** Makes a query's data its last answer, which is there at launch and stays when a refetch fails. */
function kept<T, Argument>(
  query: KeptQuery,
  useQuery: TypedUseQuery<Fetched<T>, Argument, PublicRead>,
): UseKeptQuery<T, Argument> {
  return function useKeptQuery(argument, options) {
    const result = useQuery(argument, options);
    const data = useAppSelector((state) =>
      argument === skipToken ? undefined : selectKeptAnswer(state, query, argument),
    );
    return useMemo(
      () => (data ? { ...result, data, currentData: data, isLoading: false } : result),
      [result, data],
    ) as QueryResult<T, Argument>;
  };
}

/** Query options that skip the refetch on mount if the cached response is under 30 seconds old. */
export const REUSE_RECENT_RESPONSE = { refetchOnMountOrArgChange: 30 };

export const useStatusQuery = kept('status', api.useStatusQuery);
export const useIncidentQuery = kept('incident', api.useIncidentQuery);
export const useAdvisoriesQuery = kept('advisories', api.useAdvisoriesQuery);
export const useBoardQuery = kept('board', api.useBoardQuery);
export const useTimetableQuery = kept('timetable', api.useTimetableQuery);

export const { usePositionsQuery, useTrainQuery, useExpressQuery, useDetourQuery, useJourneysQuery } = api;
