import type { DetourQuery } from '@noriba/contract';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNames } from '@/i18n/useNames';
import { useDetourQuery, useStatusQuery } from '@/services/api';
import { EmptyState } from '../common/EmptyState';
import { Header } from '../common/Header';
import { LeadCard } from '../common/LeadCard';
import { Loaded } from '../common/Loaded';
import type { Ends } from '../common/pickers/RoutePanel';
import { RoundButton } from '../common/RoundButton';
import { Screen } from '../common/Screen';
import { Skeleton } from '../common/Skeleton';
import { Text } from '../common/Text';
import type { StackProps } from '../types';
import { DetourCard } from './DetourCard';
import { DetourForm } from './DetourForm';

export function DetourScreen({ navigation, route: { params } }: StackProps<'Detour'>): ReactElement {
  const { t } = useTranslation();
  const names = useNames();
  const [ends, setEnds] = useState<Ends>({ from: params?.from ?? null, to: params?.to ?? null });
  const { from, to } = ends;
  const [editing, setEditing] = useState(!from || !to);
  const search = !editing && from && to ? { from, to } : null;
  const query = useDetourQuery(search ?? skipToken);
  const statuses = useStatusQuery().data?.value ?? [];
  const suspended = statuses.filter(({ state }) => state === 'partial' || state === 'suspended');

  function startSearch(chosen: DetourQuery): void {
    setEnds(chosen);
    setEditing(false);
  }

  function openStatus(): void {
    const lineIds = [from, to].flatMap((id) => (id && names.station(id)?.lineIds) || []);
    const onTheWay = suspended.find(({ lineId }) => lineIds.includes(lineId));
    if (onTheWay) navigation.navigate('StatusDetail', { lineId: onTheWay.lineId }, { pop: true });
    else navigation.popTo('Tabs', { screen: 'Status' });
  }

  const header = (
    <Header
      title={t('detour.title')}
      onBack={navigation.goBack}
      action={
        search && (
          <RoundButton icon="edit-2" label={t('detour.changeStations')} onPress={() => setEditing(true)} />
        )
      }
    />
  );

  if (!search) {
    return (
      <Screen header={header}>
        <DetourForm ends={ends} suspended={suspended} onChange={setEnds} onSearch={startSearch} />
      </Screen>
    );
  }
  return (
    <Screen key="results" header={header} onRefresh={query.refetch}>
      <LeadCard
        title={names.trip(search.from, search.to)}
        text={t(suspended.length > 0 ? 'detour.avoiding' : 'detour.byRail')}
      />
      <Loaded query={query} skeleton={<Skeleton count={2} height={180} />}>
        {(routes) =>
          routes.length === 0 ? (
            <EmptyState
              title={t('detour.none')}
              hint={t('detour.noneHint')}
              action={{ label: t('detour.seeStatus'), onPress: openStatus }}
            />
          ) : (
            <>
              {routes.map((route, index) => (
                <DetourCard
                  key={index}
                  route={route}
                  initiallyOpen={index === 0 || route === routes.find(({ diagramUrl }) => diagramUrl)}
                />
              ))}
              <Text size="secondary" tone="muted" className="text-center">
                {t('detour.typicalNote')}
              </Text>
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
