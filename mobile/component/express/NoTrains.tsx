import type { ExpressQuery } from '@noriba/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/component/common/EmptyState';

interface NoTrainsProps {
  search: ExpressQuery;
  onSearch(search: ExpressQuery): void;
  onChangeSearch(): void;
}

export function NoTrains({ search, onSearch, onChangeSearch }: NoTrainsProps): ReactElement {
  const { t } = useTranslation();
  const nextStep =
    search.facilities.length > 0
      ? {
          hint: t('express.results.emptyFilteredHint'),
          action: {
            label: t('express.results.clearFilters'),
            onPress: () => onSearch({ ...search, facilities: [] }),
          },
        }
      : {
          hint: t('express.results.emptyHint'),
          action: { label: t('express.results.changeSearch'), onPress: onChangeSearch },
        };
  return <EmptyState title={t('express.results.empty')} {...nextStep} />;
}
