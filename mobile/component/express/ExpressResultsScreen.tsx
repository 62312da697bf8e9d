import type { ExpressTrain } from '@noriba/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '@/component/common/Header';
import { RoundButton } from '@/component/common/RoundButton';
import { Screen } from '@/component/common/Screen';
import { useRefreshWhileVisible } from '@/component/common/useRefreshWhileVisible';
import type { StackProps } from '@/component/types';
import { ExactAlarmSheet } from '@/component/watches/ExactAlarmSheet';
import { useExpressQuery } from '@/services/api';
import { NoticeSetupSheet } from './NoticeSetupSheet';
import { ResultList } from './ResultList';

export function ExpressResultsScreen({ navigation, route }: StackProps<'ExpressResults'>): ReactElement {
  const { t } = useTranslation();
  const search = route.params;
  const query = useExpressQuery(search);
  useRefreshWhileVisible(query);
  const [buying, setBuying] = useState<ExpressTrain | null>(null);
  const [lastWatchedId, setLastWatchedId] = useState<string | null>(null);
  const refresh = <RoundButton icon="refresh-cw" label={t('common.refresh')} onPress={query.refetch} />;

  return (
    <Screen
      scroll={false}
      header={<Header title={t('express.results.title')} onBack={navigation.goBack} action={refresh} />}
    >
      <ResultList
        // Another time starts at the top of a new list.
        key={search.at}
        search={search}
        query={query}
        lastWatchedId={lastWatchedId}
        onBuy={setBuying}
        onSearch={navigation.setParams}
        onChangeSearch={() => navigation.popTo('Tabs', { screen: 'Express' })}
      />
      {buying ? (
        <NoticeSetupSheet
          train={buying}
          onSaved={() => setLastWatchedId(buying.trainId)}
          onClose={() => setBuying(null)}
        />
      ) : (
        <ExactAlarmSheet />
      )}
    </Screen>
  );
}
