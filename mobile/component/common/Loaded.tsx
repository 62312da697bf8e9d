import type { SerializedError } from '@reduxjs/toolkit';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '@/context/useNow';
import { useFormats } from '@/i18n/useFormats';
import type { Fetched } from '@/services/api';
import type { ApiFailure } from '@/services/apiFailure';
import { useAppSelector } from '@/store/hooks';
import { selectOnline } from '@/store/sessionSlice';
import { Picture } from './art/Picture';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';
import { Strip } from './Strip';

export interface Query<T> {
  currentData?: Fetched<T>;
  error?: ApiFailure | SerializedError;
  refetch(): unknown;
}

export function failureOf({ error }: Query<unknown>): ApiFailure | null {
  if (!error) return null;
  return 'kind' in error ? error : { kind: 'failed' };
}

/** A refusal that says the answer no longer exists, as when the timetable has ended, and not just "later". */
export function isFinal(failure: ApiFailure | null): boolean {
  return failure?.kind === 'refused' && (failure.status === 404 || failure.status === 422);
}

interface LoadedProps<T> {
  query: Query<T>;
  skeleton?: ReactNode;
  children(value: T, fetchedAt: number): ReactNode;
}

/** A query's answer, or its skeleton or failure. An answer that can't be refreshed stays, under a strip. */
export function Loaded<T>({ query, skeleton, children }: LoadedProps<T>): ReactNode {
  const failure = failureOf(query);
  if (failure && (!query.currentData || isFinal(failure)))
    return <Failure failure={failure} onRetry={query.refetch} />;
  if (!query.currentData) return skeleton ?? <Skeleton />;
  return (
    <>
      <OutdatedStrip query={query} />
      {children(query.currentData.value, query.currentData.fetchedAt)}
    </>
  );
}

function Failure({ failure, onRetry }: { failure: ApiFailure; onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  const words =
    failure.kind === 'refused'
      ? { title: failure.message }
      : { title: t(`common.failure.${failure.kind}Title`), hint: t(`common.failure.${failure.kind}Hint`) };
  return (
    <EmptyState
      {...words}
      picture={<Picture name={isFinal(failure) ? 'clock' : 'cloud'} size={96} />}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

/** Says how old the answer on screen is while it can't be refreshed; otherwise draws nothing. */
export function OutdatedStrip({ query }: { query: Query<unknown> }): ReactElement | null {
  const { t } = useTranslation();
  const formats = useFormats();
  const now = useNow();
  const online = useAppSelector(selectOnline);
  const failure = failureOf(query);
  if (!query.currentData || (online && !failure)) return null;

  const time = formats.stamp(query.currentData.fetchedAt, now);
  const offline = !online || failure?.kind === 'offline';
  return (
    <Strip
      icon={offline ? 'wifi-off' : 'alert-circle'}
      text={t(offline ? 'common.offlineSince' : 'common.outdatedSince', { time })}
      action={{ label: t('common.retry'), onPress: query.refetch }}
    />
  );
}
