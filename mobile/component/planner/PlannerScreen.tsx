import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNames } from '@/i18n/useNames';
import { useAppDispatch } from '@/store/hooks';
import { journeySearched, type RecentJourney } from '@/store/recentsSlice';
import { Button } from '../common/Button';
import { RowCard } from '../common/Card';
import { Header } from '../common/Header';
import { RoutePanel, type Ends } from '../common/pickers/RoutePanel';
import { useWhen, WhenFields } from '../common/pickers/WhenFields';
import { Screen } from '../common/Screen';
import { ToggleRow } from '../common/ToggleRow';
import type { StackProps } from '../types';
import { ModeIcon } from './ModeIcon';
import { RecentSearches } from './RecentSearches';

export function PlannerScreen({ navigation, route }: StackProps<'Planner'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { catalog } = useNames();
  const when = useWhen();
  const [ends, setEnds] = useState<Ends>({ from: route.params?.from ?? null, to: route.params?.to ?? null });
  const [bus, setBus] = useState(true);
  const { from, to } = ends;

  function search(journey: RecentJourney): void {
    setEnds(journey);
    dispatch(journeySearched(journey));
    navigation.navigate('JourneyResults', { ...journey, at: when.at, by: when.by, bus });
  }

  return (
    <Screen header={<Header title={t('planner.title')} onBack={navigation.goBack} />}>
      <RoutePanel ends={ends} scope="railAndBus" onChange={setEnds} />
      <WhenFields when={when} range={{ first: when.today, last: catalog.timetable.lastDate }} />
      {catalog.busLines.length > 0 && (
        <RowCard>
          <ToggleRow
            label={t('planner.includeBuses')}
            leading={<ModeIcon mode="bus" size={20} />}
            value={bus}
            onChange={setBus}
          />
        </RowCard>
      )}
      <Button
        icon="search"
        label={t('planner.search')}
        disabled={!from || !to}
        onPress={() => from && to && search({ from, to })}
      />
      <RecentSearches onPick={search} />
    </Screen>
  );
}
