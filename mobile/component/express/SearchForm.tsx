import type { ExpressQuery, Facility } from '@noriba/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/component/common/Button';
import type { DateRange } from '@/component/common/pickers/DateSheet';
import { RoutePanel, type Ends } from '@/component/common/pickers/RoutePanel';
import { useWhen, WhenFields } from '@/component/common/pickers/WhenFields';
import { showToast } from '@/component/common/Toasts';
import { useFormats } from '@/i18n/useFormats';
import { useNames } from '@/i18n/useNames';
import { serverNow } from '@/services/serverClock';
import { useAppDispatch } from '@/store/hooks';
import { FacilityChips } from './FacilityChips';
import { FrequentList } from './FrequentList';
import { repeatedSearch } from './searches';
import { useSearchWindow } from './useSearchWindow';

function useCalendarRange(today: string): DateRange {
  const { t } = useTranslation();
  const formats = useFormats();
  const { lastStandardDate, lastDate } = useSearchWindow(today);
  const dates = { standard: formats.date(lastStandardDate), premium: formats.date(lastDate) };
  const range = { first: today, last: lastDate };
  if (lastDate === lastStandardDate) return { ...range, note: t('express.window', dates) };
  return {
    ...range,
    marked: { after: lastStandardDate, label: t('express.premiumOnlyDay') },
    note: t('express.windowWithPremium', dates),
  };
}

export function SearchForm({ onSearch }: { onSearch(query: ExpressQuery): void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const formats = useFormats();
  const offered = useNames().catalog.express.facilities;
  const when = useWhen();
  const range = useCalendarRange(when.today);
  const [ends, setEnds] = useState<Ends>({ from: null, to: null });
  const [filter, setFilter] = useState({ date: when.date, facilities: [] as Facility[] });
  if (filter.date !== when.date) setFilter({ date: when.date, facilities: [] });

  function submit(): void {
    if (!ends.from || !ends.to) showToast(t('express.chooseStations'));
    else onSearch({ dep: ends.from, arr: ends.to, at: when.at, by: when.by, facilities: filter.facilities });
  }

  return (
    <>
      <RoutePanel scope="express" ends={ends} onChange={setEnds} />
      <WhenFields when={when} range={range} />
      {when.date === when.today && offered.length > 0 && (
        <FacilityChips
          offered={offered}
          chosen={filter.facilities}
          onChange={(facilities) => setFilter({ ...filter, facilities })}
        />
      )}
      <Button icon="search" label={t('express.search')} onPress={submit} />
      <FrequentList
        onSearch={(saved) => onSearch(repeatedSearch(saved, when.date, dispatch(serverNow()), formats))}
      />
    </>
  );
}
