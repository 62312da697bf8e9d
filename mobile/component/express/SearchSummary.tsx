import { standardOpensOn, type ExpressQuery, type ExpressTrain } from '@noriba/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LeadCard } from '@/component/common/LeadCard';
import { Strip } from '@/component/common/Strip';
import { useFormats } from '@/i18n/useFormats';
import { useNames } from '@/i18n/useNames';
import { dotted } from '@/utils/joinParts';
import { useSearchWindow } from './useSearchWindow';

interface SearchSummaryProps {
  search: ExpressQuery;
  trains: ExpressTrain[];
  now: number;
}

/** What was searched for, and on a premium-only date when the other trains open. */
export function SearchSummary({ search, trains, now }: SearchSummaryProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const names = useNames();
  const { lastStandardDate, lastDate } = useSearchWindow(formats.dateKey(now));
  const date = formats.dateKey(search.at);
  const seatsAsOf = trains.find((train) => train.seatsAsOf)?.seatsAsOf;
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
