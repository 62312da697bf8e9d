import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../common/Header';
import { StationSearch } from '../common/pickers/StationSearch';
import { Screen } from '../common/Screen';
import type { StackProps } from '../types';

export function StationSearchScreen({ navigation, route }: StackProps<'StationSearch'>): ReactElement {
  const { t } = useTranslation();
  const forTop = route.params?.forTop;
  return (
    <Screen
      scroll={false}
      header={
        <Header title={t(forTop ? 'top.noBoards.action' : 'more.stations')} onBack={navigation.goBack} />
      }
    >
      <StationSearch
        scope={forTop ? 'boards' : 'rail'}
        onPick={(stationId) => navigation.navigate('StationInfo', { stationId })}
      />
    </Screen>
  );
}
