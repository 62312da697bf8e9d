import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Picture } from '@/component/common/art/Picture';
import { EmptyState } from '@/component/common/EmptyState';
import { Header } from '@/component/common/Header';
import { RoundButton } from '@/component/common/RoundButton';
import { Screen } from '@/component/common/Screen';
import type { TabProps } from '@/component/types';
import { useNames } from '@/i18n/useNames';
import { SearchForm } from './SearchForm';

export function ExpressSearchScreen({ navigation }: TabProps<'Express'>): ReactElement {
  const { t } = useTranslation();
  const { catalog, language } = useNames();
  const watches = (
    <RoundButton icon="bell" label={t('watches.title')} onPress={() => navigation.navigate('Watches')} />
  );

  return (
    <Screen header={<Header title={t('express.title')} action={watches} />}>
      {catalog.express.stationIds.length > 0 ? (
        <SearchForm onSearch={(query) => navigation.navigate('ExpressResults', query)} />
      ) : (
        <EmptyState
          picture={<Picture name="seat" size={112} />}
          title={t('express.none.title')}
          hint={t('express.none.hint', { operator: catalog.operator.names[language] })}
          action={{ label: t('express.none.action'), onPress: () => navigation.navigate('Planner') }}
        />
      )}
    </Screen>
  );
}
