import { standardOpensOn, type ExpressQuery } from '@noriba/contract';
import type { ReactElement } from 'react';
import { LeadCard } from '@/component/common/LeadCard';
import { Strip } from '@/component/common/Strip';
import { useWording } from '@/i18n/useWording';
import { dotted } from '@/utils/joinParts';
import { useSearchWindow } from './useSearchWindow';

interface SearchSummaryProps {
  search: ExpressQuery;
  seatsAsOf?: string | null;
}

/** What was searched for, and on a premium-only date when the other trains open. */
export function SearchSummary({ search, seatsAsOf }: SearchSummaryProps): ReactElement {
  const { t, formats, names, now } = useWording();
  const { lastStandardDate, lastDate } = useSearchWindow(formats.dateKey(now));
  const date = formats.dateKey(search.at);
  const othersOpen = formats.date(standardOpensOn(date, names.catalog.express.windowDays));

  return (
    <>
      <LeadCard
        title={names.trip(search.dep, search.arr)}
        text={dotted(
          t(`express.results.${search.by}`, {
            day: formats.day(search.at, now),
            time: formats.time(search.at),
          }),
          ...search.facilities.map((facility) => t(`express.facility.${facility}`)),
          seatsAsOf && t('express.results.seatsAsOf', { time: formats.stamp(seatsAsOf, now) }),
        )}
      />
      {date > lastStandardDate && date <= lastDate && (
        <Strip icon="info" text={t('express.results.premiumOnly', { date: othersOpen })} />
      )}
    </>
  );
}
