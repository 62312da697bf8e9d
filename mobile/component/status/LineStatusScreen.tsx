import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNames } from '@/i18n/useNames';
import { REUSE_RECENT_RESPONSE, useStatusQuery } from '@/services/api';
import { useAppSelector } from '@/store/hooks';
import { selectSubscribedLineIds } from '@/store/subscriptionsSlice';
import { EmptyState } from '../common/EmptyState';
import { Header } from '../common/Header';
import { ListScreen } from '../common/ListScreen';
import { Loaded } from '../common/Loaded';
import { RoundButton } from '../common/RoundButton';
import { SectionTitle } from '../common/SectionTitle';
import { Segmented } from '../common/Segmented';
import type { TabProps } from '../types';
import { DisruptedLineCard } from './DisruptedLineCard';
import { groupLines } from './lineOrder';
import { LineRow } from './LineRow';

export function LineStatusScreen({ navigation }: TabProps<'Status'>): ReactElement {
  const { t } = useTranslation();
  const { lines } = useNames().catalog;
  const query = useStatusQuery(undefined, REUSE_RECENT_RESPONSE);
  const myLineIds = useAppSelector(selectSubscribedLineIds);
  const [filter, setFilter] = useState<'all' | 'mine'>('all');
  const counts = { all: lines.length, mine: lines.filter((line) => myLineIds.includes(line.id)).length };
  const statuses = query.currentData?.value ?? [];
  const { disrupted, others } = groupLines(
    statuses.filter(({ lineId }) => filter === 'all' || myLineIds.includes(lineId)),
    [],
  );
  const openLine = (lineId: string): void => navigation.navigate('StatusDetail', { lineId });
  const openSettings = (): void => navigation.navigate('NotificationSettings');

  return (
    <ListScreen
      header={
        <Header
          title={t('status.listTitle')}
          action={<RoundButton icon="bell" label={t('notifications.settings')} onPress={openSettings} />}
        />
      }
      onRefresh={query.refetch}
      layout="rows"
      items={others}
      keyOf={(status) => status.lineId}
      draw={(status) => <LineRow status={status} onOpen={openLine} />}
    >
      <Segmented
        value={filter}
        onChange={setFilter}
        options={[
          { value: 'all', label: t('status.allLines'), count: counts.all },
          { value: 'mine', label: t('status.myLines'), count: counts.mine },
        ]}
      />
      {counts.all === 0 && <EmptyState title={t('status.noLines')} hint={t('status.noLinesHint')} />}
      {counts.all > 0 && counts[filter] === 0 && (
        <EmptyState
          title={t('status.noneChosen')}
          hint={t('status.noneChosenHint')}
          action={{ label: t('top.firstRun.action'), onPress: openSettings }}
        />
      )}
      {counts[filter] > 0 && (
        <Loaded query={query}>
          {() => (
            <>
              {disrupted.length > 0 && <SectionTitle title={t('status.disrupted')} />}
              {disrupted.map((status) => (
                <DisruptedLineCard key={status.lineId} status={status} onOpen={openLine} />
              ))}
              {others.length > 0 && (
                <SectionTitle title={t(others[0].stale ? 'status.otherLines' : 'status.runningNormally')} />
              )}
            </>
          )}
        </Loaded>
      )}
    </ListScreen>
  );
}
