import type {
  Advisory,
  Departure,
  DetourQuery,
  DetourRoute,
  ExpressQuery,
  ExpressTrain,
  Incident,
  Journey,
  JourneyQuery,
  ServiceStatus,
  Timetable,
  TimetableQuery,
  TrainDetail,
  TrainPosition,
} from '@noriba/contract';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { failureOf, type ApiFailure } from './apiFailure';
import { request } from './request';
import { serverNow } from './serverClock';
import type { AppDispatch } from './store';

export interface Fetched<T> {
  value: T;
  /** By the server's clock. */
  fetchedAt: number;
}

export type PublicRead = BaseQueryFn<{ url: string; params?: object }, unknown, ApiFailure>;

const publicRead: PublicRead = async (call, store) => {
  const dispatch: AppDispatch = store.dispatch;
  try {
    const { data } = await dispatch(request(call));
    return { data: { value: data, fetchedAt: dispatch(serverNow()) } };
  } catch (error) {
    return { error: failureOf(error) };
  }
};

/** Every query has one of these. A change of any line's status outdates `Disruptable`, and that line's `Line`. */
export const ALL_TAGS = ['Status', 'Disruptable', 'Line', 'Steady'] as const;

export const api = createApi({
  baseQuery: publicRead,
  tagTypes: ALL_TAGS,
  refetchOnFocus: true,
  refetchOnMountOrArgChange: true,
  endpoints: (build) => ({
    status: build.query<Fetched<ServiceStatus[]>, void>({
      query: () => ({ url: '/status' }),
      providesTags: ['Status'],
    }),
    incident: build.query<Fetched<Incident>, string>({
      query: (id) => ({ url: `/incidents/${encodeURIComponent(id)}` }),
      providesTags: ['Disruptable'],
    }),
    advisories: build.query<Fetched<Advisory[]>, void>({
      query: () => ({ url: '/advisories' }),
      providesTags: ['Steady'],
    }),
    positions: build.query<Fetched<TrainPosition[]>, string>({
      query: (lineId) => ({ url: '/positions', params: { lineId } }),
      providesTags: ['Steady'],
    }),
    train: build.query<Fetched<TrainDetail>, string>({
      query: (trainId) => ({ url: `/trains/${encodeURIComponent(trainId)}` }),
      providesTags: ['Steady'],
    }),
    board: build.query<Fetched<Departure[]>, string>({
      query: (stationId) => ({ url: '/boards', params: { stationId } }),
      providesTags: (board) => [
        'Steady',
        ...(board?.value ?? []).map(({ lineId }) => ({ type: 'Line' as const, id: lineId })),
      ],
    }),
    timetable: build.query<Fetched<Timetable>, TimetableQuery>({
      query: (params) => ({ url: '/timetables', params }),
      providesTags: ['Steady'],
    }),
    express: build.query<Fetched<ExpressTrain[]>, ExpressQuery>({
      query: ({ facilities, ...search }) => ({
        url: '/express',
        params: { ...search, facilities: facilities.join(',') || undefined },
      }),
      providesTags: ['Disruptable'],
    }),
    detour: build.query<Fetched<DetourRoute[]>, DetourQuery>({
      query: (params) => ({ url: '/detour', params }),
      providesTags: ['Disruptable'],
    }),
    journeys: build.query<Fetched<Journey[]>, JourneyQuery>({
      query: (params) => ({ url: '/journeys', params }),
      providesTags: ['Disruptable'],
    }),
  }),
});
