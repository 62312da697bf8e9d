import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTimetableQuery } from '@/services/api';
import { EmptyState } from '../common/EmptyState';
import { Header } from '../common/Header';
import { Loaded } from '../common/Loaded';
import { StationSearch } from '../common/pickers/StationSearch';
import { RoundButton } from '../common/RoundButton';
import { Screen } from '../common/Screen';
import { Sheet } from '../common/Sheet';
import type { StackProps } from '../types';
import { StopTimetable } from './StopTimetable';

export function TimetableScreen({ navigation, route: { params } }: StackProps<'Timetable'>): ReactElement {
  const { t } = useTranslation();
  const [searching, setSearching] = useState(false);
  const search = (
    <StationSearch
      scope="railAndBus"
      onPick={(stopId) => {
        setSearching(false);
        navigation.setParams({ stopId, direction: undefined });
      }}
    />
  );

  return (
    <Screen
      scroll={false}
      header={
        <Header
          title={t('more.timetable')}
          onBack={navigation.goBack}
          action={
            params && (
              <RoundButton
                icon="search"
                label={t('timetable.anotherStop')}
                onPress={() => setSearching(true)}
              />
            )
          }
        />
      }
    >
      {params ? <Stop key={params.stopId} {...params} /> : search}
      {searching && (
        <Sheet tall title={t('more.timetable')} onClose={() => setSearching(false)}>
          {search}
        </Sheet>
      )}
    </Screen>
  );
}

function Stop({ stopId, direction }: { stopId: string; direction?: string }): ReactElement {
  const { t } = useTranslation();
  const query = useTimetableQuery({ stopId });
  const stop = query.currentData?.value;
  return (
    <View className="flex-1 gap-gap px-gutter pt-1">
      {stop?.directions.length ? (
        <StopTimetable stop={stop} firstDirection={direction ?? stop.directions[0]} />
      ) : (
        <Loaded query={query}>
          {() => <EmptyState title={t('timetable.noDirections')} hint={t('timetable.noDirectionsHint')} />}
        </Loaded>
      )}
    </View>
  );
}
