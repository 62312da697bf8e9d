import type { ReactElement } from 'react';
import { useWording } from '@/i18n/useWording';
import { refreshAll } from '@/services/actions/refresh';
import { setLineAlert } from '@/services/actions/subscriptions';
import { useStatusQuery } from '@/services/api';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { positionLineChosen } from '@/store/preferencesSlice';
import { selectSubscribedLineIds } from '@/store/subscriptionsSlice';
import { Button } from '../common/Button';
import { RowCard } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { Header } from '../common/Header';
import { LastUpdated } from '../common/LastUpdated';
import { Loaded } from '../common/Loaded';
import { IconDisc, MenuRow } from '../common/MenuRow';
import { PermissionBanner } from '../common/PermissionBanner';
import { Screen } from '../common/Screen';
import { ToggleRow } from '../common/ToggleRow';
import type { StackProps } from '../types';
import { Advisories } from './Advisories';
import { LineReport } from './LineReport';
import { sectionEnds } from './sectionEnds';
import { ShareButton } from './ShareButton';
import { shareText } from './statusWords';

export function StatusDetailScreen({ navigation, route }: StackProps<'StatusDetail'>): ReactElement {
  const { lineId, incidentId } = route.params;
  const wording = useWording();
  const { t } = wording;
  const dispatch = useAppDispatch();
  const query = useStatusQuery();
  const alerted = useAppSelector(selectSubscribedLineIds).includes(lineId);
  const line = wording.names.line(lineId);
  const fetched = query.currentData;
  const status = fetched?.value.find((each) => each.lineId === lineId);
  const [from, to] = line && status && status.state !== 'normal' ? sectionEnds(line, status) : [];

  function showTrains(): void {
    dispatch(positionLineChosen(lineId));
    navigation.popTo('Tabs', { screen: 'Trains' });
  }

  return (
    <Screen
      header={
        <Header
          title={t('status.detailTitle')}
          onBack={navigation.goBack}
          action={
            fetched && status && <ShareButton message={shareText(status, fetched.fetchedAt, wording)} />
          }
        />
      }
      footer={
        from && (
          <Button
            icon="corner-up-right"
            label={t('status.findDetour')}
            onPress={() => navigation.navigate('Detour', { from, to })}
          />
        )
      }
      onRefresh={() => dispatch(refreshAll())}
    >
      <Loaded query={query}>
        {() =>
          line && status ? (
            <LineReport line={line} status={status} openedIncidentId={incidentId} />
          ) : (
            <EmptyState
              title={t('common.unlistedLine')}
              action={{ label: t('common.back'), onPress: navigation.goBack }}
            />
          )
        }
      </Loaded>
      {alerted && <PermissionBanner />}
      {line && (
        <RowCard>
          <ToggleRow
            leading={<IconDisc name="bell" />}
            label={t('status.alertMe')}
            hint={t('status.alertMeHint')}
            value={alerted}
            onChange={(enabled) => dispatch(setLineAlert(lineId, enabled))}
          />
          {line.hasPosition && (
            <MenuRow leading="git-commit" label={t('status.seeTrains')} onPress={showTrains} />
          )}
        </RowCard>
      )}
      <Advisories lineId={lineId} />
      {fetched && <LastUpdated at={fetched.fetchedAt} />}
    </Screen>
  );
}
